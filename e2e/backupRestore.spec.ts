import { mkdirSync, truncateSync, writeFileSync } from 'node:fs';
import { backupText, PHOTO_PATH } from '../src/testing/backups';
import { expense, ledgerWith } from '../src/testing/records';
import { expect, test } from './support';
import {
  confirmRestore,
  resetApp,
  restoreFrom,
  storedContents,
  storedPaths,
} from './support/backups';
import {
  chooseFile,
  household,
  setStorageFull,
  shown,
  startWithBackup,
  startWithHousehold,
} from './support/flows';

const householdText = JSON.stringify(household);
const small = backupText(
  ledgerWith([expense('2027-01-02', 1200)], { settings: { language: 'tlh' } }),
);

test('each kind of bad file gets its own message, and the data stays', async ({
  page,
}, info) => {
  await startWithHousehold(page);
  const before = await storedContents(page);
  const error = page.getByTestId('restore-error');
  const files: [string | Buffer, string | RegExp][] = [
    ['', 'is empty'],
    ['date,type,account\r\n2027-01-03,expense,Bank\r\n', 'CSV'],
    [householdText.slice(0, 9000), 'cut off'],
    [householdText.replace(':[', '['), 'not valid JSON'],
    ['{"name":"other"}', 'not a Budget Planner backup'],
    [Buffer.from(`\uFEFF${small}`, 'utf16le'), 'not UTF-8'],
    [JSON.stringify({ ...household, schemaVersion: 2 }), 'newer version'],
    [
      small.replace(':1200', ':12.5'),
      /Transaction 1, “id-\d+”\s+Amount \(amountMinor\): must be a whole number/,
    ],
    [
      small.replace('"accountId":"bank"', '"accountId":"gone"'),
      'Account (accountId): refers to a record that is not in the file',
    ],
  ];
  for (const [contents, message] of files) {
    await chooseFile(page, contents);
    await expect(error).toContainText(message);
  }
  await expect(error).toBeInViewport();

  const huge = info.outputPath('huge.json');
  mkdirSync(info.outputDir, { recursive: true });
  writeFileSync(huge, '');
  truncateSync(huge, 150 * 1024 * 1024 + 1);
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId('restore-pick').click();
  await (await chooser).setFiles(huge);
  await expect(error).toContainText('at most 150 MB');
  expect(await storedContents(page)).toEqual(before);
});

test('a restore previews, asks, survives a full disk and can be undone', async ({
  page,
}) => {
  await startWithHousehold(page);
  const before = await storedContents(page);
  await expect(page.getByTestId('restore-undo')).toHaveCount(0);
  await chooseFile(page, small);
  await expect(page.getByTestId('restore-date')).toContainText('Jan 5, 2027');
  await expect(page.getByTestId('present-transactions')).toHaveText('1,354');
  await expect(page.getByTestId('restored-transactions')).toHaveText('1');
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  expect(await storedContents(page)).toEqual(before);

  await chooseFile(page, small);
  await setStorageFull(page, true);
  await page.getByTestId('restore-confirm').click();
  await expect(page.getByTestId('restore-error')).toContainText(
    'Nothing was changed',
  );
  await setStorageFull(page, false);
  await confirmRestore(page);
  await expect(shown(page, 'total-expense')).toHaveText('€12.00');
  // The file's language is one that the app lacks.
  expect((await storedContents(page)).settings.language).toBe('en');

  await page.getByTestId('restore-undo').click();
  await expect(page.getByTestId('restored-transactions')).toHaveText('1,354');
  await confirmRestore(page);
  expect(await storedContents(page)).toEqual(before);
});

test('a restore from inside an account that the file lacks ends on the dashboard', async ({
  page,
}) => {
  await startWithHousehold(page, `/accounts/${household.accounts[0].id}`);
  await page.getByRole('button', { name: /export/i }).click();
  await restoreFrom(page, small);
  await expect(shown(page, 'total-expense')).toHaveText('€12.00');
});

test('a backup asks before it leaves out a photo that cannot be read', async ({
  page,
}) => {
  const entry = expense('2027-01-02', 1, { receiptImagePath: PHOTO_PATH });
  await startWithBackup(
    page,
    JSON.parse(backupText(ledgerWith([entry]))),
    '/export?format=json',
  );
  await storedPaths(page, PHOTO_PATH, '');
  await page.getByTestId('export-save').click();
  await expect(page.getByText('One photo cannot be read')).toBeVisible();
  await page.getByTestId('confirm-cancel').click();
  await expect(page.getByTestId('last-backup')).toContainText('Jan 5');
  await page.getByTestId('export-save').click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByTestId('last-backup')).toContainText('Jan 6');
});

test.describe('a store that cannot be opened', () => {
  test.beforeEach(async ({ page }) => {
    await startWithHousehold(page);
    await storedPaths(page, 'ledger/manifest');
    await page.goto('/settings');
    await expect(page.getByTestId('damaged-store')).toBeVisible();
  });

  test('is left alone by Retry, and kept aside by a restore', async ({
    page,
  }) => {
    const paths = await storedPaths(page);
    await page.getByTestId('damaged-retry').click();
    await expect(page.getByTestId('damaged-retry-failed')).toBeVisible();
    expect(await storedPaths(page)).toEqual(paths);

    await chooseFile(page, small);
    await page.getByTestId('restore-confirm').click();
    await expect(shown(page, 'total-expense')).toHaveText('€12.00');
    const kept = (await storedPaths(page)).filter(path =>
      path.startsWith('damaged/'),
    );
    expect(kept).toHaveLength(
      paths.filter(path => path.startsWith('ledger/')).length,
    );
  });

  test('can be reset', async ({ page }) => {
    await resetApp(page);
    await page.reload();
    await expect(page.getByTestId('first-run-next')).toBeVisible();
  });
});
