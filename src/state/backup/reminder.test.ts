import { expense, ledgerWith } from '../../testing/records';
import { wantsBackup } from './reminder';

it.each([
  ['no entries', null, [], false],
  ['no backup, and an entry of 28 days ago', null, ['2027-02-01'], false],
  ['no backup, and an entry of 32 days ago', null, ['2027-01-28'], true],
  ['an old backup that holds everything', '2026-06-01', ['2026-05-01'], false],
  [
    'an old backup, and only a recent entry since',
    '2026-06-01',
    ['2026-05-01', '2027-02-20'],
    false,
  ],
  [
    'an old backup, and an old entry since',
    '2026-06-01',
    ['2026-05-01', '2026-07-01'],
    true,
  ],
  ['a recent backup', '2027-02-25', ['2026-07-01'], false],
])('with %s', (_name, lastBackup, created, expected) => {
  const noon = (day: string) => `${day}T12:00:00.000Z`;
  const ledger = ledgerWith(
    created.map(day => expense('2026-01-01', 1, { createdAt: noon(day) })),
  );
  const device = {
    ...ledger.device,
    lastBackupAt: lastBackup && noon(lastBackup),
  };
  expect(wantsBackup({ ...ledger, device }, '2027-03-01')).toBe(expected);
});
