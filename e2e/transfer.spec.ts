import type { Page } from '@playwright/test';
import type { Entry } from '../src/ledger/entries';
import { account, ledgerWith, rate, transfer } from '../src/testing/records';
import { expect, test } from './support';
import {
  choose,
  expectBalances,
  expectTotals,
  saveEntry,
  tapTwice,
} from './support/entries';
import { setStorageFull, shown, startWithLedger } from './support/flows';

const ACCOUNTS = [
  account('bank', { openingBalanceMinor: 50000 }),
  account('savings', { type: 'savings' }),
  account('cash', { type: 'cash' }),
  account('card', { type: 'card', openingBalanceMinor: -30000 }),
  account('rupees', { currency: 'INR' }),
  account('yen', { currency: 'JPY' }),
];
const NO_TOTALS = { income: '€0.00', expense: '€0.00' };

function start(page: Page, path = '/transfer/new', entries: Entry[] = []) {
  const contents = {
    accounts: ACCOUNTS,
    exchangeRates: [rate('JPY', '163.42')],
  };
  return startWithLedger(page, ledgerWith(entries, contents), path);
}

test('moves money without touching income or expense, and then takes two taps', async ({
  page,
}) => {
  await start(page);
  await shown(page, 'transfer-amount').fill('200.00');
  await choose(page, 'transfer-to', 'savings');
  await expect(page.getByTestId('transfer-from-now')).toHaveText('€500.00');
  await expect(page.getByTestId('transfer-from-after')).toHaveText('€300.00');
  await expect(page.getByTestId('transfer-to-after')).toHaveText('€200.00');
  await expect(page.getByTestId('transfer-received')).toHaveCount(0);
  await expect(page.getByTestId('transfer-repeat')).toBeInViewport({
    ratio: 1,
  });
  await saveEntry(page);
  await expectBalances(page, { bank: '€300.00', savings: '€200.00' });
  await expectTotals(page, NO_TOTALS);

  await shown(page, 'quick-transfer').click();
  await expect(shown(page, 'transfer-amount')).toBeFocused();
  await page.keyboard.type('50');
  await saveEntry(page);
  await expectBalances(page, { bank: '€250.00', savings: '€250.00' });
});

test('a recent pair is one tap, and Pay starts from the usual source', async ({
  page,
}) => {
  await start(page, '/transfer/new', [
    transfer('2027-01-02', 1000, { toAccountId: 'card' }),
    transfer('2027-01-03', 500, {
      fromAccountId: 'savings',
      toAccountId: 'cash',
    }),
  ]);
  await expect(shown(page, 'transfer-from')).toContainText('savings');
  await shown(page, 'recent-route-bank-card').click();
  await expect(page.getByTestId('transfer-from-now')).toHaveText('€490.00');
  await expect(page.getByTestId('transfer-to-now')).toHaveText('-€290.00');

  await page.goto('/accounts/card');
  await shown(page, 'account-pay').click();
  await expect(shown(page, 'transfer-from')).toContainText('bank');
});

test('blocks the same account on both sides, and only warns below zero', async ({
  page,
}) => {
  await start(page);
  await shown(page, 'transfer-amount').fill('20');
  await choose(page, 'transfer-to', 'bank');
  await shown(page, 'save').click();
  await expect(page.getByTestId('transfer-to-error')).toHaveText(
    'Choose two different accounts.',
  );

  await choose(page, 'transfer-to', 'cash');
  await shown(page, 'transfer-swap').click();
  await expect(page.getByTestId('transfer-overdraws')).toContainText('cash');
  await saveEntry(page);
  await expectBalances(page, { bank: '€520.00', cash: '-€20.00' });
});

test('with one account it says so, and the picker creates the second', async ({
  page,
}) => {
  await startWithLedger(
    page,
    ledgerWith([], { accounts: [account('bank')] }),
    '/transfer/new',
  );
  await expect(page.getByTestId('accounts-needed')).toBeVisible();
  await shown(page, 'transfer-to').click();
  await page.getByTestId('option-create').click();
  await page.getByTestId('account-name').fill('Holiday');
  await page.getByTestId('sheet-save').click();
  await expect(shown(page, 'transfer-to')).toContainText('Holiday');
  await expect(page.getByTestId('accounts-needed')).toHaveCount(0);
});

test('without a rate it needs the received amount, and can keep the rate', async ({
  page,
}) => {
  await start(page);
  await shown(page, 'transfer-amount').fill('1.00');
  await choose(page, 'transfer-to', 'rupees');
  await shown(page, 'save').click();
  await expect(page.getByTestId('transfer-received-error')).toBeVisible();

  await shown(page, 'transfer-received').fill('86.00');
  await expect(page.getByTestId('transfer-rate')).toHaveText('1 EUR = 86 INR');
  await shown(page, 'transfer-keep-rate').click();
  await saveEntry(page);
  await expectBalances(page, { bank: '€499.00', rupees: '₹86.00' });
  await expect(shown(page, 'net-worth')).toHaveText('€200.00');
});

