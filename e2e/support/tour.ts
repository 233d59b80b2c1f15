import { expect, type Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { billRule, transferRule } from '../../src/testing/rules';
import { storedPaths } from './backups';
import { choose } from './entries';
import {
  chooseFile,
  household,
  idOf,
  setStorageFull,
  shown,
  startWithBackup,
  tap as tapOn,
} from './flows';
import { enterPin } from './pins';

interface Tour {
  page: Page;
  backup: object;
  /** Called once for each thing to see, with the test id that shows that it is there. */
  look: (name: string, testId: string) => Promise<void>;
}

const [bank, savings, loan, dollars, groceries] = [
  'Bank',
  'Savings',
  'Car loan',
  'USD wallet',
  'Groceries',
].map(idOf);

/** The household with a bill that is due, a transfer that is not, and no rate for its yen. */
export const touredHousehold = {
  ...household,
  exchangeRates: household.exchangeRates.filter(
    rate => rate.currency !== 'JPY',
  ),
  recurringRules: [
    billRule('2027-01-04', {
      accountId: bank,
      categoryId: idOf('Rent'),
      autoPost: false,
    }),
    transferRule('2027-01-25', { accountId: bank, toAccountId: savings }),
  ],
};

const ENCRYPTED = `${__dirname}/../../src/formats/backup/fixtures/v1-encrypted.json`;

function stepsOf({ page, look }: Tour) {
  async function open(name: string, by: string, testId = by) {
    await tapOn(page, by);
    await look(name, testId);
  }
  async function close() {
    const windows = page.locator('[aria-modal]');
    const count = await windows.count();
    await page.keyboard.press('Escape');
    await expect(windows).toHaveCount(count - 1);
  }
  return {
    tap: (...testIds: string[]) => tapOn(page, ...testIds),
    open,
    close,
    /** Opens a sheet or dialog and closes it again. */
    async peek(name: string, by: string, testId = 'modal') {
      await open(name, by, testId);
      await close();
    },
    async visit(name: string, path: string, testId: string) {
      await page.goto(path);
      await look(name, testId);
    },
  };
}

async function firstRunAndLock(tour: Tour) {
  const { page, look } = tour;
  const { tap, open, peek, visit } = stepsOf(tour);
  await visit('welcome', '/', 'language');
  await open('first currency', 'first-run-next', 'base-currency');
  await peek('currencies', 'base-currency');
  await open('first PIN', 'first-run-next', 'pin-submit');
  await enterPin(page, '2580');
  await enterPin(page, '2580');
  await look('recovery code', 'recovery-code');
  await open('empty dashboard', 'recovery-done', 'add-first-account');
  await open('empty accounts', 'open-accounts', 'add-account');
  await tap('back');
  await open('entry without accounts', 'tab-add', 'accounts-needed');
  await tap('back');
  await open('empty transactions', 'tab-transactions', 'empty-action');
  await open('empty spending', 'tab-reports', 'spending-empty');
  await open('empty trends', 'reports-trends');
  await open('empty transfers', 'reports-transfers');
  await open('settings with a PIN', 'tab-settings', 'lock-delay');
  await open('empty recurring', 'settings-recurring', 'rule-add');
  await tap('back');
  await open('present PIN', 'pin-change', 'pin-submit');
  await visit('lock', '/', 'forgot-pin');
  for (let tries = 0; tries < 5; tries++) {
    await enterPin(page, '1111');
    await expect(
      page.getByTestId(tries < 4 ? 'pin-error' : 'lockout'),
    ).toBeVisible();
  }
  await look('lockout', 'lockout');
  await open('recovery', 'forgot-pin', 'recovery-input');
  await peek('reset', 'reset-app');
  await storedPaths(page, 'lock/');
  await visit('unreadable lock', '/', 'lock-retry');
}

async function entries(tour: Tour) {
  const { page, backup, look } = tour;
  const { tap, open, peek, close, visit } = stepsOf(tour);
  await startWithBackup(page, backup);
  await look('dashboard', 'all-accounts');
  await peek('due bill', 'confirm-bill');
  await open('transactions', 'tab-transactions', 'entry-list');
  await peek('account filter', 'filter-accounts');
  await shown(page, 'entry-list').getByRole('button').first().click();
  await look('stored entry', 'delete');
  await open('undo', 'delete', 'toast-action');
  await visit('missing entry', '/transaction/gone', 'entry-missing');

  await visit('new expense', '/transaction/new', 'entry-amount');
  await peek('category choice', 'entry-category');
  const blank = await page.screenshot({
    clip: { x: 0, y: 0, width: 8, height: 8 },
  });
  const chooser = page.waitForEvent('filechooser');
  await tap('scan-receipt');
  await (
    await chooser
  ).setFiles({ name: 'receipt.png', mimeType: 'image/png', buffer: blank });
  await page.getByTestId('scan-unreadable').waitFor({ timeout: 90_000 });
  await look('scanned', 'receipt-photo');
  await peek('photo', 'receipt-photo');
  await open('entry errors', 'save', 'entry-category-error');
  await expect(page.getByTestId('entry-amount-error')).toBeInViewport();

  await page.goto('/transfer/new');
  await choose(page, 'transfer-from', bank);
  await open('account choice', 'transfer-to', 'modal');
  await close();
  await choose(page, 'transfer-to', dollars);
  await shown(page, 'transfer-amount').fill('1234');
  await shown(page, 'transfer-received').fill('1340');
  await tap('transfer-fee-add', 'transfer-repeat');
  await shown(page, 'transfer-fee').fill('2');
  await look('transfer', 'schedule-outlook');
  await setStorageFull(page, true);
  await open('failed save', 'save', 'save-error');
}

async function reports(tour: Tour) {
  const { page, backup, look } = tour;
  const { tap, open, peek, visit } = stepsOf(tour);
  await startWithBackup(page, backup);
  await tap('tab-reports');
  await open('spending', 'period-previous', 'spending-days');
  await peek('chart as a list', 'list-of-spending-days');
  await open(
    'selected slice',
    `category-select-${groceries}`,
    'selection-open',
  );
  await open('category', 'selection-open', 'category-months');
  await tap('back');
  await tap('list-of-spending-days');
  await open('a day', 'reading-2026-12-03', 'drill-total');
  await open('choosing entries', 'entries-select', 'entries-move');
  await tap('back', 'period-kind', 'option-year');
  await open('trends', 'reports-trends', 'net-worth-line');
  await open('transfers', 'reports-transfers', 'transfers-moved');
  await open('route', `route-${bank}-${savings}`, 'route-sent');
  await visit('spending page', '/spending', 'spending-total');
  await open('kinds of period', 'period-kind', 'option-custom');
  await open('custom period', 'option-custom', 'period-from');
  await open('CSV export', 'spending-export', 'export-count');
  await open('PDF export', 'format-pdf', 'export-with-entries');
  await tap('format-json');
  await open('backup', 'backup-encrypt', 'backup-repeat');
  await chooseFile(page, '{"name":"other"}');
  await look('refused backup', 'restore-error');
}

async function settings(tour: Tour) {
  const { page, backup, look } = tour;
  const { tap, open, peek, close, visit } = stepsOf(tour);
  await startWithBackup(page, backup);
  await open('settings', 'tab-settings', 'month-start');
  await peek('languages', 'language');
  await open('accounts', 'settings-accounts', 'total-debts');
  await open('account form', 'add-account', 'account-name');
  await shown(page, 'account-name').fill('Holiday');
  await page.keyboard.press('Escape');
  await look('question over a sheet', 'confirm');
  await tap('confirm');
  await open('account', `account-${loan}`, 'account-pay');
  await peek('account actions', 'account-more');
  await tap('back', 'back');
  await open('budgets', 'settings-budgets', 'budget-overall-bar');
  await open('limit', `budget-${groceries}`, 'limit-amount');
  await shown(page, 'limit-amount').fill('123');
  await tap('sheet-save');
  await peek('copy limits', 'copy-last-month');
  await tap('back');
  await open('categories', 'settings-categories', 'add-category');
  await peek('category form', `category-${groceries}`);
  await tap('back');
  await open('recurring', 'settings-recurring', 'rule-bill');
  await open('rule', 'rule-bill', 'rule-pause');
  await tap('back', 'back');
  await open('rates', 'open-rates', 'add-rate');
  await open('rate', 'add-rate', 'rate-value');

  await page.goto('/export');
  await chooseFile(page, readFileSync(ENCRYPTED));
  await look('passphrase', 'restore-passphrase');
  await close();
  await chooseFile(page, JSON.stringify(backup));
  await look('restore preview', 'restore-confirm');
  await storedPaths(page, 'ledger/manifest');
  await visit('damaged store', '/', 'damaged-store');

  await page.goto('about:blank');
  const first = await page.context().newPage();
  await first.goto('/');
  await first.getByTestId('damaged-store').waitFor();
  await visit('second tab', '/', 'other-tab');
}

/** Between them, every screen and each kind of sheet and dialog. They go by test id, so any language will do. */
export const TOURS = { firstRunAndLock, entries, reports, settings };
