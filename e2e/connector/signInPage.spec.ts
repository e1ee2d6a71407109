import { expect, test } from './fixtures';
import { enterDeviceCode, submitCode } from './signInPage';

test.beforeEach(async ({ page, server, clientId, redirectListener }) => {
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: clientId,
    redirect_uri: redirectListener.url,
    code_challenge: 'c'.repeat(43),
    code_challenge_method: 'S256',
  });
  await page.goto(`${server.url}/oauth/authorize?${query}`);
});

test('keeps a wrong code in the focused field for correction', async ({
  page,
}) => {
  await submitCode(page, 'maple oter candle river');

  await expect(page.getByRole('alert')).toContainText('4 attempts left');
  await expect(page.getByLabel('Four words')).toHaveValue(
    'maple oter candle river',
  );
  await expect(page.getByLabel('Four words')).toBeFocused();
});

test('returns access_denied to the client after Deny', async ({
  page,
  device,
  redirectListener,
}) => {
  await device.denyPairing(await enterDeviceCode(page, device));

  expect((await redirectListener.parameters).get('error')).toBe(
    'access_denied',
  );
});

test('shows expiry when the app replaces the pairing session', async ({
  page,
  device,
}) => {
  await enterDeviceCode(page, device);

  await device.createPairing();

  await expect(page.getByRole('heading')).toHaveText('This sign-in expired');
});

test('continues when the browser reopens a page that it discarded before Allow', async ({
  context,
  page,
  device,
  redirectListener,
}) => {
  const pairingId = await enterDeviceCode(page, device);
  const pageUrl = page.url();
  await page.close();
  await device.allowPairing(pairingId);

  const reopenedPage = await context.newPage();
  await reopenedPage.goto(pageUrl, { waitUntil: 'commit' });

  expect((await redirectListener.parameters).has('code')).toBe(true);
});

test('continues after a network interruption', async ({
  context,
  page,
  device,
  redirectListener,
}) => {
  const pairingId = await enterDeviceCode(page, device);
  await page.waitForLoadState();
  await context.setOffline(true);
  await expect(page.getByRole('status')).toContainText('Trying again');
  await device.allowPairing(pairingId);

  await context.setOffline(false);

  expect((await redirectListener.parameters).has('code')).toBe(true);
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('continues after Allow', async ({ page, device, redirectListener }) => {
    await device.allowPairing(await enterDeviceCode(page, device));

    expect((await redirectListener.parameters).has('code')).toBe(true);
  });
});
