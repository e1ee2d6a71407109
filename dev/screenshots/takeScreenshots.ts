import { type BrowserContext, chromium } from '@playwright/test';

import { findChromiumPath } from '~dev/chromium';
import {
  captureScenario,
  OUTPUT_DIRECTORY,
} from '~dev/screenshots/captureScenario';
import { parseOptions, type ScreenshotOptions } from '~dev/screenshots/options';
import { exportPreview, servePreview } from '~dev/screenshots/previewExport';

async function listScenarioNames(context: BrowserContext): Promise<string[]> {
  const page = await context.newPage();
  page.on('pageerror', console.error);
  await page.goto('/?scenario=index');
  const list = page.getByRole('list', { name: 'Scenarios' });
  await list.waitFor();
  const names = await list.getByRole('link').allTextContents();
  await page.close();
  return names;
}

/** Returns the number of errors. */
async function captureScenarios(
  context: BrowserContext,
  options: ScreenshotOptions,
): Promise<number> {
  const { displays, nameFilter } = options;
  const names = (await listScenarioNames(context)).filter((name) =>
    nameFilter.test(name),
  );
  if (names.length === 0)
    throw new Error(`no scenario name matches ${nameFilter}`);

  let errorCount = 0;
  for (const name of names) {
    const errorsByDisplay = await Promise.all(
      displays.map((display) =>
        captureScenario(context, name, display, options),
      ),
    );
    const errors = new Set(errorsByDisplay.flat());
    console.log(`${errors.size === 0 ? 'ok  ' : 'FAIL'} ${name}`);
    errors.forEach((error) => console.error(`     ${error}`));
    errorCount += errors.size;
  }
  return errorCount;
}

async function takeScreenshots(options: ScreenshotOptions): Promise<void> {
  const server = options.url ? null : await servePreview(exportPreview());
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  try {
    const context = await browser.newContext({
      baseURL: options.url ?? server?.url,
      colorScheme: options.colorSchemes[0],
      deviceScaleFactor: 2,
      permissions: ['clipboard-read', 'clipboard-write'],
    });
    const errorCount = await captureScenarios(context, options);
    console.log(`Screenshots are in ${OUTPUT_DIRECTORY}/`);
    if (errorCount > 0) process.exitCode = 1;
  } finally {
    await browser.close();
    server?.close();
  }
}

void takeScreenshots(parseOptions());
