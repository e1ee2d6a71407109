import { saveConnections } from '~/features/connections/connectionList';
import { callServer } from '~/features/sync/callServer';
import { ignoreStatus } from '~/services/api/errors';
import type { Runtime } from '~/state/runtime';

/** Rejects, and keeps the connection listed, unless the server has ended it. */
export function revokeConnection(
  runtime: Runtime,
  connectionId: string,
): Promise<void> {
  return callServer(runtime, async (deviceSecret) => {
    await ignoreStatus(
      404,
      runtime.services.apiClient.revokeConnection(deviceSecret, connectionId),
    );
    const { connections } = runtime.connectionStore.getState();
    await saveConnections(
      runtime,
      connections.filter(({ id }) => id !== connectionId),
    );
  });
}
