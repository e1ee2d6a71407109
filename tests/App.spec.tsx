import type { InitialState } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import { Keyboard } from 'react-native';

import { App } from '~/App';
import { reconcileAlarms } from '~/features/alarms/reconcileAlarms';
import { pressButton } from '~tests/support/interactions';
import {
  addUserAlarm,
  createTestRuntime,
  type TestRuntime,
} from '~tests/support/testRuntime';

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(),
}));
jest.mock('expo-splash-screen');
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlatList updates its window on a timer, which would fire outside act().
jest.useFakeTimers();

let runtime: TestRuntime;

function renderApp(route?: InitialState['routes'][number]) {
  return render(
    <App
      runtime={runtime}
      initialNavigationState={route && { routes: [{ name: 'Home' }, route] }}
    />,
  );
}

function openUrl(url: string) {
  const { calls } = jest.mocked(Linking.addEventListener).mock;
  return act(() => calls.forEach(([, listener]) => listener({ url })));
}

function ringNextAlarm() {
  runtime.services.alarmScheduler.ringNextAlarm();
  return act(() => reconcileAlarms(runtime));
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(Linking.getLinkingURL).mockReturnValue(null);
  runtime = createTestRuntime();
  runtime.settingsStore.setState({ onboarded: true, boringMode: true });
});

describe('launch', () => {
  it('starts on Onboarding until it is completed', async () => {
    runtime.settingsStore.setState({ onboarded: false });
    await renderApp();

    expect(
      screen.getByRole('button', { name: 'I understand' }),
    ).toBeOnTheScreen();
  });

  it('hides the splash screen once the fonts are loaded', async () => {
    await renderApp();

    expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
  });
});

describe('result notification', () => {
  it('opens Alarm Detail when pressed', async () => {
    const { id } = await addUserAlarm(runtime, { label: 'Gym' });
    await renderApp();

    await act(() => runtime.services.notifier.pressNotification(id));

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Gym');
  });

  it('opens Alarm Detail when it launched the app', async () => {
    const { id } = await addUserAlarm(runtime, { label: 'Gym' });
    runtime.services.notifier.onPress = (listener) => {
      listener(id);
      return () => {};
    };

    await renderApp();

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Gym');
  });
});

describe('bellwren://pair', () => {
  it('opens Pair when it launched the app', async () => {
    jest.mocked(Linking.getLinkingURL).mockReturnValue('bellwren://pair');

    await renderApp();

    expect(screen.getByText('Your four words')).toBeOnTheScreen();
  });

  it('keeps the pairing session of an open Pair screen', async () => {
    const createPairing = jest.fn(runtime.services.apiClient.createPairing);
    runtime.services.apiClient = {
      ...runtime.services.apiClient,
      createPairing,
    };
    await renderApp();

    await openUrl('bellwren://pair');
    await openUrl('bellwren://pair');

    expect(createPairing).toHaveBeenCalledTimes(1);
  });

  it('ignores a URL with another path', async () => {
    await renderApp();

    await openUrl('bellwren://pairs');

    expect(screen.queryByText('Your four words')).not.toBeOnTheScreen();
  });
});

describe('ringing', () => {
  beforeEach(async () => {
    const { id } = await addUserAlarm(runtime, { repeatDays: [4] });
    await renderApp({ name: 'AlarmDetail', params: { alarmId: id } });
  });

  it('dismisses the keyboard', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await ringNextAlarm();

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('stays open after the Android back button', async () => {
    await ringNextAlarm();

    await fireEvent(
      screen.getByRole('button', { name: 'Stop' }),
      'requestClose',
    );

    expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
  });

  it('returns to the typed text after Stop', async () => {
    await fireEvent.changeText(screen.getByLabelText('Label'), 'Gym');
    await ringNextAlarm();

    await pressButton('Stop');

    expect(
      screen.queryByRole('button', { name: 'Stop' }),
    ).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Gym');
  });
});

describe('render error', () => {
  const error = new Error('render failed');
  let getNow: jest.SpyInstance;

  beforeEach(async () => {
    // React logs every error that a boundary catches.
    const logError = jest.spyOn(console, 'error').mockImplementation();
    getNow = jest
      .spyOn(runtime.services.clock, 'getNow')
      .mockImplementation(() => {
        throw error;
      });
    await renderApp();
    logError.mockRestore();
  });

  it('is sent to the crash reporter', () => {
    expect(runtime.services.crashReporter.reportedErrors).toContain(error);
  });

  it('recovers on Try again', async () => {
    getNow.mockRestore();

    await pressButton('Try again');

    expect(screen.getByTestId('alarm-list')).toBeOnTheScreen();
  });
});
