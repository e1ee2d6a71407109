import { setSubscribed } from '~dev/fakes/runtimeActions';
import { addUserAlarms } from '~dev/scenarios/sampleData';
import type { Scenario } from '~dev/scenarios/scenario';

/** The alarm-list benchmark opens the list from these. */
export const BENCHMARK_SCENARIOS: Scenario[] = [10, 100].map((alarmCount) => ({
  name: `home-${alarmCount}-alarms`,
  async arrange(runtime) {
    await setSubscribed(runtime, true);
    await addUserAlarms(runtime, alarmCount);
  },
}));
