import type { Page } from '@playwright/test';
import { expect, test } from './support';
import {
  setStorageFull,
  shown,
  startEmpty,
  startWithHousehold,
} from './support/flows';
import { choosePin, enterPin, noteCode, PIN } from './support/pins';

const lockScreen = (page: Page) => page.getByTestId('lock-screen');

async function startWithPin(page: Page) {
  await startWithHousehold(page, '/settings/pin', { lockDelaySec: 60 });
  return choosePin(page);
}

async function recover(page: Page, code: string) {
  await page.getByTestId('recovery-input').fill(code);
  await page.getByTestId('recovery-submit').click();
}

async function passTime(page: Page, seconds: number) {
  const now = await page.evaluate(() => Date.now());
  await page.clock.setSystemTime(now + seconds * 1000);
}

function setVisibility(page: Page, value: 'hidden' | 'visible') {
  return page.evaluate(state => {
    Object.defineProperty(document, 'visibilityState', {
      value: state,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);
}

async function stayAway(page: Page, seconds: number) {
  await setVisibility(page, 'hidden');
  await passTime(page, seconds);
  await setVisibility(page, 'visible');
}

/** Overwrites entries of one of the app's browser databases. */
function overwrite(
  page: Page,
  database: string,
  store: string,
  entries: object,
) {
  return page.evaluate(
    ([name, storeName, values]) =>
      new Promise(resolve => {
        const opening = indexedDB.open(name);
        opening.onsuccess = () => {
          const change = opening.result.transaction(storeName, 'readwrite');
          for (const [key, value] of Object.entries(values)) {
            change.objectStore(storeName).put(value, key);
          }
          change.oncomplete = () => resolve(null);
        };
      }),
    [database, store, entries] as const,
  );
}

test('five wrong PINs bring a 30 s wait that outlasts a reload and a clock set back', async ({
  page,
}) => {
  await startWithPin(page);
  await page.reload();
  for (let tries = 0; tries < 4; tries++) {
    await enterPin(page, '1111');
    await expect(page.getByTestId('pin-error')).toContainText('Wrong PIN');
  }
  await enterPin(page, '1111');
  await expect(page.getByTestId('lockout')).toHaveText(/Wait (30|2\d) s/);
  await passTime(page, -86_400);
  await page.reload();
  await expect(page.getByTestId('lockout')).toHaveText(/Wait (30|2\d) s/);
  await expect(page.getByTestId('pin-key-2')).toBeDisabled();

  await passTime(page, 30);
  await enterPin(page, '1111');
  await expect(page.getByTestId('lockout')).toHaveText(/Wait (60|5\d) s/);
  await passTime(page, 60);
  await enterPin(page, PIN);
  await expect(shown(page, 'net-worth')).toBeVisible();
});

test('the recovery code gives a new PIN and a new code, with the data intact', async ({
  page,
}) => {
  const code = await startWithPin(page);
  const netWorth = await shown(page, 'net-worth').innerText();
  await page.reload();
  await page.getByTestId('forgot-pin').click();
  await recover(page, 'ACDE');
  await expect(page.getByTestId('recovery-input-error')).toContainText('12');
  await recover(page, code.toLowerCase().replaceAll(' ', '-'));
  const newCode = await choosePin(page, '135790');
  await expect(shown(page, 'net-worth')).toHaveText(netWorth);
  expect(newCode).not.toBe(code);

  await page.reload();
  await enterPin(page, PIN);
  await expect(page.getByTestId('pin-error')).toBeVisible();
  await page.getByTestId('forgot-pin').click();
  await recover(page, code);
  await expect(page.getByTestId('recovery-input-error')).toContainText(
    'not right',
  );
  await shown(page, 'back').click();
  await page.keyboard.type('1357901');
  await page.keyboard.press('Backspace');
  await page.keyboard.type('0\n');
  await expect(shown(page, 'net-worth')).toHaveText(netWorth);
});

test('locks after the delay, hides everything, and returns to the half-filled form', async ({
  page,
}) => {
  await startWithPin(page);
  await page.goto('/transfer/new');
  await enterPin(page, PIN);
  await shown(page, 'transfer-amount').fill('123.45');
  await shown(page, 'transfer-from').click();
  const option = page.getByTestId(/^option-/).first();
  await expect(option).toBeVisible();

  await setVisibility(page, 'hidden');
  await expect(option).toBeHidden();
  const preview = await page.screenshot();
  await stayAway(page, 50);
  await expect(option).toBeVisible();
  await expect(lockScreen(page)).toHaveCount(0);
  await setVisibility(page, 'hidden');
  expect(preview).toEqual(
    await page.screenshot({ style: '#root { opacity: 0 }' }),
  );

  await stayAway(page, 61);
  await expect(lockScreen(page)).toBeVisible();
  await expect(option).toBeHidden();
  expect(await page.locator('body').innerText()).toBe(
    await lockScreen(page).innerText(),
  );
  expect(await page.locator('body').ariaSnapshot()).toBe(
    await lockScreen(page).ariaSnapshot(),
  );
  const reached = new Set();
  for (let presses = 0; presses < 16; presses++) {
    await page.keyboard.press('Tab');
    reached.add(
      await page.evaluate(() =>
        document.activeElement?.getAttribute('data-testid'),
      ),
    );
  }
  expect([...reached].filter(id => id && !id.includes('pin'))).toEqual([]);

  await enterPin(page, PIN);
  await expect(option).toBeVisible();
  await expect(page.getByTestId('transfer-amount')).toHaveValue('123.45');
});

test('first run sets a PIN, asking again after a mismatch or a failed write', async ({
  page,
}) => {
  await page.goto('/');
  const skip = page.getByTestId('first-run-skip-pin');
  await expect(async () => {
    await page.getByTestId('first-run-next').click({ timeout: 2000 });
    await expect(skip).toBeVisible({ timeout: 500 });
  }).toPass();
  await enterPin(page, PIN);
  await enterPin(page, '2581');
  await expect(page.getByTestId('pin-error')).toContainText('did not match');
  await setStorageFull(page, true);
  await enterPin(page, PIN);
  await enterPin(page, PIN);
  await expect(page.getByTestId('pin-error')).toContainText('Not saved');
  await setStorageFull(page, false);
  await enterPin(page, PIN);
  await noteCode(page);
  await expect(page.getByTestId('tab-add')).toBeVisible();
  await page.reload();
  await expect(lockScreen(page)).toBeVisible();
});

test('settings ask for the present PIN before each change', async ({
  page,
}) => {
  await startEmpty(page);
  await page.goto('/settings');
  await page.getByTestId('pin-set').click();
  const code = await choosePin(page);

  await page.getByTestId('pin-change').click();
  await enterPin(page, '1111');
  await expect(page.getByTestId('pin-error')).toBeVisible();
  await enterPin(page, PIN);
  await expect(page.getByText('Choose a new PIN')).toBeVisible();
  await enterPin(page, '97531');
  await enterPin(page, '97531');

  await page.getByTestId('pin-recovery').click();
  await enterPin(page, '97531');
  await expect(page.getByTestId('recovery-code')).toBeVisible();
  await shown(page, 'back').click();
  await page.getByTestId('confirm-cancel').click();
  expect(await noteCode(page)).not.toBe(code);

  await page.getByTestId('lock-delay').click();
  await page.getByTestId('option-0').click();
  await expect(page.getByTestId('lock-delay')).toContainText('Immediately');
  await stayAway(page, 0);
  await enterPin(page, '97531');

  await page.getByTestId('pin-disable').click();
  await enterPin(page, '97531');
  await expect(page.getByTestId('pin-set')).toBeVisible();
  await page.reload();
  await expect(page.getByTestId('pin-set')).toBeVisible();
});

test('a lost secret opens recovery, and a damaged record keeps the app shut until a reset', async ({
  page,
}) => {
  const code = await startWithPin(page);
  await overwrite(page, 'budget-planner-keys', 'keys', { 'pin-secret': null });
  await page.reload();
  await enterPin(page, PIN);
  await expect(page.getByTestId('secret-gone')).toBeVisible();
  await recover(page, code);
  await choosePin(page);
  await expect(shown(page, 'net-worth')).toBeVisible();

  const damaged = { text: '' };
  await overwrite(page, 'budget-planner', 'files', {
    'lock/record-0': damaged,
    'lock/record-1': damaged,
  });
  await page.reload();
  await page.getByTestId('lock-retry').click();
  await expect(page.getByText('The lock cannot be read')).toBeVisible();
  await expect(page.getByTestId('net-worth')).toHaveCount(0);
  await page.getByRole('button', { name: 'Reset app' }).click();
  await page.getByRole('dialog').getByRole('textbox').fill('RESET');
  await page.getByTestId('reset-confirm').click();
  await expect(page.getByTestId('first-run-next')).toBeVisible();
  await expect(lockScreen(page)).toHaveCount(0);
});
