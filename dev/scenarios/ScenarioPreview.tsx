import { type ReactElement, useEffect, useState } from 'react';

import { App } from '~/App';
import { PreviewDialogHost } from '~dev/preview/PreviewDialogHost';
import type { ScenarioRuntime } from '~dev/scenarios/scenario';
import { ScenarioIndex } from '~dev/scenarios/ScenarioIndex';
import { SCENARIOS } from '~dev/scenarios/scenarioRegistry';
import { startScenario } from '~dev/scenarios/startScenario';

/** Renders the app in the scenario called `name`, or the index if there is none. */
export function ScenarioPreview({
  name,
}: {
  name: string;
}): ReactElement | null {
  const scenario = SCENARIOS.find((candidate) => candidate.name === name);
  const [runtime, setRuntime] = useState<ScenarioRuntime | null>(null);

  useEffect(() => {
    if (scenario) startScenario(scenario).then(setRuntime, console.error);
  }, [scenario]);

  if (!scenario) return <ScenarioIndex />;
  if (!runtime) return null;

  const { routes } = scenario;
  return (
    <>
      <App runtime={runtime} initialNavigationState={routes && { routes }} />
      <PreviewDialogHost dialog={runtime.services.dialog} />
    </>
  );
}
