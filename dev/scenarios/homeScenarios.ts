import { snoozeAlarm } from '~/features/ringing/ringingActions';
import { connectAssistant } from '~dev/fakes/runtimeActions';
import {
  addAlarm,
  addFailedAlarm,
  addPendingAlarm,
  addSampleAlarms,
  addUserAlarms,
  BINS_ALARM,
  DENTIST_ALARM,
  TRAIN_ALARM,
  WAKE_ALARM,
} from '~dev/scenarios/sampleData';
import type { Scenario, ScenarioRuntime } from '~dev/scenarios/scenario';

const TIMES_BY_LIGHTING_PERIOD = {
  dawn: '2027-01-14T06:05:00-05:00',
  day: '2027-01-13T14:20:00-05:00',
  dusk: '2027-01-13T18:30:00-05:00',
  night: '2027-01-13T23:10:00-05:00',
};

/** Builds a scenario that applies `change` after adding the sample alarms. */
function buildScenario(
  name: string,
  change: (runtime: ScenarioRuntime) => unknown,
): Scenario {
  return {
    name,
    async arrange(runtime) {
      await addSampleAlarms(runtime);
      await change(runtime);
    },
  };
}

export const HOME_SCENARIOS: Scenario[] = [
  { name: 'home-empty' },
  {
    name: 'home-empty-connected',
    arrange: (runtime) => connectAssistant(runtime, 'Claude'),
  },
  {
    name: 'home-one-alarm',
    arrange: (runtime) => addAlarm(runtime, WAKE_ALARM),
  },
  ...Object.entries(TIMES_BY_LIGHTING_PERIOD).map(([period, time]) =>
    buildScenario(`home-${period}`, ({ services }) =>
      services.clock.setTime(time),
    ),
  ),
  {
    name: 'home-pending',
    async arrange(runtime: ScenarioRuntime): Promise<void> {
      await addAlarm(runtime, WAKE_ALARM);
      await addAlarm(runtime, TRAIN_ALARM);
      addPendingAlarm(runtime, DENTIST_ALARM);
    },
  },
  buildScenario('home-four-alarms', (runtime) => addAlarm(runtime, BINS_ALARM)),
  buildScenario('home-failed', (runtime) =>
    addFailedAlarm(runtime, BINS_ALARM),
  ),
  buildScenario('home-at-limit', (runtime) => addUserAlarms(runtime, 2)),
  buildScenario('home-24-hour', ({ services }) =>
    services.clock.set24HourFormat(true),
  ),
  buildScenario('home-snoozed', async (runtime) => {
    const { alarmScheduler, clock } = runtime.services;
    clock.setTime('2027-01-14T06:30:00-05:00');
    const [wakeAlarm] = alarmScheduler.getScheduledAlarms();
    if (wakeAlarm) await snoozeAlarm(runtime, wakeAlarm.id);
  }),
  buildScenario('home-permission-denied', ({ services }) =>
    services.alarmScheduler.setPermission('denied'),
  ),
  buildScenario('home-server-unreachable', ({ services }) =>
    services.network.setAirplaneMode(true),
  ),
  buildScenario('home-full-screen-denied', ({ services }) =>
    services.alarmScheduler.setDiagnostics({
      canUseFullScreen: false,
      alarmVolume: 1,
    }),
  ),
  {
    name: 'home-permission-undetermined',
    arrange: ({ services }) =>
      services.alarmScheduler.setPermission('undetermined'),
  },
  {
    name: 'home-needs-reconnection',
    arrange: ({ connectionStore }) =>
      connectionStore.setState({ needsReconnection: true }),
  },
  {
    name: 'home-unreadable-alarms',
    arrange: ({ alarmStore }) =>
      alarmStore.setState({ hasUnreadableAlarms: true }),
  },
];
