import path from 'node:path';

import type { BrowserContext, Page } from '@playwright/test';

import type { Display, ScreenshotOptions } from '~dev/screenshots/options';
import { performStep } from '~dev/screenshots/steps';

export const OUTPUT_DIRECTORY = 'screenshots';

// The room never stops moving, so there is no idle state to wait for.
const TRANSITION_DURATION_MS = 700;
const RESTYLE_DURATION_MS = 250;

async function emulateDisplay(
  page: Page,
  { viewport, insets }: Display,
): Promise<void> {
  await page.setViewportSize(viewport);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

async function playScenario(
  page: Page,
  name: string,
  fontScale: string | undefined,
): Promise<void> {
  const query = new URLSearchParams({
    scenario: name,
    ...(fontScale && { fontScale }),
  });
  await page.goto(`/?${query}`);
  await page.waitForFunction(() => 'scenarioBridge' in globalThis);
  await page.waitForLoadState('networkidle');

  for (const step of await page.evaluate(() => scenarioBridge.steps)) {
    await performStep(page, step);
  }
  await page.waitForTimeout(TRANSITION_DURATION_MS);
}

/** Writes one screenshot per color scheme, and returns the errors that occurred. */
export async function captureScenario(
  context: BrowserContext,
  name: string,
  display: Display,
  { colorSchemes, fontScale }: ScreenshotOptions,
): Promise<string[]> {
  const page = await context.newPage();
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') errors.push(message.text());
  });

  const { width, height } = display.viewport;
  const suffix = fontScale ? `.font-${fontScale}` : '';
  try {
    await emulateDisplay(page, display);
    await playScenario(page, name, fontScale);
    for (const colorScheme of colorSchemes) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(RESTYLE_DURATION_MS);
      const fileName = `${name}.${width}x${height}.${colorScheme}${suffix}.png`;
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
    }
    const expectedError = await page.evaluate(
      () => scenarioBridge.expectedError,
    );
    return errors.filter((error) => !expectedError?.test(error));
  } catch (error) {
    return [...errors, String(error)];
  } finally {
    await page.close();
  }
}
