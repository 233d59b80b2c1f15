import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../components/format/useFormats';
import { Notice } from '../../components/ui/Notice';
import { absentMonthsIn } from '../../ledger/ledger';
import { useLedger, useLedgerStore } from '../../state/LedgerProvider';

/** Tells of a fallback to the save before the last, and of months that cannot be read. */
export function StorageNotices(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const [fellBack, setFellBack] = useState(useLedgerStore().fellBack);
  const months = absentMonthsIn(useLedger(), 'unreadable')
    .map(formats.month)
    .join(', ');
  return (
    <>
      {fellBack && (
        <Notice
          tone="warning"
          message={t('storage.fellBack')}
          actions={[
            { label: t('common.close'), onPress: () => setFellBack(false) },
          ]}
          testID="fell-back"
        />
      )}
      {months !== '' && (
        <Notice
          tone="error"
          message={t('storage.unreadableMonths', { months })}
          testID="unreadable-months"
        />
      )}
    </>
  );
}
