import { act, screen } from '@testing-library/react-native';

import { DAY_MS } from '~/domain/zonedTime';
import { DiagnosticsScreen } from '~/screens/DiagnosticsScreen';
import { pressButton } from '~tests/support/interactions';
import { renderScreen } from '~tests/support/renderScreen';
import {
  addUserAlarm,
  connectAssistant,
  createTestRuntime,
  type TestRuntime,
} from '~tests/support/testRuntime';

let runtime: TestRuntime;
let services: TestRuntime['services'];

beforeEach(() => {
  jest.useFakeTimers();
  runtime = createTestRuntime();
  services = runtime.services;
});

function renderDiagnostics() {
  return renderScreen(DiagnosticsScreen, { runtime, name: 'Diagnostics' });
}

describe('device checks', () => {
  test('passes when every set alarm is in the system', async () => {
    await addUserAlarm(runtime);
    await renderDiagnostics();

    expect(screen.getByText('All checks passed')).toBeOnTheScreen();
    expect(screen.getByText('The phone confirmed 1 alarm.')).toBeOnTheScreen();
  });

  test('omits values that the platform cannot measure', async () => {
    await renderDiagnostics();

    expect(screen.queryByText(/volume|Full-screen/)).toBeNull();
  });

  test.each([
    [
      'alarms',
      'Open Settings',
      () => services.alarmScheduler.setPermission('denied'),
    ],
    [
      'notifications',
      'Open Settings',
      () => services.notifier.setPermission('denied'),
    ],
    [
      'fullScreen',
      'Open Settings',
      () =>
        services.alarmScheduler.setDiagnostics({
          canUseFullScreen: false,
          alarmVolume: 1,
        }),
    ],
    [
      'sound',
      'Change volume',
      () =>
        services.alarmScheduler.setDiagnostics({
          canUseFullScreen: true,
          alarmVolume: 0,
        }),
    ],
  ])(
    'opens the %s settings page as the fix',
    async (expectedPage, label, arrangeFault) => {
      arrangeFault();
      await renderDiagnostics();
      await pressButton(label);

      expect(services.alarmScheduler.openedSettingsPages).toEqual([
        expectedPage,
      ]);
    },
  );

  test.each([
    ['alarmScheduler', 'Allow alarms'],
    ['notifier', 'Allow notifications'],
  ] as const)(
    'requests an undetermined %s permission',
    async (serviceName, label) => {
      services[serviceName].setPermission('undetermined');
      await renderDiagnostics();
      await pressButton(label);

      expect(screen.getByText('All checks passed')).toBeOnTheScreen();
    },
  );

  test('measures again on foreground', async () => {
    await renderDiagnostics();
    services.alarmScheduler.setPermission('denied');
    await act(async () => services.lifecycle.setForeground(true));

    expect(screen.getByText('Alarms are off for this app')).toBeOnTheScreen();
  });

  test('sets a missing alarm again', async () => {
    const schedule = jest
      .spyOn(services.alarmScheduler, 'schedule')
      .mockResolvedValue();
    await addUserAlarm(runtime);
    await renderDiagnostics();
    schedule.mockRestore();
    await pressButton('Set again');

    expect(screen.getByText('Every alarm is in the system')).toBeOnTheScreen();
  });

  test('does not count an alarm that has rung as missing', async () => {
    await addUserAlarm(runtime);
    services.clock.advanceBy(DAY_MS);
    services.alarmScheduler.removeAllAlarms();
    await renderDiagnostics();

    expect(screen.getByText('No alarms are set')).toBeOnTheScreen();
  });

  test('navigates to the list for a failed alarm', async () => {
    services.alarmScheduler.setError(new Error('schedule failed'));
    await addUserAlarm(runtime);
    const { navigation } = await renderDiagnostics();
    await pressButton('Review alarms');

    expect(navigation.getCurrentRoute()?.name).toBe('Alarms');
  });

  test('passes no device check if the measurement fails', async () => {
    jest
      .spyOn(services.alarmScheduler, 'list')
      .mockRejectedValue(new Error('list failed'));
    await renderDiagnostics();

    expect(screen.getByText("Couldn't check this phone")).toBeOnTheScreen();
    expect(screen.queryByText(/are allowed|All checks passed/)).toBeNull();
  });
});

describe('assistant checks', () => {
  beforeEach(() => connectAssistant(runtime));

  test('does not pass before the server responds', async () => {
    jest
      .spyOn(services.apiClient, 'listCommands')
      .mockReturnValue(new Promise(() => {}));
    await renderDiagnostics();

    expect(
      screen.getByRole('heading', { name: 'Checking…' }),
    ).toBeOnTheScreen();
  });

  test('retries an unreachable server', async () => {
    services.network.setAirplaneMode(true);
    await renderDiagnostics();
    services.network.setAirplaneMode(false);
    await pressButton('Try again');

    expect(
      screen.getByText('Assistants can reach this phone'),
    ).toBeOnTheScreen();
  });

  test('navigates to Connections after a reinstall', async () => {
    runtime.alarmStore.setState({ deviceId: null });
    const { navigation } = await renderDiagnostics();
    await pressButton('Reconnect');

    expect(navigation.getCurrentRoute()?.name).toBe('Connections');
  });

  test.each([
    ['Requests wait until you open Bellwren', null],
    [
      'Background delivery is set up',
      { value: 'token', environment: 'sandbox' },
    ],
  ] as const)(
    'shows "%s" for pushToken %j',
    async (expectedText, pushToken) => {
      runtime.syncStore.setState({ pushToken });
      await renderDiagnostics();

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );
});
