import fc from 'fast-check';
import { anyDay, anyLedger, anyScope } from '../testing/arbitraries';
import {
  budget,
  category,
  expense,
  income,
  ledgerWith,
  rate,
  transfer,
} from '../testing/records';
import { largestDifferences } from './comparison';
import { sum } from './money';
import { joinPortions, overviewOf, sortRows } from './overview';
import { rangeOf } from './periods';
import { totalsOf } from './totals';

const JANUARY = { kind: 'month', month: '2027-01' };
const FEBRUARY = { kind: 'month', month: '2027-02' };
const RENT = { categoryId: 'rent' };

function view(
  ledger,
  period = JANUARY,
  { today = '2027-03-15', ...more } = {},
) {
  return overviewOf(ledger, { period, kind: 'expense', ...more }, today);
}

const idsOf = rows => rows.map(row => row.category.id);

it('has rows that add up to the total, which unfiltered is the dashboard’s', () => {
  fc.assert(
    fc.property(anyLedger, anyScope, anyDay, (ledger, scope, today) => {
      const { rows, totalMinor } = overviewOf(ledger, scope, today);
      expect(sum(rows.map(row => row.amountMinor))).toBe(totalMinor);
      expect(joinPortions(rows).share).toBe(totalMinor > 0 ? 100 : 0);
      const range = rangeOf(scope.period, ledger.settings.monthStartDay);
      expect(
        overviewOf(ledger, { ...scope, accountIds: [] }, today).totalMinor,
      ).toBe(totalsOf(ledger, { range })[scope.kind]);
    }),
    { numRuns: 300 },
  );
});

it('shares out the last tenth of a percent, and keeps archived categories', () => {
  const categories = [
    category('a'),
    category('b'),
    category('c', { archived: true }),
  ];
  const entries = categories.map(({ id }) =>
    expense('2027-01-05', 100, { categoryId: id }),
  );
  const { rows } = view(ledgerWith(entries, { categories }));
  expect(rows.map(row => row.share)).toEqual([33.4, 33.3, 33.3]);
});

it('keeps income apart and never counts a transfer', () => {
  const ledger = ledgerWith([
    expense('2027-01-05', 100),
    income('2027-01-05', 900),
    transfer('2027-01-05', 30_000),
  ]);
  expect(view(ledger)).toMatchObject({ totalMinor: 100, count: 1 });
  expect(idsOf(view(ledger, JANUARY, { kind: 'income' }).rows)).toEqual([
    'pay',
  ]);
});

it('includes both ends of a custom range', () => {
  const days = ['2026-08-31', '2026-09-01', '2026-09-30', '2026-10-01'];
  const ledger = ledgerWith(days.map((day, at) => expense(day, 10 ** at)));
  const september = { kind: 'custom', from: days[1], to: days[2] };
  expect(view(ledger, september).totalMinor).toBe(110);
});

describe('currencies', () => {
  const entries = [
    expense('2027-01-05', 5000, { accountId: 'dollars' }),
    expense('2027-01-06', 300, { accountId: 'yen' }),
  ];
  const settings = { baseCurrency: 'USD' };
  const yen = rate('JPY', '150', { base: 'USD' });

  it('converts, and names only the rates that the view uses', () => {
    const exchangeRates = [yen, rate('USD', '1.25')];
    const ledger = ledgerWith([...entries, income('2027-01-05', 100)], {
      settings,
      exchangeRates,
    });
    expect(view(ledger)).toMatchObject({ totalMinor: 5200, rates: [yen] });
    expect(view(ledger, FEBRUARY).rates).toEqual([]);
  });

  it('leaves out what lacks a rate, says so, and does not compare it', () => {
    const gaps = { missingRates: ['JPY'] };
    expect(view(ledgerWith(entries, { settings }))).toMatchObject({
      totalMinor: 5000,
      gaps,
      rows: [{ amountMinor: 5000, count: 1, change: null, gaps }],
    });
  });

  it('names the rate behind a limit', () => {
    const budgets = [budget('2027-01', 300, { currency: 'JPY' })];
    const ledger = ledgerWith([], { settings, budgets, exchangeRates: [yen] });
    expect(view(ledger).rates).toEqual([yen]);
  });
});

describe('changes', () => {
  const ledger = ledgerWith(
    [
      expense('2027-01-05', 4000),
      expense('2027-01-20', 6000),
      expense('2027-01-20', 9000, RENT),
      expense('2027-02-05', 5000),
      expense('2027-02-20', 7500),
      expense('2027-02-20', 3000, { categoryId: 'gym' }),
    ],
    { categories: ['food', 'rent', 'gym'].map(id => category(id)) },
  );

  it('gives a percentage, or none against nothing', () => {
    const { rows } = view(ledger, FEBRUARY);
    expect(rows.map(row => row.change.percent)).toEqual([25, null]);
    expect(idsOf(sortRows(rows, 'change'))).toEqual(['gym', 'food']);
  });

  it('ranks rises, then falls, a fall to nothing included', () => {
    const { differences } = view(ledger, FEBRUARY);
    expect(largestDifferences(differences, 1)).toMatchObject([
      { category: { id: 'gym' }, deltaMinor: 3000 },
      { category: { id: 'rent' }, deltaMinor: -9000, percent: -100 },
    ]);
  });

  it('compares a running month up to today with the same days before', () => {
    const running = view(ledger, FEBRUARY, { today: '2027-02-10' });
    expect(running.differences).toMatchObject({
      running: true,
      total: { previousMinor: 4000, deltaMinor: 1000 },
    });
    expect(running.totalMinor).toBe(15_500);
  });

  it('does not compare a month that has not begun', () => {
    expect(
      view(ledger, FEBRUARY, { today: '2027-01-31' }).differences,
    ).toMatchObject({ total: null, categories: [] });
  });
});

describe('limits', () => {
  const ledger = ledgerWith([expense('2027-01-05', 5550)], {
    budgets: [
      budget('2027-01', 5000),
      budget('2027-02', 6000),
      budget('2027-01', 90_000, RENT),
    ],
  });

  it('shows what is over, and a category with a limit and no spending', () => {
    expect(view(ledger).rows).toMatchObject([
      { budget: { leftMinor: -550, level: 'over' } },
      { amountMinor: 0, share: 0, budget: { leftMinor: 90_000 } },
    ]);
  });

  it('adds limits up over a quarter', () => {
    const [food] = view(ledger, { kind: 'quarter', month: '2027-01' }).rows;
    expect(food.budget.limitMinor).toBe(11_000);
  });

  it('shows none for a custom range or some accounts', () => {
    const custom = { kind: 'custom', from: '2027-01-01', to: '2027-01-31' };
    const filtered = view(ledger, JANUARY, { accountIds: ['bank'] });
    expect(view(ledger, custom).rows).toMatchObject([{ budget: null }]);
    expect(filtered.rows).toMatchObject([{ budget: null }]);
  });

  it('sorts by budget used, with no limit last', () => {
    const { rows } = view(
      ledgerWith([expense('2027-01-05', 900), expense('2027-01-05', 1, RENT)], {
        budgets: [budget('2027-01', 0, RENT)],
      }),
    );
    expect(idsOf(sortRows(rows, 'budget'))).toEqual(['rent', 'food']);
  });
});
