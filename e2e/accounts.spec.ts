import { account, expense, ledgerWith, transfer } from '../src/testing/records';
import { addToDay } from '../src/ledger/calendar';
import { formatMoney } from '../src/ledger/money';
import { expect, test } from './support';
import {
  household,
  householdFigures,
  idOf,
  shown,
  startEmpty,
  startWithHousehold,
  startWithLedger,
} from './support/flows';
import { listed, scrollListTo } from './support/lists';

const bank = account('bank', { name: 'Bank', openingBalanceMinor: 100_000 });
const savings = account('savings', { name: 'Savings', type: 'savings' });

test('the household shows every balance in its own currency, and the net worth', async ({
  page,
}) => {
  await startWithHousehold(page, '/accounts');
  await expect(shown(page, 'net-worth')).toHaveText('€20,424.80');
  for (const { id, name, type, currency } of household.accounts) {
    await expect(
      shown(page, `accounts-${type}`).getByTestId(`account-balance-${id}`),
    ).toHaveText(
      formatMoney(householdFigures.balances[name], currency, 'en-US'),
    );
  }

  await shown(page, `account-${idOf('Car loan')}`).click();
  await expect(shown(page, 'account-repaid')).toHaveText(
    '€4,750.00 of €9,500.00 repaid',
  );
  await shown(page, 'account-pay').click();
  await expect(shown(page, 'transfer-to')).toContainText('Car loan');
  await shown(page, 'transfer-pay-off').click();
  await shown(page, 'save').click();
  await expect(shown(page, 'account-balance')).toHaveText('€0.00');
  await expect(shown(page, 'account-repaid')).toHaveText(
    '€9,500.00 of €9,500.00 repaid',
  );
});

test('an account is added, edited, deleted and brought back', async ({
  page,
}) => {
  await startEmpty(page);
  await page.goto('/accounts');
  await shown(page, 'add-account').click();
  await shown(page, 'sheet-save').click();
  await expect(shown(page, 'account-name-error')).toBeVisible();
  await shown(page, 'account-name').fill('Student loan');
  await shown(page, 'account-type-loan').click();
  await shown(page, 'account-opening').fill('1,200.50');
  await shown(page, 'sheet-save').click();
  await expect(shown(page, 'net-worth')).toHaveText('-$1,200.50');

  await shown(page, 'accounts-loan').getByRole('button').click();
  await shown(page, 'account-edit').click();
  await shown(page, 'account-opening').fill('900');
  await shown(page, 'sheet-save').click();
  await expect(shown(page, 'account-balance')).toHaveText('-$900.00');

  await shown(page, 'account-more').click();
  await shown(page, 'account-delete').click();
  await expect(shown(page, 'account-balance')).toBeHidden();
  await expect(shown(page, 'accounts-loan')).toBeHidden();
  await shown(page, 'toast-action').click();
  await expect(shown(page, 'net-worth')).toHaveText('-$900.00');

  // A card opens as owed, unless the switch says otherwise.
  await shown(page, 'add-account').click();
  await shown(page, 'account-name').fill('Visa');
  await shown(page, 'account-type-card').click();
  await shown(page, 'account-opening').fill('100');
  await shown(page, 'sheet-save').click();
  await expect(shown(page, 'net-worth')).toHaveText('-$1,000.00');
  await shown(page, 'accounts-card').getByRole('button').click();
  for (const field of ['account-owed', 'account-name']) {
    await shown(page, 'account-edit').click();
    await shown(page, field).click();
    await shown(page, 'sheet-save').click();
    await expect(shown(page, 'sheet-save')).toBeHidden();
    await expect(shown(page, 'account-balance')).toHaveText('$100.00');
  }
});

test('an account in use is archived instead of deleted, and one without a rate is left out', async ({
  page,
}) => {
  const yen = account('yen', { currency: 'JPY', openingBalanceMinor: 5000 });
  await startWithLedger(
    page,
    ledgerWith([expense('2027-01-02', 4550)], { accounts: [bank, yen] }),
    '/accounts',
  );
  await expect(shown(page, 'account-yen')).toContainText('rate missing');
  await expect(shown(page, 'rate-missing')).toBeVisible();

  await shown(page, 'account-bank').click();
  await shown(page, 'account-more').click();
  await expect(shown(page, 'account-delete-blocked')).toContainText(
    'Entries or recurring items refer to it',
  );
  await expect(page.getByTestId('account-delete')).toHaveCount(0);
  await shown(page, 'account-archive').click();
  await expect(shown(page, 'toast')).toContainText('Account archived');
  await expect(shown(page, 'account-add-entry')).toBeHidden();

  await page.goto('/accounts');
  await expect(shown(page, 'net-worth')).toHaveText('€954.50');
  await shown(page, 'accounts-archived').getByTestId('account-bank').click();
  await page.getByRole('button', { name: 'Unarchive' }).click();
  await expect(shown(page, 'account-add-entry')).toBeVisible();
});

test('every row shows the balance after it, also once an earlier entry is added', async ({
  page,
}) => {
  const entries = [expense('2027-03-01', 4550), transfer('2027-03-03', 20_000)];
  await startWithLedger(
    page,
    ledgerWith(entries, { accounts: [savings, bank] }),
    '/accounts/bank',
  );
  await shown(page, 'account-add-entry').click();
  await shown(page, 'entry-type-income').click();
  await shown(page, 'entry-amount').fill('10');
  await shown(page, 'entry-category').click();
  await shown(page, 'option-pay').click();
  await shown(page, 'entry-date').fill('2027-03-02');
  await shown(page, 'save').click();
  await expect
    .poll(() => listed(page))
    .toEqual([
      'To Savings, Transfer, -€200.00, balance €764.50',
      'pay, +€10.00, balance €964.50',
      'food, -€45.50, balance €954.50',
    ]);
  await expect(shown(page, 'account-opening-balance')).toHaveText('€1,000.00');

  await page.goto('/accounts/savings');
  await expect
    .poll(() => listed(page))
    .toEqual(['From Bank, Transfer, +€200.00, balance €200.00']);
});

test('a long statement scrolls to its opening balance and keeps its place during an edit', async ({
  page,
}) => {
  const entries = Array.from({ length: 300 }, (_, index) =>
    expense(addToDay('2026-01-01', index), 100, { id: `e${index}` }),
  );
  await startWithLedger(
    page,
    ledgerWith(entries, { accounts: [bank] }),
    '/accounts/bank',
  );
  await expect(async () => {
    await scrollListTo(page, 1_000_000);
    await expect(shown(page, 'account-opening-balance')).toBeInViewport({
      timeout: 200,
    });
  }).toPass({ intervals: [0] });

  await shown(page, 'entry-e2').click();
  await shown(page, 'entry-amount').fill('5');
  await shown(page, 'save').click();
  await expect(shown(page, 'entry-e2')).toContainText('€993.00');
  await expect(shown(page, 'entry-e2')).toBeInViewport();
  expect((await listed(page)).length).toBeLessThan(40);
});

test('an address with an unknown account leads to the list', async ({
  page,
}) => {
  await startWithLedger(page, ledgerWith(), '/accounts/nobody');
  await page.getByRole('button', { name: 'Show accounts' }).click();
  await expect(shown(page, 'account-bank')).toBeVisible();
});
