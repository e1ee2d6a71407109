import { createStore } from 'zustand/vanilla';

import { startSync } from '~/features/sync/startSync';
import { syncWithServer } from '~/features/sync/syncWithServer';
import type { Unsubscribe } from '~/services/types';
import { createRuntime } from '~/state/runtime';
import { FakeDateTimePicker } from '~dev/fakes/FakeDateTimePicker';
import { createFakeServices } from '~dev/fakes/fakeServices';
import { createPreviewDialog } from '~dev/preview/previewDialog';
import { simulateFontScale } from '~dev/scenarios/fontScale';
import type {
  Scenario,
  ScenarioPlayer,
  ScenarioRuntime,
} from '~dev/scenarios/scenario';
import { SCENARIOS } from '~dev/scenarios/scenarioRegistry';

type ActiveScenario = Scenario & {
  runtime: ScenarioRuntime;
  stopSync: Unsubscribe;
};

export const activeScenarioStore = createStore<ActiveScenario | null>(
  () => null,
);

async function arrangeRuntime(scenario: Scenario): Promise<ScenarioRuntime> {
  const services = {
    ...createFakeServices(),
    DateTimePicker: FakeDateTimePicker,
    dialog: createPreviewDialog(),
  };
  const runtime = { ...createRuntime(services), services };
  runtime.settingsStore.setState({ onboarded: true });
  await syncWithServer(runtime);
  await scenario.arrange?.(runtime);
  return runtime;
}

export const scenarioPlayer: ScenarioPlayer = {
  scenarioNames: SCENARIOS.map(({ name }) => name),
  simulateFontScale,

  async startScenario(name) {
    const scenario = SCENARIOS.find((candidate) => candidate.name === name);
    if (!scenario) throw new Error(`no scenario is named ${name}`);

    activeScenarioStore.getState()?.stopSync();
    activeScenarioStore.setState(null, true);
    const runtime = await arrangeRuntime(scenario);
    activeScenarioStore.setState(
      { ...scenario, runtime, stopSync: startSync(runtime) },
      true,
    );

    const { expectedError, steps = [] } = scenario;
    return {
      expectedError,
      steps: steps.map((step, callbackIndex) =>
        'run' in step ? { callbackIndex } : step,
      ),
    };
  },

  async runCallback(index) {
    const scenario = activeScenarioStore.getState();
    const step = scenario?.steps?.[index];
    if (step && 'run' in step) await step.run(scenario.runtime);
  },
};

globalThis.scenarioPlayer = scenarioPlayer;
