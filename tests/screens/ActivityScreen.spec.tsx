import { act, screen } from '@testing-library/react-native';

import { cancelAlarm } from '~/features/alarms/cancelAlarm';
import { ActivityScreen } from '~/screens/ActivityScreen';
import { pressButton } from '~tests/support/interactions';
import { renderScreen } from '~tests/support/renderScreen';
import {
  addAssistantAlarm,
  addUserAlarm,
  connectAssistant,
  createTestRuntime,
  type TestRuntime,
} from '~tests/support/testRuntime';

let runtime: TestRuntime;

beforeEach(() => {
  jest.useFakeTimers();
  runtime = createTestRuntime();
});

function renderActivity() {
  return renderScreen(ActivityScreen, { runtime, name: 'Activity' });
}

test('shows the empty state without events', async () => {
  await renderActivity();

  expect(screen.getByText('All quiet so far')).toBeOnTheScreen();
});

test('groups events by local date, newest first', async () => {
  for (const time of [
    '2027-01-10T09:00',
    '2027-01-12T23:59',
    '2027-01-13T00:00',
    '2027-01-13T14:00',
  ]) {
    runtime.services.clock.setTime(`${time}:00-05:00`);
    await addUserAlarm(runtime);
  }
  await renderActivity();

  expect(
    screen.getAllByRole('heading').map((heading) => heading.props.children),
  ).toEqual(['Today', 'Yesterday', 'Sun, Jan 10']);
});

test('shows an event that arrives while mounted', async () => {
  const connectionId = await connectAssistant(runtime);
  await renderActivity();
  await act(() =>
    addAssistantAlarm(runtime, connectionId, { label: 'Train to work' }),
  );

  expect(screen.getByText('Claude set “Train to work”')).toBeOnTheScreen();
});

test('shows the reason of a failure', async () => {
  runtime.services.alarmScheduler.setPermission('denied');
  await addUserAlarm(runtime);
  await renderActivity();

  expect(screen.getByText('Alarms were off for this app.')).toBeOnTheScreen();
});

test('follows the 24-hour setting', async () => {
  runtime.services.clock.set24HourFormat(true);
  await addUserAlarm(runtime);
  await renderActivity();

  expect(screen.getByText('14:20')).toBeOnTheScreen();
});

test("navigates to the event's alarm", async () => {
  const { id } = await addUserAlarm(runtime, { label: 'Gym' });
  const { navigation } = await renderActivity();
  await pressButton(/You set “Gym”/);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'AlarmDetail',
    params: { alarmId: id },
  });
});

test('renders no button for an event of a deleted alarm', async () => {
  const { id } = await addUserAlarm(runtime, { label: 'Gym' });
  await cancelAlarm(runtime, id);
  await renderActivity();

  expect(screen.getByText('You deleted “Gym”')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Gym/ })).toBeNull();
});
