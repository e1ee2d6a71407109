import type { AlarmSettings } from '~/domain/alarm';
import type { PermissionStatus, Unsubscribe } from '~/services/types';

export type SystemAlarm = {
  /** Lowercase UUID. */
  id: string;
  ringingSince: number | null;
  snoozedUntil: number | null;
};

/** A field is null on a platform that cannot measure it. */
export type SchedulerDiagnostics = {
  canUseFullScreen: boolean | null;
  /** From 0 to 1. */
  alarmVolume: number | null;
};

export type SettingsPage =
  'alarms' | 'app' | 'fullScreen' | 'notifications' | 'sound';

/** The operating system's alarm framework. */
export interface AlarmScheduler {
  /** Never prompts. */
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Resolves only after the system accepted the alarm. */
  schedule(systemAlarmId: string, settings: AlarmSettings): Promise<void>;
  /** Also ends the alarm's ringing or snooze. Resolves for an unknown id. */
  cancel(systemAlarmId: string): Promise<void>;
  /** A one-off alarm is listed until it has rung and is neither ringing nor snoozed. */
  list(): Promise<SystemAlarm[]>;
  /** Ends the ringing or snooze. A repeating alarm stays scheduled. */
  stop(systemAlarmId: string): Promise<void>;
  snooze(systemAlarmId: string, minutes: number): Promise<void>;
  /** Fires when an alarm starts ringing, is stopped or is snoozed. */
  onChange(listener: () => void): Unsubscribe;
  getDiagnostics(): Promise<SchedulerDiagnostics>;
  openSettings(page: SettingsPage): Promise<void>;
}
