import { budget, expense, ledgerWith } from '../testing/records';
import { budgetStatuses } from './budgets';
import { historyOf, nearestMonth, paceOf } from './categoryDetail';

const FOOD = {
  period: { kind: 'month', month: '2027-01' },
  kind: 'expense',
  categoryIds: ['food'],
} as const;

describe('twelve months', () => {
  const ledger = ledgerWith(
    [
      expense('2026-10-05', 9000),
      expense('2026-12-05', 6001, { accountId: 'savings' }),
      expense('2026-12-05', 70_000, { categoryId: 'rent' }),
      expense('2027-01-05', 500),
    ],
    { budgets: [budget('2026-12', 8000)] },
  );
  const history = (scope, today = '2027-01-06') =>
    historyOf(ledger, scope, '2027-01', today);

  it('gives each month its amount and limit', () => {
    const { months } = history(FOOD);
    expect(months[0].month).toBe('2026-02');
    expect(months.slice(9)).toMatchObject([
      { amountMinor: 0, limitMinor: null },
      { amountMinor: 6001, limitMinor: 8000 },
      { amountMinor: 500, limitMinor: null },
    ]);
  });

  it('averages the finished months since the first entry', () => {
    expect(history(FOOD).averageMinor).toBe(5000);
    expect(history(FOOD, '2026-10-20').averageMinor).toBeNull();
  });

  it('follows an account filter, without limits', () => {
    const { months } = history({ ...FOOD, accountIds: ['bank'] });
    expect(months[10]).toMatchObject({ amountMinor: 0, limitMinor: null });
  });
});

describe('pace', () => {
  function pace(entries, today, scope = FOOD) {
    const ledger = ledgerWith(entries, {
      budgets: [budget('2027-01', 31_000)],
    });
    const [use] = budgetStatuses(ledger, scope.period);
    return paceOf(ledger, scope, use, today);
  }

  it('spreads what is left over the days left, today included', () => {
    expect(pace([expense('2027-01-02', 10_000)], '2027-01-06')).toEqual({
      daysLeft: 26,
      perDayMinor: 807,
      aheadMinor: 4000,
    });
  });

  it('sets aside an entry dated ahead without calling it spent', () => {
    expect(pace([expense('2027-01-20', 5000)], '2027-01-06')).toMatchObject({
      perDayMinor: 1000,
      aheadMinor: -6000,
    });
  });

  it('leaves nothing per day once over', () => {
    expect(pace([expense('2027-01-02', 40_000)], '2027-01-31')).toMatchObject({
      daysLeft: 1,
      perDayMinor: 0,
    });
  });

  it('is not given while a rate is missing', () => {
    const sushi = expense('2027-01-02', 90_000, { accountId: 'yen' });
    expect(pace([sushi], '2027-01-06')).toBeNull();
  });

  it('is only for the running month', () => {
    const year = { ...FOOD, period: { kind: 'year', month: '2027-01' } };
    expect(pace([], '2027-02-01')).toBeNull();
    expect(pace([], '2027-01-06', year)).toBeNull();
  });
});

it.each([
  ['2026-06', '2026-12'],
  ['2027-06', '2027-03'],
  ['2028-06', '2028-01'],
])('in March 2027, finds for the year of %s the month %s', (month, nearest) => {
  expect(nearestMonth({ kind: 'year', month }, 1, '2027-03-15')).toBe(nearest);
});
