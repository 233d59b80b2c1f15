import type { Page } from '@playwright/test';
import { lock } from '../src/locales/de/lock';
import { backupText } from '../src/testing/backups';
import { expense, ledgerWith } from '../src/testing/records';
import { expect, test } from './support';
import { confirmRestore, resetApp, storedPaths } from './support/backups';
import { choose, expectBalances, saveEntry } from './support/entries';
import { chooseFile, shown, startWithLedger } from './support/flows';
import { choosePin, enterPin, PIN } from './support/pins';
import { closeAtWrite, limitStorage } from './support/storage';

const own = ledgerWith([expense('2027-01-02', 500)]);
const other = backupText(ledgerWith([expense('2027-01-03', 1200)]));

const expectSpent = (page: Page, amount: string) =>
  expect(shown(page, 'total-expense')).toHaveText(amount);

test('a transfer and its fee are lost or kept together when the page closes', async ({
  page,
}) => {
  async function fillIn(form: Page) {
    await shown(form, 'transfer-amount').fill('100');
    await choose(form, 'transfer-to', 'savings');
    await shown(form, 'transfer-fee-add').click();
    await shown(form, 'transfer-fee').fill('1.50');
    await choose(form, 'transfer-fee-category', 'food');
  }
  await startWithLedger(page, own, '/transfer/new');
  await fillIn(page);
  // The month is written, and the manifest is not.
  const second = await closeAtWrite(page, 2, () => shown(page, 'save').click());
  await second.goto('/transfer/new');
  await expect(second.getByTestId('transfer-from-now')).toHaveText('-€5.00');

  await fillIn(second);
  await saveEntry(second);
  await second.close();
  await expectBalances(await page.context().newPage(), {
    bank: '-€106.50',
    savings: '€100.00',
  });
});

test('a restore behind a PIN changes nothing if the page closes, and keeps the PIN', async ({
  page,
}) => {
  await startWithLedger(page, own, '/settings/pin');
  await choosePin(page);
  await page.goto('/export');
  await enterPin(page, PIN);
  await chooseFile(page, other);
  // The safety copy and the new tables are written by then.
  const second = await closeAtWrite(page, 6, () =>
    page.getByTestId('restore-confirm').click(),
  );
  await second.goto('/export');
  await enterPin(second, PIN);
  await chooseFile(second, other);
  await expect(second.getByTestId('restore-undo')).toHaveCount(0);

  await confirmRestore(second);
  await second.reload();
  await enterPin(second, PIN);
  await expectSpent(second, '€12.00');
});

test('checking a large backup shows progress and can be cancelled', async ({
  page,
}) => {
  const entries = Array.from({ length: 20_000 }, () =>
    expense('2026-03-01', 1),
  );
  await page.goto('/');
  // From inside the page, so that the check cannot end first.
  const cancelled = page.waitForFunction(() => {
    const done = document.querySelector('[role=progressbar]')?.ariaValueNow;
    const cancel = document.querySelector<HTMLElement>(
      '[data-testid=restore-cancel]',
    );
    return Number(done) > 0 && (cancel?.click(), true);
  });
  await chooseFile(page, backupText(ledgerWith(entries)));
  await cancelled;
  await chooseFile(page, other);
  await expect(page.getByTestId('restored-transactions')).toHaveText('1');
  await confirmRestore(page);
  await expectSpent(page, '€12.00');
});

test('a second tab waits, and then has what the first one saved', async ({
  page,
  context,
}) => {
  await startWithLedger(page, own, '/transaction/new');
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('open in another tab')).toBeVisible();
  await shown(page, 'entry-amount').fill('7');
  await choose(page, 'entry-category', 'food');
  await saveEntry(page);
  await page.close();
  await expectSpent(second, '€12.00');
});

test.describe('on full storage', () => {
  test('first run keeps its language, and Retry finishes it', async ({
    page,
    origin,
  }) => {
    const storage = await limitStorage(page, origin);
    await page.goto('/');
    await choose(page, 'language', 'de');
    await shown(page, 'first-run-next').click();
    await expect(page.getByTestId('base-currency')).toBeVisible();
    await shown(page, 'first-run-next').click();
    await storage.fill();
    await page.getByTestId('first-run-skip-pin').click();
    await expect(page.getByTestId('toast')).toBeVisible();
    await expect(page.getByTestId('first-run-skip-pin')).toHaveText(
      lock.newPin.skip,
    );
    await storage.free();
    await page.getByTestId('toast-action').click();
    await expect(page.getByTestId('tab-add')).toBeVisible();
  });

  test('a failed restore leaves a damaged store as it was', async ({
    page,
    origin,
  }) => {
    const storage = await limitStorage(page, origin);
    await startWithLedger(page, own);
    const paths = await storedPaths(page, 'ledger/manifest');
    await storage.fill();
    await page.reload();
    await chooseFile(page, other);
    await page.getByTestId('restore-confirm').click();
    await expect(page.getByTestId('restore-error')).toContainText('space');
    expect(await storedPaths(page)).toEqual(paths);
    await storage.free();
    await confirmRestore(page);
    await expectSpent(page, '€12.00');
  });

  test('wrong PINs outlast a reload, and a reset still works', async ({
    page,
    origin,
  }) => {
    const storage = await limitStorage(page, origin);
    await startWithLedger(page, own, '/settings/pin');
    await choosePin(page);
    await storage.fill();
    const error = page.getByTestId('pin-error');
    await page.reload();
    for (let tries = 0; tries < 2; tries++) {
      await enterPin(page, '1111');
      await expect(error).toBeVisible();
    }
    await page.reload();
    await enterPin(page, '1111');
    await expect(error).toContainText('2 more tries');
    await page.getByTestId('forgot-pin').click();
    await resetApp(page);
    expect(await storedPaths(page)).toEqual([]);
  });
});
