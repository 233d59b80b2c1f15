import { account, category, expense, ledgerWith } from '../src/testing/records';
import { expect, test } from './support';
import {
  choose,
  expectBalances,
  expectTotals,
  saveEntry,
} from './support/entries';
import { shown, startWithLedger } from './support/flows';

test('an everyday expense takes three taps, on the account used last', async ({
  page,
}) => {
  await startWithLedger(page, ledgerWith(), '/transaction/new?kind=income');
  await shown(page, 'entry-amount').fill('100');
  await choose(page, 'entry-category', 'pay');
  await choose(page, 'entry-account', 'savings');
  await saveEntry(page);

  await shown(page, 'tab-add').click();
  await expect(shown(page, 'entry-amount')).toBeFocused();
  await page.keyboard.type('45.5');
  await shown(page, 'recent-category-food').click();
  await saveEntry(page);

  await expectBalances(page, { savings: '€54.50', bank: '€0.00' });
});

test('switching type keeps what was typed, and leaving asks first', async ({
  page,
}) => {
  await startWithLedger(page, ledgerWith(), '/transaction/new');
  await shown(page, 'entry-type-income').click();
  await shown(page, 'back').click();
  await shown(page, 'tab-add').click();

  await shown(page, 'entry-amount').fill('12.30');
  await shown(page, 'entry-date').fill('2027-01-02');
  await shown(page, 'note').fill('Lunch with Sam');
  await shown(page, 'recent-category-rent').click();
  await shown(page, 'entry-type-transfer').click();
  await expect(shown(page, 'transfer-amount')).toHaveValue('12.30');
  await expect(shown(page, 'entry-date')).toHaveValue('2027-01-02');
  await shown(page, 'entry-type-expense').click();
  await expect(shown(page, 'recent-category-rent')).toBeChecked();

  await shown(page, 'back').click();
  await page.getByTestId('confirm-cancel').click();
  await expect(shown(page, 'note')).toHaveValue('Lunch with Sam');
  await shown(page, 'back').click();
  await page.getByTestId('confirm').click();
  await expect(shown(page, 'total-expense')).toHaveText('€0.00');
});

test('says what is wrong beside each field, and adds the first account in place', async ({
  page,
}) => {
  await startWithLedger(
    page,
    ledgerWith([], { accounts: [] }),
    '/transaction/new',
  );
  await shown(page, 'entry-amount').fill('1.005');
  await shown(page, 'note').fill('x'.repeat(201));
  await shown(page, 'save').click();
  await expect(page.getByTestId('entry-amount-error')).toContainText(
    'Too many decimals',
  );
  await expect(page.getByTestId('entry-category-error')).toBeVisible();
  await expect(page.getByTestId('entry-account-error')).toBeVisible();
  await expect(page.getByTestId('note-error')).toContainText('200');

  await page.getByTestId('entry-add-account').click();
  await page.getByTestId('account-name').fill('Purse');
  await page.getByTestId('sheet-save').click();
  await expect(shown(page, 'entry-account')).toContainText('Purse');
  await shown(page, 'entry-amount').fill('1.05');
  await shown(page, 'note').fill('');
  await shown(page, 'recent-category-food').click();
  await saveEntry(page);
  await expectTotals(page, { income: '€0.00', expense: '€1.05' });
});

test('an old entry keeps its archived account and category, and can be duplicated and deleted', async ({
  page,
}) => {
  const old = expense('2025-03-04', 1000, {
    accountId: 'closed',
    categoryId: 'gym',
  });
  const ledger = ledgerWith([old], {
    accounts: [account('bank'), account('closed', { archived: true })],
    categories: [category('food'), category('gym', { archived: true })],
  });
  await startWithLedger(page, ledger, `/transaction/${old.id}`);
  await shown(page, 'entry-amount').fill('12');
  await saveEntry(page);

  await page.goto(`/transaction/${old.id}`);
  await expect(shown(page, 'entry-account')).toContainText('closed');
  await expect(shown(page, 'entry-category')).toContainText('gym');
  await shown(page, 'duplicate').click();
  await expect(shown(page, 'entry-date')).toHaveValue('2027-01-06');
  await choose(page, 'entry-account', 'bank');
  await saveEntry(page);

  await page.goto(`/transaction/${old.id}`);
  await shown(page, 'delete').click();
  await expect(page.getByTestId('toast-action')).toHaveText('Undo');
  await expect(shown(page, 'net-worth')).toHaveText('-€12.00');
  await page.goto(`/transaction/${old.id}`);
  await expect(page.getByTestId('entry-missing')).toBeVisible();
});

test('an expense can be corrected into a transfer', async ({ page }) => {
  const wrong = expense('2027-01-04', 5000);
  await startWithLedger(page, ledgerWith([wrong]), `/transaction/${wrong.id}`);
  await shown(page, 'entry-type-transfer').click();
  await choose(page, 'transfer-to', 'savings');
  await expect(page.getByTestId('transfer-to-after')).toHaveText('€50.00');
  await saveEntry(page);
  await expect(shown(page, 'total-expense')).toHaveText('€0.00');
  await expectBalances(page, { bank: '-€50.00', savings: '€50.00' });
});
