import path from 'node:path';

import { signInOverHttp } from '~dev/mcp/httpSignIn';
import { startProcess } from '~dev/stack/managedProcess';
import { ROOT_DIRECTORY } from '~dev/stack/paths';
import { findFreePort, isPortListening } from '~dev/stack/ports';

import { expect, test } from './fixtures';

const SCENARIOS_BY_VERSION = {
  '2025-11-25': [
    'server-initialize',
    'ping',
    'tools-list',
    'dns-rebinding-protection',
  ],
  '2026-07-28': [
    'tools-list',
    'http-header-validation',
    'dns-rebinding-protection',
    'server-stateless',
    'caching',
  ],
};

function startConformance(
  command: string,
  options: Record<string, string | number>,
) {
  return startProcess({
    name: 'conformance',
    executable: path.join(ROOT_DIRECTORY, 'node_modules/.bin/conformance'),
    args: [
      command,
      ...Object.entries(options).map(([name, value]) => `--${name}=${value}`),
    ],
  });
}

for (const [version, scenarios] of Object.entries(SCENARIOS_BY_VERSION)) {
  for (const scenario of scenarios) {
    test(`passes the ${scenario} scenario at ${version}`, async ({
      authenticatedMcpUrl,
    }) => {
      const conformance = startConformance('server', {
        url: authenticatedMcpUrl,
        scenario,
        'spec-version': version,
        'expected-failures': path.join(__dirname, 'conformanceBaseline.yml'),
      });

      expect(await conformance.exited, conformance.getOutput()).toBe(0);
      // A skipped scenario also exits with 0.
      expect(conformance.getOutput()).toMatch(/Passed: [1-9]/);
    });
  }
}

test('passes the authorization server scenarios', async ({
  server,
  device,
  clientId,
  request,
}) => {
  const callbackPort = await findFreePort();
  const conformance = startConformance('authorization', {
    url: server.url,
    resource: server.mcpUrl,
    port: callbackPort,
    'client-id': clientId,
  });
  const findAuthorizationUrl = () =>
    conformance.getOutput().match(/http\S+\/oauth\/authorize\?\S+/)?.[0] ?? '';
  await conformance.waitUntilReady(
    () => findAuthorizationUrl() !== '' && isPortListening(callbackPort),
  );

  const redirectUrl = await signInOverHttp(findAuthorizationUrl(), device);
  await request.get(redirectUrl.href);

  expect(await conformance.exited, conformance.getOutput()).toBe(0);
});
