import { formatCount } from '~/domain/textFormat';
import type { DiagnosticCheck } from '~/features/diagnostics/diagnosticCheck';
import type { DeviceMeasurements } from '~/features/diagnostics/measureDevice';
import type { AppConfig } from '~/services';
import type { PermissionStatus } from '~/services/types';

const MIN_ALARM_VOLUME = 0.3;

export type MeasurementState = DeviceMeasurements | 'running' | 'error';

function checkAlarmPermission(permission: PermissionStatus): DiagnosticCheck {
  if (permission === 'granted') {
    return {
      status: 'passed',
      title: 'Alarms are allowed',
      detail: 'Bellwren can set system alarms.',
    };
  }
  return {
    status: 'failed',
    title: 'Alarms are off for this app',
    detail: 'Nothing rings until you allow them.',
    fix:
      permission === 'undetermined'
        ? { label: 'Allow alarms', action: 'requestAlarmPermission' }
        : { label: 'Open Settings', action: 'openAlarmSettings' },
  };
}

function checkSystemAlarms({
  failedAlarmCount,
  missingAlarmCount,
  setAlarmCount,
}: DeviceMeasurements): DiagnosticCheck {
  if (missingAlarmCount > 0) {
    return {
      status: 'failed',
      title: `${formatCount(missingAlarmCount, 'alarm')} missing from the system`,
      detail: "A missing alarm won't ring.",
      fix: { label: 'Set again', action: 'sync' },
    };
  }
  if (failedAlarmCount > 0) {
    return {
      status: 'failed',
      title: `${formatCount(failedAlarmCount, 'alarm')} couldn't be set`,
      detail: 'The alarm list shows why.',
      fix: { label: 'Review alarms', action: 'openAlarmList' },
    };
  }
  if (setAlarmCount === 0) {
    return {
      status: 'info',
      title: 'No alarms are set',
      detail: 'Ask for one and it is checked here.',
    };
  }
  return {
    status: 'passed',
    title: 'Every alarm is in the system',
    detail: `The phone confirmed ${formatCount(setAlarmCount, 'alarm')}.`,
  };
}

function checkAlarmVolume(alarmVolume: number): DiagnosticCheck {
  const title = `Alarm volume is ${Math.round(alarmVolume * 100)}%`;
  if (alarmVolume >= MIN_ALARM_VOLUME) {
    return {
      status: 'passed',
      title,
      detail: "It's separate from the media volume.",
    };
  }
  return {
    status: 'failed',
    title,
    detail: 'That may be too quiet to wake you.',
    fix: { label: 'Change volume', action: 'openSoundSettings' },
  };
}

function checkFullScreen(canUseFullScreen: boolean): DiagnosticCheck {
  if (canUseFullScreen) {
    return {
      status: 'passed',
      title: 'Full-screen alarms are allowed',
      detail: 'A ringing alarm can fill the lock screen.',
    };
  }
  return {
    status: 'warning',
    title: 'Full-screen alarms are off',
    detail: "A ringing alarm can't fill the lock screen.",
    fix: { label: 'Open Settings', action: 'openFullScreenSettings' },
  };
}

function checkNotificationPermission(
  permission: PermissionStatus,
  platform: AppConfig['platform'],
): DiagnosticCheck {
  if (permission === 'granted') {
    return {
      status: 'passed',
      title: 'Notifications are allowed',
      detail: "You're told when an assistant sets an alarm.",
    };
  }
  return {
    status: 'warning',
    title: 'Notifications are off',
    // Android shows a ringing alarm's controls through a notification.
    detail:
      platform === 'android'
        ? "You won't see Stop and Snooze when an alarm rings, or what your assistants set."
        : "You won't be told when an assistant's alarm is set or fails.",
    fix:
      permission === 'undetermined'
        ? {
            label: 'Allow notifications',
            action: 'requestNotificationPermission',
          }
        : { label: 'Open Settings', action: 'openNotificationSettings' },
  };
}

/** Omits each check whose value the platform cannot measure. */
export function buildDeviceChecks(
  measurements: MeasurementState,
  platform: AppConfig['platform'],
): DiagnosticCheck[] {
  if (measurements === 'running') {
    return [
      {
        status: 'running',
        title: 'Checking this phone',
        detail: 'Reading permissions and system alarms.',
      },
    ];
  }
  if (measurements === 'error') {
    return [
      {
        status: 'failed',
        title: "Couldn't check this phone",
        detail: "The system didn't answer.",
        fix: { label: 'Try again', action: 'sync' },
      },
    ];
  }
  const {
    alarmPermission,
    alarmVolume,
    canUseFullScreen,
    notificationPermission,
  } = measurements;
  return [
    checkAlarmPermission(alarmPermission),
    checkSystemAlarms(measurements),
    alarmVolume === null ? null : checkAlarmVolume(alarmVolume),
    canUseFullScreen === null ? null : checkFullScreen(canUseFullScreen),
    checkNotificationPermission(notificationPermission, platform),
  ].filter((check) => check !== null);
}
