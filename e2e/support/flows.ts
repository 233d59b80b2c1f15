import { expect, type Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { isTransfer } from '../../src/ledger/entries';
import { type Ledger, TABLE_NAMES } from '../../src/ledger/ledger';

const readExample = (name: string) =>
  JSON.parse(readFileSync(`${__dirname}/../../examples/${name}`, 'utf8'));

export const household = readExample('household.json');
export const householdFigures = readExample('household.expected.json');

/** The id of the household's account or category with this name. */
export function idOf(name: string): string {
  return [...household.accounts, ...household.categories].find(
    record => record.name === name,
  ).id;
}

/** Screens stay in the page under the one on top, so the same test id can occur twice. */
export function shown(page: Page, testId: string) {
  return page.getByTestId(testId).filter({ visible: true }).last();
}

export async function tap(page: Page, ...testIds: string[]) {
  for (const testId of testIds) {
    await shown(page, testId).click();
  }
}

export async function chooseFile(
  page: Page,
  contents: string | Buffer,
  name = 'backup.json',
) {
  const chooser = page.waitForEvent('filechooser');
  await shown(page, 'restore-pick').click();
  await (
    await chooser
  ).setFiles({
    name,
    mimeType: 'application/json',
    buffer: Buffer.from(contents),
  });
}

/** Goes through first run with the device's language and currency, and no PIN. */
export async function startEmpty(page: Page) {
  await page.goto('/');
  const [next, skip, done] = [
    'first-run-next',
    'first-run-skip-pin',
    'tab-add',
  ].map(id => page.getByTestId(id));
  await expect(async () => {
    await next.or(skip).or(done).first().waitFor();
    if (!(await done.isVisible())) {
      await next.or(skip).last().click({ timeout: 2000 });
    }
    await expect(done).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

/** Restores a backup on first run, and then opens `path`. */
export async function startWithBackup(page: Page, backup: object, path = '/') {
  await page.goto('/');
  await chooseFile(page, JSON.stringify(backup));
  await page.getByTestId('restore-confirm').click();
  await expect(page.getByTestId('tab-add')).toBeVisible();
  if (path !== '/') {
    await page.goto(path);
  }
}

export function startWithHousehold(page: Page, path = '/', settings = {}) {
  return startWithBackup(
    page,
    { ...household, settings: { ...household.settings, ...settings } },
    path,
  );
}

/** For a ledger made with the builders in src/testing. */
export function startWithLedger(page: Page, ledger: Ledger, path = '/') {
  const entries = Object.values(ledger.months).flat();
  const backup = {
    app: 'budget',
    schemaVersion: 1,
    exportedAt: '2027-01-05T18:00:00.000Z',
    settings: ledger.settings,
    ...Object.fromEntries(TABLE_NAMES.map(name => [name, ledger[name]])),
    transactions: entries.filter(entry => !isTransfer(entry)),
    transfers: entries.filter(isTransfer),
  };
  return startWithBackup(page, backup, path);
}

/** Makes every write to the browser's storage fail, as on a full disk, until switched off or reloaded. */
export function setStorageFull(page: Page, full: boolean) {
  return page.evaluate(isFull => {
    const store = IDBObjectStore.prototype;
    store.workingPut ??= store.put;
    store.put = isFull
      ? () => {
          throw new DOMException('The disk is full', 'QuotaExceededError');
        }
      : store.workingPut;
  }, full);
}
