import { screen } from '@testing-library/react-native';

import { reconcileAlarms } from '~/features/alarms/reconcileAlarms';
import { RingingScreen } from '~/screens/RingingScreen';
import { pressButton } from '~tests/support/interactions';
import { renderScreen } from '~tests/support/renderScreen';
import {
  addUserAlarm,
  createTestRuntime,
  getSystemAlarms,
} from '~tests/support/testRuntime';

let runtime;

async function renderRingingAlarm(settings = {}) {
  await addUserAlarm(runtime, settings);
  runtime.services.clock.setTime('2027-01-14T06:30:00-05:00');
  runtime.services.alarmScheduler.ringDueAlarms();
  await reconcileAlarms(runtime);
  await renderScreen(RingingScreen, { runtime });
}

beforeEach(() => {
  jest.useFakeTimers();
  runtime = createTestRuntime();
});
afterEach(() => jest.useRealTimers());

it('shows the time and label of the ringing alarm', async () => {
  await renderRingingAlarm({ label: 'Gym' });

  expect(screen.getByText('6:30 AM')).toBeVisible();
  expect(screen.getByText('Gym')).toBeVisible();
});

it.each([
  ['wake', 'piano'],
  ['leave', 'marimba'],
  ['headsup', 'chime'],
])('animates a %s alarm on the %s', async (kind, instrument) => {
  await renderRingingAlarm({ kind });

  expect(
    screen.getByTestId(`scene-dawn-${instrument}`, {
      includeHiddenElements: true,
    }),
  ).toBeOnTheScreen();
});

it('omits the room in Boring mode', async () => {
  runtime.settingsStore.setState({ boringMode: true });
  await renderRingingAlarm();

  expect(screen.queryByTestId('ringing-room')).toBeNull();
  expect(screen.getByRole('button', { name: 'Stop' })).toBeVisible();
});

it('stops a running preview and plays no sound of its own', async () => {
  runtime.services.soundPlayer.playPreview('leave');

  await renderRingingAlarm();

  expect(runtime.services.soundPlayer.getPlayingKind()).toBeNull();
});

it('ends the ringing on Stop', async () => {
  await renderRingingAlarm({ repeatDays: [4] });

  await pressButton('Stop');

  expect(getSystemAlarms(runtime)).toMatchObject([
    { ringingSince: null, snoozedUntil: null },
  ]);
});

it('snoozes for 9 minutes', async () => {
  await renderRingingAlarm();

  await pressButton('Snooze 9 minutes');

  expect(getSystemAlarms(runtime)).toMatchObject([
    { snoozedUntil: Date.parse('2027-01-14T06:39:00-05:00') },
  ]);
});

it.each([
  ['Stop', "Couldn't stop the alarm. Try again."],
  ['Snooze 9 minutes', "Couldn't snooze the alarm. Try again."],
])('shows an error when %s fails', async (name, expectedMessage) => {
  await renderRingingAlarm();
  runtime.services.alarmScheduler.setError(new Error('scheduler error'));

  await pressButton(name);

  expect(screen.getByText(expectedMessage)).toBeVisible();
});

it('accepts Stop again after a failure', async () => {
  await renderRingingAlarm();
  runtime.services.alarmScheduler.setError(new Error('scheduler error'));
  await pressButton('Stop');
  runtime.services.alarmScheduler.setError(null);

  await pressButton('Stop');

  expect(getSystemAlarms(runtime)).toEqual([]);
});
