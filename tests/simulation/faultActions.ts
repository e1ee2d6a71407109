import * as fc from 'fast-check';

import { MINUTE_MS } from '~/domain/zonedTime';
import { clearStorage } from '~dev/fakes/fakeStorage';
import { defineAction } from '~tests/simulation/action';
import { STEP_OUTCOMES } from '~tests/simulation/appProcess';

const runSteps = defineAction(
  'runSteps',
  {
    indexes: fc.array(fc.nat(2), { maxLength: 24, size: 'max' }),
    lastOutcome: fc.constantFrom(...STEP_OUTCOMES),
  },
  async (simulation, { indexes, lastOutcome }) => {
    for (const index of indexes) await simulation.runStep(index, 'success');
    await simulation.runStep(0, lastOutcome);
  },
);

const runUntilIdle = defineAction('runUntilIdle', {}, (simulation) =>
  simulation.runUntilIdle(),
);

const deliverDelayedRequest = defineAction(
  'deliverDelayedRequest',
  {},
  ({ delayedRequests }) => Promise.allSettled([delayedRequests.pop()?.()]),
);

export const progressAction = fc.oneof(
  { weight: 6, arbitrary: runSteps },
  { weight: 1, arbitrary: runUntilIdle },
  { weight: 1, arbitrary: deliverDelayedRequest },
);

const killApp = defineAction('killApp', {}, (simulation) =>
  simulation.relaunchApp(),
);

const forceStopApp = defineAction('forceStopApp', {}, (simulation) => {
  simulation.services.alarmScheduler.removeAllAlarms();
  simulation.relaunchApp();
});

const reinstallApp = defineAction('reinstallApp', {}, (simulation) => {
  for (const model of simulation.alarmModels) model.wasRemovalRequested = true;
  simulation.services.alarmScheduler.removeAllAlarms();
  clearStorage(simulation.services.storage);
  simulation.relaunchApp();
});

const restoreOnNewDevice = defineAction(
  'restoreOnNewDevice',
  {},
  async (simulation) => {
    simulation.services.alarmScheduler.removeAllAlarms();
    await simulation.services.secureStorage.removeItem('deviceSecret');
    simulation.relaunchApp();
  },
);

const failNextWrite = defineAction('failNextWrite', {}, ({ process }) =>
  process.setFailsNextWrite(true),
);

const changePermission = defineAction(
  'changePermission',
  { permission: fc.constantFrom('granted', 'granted', 'denied') },
  ({ services }, { permission }) => {
    services.alarmScheduler.setPermission(permission);
    if (permission === 'denied') services.alarmScheduler.removeAllAlarms();
  },
);

const changeSubscription = defineAction(
  'changeSubscription',
  { isSubscribed: fc.boolean() },
  ({ services }, { isSubscribed }) =>
    services.billing.setSubscribed(isSubscribed),
);

const changeAirplaneMode = defineAction(
  'changeAirplaneMode',
  { isEnabled: fc.constantFrom(false, false, true) },
  ({ services }, { isEnabled }) => services.network.setAirplaneMode(isEnabled),
);

const changeClock = defineAction(
  'changeClock',
  { minutes: fc.constantFrom(1, 20, 9 * 60, 25 * 60, -90) },
  ({ services }, { minutes }) => {
    services.clock.advanceBy(minutes * MINUTE_MS);
    services.alarmScheduler.ringDueAlarms();
  },
);

const changeTimeZone = defineAction(
  'changeTimeZone',
  {
    timeZone: fc.constantFrom(
      'America/New_York',
      'America/Los_Angeles',
      'Asia/Kathmandu',
      'Pacific/Auckland',
    ),
  },
  ({ services }, { timeZone }) => services.clock.setTimeZone(timeZone),
);

export const faultAction = fc.oneof(
  { weight: 10, arbitrary: killApp },
  { weight: 2, arbitrary: forceStopApp },
  { weight: 1, arbitrary: reinstallApp },
  { weight: 1, arbitrary: restoreOnNewDevice },
  { weight: 3, arbitrary: failNextWrite },
  { weight: 4, arbitrary: changePermission },
  { weight: 3, arbitrary: changeSubscription },
  { weight: 3, arbitrary: changeAirplaneMode },
  { weight: 4, arbitrary: changeClock },
  { weight: 2, arbitrary: changeTimeZone },
);
