import fc from 'fast-check';
import { balanceOf } from '../../ledger/balances';
import { applyCheckedChange } from '../../ledger/checkedChange';
import { createLedger, findEntry } from '../../ledger/ledger';
import { anyLedger } from '../../testing/arbitraries';
import {
  backupText,
  contentsOf,
  everyRecord,
  EXPORTED_AT,
  PHOTO,
  PHOTO_PATH,
  readText,
} from '../../testing/backups';
import { expense, ledgerWith } from '../../testing/records';
import { BackupRefused } from './refusal';

/** The backup of `everyRecord` with values set at dotted paths. Undefined removes one. */
function edited(edits: Record<string, unknown>) {
  const file = JSON.parse(backupText());
  for (const [path, value] of Object.entries(edits)) {
    const keys = path.split('.');
    const last = keys.pop() ?? '';
    keys.reduce((owner, key) => owner[key], file)[last] = value;
  }
  return JSON.stringify(file);
}

function refusalOf(text: string) {
  try {
    readText(text);
    return null;
  } catch (error) {
    if (error instanceof BackupRefused) {
      return error.refusal;
    }
    throw error;
  }
}

describe('a backup', () => {
  it('carries one of every record and setting, and the photos', () => {
    const { ledger, ...rest } = readText(backupText());
    expect(contentsOf(ledger)).toEqual(contentsOf(everyRecord));
    expect(rest).toEqual({
      exportedAt: EXPORTED_AT,
      photos: new Map([[PHOTO_PATH, PHOTO]]),
      missingPhotos: 0,
      missingMonths: [],
    });
  });

  it('carries any ledger', () => {
    fc.assert(
      fc.property(anyLedger, ledger => {
        expect(contentsOf(readText(backupText(ledger)).ledger)).toEqual(
          contentsOf(ledger),
        );
      }),
    );
  });

  it.each([0, 500, 1001])(
    'carries %i entries, which are written in batches',
    count => {
      const ledger = ledgerWith(
        Array.from({ length: count }, () => expense('2027-01-02', 1)),
      );
      expect(readText(backupText(ledger)).ledger.months).toEqual(ledger.months);
    },
  );

  it('holds nothing of the lock or the device, and takes neither from a file', () => {
    expect(backupText()).not.toMatch(
      /pin|recovery|biometric|failed|lockedUntil|firstRun|safety/i,
    );
    const { ledger } = readText(
      edited({ 'settings.pinHash': 'x', device: { safetyCopy: 'x' } }),
    );
    expect(ledger.settings).toEqual(everyRecord.settings);
    expect(ledger.device).toEqual(createLedger().device);
  });

  it('names the months that it lacks', () => {
    const summary = { transactions: 1, transfers: 0, volume: 1, net: [] };
    const text = backupText({
      ...everyRecord,
      absentMonths: { '2026-03': { reason: 'unreadable', summary } },
    });
    expect(readText(text).missingMonths).toEqual(['2026-03']);
  });
});

