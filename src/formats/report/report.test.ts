import fc from 'fast-check';
import { summarise } from '../../ledger/entries';
import type { Ledger } from '../../ledger/ledger';
import { select, type SelectionScope } from '../../ledger/selection';
import { totalsOf } from '../../ledger/totals';
import { i18n } from '../../locales';
import { ACCOUNT_IDS, anyLedger, anyRange } from '../../testing/arbitraries';
import {
  account,
  budget,
  category,
  expense,
  income,
  ledgerWith,
  rate,
  transfer,
} from '../../testing/records';
import { finish } from '../../testing/steps';
import { createFormats } from '../display';
import { MOST_LISTED_ENTRIES } from './entries';
import { paperOf } from './paper';
import { writeReport } from './report';

const formats = createFormats('en-US');
const JANUARY = { kind: 'month', month: '2027-01' } as const;

function htmlOf(
  ledger: Ledger,
  scope: Partial<SelectionScope> = {},
  withEntries = true,
) {
  return finish(
    writeReport({
      ledger,
      selection: select(ledger, { period: JANUARY, ...scope }),
      withEntries,
      periodName: 'The period',
      today: '2027-06-01',
      paper: paperOf('US'),
      formats,
      t: i18n.getFixedT('en'),
    }),
  );
}

const textOf = (...input: Parameters<typeof htmlOf>) =>
  htmlOf(...input)
    .replace(/^.*<body>/s, '')
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');

const household = ledgerWith(
  [
    expense('2026-12-20', 10000),
    income('2027-01-01', 200000),
    expense('2027-01-02', 12500, { note: 'Market' }),
    expense('2027-01-03', 50000, { categoryId: 'rent' }),
    transfer('2027-01-04', 20000, {
      toAccountId: 'yen',
      toAmountMinor: 31500,
      note: 'Trip',
    }),
  ],
  {
    budgets: [
      budget('2027-01', 12000),
      budget('2027-01', 90000, { categoryId: 'rent' }),
    ],
    exchangeRates: [
      rate('JPY', '150'),
      rate('USD', '1.25'),
      rate('CHF', '0.9'),
    ],
  },
);

describe('a report', () => {
  it.each([
    'Income €2,000.00 Expenses €625.00 Net €1,375.00',
    'rent €500.00 80% new €900.00 €400.00',
    'food €125.00 20% +25% €120.00 €5.00 over',
    'bank -€100.00 €2,000.00 €825.00 €1,075.00',
    'yen ¥0 ¥31,500 ¥0 ¥31,500',
    'Net worth -€100.00 €1,285.00',
    'bank yen 1 €200.00 ¥31,500',
    '1 EUR = 150 JPY',
    'Jan 2, 2027 bank food Market -€125.00',
    'Jan 4, 2027 bank yen Trip €200.00 ¥31,500',
  ])('says "%s"', line => {
    expect(textOf(household)).toContain(line);
  });

  it('names no rate that it did not use', () => {
    expect(textOf(household)).not.toContain('CHF');
  });

  it('has a row for each month of a longer period', () => {
    expect(textOf(household, { period: null })).toContain(
      'December 2026 €0.00 €100.00 -€100.00 January 2027 €2,000.00 €625.00 €1,375.00 Total €2,000.00 €725.00 €1,275.00',
    );
  });

  it('prints no months of zeros around a very wide range', () => {
    const period = {
      kind: 'custom',
      from: '1900-01-01',
      to: '2199-12-31',
    } as const;
    expect(textOf(household, { period })).toMatch(
      /Net December 2026 .* January 2027 \S+ \S+ \S+ Total/,
    );
  });

  it('keeps its totals and transfers without the entries', () => {
    const text = textOf(household, {}, false);
    expect(text).toContain('bank yen 1 €200.00');
    expect(text).not.toMatch(/Market|Trip/);
  });

  it('under a category filter names it, and has no other category and no balances', () => {
    const text = textOf(household, {
      categoryIds: ['food'],
      accountIds: ['bank'],
    });
    expect(text).toContain('Accounts: bank Categories: food');
    expect(text).toContain('Expenses €125.00');
    expect(text).not.toMatch(/rent|Trip|balance/i);
    expect(textOf(household, { categoryIds: ['food'] })).not.toContain('rent');
  });

  it('under an income filter shows no budget as unspent', () => {
    expect(textOf(household, { types: ['income'] })).not.toMatch(/Budget|food/);
  });

  it('names the currency that its totals leave out', () => {
    const ledger = ledgerWith(
      [
        expense('2027-01-02', 5000),
        expense('2027-01-02', 300, { accountId: 'yen' }),
      ],
      {
        exchangeRates: [rate('USD', '1.25')],
      },
    );
    const text = textOf(ledger);
    expect(text).toContain('no exchange rate for JPY,');
    expect(text).toContain('food rate missing €50.00');
    expect(text).toContain('yen food -¥300');
  });

  it('names a month that cannot be read', () => {
    const summary = summarise([expense('2026-10-05', 700)]);
    const ledger: Ledger = {
      ...household,
      absentMonths: { '2026-10': { reason: 'unreadable', summary } },
    };
    expect(textOf(ledger, { period: null })).toContain(
      'the entries of October 2026 could not be read',
    );
    expect(textOf(ledger)).not.toContain('Incomplete');
  });

  it('lists entries up to its limit, and beyond that points to CSV', () => {
    const textWith = (length: number) =>
      textOf(
        ledgerWith(
          Array.from({ length }, () =>
            expense('2027-01-02', 1, { note: 'Tea' }),
          ),
        ),
      );
    expect(textWith(MOST_LISTED_ENTRIES).match(/Tea/g)).toHaveLength(5000);
    const text = textWith(MOST_LISTED_ENTRIES + 1);
    expect(text).toMatch(
      /5,001 entries are not listed.* CSV.* Expenses €50\.01/,
    );
    expect(text).not.toContain('Tea');
  });

  it('has the totals of the screens, for any ledger, range and accounts', () => {
    fc.assert(
      fc.property(
        anyLedger,
        anyRange,
        fc.subarray(ACCOUNT_IDS),
        (ledger, range, accountIds) => {
          const totals = totalsOf(ledger, { range, accountIds });
          fc.pre(totals.categories.length > 0);
          const money = (minor: number) =>
            formats.money(minor, ledger.settings.baseCurrency);
          const period = { kind: 'custom', ...range } as const;
          expect(textOf(ledger, { period, accountIds })).toContain(
            `Income ${money(totals.income)} Expenses ${money(totals.expense)} Net ${money(totals.net)}`,
          );
          expect(htmlOf(ledger, { period, accountIds }, false)).not.toMatch(
            /NaN|Infinity|undefined/,
          );
        },
      ),
    );
  });
});

