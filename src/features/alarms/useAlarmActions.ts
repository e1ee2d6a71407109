import { useNavigation } from '@react-navigation/native';

import { playHaptic } from '~/components/haptics';
import type { Action } from '~/components/TextButton';
import { showToast } from '~/components/toast/showToast';
import type { Alarm, AlarmChanges, FailReason } from '~/domain/alarm';
import type { AlarmResult } from '~/features/alarms/alarmOperation';
import { cancelAlarm } from '~/features/alarms/cancelAlarm';
import {
  CANCEL_FAILURE_TEXT,
  FAIL_REASON_TEXT,
} from '~/features/alarms/failReasonText';
import { restoreAlarm } from '~/features/alarms/restoreAlarm';
import { updateAlarm } from '~/features/alarms/updateAlarm';
import { useAlarmPermission } from '~/features/alarms/useAlarmPermission';
import { STORAGE_FAILURE_TEXT, useErrorHandler } from '~/hooks/useErrorHandler';
import { useRuntime } from '~/hooks/useRuntime';

/** Each action resolves to whether it succeeded, and shows a toast if it did not. */
type AlarmActions = {
  saveChanges: (changes: AlarmChanges) => Promise<boolean>;
  deleteAlarm: () => Promise<boolean>;
};

export function useAlarmActions(alarm: Alarm): AlarmActions {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const handleStorageError = useErrorHandler(STORAGE_FAILURE_TEXT);
  const { permission, requestPermission, openSettings } = useAlarmPermission();

  const fixActions: Partial<Record<FailReason, Action>> = {
    limit_reached: {
      label: 'Upgrade',
      onPress: () => navigation.navigate('Upgrade'),
    },
    permission_denied: { label: 'Open Settings', onPress: openSettings },
  };

  async function handleResult(
    result: Promise<AlarmResult>,
    failureText?: string,
  ): Promise<boolean> {
    try {
      const { failReason } = await result;
      if (!failReason) return true;

      playHaptic('error');
      showToast({
        type: 'error',
        message: failureText ?? FAIL_REASON_TEXT[failReason],
        action: fixActions[failReason],
      });
    } catch (error) {
      handleStorageError(error);
    }
    return false;
  }

  async function saveChanges(changes: AlarmChanges): Promise<boolean> {
    const isEnabled = changes.enabled ?? alarm.enabled;
    if (isEnabled && permission === 'undetermined') await requestPermission();
    return handleResult(
      updateAlarm(runtime, alarm.id, changes),
      isEnabled ? undefined : CANCEL_FAILURE_TEXT,
    );
  }

  function undoDeletion(): Promise<boolean> {
    return handleResult(restoreAlarm(runtime, alarm));
  }

  async function deleteAlarm(): Promise<boolean> {
    const isDeleted = await handleResult(
      cancelAlarm(runtime, alarm.id),
      CANCEL_FAILURE_TEXT,
    );
    if (isDeleted) {
      showToast({
        message: 'Alarm deleted',
        action: { label: 'Undo', onPress: undoDeletion },
      });
    }
    return isDeleted;
  }

  return { saveChanges, deleteAlarm };
}
