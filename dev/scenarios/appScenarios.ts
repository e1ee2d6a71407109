import { addSampleAlarms } from '~dev/scenarios/sampleData';
import type { Scenario, ScenarioRuntime } from '~dev/scenarios/scenario';

export const APP_SCENARIOS: Scenario[] = [
  {
    name: 'app-error',
    async arrange(runtime: ScenarioRuntime): Promise<void> {
      await addSampleAlarms(runtime);
      runtime.services.clock.uses24HourFormat = () => {
        throw new Error('simulated render error');
      };
    },
    expectedError: /simulated render error/,
  },
];
