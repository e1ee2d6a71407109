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
  buildScenario('notification-permission', ({ services }) =>
    services.notifier.setPermission('undetermined'),
  ),
  buildScenario('android', ({ services }) => {
    services.config.platform = 'android';
    services.alarmScheduler.setDiagnostics({
      alarmVolume: 0.14,
      canUseFullScreen: false,
    });
  }),
  buildScenario('failed-alarm', (runtime) =>
    addFailedAlarm(runtime, BINS_ALARM),
  ),
  buildScenario('missing-alarm', ({ services: { alarmScheduler } }) => {
    alarmScheduler.list = async () =>
      alarmScheduler
        .getScheduledAlarms()
        .filter(({ settings }) => settings.kind !== 'wake');
  }),
  buildScenario('unreachable', ({ services }) =>
    services.network.setAirplaneMode(true),
  ),
  buildScenario('no-push', ({ services }) => services.push.setToken(null)),
  buildScenario('reconnect', ({ alarmStore }) =>
    alarmStore.setState({ deviceId: null }),
  ),
];
