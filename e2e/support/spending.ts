import type { Page } from '@playwright/test';
import { sum } from '../../src/ledger/money';
import type { Period } from '../../src/ledger/periods';

export function spendingAt(period: Period) {
  return `/spending?scope=${encodeURIComponent(JSON.stringify({ period }))}`;
}

/** The sum, in cents, of the amounts that these elements show. */
export async function addUp(page: Page, testId: RegExp) {
  const texts = await page.getByTestId(testId).allTextContents();
  return sum(texts.map(text => Number(text.replace(/\D/g, ''))));
}

/** What follows a prefix in test ids, in the order of the page. */
export async function idsOf(page: Page, prefix: string) {
  const ids = await page
    .getByTestId(new RegExp(`^${prefix}`))
    .evaluateAll(rows => rows.map(row => row.dataset.testid!));
  return ids.map(id => id.slice(prefix.length));
}
