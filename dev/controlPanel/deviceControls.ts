import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ResultNotification } from '~/services/notifier';
import type { PermissionStatus } from '~/services/types';
import type { PreviewServices } from '~dev/preview/previewServices';

const POLL_INTERVAL_MS = 250;

export type DeviceState = {
  alarmPermission: PermissionStatus;
  notificationPermission: PermissionStatus;
  isAirplaneMode: boolean;
  isSubscribed: boolean;
  isForeground: boolean;
  systemAlarmCount: number;
  lastNotification: ResultNotification | null;
};

export type DeviceControls = {
  store: StoreApi<DeviceState>;
  updateDevice(changes: Partial<DeviceState>): void;
};

const INITIAL_STATE: DeviceState = {
  alarmPermission: 'undetermined',
  notificationPermission: 'undetermined',
  isAirplaneMode: false,
  isSubscribed: false,
  isForeground: true,
  systemAlarmCount: 0,
  lastNotification: null,
};

const SETTINGS_DIALOG = {
  title: 'Phone settings',
  message: 'Allow alarms and notifications for Bellwren?',
  confirmLabel: 'Allow',
  cancelLabel: 'Cancel',
};

/** Rings due alarms, and keeps the state of the fakes across page reloads. */
export function startDeviceControls(services: PreviewServices): DeviceControls {
  const { alarmScheduler, billing, lifecycle, network, notifier } = services;
  const store = createStore<DeviceState>()(
    persist(() => INITIAL_STATE, { name: 'fake-device' }),
  );

  function updateDevice(changes: Partial<DeviceState>): void {
    store.setState(changes);
    if (changes.alarmPermission)
      alarmScheduler.setPermission(changes.alarmPermission);
    if (changes.notificationPermission)
      notifier.setPermission(changes.notificationPermission);
    if (changes.isAirplaneMode !== undefined)
      network.setAirplaneMode(changes.isAirplaneMode);
    if (changes.isSubscribed !== undefined)
      billing.setSubscribed(changes.isSubscribed);
    // On a device, a settings change ends with the user returning to the app.
    lifecycle.setForeground(store.getState().isForeground);
  }

  async function pollFakes(): Promise<void> {
    alarmScheduler.ringDueAlarms();
    store.setState({
      alarmPermission: await alarmScheduler.getPermission(),
      notificationPermission: await notifier.getPermission(),
      isSubscribed: (await billing.getEntitlement()).isPro,
      systemAlarmCount: alarmScheduler.getScheduledAlarms().length,
      lastNotification: notifier.postedNotifications.at(-1) ?? null,
    });
  }

  alarmScheduler.openSettings = async () => {
    if (!(await services.dialog.confirm(SETTINGS_DIALOG))) return;
    updateDevice({
      alarmPermission: 'granted',
      notificationPermission: 'granted',
    });
  };

  updateDevice(store.getState());
  setInterval(pollFakes, POLL_INTERVAL_MS);
  return { store, updateDevice };
}
