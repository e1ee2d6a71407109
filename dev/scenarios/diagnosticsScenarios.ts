import {
  addFailedAlarm,
  addSampleAlarms,
  BINS_ALARM,
  stallCalls,
} from '~dev/scenarios/sampleData';
import type { Scenario } from '~dev/scenarios/scenario';

function buildScenario(
  state: string,
  arrangeFault?: Scenario['arrange'],
  fixLabel?: string,
): Scenario {
  return {
    name: `diagnostics-${state}`,
    routes: [{ name: 'Home' }, { name: 'Diagnostics' }],
    async arrange(runtime) {
      runtime.services.push.setToken({
        value: 'token',
        environment: 'sandbox',
      });
      await addSampleAlarms(runtime);
      await arrangeFault?.(runtime);
    },
    steps: fixLabel ? [{ scrollTo: fixLabel }] : [],
  };
}

export const DIAGNOSTICS_SCENARIOS: Scenario[] = [
  buildScenario('passed'),
  buildScenario('running', ({ services }) =>
    stallCalls(services.apiClient, 'listCommands'),
  ),
  buildScenario('alarm-permission', ({ services }) =>
    services.alarmScheduler.setPermission('denied'),
  ),
  buildScenario(
    'notification-permission',
    ({ services }) => services.notifier.setPermission('undetermined'),
    'Allow notifications',
  ),
  buildScenario(
    'android',
    ({ services }) => {
      services.config.platform = 'android';
      services.alarmScheduler.setDiagnostics({
        alarmVolume: 0.14,
        canUseFullScreen: false,
      });
    },
    'Change volume',
  ),
  buildScenario('failed-alarm', (runtime) =>
    addFailedAlarm(runtime, BINS_ALARM),
  ),
  buildScenario('missing-alarms', ({ services }) => {
    services.alarmScheduler.list = async () => [];
  }),
  buildScenario(
    'unreachable',
    ({ services }) => services.network.setAirplaneMode(true),
    'Try again',
  ),
  buildScenario(
    'reconnect',
    ({ alarmStore }) => alarmStore.setState({ deviceId: null }),
    'Reconnect',
  ),
];