test('a stored rate suggests, flags a slipped decimal and never replaces what was typed', async ({
  page,
}) => {
  await start(page, '/transfer/new?toAccountId=yen');
  const received = shown(page, 'transfer-received');
  await shown(page, 'transfer-amount').fill('10');
  await expect(received).toHaveValue('1634');
  await received.fill('16000');
  await expect(page.getByTestId('transfer-rate-far')).toContainText('163.42');

  await shown(page, 'transfer-amount').fill('100');
  await expect(page.getByTestId('transfer-rate')).toHaveText('1 EUR = 160 JPY');
  await expect(page.getByTestId('transfer-rate-far')).toHaveCount(0);
  await saveEntry(page);
  await expectBalances(page, { bank: '€400.00', yen: '¥16,000' });
});

test('an amount received in one currency is not carried into another', async ({
  page,
}) => {
  await start(page, '/transfer/new?toAccountId=rupees');
  await shown(page, 'transfer-amount').fill('10');
  await shown(page, 'transfer-received').fill('860');
  await choose(page, 'transfer-to', 'yen');
  await expect(shown(page, 'transfer-received')).toHaveValue('1634');
});

test('a fee is an expense whose row opens its transfer', async ({ page }) => {
  await start(page, '/transfer/new?toAccountId=cash');
  await shown(page, 'transfer-fee-add').click();
  await shown(page, 'transfer-fee').fill('1.00');
  await shown(page, 'transfer-move-all').click();
  await expect(shown(page, 'transfer-amount')).toHaveValue('499.00');
  await shown(page, 'transfer-amount').fill('100.00');
  await saveEntry(page);
  await expectBalances(page, { bank: '€399.00', cash: '€100.00' });
  await expectTotals(page, { income: '€0.00', expense: '€1.00' });

  await page.goto('/transactions');
  await page.getByTestId(/^entry-.*-fee$/).click();
  await expect(shown(page, 'transfer-fee')).toHaveValue('1.00');
  await expect(shown(page, 'transfer-fee-category')).toContainText('Fees');
  await shown(page, 'transfer-fee-remove').click();
  await expect(page.getByTestId('transfer-from-after')).toHaveText('€400.00');
  await saveEntry(page);
  await expectTotals(page, NO_TOTALS);
});

test('one tap pays a card off from its page', async ({ page }) => {
  await start(page, '/accounts/card');
  await shown(page, 'account-pay').click();
  await shown(page, 'transfer-pay-off').click();
  await saveEntry(page);
  await expectBalances(page, { bank: '€200.00', card: '€0.00' });
  await expectTotals(page, NO_TOTALS);
});

test('an edit moves both sides, and a delete can be undone', async ({
  page,
}) => {
  const stored = transfer('2027-01-03', 20000);
  await start(page, `/transfer/${stored.id}`, [stored]);
  await shown(page, 'transfer-amount').fill('150.00');
  await expect(page.getByTestId('transfer-from-after')).toHaveText('€350.00');
  await saveEntry(page);
  await expectBalances(page, { bank: '€350.00', savings: '€150.00' });

  await shown(page, 'account-bank').click();
  await shown(page, `entry-${stored.id}`).click();
  await tapTwice(page, 'delete');
  await expect(shown(page, 'account-balance')).toHaveText('€500.00');
  await page.getByTestId('toast-action').click();
  await expect(shown(page, 'account-balance')).toHaveText('€350.00');

  await shown(page, `entry-${stored.id}`).click();
  await shown(page, 'duplicate').click();
  await expect(page.getByTestId('transfer-to-after')).toHaveText('€300.00');
  await saveEntry(page);
  await expectBalances(page, { bank: '€200.00', savings: '€300.00' });
});

test('a failed write keeps the input for Retry, and a double tap saves once', async ({
  page,
}) => {
  await start(page, '/transfer/new?toAccountId=savings');
  await shown(page, 'transfer-amount').fill('100');
  await shown(page, 'transfer-fee-add').click();
  await shown(page, 'transfer-fee').fill('2');
  await setStorageFull(page, true);
  await shown(page, 'save').click();
  await expect(page.getByTestId('save-error')).toContainText('Couldn’t save');
  await expect(shown(page, 'save')).toHaveText('Retry');
  await expect(shown(page, 'transfer-amount')).toHaveValue('100');
  await expect(page.getByTestId('transfer-from-now')).toHaveText('€500.00');

  await setStorageFull(page, false);
  await tapTwice(page, 'save');
  await expect(page.getByTestId('toast')).toContainText('Transfer saved');
  await expectBalances(page, { bank: '€398.00', savings: '€100.00' });
});

test('a repeating transfer posts what is due and joins the recurring list', async ({
  page,
}) => {
  await start(page, '/transfer/new?toAccountId=savings');
  await shown(page, 'transfer-amount').fill('100');
  await shown(page, 'entry-date').fill('2026-11-30');
  await shown(page, 'note').fill('Rainy day');
  await shown(page, 'transfer-repeat').click();
  await expect(page.getByTestId('schedule-outlook')).toContainText('2 entries');
  await expect(shown(page, 'save')).toContainText('post 2');
  await saveEntry(page);
  await expect(shown(page, 'toast')).toContainText('Recurring entry saved');
  await expectBalances(page, { bank: '€300.00', savings: '€200.00' });
  await page.goto('/recurring');
  await expect(page.getByRole('button', { name: /Rainy day/ })).toContainText(
    'Jan 30',
  );
});
