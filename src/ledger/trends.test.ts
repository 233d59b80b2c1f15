import fc from 'fast-check';
import { anyDay, anyLedger, anyRange } from '../testing/arbitraries';
import {
  account,
  expense,
  income,
  ledgerWith,
  transfer,
} from '../testing/records';
import { netWorthOf } from './balances';
import { ALL_TIME } from './calendar';
import type { Ledger } from './ledger';
import { sum } from './money';
import { monthRange } from './periods';
import { totalsOf } from './totals';
import { cashFlowOf, netWorthTrendOf, runningTotalsOf } from './trends';

const JANUARY = { from: '2027-01-01', to: '2027-01-31' };
const entriesOf = (ledger: Ledger) => Object.values(ledger.months).flat();

describe('income against expense', () => {
  it('shows a month with the five before it, by budget month', () => {
    const ledger = ledgerWith(
      [expense('2027-01-24', 700), income('2027-01-25', 900)],
      { settings: { monthStartDay: 25 } },
    );
    const { columns } = cashFlowOf(ledger, { kind: 'month', month: '2027-01' });
    expect(
      columns.map(one => [one.range.from, one.income, one.expense]),
    ).toEqual([
      ['2026-08-25', 0, 0],
      ['2026-09-25', 0, 0],
      ['2026-10-25', 0, 0],
      ['2026-11-25', 0, 0],
      ['2026-12-25', 0, 700],
      ['2027-01-25', 900, 0],
    ]);
  });

  it('goes by year over a long range', () => {
    const ledger = ledgerWith([
      expense('2023-06-14', 1),
      expense('2023-06-15', 5),
    ]);
    const range = { from: '2023-06-15', to: '2027-01-06' };
    const { columns } = cashFlowOf(ledger, { kind: 'custom', ...range });
    expect(columns[0].unit).toBe('year');
    expect(columns.map(one => one.expense)).toEqual([5, 0, 0, 0, 0]);
    expect(columns.at(-1)?.range).toEqual({ from: '2027-01-01', to: range.to });
  });

  it('adds up to the totals of any range', () => {
    fc.assert(
      fc.property(anyLedger, anyRange, (ledger, range) => {
        const { columns, gaps } = cashFlowOf(ledger, {
          kind: 'custom',
          ...range,
        });
        const totals = totalsOf(ledger, { range });
        expect(sum(columns.map(one => one.income))).toBe(totals.income);
        expect(sum(columns.map(one => one.expense))).toBe(totals.expense);
        expect(gaps).toEqual(totals.gaps.net);
      }),
    );
  });
});

describe('the net worth line', () => {
  const ledger = ledgerWith(
    [
      expense('2027-01-01', 4550),
      income('2027-01-03', 1000),
      expense('2027-01-09', 1),
    ],
    { accounts: [account('bank', { openingBalanceMinor: 100_000 })] },
  );

  it('runs day by day from the opening figure, and stops at today', () => {
    const { points, latest } = netWorthTrendOf(ledger, JANUARY, '2027-01-03');
    expect(points).toHaveLength(32);
    expect(points.slice(0, 5).map(point => point.amountMinor)).toEqual([
      100_000,
      95_450,
      95_450,
      96_450,
      null,
    ]);
    expect(latest).toEqual({
      day: '2027-01-03',
      amountMinor: 96_450,
      changeMinor: -3550,
    });
  });

  it('is empty for a period that lies ahead', () => {
    expect(netWorthTrendOf(ledger, JANUARY, '2026-12-31').latest).toBeNull();
  });

  it('keeps to few points over centuries', () => {
    const { points, latest } = netWorthTrendOf(ledger, ALL_TIME, '2027-01-03');
    expect(points.length).toBeLessThanOrEqual(63);
    expect(latest?.amountMinor).toBe(96_450);
  });

  it('ends on the net worth of a ledger that holds nothing later', () => {
    fc.assert(
      fc.property(anyLedger, anyRange, anyDay, (any, range, today) => {
        fc.pre(today >= range.from);
        const end = today < range.to ? today : range.to;
        const earlier = entriesOf(any).filter(entry => entry.date <= end);
        const { amountMinor, gaps } = netWorthOf(ledgerWith(earlier, any));
        const trend = netWorthTrendOf(any, range, today);
        const drawn = trend.points.filter(point => point.amountMinor !== null);
        expect(drawn.at(-1)).toEqual({ day: end, amountMinor });
        expect(trend).toMatchObject({
          latest: { day: end, amountMinor },
          gaps,
        });
        const days = trend.points.map(point => point.day);
        expect(days).toEqual([...new Set(days)].sort());
        expect(days[1] >= range.from).toBe(true);
      }),
    );
  });
});

describe('a month’s running totals', () => {
  const drawnUntil = (ledger: Ledger, today: string) =>
    runningTotalsOf(ledger, '2027-01', today)
      .points.filter(point => point.expense !== null)
      .at(-1);

  it('stop at today, or at a later entry', () => {
    const ledger = ledgerWith([
      expense('2027-01-02', 5),
      expense('2027-01-09', 7),
    ]);
    expect(drawnUntil(ledger, '2027-01-12')?.day).toBe('2027-01-12');
    expect(drawnUntil(ledger, '2027-01-06')?.day).toBe('2027-01-09');
  });

  it('end on the month’s totals', () => {
    fc.assert(
      fc.property(anyLedger, anyDay, (ledger, today) => {
        const range = monthRange('2027-01', ledger.settings.monthStartDay);
        const totals = totalsOf(ledger, { range });
        const last = drawnUntil(ledger, today);
        expect([last?.income ?? 0, last?.expense ?? 0]).toEqual([
          totals.income,
          totals.expense,
        ]);
      }),
    );
  });
});

it('shows the same charts after a card is paid off', () => {
  const accounts = [account('bank'), account('card', { type: 'card' })];
  const purchase = expense('2027-01-02', 30_000, { accountId: 'card' });
  const payment = transfer('2027-01-20', 30_000, { toAccountId: 'card' });
  const charts = (ledger: Ledger) => [
    cashFlowOf(ledger, { kind: 'month', month: '2027-01' }),
    netWorthTrendOf(ledger, JANUARY, '2027-02-01'),
    runningTotalsOf(ledger, '2027-01', '2027-01-06'),
  ];
  expect(charts(ledgerWith([purchase, payment], { accounts }))).toEqual(
    charts(ledgerWith([purchase], { accounts })),
  );
});
