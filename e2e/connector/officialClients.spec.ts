import type { OAuthClientProvider } from '@modelcontextprotocol/client';

import { createAuthProvider } from '~dev/mcp/authProvider';
import type { ToolResult } from '~dev/mcp/toolResult';

import { expect, test as base } from './fixtures';
import { OFFICIAL_CLIENTS } from './officialClients';
import { enterDeviceCode } from './signInPage';

type OfficialClient = (typeof OFFICIAL_CLIENTS)[number];
type Session = ReturnType<OfficialClient['createSession']>;
type Fixtures = {
  officialClient: OfficialClient;
  authProvider: OAuthClientProvider;
  session: Session;
};

const test = base.extend<Fixtures>({
  officialClient: [OFFICIAL_CLIENTS[0], { option: true }],

  async authProvider({ page, device, redirectListener }, provide) {
    await provide(
      createAuthProvider({
        name: 'Claude',
        redirectUrl: redirectListener.url,
        async onAuthorizationUrl(url) {
          await page.goto(url.href);
          await device.allowPairing(await enterDeviceCode(page, device));
        },
      }),
    );
  },

  async session(
    { officialClient, server, authProvider, redirectListener },
    provide,
  ) {
    const mcpUrl = new URL(server.mcpUrl);
    const signInSession = officialClient.createSession(mcpUrl, authProvider);
    await expect(signInSession.connect()).rejects.toThrow('Unauthorized');
    await signInSession.finishAuth(await redirectListener.parameters);

    const session = officialClient.createSession(mcpUrl, authProvider);
    await session.connect();
    // The client validates results against the output schemas that it has listed.
    await session.client.listTools();
    await provide(session);
    await session.client.close();
  },
});

async function callTool(
  session: Session,
  toolName: string,
  toolArguments = {},
) {
  const result = await session.client.callTool({
    name: toolName,
    arguments: toolArguments,
  });
  return result.structuredContent as ToolResult;
}

for (const officialClient of OFFICIAL_CLIENTS) {
  const { name, expectedVersion } = officialClient;

  test.describe(name, () => {
    test.use({ officialClient });

    test(`signs in through the page and calls every tool at ${expectedVersion}`, async ({
      session,
      device,
    }) => {
      await device.connectSocket();

      const created = await callTool(session, 'create_alarm', {
        time: '07:00',
        repeat_days: ['mon', 'fri'],
      });
      const target = { alarm_id: created.alarm?.id };
      const updated = await callTool(session, 'update_alarm', {
        ...target,
        time: '07:30',
      });
      const status = await callTool(session, 'get_alarm_status', target);
      const listed = await callTool(session, 'list_alarms');
      const cancelled = await callTool(session, 'cancel_alarm', target);

      expect(session.transport.protocolVersion).toBe(expectedVersion);
      expect([created, updated, status, listed, cancelled]).toMatchObject([
        { status: 'set', alarm: { time: '07:00' } },
        { status: 'set', alarm: { time: '07:30' } },
        { status: 'set' },
        { alarms: [{ time: '07:30' }] },
        { status: 'cancelled' },
      ]);
    });

    test('reads the reason of a failed call', async ({ session }) => {
      expect(
        await callTool(session, 'create_alarm', { time: '25:00' }),
      ).toMatchObject({ status: 'failed', reason: 'invalid_arguments' });
    });

    test('refreshes a rejected access token during parallel calls', async ({
      session,
      authProvider,
    }) => {
      const tokens = (await authProvider.tokens())!;
      await authProvider.saveTokens({ ...tokens, access_token: 'rejected' });

      const results = await Promise.all(
        Array.from({ length: 3 }, () => callTool(session, 'list_alarms')),
      );

      expect(results.map((result) => result.alarms)).toEqual([[], [], []]);
    });
  });
}
