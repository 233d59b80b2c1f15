import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/forms/TextField';
import { useFormats } from '../../../components/format/useFormats';
import { Card } from '../../../components/ui/Card';
import { IconBadge } from '../../../components/ui/IconBadge';
import { ListRow } from '../../../components/ui/ListRow';
import { Notice } from '../../../components/ui/Notice';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { countsOf } from '../../../formats/backup/counts';
import { absentMonthsIn } from '../../../ledger/ledger';
import { useLedger } from '../../../state/LedgerProvider';
import { useMoment } from '../hooks/useMoment';

const MIN_PASSPHRASE_LENGTH = 8;

export interface BackupForm {
  withPhotos: boolean;
  encrypted: boolean;
  passphrase: string;
  repeated: string;
}

interface Props {
  control: Control<BackupForm>;
}

function PassphraseFields({ control }: Props): ReactElement {
  const { t } = useTranslation();
  const first = useController({
    control,
    name: 'passphrase',
    rules: {
      deps: 'repeated',
      validate: (text, { encrypted }) =>
        !encrypted || text.length >= MIN_PASSPHRASE_LENGTH,
    },
  });
  const second = useController({
    control,
    name: 'repeated',
    rules: {
      validate: (text, { encrypted, passphrase }) =>
        !encrypted || text === passphrase,
    },
  });
  const tooShort = t('restore.backup.tooShort', {
    length: MIN_PASSPHRASE_LENGTH,
  });
  return (
    <>
      <TextField
        ref={first.field.ref}
        label={t('restore.passphrase')}
        value={first.field.value}
        onChange={first.field.onChange}
        hint={tooShort}
        error={first.fieldState.error && tooShort}
        secure
        testID="backup-passphrase"
      />
      <TextField
        ref={second.field.ref}
        label={t('restore.backup.repeat')}
        value={second.field.value}
        onChange={second.field.onChange}
        error={second.fieldState.error && t('restore.backup.differs')}
        secure
        testID="backup-repeat"
      />
      <Notice tone="warning" message={t('restore.backup.noRecovery')} />
    </>
  );
}

export function BackupOptions({ control }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const moment = useMoment();
  const ledger = useLedger();
  const withPhotos = useController({ control, name: 'withPhotos' }).field;
  const encrypted = useController({ control, name: 'encrypted' }).field;
  const { lastBackupAt } = ledger.device;
  const { photos } = countsOf(ledger);
  const unreadable = absentMonthsIn(ledger, 'unreadable')
    .map(formats.month)
    .join(', ');
  return (
    <>
      <Card list>
        <ListRow
          leading={
            <IconBadge
              icon="time-outline"
              colour={lastBackupAt ? 'accent' : 'warning'}
            />
          }
          title={t('restore.backup.last')}
          subtitle={
            lastBackupAt ? moment(lastBackupAt) : t('restore.backup.never')
          }
          testID="last-backup"
        />
        {photos > 0 && (
          <SwitchRow
            leading={<IconBadge icon="image-outline" colour="accent" />}
            title={t('restore.backup.withPhotos')}
            subtitle={t('restore.backup.photos', { count: photos })}
            value={withPhotos.value}
            onChange={withPhotos.onChange}
            testID="backup-photos"
          />
        )}
        <SwitchRow
          leading={<IconBadge icon="key-outline" colour="accent" />}
          title={t('restore.backup.encrypt')}
          value={encrypted.value}
          onChange={encrypted.onChange}
          testID="backup-encrypt"
        />
      </Card>
      {encrypted.value ? (
        <PassphraseFields control={control} />
      ) : (
        <Notice
          message={t('restore.backup.readable')}
          testID="backup-readable"
        />
      )}
      {unreadable !== '' && (
        <Notice
          tone="warning"
          message={t('restore.backup.missingMonths', { months: unreadable })}
          testID="backup-missing-months"
        />
      )}
    </>
  );
}
