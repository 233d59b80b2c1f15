import type { Page } from '@playwright/test';

const ANIMATION_MS = 600;

/** Saves a picture once fonts have loaded and bars and sheets have settled. */
export async function saveScreenshot(page: Page, path: string) {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(ANIMATION_MS);
  await page.screenshot({ path });
}
