import { type Assistant, connectAssistant } from '~dev/mcp/assistant';
import type { ScriptedDevice } from '~dev/stack/scriptedDevice';

// Never requested: signInOverHttp() only reads it from the Location header.
const REDIRECT_URL = 'http://127.0.0.1/callback';

async function fetchRedirectTarget(
  url: URL | string,
  options: RequestInit = {},
): Promise<URL> {
  const response = await fetch(url, { ...options, redirect: 'manual' });
  await response.body?.cancel();
  const location = response.headers.get('Location');
  if (!location) {
    throw new Error(
      `expected a redirect from ${url}, got status ${response.status}`,
    );
  }
  return new URL(location, url);
}

async function fetchCookies(url: URL): Promise<string> {
  const response = await fetch(url);
  await response.body?.cancel();
  return response.headers
    .getSetCookie()
    .map((cookie) => cookie.split(';')[0])
    .join('; ');
}

/** Sends the requests of the sign-in page and allows them on `device`. Returns the final redirect. */
export async function signInOverHttp(
  authorizationUrl: URL | string,
  device: ScriptedDevice,
): Promise<URL> {
  const pairing = await device.createPairing();
  const pageUrl = await fetchRedirectTarget(authorizationUrl);
  const headers = { Cookie: await fetchCookies(pageUrl) };
  const body = new URLSearchParams({ code: pairing.codeWords.join(' ') });
  await fetchRedirectTarget(pageUrl, { method: 'POST', headers, body });
  await device.allowPairing(pairing.id);
  return fetchRedirectTarget(`${pageUrl}/continue`, { headers });
}

export function pairAssistant(
  mcpUrl: string,
  device: ScriptedDevice,
  name = 'Claude',
): Promise<Assistant> {
  return connectAssistant({
    mcpUrl,
    name,
    redirectUrl: REDIRECT_URL,
    signIn: async (url) => (await signInOverHttp(url, device)).searchParams,
  });
}
