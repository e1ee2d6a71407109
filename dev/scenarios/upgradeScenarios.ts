import type { StoreBehavior } from '~dev/fakes/fakeBilling';
import { setSubscribed } from '~dev/fakes/runtimeActions';
import {
  addSampleAlarms,
  addUserAlarms,
  stallCalls,
} from '~dev/scenarios/sampleData';
import type { Scenario, ScenarioRuntime } from '~dev/scenarios/scenario';

const routes = [{ name: 'Home' }, { name: 'Upgrade' }];
const error = new Error('simulated store error');

function configureStore(
  behavior: Partial<StoreBehavior>,
): (runtime: ScenarioRuntime) => void {
  return ({ services }) => services.billing.configureStore(behavior);
}

export const UPGRADE_SCENARIOS: Scenario[] = [
  {
    name: 'upgrade-loading',
    routes,
    arrange: ({ services }) => stallCalls(services.billing, 'getOffer'),
  },
  { name: 'upgrade-offer', routes, arrange: addSampleAlarms },
  {
    name: 'upgrade-purchasing',
    routes,
    arrange: ({ services }) => stallCalls(services.billing, 'purchase'),
    steps: [{ tap: 'Subscribe' }],
  },
  {
    name: 'upgrade-subscribed',
    routes,
    async arrange(runtime: ScenarioRuntime): Promise<void> {
      await setSubscribed(runtime, true);
      await addUserAlarms(runtime, 8);
    },
  },
  {
    name: 'upgrade-lapsed',
    routes,
    async arrange(runtime: ScenarioRuntime): Promise<void> {
      await setSubscribed(runtime, true);
      await addUserAlarms(runtime, 8);
      await setSubscribed(runtime, false);
    },
  },
  {
    name: 'upgrade-cancelled',
    routes,
    arrange: configureStore({ purchaseOutcome: 'cancelled' }),
    steps: [{ tap: 'Subscribe' }],
  },
  {
    name: 'upgrade-pending',
    routes,
    arrange: configureStore({ purchaseOutcome: 'pending' }),
    steps: [{ tap: 'Subscribe' }],
  },
  { name: 'upgrade-nothing-to-restore', routes, steps: [{ tap: 'Restore' }] },
  {
    name: 'upgrade-store-error',
    routes,
    steps: [
      { waitFor: /a month$/ },
      { run: configureStore({ error }) },
      { tap: 'Subscribe' },
    ],
  },
  { name: 'upgrade-price-error', routes, arrange: configureStore({ error }) },
  {
    name: 'upgrade-store-unavailable',
    routes,
    arrange: configureStore({ offer: null }),
  },
];
