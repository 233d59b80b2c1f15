import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { reminders } from '../../services/reminders';
import { useSettings } from '../../state/LedgerProvider';
import { whileInSystemUi } from '../../state/lock/systemUi';
import { useQuickSave } from '../common/useQuickSave';
import { nowAndOnReturn } from './nowAndOnReturn';

export function ReminderSettings(): ReactElement | null {
  return reminders.supported ? <ReminderSwitch /> : null;
}

function ReminderSwitch(): ReactElement {
  const { t } = useTranslation();
  const { save } = useQuickSave();
  const enabled = useSettings().remindersEnabled;
  const [permitted, setPermitted] = useState(true);
  const [wanted, setWanted] = useState(false);

  // The permission can be given or withdrawn in the system settings at any time.
  useEffect(
    () =>
      nowAndOnReturn(() => {
        reminders.isPermitted().then(setPermitted, () => setPermitted(false));
      }),
    [],
  );

  async function turnOn(): Promise<boolean> {
    const granted = await whileInSystemUi(reminders.requestPermission).catch(
      () => false,
    );
    setPermitted(granted);
    setWanted(!granted);
    if (granted) {
      await save({ settings: { remindersEnabled: true } });
    }
    return granted;
  }

  function turnOff(): void {
    setWanted(false);
    save({ settings: { remindersEnabled: false } });
  }

  // After a restore the app has not asked yet, and iOS lists no setting until it has.
  async function allow(): Promise<void> {
    if (!(await turnOn())) {
      await reminders.openSettings();
    }
  }

  return (
    <>
      <Card list>
        <SwitchRow
          title={t('reminders.title')}
          subtitle={t('reminders.hint')}
          value={enabled}
          onChange={on => (on ? turnOn() : turnOff())}
          testID="reminders"
        />
      </Card>
      {!permitted && (enabled || wanted) && (
        <Notice
          tone="warning"
          message={t('reminders.refused')}
          actions={[{ label: t('reminders.allow'), onPress: allow }]}
          testID="reminders-refused"
        />
      )}
    </>
  );
}
