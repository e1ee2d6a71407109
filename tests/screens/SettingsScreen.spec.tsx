import { act, fireEvent, screen } from '@testing-library/react-native';

import { SettingsScreen } from '~/screens/SettingsScreen';
import { pressButton } from '~tests/support/interactions';
import { renderScreen } from '~tests/support/renderScreen';
import {
  addUserAlarm,
  connectAssistant,
  createTestRuntime,
  getSystemAlarms,
  type TestRuntime,
} from '~tests/support/testRuntime';

let runtime: TestRuntime;

beforeEach(() => {
  jest.useFakeTimers();
  runtime = createTestRuntime();
});

function renderSettings() {
  return renderScreen(SettingsScreen, { runtime, name: 'Settings' });
}

function enableBoringMode() {
  return fireEvent(screen.getByLabelText('Boring mode'), 'valueChange', true);
}

test('stores boringMode when its switch changes', async () => {
  await renderSettings();
  await enableBoringMode();

  expect(runtime.settingsStore.getState().boringMode).toBe(true);
});

test('shows a toast if boringMode cannot be stored', async () => {
  await renderSettings();
  jest.spyOn(runtime.services.storage, 'set').mockImplementation(() => {
    throw new Error('storage is full');
  });
  await enableBoringMode();

  expect(screen.getByText(/couldn't be saved/)).toBeOnTheScreen();
});

test('shows the reliability notice', async () => {
  await renderSettings();

  expect(
    screen.getByText(/can fail to set or ring an alarm/),
  ).toBeOnTheScreen();
});

test.each([
  ['Connections', /^Connections/],
  ['Activity', /^Activity/],
  ['Upgrade', /^Upgrade/],
  ['Privacy', /^Privacy/],
  ['Diagnostics', /^Will my alarms ring/],
])('navigates to %s', async (expectedRouteName, label) => {
  const { navigation } = await renderSettings();
  await fireEvent.press(screen.getByText(label));

  expect(navigation.getCurrentRoute()?.name).toBe(expectedRouteName);
});

test('updates the diagnostics summary on focus', async () => {
  const { navigation } = await renderSettings();
  await act(async () => navigation.navigate('Diagnostics'));
  runtime.services.notifier.setPermission('denied');
  await act(async () => navigation.goBack());

  expect(screen.getByText('1 thing to fix')).toBeOnTheScreen();
});

describe('Delete all data', () => {
  function listServerConnections() {
    return runtime.services.server
      .listDevices()
      .flatMap(({ connections }) => connections);
  }

  beforeEach(async () => {
    await connectAssistant(runtime);
    await addUserAlarm(runtime);
    await renderSettings();
  });

  test('removes every alarm and connection', async () => {
    await pressButton('Delete all data');

    expect(screen.getByText('All data deleted')).toBeOnTheScreen();
    expect(getSystemAlarms(runtime)).toEqual([]);
    expect(listServerConnections()).toEqual([]);
  });

  test('changes nothing if the dialog is cancelled', async () => {
    runtime.services.dialog.setResponse(false);
    await pressButton('Delete all data');

    expect(getSystemAlarms(runtime)).toHaveLength(1);
    expect(listServerConnections()).toHaveLength(1);
  });

  test('does not report success while the server is unreachable', async () => {
    runtime.services.network.setAirplaneMode(true);
    await pressButton('Delete all data');

    expect(screen.getByText('Waiting for the server')).toBeOnTheScreen();
    expect(screen.queryByText('All data deleted')).toBeNull();
  });

  test('completes a pending deletion on retry', async () => {
    runtime.services.network.setAirplaneMode(true);
    await pressButton('Delete all data');
    runtime.services.network.setAirplaneMode(false);
    await pressButton('Try again');

    expect(screen.queryByText('Waiting for the server')).toBeNull();
    expect(listServerConnections()).toEqual([]);
  });

  test('warns that an alarm may still ring after a scheduler error', async () => {
    runtime.services.alarmScheduler.setError(new Error('cancel failed'));
    await pressButton('Delete all data');

    expect(screen.getByText(/may still ring/)).toBeOnTheScreen();
  });
});
