import { expect, type Page } from '@playwright/test';
import { shown, tap } from './flows';

export const PIN = '2580';

export function enterPin(page: Page, pin: string) {
  return tap(page, ...[...pin].map(digit => `pin-key-${digit}`), 'pin-submit');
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
