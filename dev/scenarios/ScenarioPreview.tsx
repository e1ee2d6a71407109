import { Fragment, type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { App } from '~/App';
import { PreviewDialogHost } from '~dev/preview/PreviewDialogHost';
import { ScenarioIndex } from '~dev/scenarios/ScenarioIndex';
import {
  activeScenarioStore,
  scenarioPlayer,
} from '~dev/scenarios/scenarioPlayer';

/** Renders the app in the scenario called `name`, or the index if there is none. */
export function ScenarioPreview({
  name,
}: {
  name: string;
}): ReactElement | null {
  const isKnownName = scenarioPlayer.scenarioNames.includes(name);
  const scenario = useStore(activeScenarioStore);

  useEffect(() => {
    if (isKnownName) void scenarioPlayer.startScenario(name);
  }, [isKnownName, name]);

  if (!scenario) return isKnownName ? null : <ScenarioIndex />;

  const { routes, runtime } = scenario;
  return (
    <Fragment key={scenario.name}>
      <App runtime={runtime} initialNavigationState={routes && { routes }} />
      <PreviewDialogHost dialog={runtime.services.dialog} />
    </Fragment>
  );
}
