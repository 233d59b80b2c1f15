import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { ledgerWith } from '../src/testing/records';
import { expect, test } from './support';
import { storedPaths } from './support/backups';
import { saveEntry } from './support/entries';
import { setStorageFull, shown, startWithLedger } from './support/flows';

const ROWS = [
  ['CORNER MARKET', ''],
  ['Date 01/04/2027', '14:32'],
  ['Bread', '3.20'],
  ['Coffee beans', '18.75'],
  ['Subtotal', '21.95'],
  ['Tax', '1.53'],
  ['TOTAL', '23.48'],
  ['Cash', '50.00'],
  ['Change', '26.52'],
];
const LONGER_THAN_ANY_UNDO = '01:00';

/** A picture of a receipt, set in the app's own font so that it is the same on every machine. */
async function photograph(page: Page, rows: string[][]) {
  const font = readFileSync(
    `${__dirname}/../assets/fonts/Roboto-Regular.ttf`,
    'base64',
  );
  const paper = await page.context().newPage();
  await paper.setViewportSize({ width: 720, height: 900 });
  await paper.setContent(`
    <style>
      @font-face { font-family: Till; src: url(data:font/ttf;base64,${font}) }
      body { margin: 70px; background: #f4f1ea; font: 36px Till; rotate: 1deg }
      p { display: flex; justify-content: space-between }
    </style>
    ${rows.map(([left, right]) => `<p><span>${left}</span><span>${right}</span></p>`).join('')}`);
  await paper.evaluate(() => document.fonts.ready);
  const picture = await paper.screenshot();
  await paper.close();
  return picture;
}

async function scan(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await shown(page, 'scan-receipt').click();
  await (
    await chooser
  ).setFiles({ name: 'receipt.png', mimeType: 'image/png', buffer });
}

async function countPhotos(page: Page) {
  const paths = await storedPaths(page);
  return paths.filter(path => path.startsWith('receipts/')).length;
}

// Like every flow, these fail on any request that leaves the app.
test('reads a receipt on the device and keeps its photo for as long as it is needed', async ({
  page,
}) => {
  await startWithLedger(page, ledgerWith(), '/transaction/new');
  await scan(page, await photograph(page, ROWS));
  await expect(page.getByTestId('scan-filled')).toBeVisible({
    timeout: 90_000,
  });
  await expect(shown(page, 'entry-amount')).toHaveValue('23.48');
  await expect(shown(page, 'entry-date')).toHaveValue('2027-01-04');
  await shown(page, 'recent-category-food').click();

  await setStorageFull(page, true);
  await shown(page, 'save').click();
  await expect(page.getByTestId('save-error')).toBeVisible();
  await setStorageFull(page, false);
  await saveEntry(page);

  await page.goto('/transactions');
  const row = page.getByRole('button', { name: /food.*23\.48/ });
  await row.click();
  await shown(page, 'note').fill('Market');
  await saveEntry(page);
  await row.click();
  await shown(page, 'delete').click();
  await page.getByTestId('toast-action').click();
  await row.click();
  await page.clock.fastForward(LONGER_THAN_ANY_UNDO);
  await shown(page, 'receipt-photo').click();
  await expect(
    page.getByTestId('receipt-image').locator('img'),
  ).toHaveJSProperty('naturalWidth', 720);
  await page.getByRole('button', { name: 'Close' }).click();
  expect(await countPhotos(page)).toBe(1);

  await shown(page, 'delete').click();
  await expect(page.getByTestId('toast-action')).toBeVisible();
  await page.clock.fastForward(LONGER_THAN_ANY_UNDO);
  await expect.poll(() => countPhotos(page)).toBe(0);
});

test('an unreadable photo leaves manual entry, and an abandoned one leaves nothing', async ({
  page,
}) => {
  await startWithLedger(page, ledgerWith(), '/transaction/new');
  await scan(page, Buffer.from('not a picture'));
  await expect(page.getByTestId('scan-failed')).toBeVisible();

  const blank = await photograph(page, []);
  await scan(page, blank);
  await expect(page.getByTestId('scan-unreadable')).toContainText(
    'Couldn’t read receipt, enter manually',
    { timeout: 90_000 },
  );
  await shown(page, 'back').click();
  await page.getByTestId('confirm').click();
  expect(await countPhotos(page)).toBe(0);

  await shown(page, 'tab-add').click();
  await scan(page, blank);
  await shown(page, 'entry-amount').fill('4');
  await shown(page, 'recent-category-food').click();
  await saveEntry(page);
  expect(await countPhotos(page)).toBe(1);

  await shown(page, 'total-expense').click();
  await page
    .getByRole('button', { name: /food.*4\.00/ })
    .last()
    .click();
  await shown(page, 'receipt-remove').click();
  await saveEntry(page);
  await page.reload();
  await expect.poll(() => countPhotos(page)).toBe(0);
});
