import { expect, type Page } from '@playwright/test';

import type { ScriptedDevice } from '~dev/stack/scriptedDevice';

export async function submitCode(page: Page, text: string) {
  await page.getByLabel('Four words').fill(text);
  await page.keyboard.press('Enter');
}

/** Submits a new code of `device`, waits for the match words and returns the pairing id. */
export async function enterDeviceCode(page: Page, device: ScriptedDevice) {
  const pairing = await device.createPairing();
  await submitCode(page, pairing.codeWords.join(' '));
  await expect(page.getByRole('list', { name: 'Match words' })).toBeVisible();
  return pairing.id;
}
