import { act, screen } from '@testing-library/react-native';

import { AlarmBanners } from '~/features/alarms/components/AlarmBanners';
import { reconcileAlarms } from '~/features/alarms/reconcileAlarms';
import { snoozeAlarm } from '~/features/ringing/ringingActions';
import { syncWithServer } from '~/features/sync/syncWithServer';
import { alarmStoreDefinition } from '~/state/alarmStore';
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

async function renderBanners() {
  await reconcileAlarms(runtime);
  return renderScreen(AlarmBanners, { runtime });
}

beforeEach(() => {
  runtime = createTestRuntime();
});

describe('full-screen permission', () => {
  function setFullScreenPermission(canUseFullScreen: boolean) {
    runtime.services.alarmScheduler.setDiagnostics({
      canUseFullScreen,
      alarmVolume: 1,
    });
  }

  it('opens its settings page when it is denied', async () => {
    setFullScreenPermission(false);
    await renderBanners();

    await pressButton('Allow');

    expect(runtime.services.alarmScheduler.openedSettingsPages).toEqual([
      'fullScreen',
    ]);
  });

  it('is read again on return to the foreground', async () => {
    setFullScreenPermission(false);
    await renderBanners();

    setFullScreenPermission(true);
    await act(() => runtime.services.lifecycle.setForeground(true));

    expect(screen.queryByText(/lock screen/)).not.toBeOnTheScreen();
  });
});

describe('alarm permission', () => {
  it('opens the system settings when it is denied', async () => {
    runtime.services.alarmScheduler.setPermission('denied');
    await renderBanners();

    await pressButton('Open Settings');

    expect(runtime.services.alarmScheduler.openedSettingsPages).toEqual([
      'alarms',
    ]);
  });

  it('prompts when it is undetermined', async () => {
    runtime.services.alarmScheduler.setPermission('undetermined');
    await renderBanners();

    await pressButton('Allow alarms');

    expect(runtime.systemStore.getState().alarmPermission).toBe('granted');
  });
});

describe('snooze', () => {
  beforeEach(async () => {
    const { systemAlarmId } = await addUserAlarm(runtime, { repeatDays: [3] });
    await snoozeAlarm(runtime, systemAlarmId!);
    await renderBanners();
  });

  it('shows when the alarm rings again', () => {
    expect(screen.getByText('Snoozed until 2:29 PM')).toBeOnTheScreen();
  });

  it('ends the snooze and keeps the repeating alarm', async () => {
    await pressButton('End snooze');

    expect(getSystemAlarms(runtime)).toMatchObject([{ snoozedUntil: null }]);
  });

  it('warns that the alarm may still ring after a scheduler error', async () => {
    runtime.services.alarmScheduler.setError(new Error('stop failed'));

    await pressButton('End snooze');

    expect(screen.getByText(/It may still ring/)).toBeOnTheScreen();
  });
});

describe('unreadable alarms', () => {
  it.each([
    [0, true],
    [1, false],
  ])(
    'leaves %d system alarms when the confirmation returns %s',
    async (expectedCount, isConfirmed) => {
      await addUserAlarm(runtime);
      runtime.alarmStore.setState(alarmStoreDefinition.recoveryState!);
      runtime.services.dialog.setResponse(isConfirmed);
      await renderBanners();

      await pressButton('Remove');

      expect(getSystemAlarms(runtime)).toHaveLength(expectedCount);
    },
  );
});

describe('connections', () => {
  it('navigates to Connections when needsReconnection is true', async () => {
    runtime.connectionStore.setState({ needsReconnection: true });
    const { navigation } = await renderBanners();

    await pressButton('Reconnect');

    expect(navigation.getCurrentRoute()?.name).toBe('Connections');
  });

  it('ignores an unreachable server when there are no connections', async () => {
    runtime.services.network.setAirplaneMode(true);
    await syncWithServer(runtime);
    await renderBanners();

    expect(screen.queryByText("Can't reach the server")).not.toBeOnTheScreen();
  });

  it('removes the unreachable banner after a successful retry', async () => {
    await connectAssistant(runtime);
    runtime.syncStore.setState({ serverStatus: 'unreachable' });
    await renderBanners();

    await pressButton('Try again');

    expect(screen.queryByText("Can't reach the server")).not.toBeOnTheScreen();
  });

  it('shows a toast after a failed retry', async () => {
    await connectAssistant(runtime);
    runtime.services.network.setAirplaneMode(true);
    await syncWithServer(runtime);
    await renderBanners();

    await pressButton('Try again');

    expect(screen.getByText(/Still offline/)).toBeOnTheScreen();
  });
});
