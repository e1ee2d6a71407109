import { useStore } from 'zustand';

import { requestAlarmPermission } from '~/features/alarms/requestAlarmPermission';
import { useErrorHandler } from '~/hooks/useErrorHandler';
import { useRuntime } from '~/hooks/useRuntime';
import type { PermissionStatus } from '~/services/types';

type AlarmPermission = {
  /** Null until it is first read. */
  permission: PermissionStatus | null;
  /** Shows the system prompt and resolves to whether the permission is granted. */
  requestPermission: () => Promise<boolean>;
  openSettings: () => Promise<void>;
};

export function useAlarmPermission(): AlarmPermission {
  const runtime = useRuntime();
  const permission = useStore(
    runtime.systemStore,
    (state) => state.alarmPermission,
  );
  const handleError = useErrorHandler(
    "That didn't work. Allow alarms for Bellwren in your phone's Settings.",
  );

  async function requestPermission(): Promise<boolean> {
    return (
      (await requestAlarmPermission(runtime).catch(handleError)) === 'granted'
    );
  }

  function openSettings(): Promise<void> {
    return runtime.services.alarmScheduler
      .openSettings('alarms')
      .catch(handleError);
  }

  return { permission, requestPermission, openSettings };
}
