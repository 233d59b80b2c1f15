import type { Page } from '@playwright/test';
import {
  account,
  budget,
  category,
  expense,
  ledgerWith,
} from '../src/testing/records';
import { expect, test } from './support';
import { choose } from './support/entries';
import { euros } from './support/figures';
import {
  household,
  householdFigures,
  idOf,
  setStorageFull,
  shown,
  startEmpty,
  startWithHousehold,
  startWithLedger,
} from './support/flows';

const AMBER = 'rgb(245, 158, 11)';
const RED = 'rgb(248, 113, 113)';

async function addGroceries(page: Page, amount: string) {
  await page.getByTestId('tab-add').click();
  await page.getByTestId('entry-amount').fill(amount);
  await page.getByTestId('recent-category-default-groceries').click();
  await page.getByTestId('save').click();
  await expect(page.getByTestId('save')).toBeHidden();
}

test.describe('in Ireland', () => {
  test.use({ locale: 'en-IE' });

  test('a fresh install without a PIN asks for the first account and shows zero totals', async ({
    page,
  }) => {
    await startEmpty(page);
    await page.reload();
    await expect(page.getByText('Add your first account')).toBeVisible();
    for (const id of [
      'total-income',
      'total-expense',
      'total-net',
      'net-worth',
    ]) {
      await expect(page.getByTestId(id)).toHaveText('€0.00');
    }
  });

  test('an expense lowers the balance, and its budget turns amber and then red', async ({
    page,
  }) => {
    await startEmpty(page);
    await page.getByTestId('add-first-account').click();
    await page.getByTestId('account-name').fill('Bank');
    await page.getByTestId('account-opening').fill('1,000.00');
    await page.getByTestId('sheet-save').dblclick();
    await addGroceries(page, '45.50');
    await page.goto('/accounts');
    await expect(page.getByTestId(/^account-balance-/)).toHaveText(['€954.50']);

    await page.goto('/budgets');
    await expect(shown(page, 'budget-default-groceries')).toContainText(
      '€45.50 spent',
    );
    await shown(page, 'budget-default-groceries').click();
    await page.getByTestId('limit-amount').fill('50');
    await page.getByTestId('sheet-save').click();
    await expect(page.getByTestId('sheet-save')).toBeHidden();
    await page.goto('/');
    const bar = page.getByTestId('budget-default-groceries-bar');
    await expect(bar).toHaveCSS('background-color', AMBER);

    await addGroceries(page, '10.00');
    await expect(bar).toHaveCSS('background-color', RED);
    await page.reload();
    await expect(bar).toHaveCSS('background-color', RED);
    await expect(page.getByTestId('budget-default-groceries-left')).toHaveText(
      '€5.50 over',
    );
  });
});

test.describe('in Switzerland', () => {
  test.use({ locale: 'de-CH' });

  test('first run follows the device, survives a failed write, and default categories follow the language', async ({
    page,
  }) => {
    await page.goto('/');
    await expect(page.getByTestId('language')).toContainText('Deutsch');
    await page.getByTestId('first-run-next').click();
    await expect(page.getByTestId('base-currency')).toContainText('CHF');
    await page.getByTestId('first-run-next').click();
    await setStorageFull(page, true);
    await page.getByTestId('first-run-skip-pin').click();
    await expect(page.getByTestId('toast')).toContainText(
      'Speichern fehlgeschlagen',
    );
    await setStorageFull(page, false);
    await page.getByTestId('toast-action').click();

    await page.getByTestId('tab-settings').click();
    await page.getByTestId('settings-categories').click();
    await page.getByTestId('category-default-health').click();
    await page.getByTestId('category-name').fill('Arzt');
    await page.getByTestId('category-archived').click();
    await page.getByTestId('sheet-save').click();
    await expect(page.getByTestId('sheet-save')).toBeHidden();
    await expect(page.getByTestId('category-default-groceries')).toContainText(
      'Lebensmittel',
    );
    await page.goBack();
    await choose(page, 'language', 'en');
    await page.getByTestId('settings-categories').click();
    await expect(page.getByTestId('category-default-groceries')).toContainText(
      'Groceries',
    );
    await expect(page.getByTestId('category-default-health')).toContainText(
      'Arzt',
    );
    await expect(page.getByRole('heading', { name: 'Archived' })).toBeVisible();
  });
});

