import * as fc from 'fast-check';

import type { Simulation } from '~tests/simulation/simulation';

export type Action = {
  run(simulation: Simulation): unknown;
  toString(): string;
};

export function defineAction<Parameters>(
  name: string,
  arbitraries: { [Key in keyof Parameters]: fc.Arbitrary<Parameters[Key]> },
  run: (simulation: Simulation, parameters: Parameters) => unknown,
): fc.Arbitrary<Action> {
  return fc.record<Parameters>(arbitraries).map((parameters) => ({
    run: (simulation) => run(simulation, parameters as Parameters),
    toString: () => `\n${name} ${JSON.stringify(parameters)}`,
  }));
}
