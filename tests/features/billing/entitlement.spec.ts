import { DAY_MS } from '~/domain/zonedTime';
import {
  getCurrentEntitlement,
  refreshEntitlement,
} from '~/features/billing/entitlement';
import {
  createTestRuntime,
  type TestRuntime,
} from '~tests/support/testRuntime';

let runtime: TestRuntime;

beforeEach(async () => {
  runtime = createTestRuntime();
  runtime.services.billing.setSubscribed(true);
  await refreshEntitlement(runtime);
});

it('keeps an unexpired subscription after a store error', async () => {
  runtime.services.billing.configureStore({ error: new Error('store error') });

  await refreshEntitlement(runtime);

  expect((await getCurrentEntitlement(runtime)).limit).toBe(100);
});

it('uses the free limit after expiry if the store fails', async () => {
  runtime.services.billing.configureStore({ error: new Error('store error') });
  runtime.services.clock.advanceBy(31 * DAY_MS);

  expect((await getCurrentEntitlement(runtime)).limit).toBe(5);
});

it('finds a renewal after the persisted entitlement has expired', async () => {
  runtime.services.clock.advanceBy(31 * DAY_MS);
  runtime.services.billing.setSubscribed(true);

  expect((await getCurrentEntitlement(runtime)).limit).toBe(100);
});
