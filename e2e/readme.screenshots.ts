import { saveScreenshot, test } from './support';
import { choose } from './support/entries';
import { idOf, shown, startWithHousehold } from './support/flows';

const pathOf = (name: string) => `docs/screenshots/${name}.png`;

test('the pictures in the README', async ({ page }) => {
  await startWithHousehold(page);
  await page.getByText('Not now').click();
  await page.getByTestId('period-previous').click();
  await saveScreenshot(page, pathOf('dashboard'));

  await page.goto('/spending');
  await shown(page, 'period-previous').click();
  await page.locator('canvas').filter({ visible: true }).first().waitFor();
  await saveScreenshot(page, pathOf('spending'));

  await page.goto('/transfer/new');
  await choose(page, 'transfer-to', idOf('Savings'));
  await page.getByTestId('transfer-amount').fill('200');
  await saveScreenshot(page, pathOf('transfer'));

  await page.goto('/export');
  await page.getByTestId('format-pdf').click();
  await saveScreenshot(page, pathOf('export'));
});
