import { act, fireEvent, screen } from '@testing-library/react-native';

import { useAlarms } from '~/features/alarms/useAlarms';
import { snoozeAlarm } from '~/features/ringing/ringingActions';
import { Room } from '~/features/room/Room';
import { NEW_ALARM_DURATION_MS } from '~/features/room/shelf/useNewAlarmIds';
import { buildAlarm } from '~tests/support/builders';
import { renderScreen } from '~tests/support/renderScreen';
import { addUserAlarm, createTestRuntime } from '~tests/support/testRuntime';

const HINT = 'Ask your assistant or tell me here';

let runtime;

async function renderRoom(props = {}) {
  function Home() {
    return (
      <Room
        alarms={useAlarms()}
        hasFailures={false}
        isListening={false}
        onAlarmPress={jest.fn()}
        {...props}
      />
    );
  }
  await renderScreen(Home, { runtime });
}

function getSceneId() {
  return screen.getByTestId(/^scene-/, { includeHiddenElements: true }).props
    .testID;
}

beforeEach(() => {
  jest.useFakeTimers();
  runtime = createTestRuntime();
});
afterEach(() => jest.useRealTimers());

describe('hint', () => {
  it('appears when there are no alarms', async () => {
    await renderRoom();

    expect(screen.getByText(HINT)).toBeVisible();
  });

  it('is absent when there is an alarm', async () => {
    await renderRoom({ alarms: [buildAlarm()] });

    expect(screen.queryByText(HINT)).toBeNull();
  });
});

describe('shelf', () => {
  it('labels an alarm with its time, label, schedule and status', async () => {
    await renderRoom({
      alarms: [buildAlarm({ label: 'Gym', repeatDays: [1, 2, 3, 4, 5] })],
    });

    expect(
      screen.getByRole('button', { name: '6:30 AM, Gym, Mon–Fri, Set' }),
    ).toBeVisible();
  });

  it('passes the id of the pressed alarm to onAlarmPress', async () => {
    const onAlarmPress = jest.fn();
    await renderRoom({
      alarms: [buildAlarm(), buildAlarm({ id: 'train', label: 'Train' })],
      onAlarmPress,
    });

    await fireEvent.press(screen.getByRole('button', { name: /Train/ }));

    expect(onAlarmPress).toHaveBeenCalledWith('train');
  });

  it('follows the 24-hour setting', async () => {
    runtime.services.clock.set24HourFormat(true);
    await renderRoom({ alarms: [buildAlarm({ hour: 18 })] });

    expect(screen.getByText('18:30')).toBeVisible();
  });

  it('tags a pending alarm', async () => {
    await renderRoom({ alarms: [buildAlarm({ status: 'pending' })] });

    expect(screen.getByText('Pending')).toBeVisible();
  });

  it('tags a snoozed alarm with the time of its next ring', async () => {
    const { systemAlarmId } = await addUserAlarm(runtime);
    await snoozeAlarm(runtime, systemAlarmId);
    await renderRoom();

    expect(screen.getByText('Snoozed')).toBeVisible();
    expect(screen.getByText('Until 2:29 PM')).toBeVisible();
  });
});

describe('character', () => {
  it('waves when there are no alarms', async () => {
    await renderRoom();

    expect(getSceneId()).toBe('scene-day-waving');
  });

  it('sleeps at night', async () => {
    runtime.services.clock.setTime('2027-01-13T23:00:00-05:00');
    await renderRoom({ alarms: [buildAlarm()] });

    expect(getSceneId()).toBe('scene-night-sleeping');
  });

  it('listens while isListening is true', async () => {
    await renderRoom({ isListening: true });

    expect(getSceneId()).toBe('scene-day-listening');
  });

  it('looks up at a new alarm for NEW_ALARM_DURATION_MS', async () => {
    await renderRoom();

    await act(() => addUserAlarm(runtime));
    expect(getSceneId()).toBe('scene-day-lookingUp');

    await act(() => jest.advanceTimersByTime(NEW_ALARM_DURATION_MS));
    expect(getSceneId()).toBe('scene-day-idle');
  });
});

describe('instruments', () => {
  it.each([
    ['piano', 'wake'],
    ['marimba', 'leave'],
    ['hand chime', 'headsup'],
  ])('plays the preview of the %s', async (name, expectedKind) => {
    await renderRoom();

    await fireEvent.press(
      screen.getByRole('button', { name: `Play the ${name}` }),
    );

    expect(runtime.services.soundPlayer.getPlayingKind()).toBe(expectedKind);
  });

  it('has the character play until the preview ends', async () => {
    await renderRoom();

    await fireEvent.press(
      screen.getByRole('button', { name: 'Play the marimba' }),
    );
    expect(getSceneId()).toBe('scene-day-marimba');

    await act(() => jest.advanceTimersByTime(3800));
    expect(getSceneId()).toBe('scene-day-waving');
  });
});
