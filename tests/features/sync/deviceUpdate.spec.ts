import { syncWithServer } from '~/features/sync/syncWithServer';
import { NetworkError } from '~/services/api/errors';
import { createTestRuntime } from '~tests/support/testRuntime';

it('reports a return to the previous time zone after a lost response', async () => {
  const runtime = createTestRuntime();
  const { apiClient, clock, server } = runtime.services;
  await syncWithServer(runtime);
  jest
    .spyOn(apiClient, 'updateDevice')
    .mockImplementationOnce(async (secret, update) => {
      await server.apiClient.updateDevice(secret, update);
      throw new NetworkError();
    });
  clock.setTimeZone('America/Chicago');
  await syncWithServer(runtime);

  clock.setTimeZone('America/New_York');
  await syncWithServer(runtime);

  expect(server.getDevice().settings.timeZone).toBe('America/New_York');
});
