import { act, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import { openURL } from 'expo-linking';

import { PAIRING_LIFETIME_MS } from '~/features/pairing/pairingSession';
import { PAIRING_POLL_INTERVAL_MS } from '~/features/pairing/usePairing';
import { PairScreen } from '~/screens/PairScreen';
import { CODE_WORDS, MATCH_WORDS } from '~dev/server/pairingRules';
import { pressButton } from '~tests/support/interactions';
import { renderScreen } from '~tests/support/renderScreen';
import {
  createTestRuntime,
  type TestRuntime,
} from '~tests/support/testRuntime';

jest.mock('expo-clipboard', () => ({
  setStringAsync: jest.fn(async () => true),
}));
jest.mock('expo-haptics');
jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

let runtime: TestRuntime;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  runtime = createTestRuntime();
});

function renderPair(params?: { openAssistant: boolean }) {
  return renderScreen(PairScreen, { runtime, name: 'Pair', params });
}

function getWords() {
  return screen.getAllByRole('listitem').map((item) => item.props.children);
}

function enterCode() {
  runtime.services.server.enterCode('Claude', 'claude.ai');
}

function returnToForeground() {
  return act(async () => runtime.services.lifecycle.setForeground(true));
}

async function renderMatchWords() {
  const result = await renderPair();
  enterCode();
  await returnToForeground();
  return result;
}

describe('code words', () => {
  test('shows no words until the server responds', async () => {
    jest
      .spyOn(runtime.services.apiClient, 'createPairing')
      .mockReturnValue(new Promise(() => {}));
    await renderPair();

    expect(
      screen.getByRole('button', { name: 'Getting your words' }),
    ).toBeBusy();
    expect(screen.queryByRole('listitem')).toBeNull();
  });

  test('shows the four words in order', async () => {
    await renderPair();

    expect(getWords()).toEqual(CODE_WORDS);
  });

  test('counts down from 10 minutes', async () => {
    await renderPair();
    runtime.services.clock.advanceBy(84_000);
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(screen.getByText('Expires in 8:36')).toBeOnTheScreen();
  });

  test('copies the words separated by spaces', async () => {
    await renderPair();
    await pressButton('Copy words');

    expect(Clipboard.setStringAsync).toHaveBeenCalledWith(
      'maple otter candle river',
    );
  });

  test('keeps the words while the server is unreachable', async () => {
    await renderPair();
    runtime.services.network.setAirplaneMode(true);
    await returnToForeground();

    expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
    expect(getWords()).toEqual(CODE_WORDS);
  });

  test('retries a create that failed offline', async () => {
    runtime.services.network.setAirplaneMode(true);
    await renderPair();
    runtime.services.network.setAirplaneMode(false);
    await pressButton('Try again');

    expect(getWords()).toEqual(CODE_WORDS);
  });

  test('starts a new session after expiry', async () => {
    await renderPair();
    runtime.services.clock.advanceBy(PAIRING_LIFETIME_MS);
    await returnToForeground();
    await pressButton('Get new words');

    expect(screen.getByText('Expires in 10:00')).toBeOnTheScreen();
  });

  test('denies the open session on unmount', async () => {
    const { navigation } = await renderPair();
    await act(async () => navigation.goBack());

    expect(runtime.services.server.getDevice().pairingSessions).toMatchObject([
      { state: 'denied' },
    ]);
  });
});

describe('code entry', () => {
  test.each([
    [
      'a socket event',
      () => runtime.syncStore.setState({ pairingEventCount: 1 }),
    ],
    ['foreground', () => runtime.services.lifecycle.setForeground(true)],
    ['a poll', () => jest.advanceTimersByTimeAsync(PAIRING_POLL_INTERVAL_MS)],
  ])('shows the match words after %s', async (_name, triggerRefresh) => {
    await renderPair();
    enterCode();
    await act(async () => triggerRefresh());

    expect(getWords()).toEqual(MATCH_WORDS);
  });

  test('does not poll in the background', async () => {
    const getPairing = jest.spyOn(runtime.services.apiClient, 'getPairing');
    await renderPair();
    await act(async () => runtime.services.lifecycle.setForeground(false));
    await act(() => jest.advanceTimersByTimeAsync(PAIRING_POLL_INTERVAL_MS));

    expect(getPairing).not.toHaveBeenCalled();
  });

  test('identifies the client by name and redirect host', async () => {
    await renderMatchWords();

    expect(
      screen.getByRole('heading', { name: 'Connect Claude?' }),
    ).toBeOnTheScreen();
    expect(screen.getByText('claude.ai')).toBeOnTheScreen();
  });
});

describe('decision', () => {
  test('Allow prompts the user to return to the assistant', async () => {
    await renderMatchWords();
    await pressButton('Allow');

    expect(screen.getByText('Claude is connected')).toBeOnTheScreen();
    expect(screen.getByText(/Go back to your assistant/)).toBeOnTheScreen();
  });

  test('Allow plays the success haptic', async () => {
    await renderMatchWords();
    await pressButton('Allow');

    expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
  });

  test('Done leaves the screen and keeps the session allowed', async () => {
    const { navigation } = await renderMatchWords();
    await pressButton('Allow');
    await pressButton('Done');

    expect(navigation.getCurrentRoute()?.name).toBe('Home');
    expect(runtime.services.server.getDevice().pairingSessions).toMatchObject([
      { state: 'allowed' },
    ]);
  });

  test('Deny creates no connection', async () => {
    await renderMatchWords();
    await pressButton('Deny');

    expect(screen.getByText('Not connected')).toBeOnTheScreen();
    expect(runtime.services.server.getDevice().connections).toEqual([]);
  });

  test('Allow can be retried after a network error', async () => {
    await renderMatchWords();
    runtime.services.network.setAirplaneMode(true);
    await pressButton('Allow');

    expect(screen.getByText(/Couldn't send your answer/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Allow' })).toBeEnabled();
  });
});

describe('openAssistant', () => {
  test('copies the words and opens the listing', async () => {
    runtime.services.config.assistantListingUrl =
      'https://assistant.example/bellwren';
    await renderPair({ openAssistant: true });

    await waitFor(() =>
      expect(openURL).toHaveBeenCalledWith(
        'https://assistant.example/bellwren',
      ),
    );
    expect(Clipboard.setStringAsync).toHaveBeenCalledWith(
      'maple otter candle river',
    );
  });

  test('does not open the listing again on foreground', async () => {
    await renderPair({ openAssistant: true });
    await returnToForeground();

    expect(openURL).toHaveBeenCalledTimes(1);
  });

  test('keeps the session when the params change', async () => {
    const { navigation } = await renderPair({ openAssistant: true });
    await act(async () => navigation.navigate('Pair'));

    expect(runtime.services.server.getDevice().pairingSessions).toMatchObject([
      { state: 'shown' },
    ]);
  });

  test('shows a toast if the listing cannot be opened', async () => {
    jest
      .mocked(openURL)
      .mockRejectedValueOnce(new Error('no handler for the URL'));
    await renderPair({ openAssistant: true });

    expect(
      await screen.findByText(/Couldn't open the assistant/),
    ).toBeOnTheScreen();
  });

  test('opens nothing without the param', async () => {
    await renderPair();

    expect(openURL).not.toHaveBeenCalled();
  });
});
