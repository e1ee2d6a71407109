import { act, screen } from '@testing-library/react-native';

import { DAY_MS, MINUTE_MS } from '~/domain/zonedTime';
import { HomeScreen } from '~/screens/HomeScreen';
import { pressButton } from '~tests/support/interactions';
import { renderScreen } from '~tests/support/renderScreen';
import {
  addAssistantAlarm,
  addUserAlarm,
  addUserAlarms,
  connectAssistant,
  createTestRuntime,
  type TestRuntime,
} from '~tests/support/testRuntime';

// FlatList updates its window on a timer, which would fire outside act().
jest.useFakeTimers();

let runtime: TestRuntime;

function renderHome() {
  return renderScreen(HomeScreen, { runtime });
}

beforeEach(() => {
  runtime = createTestRuntime();
});

it('shows the hint when there are no alarms', async () => {
  await renderHome();

  expect(
    screen.getByText('Ask your assistant or tell me here'),
  ).toBeOnTheScreen();
});

it('shows the duration until the next alarm', async () => {
  await addUserAlarm(runtime);
  await renderHome();

  expect(screen.getByText('Rings in 16 h 10 min')).toBeOnTheScreen();
});

it('shows the next three alarms in the room', async () => {
  for (const hour of [9, 7, 8, 6]) await addUserAlarm(runtime, { hour });
  await renderHome();

  const shelfButtons = screen.getAllByRole('button', {
    name: /Tomorrow, Set$/,
  });

  expect(shelfButtons).toHaveLength(3);
  expect(shelfButtons[0]).toHaveAccessibleName(/^6:30 AM/);
  expect(shelfButtons[2]).toHaveAccessibleName(/^8:30 AM/);
});

it('counts a repeating alarm as one', async () => {
  await addUserAlarms(runtime, 4);
  await addUserAlarm(runtime, { repeatDays: [1, 2, 3] });
  await renderHome();

  expect(
    screen.getByRole('button', { name: '5 / 5 alarms' }),
  ).toBeOnTheScreen();
});

it('replaces the room with the list in Boring mode', async () => {
  await renderHome();

  await act(() => runtime.settingsStore.setState({ boringMode: true }));

  expect(screen.queryByTestId('room')).not.toBeOnTheScreen();
  expect(screen.getByTestId('alarm-list')).toBeOnTheScreen();
});

it('shows the latest activity event with its age', async () => {
  await addAssistantAlarm(runtime, await connectAssistant(runtime), {
    label: 'Train to work',
  });
  runtime.services.clock.advanceBy(2 * MINUTE_MS);
  await renderHome();

  expect(screen.getByText('Claude set “Train to work”')).toBeOnTheScreen();
  expect(screen.getByText('2 minutes ago')).toBeOnTheScreen();
});

it('shows a failed alarm in preference to a later activity event', async () => {
  runtime.services.alarmScheduler.setError(new Error('schedule failed'));
  await addUserAlarm(runtime, { hour: 9 });
  runtime.services.alarmScheduler.setError(null);
  await addUserAlarm(runtime);
  await renderHome();

  expect(screen.getByText("9:30 AM alarm isn't set")).toBeOnTheScreen();
});

it('replaces the hint with a concerned character when an alarm has failed', async () => {
  runtime.services.alarmScheduler.setError(new Error('schedule failed'));
  await addUserAlarm(runtime);
  await renderHome();

  expect(
    screen.getByTestId('scene-day-concerned', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/^Ask your assistant/)).not.toBeOnTheScreen();
});

it('stops flagging a failed one-off a day after its time', async () => {
  runtime.services.alarmScheduler.setError(new Error('schedule failed'));
  await addUserAlarm(runtime);
  runtime.services.clock.advanceBy(2 * DAY_MS);
  await renderHome();

  expect(screen.queryByText('Needs attention')).not.toBeOnTheScreen();
});

it.each([
  ['1 / 5 alarms', 'Upgrade'],
  ['Settings', 'Settings'],
  [/All alarms/, 'Alarms'],
  [/^6:30 AM, Wake up/, 'AlarmDetail'],
])(
  'navigates from the button %s to %s',
  async (buttonName, expectedRouteName) => {
    await addUserAlarm(runtime);
    const { navigation } = await renderHome();

    await pressButton(buttonName);

    expect(navigation.getCurrentRoute()?.name).toBe(expectedRouteName);
  },
);

it('navigates from the empty room to Connections', async () => {
  const { navigation } = await renderHome();

  await pressButton(/Connect an assistant/);

  expect(navigation.getCurrentRoute()?.name).toBe('Connections');
});

it.each([false, true])(
  'shows the permission banner with boringMode %s',
  async (boringMode) => {
    runtime.settingsStore.setState({ boringMode });
    runtime.systemStore.setState({ alarmPermission: 'denied' });
    await renderHome();

    expect(screen.getByText('Alarms are off for this app')).toBeOnTheScreen();
  },
);
