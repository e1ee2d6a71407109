import { saveConnections } from '~/features/connections/connectionList';
import { ignoreStatus } from '~/services/api/errors';
import type { Runtime } from '~/state/runtime';

const DEVICE_SECRET_KEY = 'deviceSecret';

async function deleteRegistration(
  runtime: Runtime,
  deviceSecret: string | null,
): Promise<void> {
  const { alarmStore, connectionStore, services, syncStore } = runtime;
  const { deviceId, isDeletionPending } = alarmStore.getState();

  const isReinstall = deviceSecret !== null && deviceId === null;
  const hasConnections = connectionStore.getState().connections.length > 0;
  if ((isReinstall || hasConnections) && !isDeletionPending)
    connectionStore.setState({ needsReconnection: true });
  alarmStore.setState({ deviceId: null, commandResults: [] });
  syncStore.setState({
    deviceSecret: null,
    sentDeviceUpdate: null,
    sentRevision: null,
  });
  await saveConnections(runtime, []);

  if (deviceSecret !== null) {
    // 401 means that the server has already deleted the device.
    await ignoreStatus(401, services.apiClient.deleteData(deviceSecret));
    await services.secureStorage.removeItem(DEVICE_SECRET_KEY);
  }
  alarmStore.setState({ isDeletionPending: false });
}

/** Deletes the previous registration, if there is one, and returns a new device secret. */
export async function registerDevice(
  runtime: Runtime,
  previousSecret: string | null,
): Promise<string> {
  const { apiClient, clock, config, secureStorage } = runtime.services;
  await deleteRegistration(runtime, previousSecret);

  const { deviceId, deviceSecret } = await apiClient.registerDevice({
    platform: config.platform,
    timeZone: clock.getNow().timeZone,
  });
  await secureStorage.setItem(DEVICE_SECRET_KEY, deviceSecret);
  runtime.alarmStore.setState({ deviceId });
  runtime.syncStore.setState({ deviceSecret });
  return deviceSecret;
}

/**
 * Registers again unless both the secret and the device id are present: a
 * reinstall keeps only the secret, and a restored backup only the id.
 */
export async function getDeviceSecret(runtime: Runtime): Promise<string> {
  const deviceSecret =
    await runtime.services.secureStorage.getItem(DEVICE_SECRET_KEY);
  const { deviceId, isDeletionPending } = runtime.alarmStore.getState();
  if (deviceSecret === null || deviceId === null || isDeletionPending) {
    return registerDevice(runtime, deviceSecret);
  }
  runtime.syncStore.setState({ deviceSecret });
  return deviceSecret;
}
