import { type Browser, chromium, type Page } from '@playwright/test';

import { findChromiumPath } from '~dev/chromium';
import {
  captureScenario,
  OUTPUT_DIRECTORY,
} from '~dev/screenshots/captureScenario';
import {
  type Display,
  parseOptions,
  type ScreenshotOptions,
} from '~dev/screenshots/options';
import { startAppServer } from '~dev/stack/appServer';

// A dev server bundles the app on the first request.
const NAVIGATION_TIMEOUT_MS = 180_000;

async function openPreview(
  browser: Browser,
  url: string,
  { insets, viewport }: Display,
): Promise<Page> {
  const page = await browser.newPage({
    viewport,
    deviceScaleFactor: 2,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  // Disconnects Fast Refresh, so that an edit cannot reload the page during a run.
  await page.routeWebSocket(/.*/, () => {});

  page.on('pageerror', console.error);
  await page.goto(new URL('/?scenario=index', url).href, {
    timeout: NAVIGATION_TIMEOUT_MS,
  });
  await page.getByRole('list', { name: 'Scenarios' }).waitFor();
  return page.off('pageerror', console.error);
}

async function captureScenarios(
  page: Page,
  display: Display,
  options: ScreenshotOptions,
): Promise<void> {
  const { fontScale, nameFilter } = options;
  const allNames = await page.evaluate(() => scenarioPlayer.scenarioNames);
  const names = allNames.filter((name) => nameFilter.test(name));
  if (names.length === 0)
    throw new Error(`no scenario name matches ${nameFilter}`);
  if (fontScale !== 1) {
    await page.evaluate(
      (scale) => scenarioPlayer.simulateFontScale(scale),
      fontScale,
    );
  }

  for (const name of names) {
    const errors = await captureScenario(page, name, display, options);
    console.log(
      `${errors.length === 0 ? 'ok  ' : 'FAIL'} ${name} ${display.name}`,
    );
    for (const error of new Set(errors)) {
      console.error(`     ${error}`);
      process.exitCode = 1;
    }
    if (page.isClosed()) throw new Error(`scenario ${name} timed out`);
  }
}

async function captureDisplays(
  url: string,
  options: ScreenshotOptions,
): Promise<void> {
  // Without a GPU, software compositing is much faster than Chromium's GPU emulation.
  const browser = await chromium.launch({
    executablePath: findChromiumPath(),
    args: ['--disable-gpu'],
  });
  try {
    for (const display of options.displays) {
      const page = await openPreview(browser, url, display);
      await captureScenarios(page, display, options);
      await page.close();
    }
    console.log(`Screenshots are in ${OUTPUT_DIRECTORY}/`);
  } finally {
    await browser.close();
  }
}

async function takeScreenshots(options: ScreenshotOptions): Promise<void> {
  if (options.url) return captureDisplays(options.url, options);

  const appServer = await startAppServer();
  try {
    await captureDisplays(appServer.url, options);
  } finally {
    await appServer.stop();
  }
}

void takeScreenshots(parseOptions());
