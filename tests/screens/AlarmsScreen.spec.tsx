import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DAY_MS } from '~/domain/zonedTime';
import { updateAlarm } from '~/features/alarms/updateAlarm';
import { refreshEntitlement } from '~/features/billing/entitlement';
import { AlarmsScreen } from '~/screens/AlarmsScreen';
import { buildAlarm } from '~tests/support/builders';
import { pressButton } from '~tests/support/interactions';
import { renderScreen } from '~tests/support/renderScreen';
import {
  addAssistantAlarm,
  addUserAlarm,
  addUserAlarms,
  connectAssistant,
  createTestRuntime,
  getSystemAlarms,
  type TestRuntime,
} from '~tests/support/testRuntime';

const SWITCH_VALUE_PROP = Platform.OS === 'android' ? 'on' : 'value';

// FlatList updates its window on a timer, which would fire outside act().
jest.useFakeTimers();

let runtime: TestRuntime;

function renderAlarms() {
  return renderScreen(AlarmsScreen, { runtime, name: 'Alarms' });
}

async function addDisabledAlarm() {
  const { id } = await addUserAlarm(runtime);
  await updateAlarm(runtime, id, { enabled: false });
}

function getSwitch() {
  return screen.getByLabelText('6:30 AM alarm');
}

function performDeleteAction() {
  return fireEvent(
    screen.getByRole('button', { name: /^6:30 AM/ }),
    'accessibilityAction',
    { nativeEvent: { actionName: 'delete' } },
  );
}

beforeEach(() => {
  runtime = createTestRuntime();
});

describe('rows', () => {
  it('shows the hint when there are none', async () => {
    await renderAlarms();

    expect(
      screen.getByText('Ask your assistant or tell me here'),
    ).toBeOnTheScreen();
  });

  it('labels a row with its time, label, repeat days, source, kind and status', async () => {
    await addAssistantAlarm(runtime, await connectAssistant(runtime), {
      repeatDays: [1, 2, 3, 4, 5],
      kind: 'leave',
      label: 'Train',
    });
    await renderAlarms();

    expect(
      screen.getByRole('button', {
        name: '6:30 AM, Train, Mon–Fri · Claude, Leave, Set',
      }),
    ).toBeOnTheScreen();
  });

  it.each([
    ['set', 'Set'],
    ['pending', 'Pending'],
    ['failed', 'Failed'],
    ['cancelled', 'Off'],
  ] as const)('shows the status %s as "%s"', async (status, expectedText) => {
    runtime.alarmStore.setState({ alarms: [buildAlarm({ status })] });
    await renderAlarms();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('inserts a new alarm in order of next ring time', async () => {
    await addUserAlarm(runtime, { label: 'Alarm tomorrow' });
    await renderAlarms();

    await act(() =>
      addUserAlarm(runtime, {
        hour: 22,
        date: '2027-01-13',
        label: 'Alarm tonight',
      }),
    );

    expect(screen.getAllByTestId('alarm-row')[0]).toHaveTextContent(
      /Alarm tonight/,
    );
  });

  it('follows the 24-hour setting', async () => {
    runtime.services.clock.set24HourFormat(true);
    await addUserAlarm(runtime, { hour: 18 });
    await renderAlarms();

    expect(screen.getByText('18:30')).toBeOnTheScreen();
  });

  it('omits the past date of a disabled alarm', async () => {
    await addDisabledAlarm();
    runtime.services.clock.advanceBy(3 * DAY_MS);
    await renderAlarms();

    expect(screen.getByText('Once · You')).toBeOnTheScreen();
  });

  it('mounts a subset of 100 rows', async () => {
    runtime.services.billing.setSubscribed(true);
    await refreshEntitlement(runtime);
    await addUserAlarms(runtime, 100);
    await renderAlarms();

    expect(screen.getAllByTestId('alarm-row').length).toBeLessThan(30);
  });

  it('opens Alarm Detail for the pressed row', async () => {
    const { id } = await addUserAlarm(runtime);
    const { navigation } = await renderAlarms();

    await pressButton(/^6:30 AM/);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'AlarmDetail',
      params: { alarmId: id },
    });
  });
});

describe('switch', () => {
  it('cancels the system alarm when turned off', async () => {
    await addUserAlarm(runtime);
    await renderAlarms();

    await fireEvent(getSwitch(), 'valueChange', false);

    expect(getSystemAlarms(runtime)).toEqual([]);
  });

  it('stays on when the system cannot cancel the alarm', async () => {
    await addUserAlarm(runtime);
    runtime.services.alarmScheduler.setError(new Error('cancel failed'));
    await renderAlarms();

    await fireEvent(getSwitch(), 'valueChange', false);

    expect(getSwitch()).toHaveProp(SWITCH_VALUE_PROP, true);
  });

  it('offers Upgrade when turned on at the limit', async () => {
    await addDisabledAlarm();
    await addUserAlarms(runtime, 5);
    const { navigation } = await renderAlarms();

    await fireEvent(getSwitch(), 'valueChange', true);
    await pressButton('Upgrade');

    expect(navigation.getCurrentRoute()?.name).toBe('Upgrade');
  });

  it('shows a toast when storage cannot be written', async () => {
    await addDisabledAlarm();
    await renderAlarms();
    runtime.services.storage.set = () => {
      throw new Error('disk full');
    };

    await fireEvent(getSwitch(), 'valueChange', true);

    expect(screen.getByText(/That couldn't be saved/)).toBeOnTheScreen();
  });
});

describe('Try again', () => {
  it('gives the reason in the past tense', async () => {
    await addUserAlarms(runtime, 6);
    await renderAlarms();

    expect(screen.getByText('You were at your alarm limit.')).toBeOnTheScreen();
  });

  it('prompts for an undetermined permission before it schedules the alarm', async () => {
    runtime.services.alarmScheduler.setPermission('undetermined');
    await addUserAlarm(runtime);
    await renderAlarms();

    await pressButton('Try again');

    expect(screen.getByText('Set')).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  beforeEach(async () => {
    await addUserAlarm(runtime);
    await renderAlarms();
  });

  it('deletes the alarm when its row is swiped open', async () => {
    await fireEvent(screen.getByText('Wake up'), 'swipeableOpen');

    expect(getSystemAlarms(runtime)).toEqual([]);
  });

  it('ignores a press that ends a swipe', async () => {
    await fireEvent(screen.getByText('Wake up'), 'swipeableOpenStartDrag');

    await pressButton(/^6:30 AM/);

    expect(screen.getByTestId('alarm-list')).toBeOnTheScreen();
  });

  it('deletes the alarm with the accessibility action', async () => {
    await performDeleteAction();

    expect(getSystemAlarms(runtime)).toEqual([]);
  });

  it('schedules the alarm again on Undo', async () => {
    await performDeleteAction();

    await pressButton('Undo');

    expect(getSystemAlarms(runtime)).toHaveLength(1);
  });

  it('warns that the alarm may still ring after a scheduler error', async () => {
    runtime.services.alarmScheduler.setError(new Error('cancel failed'));

    await performDeleteAction();

    expect(screen.getByText(/It may still ring/)).toBeOnTheScreen();
  });
});
