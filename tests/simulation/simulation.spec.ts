import { setImmediate } from 'node:timers/promises';

import * as fc from 'fast-check';

import type { Action } from '~tests/simulation/action';
import { faultAction, progressAction } from '~tests/simulation/faultActions';
import {
  expectConvergence,
  expectSafetyInvariants,
} from '~tests/simulation/invariants';
import {
  connectAssistants,
  requestAction,
} from '~tests/simulation/requestActions';
import { Simulation } from '~tests/simulation/simulation';

const RUN_COUNT = Number(process.env.SIMULATION_RUNS ?? 300);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const TIMEOUT_PER_RUN_MS = 1000;

// The days before daylight saving starts and ends in the fake clock's time zone.
const startTimes = fc.constantFrom(
  '2027-03-13T22:00:00-05:00',
  '2027-11-06T22:00:00-04:00',
);

const actionSequences = fc.array(
  fc.oneof(
    { weight: 2, arbitrary: requestAction },
    { weight: 2, arbitrary: progressAction },
    { weight: 1, arbitrary: faultAction },
  ),
  { maxLength: 120, size: 'max' },
);

async function stopFaults(simulation: Simulation) {
  const { alarmScheduler, lifecycle, network } = simulation.services;
  simulation.process.setFailsNextWrite(false);
  alarmScheduler.setPermission('granted');
  network.setAirplaneMode(false);
  await simulation.runUntilIdle();

  for (const alarm of alarmScheduler.getScheduledAlarms()) {
    if (alarm.ringingSince !== null || alarm.snoozedUntil !== null)
      await alarmScheduler.stop(alarm.id);
  }
  lifecycle.setForeground(true);
  await simulation.runUntilIdle();

  // A stale snapshot must be ignored, because the app does not send the current one again.
  // A delayed revocation does take effect, and the app learns of it at its next sync.
  await Promise.allSettled(
    simulation.delayedRequests.map((sendRequest) => sendRequest()),
  );
  lifecycle.setForeground(true);
  await simulation.runUntilIdle();
}

async function runSimulation(startTime: string, actions: Action[]) {
  const simulation = new Simulation();
  try {
    simulation.services.clock.setTime(startTime);
    await simulation.runUntilIdle();
    connectAssistants(simulation);

    for (const action of actions) {
      await action.run(simulation);
      await setImmediate();
      simulation.markDueAlarms();
      expectSafetyInvariants(simulation);
    }

    await stopFaults(simulation);
    expectSafetyInvariants(simulation);
    expectConvergence(simulation);
  } finally {
    simulation.process.kill();
  }
}

it(
  'keeps the invariants under any interleaving of requests and faults',
  () =>
    fc.assert(fc.asyncProperty(startTimes, actionSequences, runSimulation), {
      numRuns: RUN_COUNT,
      seed: SEED,
    }),
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
