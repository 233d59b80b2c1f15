import type { Period } from '../ledger/periods';
import { nameStamp, periodStamp } from './fileName';

it.each<[Period, string]>([
  [{ kind: 'month', month: '2027-03' }, '2027-03'],
  [{ kind: 'quarter', month: '2027-04' }, '2027-Q2'],
  [{ kind: 'year', month: '2027-04' }, '2027'],
  [
    { kind: 'custom', from: '2026-09-01', to: '2026-09-30' },
    '2026-09-01_2026-09-30',
  ],
])('names %j as %s', (period, stamp) => {
  expect(periodStamp(period)).toBe(stamp);
});

it.each([
  ['Car loan', 'Car-loan'],
  ['../a/b\\c:d.exe', 'a-b-c-d-exe'],
  ['Café 貯金 बचत', 'Café-貯金-बचत'],
  ['a\u202Eb%20#?\n', 'a-b-20'],
  ['💰', ''],
])('turns %j into %j', (text, stamp) => {
  expect(nameStamp(text)).toBe(stamp);
});
