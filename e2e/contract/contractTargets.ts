import { type ApiClient, createApiClient } from '~/services/api/apiClient';
import { createFakeClock } from '~dev/fakes/fakeClock';
import { createFakeRandom } from '~dev/fakes/fakeRandom';
import { pairAssistant } from '~dev/mcp/httpSignIn';
import { createInMemoryServer } from '~dev/server/inMemoryServer';
import { registerScriptedDevice } from '~dev/stack/scriptedDevice';

import { expect } from '../fixtures/server';

/** A server with one registered device and one connected assistant, named Claude. */
export type ContractTarget = {
  apiClient: ApiClient;
  secret: string;
  /** Resolves once a create for every Monday at `hour`:00 is queued. */
  requestAlarm(hour: number): Promise<void>;
  /** Returns the labels of the set alarms that the assistant can list. */
  listSetLabels(): Promise<string[]>;
  stop(): Promise<void>;
};

export async function startInMemoryTarget(): Promise<ContractTarget> {
  const server = createInMemoryServer(createFakeClock(), createFakeRandom());
  const { deviceSecret } = await server.apiClient.registerDevice({
    platform: 'ios',
    timeZone: 'Europe/Berlin',
  });
  const connection = server.addConnection('Claude');

  return {
    apiClient: server.apiClient,
    secret: deviceSecret,
    async requestAlarm(hour) {
      server.enqueueCommand({
        connectionId: connection.id,
        op: 'create',
        payload: {
          hour,
          minute: 0,
          date: null,
          repeatDays: [1],
          kind: 'wake',
          label: '',
          enabled: true,
        },
      });
    },
    listSetLabels: async () =>
      server
        .getDevice()
        .alarms.filter(({ status }) => status === 'set')
        .map(({ label }) => label),
    stop: () => Promise.resolve(),
  };
}

export async function startRealTarget(server: {
  url: string;
  mcpUrl: string;
}): Promise<ContractTarget> {
  const device = await registerScriptedDevice(server.url);
  const assistant = await pairAssistant(server.mcpUrl, device, 'Claude');
  const toolCalls: Promise<unknown>[] = [];

  async function listAlarms() {
    const { alarms } = await assistant.callTool('list_alarms', {});
    return alarms as { label: string; status: string }[];
  }

  return {
    apiClient: createApiClient(server.url),
    secret: device.secret,
    async requestAlarm(hour) {
      // The call waits for a confirmation, and is aborted by stop() if none comes.
      const toolCall = assistant.callTool('create_alarm', {
        time: `${hour}:00`,
        repeat_days: ['mon'],
      });
      toolCalls.push(Promise.allSettled([toolCall]));
      await expect.poll(listAlarms).toHaveLength(toolCalls.length);
    },
    listSetLabels: async () =>
      (await listAlarms())
        .filter(({ status }) => status === 'set')
        .map(({ label }) => label),
    async stop() {
      await assistant.close();
      await Promise.all(toolCalls);
    },
  };
}
