import dayjs from 'dayjs';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ui/toast';
import { reminderDays } from '../../../ledger/scheduleStatus';
import { reminders } from '../../../services/reminders';
import { useLedgerPart, useLedgerStore } from '../../../state/LedgerProvider';
import { currentDay } from '../../../state/stamps';
import { nowAndOnReturn } from '../nowAndOnReturn';

const TIME_OF_DAY = '09:00';

/** Keeps the device's reminders in step with the rules. A return rebuilds them, as the time zone or permission may have changed. */
export function useReminderPlan(): void {
  const { t } = useTranslation();
  const store = useLedgerStore();
  const enabled = useLedgerPart(ledger => ledger.settings.remindersEnabled);
  const rules = useLedgerPart(ledger => ledger.recurringRules);
  const accounts = useLedgerPart(ledger => ledger.accounts);

  useEffect(() => {
    if (!enabled) {
      // Nobody who has reminders off should meet an error about them.
      reminders.cancelAll().catch(() => undefined);
      return undefined;
    }
    return nowAndOnReturn(() => {
      const { ledger } = store.redux.getState();
      const planned = reminderDays(ledger, currentDay()).map(day => ({
        at: dayjs(`${day}T${TIME_OF_DAY}`).valueOf(),
        title: t('reminders.notification.title'),
        body: t('reminders.notification.body'),
      }));
      reminders
        .replaceAll(planned, t('reminders.title'))
        .catch(() =>
          showToast({ message: t('reminders.failed'), tone: 'error' }),
        );
    });
  }, [store, enabled, rules, accounts, t]);
}