describe('a file from an editor or a script', () => {
  it('may have a byte-order mark, indentation, CRLF, any order and unknown keys', () => {
    const file = JSON.parse(backupText(), (_key, value) =>
      Array.isArray(value) && value[0]?.date
        ? value.reverse().map(entry => ({ tags: [], ...entry }))
        : value,
    );
    const reordered = Object.fromEntries(Object.entries(file).reverse());
    const text = `\uFEFF${JSON.stringify(reordered, null, '\t').replace(/\n/g, '\r\n')}`;
    expect(contentsOf(readText(text).ledger)).toEqual(contentsOf(everyRecord));
  });

  it('may leave out the optional lists', () => {
    const { ledger } = readText(
      edited({
        transfers: undefined,
        'transactions.3.transferId': undefined,
        budgets: null,
        recurringRules: undefined,
        exchangeRates: undefined,
      }),
    );
    expect(ledger).toMatchObject({
      budgets: [],
      recurringRules: [],
      exchangeRates: [],
    });
    expect(findEntry(ledger, 'rent')).toMatchObject({ recurringId: null });
  });

  it('has stamped what it leaves out', () => {
    const { ledger } = readText(
      edited({
        'budgets.0.currency': undefined,
        'exchangeRates.1': {
          currency: 'JPY',
          ratePerBase: 149.5,
          updatedAt: EXPORTED_AT,
        },
        'exchangeRates.2': {
          currency: 'USD',
          ratePerBase: '1',
          updatedAt: EXPORTED_AT,
        },
        'transfers.1.createdAt': undefined,
        'transfers.1.note': null,
        'transactions.0.note': undefined,
      }),
    );
    expect(ledger.budgets[0]?.currency).toBe('USD');
    expect(ledger.exchangeRates.slice(1)).toEqual([
      {
        currency: 'JPY',
        base: 'USD',
        ratePerBase: '149.5',
        updatedAt: EXPORTED_AT,
      },
    ]);
    expect(findEntry(ledger, 'trip')).toMatchObject({
      note: '',
      createdAt: '2027-01-04T12:00:00.000Z',
    });
    expect(findEntry(ledger, 'pay')?.note).toBe('');
  });

  it.each([
    '2027-01-05 18:00:00.000Z',
    '2027-01-05T18:00:00+00:00',
    '2027-01-05 23:30:00.000000+0530',
  ])('may write an instant as %s', written => {
    const { ledger, exportedAt } = readText(
      edited({ exportedAt: written, 'transactions.0.createdAt': written }),
    );
    expect([exportedAt, findEntry(ledger, 'pay')?.createdAt]).toEqual([
      EXPORTED_AT,
      EXPORTED_AT,
    ]);
  });

  it('means money owed by a loan that opens above zero', () => {
    const { ledger } = readText(
      edited({ 'accounts.3.openingBalanceMinor': 50_000 }),
    );
    expect(balanceOf(ledger, 'loan')).toBe(-50_000);
  });

  it.each([
    { receipts: undefined },
    { receipts: { 'market.jpg': 'not base64!!' } },
    { receipts: { 'market.jpg': '' } },
    { 'transactions.2.receiptImagePath': 'constructor' },
  ])('loses only the link to a missing photo: %j', edits => {
    const { ledger, missingPhotos, photos } = readText(edited(edits));
    expect([missingPhotos, photos.size]).toEqual([1, 0]);
    expect(findEntry(ledger, 'market')).toMatchObject({
      receiptImagePath: null,
    });
  });
});

