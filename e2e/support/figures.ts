import { expect, type Page } from '@playwright/test';
import { shown } from './flows';

/** With plain spaces, as text read from a PDF has them. */
export function euros(minor: number, locale = 'en') {
  return (minor / 100)
    .toLocaleString(locale, { style: 'currency', currency: 'EUR' })
    .replace(/\s/g, ' ');
}

export async function expectTexts(
  page: Page,
  texts: Record<string, string | RegExp>,
) {
  for (const [testId, text] of Object.entries(texts)) {
    await expect(shown(page, testId), testId).toHaveText(text);
  }
}
