import { type AppServer, startAppServer } from '~dev/stack/appServer';
import { startIsolatedServer } from '~dev/stack/isolatedServer';

import { expect, provideService, test as base } from '../fixtures/server';
import { type AppDriver, createAppDriver } from './appDriver';
import { signInThroughBrowser } from './browserSignIn';

export { expect };

// React and the libraries log their console errors only in a development build.
const EXPORT_FLAGS = ['--dev', '--no-minify'];
// Metro needs minutes with an empty cache on two cores.
const EXPORT_TIMEOUT_MS = 600_000;

/** Keeps the device far from midnight, where "tomorrow" changes its meaning. */
function getMiddayTimeZone() {
  const hoursWestOfUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursWestOfUtc >= 0 ? '+' : ''}${hoursWestOfUtc}`;
}

/** `app` is a fresh install after onboarding. `assistant` is paired with it. */
export const test = base.extend<{ app: AppDriver }, { appServer: AppServer }>({
  // Wide enough to show the control panel beside the 390x844 app.
  viewport: { width: 800, height: 844 },
  locale: 'en-US',
  timezoneId: getMiddayTimeZone(),

  appServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
    async ({}, provide) =>
      provideService(await startAppServer(EXPORT_FLAGS), provide),
    { scope: 'worker', timeout: EXPORT_TIMEOUT_MS },
  ],
  server: [
    async ({ appServer }, provide) => {
      const server = await startIsolatedServer({
        CORS_ORIGINS: JSON.stringify([appServer.url]),
      });
      await provideService(server, provide);
    },
    { scope: 'worker' },
  ],

  async app({ appServer, context, page, server }, provide) {
    const consoleErrors: string[] = [];
    context.on('weberror', (webError) =>
      consoleErrors.push(String(webError.error().stack)),
    );
    context.on('console', (message) => {
      if (message.type() === 'error')
        consoleErrors.push(`${message.text()} (${message.location().url})`);
    });
    const app = createAppDriver(page);
    await page.goto(`${appServer.url}/?server=${server.url}`);
    await app.completeOnboarding();

    await provide(app);

    // A development build connects to Metro, which a static export does not have.
    const metroSocketUrl = `${appServer.url.replace('http', 'ws')}/`;
    expect(
      consoleErrors.filter((text) => !text.includes(metroSocketUrl)),
    ).toEqual([]);
  },

  async assistant({ app, server }, provide) {
    const assistant = await signInThroughBrowser(app, server.mcpUrl, 'Allow');
    await app.pressButton('Done');
    await expect(app.getButton('Revoke Claude')).toBeVisible();
    await app.goBack();
    await app.goBack();
    await provide(assistant);
    await assistant.close();
  },
});
