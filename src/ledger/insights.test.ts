import fc from 'fast-check';
import { anyDay, anyLedger } from '../testing/arbitraries';
import {
  budget,
  expense,
  income,
  ledgerWith,
  transfer,
} from '../testing/records';
import { insightsOf } from './insights';
import type { Period } from './periods';

const FEBRUARY: Period = { kind: 'month', month: '2027-02' };
const entries = [
  expense('2027-01-05', 4000),
  expense('2027-01-20', 6000),
  income('2027-02-01', 900_000),
  expense('2027-02-03', 5000),
  expense('2027-02-20', 7500, { categoryId: 'rent' }),
];
const ledger = ledgerWith(entries, {
  budgets: [
    budget('2027-02', 1000, { categoryId: 'food' }),
    budget('2027-02', 2500, { categoryId: 'rent' }),
  ],
});

it('reads a finished month against the whole month before', () => {
  expect(insightsOf(ledger, FEBRUARY, '2027-03-15')).toMatchObject({
    top: { category: { categoryId: 'rent', amountMinor: 7500 } },
    change: { difference: { percent: 25 }, running: false },
    daily: { amountMinor: 446, days: 28 },
    budgets: {
      count: 2,
      over: [
        { categoryId: 'rent', leftMinor: -5000 },
        { categoryId: 'food', leftMinor: -4000 },
      ],
    },
  });
});

it('reads a running month up to today, against the same days', () => {
  expect(insightsOf(ledger, FEBRUARY, '2027-02-10')).toMatchObject({
    change: {
      difference: { deltaMinor: 1000, previousMinor: 4000 },
      running: true,
    },
    daily: { amountMinor: 500, days: 10 },
  });
});

it('gives no percentage against nothing', () => {
  const january: Period = { kind: 'month', month: '2027-01' };
  expect(insightsOf(ledger, january, '2027-03-15').change).toMatchObject({
    difference: { deltaMinor: 10_000, percent: null },
  });
});

it('has no change or average before the period begins', () => {
  expect(insightsOf(ledger, FEBRUARY, '2027-01-31')).toMatchObject({
    change: null,
    daily: null,
  });
});

it('does not count a limit that is exactly used up as over', () => {
  const exact = ledgerWith(entries, { budgets: [budget('2027-02', 5000)] });
  expect(insightsOf(exact, FEBRUARY, '2027-03-15').budgets).toMatchObject({
    over: [],
    count: 1,
  });
});

it('says which rate is missing, also when only the month before needs it', () => {
  const abroad = ledgerWith([expense('2027-01-09', 300, { accountId: 'yen' })]);
  const { change, top } = insightsOf(abroad, FEBRUARY, '2027-03-15');
  expect(change).toMatchObject({
    difference: null,
    gaps: { missingRates: ['JPY'] },
  });
  expect(top).toMatchObject({ category: null, gaps: { missingRates: [] } });
});

it('is finite for any ledger, and the same after a transfer', () => {
  const anyKind = fc.constantFrom('month', 'quarter', 'year');
  fc.assert(
    fc.property(anyLedger, anyKind, anyDay, anyDay, (any, kind, day, today) => {
      const period = { kind, month: day.slice(0, 7) };
      const insights = insightsOf(any, period, today);
      expect(Number.isFinite(insights.change?.difference?.percent ?? 0)).toBe(
        true,
      );
      expect(Number.isSafeInteger(insights.daily?.amountMinor ?? 0)).toBe(true);
      const moved = ledgerWith(
        [...Object.values(any.months).flat(), transfer(day, 30_000)],
        any,
      );
      expect(insightsOf(moved, period, today)).toEqual(insights);
    }),
  );
});
