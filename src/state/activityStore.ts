import { ACTIVITY_ACTIONS, type ActivityEvent } from '~/domain/activity';
import { isAlarmSettings, isFailReason } from '~/state/alarmGuards';
import {
  isArrayOf,
  isNullOr,
  isNumber,
  isObjectOf,
  isOneOf,
  isString,
} from '~/state/guards';
import type { StoreDefinition } from '~/state/persistedStore';

export type ActivityState = {
  /** Newest first. */
  events: ActivityEvent[];
};

const isActivityEvent = isObjectOf<ActivityEvent>({
  id: isString,
  occurredAt: isNumber,
  actor: isOneOf(['user', 'assistant', 'system']),
  assistantName: isNullOr(isString),
  action: isOneOf(ACTIVITY_ACTIONS),
  alarmId: isString,
  settings: isAlarmSettings,
  failReason: isNullOr(isFailReason),
});

export const activityStoreDefinition: StoreDefinition<ActivityState> = {
  key: 'activity',
  version: 1,
  initialState: { events: [] },
  isValid: isObjectOf<ActivityState>({ events: isArrayOf(isActivityEvent) }),
};
