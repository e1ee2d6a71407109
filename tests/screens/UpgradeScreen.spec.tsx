import { act, screen, userEvent } from '@testing-library/react-native';

import { UpgradeScreen } from '~/screens/UpgradeScreen';
import { pressButton } from '~tests/support/interactions';
import { renderScreen } from '~tests/support/renderScreen';
import {
  addUserAlarms,
  createTestRuntime,
  setSubscribed,
  type TestRuntime,
} from '~tests/support/testRuntime';

const error = new Error('store request failed');

let runtime: TestRuntime;

beforeEach(() => {
  jest.useFakeTimers();
  runtime = createTestRuntime();
});

function renderUpgrade() {
  return renderScreen(UpgradeScreen, { runtime, name: 'Upgrade' });
}

function getLimit() {
  return runtime.settingsStore.getState().entitlement.limit;
}

describe('offer', () => {
  test('shows both limits and the active count', async () => {
    await addUserAlarms(runtime, 3);
    await renderUpgrade();

    expect(screen.getByText('5')).toBeOnTheScreen();
    expect(screen.getByText('100')).toBeOnTheScreen();
    expect(screen.getByText("You're using 3")).toBeOnTheScreen();
  });

  test('shows the price as the store formats it', async () => {
    runtime.services.billing.configureStore({
      offer: { displayPrice: '2,49 €' },
    });
    await renderUpgrade();

    expect(screen.getByText('2,49 € a month')).toBeOnTheScreen();
  });

  test('disables Subscribe until the price has loaded', async () => {
    jest
      .spyOn(runtime.services.billing, 'getOffer')
      .mockReturnValue(new Promise(() => {}));
    await renderUpgrade();

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
  });

  test('loads the price again after a store error', async () => {
    runtime.services.billing.configureStore({ error });
    await renderUpgrade();
    runtime.services.billing.configureStore({ error: null });
    await pressButton('Try again');

    expect(screen.getByText('$1.99 a month')).toBeOnTheScreen();
  });

  test('offers no purchase if the store is unavailable', async () => {
    runtime.services.billing.configureStore({ offer: null });
    await renderUpgrade();

    expect(screen.getByText('Store unavailable')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
  });

  test('explains a lapsed subscription above the free limit', async () => {
    await setSubscribed(runtime, true);
    await addUserAlarms(runtime, 6);
    await setSubscribed(runtime, false);
    await renderUpgrade();

    expect(screen.getByText(/Your 6 alarms keep ringing/)).toBeOnTheScreen();
  });

  test('shows no lapse at exactly the free limit', async () => {
    await addUserAlarms(runtime, 5);
    await renderUpgrade();

    expect(screen.getByText('Room for 100 alarms')).toBeOnTheScreen();
  });
});

describe('Subscribe', () => {
  beforeEach(renderUpgrade);

  test('raises the limit to 100', async () => {
    await pressButton('Subscribe');

    expect(getLimit()).toBe(100);
    expect(screen.getByText("You're subscribed")).toBeOnTheScreen();
  });

  test('disables both buttons during the purchase', async () => {
    jest
      .spyOn(runtime.services.billing, 'purchase')
      .mockReturnValue(new Promise(() => {}));
    // Unlike fireEvent, userEvent does not wait for the handler's promise.
    await userEvent.press(screen.getByRole('button', { name: 'Subscribe' }));

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
  });

  test.each([
    [
      'a cancelled purchase',
      { purchaseOutcome: 'cancelled' },
      /Purchase cancelled/,
    ],
    [
      'a pending purchase',
      { purchaseOutcome: 'pending' },
      /Waiting for approval/,
    ],
    ['a store error', { error }, /The store couldn't finish that/],
  ] as const)(
    'keeps the free limit after %s',
    async (_name, behavior, expectedText) => {
      runtime.services.billing.configureStore(behavior);
      await pressButton('Subscribe');

      expect(getLimit()).toBe(5);
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  test('removes the pending notice once the purchase is approved', async () => {
    runtime.services.billing.configureStore({ purchaseOutcome: 'pending' });
    await pressButton('Subscribe');
    await act(() => setSubscribed(runtime, true));

    expect(screen.queryByText('Waiting for approval')).toBeNull();
  });
});

describe('Restore', () => {
  beforeEach(renderUpgrade);

  test('raises the limit if the store has a purchase', async () => {
    runtime.services.billing.configureStore({ hasRestorablePurchase: true });
    await pressButton('Restore');

    expect(getLimit()).toBe(100);
  });

  test('reports that there is nothing to restore', async () => {
    await pressButton('Restore');

    expect(screen.getByText(/Nothing to restore/)).toBeOnTheScreen();
  });

  test('reports a store error if the entitlement is unreadable', async () => {
    jest
      .spyOn(runtime.services.billing, 'getEntitlement')
      .mockRejectedValue(error);
    await pressButton('Restore');

    expect(
      screen.getByText(/The store couldn't finish that/),
    ).toBeOnTheScreen();
  });
});

describe('subscriber', () => {
  beforeEach(async () => {
    await setSubscribed(runtime, true);
    await renderUpgrade();
  });

  test('sees the end of the paid period', () => {
    expect(screen.getByText(/Paid through Feb 12/)).toBeOnTheScreen();
  });

  test("opens the store's subscription management", async () => {
    const manageSubscription = jest.spyOn(
      runtime.services.billing,
      'manageSubscription',
    );
    await pressButton('Manage subscription');

    expect(manageSubscription).toHaveBeenCalledTimes(1);
  });
});
