import {
  type RedirectListener,
  startRedirectListener,
} from '~dev/mcp/redirectListener';

import { test as base } from '../fixtures/server';
import { startBearerProxy } from './bearerProxy';

export { expect } from '@playwright/test';

type Fixtures = {
  /** A public client whose redirect URI is /callback on any loopback port. */
  clientId: string;
  redirectListener: RedirectListener;
  authenticatedMcpUrl: string;
};

export const test = base.extend<Fixtures>({
  async clientId({ server, request }, provide) {
    const response = await request.post(`${server.url}/oauth/register`, {
      data: {
        client_name: 'Claude',
        redirect_uris: ['http://127.0.0.1/callback'],
        token_endpoint_auth_method: 'none',
      },
    });
    await provide((await response.json()).client_id);
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  async redirectListener({}, provide) {
    const listener = await startRedirectListener();
    await provide(listener);
    listener.close();
  },

  async authenticatedMcpUrl({ server, assistant }, provide) {
    const proxy = await startBearerProxy(
      server.mcpUrl,
      await assistant.getAccessToken(),
    );
    await provide(proxy.url);
    proxy.stop();
  },
});
