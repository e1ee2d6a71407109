import { syncWithServer } from '~/features/sync/syncWithServer';
import { removeUnreadableBackups } from '~/state/persistedStore';
import type { Runtime } from '~/state/runtime';

async function deleteLocalData(runtime: Runtime): Promise<void> {
  const { alarmScheduler } = runtime.services;
  for (const { id } of await alarmScheduler.list()) {
    await alarmScheduler.cancel(id);
  }
  runtime.alarmStore.setState({
    alarms: [],
    commandResults: [],
    hasUnreadableAlarms: false,
    unreadableSystemAlarmIds: [],
  });
  runtime.activityStore.setState({ events: [] });
  runtime.connectionStore.setState({
    connections: [],
    needsReconnection: false,
  });
  removeUnreadableBackups(runtime.services);
}

/**
 * Resolves once the local data is deleted, and rejects if an alarm could not be
 * cancelled. `isDeletionPending` stays true until a sync deletes the server's data.
 */
export async function deleteAllData(runtime: Runtime): Promise<void> {
  runtime.alarmStore.setState({ isDeletionPending: true });
  try {
    await runtime.alarmQueue.run(() => deleteLocalData(runtime));
  } finally {
    void syncWithServer(runtime);
  }
}
