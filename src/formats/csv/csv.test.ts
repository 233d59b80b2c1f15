import fc from 'fast-check';
import Papa from 'papaparse';
import { balancesOn } from '../../ledger/balances';
import type { Ledger } from '../../ledger/ledger';
import { select, type SelectionScope } from '../../ledger/selection';
import { ACCOUNT_IDS, anyLedger, anyRange } from '../../testing/arbitraries';
import {
  account,
  category,
  expense,
  income,
  ledgerWith,
  transfer,
} from '../../testing/records';
import { decoded, finish } from '../../testing/steps';
import { type CsvOptions, writeCsv } from './csv';
import { type Dialect, dialectOf, DIALECTS } from './dialects';

const HEADER =
  'date,type,account,category,amount,currency,other_account,note,id';
const BOTH: Dialect[] = ['comma', 'semicolon'];

function csvOf(
  ledger: Ledger,
  scope: Partial<SelectionScope> = {},
  options: Partial<CsvOptions> = {},
) {
  const selection = select(ledger, { period: null, ...scope });
  return decoded(
    finish(
      writeCsv(ledger, selection, {
        dialect: 'comma',
        openingRows: false,
        ...options,
      }),
    ),
  );
}

function rowsOf(csv: string, dialect: Dialect = 'comma') {
  const { data, errors } = Papa.parse<Record<string, string>>(csv, {
    header: true,
    delimiter: DIALECTS[dialect].separator,
    newline: '\r\n',
    skipEmptyLines: true,
  });
  expect(errors).toEqual([]);
  return data;
}

const trip = ledgerWith([
  transfer('2027-01-04', 20000, {
    id: 't',
    toAccountId: 'yen',
    toAmountMinor: 31500,
  }),
  expense('2027-01-03', 4550, { id: 'e', note: 'Market' }),
  income('2027-02-01', 5, { id: 'i' }),
]);

it('writes a signed row for each movement, oldest first', () => {
  expect(csvOf(trip)).toBe(
    `\uFEFF${HEADER}\r\n` +
      '2027-01-03,expense,bank,food,-45.50,EUR,,Market,e\r\n' +
      '2027-01-04,transfer_out,bank,,-200.00,EUR,yen,,t\r\n' +
      '2027-01-04,transfer_in,yen,,31500,JPY,bank,,t\r\n' +
      '2027-02-01,income,bank,pay,0.05,EUR,,,i\r\n',
  );
});

it('writes only the chosen account’s side of a transfer', () => {
  expect(rowsOf(csvOf(trip, { accountIds: ['yen'] }))).toMatchObject([
    { type: 'transfer_in', account: 'yen', other_account: 'bank' },
  ]);
});

it('opens with the balance at the start of the period', () => {
  const csv = csvOf(
    trip,
    { period: { kind: 'month', month: '2027-02' }, accountIds: ['bank'] },
    { openingRows: true },
  );
  expect(csv.split('\r\n')[1]).toBe(
    '2027-02-01,opening,bank,,-245.50,EUR,,,bank',
  );
});

it.each<Partial<SelectionScope>>([
  { categoryIds: ['food'] },
  { types: ['expense'] },
])('gives no opening rows under the filter %j', filter => {
  const rows = rowsOf(csvOf(trip, filter, { openingRows: true }));
  expect(rows.map(row => row.id)).toEqual(['e']);
});

it('includes both ends of a range', () => {
  const days = ['2026-08-31', '2026-09-01', '2026-09-30', '2026-10-01'];
  const csv = csvOf(ledgerWith(days.map(day => expense(day, 100))), {
    period: { kind: 'custom', from: '2026-09-01', to: '2026-09-30' },
  });
  expect(rowsOf(csv).map(row => row.date)).toEqual(days.slice(1, 3));
});

it.each([
  ['en-US', ',-1118.59,'],
  ['de-DE', ';-1118,59;'],
  ['de-CH', ',-1118.59,'],
])('writes numbers as %s reads them', (locale, cell) => {
  const ledger = ledgerWith([expense('2027-01-03', 111859)]);
  expect(csvOf(ledger, {}, { dialect: dialectOf(locale) })).toContain(cell);
});

it('keeps a currency’s own decimals', () => {
  const ledger = ledgerWith([expense('2027-01-03', 1500)], {
    accounts: [account('bank', { currency: 'KWD' })],
  });
  expect(rowsOf(csvOf(ledger))[0]?.amount).toBe('-1.500');
});

describe.each(BOTH)('in the %s dialect', dialect => {
  it.each(['=1+1', '+49 30', '-5 off', '@home', '\tx', '\rx'])(
    'the text %j is no formula in any column',
    text => {
      const ledger = ledgerWith(
        [expense('2027-01-03', 500, { note: text, id: text })],
        {
          accounts: [account('bank', { name: text })],
          categories: [category('food', { name: text })],
        },
      );
      const inert = `'${text}`;
      expect(rowsOf(csvOf(ledger, {}, { dialect }), dialect)).toMatchObject([
        {
          account: inert,
          category: inert,
          note: inert,
          id: inert,
          amount: `-5${DIALECTS[dialect].decimalMark}00`,
        },
      ]);
    },
  );

  it('any note comes back as it was', () => {
    const unit = fc.constantFrom(...'",;\r\n\t aé寿🍣');
    fc.assert(
      fc.property(fc.string({ unit }), rest => {
        const note = `Café${rest}`;
        const ledger = ledgerWith([expense('2027-01-03', 1, { note })]);
        const rows = rowsOf(csvOf(ledger, {}, { dialect }), dialect);
        expect(rows.map(row => row.note)).toEqual([note]);
      }),
      { examples: [['; "寿司", ok\nnext']] },
    );
  });

  it('the rows of any period and accounts rebuild their balances', () => {
    const anyPeriod = fc.option(
      anyRange.map(range => ({ kind: 'custom' as const, ...range })),
    );
    const anyAccounts = fc.subarray(ACCOUNT_IDS, { minLength: 1 });
    fc.assert(
      fc.property(
        anyLedger,
        fc.integer(),
        anyPeriod,
        anyAccounts,
        (empty, openingBalanceMinor, period, accountIds) => {
          const accounts = empty.accounts.map(one => ({
            ...one,
            openingBalanceMinor,
          }));
          const ledger = { ...empty, accounts };
          const csv = csvOf(
            ledger,
            { period, accountIds },
            { dialect, openingRows: true },
          );
          const rebuilt = new Map<string, number>();
          for (const { account: name = '', amount = '' } of rowsOf(
            csv,
            dialect,
          )) {
            const minor = Number(
              amount.replace(DIALECTS[dialect].decimalMark, ''),
            );
            rebuilt.set(name, (rebuilt.get(name) ?? 0) + minor);
          }
          const balances = balancesOn(ledger, period?.to ?? '2199-12-31');
          expect([...rebuilt]).toEqual(
            [...balances].filter(([id]) => accountIds.includes(id)),
          );
        },
      ),
    );
  });
});
