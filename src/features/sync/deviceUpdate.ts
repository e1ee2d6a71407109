import { shallow } from 'zustand/vanilla/shallow';

import type { DeviceUpdate } from '~/services/api/types';
import type { Runtime } from '~/state/runtime';

/** Sends the time zone and push settings once per launch and whenever they change. */
export async function sendDeviceUpdate(
  { services, syncStore }: Runtime,
  deviceSecret: string,
): Promise<void> {
  const { pushToken, sentDeviceUpdate } = syncStore.getState();
  const update: DeviceUpdate = {
    timeZone: services.clock.getNow().timeZone,
    notificationsAllowed:
      (await services.notifier.getPermission()) === 'granted',
    pushToken: pushToken?.value,
    pushEnvironment: pushToken?.environment,
  };
  if (shallow(update, sentDeviceUpdate)) return;

  // The server's values are unknown if the response is lost.
  syncStore.setState({ sentDeviceUpdate: null });
  const { pushEnabled } = await services.apiClient.updateDevice(
    deviceSecret,
    update,
  );
  syncStore.setState({ sentDeviceUpdate: update, isPushEnabled: pushEnabled });
}
