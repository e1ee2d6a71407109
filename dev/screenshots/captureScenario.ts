import path from 'node:path';

import type { ConsoleMessage, Page } from '@playwright/test';

import type { Display, ScreenshotOptions } from '~dev/screenshots/options';
import { performStep } from '~dev/screenshots/steps';

export const OUTPUT_DIRECTORY = 'screenshots';

// The character never stops moving, so there is no idle state to wait for.
const TRANSITION_DURATION_MS = 700;
const RESTYLE_DURATION_MS = 150;
const SCENARIO_TIMEOUT_MS = 120_000;

/** Writes one screenshot per color scheme, and returns the errors that occurred. */
export async function captureScenario(
  page: Page,
  name: string,
  display: Display,
  { colorSchemes, fontScale }: ScreenshotOptions,
): Promise<string[]> {
  const errors: string[] = [];
  const recordError = (error: unknown): number => errors.push(String(error));
  function recordConsoleError(message: ConsoleMessage): void {
    if (message.type() === 'error') recordError(message.text());
  }
  page.on('pageerror', recordError).on('console', recordConsoleError);
  // page.evaluate() has no timeout, and closing the page makes it reject.
  const timer = setTimeout(() => page.close(), SCENARIO_TIMEOUT_MS);

  try {
    const { expectedError, steps } = await page.evaluate(
      (scenarioName) => scenarioPlayer.startScenario(scenarioName),
      name,
    );
    // The app renders nothing until its fonts have loaded.
    await page.locator('#root > *').first().waitFor();
    await page.waitForFunction(() =>
      Array.from(document.images).every((image) => image.complete),
    );
    for (const step of steps) await performStep(page, step);
    await page.waitForTimeout(TRANSITION_DURATION_MS);

    const suffix = fontScale === 1 ? '' : `.font-${fontScale}`;
    for (const colorScheme of colorSchemes) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(RESTYLE_DURATION_MS);
      const fileName = `${name}.${display.name}.${colorScheme}${suffix}.png`;
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
    }
    return errors.filter((error) => !expectedError?.test(error));
  } catch (error) {
    return [...errors, String(error)];
  } finally {
    clearTimeout(timer);
    page.off('pageerror', recordError).off('console', recordConsoleError);
  }
}