it('a statement runs from the opening balance to the closing balance', () => {
  expect(textOf(household, { accountIds: ['bank'] })).toContain(
    [
      'Jan 1, 2027 Opening balance -€100.00',
      'Jan 1, 2027 pay €2,000.00 €1,900.00',
      'Jan 2, 2027 food Market €125.00 €1,775.00',
      'Jan 3, 2027 rent €500.00 €1,275.00',
      'Jan 4, 2027 Transfer to yen Trip €200.00 €1,075.00',
      'Jan 31, 2027 Closing balance €2,000.00 €825.00 €1,075.00',
    ].join(' '),
  );
  expect(textOf(household, { accountIds: ['yen'] })).toContain(
    'Transfer from bank Trip ¥31,500 ¥31,500',
  );
});

it.each([[[]], [['bank']], [['bank', 'savings']]])(
  'users’ text adds no markup, with the accounts %j',
  accountIds => {
    const tagsWith = (text: string) => {
      const ledger = ledgerWith(
        [
          expense('2027-01-02', 100, { note: text }),
          transfer('2027-01-03', 100, { note: text }),
        ],
        {
          accounts: [
            account('bank', { name: text }),
            account('savings', { name: text }),
          ],
          categories: [category('food', { name: text })],
        },
      );
      return htmlOf(ledger, { accountIds })
        .match(/[<>"']/g)
        ?.join('');
    };
    expect(tagsWith(`'"></title></style><script>`)).toBe(tagsWith('plain'));
  },
);

test('a quarter with one month’s limit holds only that month against it, and says so', () => {
  const ledger = ledgerWith(
    [expense('2027-01-02', 4000), expense('2027-02-02', 9000)],
    { budgets: [budget('2027-01', 5000)] },
  );
  const text = textOf(ledger, { period: { ...JANUARY, kind: 'quarter' } });
  expect(text).toContain('food €130.00 100% new €50.00 1 of 3 months €10.00');
  expect(text).toContain('only their spending counts');
});

test('a search narrows the totals, is named, and leaves out limits and balances', () => {
  const ledger = ledgerWith(
    [
      expense('2027-01-02', 4000, { note: '<Café>' }),
      expense('2027-01-03', 900),
    ],
    { budgets: [budget('2027-01', 5000)] },
  );
  const text = textOf(ledger, { text: '<cafe', accountIds: ['bank'] });
  expect(text).toMatch(/Search: &(lt|#60);cafe/);
  expect(text).toContain('Expenses €40.00');
  expect(text).not.toMatch(/€9.00|€50.00|balance/i);
});
