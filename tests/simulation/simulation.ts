import { setImmediate } from 'node:timers/promises';

import type { Alarm, AlarmSettings } from '~/domain/alarm';
import { isInPast } from '~/domain/schedule';
import { toWallTime } from '~/domain/zonedTime';
import type { SystemAlarm } from '~/services/alarmScheduler';
import { createFakeServices } from '~dev/fakes/fakeServices';
import type { CommandRecord } from '~dev/server/deviceRecord';
import {
  startAppProcess,
  type StepOutcome,
} from '~tests/simulation/appProcess';

const MAX_STEPS_TO_IDLE = 5000;

/** What was requested and reported for one alarm. Its unique label identifies its system alarms. */
export type AlarmModel = {
  id: string;
  label: string;
  connectionId: string | null;
  /** Null for a repeating alarm. */
  date: string | null;
  /** True once the app may treat the alarm as elapsed. */
  hasBeenDue: boolean;
  wasRemovalRequested: boolean;
  wasEnablingRequested: boolean;
  wasReportedSet: boolean;
  wasReportedDeleted: boolean;
};

export function selectItem<Item>(
  items: Item[],
  index: number,
): Item | undefined {
  return items[index % items.length];
}

function hasEnabledAlarm(alarms: Alarm[], alarmId: string) {
  return alarms.some(({ id, enabled }) => id === alarmId && enabled);
}

/** The device, the server and the model. All of them outlive the app process. */
export class Simulation {
  readonly services = createFakeServices();
  readonly delayedRequests: (() => unknown)[] = [];
  readonly alarmModels: AlarmModel[] = [];
  readonly commands: CommandRecord[] = [];
  readonly appliedCommandIds: string[] = [];
  readonly acceptedSettings = new Set<AlarmSettings>();
  /** The count of scheduled alarms and the limit, each time that count increased. */
  readonly admissions: { alarmCount: number; limit: number }[] = [];
  /** The system alarms that an alarm still had when it was stored as turned off. */
  readonly systemAlarmsAtDisabling: SystemAlarm[] = [];
  process = this.startProcess();

  get runtime() {
    return this.process.runtime;
  }

  get alarms() {
    return this.runtime.alarmStore.getState().alarms;
  }

  get device() {
    const { deviceId } = this.runtime.alarmStore.getState();
    return this.services.server.listDevices().find(({ id }) => id === deviceId);
  }

  getSystemAlarms(label: string) {
    return this.services.alarmScheduler
      .getScheduledAlarms()
      .filter(({ settings }) => settings.label === label);
  }

  markDueAlarms() {
    const today = toWallTime(this.services.clock.getNow()).date;
    for (const model of this.alarmModels) {
      model.hasBeenDue ||= model.date !== null && model.date <= today;
      model.hasBeenDue ||= this.isAbsentAndPastInStoredZone(model);
    }
  }

  relaunchApp() {
    this.process.kill();
    this.process = this.startProcess();
  }

  async runStep(index: number, outcome: StepOutcome) {
    this.process.runStep(index, outcome);
    await setImmediate();
    for (const {
      settings,
    } of this.services.alarmScheduler.getScheduledAlarms()) {
      this.acceptedSettings.add(settings);
    }
  }

  async runUntilIdle() {
    await setImmediate();
    for (let stepCount = 0; this.process.hasWaitingSteps(); stepCount++) {
      if (stepCount > MAX_STEPS_TO_IDLE)
        throw new Error(`app is not idle after ${stepCount} steps`);
      await this.runStep(0, 'success');
    }
  }

  /** The app cannot distinguish this from an alarm that rang before westward travel. */
  private isAbsentAndPastInStoredZone(model: AlarmModel) {
    const alarm = this.alarms.find(({ id }) => id === model.id);
    if (alarm?.status !== 'set') return false;
    const { instant } = this.services.clock.getNow();
    return (
      this.getSystemAlarms(model.label).length === 0 &&
      isInPast(alarm, { instant, timeZone: alarm.timeZone })
    );
  }

  private startProcess() {
    const process = startAppProcess(this.services, this.delayedRequests);
    const { alarmStore, settingsStore, systemStore } = process.runtime;
    let limitAtSubmission = 0;

    systemStore.subscribe((state, previousState) => {
      if (state.pendingAlarm !== previousState.pendingAlarm) {
        limitAtSubmission = settingsStore.getState().entitlement.limit;
      }
    });
    alarmStore.subscribe((state, previousState) => {
      for (const result of state.commandResults) {
        if (!previousState.commandResults.includes(result))
          this.appliedCommandIds.push(result.commandId);
      }
      for (const alarm of state.alarms) {
        if (
          alarm.inactiveReason === 'disabled' &&
          hasEnabledAlarm(previousState.alarms, alarm.id)
        ) {
          this.systemAlarmsAtDisabling.push(
            ...this.getSystemAlarms(alarm.label),
          );
        }
      }
      const countScheduled = ({ alarms }: typeof state) =>
        alarms.filter((alarm) => alarm.systemAlarmId).length;
      if (countScheduled(state) > countScheduled(previousState)) {
        this.admissions.push({
          alarmCount: countScheduled(state),
          limit: limitAtSubmission,
        });
      }
    });
    return process;
  }
}
