import { type Day, addToDay, noonOf } from '../../ledger/calendar';
import type { MonthEntries } from '../../ledger/entries';
import { type Ledger, monthsIn } from '../../ledger/ledger';
import { memoise } from '../../ledger/memo';

export const REMINDER_DAYS = 30;

const newestIn = memoise((entries: MonthEntries) =>
  entries.reduce(
    (newest, { createdAt }) => (createdAt > newest ? createdAt : newest),
    '',
  ),
);

/** Whether an entry has gone 30 days without being in any backup. */
export function wantsBackup(ledger: Ledger, today: Day): boolean {
  const since = ledger.device.lastBackupAt ?? '';
  const cutOff = noonOf(addToDay(today, -REMINDER_DAYS)).toISOString();
  return (
    since < cutOff &&
    monthsIn(ledger).some(
      ([, entries]) =>
        newestIn(entries) > since &&
        entries.some(
          ({ createdAt }) => createdAt > since && createdAt <= cutOff,
        ),
    )
  );
}
