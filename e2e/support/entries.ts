import { expect, type Page } from '@playwright/test';
import { shown, tap } from './flows';

/** Opens a picker and chooses one of its options. */
export async function choose(page: Page, testId: string, optionId: string) {
  await tap(page, testId, `option-${optionId}`);
}

/** Saves the entry form and waits until it has closed. */
export async function saveEntry(page: Page) {
  await shown(page, 'save').click();
  await expect(page.getByTestId('entry-date')).toHaveCount(0);
}

/** Reloads, so that the balances are what storage holds. */
export async function expectBalances(
  page: Page,
  balances: Record<string, string>,
) {
  await page.goto('/accounts');
  for (const [id, text] of Object.entries(balances)) {
    await expect(shown(page, `account-balance-${id}`)).toHaveText(text);
  }
}

export async function expectTotals(
  page: Page,
  totals: { income: string; expense: string },
) {
  await page.goto('/');
  await expect(shown(page, 'total-income')).toHaveText(totals.income);
  await expect(shown(page, 'total-expense')).toHaveText(totals.expense);
}

/** Both taps land before the screen can react to the first. */
export function tapTwice(page: Page, testId: string) {
  return shown(page, testId).evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
}
