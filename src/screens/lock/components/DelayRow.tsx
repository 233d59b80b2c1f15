import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../../components/forms/OptionSheet';
import { ListRow } from '../../../components/ui/ListRow';
import { LOCK_DELAYS } from '../../../ledger/schema';
import { useSettings } from '../../../state/LedgerProvider';
import { useQuickSave } from '../../common/useQuickSave';

export function DelayRow(): ReactElement {
  const { t } = useTranslation();
  const { lockDelaySec } = useSettings();
  const { save } = useQuickSave();
  const [choosing, setChoosing] = useState(false);
  const labelOf = (seconds: number): string =>
    seconds === 0
      ? t('lock.settings.atOnce')
      : t('lock.settings.minutes', { count: seconds / 60 });

  function choose(id: string): void {
    const chosen = LOCK_DELAYS.find(seconds => String(seconds) === id);
    void save({ settings: { lockDelaySec: chosen ?? lockDelaySec } });
  }

  return (
    <>
      <ListRow
        chevron
        title={t('lock.settings.delay')}
        value={labelOf(lockDelaySec)}
        valueColour="muted"
        onPress={() => setChoosing(true)}
        testID="lock-delay"
      />
      <OptionSheet
        visible={choosing}
        title={t('lock.settings.delay')}
        options={LOCK_DELAYS.map(seconds => ({
          id: String(seconds),
          label: labelOf(seconds),
        }))}
        value={String(lockDelaySec)}
        onChange={choose}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
