import { toInstant } from '~/domain/zonedTime';
import { reconcileAlarms } from '~/features/alarms/reconcileAlarms';
import {
  addAlarm,
  addPendingAlarm,
  addSampleAlarms,
  BINS_ALARM,
  DENTIST_ALARM,
  type SampleAlarm,
  TRAIN_ALARM,
  WAKE_ALARM,
} from '~dev/scenarios/sampleData';
import type { Scenario, ScenarioRuntime } from '~dev/scenarios/scenario';

const LIGHTING_HOURS = { dawn: 6, day: 14, dusk: 19, night: 23 };

function setTimeOfDay(
  { services: { clock } }: ScenarioRuntime,
  hour: number,
  minute: number,
): void {
  const { instant, timeZone } = clock.getNow();
  clock.advanceBy(
    toInstant({ date: '2027-01-13', hour, minute }, timeZone) - instant,
  );
}

async function ringAlarm(
  runtime: ScenarioRuntime,
  alarm: SampleAlarm,
): Promise<void> {
  setTimeOfDay(runtime, alarm.hour, alarm.minute);
  await addAlarm(runtime, alarm);
  runtime.services.alarmScheduler.ringNextAlarm();
  await reconcileAlarms(runtime);
}

export const ROOM_SCENARIOS: Scenario[] = [
  ...Object.entries(LIGHTING_HOURS).map(([period, hour]): Scenario => ({
    name: `room-${period}`,
    async arrange(runtime: ScenarioRuntime): Promise<void> {
      setTimeOfDay(runtime, hour, 10);
      await addSampleAlarms(runtime);
    },
  })),
  {
    name: 'room-wide-times',
    async arrange(runtime: ScenarioRuntime): Promise<void> {
      await addAlarm(runtime, { ...WAKE_ALARM, hour: 10, minute: 0 });
      await addAlarm(runtime, {
        ...TRAIN_ALARM,
        hour: 0,
        minute: 40,
        repeatDays: [1, 3, 6],
      });
      addPendingAlarm(runtime, {
        ...DENTIST_ALARM,
        hour: 22,
        date: '2027-05-26',
      });
    },
  },
  {
    name: 'room-24-hour',
    async arrange(runtime: ScenarioRuntime): Promise<void> {
      runtime.services.clock.set24HourFormat(true);
      await addAlarm(runtime, WAKE_ALARM);
      await addAlarm(runtime, BINS_ALARM);
    },
  },
  {
    name: 'room-new-alarm',
    arrange: (runtime) => addAlarm(runtime, WAKE_ALARM),
    steps: [{ run: (runtime) => addAlarm(runtime, TRAIN_ALARM) }],
  },
  {
    name: 'room-preview',
    arrange: addSampleAlarms,
    steps: [{ tap: 'Play the marimba' }],
  },
];

export const RINGING_SCENARIOS: Scenario[] = [
  {
    name: 'ringing-piano',
    arrange: (runtime) => ringAlarm(runtime, WAKE_ALARM),
  },
  {
    name: 'ringing-marimba',
    arrange: (runtime) => ringAlarm(runtime, TRAIN_ALARM),
  },
  {
    name: 'ringing-chime',
    arrange: (runtime) => ringAlarm(runtime, BINS_ALARM),
  },
  {
    name: 'ringing-boring-mode',
    async arrange(runtime: ScenarioRuntime): Promise<void> {
      runtime.settingsStore.setState({ boringMode: true });
      await ringAlarm(runtime, WAKE_ALARM);
    },
  },
  {
    name: 'ringing-stop-failed',
    async arrange(runtime: ScenarioRuntime): Promise<void> {
      await ringAlarm(runtime, {
        ...DENTIST_ALARM,
        label: 'Call the dentist about moving Thursday to the following week',
      });
      runtime.services.alarmScheduler.setError(
        new Error('simulated scheduler error'),
      );
    },
    steps: [{ tap: 'Stop' }],
  },
  {
    name: 'ringing-snoozed',
    arrange: (runtime) => ringAlarm(runtime, WAKE_ALARM),
    steps: [{ tap: 'Snooze 9 minutes' }],
  },
];
