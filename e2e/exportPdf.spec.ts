import {
  account,
  category,
  expense,
  ledgerWith,
  transfer,
} from '../src/testing/records';
import { expect, test } from './support';
import { exportPath, printExport, readPdf } from './support/exports';
import { euros } from './support/figures';
import {
  householdFigures,
  idOf,
  startWithHousehold,
  startWithLedger,
} from './support/flows';

const [december, , year] = householdFigures.periods;
const DECEMBER = { kind: 'month', month: '2026-12' } as const;

test('a month prints on Letter with every category, and headers on each page', async ({
  page,
}) => {
  await startWithHousehold(page, exportPath('pdf', { period: DECEMBER }));
  const { pages, text, width, height } = await readPdf(await printExport(page));
  expect([width, height]).toEqual([612, 792]);
  expect(pages[0]).toContain('December 2026');
  expect(pages[0]).toContain(
    `Income ${euros(december.income)} Expenses ${euros(december.expense)}`,
  );
  for (const [name, minor] of Object.entries<number>(december.byCategory)) {
    expect(pages[0]).toContain(`${name} ${euros(minor)}`);
  }
  expect(text).toContain('1 EUR = 163.42 JPY');
  expect(pages[1]).toContain('Date Account Category Note Amount');
  expect(pages[2]).toContain('Date Account Category Note Amount');
  expect(pages[2]).toContain(`3 / ${pages.length}`);
});

test('one account prints as a statement that ends on its balance', async ({
  page,
}) => {
  await startWithHousehold(
    page,
    exportPath('pdf', { allTime: true, accountIds: [idOf('Savings')] }),
  );
  const { text } = await readPdf(await printExport(page));
  const balance = euros(householdFigures.balances.Savings);
  expect(text).toContain('Account statement · Savings');
  expect(text).toContain('Opening balance €8,000.00');
  expect(text).toContain('Transfer from Bank Put aside €300.00 €8,300.00');
  expect(text).toContain(`Closing balance ${balance}`);
});

test('a range keeps both its ends, a card payment is no expense, and text stays text', async ({
  page,
}) => {
  const markup = '<img src=x><b>Lamp</b> & co';
  const ledger = ledgerWith(
    [
      expense('2026-08-31', 100, { note: 'Before' }),
      expense('2026-09-01', 2000, { note: markup }),
      expense('2026-09-30', 3000, { note: `${'W'.repeat(190)} Жук` }),
      expense('2026-10-01', 400, { note: 'After' }),
      transfer('2026-09-15', 30000, { toAccountId: 'card' }),
    ],
    {
      accounts: [
        account('bank'),
        account('card', { type: 'card', openingBalanceMinor: -30000 }),
      ],
      categories: [category('food', { name: '</style>' })],
    },
  );
  await startWithLedger(
    page,
    ledger,
    exportPath('pdf', {
      period: { kind: 'custom', from: '2026-09-01', to: '2026-09-30' },
    }),
  );
  const { text } = await readPdf(await printExport(page));
  expect(text).toContain('Income €0.00 Expenses €50.00 Net -€50.00');
  expect(text).toContain('card -€300.00 €300.00 €0.00 €0.00');
  expect(text).toContain(`</style> ${markup} -€20.00`);
  expect(text).toMatch(/(W+ ){3,}Жук -€30\.00/);
  expect(text).not.toMatch(/Before|After/);
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });

  test('a year without its entries is a short report on A4', async ({
    page,
  }) => {
    await startWithHousehold(
      page,
      exportPath('pdf', { period: { ...DECEMBER, kind: 'year' } }),
      { language: 'de' },
    );
    await page.getByTestId('export-with-entries').click();
    const { pages, text, width } = await readPdf(await printExport(page));
    expect(Math.round(width)).toBe(595);
    expect(pages.length).toBeLessThanOrEqual(3);
    expect(text).toContain(`Ausgaben ${euros(year.expense, 'de')}`);
    expect(text).toContain(
      `Dezember 2026 ${euros(december.income, 'de')} ${euros(december.expense, 'de')}`,
    );
    expect(text).toContain('Umbuchungen nach Konto');
  });
});
