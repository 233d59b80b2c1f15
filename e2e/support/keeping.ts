import { expect, type Page } from '@playwright/test';
import { type Books, type Movement, plain } from './books';
import { choose, saveEntry } from './entries';
import { shown, tap } from './flows';

export interface Spending {
  account: string;
  category: string;
  minor: number;
  date: string;
  note?: string;
}

export interface Move {
  from: string;
  to: string;
  minor: number;
  received?: number;
  fee?: number;
  date: string;
  note?: string;
}

export function bookEntry(
  books: Books,
  { minor, note = '', ...rest }: Spending,
  type: 'income' | 'expense' = 'expense',
) {
  const signed = type === 'income' ? minor : -minor;
  const movement: Movement = { ...rest, type, note, minor: signed };
  books.movements.push(movement);
  return movement;
}

export function bookMove(books: Books, move: Move) {
  const { from, to, minor, received = minor, fee, date, note = '' } = move;
  books.movements.push(
    { type: 'transfer_out', account: from, minor: -minor, date, note },
    { type: 'transfer_in', account: to, minor: received, date, note },
  );
  if (fee) {
    bookEntry(books, {
      account: from,
      category: 'fees',
      minor: fee,
      date,
      note,
    });
  }
}

/** Opens a picker, unless it shows the name already. */
async function chooseNamed(page: Page, testId: string, name: string) {
  if (!(await shown(page, testId).innerText()).includes(name)) {
    await tap(page, testId);
    await page
      .getByTestId(/^option-/)
      .filter({ hasText: name })
      .click();
  }
}

export async function saveSheet(page: Page) {
  await tap(page, 'sheet-save');
  await expect(page.getByTestId('sheet-save')).toHaveCount(0);
}

/** Fills in the open form for an entry or a recurring one. */
export async function fillEntry(page: Page, entry: Omit<Spending, 'date'>) {
  await chooseNamed(page, 'entry-account', entry.account);
  await shown(page, 'entry-amount').fill(plain(entry.minor, entry.account));
  const chip = shown(page, `recent-category-default-${entry.category}`);
  await ((await chip.isVisible())
    ? chip.click()
    : choose(page, 'entry-category', `default-${entry.category}`));
}

export async function fillMove(page: Page, move: Move) {
  await chooseNamed(page, 'transfer-from', move.from);
  await chooseNamed(page, 'transfer-to', move.to);
  await shown(page, 'transfer-amount').fill(plain(move.minor, move.from));
  if (move.received) {
    await shown(page, 'transfer-received').fill(plain(move.received, move.to));
  }
  if (move.fee) {
    await tap(page, 'transfer-fee-add');
    await shown(page, 'transfer-fee').fill(plain(move.fee, move.from));
  }
  await shown(page, 'entry-date').fill(move.date);
  await shown(page, 'note').fill(move.note ?? '');
}

/** From any tab. */
export async function spend(page: Page, books: Books, entry: Spending) {
  await tap(page, 'tab-add');
  await fillEntry(page, entry);
  await shown(page, 'entry-date').fill(entry.date);
  await shown(page, 'note').fill(entry.note ?? '');
  await saveEntry(page);
  return bookEntry(books, entry);
}

/** From the dashboard. */
export async function moveMoney(page: Page, books: Books, move: Move) {
  await tap(page, 'quick-transfer');
  await fillMove(page, move);
  await saveEntry(page);
  bookMove(books, move);
}

/** From the accounts list. */
export async function openAccount(
  page: Page,
  books: Books,
  account: { name: string; type: string; minor: number; currency?: string },
) {
  const { name, type, minor, currency } = account;
  await tap(page, 'add-account', `account-type-${type}`);
  await shown(page, 'account-name').fill(name);
  if (currency) {
    await tap(page, 'account-currency');
    await shown(page, 'option-search').fill(currency);
    await tap(page, `option-${currency}`);
  }
  await shown(page, 'account-opening').fill(plain(Math.abs(minor), name));
  if (minor < 0 !== ['loan', 'card'].includes(type)) {
    await tap(page, 'account-owed');
  }
  await saveSheet(page);
  books.opening[name] = minor;
}

/** The app has stayed open in the background until that morning. */
export async function returnOn(page: Page, date: string) {
  await page.clock.setSystemTime(`${date}T09:00Z`);
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
}

/** Finds an entry by its note, and opens it. */
export async function openNoted(page: Page, note: string) {
  await tap(page, 'tab-transactions');
  await shown(page, 'filter-all-time').check();
  await shown(page, 'search').fill(note);
  const rows = shown(page, 'entry-list').getByRole('button', { name: note });
  await rows.first().click();
}
