import { expect, type Page } from '@playwright/test';
import { downloadExport } from './exports';
import { chooseFile, shown } from './flows';

export async function downloadBackup(page: Page) {
  await page.goto('/export?format=json');
  return downloadExport(page);
}

/** What the app holds, as its backup gives it. */
export async function storedContents(page: Page) {
  return { ...JSON.parse((await downloadBackup(page)).text), exportedAt: null };
}

export async function confirmRestore(page: Page) {
  await page.getByTestId('restore-confirm').click();
  await expect(page.getByTestId('restore-preview')).toHaveCount(0);
  await expect(shown(page, 'net-worth')).toBeVisible();
  await expect(page).toHaveURL('/');
}

export async function restoreFrom(page: Page, text: string) {
  await chooseFile(page, text);
  await confirmRestore(page);
}

/** From any screen that has the button. */
export async function resetApp(page: Page) {
  await page.getByTestId('reset-app').click();
  await page.getByTestId('reset-word').fill('RESET');
  await page.getByTestId('reset-confirm').click();
  await expect(page.getByTestId('first-run-next')).toBeVisible();
}

/** The paths of the app's files. Those that start with `spoiled` are overwritten first. */
export function storedPaths(page: Page, spoiled?: string, by = 'spoiled') {
  return page.evaluate(
    async ([prefix, text]) => {
      const resultOf = <Result>(request: IDBRequest<Result>) =>
        new Promise<Result>(resolve => {
          request.onsuccess = () => resolve(request.result);
        });
      const database = await resultOf(indexedDB.open('budget-planner'));
      const files = () =>
        database.transaction('files', 'readwrite').objectStore('files');
      for (const path of (await resultOf(files().getAllKeys())).map(String)) {
        if (prefix && path.startsWith(prefix)) {
          files().put({ text }, path);
        }
      }
      const paths = await resultOf(files().getAllKeys());
      database.close();
      return paths.map(String);
    },
    [spoiled, by],
  );
}
