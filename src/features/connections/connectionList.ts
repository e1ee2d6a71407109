import type { Connection } from '~/domain/connection';
import { detachAlarms } from '~/features/alarms/alarmRepository';
import type { Runtime } from '~/state/runtime';

/** Stores `connections` and removes the source from the alarms of any other connection. */
export async function saveConnections(
  runtime: Runtime,
  connections: Connection[],
): Promise<void> {
  const connectionIds = connections.map(({ id }) => id);
  await runtime.alarmQueue.run(() => detachAlarms(runtime, connectionIds));

  const { needsReconnection } = runtime.connectionStore.getState();
  runtime.connectionStore.setState({
    connections,
    needsReconnection: needsReconnection && connections.length === 0,
  });
}

export async function fetchConnections(
  runtime: Runtime,
  deviceSecret: string,
): Promise<void> {
  const connections =
    await runtime.services.apiClient.listConnections(deviceSecret);
  await saveConnections(
    runtime,
    connections.map(({ id, assistantName, pairedAt, lastSeenAt }) => ({
      id,
      assistantName,
      pairedAt: Date.parse(pairedAt),
      lastSeenAt: Date.parse(lastSeenAt),
    })),
  );
}
