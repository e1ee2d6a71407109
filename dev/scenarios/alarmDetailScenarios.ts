import { updateAlarm } from '~/features/alarms/updateAlarm';
import { revokeConnection } from '~/features/connections/revokeConnection';
import { connectAssistant, sendCommand } from '~dev/fakes/runtimeActions';
import {
  addAlarm,
  addFailedAlarm,
  BINS_ALARM,
  DENTIST_ALARM,
  type SampleAlarm,
  TRAIN_ALARM,
  WAKE_ALARM,
} from '~dev/scenarios/sampleData';
import type { Scenario } from '~dev/scenarios/scenario';

function buildScenario(
  state: string,
  alarm: SampleAlarm,
  overrides: Partial<Scenario> = {},
): Scenario {
  return {
    name: `detail-${state}`,
    arrange: (runtime) => addAlarm(runtime, alarm),
    routes: [
      { name: 'Home' },
      { name: 'AlarmDetail', params: { alarmId: alarm.id } },
    ],
    ...overrides,
  };
}

export const ALARM_DETAIL_SCENARIOS: Scenario[] = [
  buildScenario('one-off', WAKE_ALARM),
  buildScenario('repeating', TRAIN_ALARM),
  buildScenario(
    'long-label',
    {
      ...DENTIST_ALARM,
      label: 'Dentist at 3, bring the insurance card and the latest X-rays',
    },
    { steps: [{ scrollTo: 'Delete' }] },
  ),
  buildScenario('without-source', TRAIN_ALARM, {
    async arrange(runtime) {
      await addAlarm(runtime, TRAIN_ALARM);
      await revokeConnection(
        runtime,
        await connectAssistant(runtime, 'Claude'),
      );
    },
  }),
  buildScenario('off', WAKE_ALARM, {
    steps: [
      {
        run: (runtime) =>
          updateAlarm(runtime, WAKE_ALARM.id, { enabled: false }),
      },
    ],
  }),
  buildScenario('failed', BINS_ALARM, {
    arrange: (runtime) => addFailedAlarm(runtime, BINS_ALARM),
  }),
  buildScenario('past-time', WAKE_ALARM, {
    steps: [
      { tap: 'Date' },
      { type: '2027-01-13', into: 'Date (YYYY-MM-DD)' },
      { tap: 'OK' },
    ],
  }),
  buildScenario('unsaved-changes', TRAIN_ALARM, {
    steps: [{ tap: 'Saturday' }, { tap: /back$/i }],
  }),
  buildScenario('saved', TRAIN_ALARM, {
    steps: [{ tap: 'Thursday' }, { tap: 'Save' }],
  }),
  buildScenario('cancelled', TRAIN_ALARM, {
    steps: [
      {
        run: async (runtime) =>
          sendCommand(runtime, {
            connectionId: await connectAssistant(runtime, 'Claude'),
            op: 'cancel',
            alarmId: TRAIN_ALARM.id,
          }),
      },
    ],
  }),
];