describe('refuses', () => {
  const pretty = JSON.stringify(JSON.parse(backupText()), null, 2);

  it.each([
    ['empty', ''],
    ['empty', '\uFEFF \r\n'],
    ['csv', '\uFEFFdate,type,account\r\n2027-01-03,expense,Bank\r\n'],
    ['csv', 'date;type;account\r\n'],
    ['cutOff', backupText().slice(0, 900)],
    ['cutOff', backupText().replace(/(?<=Z"}),{"id":"rent"[^]*/, '')],
    ['cutOff', pretty.slice(0, pretty.lastIndexOf('},') + 1)],
    ['brokenJson', backupText().replace('"accounts":', '"accounts"')],
    ['brokenJson', pretty.replace('"accounts":', '"accounts"')],
    ['brokenJson', backupText().replace(/}\n$/, ',}')],
    ['notABackup', 'hello'],
    ['notABackup', 'null'],
    ['notABackup', '[{"a":1,"b":2,"c":3}]'],
    ['notABackup', edited({ app: 'other' })],
    ['newerVersion', edited({ schemaVersion: 2, accounts: 'changed' })],
    ['tooManyEntries', edited({ transactions: Array(299_999).fill(0) })],
    [
      'sumsTooLarge',
      backupText(
        ledgerWith(
          Array.from({ length: 901 }, () => expense('2027-01-02', 1e13)),
        ),
      ),
    ],
  ])('a whole file as %s (%#)', (problem, text) => {
    expect(refusalOf(text)).toBe(problem);
  });

  it.each([
    ['schemaVersion', undefined, 'required'],
    ['transactions', undefined, 'required'],
    ['transfers', {}, 'required'],
    ['settings.baseCurrency', 'XYZ', 'unknownCurrency'],
    ['settings.monthStartDay', 29, 'invalid'],
  ])('%s as %j', (field, value, problem) => {
    expect(refusalOf(edited({ [field]: value }))).toEqual({
      record: null,
      field,
      problem,
    });
  });

  it.each([
    ['accounts.1.id', 'bank', 'repeated'],
    ['accounts.2.currency', 'YEN', 'unknownCurrency'],
    ['categories.0.name', ' ', 'required'],
    ['transactions.1.id', 'pay', 'repeated'],
    ['transactions.1.id', 'trip', 'repeated'],
    ['transactions.2.amountMinor', 45.5, 'notWhole'],
    ['transactions.2.amountMinor', '4550', 'notWhole'],
    ['transactions.2.amountMinor', -1, 'notPositive'],
    ['transactions.2.date', '2027-02-29', 'badDate'],
    ['transactions.2.createdAt', '2027-02-30T10:00:00+01:00', 'badDate'],
    ['transactions.2.accountId', 'gone', 'missingReference'],
    ['transactions.2.categoryId', 'pay', 'wrongKind'],
    ['transactions.3.transferId', 'gone', 'missingReference'],
    ['transfers.0.toAccountId', 'bank', 'sameAccount'],
    ['transfers.0.toAmountMinor', 1, 'unequalAmounts'],
    ['budgets.0.categoryId', 'gone', 'missingReference'],
    ['recurringRules.0.endDate', '2020-01-01', 'endsBeforeStart'],
    ['recurringRules.1.fee.categoryId', 'pay', 'wrongKind'],
    ['exchangeRates.0.ratePerBase', '0', 'badRate'],
    ['exchangeRates.0.currency', 'EUR', 'sameCurrency'],
  ])('%s as %j, naming record and field', (path, value, problem) => {
    const [list, index, ...field] = path.split('.');
    expect(refusalOf(edited({ [path]: value }))).toEqual({
      record: {
        list,
        position: Number(index) + 1,
        label: expect.stringMatching(/./),
      },
      field: field.join('.'),
      problem,
    });
  });

  it.each([
    ['budgets.1', { ...everyRecord.budgets[0], id: 'other' }],
    [
      'exchangeRates.2',
      { ...everyRecord.exchangeRates[0], currency: 'EUR', base: 'USD' },
    ],
  ])('a second record for one slot at %s', (path, record) => {
    expect(refusalOf(edited({ [path]: record }))).toMatchObject({
      problem: 'repeated',
    });
  });
});

describe('a damaged backup is refused, or gives a ledger that could have been entered', () => {
  const text = backupText();

  function check(damaged: string) {
    if (refusalOf(damaged) === null) {
      const {
        months,
        settings,
        accounts,
        categories,
        budgets,
        recurringRules,
        exchangeRates,
      } = readText(damaged).ledger;
      const entries = Object.values(months).flat();
      const add = {
        accounts,
        categories,
        budgets,
        recurringRules,
        exchangeRates,
        entries,
      };
      expect(
        applyCheckedChange(createLedger(), { settings, add }).ledger.months,
      ).toEqual(months);
    }
  }

  it('when it is cut anywhere', () => {
    for (let length = 0; length < text.trim().length; length += 1) {
      expect(refusalOf(text.slice(0, length))).not.toBeNull();
    }
  });

  it('when characters change', () => {
    fc.assert(
      fc.property(
        fc.nat(text.length),
        fc.nat(4),
        fc.string({ maxLength: 2 }),
        (at, lost, added) =>
          check(text.slice(0, at) + added + text.slice(at + lost)),
      ),
      { numRuns: 1000 },
    );
  });

  it('when values change', () => {
    const pathsIn = (value: unknown): string[] =>
      value && typeof value === 'object'
        ? Object.entries(value).flatMap(([key, child]) => [
            key,
            ...pathsIn(child).map(path => `${key}.${path}`),
          ])
        : [];
    const anyValue = fc.oneof(
      fc.jsonValue({ maxDepth: 1 }),
      fc.constantFrom(
        undefined,
        'bank',
        'trip',
        'saved',
        'transfer',
        'income',
        'JPY',
        '2026-12-30',
        '__proto__',
      ),
    );
    fc.assert(
      fc.property(
        fc.constantFrom(...pathsIn({ ...JSON.parse(text), receipts: null })),
        anyValue,
        (path, value) => check(edited({ [path]: value })),
      ),
      { numRuns: 1500 },
    );
  });
});
