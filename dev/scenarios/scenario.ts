import type { InitialState } from '@react-navigation/native';

import type { Runtime } from '~/state/runtime';
import type { FakeServices } from '~dev/fakes/fakeServices';
import type { PreviewDialog } from '~dev/preview/previewDialog';

export type ScenarioRuntime = Omit<Runtime, 'services'> & {
  services: Omit<FakeServices, 'dialog'> & { dialog: PreviewDialog };
};

/** Selects the last visible element with this accessibility label or text. */
export type StepTarget = string | RegExp;

export type InteractionStep =
  | { tap: StepTarget }
  | { type: string; into: StepTarget }
  | { swipeLeft: StepTarget }
  | { scrollTo: StepTarget }
  | { waitFor: StepTarget }
  | { waitMs: number };

/** Changes the fakes while the app is rendered. */
export type CallbackStep = { run: (runtime: ScenarioRuntime) => unknown };

/** One state of one screen. */
export type Scenario = {
  /** Unique, in the form `screen-state`. */
  name: string;
  /** Runs before the first render, on an onboarded and registered device. */
  arrange?: (runtime: ScenarioRuntime) => unknown;
  /** The navigation stack, bottom first. Defaults to the app's initial route. */
  routes?: InitialState['routes'];
  /** Performed by the screenshot runner after the first render. */
  steps?: (InteractionStep | CallbackStep)[];
  /** Matches the console errors that the scenario causes on purpose. */
  expectedError?: RegExp;
};

/** A callback cannot leave the page, so its step carries the index for `runCallback`. */
export type SerializedStep = InteractionStep | { callbackIndex: number };

/** What the page exposes to the screenshot runner. */
export type ScenarioPlayer = {
  scenarioNames: string[];
  simulateFontScale(fontScale: number): void;
  /** Mounts the app on new fakes, and resolves to the steps that the caller must perform. */
  startScenario(
    name: string,
  ): Promise<{ expectedError?: RegExp; steps: SerializedStep[] }>;
  runCallback(index: number): Promise<void>;
};

declare global {
  var scenarioPlayer: ScenarioPlayer;
}
