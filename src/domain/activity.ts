import type { AlarmSettings, FailReason } from '~/domain/alarm';

export const MAX_ACTIVITY_EVENT_COUNT = 200;
export const ACTIVITY_ACTIONS = [
  'create',
  'update',
  'enable',
  'disable',
  'cancel',
  'restore',
] as const;

export type ActivityAction = (typeof ACTIVITY_ACTIONS)[number];

export type ActivityEvent = {
  id: string;
  occurredAt: number;
  /** `system` records that reconciliation could not keep an alarm set. */
  actor: 'user' | 'assistant' | 'system';
  assistantName: string | null;
  action: ActivityAction;
  alarmId: string;
  /** The alarm after the action, or as it was if the action failed or removed it. */
  settings: AlarmSettings;
  failReason: FailReason | null;
};
