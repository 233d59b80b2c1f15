import {
  budget,
  category,
  expense,
  ledgerWith,
  rate,
  transfer,
} from '../testing/records';
import { copyOfLastMonth } from './budgetCopy';
import { budgetStatuses } from './budgets';

const JANUARY = { kind: 'month', month: '2027-01' };
const statusOf = (entries, contents, period = JANUARY) =>
  budgetStatuses(ledgerWith(entries, contents), period)[0];

test.each([
  [5000, 3999, 'fine'],
  [5000, 4000, 'near'],
  [5000, 5000, 'near'],
  [5000, 5001, 'over'],
  [0, 0, 'fine'],
  [0, 1, 'over'],
])('a limit of %d with %d spent is %s', (limit, spent, level) => {
  const entries = [
    transfer('2027-01-02', 9999),
    ...(spent ? [expense('2027-01-02', spent)] : []),
  ];
  expect(
    statusOf(entries, { budgets: [budget('2027-01', limit)] }),
  ).toMatchObject({ level, leftMinor: limit - spent });
});

test('a budget month runs from its first day', () => {
  const entries = ['2027-01-24', '2027-01-25', '2027-02-24', '2027-02-25'].map(
    (day, index) => expense(day, 10 ** index),
  );
  expect(
    statusOf(entries, {
      budgets: [budget('2027-01', 5000)],
      settings: { monthStartDay: 25 },
    }).spentMinor,
  ).toBe(110);
});

test('limits are converted and add up over months, and a custom range has none', () => {
  const contents = {
    budgets: [
      budget('2027-01', 5000),
      budget('2027-03', 1250, { currency: 'USD' }),
    ],
    exchangeRates: [rate('USD', '1.25')],
  };
  expect(
    statusOf([], contents, { kind: 'quarter', month: '2027-02' }).limitMinor,
  ).toBe(6000);
  expect(
    statusOf([], contents, {
      kind: 'custom',
      from: '2027-01-01',
      to: '2027-01-31',
    }),
  ).toBeUndefined();
});

test('a limit meets only the spending of the months that have one', () => {
  const quarter = { kind: 'quarter', month: '2027-01' };
  const entries = ['2027-01-25', '2027-02-25', '2027-04-24'].map((day, index) =>
    expense(day, 10 ** (index + 1)),
  );
  const withLimits = (...months) =>
    statusOf(
      entries,
      {
        budgets: months.map(month => budget(month, 520)),
        settings: { monthStartDay: 25 },
      },
      quarter,
    );
  expect(withLimits('2027-01', '2027-03')).toMatchObject({
    spentMinor: 1010,
    leftMinor: 30,
    level: 'near',
    coverage: { limited: 2, months: 3 },
  });
  const whole = withLimits('2027-01', '2027-02', '2027-03');
  expect([whole.spentMinor, whole.coverage]).toEqual([1110, undefined]);
});

test('foreign spending is converted once over the months, as the category’s total is', () => {
  const months = ['2027-01', '2027-02', '2027-03'];
  expect(
    statusOf(
      months.map(month => expense(`${month}-02`, 1, { accountId: 'dollars' })),
      {
        budgets: months.map(month => budget(month, 100)),
        exchangeRates: [rate('USD', '3')],
      },
      { kind: 'year', month: '2027-01' },
    ).spentMinor,
  ).toBe(1);
});

test('a bar whose limit or spending lacks a rate is never green', () => {
  const missing = { level: 'unknown', gaps: { missingRates: ['USD'] } };
  expect(
    statusOf([], { budgets: [budget('2027-01', 5000, { currency: 'USD' })] }),
  ).toMatchObject(missing);
  expect(
    statusOf([expense('2027-01-02', 1, { accountId: 'dollars' })], {
      budgets: [budget('2027-01', 5000)],
    }),
  ).toMatchObject(missing);
});

test('a copy keeps currencies, skips archived categories and sets overwrites apart', () => {
  const own = budget('2027-01', 1, { categoryId: 'rent' });
  const ledger = ledgerWith([], {
    categories: [
      category('food'),
      category('rent'),
      category('gym', { archived: true }),
    ],
    budgets: [
      own,
      ...['food', 'rent', 'gym'].map(categoryId =>
        budget('2026-12', 500, { categoryId, currency: 'USD' }),
      ),
    ],
  });
  const copied = { month: '2027-01', limitMinor: 500, currency: 'USD' };
  expect(copyOfLastMonth(ledger, '2027-01', () => 'new')).toEqual({
    from: '2026-12',
    fresh: [{ ...copied, id: 'new', categoryId: 'food' }],
    replacing: [{ ...copied, id: own.id, categoryId: 'rent' }],
  });
});

test('after a gap, a month without limits copies the latest ones', () => {
  const ledger = ledgerWith([], {
    budgets: [
      budget('2026-09', 100),
      budget('2026-10', 200),
      budget('2027-03', 300),
    ],
  });
  expect(copyOfLastMonth(ledger, '2027-01', () => 'new')).toMatchObject({
    from: '2026-10',
    fresh: [{ month: '2027-01', limitMinor: 200 }],
  });
  expect(copyOfLastMonth(ledger, '2027-03', () => 'new').replacing).toEqual([]);
});
