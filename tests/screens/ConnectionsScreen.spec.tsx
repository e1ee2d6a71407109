import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { MINUTE_MS } from '~/domain/zonedTime';
import { ConnectionsScreen } from '~/screens/ConnectionsScreen';
import { pressButton } from '~tests/support/interactions';
import { renderScreen } from '~tests/support/renderScreen';
import {
  connectAssistant,
  createTestRuntime,
  type TestRuntime,
} from '~tests/support/testRuntime';

jest.mock('expo-clipboard', () => ({
  setStringAsync: jest.fn(async () => true),
}));

let runtime: TestRuntime;

beforeEach(() => {
  jest.useFakeTimers();
  runtime = createTestRuntime();
});

function renderConnections() {
  return renderScreen(ConnectionsScreen, { runtime, name: 'Connections' });
}

describe('list', () => {
  test('shows a loading row until the first response', async () => {
    jest
      .spyOn(runtime.services.apiClient, 'listConnections')
      .mockReturnValue(new Promise(() => {}));
    await renderConnections();

    expect(screen.getByText('Loading assistants')).toBeOnTheScreen();
  });

  test('shows the empty state without connections', async () => {
    await renderConnections();

    expect(screen.getByText('No assistants yet')).toBeOnTheScreen();
  });

  test('shows the name, paired date and last activity', async () => {
    await connectAssistant(runtime);
    runtime.services.clock.advanceBy(2 * MINUTE_MS);
    await renderConnections();

    expect(screen.getByText('Claude')).toBeOnTheScreen();
    expect(screen.getByText('Paired Jan 13')).toBeOnTheScreen();
    expect(screen.getByText('Active 2 minutes ago')).toBeOnTheScreen();
  });

  test('asks to reconnect after a reinstall', async () => {
    await connectAssistant(runtime);
    runtime.alarmStore.setState({ deviceId: null });
    await renderConnections();

    expect(screen.getByText('Reconnect your assistants')).toBeOnTheScreen();
  });

  test('keeps the stored connections while the server is unreachable', async () => {
    await connectAssistant(runtime);
    runtime.services.network.setAirplaneMode(true);
    await renderConnections();

    expect(screen.getByText("Can't reach the server")).toBeOnTheScreen();
    expect(screen.getByText('Claude')).toBeOnTheScreen();
  });

  test('removes the notice after a successful retry', async () => {
    runtime.services.network.setAirplaneMode(true);
    await renderConnections();
    runtime.services.network.setAirplaneMode(false);
    await pressButton('Try again');

    expect(screen.queryByText("Can't reach the server")).toBeNull();
  });

  test('shows a toast after a failed retry', async () => {
    runtime.services.network.setAirplaneMode(true);
    await renderConnections();
    await pressButton('Try again');

    expect(screen.getByText(/Still offline/)).toBeOnTheScreen();
  });
});

describe('Revoke', () => {
  beforeEach(async () => {
    await connectAssistant(runtime, 'Claude');
    await connectAssistant(runtime, 'ChatGPT');
    await renderConnections();
  });

  test('removes only the confirmed connection', async () => {
    await pressButton('Revoke Claude');

    expect(screen.queryByText('Claude')).toBeNull();
    expect(runtime.services.server.getDevice().connections).toMatchObject([
      { assistantName: 'ChatGPT' },
    ]);
  });

  test('changes nothing if the dialog is cancelled', async () => {
    runtime.services.dialog.setResponse(false);
    await pressButton('Revoke Claude');

    expect(runtime.services.server.getDevice().connections).toHaveLength(2);
  });

  test('keeps the row after a network error', async () => {
    runtime.services.network.setAirplaneMode(true);
    await pressButton('Revoke Claude');

    expect(screen.getByText(/Couldn't revoke Claude/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Revoke Claude' })).toBeEnabled();
  });
});

describe('Connect an assistant', () => {
  test('copies the connector address', async () => {
    await renderConnections();
    await pressButton(/^Copy connector address/);

    expect(Clipboard.setStringAsync).toHaveBeenCalledWith(
      'https://bellwren.example/mcp',
    );
    expect(screen.getByText('Address copied')).toBeOnTheScreen();
  });

  test('shows an error if the clipboard rejects the address', async () => {
    jest
      .mocked(Clipboard.setStringAsync)
      .mockRejectedValueOnce(new Error('clipboard is unavailable'));
    await renderConnections();
    await pressButton(/^Copy connector address/);

    expect(screen.getByText(/Couldn't copy/)).toBeOnTheScreen();
  });

  test.each([
    ['Show my four words', undefined],
    ['Open in the assistant', { openAssistant: true }],
  ])('%s navigates to Pair', async (label, expectedParams) => {
    const { navigation } = await renderConnections();
    await pressButton(label);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Pair',
      params: expectedParams,
    });
  });
});
