import { expect, type Page } from '@playwright/test';
import Papa from 'papaparse';
import { type Books, money, monthsFrom, plain } from './books';
import { downloadExport, printExport, readPdf } from './exports';
import { expectTexts } from './figures';
import { tap } from './flows';

const YEAR = monthsFrom(0, 12);

function budgetTexts(books: Books, months: number[], prefix: string) {
  return Object.fromEntries(
    books
      .budgets(months)
      .map(({ category, spent, limit }) => [
        `${prefix}-default-${category}-spent`,
        `${money(spent)} of ${money(limit)}`,
      ]),
  );
}

/** The dashboard, which must be showing that month. */
export function auditMonth(page: Page, books: Books, month: number) {
  const income = books.total('income', [month]);
  const expense = books.total('expense', [month]);
  return expectTexts(page, {
    'total-income': money(income),
    'total-expense': money(expense),
    'total-net': money(income - expense),
    'net-worth': money(books.netWorth()),
    ...budgetTexts(books, [month], 'budget'),
  });
}

/** Reports > Spending, which must be showing those months. */
function auditSpending(page: Page, books: Books, months: number[]) {
  const rows = Object.entries(books.categories('expense', months)).map(
    ([category, minor]) => [
      `category-amount-default-${category}`,
      money(minor),
    ],
  );
  return expectTexts(page, {
    'spending-total': money(books.total('expense', months)),
    ...Object.fromEntries(rows),
    ...budgetTexts(books, months, 'category-limit'),
  });
}

async function auditPdf(page: Page, books: Books) {
  const { text } = await readPdf(await printExport(page));
  const [income, expense] = (['income', 'expense'] as const).map(type =>
    books.total(type, YEAR),
  );
  expect(text).toContain(
    `Income ${money(income)} Expenses ${money(expense)} Net ${money(income - expense)}`,
  );
  const figures = [
    ...Object.values(books.categories('expense', YEAR)).map(one => money(one)),
    ...books.budgets(YEAR).map(one => money(Math.abs(one.limit - one.spent))),
    ...Object.keys(books.opening).map(name => money(books.balance(name), name)),
  ];
  expect(figures.filter(figure => !text.includes(figure))).toEqual([]);
}

async function auditCsv(page: Page, books: Books) {
  const { data } = Papa.parse<Record<string, string>>(
    (await downloadExport(page)).text,
    { header: true, skipEmptyLines: true },
  );
  const rows = data.map(row =>
    [row.date, row.type, row.account, row.amount, row.note].join(),
  );
  const booked = books.movements.map(({ date, type, account, minor, note }) =>
    [date, type, account, plain(minor, account), note].join(),
  );
  expect(rows.sort()).toEqual(booked.sort());
}

/** In the year's last month, from the dashboard to the export screen. */
export async function auditYear(page: Page, books: Books) {
  await auditMonth(page, books, 11);
  await tap(page, 'open-accounts');
  for (const name of Object.keys(books.opening)) {
    const row = page.getByRole('button', { name: new RegExp(`^${name},`) });
    await expect(row.getByTestId(/^account-balance-/).last()).toHaveText(
      money(books.balance(name), name),
    );
  }
  await tap(
    page,
    'back',
    'tab-reports',
    'reports-spending',
    'period-kind',
    'option-year',
  );
  await auditSpending(page, books, YEAR);
  await tap(page, 'reports-trends');
  await expectTexts(page, {
    'trends-income': money(books.total('income', YEAR)),
    'trends-expense': money(books.total('expense', YEAR)),
    'trends-net-worth': money(books.netWorth()),
  });
  await tap(page, 'reports-export');
  await auditPdf(page, books);
  await tap(page, 'format-csv');
  await auditCsv(page, books);
}
