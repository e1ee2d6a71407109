/// <reference types="expo/types/metro-require" />
import type { Scenario } from '~dev/scenarios/scenario';

const requireModule = require.context('.', false, /Scenarios\.ts$/);

/** Every export of a `*Scenarios.ts` file in this directory is a `Scenario[]`. */
export const SCENARIOS: Scenario[] = requireModule
  .keys()
  .flatMap((fileName) =>
    Object.values(requireModule<Record<string, Scenario[]>>(fileName)).flat(),
  );
