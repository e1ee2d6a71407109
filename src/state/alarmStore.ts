import type { Alarm, FailReason } from '~/domain/alarm';
import { isAlarm, isFailReason } from '~/state/alarmGuards';
import {
  isArrayOf,
  isBoolean,
  isNullOr,
  isNumber,
  isObjectOf,
  isString,
} from '~/state/guards';
import type { StoreDefinition } from '~/state/persistedStore';

export type CommandResult = {
  commandId: string;
  revision: number;
  alarm: Alarm | null;
  failReason: FailReason | null;
  limit: number;
};

/** Everything that must change in one write with the alarms. */
export type AlarmState = {
  alarms: Alarm[];
  /** Increases with every change to the assistants' alarms. */
  revision: number;
  /** Results that the server has not acknowledged, oldest first. */
  commandResults: CommandResult[];
  /** Stored with the alarms, so that losing them also ends the connections that know them. */
  deviceId: string | null;
  isDeletionPending: boolean;
  /** True until the user discards the alarms that could not be read. */
  hasUnreadableAlarms: boolean;
  /** Their system alarms, which keep ringing. Null until reconciliation has listed them. */
  unreadableSystemAlarmIds: string[] | null;
};

const initialState: AlarmState = {
  alarms: [],
  revision: 0,
  commandResults: [],
  deviceId: null,
  isDeletionPending: false,
  hasUnreadableAlarms: false,
  unreadableSystemAlarmIds: [],
};

const isCommandResult = isObjectOf<CommandResult>({
  commandId: isString,
  revision: isNumber,
  alarm: isNullOr(isAlarm),
  failReason: isNullOr(isFailReason),
  limit: isNumber,
});

export const alarmStoreDefinition: StoreDefinition<AlarmState> = {
  key: 'alarms',
  version: 1,
  initialState,
  recoveryState: {
    ...initialState,
    hasUnreadableAlarms: true,
    unreadableSystemAlarmIds: null,
  },
  isValid: isObjectOf<AlarmState>({
    alarms: isArrayOf(isAlarm),
    revision: isNumber,
    commandResults: isArrayOf(isCommandResult),
    deviceId: isNullOr(isString),
    isDeletionPending: isBoolean,
    hasUnreadableAlarms: isBoolean,
    unreadableSystemAlarmIds: isNullOr(isArrayOf(isString)),
  }),
};
