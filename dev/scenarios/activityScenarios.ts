import { updateAlarm } from '~/features/alarms/updateAlarm';
import { connectAssistant, sendCommand } from '~dev/fakes/runtimeActions';
import {
  addAlarm,
  addFailedAlarm,
  BINS_ALARM,
  DENTIST_ALARM,
  TRAIN_ALARM,
  WAKE_ALARM,
} from '~dev/scenarios/sampleData';
import type { Scenario, ScenarioRuntime } from '~dev/scenarios/scenario';

const routes = [{ name: 'Home' }, { name: 'Activity' }];

async function addEvents(runtime: ScenarioRuntime): Promise<void> {
  const { clock } = runtime.services;
  clock.setTime('2027-01-10T18:05:00-05:00');
  await addAlarm(runtime, DENTIST_ALARM);
  clock.setTime('2027-01-12T09:41:00-05:00');
  await sendCommand(runtime, {
    connectionId: await connectAssistant(runtime, 'ChatGPT'),
    op: 'cancel',
    alarmId: DENTIST_ALARM.id,
  });
  clock.setTime('2027-01-12T22:12:00-05:00');
  await addAlarm(runtime, { ...WAKE_ALARM, label: '' });
  clock.setTime('2027-01-13T08:30:00-05:00');
  await updateAlarm(runtime, WAKE_ALARM.id, { minute: 45 });
  clock.setTime('2027-01-13T11:02:00-05:00');
  await addFailedAlarm(runtime, BINS_ALARM);
  clock.setTime('2027-01-13T14:18:00-05:00');
  await addAlarm(runtime, TRAIN_ALARM);
}

export const ACTIVITY_SCENARIOS: Scenario[] = [
  { name: 'activity-empty', routes },
  { name: 'activity-days', routes, arrange: addEvents },
];
