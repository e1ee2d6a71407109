import { startSync } from '~/features/sync/startSync';
import { syncWithServer } from '~/features/sync/syncWithServer';
import { createRuntime } from '~/state/runtime';
import { FakeDateTimePicker } from '~dev/fakes/FakeDateTimePicker';
import { createFakeServices } from '~dev/fakes/fakeServices';
import { createPreviewDialog } from '~dev/preview/previewDialog';
import { simulateFontScale } from '~dev/scenarios/fontScale';
import type { Scenario, ScenarioRuntime } from '~dev/scenarios/scenario';

function exposeBridge(
  { expectedError, steps = [] }: Scenario,
  runtime: ScenarioRuntime,
): void {
  globalThis.scenarioBridge = {
    expectedError,
    steps: steps.map((step, callbackIndex) =>
      'run' in step ? { callbackIndex } : step,
    ),
    async runCallback(index) {
      const step = steps[index];
      if (step && 'run' in step) await step.run(runtime);
    },
  };
}

/** Arranges `scenario` on new fakes, with the text size of the `fontScale` URL parameter. */
export async function startScenario(
  scenario: Scenario,
): Promise<ScenarioRuntime> {
  const fontScale = new URLSearchParams(location.search).get('fontScale');
  if (fontScale) simulateFontScale(Number(fontScale));

  const services = {
    ...createFakeServices(),
    DateTimePicker: FakeDateTimePicker,
    dialog: createPreviewDialog(),
  };
  const runtime = { ...createRuntime(services), services };
  runtime.settingsStore.setState({ onboarded: true });
  await syncWithServer(runtime);

  await scenario.arrange?.(runtime);
  startSync(runtime);
  exposeBridge(scenario, runtime);
  return runtime;
}
