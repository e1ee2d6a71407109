import type { AlarmSettings } from '~/domain/alarm';
import { MINUTE_MS } from '~/domain/zonedTime';
import { createAlarm } from '~/features/alarms/createAlarm';
import { connectAssistant, sendCommand } from '~dev/fakes/runtimeActions';
import type { ScenarioRuntime } from '~dev/scenarios/scenario';

export type SampleAlarm = AlarmSettings & {
  id: string;
  /** Omitted for the user's own alarm. */
  assistantName?: string;
};

export const WAKE_ALARM: SampleAlarm = {
  id: 'wake',
  hour: 6,
  minute: 30,
  date: '2027-01-14',
  repeatDays: [],
  kind: 'wake',
  label: 'Wake up',
};

export const TRAIN_ALARM: SampleAlarm = {
  id: 'train',
  hour: 8,
  minute: 10,
  date: null,
  repeatDays: [1, 2, 3, 4, 5],
  kind: 'leave',
  label: 'Train to work',
  assistantName: 'Claude',
};

export const DENTIST_ALARM: SampleAlarm = {
  id: 'dentist',
  hour: 14,
  minute: 45,
  date: '2027-01-15',
  repeatDays: [],
  kind: 'headsup',
  label: 'Dentist at 3',
  assistantName: 'ChatGPT',
};

export const BINS_ALARM: SampleAlarm = {
  id: 'bins',
  hour: 21,
  minute: 0,
  date: null,
  repeatDays: [0],
  kind: 'headsup',
  label: 'Take the bins out',
  assistantName: 'Claude',
};

/** Makes every later call of the method return a promise that never settles. */
export function stallCalls<Service extends object>(
  service: Service,
  methodName: keyof Service,
): void {
  Object.assign(service, { [methodName]: () => new Promise(() => {}) });
}

export async function addAlarm(
  runtime: ScenarioRuntime,
  { id, assistantName, ...settings }: SampleAlarm,
): Promise<void> {
  if (assistantName) {
    await sendCommand(runtime, {
      connectionId: await connectAssistant(runtime, assistantName),
      op: 'create',
      alarmId: id,
      payload: settings,
    });
  } else {
    await createAlarm(runtime, id, settings);
  }
}

export async function addFailedAlarm(
  runtime: ScenarioRuntime,
  alarm: SampleAlarm,
): Promise<void> {
  const { alarmScheduler } = runtime.services;
  alarmScheduler.setError(new Error('simulated scheduler error'));
  await addAlarm(runtime, alarm);
  alarmScheduler.setError(null);
}

/** Blocks the alarm queue, so it must be the last change of a scenario. */
export function addPendingAlarm(
  runtime: ScenarioRuntime,
  alarm: SampleAlarm,
): void {
  stallCalls(runtime.services.alarmScheduler, 'schedule');
  void addAlarm(runtime, alarm);
}

/** Adds one alarm of each kind, two minutes before the current time. */
export async function addSampleAlarms(runtime: ScenarioRuntime): Promise<void> {
  const { clock } = runtime.services;
  clock.advanceBy(-2 * MINUTE_MS);
  for (const alarm of [WAKE_ALARM, DENTIST_ALARM, TRAIN_ALARM]) {
    await addAlarm(runtime, alarm);
  }
  clock.advanceBy(2 * MINUTE_MS);
}

/** Adds `count` user alarms, ten minutes apart from 06:00 tomorrow. */
export async function addUserAlarms(
  runtime: ScenarioRuntime,
  count: number,
): Promise<void> {
  for (let index = 0; index < count; index++) {
    await addAlarm(runtime, {
      ...WAKE_ALARM,
      id: `user-${index}`,
      hour: 6 + Math.floor(index / 6),
      minute: (index % 6) * 10,
    });
  }
}
