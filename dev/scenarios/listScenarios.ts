import { updateAlarm } from '~/features/alarms/updateAlarm';
import { setSubscribed } from '~dev/fakes/runtimeActions';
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
import type { Scenario } from '~dev/scenarios/scenario';

function enableBoringMode(scenario: Scenario): Scenario {
  return {
    ...scenario,
    arrange(runtime) {
      runtime.settingsStore.setState({ boringMode: true });
      return scenario.arrange?.(runtime);
    },
  };
}

const BORING_MODE_SCENARIOS: Scenario[] = [
  { name: 'list-empty' },
  {
    name: 'list-statuses',
    async arrange(runtime) {
      await addAlarm(runtime, WAKE_ALARM);
      await addAlarm(runtime, TRAIN_ALARM);
      await addFailedAlarm(runtime, BINS_ALARM);
      await addAlarm(runtime, {
        ...WAKE_ALARM,
        id: 'off',
        hour: 22,
        kind: 'headsup',
        label: 'Wind down',
      });
      await updateAlarm(runtime, 'off', { enabled: false });
      addPendingAlarm(runtime, DENTIST_ALARM);
    },
  },
  {
    name: 'list-deleted',
    arrange: addSampleAlarms,
    steps: [{ swipeLeft: 'Train to work' }, { waitFor: 'Undo' }],
  },
  {
    name: 'list-100-alarms',
    async arrange(runtime) {
      await setSubscribed(runtime, true);
      await addUserAlarms(runtime, 100);
    },
  },
  {
    name: 'list-long-label',
    async arrange(runtime) {
      await addAlarm(runtime, WAKE_ALARM);
      await addAlarm(runtime, {
        ...DENTIST_ALARM,
        hour: 10,
        label: "Pick up Grandma's prescription before the pharmacy closes up",
      });
    },
  },
  {
    name: 'list-permission-denied',
    async arrange(runtime) {
      await addSampleAlarms(runtime);
      runtime.services.alarmScheduler.setPermission('denied');
    },
  },
];

export const LIST_SCENARIOS: Scenario[] = [
  ...BORING_MODE_SCENARIOS.map(enableBoringMode),
  {
    name: 'list-all-alarms',
    arrange: addSampleAlarms,
    routes: [{ name: 'Home' }, { name: 'Alarms' }],
  },
];
