import Papa from 'papaparse';
import { account, expense, ledgerWith, transfer } from '../src/testing/records';
import { expect, test } from './support';
import { downloadExport, exportPath } from './support/exports';
import {
  household,
  householdFigures,
  idOf,
  shown,
  startEmpty,
  startWithHousehold,
  startWithLedger,
} from './support/flows';

const NOTE = 'Café; "寿司", ok\nsecond line';

const rowsOf = (csv: string, delimiter = ',') =>
  Papa.parse<Record<string, string>>(csv, {
    header: true,
    delimiter,
    skipEmptyLines: true,
  }).data;

test('all time with opening rows rebuilds every balance', async ({ page }) => {
  await startWithHousehold(page, '/export');
  await page.getByTestId('period-all').click();
  const count = household.transactions.length + household.transfers.length;
  await expect(page.getByTestId('export-count')).toHaveText(
    `${count.toLocaleString('en')} entries`,
  );
  await page.getByTestId('export-opening-rows').click();
  const { name, text } = await downloadExport(page);
  expect(name).toBe('transactions-all.csv');
  const balances: Record<string, number> = {};
  for (const row of rowsOf(text)) {
    balances[row.account] =
      (balances[row.account] ?? 0) + Number(row.amount.replace('.', ''));
  }
  expect(balances).toEqual(householdFigures.balances);
});

test('filters narrow the count and the file, and a range keeps both its ends', async ({
  page,
}) => {
  const days = ['2026-08-31', '2026-09-01', '2026-09-30', '2026-10-01'];
  const ledger = ledgerWith(
    [...days.map(day => expense(day, 4550)), transfer('2026-09-10', 20000)],
    {
      accounts: [
        account('bank', { openingBalanceMinor: 100000 }),
        account('savings'),
      ],
    },
  );
  await startWithLedger(page, ledger, '/export');
  await page.getByTestId('period-custom').click();
  await page.getByTestId('period-from').fill('2026-09-01');
  await page.getByTestId('period-to').fill('2026-09-30');
  await page.getByTestId('filter-accounts').click();
  await page.getByTestId('option-bank').click();
  await page.getByTestId('options-done').click();
  await page.getByTestId('export-opening-rows').click();
  await expect(page.getByTestId('export-count')).toHaveText('3 entries');
  const { name, text } = await downloadExport(page);
  expect(name).toBe('transactions-bank-2026-09-01_2026-09-30.csv');
  expect(rowsOf(text)).toMatchObject([
    { type: 'opening', amount: '954.50' },
    { date: '2026-09-01', amount: '-45.50' },
    {
      type: 'transfer_out',
      amount: '-200.00',
      account: 'bank',
      other_account: 'savings',
    },
    { date: '2026-09-30', amount: '-45.50' },
  ]);

  await page.getByTestId('filter-types').click();
  await page.getByTestId('option-transfer').click();
  await page.getByTestId('options-done').click();
  await expect(page.getByTestId('export-count')).toHaveText('1 entry');
  await expect(page.getByTestId('export-opening-rows')).toBeDisabled();
  expect(rowsOf((await downloadExport(page)).text)).toMatchObject([
    { type: 'transfer_out' },
  ]);
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });

  test('the file has semicolons unless commas are chosen, and text stays text', async ({
    page,
  }) => {
    const entries = [
      expense('2027-01-02', 11859, { note: NOTE }),
      expense('2027-01-03', 500, { note: '=1+1' }),
    ];
    await startWithLedger(
      page,
      ledgerWith(entries, { settings: { language: 'de' } }),
      '/export',
    );
    const { name, text } = await downloadExport(page);
    expect(name).toBe('Buchungen-2027-01.csv');
    expect(text).toMatch(/^\uFEFFdate;type;/);
    expect(rowsOf(text, ';')).toMatchObject([
      { amount: '-118,59', note: NOTE },
      { amount: '-5,00', note: "'=1+1" },
    ]);
    await page.getByTestId('dialect-comma').click();
    expect(rowsOf((await downloadExport(page)).text)).toMatchObject([
      { amount: '-118.59', note: NOTE },
      { amount: '-5.00', note: "'=1+1" },
    ]);
  });
});

test('an empty range makes no file', async ({ page }) => {
  const downloads: unknown[] = [];
  page.on('download', download => downloads.push(download));
  await startEmpty(page);
  await page.goto(exportPath('csv', { accountIds: ['gone'] }));
  await expect(page.getByTestId('export-count')).toHaveText(
    'Nothing to export',
  );
  await page.getByTestId('export-save').click();
  await expect(page.getByTestId('toast')).toContainText('No entries match');
  expect(downloads).toEqual([]);
});

test('a failed write shows the error, and Retry makes the file', async ({
  page,
}) => {
  await startWithLedger(
    page,
    ledgerWith([expense('2027-01-02', 100)]),
    '/export',
  );
  await page.evaluate(() => {
    const working = URL.createObjectURL;
    URL.createObjectURL = () => {
      URL.createObjectURL = working;
      throw new Error('No space');
    };
  });
  await page.getByTestId('export-save').click();
  await expect(page.getByTestId('export-error')).toContainText(
    'Couldn’t write the file',
  );
  expect(
    rowsOf((await downloadExport(page, 'export-retry')).text),
  ).toHaveLength(1);
  await expect(page.getByTestId('export-error')).toBeHidden();
});

test('an account, the transactions and the overview open it with their scope', async ({
  page,
}) => {
  const openExport = () =>
    page
      .getByRole('button', { name: /^Export/ })
      .filter({ visible: true })
      .last()
      .click();
  await startWithHousehold(page, `/accounts/${idOf('Car loan')}`);
  await openExport();
  await expect(shown(page, 'filter-accounts')).toContainText('Car loan');

  const scope = {
    period: { kind: 'month', month: '2026-11' },
    accountIds: [idOf('Card')],
  };
  for (const path of ['/transactions', '/spending']) {
    await page.goto(
      `${path}?${new URLSearchParams({ scope: JSON.stringify(scope) })}`,
    );
    await openExport();
    await expect(page.getByText(/-2026-11\.(csv|pdf)$/)).toBeVisible();
    await expect(shown(page, 'filter-accounts')).toContainText('Card');
  }
});

test('an export from the list holds what its search found', async ({
  page,
}) => {
  const entries = [
    expense('2027-01-02', 450, { note: 'Café' }),
    expense('2027-01-03', 900, { note: 'Market' }),
  ];
  await startWithLedger(page, ledgerWith(entries), '/transactions');
  await page.getByTestId('search').fill('cafe');
  await page.getByTestId('transactions-export').click();
  await expect(page.getByTestId('export-count')).toHaveText('1 entry');
  expect(page.url()).not.toContain('cafe');

  const { text } = await downloadExport(page);
  expect(text).toContain('Café');
  expect(text).not.toContain('Market');
  await expect(page.getByTestId('export-saved')).toContainText('File saved');
  await expect(page.getByTestId('toast')).toHaveCount(0);

  await page.getByTestId('export-search').click();
  await expect(page.getByTestId('export-count')).toHaveText('2 entries');
});