test('the example household shows its known figures', async ({ page }) => {
  await startWithHousehold(page);
  await page.reload();
  const [december] = householdFigures.periods;
  await expect(page.getByTestId('net-worth')).toHaveText(
    euros(householdFigures.netWorth),
  );
  await page.getByTestId('period-previous').click();
  await expect(page.getByTestId('total-income')).toHaveText(
    euros(december.income),
  );
  await expect(page.getByTestId('total-expense')).toHaveText(
    euros(december.expense),
  );
  await expect(page.getByTestId('total-net')).toHaveText(
    euros(december.income - december.expense),
  );
  await page.getByTestId('open-accounts').click();
  for (const { name, currency } of household.accounts) {
    const major =
      householdFigures.balances[name] / (currency === 'JPY' ? 1 : 100);
    await expect(page.getByTestId(`account-balance-${idOf(name)}`)).toHaveText(
      major.toLocaleString('en-US', { style: 'currency', currency }),
    );
  }
});

test('a new language and base currency change labels and totals, and a missing rate is badged until typed', async ({
  page,
}) => {
  const accounts = [
    account('bank', { openingBalanceMinor: 100_000 }),
    account('dollars', { currency: 'USD', openingBalanceMinor: 5000 }),
  ];
  await startWithLedger(
    page,
    ledgerWith([expense('2027-01-02', 10_000)], { accounts }),
  );
  await expect(page.getByTestId('net-worth')).toHaveText('€900.00');
  await page.getByTestId('tab-settings').click();
  await choose(page, 'base-currency', 'USD');
  await page.getByTestId('tab-dashboard').click();
  await expect(page.getByTestId('net-worth')).toHaveText('$50.00');
  await expect(page.getByTestId('total-expense')).toHaveText('$0.00');

  await page.getByTestId('rate-missing').first().click();
  await page.getByTestId('rate-swap').click();
  await page.getByTestId('rate-value').fill('1,25');
  await expect(page.getByText('€100.00 = $125.00')).toBeVisible();
  await page.getByTestId('save').click();
  await expect(page).toHaveURL('/');
  await page.reload();
  await expect(page.getByTestId('total-expense')).toHaveText('$125.00');
  await expect(page.getByTestId('rate-missing')).toHaveCount(0);

  await page.getByTestId('tab-settings').click();
  await choose(page, 'language', 'de');
  await page.getByTestId('base-currency').click();
  await page.getByTestId('option-search').fill('EUR');
  await page.getByTestId('option-EUR').click();
  await expect(page.getByTestId('tab-dashboard')).toContainText('Übersicht');
  await page.getByTestId('tab-dashboard').click();
  await expect(page.getByTestId('net-worth')).toHaveText('940,00 €');
});

test('copying last month asks before it overwrites a limit, and can be undone', async ({
  page,
}) => {
  const budgets = [
    budget('2026-12', 5000),
    budget('2026-12', 90_000, { categoryId: 'rent' }),
    budget('2027-01', 7000),
  ];
  await startWithLedger(
    page,
    ledgerWith([], {
      budgets,
      categories: [category('food'), category('rent')],
    }),
    '/budgets',
  );
  await page.getByTestId('copy-last-month').click();
  await page.getByTestId('copy-keep').click();
  await expect(shown(page, 'budget-rent-left')).toHaveText('€900.00 left');
  await expect(shown(page, 'budget-food-left')).toHaveText('€70.00 left');
  await page.getByTestId('copy-last-month').click();
  await page.getByTestId('copy-replace').click();
  await expect(shown(page, 'budget-food-left')).toHaveText('€50.00 left');
  await page.getByTestId('toast-action').click();
  await expect(shown(page, 'budget-food-left')).toHaveText('€70.00 left');
});

test('the first day of the month moves what a month holds', async ({
  page,
}) => {
  await startWithLedger(
    page,
    ledgerWith([
      expense('2026-12-24', 100),
      expense('2026-12-25', 2000),
      expense('2027-01-06', 30_000),
    ]),
    '/settings',
  );
  await page.getByTestId('month-start').click();
  await page.getByTestId('option-search').fill('25');
  await page.getByTestId('option-25').click();
  await page.getByTestId('tab-dashboard').click();
  await expect(
    page.getByText('Dec 25, 2026 – Jan 24, 2027').first(),
  ).toBeVisible();
  await expect(page.getByTestId('total-expense')).toHaveText('€320.00');
});
