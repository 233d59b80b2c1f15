import type { Page } from '@playwright/test';

const QUOTA_BYTES = 2_000_000;

/** Runs `action`, closes the page as it begins its nth write, and gives a new page. That write and all later ones never happen. */
export async function closeAtWrite(
  page: Page,
  nth: number,
  action: () => Promise<void>,
) {
  await page.evaluate(limit => {
    let writes = 0;
    const { transaction } = IDBDatabase.prototype;
    IDBDatabase.prototype.transaction = function (...request) {
      const begun = transaction.apply(this, request);
      if (begun.mode === 'readwrite' && (writes += 1) >= limit) {
        // The app hears of no failure, so it cannot tidy up.
        for (const type of ['abort', 'error']) {
          begun.addEventListener(type, event =>
            event.stopImmediatePropagation(),
          );
        }
        queueMicrotask(() => begun.abort());
        console.info('cut off');
      }
      return begun;
    };
  }, nth);
  await Promise.all([
    page.waitForEvent('console', message => message.text() === 'cut off'),
    action(),
  ]);
  await page.close();
  return page.context().newPage();
}

/** Gives the app a small quota, which Chromium itself enforces, also after a reload. Call it before the first write. */
export async function limitStorage(page: Page, origin: string) {
  const session = await page.context().newCDPSession(page);
  const setQuota = (quotaSize: number) =>
    session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize });
  await setQuota(QUOTA_BYTES);
  return {
    free: () => setQuota(QUOTA_BYTES),
    async fill() {
      await setQuota(1);
      // Chromium remembers how much was free until a write needs more than that.
      await page.evaluate(
        size =>
          new Promise(resolve => {
            const opening = indexedDB.open('budget-planner');
            opening.onsuccess = () => {
              const writing = opening.result.transaction('files', 'readwrite');
              writing
                .objectStore('files')
                .put(new Blob([new Uint8Array(size)]), 'ballast');
              writing.onabort = resolve;
            };
          }),
        2 * QUOTA_BYTES,
      );
    },
  };
}
