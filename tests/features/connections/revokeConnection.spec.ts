import { revokeConnection } from '~/features/connections/revokeConnection';
import { NetworkError } from '~/services/api/errors';
import {
  addAssistantAlarm,
  connectAssistant,
  createTestRuntime,
  getAlarms,
} from '~tests/support/testRuntime';

it('removes only the revoked connection', async () => {
  const runtime = createTestRuntime();
  const connectionId = await connectAssistant(runtime, 'Claude');
  await connectAssistant(runtime, 'ChatGPT');

  await revokeConnection(runtime, connectionId);

  expect(runtime.connectionStore.getState().connections).toMatchObject([
    { assistantName: 'ChatGPT' },
  ]);
});

it('keeps its alarms set, without a source', async () => {
  const runtime = createTestRuntime();
  const connectionId = await connectAssistant(runtime);
  await addAssistantAlarm(runtime, connectionId);

  await revokeConnection(runtime, connectionId);

  expect(getAlarms(runtime)).toMatchObject([
    { status: 'set', connectionId: null, assistantName: null },
  ]);
});

it('keeps the connection listed when the server is unreachable', async () => {
  const runtime = createTestRuntime();
  const connectionId = await connectAssistant(runtime);
  runtime.services.network.setAirplaneMode(true);

  await expect(revokeConnection(runtime, connectionId)).rejects.toThrow(
    NetworkError,
  );

  expect(runtime.connectionStore.getState().connections).toHaveLength(1);
});
