import type { Page } from '@playwright/test';
import { expect, test } from './support';
import { auditMonth, auditYear } from './support/audit';
import { restoreFrom } from './support/backups';
import { Books, dayIn, monthsFrom, YEN_ACCOUNT } from './support/books';
import { saveEntry } from './support/entries';
import { downloadExport } from './support/exports';
import { shown, startEmpty, tap } from './support/flows';
import {
  bookEntry,
  bookMove,
  fillEntry,
  fillMove,
  moveMoney,
  openAccount,
  openNoted,
  returnOn,
  saveSheet,
  spend,
} from './support/keeping';

test.use({ now: '2027-01-25T09:00', locale: 'en-IE' });

const ACCOUNTS = [
  { name: 'Current', type: 'bank', minor: 185_040 },
  { name: 'Visa', type: 'card', minor: -32_015 },
  { name: 'Car loan', type: 'loan', minor: -960_000 },
];
const SALARY = {
  account: 'Current',
  category: 'salary',
  minor: 212_055,
  note: 'Salary',
};
const RENT = {
  account: 'Current',
  category: 'housing',
  minor: 105_000,
  note: 'Housing',
};
const INSURANCE = {
  account: 'Current',
  category: 'bills',
  minor: 48_000,
  note: 'Bills',
};
const LOAN = { from: 'Current', to: 'Car loan', minor: 27_500, note: 'Car' };
const GROCERY_LIMIT = { groceries: 10_000 };

function groceries(minor: number, date: string, note = '') {
  return { account: 'Visa', category: 'groceries', minor, date, note };
}

async function setUp(page: Page, books: Books) {
  await startEmpty(page);
  await tap(page, 'tab-settings', 'month-start');
  await shown(page, 'option-search').fill('25');
  await tap(page, 'option-25', 'tab-dashboard', 'open-accounts');
  for (const account of ACCOUNTS) {
    await openAccount(page, books, account);
  }

  await tap(page, 'back', 'all-bills', 'rule-add', 'entry-type-income');
  await fillEntry(page, SALARY);
  await tap(page, 'save', 'rule-add');
  await fillEntry(page, RENT);
  await shown(page, 'schedule-start').fill('2027-01-31');
  await tap(page, 'save', 'rule-add');
  await fillEntry(page, INSURANCE);
  await shown(page, 'schedule-start').fill('2027-03-01');
  await tap(page, 'frequency-yearly', 'schedule-auto', 'save');
  await expect(page.getByTestId('rule-name')).toHaveCount(0);

  await tap(page, 'back', 'quick-transfer');
  await fillMove(page, { ...LOAN, date: '2027-01-28' });
  await tap(page, 'transfer-repeat');
  await saveEntry(page);

  await tap(page, 'quick-budget', 'budget-default-groceries');
  await shown(page, 'limit-amount').fill('100');
  await saveSheet(page);
  await tap(page, 'back');
  books.limits[0] = GROCERY_LIMIT;
}

/** Comes back on the last day of `month`, having been away since `first`. */
async function liveUntil(
  page: Page,
  books: Books,
  first: number,
  month: number,
) {
  for (const at of monthsFrom(first, month - first + 1)) {
    bookEntry(books, { ...SALARY, date: dayIn(at, 25) }, 'income');
    bookEntry(books, { ...RENT, date: dayIn(at + 1, 0) });
    bookMove(books, { ...LOAN, date: dayIn(at, 28) });
  }
  await returnOn(page, dayIn(month + 1, 24));
  await expect(shown(page, 'toast')).toContainText('Posted');
}

async function travel(page: Page, books: Books) {
  await tap(page, 'open-accounts');
  await openAccount(page, books, {
    name: YEN_ACCOUNT,
    type: 'cash',
    minor: 0,
    currency: 'JPY',
  });
  await tap(page, 'back', 'quick-transfer');
  const exchange = {
    from: 'Current',
    to: YEN_ACCOUNT,
    minor: 50_000,
    received: 80_000,
    fee: 450,
    date: '2027-07-26',
  };
  await fillMove(page, exchange);
  await tap(page, 'transfer-keep-rate');
  await saveEntry(page);
  bookMove(books, exchange);
  for (const [category, minor] of [
    ['groceries', 4_321],
    ['travel', 61_007],
  ] as const) {
    await spend(page, books, {
      account: YEN_ACCOUNT,
      category,
      minor,
      date: '2027-08-02',
    });
  }
}

test('a year’s figures agree with books kept apart, before and after a move to a new device', async ({
  page,
  browser,
}) => {
  const books = new Books();
  await setUp(page, books);

  await liveUntil(page, books, 0, 0);
  const slip = await spend(
    page,
    books,
    groceries(77_990, '2027-02-24', 'Market'),
  );
  await auditMonth(page, books, 0);

  // The insurance costs more this year, and the card is paid off.
  await liveUntil(page, books, 1, 1);
  await tap(page, 'copy-last-month');
  books.limits[1] = GROCERY_LIMIT;
  await page.getByTestId(/^confirm-/).click();
  await shown(page, 'due-amount').fill('512.37');
  await saveSheet(page);
  bookEntry(books, { ...INSURANCE, minor: 51_237, date: '2027-03-01' });
  await openNoted(page, 'Market');
  await shown(page, 'entry-amount').fill('77.99');
  await saveEntry(page);
  slip.minor = -7_799;
  await tap(page, 'tab-dashboard');
  await spend(page, books, groceries(10_046, '2027-02-25'));
  await moveMoney(page, books, {
    from: 'Current',
    to: 'Visa',
    minor: -books.balance('Visa'),
    date: '2027-03-20',
  });
  await auditMonth(page, books, 1);

  await liveUntil(page, books, 2, 6);
  await expect(shown(page, 'copy-last-month')).toContainText('February 2027');
  await tap(page, 'copy-last-month');
  books.limits[6] = GROCERY_LIMIT;
  await travel(page, books);
  await auditMonth(page, books, 6);

  await liveUntil(page, books, 7, 11);
  await tap(page, 'tab-add');
  await fillEntry(page, groceries(8_249, ''));
  await tap(page, 'date-shortcut');
  await saveEntry(page);
  bookEntry(books, groceries(8_249, '2028-01-23'));
  await auditYear(page, books);

  await tap(page, 'format-json');
  const backup = await downloadExport(page);
  const device = await browser.newContext();
  await device.clock.setSystemTime('2028-01-24T18:00Z');
  const newPage = await device.newPage();
  await newPage.goto('/');
  await restoreFrom(newPage, backup.text);
  await auditYear(newPage, books);
  await device.close();
});
