import { feeExpense } from '../src/ledger/fees';
import {
  account,
  budget,
  expense,
  ledgerWith,
  rate,
  transfer,
} from '../src/testing/records';
import { expect, test } from './support';
import { setStorageFull, shown, startWithLedger, tap } from './support/flows';

const VALUES = /^valued-/;

test('an account filter follows into the category and the export', async ({
  page,
}) => {
  const ledger = ledgerWith(
    [
      expense('2027-01-02', 1000),
      expense('2027-01-03', 2000, { accountId: 'savings' }),
    ],
    { budgets: [budget('2027-01', 5000)] },
  );
  await startWithLedger(page, ledger, '/spending');
  await expect(shown(page, 'category-limit-food-left')).toHaveText(
    '€20.00 left',
  );
  await tap(page, 'filter-accounts', 'option-bank', 'options-done');
  await expect(shown(page, 'spending-total')).toHaveText('€10.00');
  await expect(page.getByTestId('category-limit-food-left')).toHaveCount(0);

  await tap(page, 'category-amount-food');
  await expect(shown(page, 'drill-total')).toHaveText('€10.00');
  await expect(page.getByTestId(VALUES)).toHaveText(['€10.00']);

  await tap(page, 'back', 'spending-export');
  await expect(shown(page, 'period-label')).toHaveText('January 2027');
  await expect(shown(page, 'export-count')).toContainText('1 entry');
});

test('a missing rate is said, and adding it completes the total', async ({
  page,
}) => {
  const sushi = expense('2027-01-03', 300, { accountId: 'yen' });
  const ledger = ledgerWith(
    [expense('2027-01-02', 5000, { accountId: 'dollars' }), sushi],
    { settings: { baseCurrency: 'USD' } },
  );
  await startWithLedger(page, ledger, '/spending');
  await expect(shown(page, 'spending-total')).toHaveText('$50.00');
  await expect(shown(page, 'left-out-JPY')).toContainText(
    /rate missing.*One entry of ¥300 is left out/,
  );
  await tap(page, 'add-rate-JPY');
  await shown(page, 'rate-value').fill('150');
  await tap(page, 'save');
  await expect(shown(page, 'spending-total')).toHaveText('$52.00');
  await tap(page, 'category-open-food');
  await expect(shown(page, `entry-${sushi.id}`)).toContainText('$2.00¥300');
});

test('a new rate changes old totals, and is named', async ({ page }) => {
  const ledger = ledgerWith(
    [expense('2027-01-02', 10_000, { accountId: 'dollars' })],
    { exchangeRates: [rate('USD', '1.25')] },
  );
  await startWithLedger(page, ledger, '/spending');
  await expect(shown(page, 'spending-total')).toHaveText('€80.00');
  await expect(shown(page, 'rates-used')).toContainText('1 EUR = 1.25 USD');
  await tap(page, 'rates-edit', 'rate-EUR/USD');
  await shown(page, 'rate-value').fill('1.00');
  await tap(page, 'save');
  await expect(page.getByTestId('rate-value')).toHaveCount(0);
  await tap(page, 'back');
  await expect(shown(page, 'spending-total')).toHaveText('€100.00');
  await expect(shown(page, 'rates-used')).toContainText(/1 EUR = 1(\.00)? USD/);
});

test('paying off a card is not spending', async ({ page }) => {
  const ledger = ledgerWith(
    [
      expense('2027-01-02', 30_000, { accountId: 'card' }),
      transfer('2027-01-04', 30_000, { toAccountId: 'card' }),
    ],
    {
      accounts: [account('bank'), account('card', { type: 'card' })],
      budgets: [budget('2027-01', 40_000)],
    },
  );
  await startWithLedger(page, ledger, '/spending');
  await expect(shown(page, 'spending-total')).toHaveText('€300.00');
  await expect(shown(page, 'category-limit-food-left')).toHaveText(
    '€100.00 left',
  );
  await expect(shown(page, 'spending-columns-2027-01-01')).toHaveAccessibleName(
    /€300.00$/,
  );
  await expect(shown(page, 'spending-days-2027-01-04')).toHaveAccessibleName(
    /€0.00$/,
  );
});

test('a category’s page sets the limit, shows the pace, edits an entry and changes month', async ({
  page,
}) => {
  const [large, small] = [
    expense('2027-01-02', 7000),
    expense('2027-01-03', 3000),
  ];
  const ledger = ledgerWith([expense('2026-12-10', 4000), large, small]);
  await startWithLedger(page, ledger, '/spending/category/food');
  await tap(page, 'limit-set');
  await shown(page, 'limit-amount').fill('310');
  await tap(page, 'sheet-save');
  await expect(shown(page, 'left-per-day')).toHaveText('€8.07');
  await expect(shown(page, 'pace')).toHaveText('Ahead of pace');
  await expect(shown(page, 'category-months-2027-01')).toHaveAccessibleName(
    'January 2027; food: €100.00; Limit: €310.00',
  );

  await tap(page, 'sort', 'option-size');
  await expect(shown(page, `entry-${large.id}`)).toContainText('Jan 2');
  await tap(page, `entry-${large.id}`);
  await page.getByRole('textbox', { name: /Amount/ }).fill('20');
  await tap(page, 'save');
  await expect(shown(page, 'drill-total')).toHaveText('€50.00');
  await expect(shown(page, 'pace')).toHaveText('On track');

  await tap(page, 'category-months-2026-12');
  await expect(shown(page, 'drill-total')).toHaveText('€40.00');
  await expect(page.getByTestId(VALUES)).toHaveText(['€40.00']);
});

test('several entries move to another category, after a failed write, and back with undo', async ({
  page,
}) => {
  const sent = transfer('2027-01-04', 10_000);
  const fee = feeExpense(sent, { amountMinor: 100, categoryId: 'food' });
  const lunch = expense('2027-01-03', 1200);
  const ledger = ledgerWith([sent, fee, lunch, expense('2027-01-02', 3000)]);
  await startWithLedger(page, ledger, '/spending/category/food');
  await tap(page, 'sort', 'option-size');
  await expect(shown(page, `entry-${lunch.id}`)).toBeInViewport();
  await shown(page, `entry-${fee.id}`).click({ delay: 900 });
  await tap(page, `entry-${lunch.id}`);
  await expect(page.getByText('2 selected · €13.00')).toBeVisible();

  await setStorageFull(page, true);
  await tap(page, 'entries-move', 'option-rent');
  await expect(shown(page, 'toast')).toContainText('Couldn’t save');
  await expect(shown(page, 'drill-total')).toHaveText('€43.00');
  await setStorageFull(page, false);

  await tap(page, 'toast-action');
  await expect(shown(page, 'toast')).toContainText('Moved 2 entries to rent');
  await expect(page.getByTestId('entries-move')).toHaveCount(0);
  await expect(shown(page, 'drill-total')).toHaveText('€30.00');
  await tap(page, 'toast-action');
  await expect(shown(page, 'drill-total')).toHaveText('€43.00');
});

test('an address with an unknown category or day says so, or shows the period', async ({
  page,
}) => {
  const ledger = ledgerWith([expense('2027-01-02', 3000)]);
  await startWithLedger(page, ledger, '/spending/category/nothing');
  await expect(page.getByText('This category no longer exists')).toBeVisible();
  await page.goto('/spending/entries?day=soon&scope=broken');
  await expect(shown(page, 'drill-total')).toHaveText('€30.00');
});
