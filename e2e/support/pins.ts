import { expect, type Page } from '@playwright/test';
import { shown } from './flows';

export const PIN = '2580';

export async function enterPin(page: Page, pin: string) {
  for (const digit of pin) {
    await shown(page, `pin-key-${digit}`).click();
  }
  await shown(page, 'pin-submit').click();
}

export async function noteCode(page: Page) {
  const code = await shown(page, 'recovery-code').innerText();
  await shown(page, 'recovery-done').click();
  await expect(page.getByTestId('recovery-code')).toHaveCount(0);
  return code;
}

/** Resolves with the recovery code. */
export async function choosePin(page: Page, pin = PIN) {
  await enterPin(page, pin);
  await enterPin(page, pin);
  return noteCode(page);
}
