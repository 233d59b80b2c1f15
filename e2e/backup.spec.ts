import { backupText } from '../src/testing/backups';
import { expect, test } from './support';
import {
  confirmRestore,
  downloadBackup,
  resetApp,
  restoreFrom,
  storedContents,
  storedPaths,
} from './support/backups';
import { expectBalances } from './support/entries';
import { downloadExport } from './support/exports';
import {
  chooseFile,
  household,
  idOf,
  shown,
  startWithBackup,
  startWithHousehold,
} from './support/flows';

test('a backup brings back counts and balances after a reset', async ({
  page,
}) => {
  await startWithHousehold(page);
  const { name, text } = await downloadBackup(page);
  expect(name).toBe('budget-backup-2027-01-06.json');
  await expect(page.getByTestId('backup-readable')).toBeVisible();
  await expect(page.getByTestId('last-backup')).toContainText('Jan 6, 2027');

  await page.goto('/settings');
  await page.getByTestId('reset-app').click();
  await page.getByTestId('reset-word').fill('RESE');
  await expect(page.getByTestId('reset-confirm')).toBeDisabled();
  await page.getByTestId('reset-cancel').click();
  await resetApp(page);
  expect(
    (await storedPaths(page)).filter(path => !path.startsWith('lock/')),
  ).toEqual([]);

  await chooseFile(page, text);
  await expect(page.getByTestId('restored-accounts')).toHaveText('8');
  await expect(page.getByTestId('restored-transactions')).toHaveText('1,354');
  await expect(page.getByTestId('restored-transfers')).toHaveText('146');
  await confirmRestore(page);
  await expect(shown(page, 'net-worth')).toHaveText('€20,424.80');
  await expectBalances(page, {
    [idOf('Bank')]: '€8,916.79',
    [idOf('JPY wallet')]: '¥190,188',
  });
});

test('one of every record, setting and photo survives export, reset and restore', async ({
  page,
}) => {
  const original = JSON.parse(backupText());
  await startWithBackup(page, original);
  const { text } = await downloadBackup(page);
  await page.goto('/settings');
  await resetApp(page);
  await restoreFrom(page, text);
  await expect(page.getByText('Einstellungen')).toBeVisible();
  expect(await storedContents(page)).toEqual({ ...original, exportedAt: null });
});

test('an encrypted backup needs its passphrase, typed twice', async ({
  page,
}) => {
  await startWithHousehold(page);
  const before = await storedContents(page);
  await page.getByTestId('backup-encrypt').click();
  await page.getByTestId('backup-passphrase').fill('short');
  await page.getByTestId('export-save').click();
  await expect(page.getByTestId('backup-passphrase-error')).toContainText(
    'at least 8',
  );
  await page.getByTestId('backup-passphrase').fill('grüne Äpfel');
  await page.getByTestId('backup-repeat').fill('grüne Apfel');
  await page.getByTestId('export-save').click();
  await expect(page.getByTestId('backup-repeat-error')).toContainText('differ');
  await page.getByTestId('backup-repeat').fill('grüne Äpfel');
  const { name, text } = await downloadExport(page);
  expect(name).toBe('budget-backup-2027-01-06-encrypted.json');
  expect(text).not.toContain('Groceries');

  await page.goto('/settings');
  await resetApp(page);
  await chooseFile(page, text);
  await page.getByTestId('restore-passphrase').fill('rote Äpfel');
  await page.getByTestId('restore-unlock').click();
  await expect(page.getByTestId('restore-error')).toContainText(
    'Wrong passphrase',
  );
  await page.getByTestId('restore-passphrase').fill('grüne Äpfel');
  await page.getByTestId('restore-passphrase').press('Enter');
  await confirmRestore(page);
  expect(await storedContents(page)).toEqual(before);
});

test('turning the passphrase off again makes a readable backup', async ({
  page,
}) => {
  await startWithHousehold(page, '/export?format=json');
  await page.getByTestId('backup-encrypt').click();
  await page.getByTestId('backup-passphrase').fill('short');
  await page.getByTestId('backup-encrypt').click();
  expect((await downloadExport(page)).text).toContain('Groceries');
});

test('the dashboard mentions old entries that no backup holds, until one is made', async ({
  page,
}) => {
  await startWithBackup(page, {
    ...household,
    exportedAt: '2026-11-01T00:00:00Z',
  });
  await page.getByTestId('backup-reminder').click();
  await expect(page.getByTestId('last-backup')).toContainText('Nov 1, 2026');
  await downloadExport(page);
  await expect(page.getByTestId('last-backup')).toContainText('Jan 6, 2027');
  await page.goto('/');
  await expect(shown(page, 'net-worth')).toBeVisible();
  await expect(page.getByTestId('backup-reminder')).toHaveCount(0);
});

test('a backup says which month and photos it lacks', async ({ page }) => {
  await startWithHousehold(page);
  await storedPaths(page, 'ledger/2025-08');
  await page.goto('/export?format=json');
  await expect(page.getByTestId('backup-missing-months')).toContainText(
    'August 2025',
  );
  const file = JSON.parse((await downloadExport(page)).text);
  file.transactions[0].receiptImagePath = 'receipts/gone.jpg';
  await chooseFile(page, JSON.stringify(file));
  await expect(page.getByTestId('restore-missing-months')).toContainText(
    'August 2025',
  );
  await expect(page.getByTestId('restore-missing-photos')).toContainText(
    'one receipt',
  );
});
