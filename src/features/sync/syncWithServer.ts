import { reconcileAlarms } from '~/features/alarms/reconcileAlarms';
import { fetchConnections } from '~/features/connections/connectionList';
import { sendAlarmSnapshot } from '~/features/sync/alarmSnapshot';
import { executeServerCall } from '~/features/sync/callServer';
import { confirmCommands, pullCommands } from '~/features/sync/commandSync';
import { sendDeviceUpdate } from '~/features/sync/deviceUpdate';
import { reportServerError } from '~/features/sync/reportServerError';
import type { Runtime } from '~/state/runtime';

async function exchangeState(runtime: Runtime): Promise<void> {
  try {
    await executeServerCall(runtime, async (deviceSecret) => {
      await pullCommands(runtime, deviceSecret);
      await confirmCommands(runtime, deviceSecret);
      await sendAlarmSnapshot(runtime, deviceSecret);
      await sendDeviceUpdate(runtime, deviceSecret);
      await fetchConnections(runtime, deviceSecret);
    });
  } catch (error) {
    runtime.syncStore.setState({ serverStatus: 'unreachable' });
    reportServerError(runtime, error);
  }
}

/** A call during an exchange queues one more. Never rejects. */
export function enqueueExchange(runtime: Runtime): Promise<void> {
  return runtime.serverQueue.runCoalesced('sync', () => exchangeState(runtime));
}

/**
 * Reconciles the alarms, which needs no network, and then exchanges state with
 * the server. Never rejects.
 */
export async function syncWithServer(runtime: Runtime): Promise<void> {
  await reconcileAlarms(runtime);
  await enqueueExchange(runtime);
}
