import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Alarm } from '~/domain/alarm';
import { updateAlarm } from '~/features/alarms/updateAlarm';
import { AlarmDetailScreen } from '~/screens/AlarmDetailScreen';
import { buildAlarm } from '~tests/support/builders';
import { pressButton } from '~tests/support/interactions';
import { renderScreen } from '~tests/support/renderScreen';
import {
  addAssistantAlarm,
  addUserAlarm,
  connectAssistant,
  createTestRuntime,
  getAlarms,
  getSystemAlarms,
  sendCommand,
  type TestRuntime,
} from '~tests/support/testRuntime';

let runtime: TestRuntime;

function renderDetail({ id }: Alarm) {
  return renderScreen(AlarmDetailScreen, {
    runtime,
    name: 'AlarmDetail',
    params: { alarmId: id },
  });
}

async function pickValue(field: 'Date' | 'Time', value: string) {
  await pressButton(new RegExp(`^${field}`));
  await fireEvent.changeText(
    screen.getByLabelText(`${field} (`, { exact: false }),
    value,
  );
  await pressButton('OK');
}

function typeLabel(label: string) {
  return fireEvent.changeText(screen.getByLabelText('Label'), label);
}

beforeEach(() => {
  runtime = createTestRuntime();
});

describe('content', () => {
  it('shows when the alarm rings next', async () => {
    await renderDetail(await addUserAlarm(runtime));

    expect(
      screen.getByText('Rings tomorrow, in 16 h 10 min'),
    ).toBeOnTheScreen();
  });

  it.each<[string, Partial<Alarm>]>([
    ['Created by you', { source: 'user' }],
    ['Created by Claude', { source: 'assistant', assistantName: 'Claude' }],
    ['From a disconnected assistant', { source: 'assistant' }],
  ])('shows the source "%s"', async (expectedText, overrides) => {
    const alarm = buildAlarm(overrides);
    runtime.alarmStore.setState({ alarms: [alarm] });
    await renderDetail(alarm);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('plays the preview of a pressed kind', async () => {
    await renderDetail(await addUserAlarm(runtime));

    await fireEvent.press(
      screen.getByRole('radio', { name: 'Leave, Marimba' }),
    );

    expect(runtime.services.soundPlayer.getPlayingKind()).toBe('leave');
  });
});

describe('Save', () => {
  it('submits every edited field to the system', async () => {
    await renderDetail(await addUserAlarm(runtime));

    await pickValue('Time', '19:05');
    await fireEvent.press(screen.getByRole('checkbox', { name: 'Monday' }));
    await fireEvent.press(screen.getByRole('checkbox', { name: 'Sunday' }));
    await fireEvent.press(screen.getByRole('radio', { name: /Leave/ }));
    await typeLabel('Gym');
    await pressButton('Save');

    expect(getSystemAlarms(runtime)).toMatchObject([
      {
        settings: {
          hour: 19,
          minute: 5,
          date: null,
          repeatDays: [0, 1],
          kind: 'leave',
          label: 'Gym',
        },
      },
    ]);
  });

  it('submits the picked date', async () => {
    await renderDetail(await addUserAlarm(runtime));

    await pickValue('Date', '2027-02-01');
    await pressButton('Save');

    expect(getAlarms(runtime)).toMatchObject([{ date: '2027-02-01' }]);
  });

  it('closes the screen without a confirmation', async () => {
    runtime.services.dialog.setResponse(false);
    const { navigation } = await renderDetail(await addUserAlarm(runtime));

    await typeLabel('Gym');
    await pressButton('Save');

    expect(navigation.getCurrentRoute()?.name).toBe('Home');
  });

  it('enables a disabled alarm whose time was picked', async () => {
    const alarm = await addUserAlarm(runtime);
    await updateAlarm(runtime, alarm.id, { enabled: false });
    await renderDetail(alarm);

    await pickValue('Time', '07:00');
    await pressButton('Save');

    expect(getAlarms(runtime)).toMatchObject([{ status: 'set' }]);
  });

  it('is disabled, with the reason, for a time in the past', async () => {
    await renderDetail(await addUserAlarm(runtime));

    await pickValue('Date', '2027-01-13');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.getByText(/That time has passed/)).toBeOnTheScreen();
  });

  it('keeps the edits after a scheduler error', async () => {
    await renderDetail(await addUserAlarm(runtime));
    runtime.services.alarmScheduler.setError(new Error('schedule failed'));

    await typeLabel('Gym');
    await pressButton('Save');

    expect(
      screen.getByText("The phone couldn't set this alarm."),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Gym');
  });
});

describe('going back', () => {
  it.each([
    ['Home', true],
    ['AlarmDetail', false],
  ])(
    'ends on %s when the discard confirmation returns %s',
    async (expectedRouteName, isConfirmed) => {
      runtime.services.dialog.setResponse(isConfirmed);
      const { navigation } = await renderDetail(await addUserAlarm(runtime));
      await typeLabel('Gym');

      await act(() => navigation.goBack());

      expect(navigation.getCurrentRoute()?.name).toBe(expectedRouteName);
    },
  );

  it('needs no confirmation after an edit is reverted', async () => {
    const { navigation } = await renderDetail(await addUserAlarm(runtime));
    await typeLabel('Gym');
    await typeLabel('');

    await act(() => navigation.goBack());

    expect(runtime.services.dialog.requests).toEqual([]);
  });
});

describe('a command during an edit', () => {
  let target: { connectionId: string; alarmId: string };

  beforeEach(async () => {
    const connectionId = await connectAssistant(runtime);
    const alarm = await addAssistantAlarm(runtime, connectionId);
    target = { connectionId, alarmId: alarm.id };
    await renderDetail(alarm);
    await typeLabel('Gym');
  });

  it('updates the fields that the user has not edited', async () => {
    await act(() =>
      sendCommand(runtime, { ...target, op: 'update', payload: { hour: 8 } }),
    );

    expect(screen.getByText('8:30 AM')).toBeOnTheScreen();
  });

  it('is not overwritten by Save', async () => {
    await act(() =>
      sendCommand(runtime, { ...target, op: 'update', payload: { hour: 8 } }),
    );

    await pressButton('Save');

    expect(getAlarms(runtime)).toMatchObject([{ hour: 8, label: 'Gym' }]);
  });

  it('names the assistant that cancelled the alarm', async () => {
    await act(() => sendCommand(runtime, { ...target, op: 'cancel' }));

    expect(
      screen.getByText(/^Claude cancelled the 6:30 AM alarm/),
    ).toBeOnTheScreen();
  });
});

it('schedules a failed alarm on Try again', async () => {
  runtime.services.alarmScheduler.setError(new Error('schedule failed'));
  await renderDetail(await addUserAlarm(runtime));
  runtime.services.alarmScheduler.setError(null);

  await pressButton('Try again');

  expect(getAlarms(runtime)).toMatchObject([{ status: 'set' }]);
});

it('offers Open Settings while the permission is denied', async () => {
  runtime.services.alarmScheduler.setPermission('denied');
  await renderDetail(await addUserAlarm(runtime));

  expect(screen.getByText('Open Settings')).toBeOnTheScreen();
});

it('deletes the alarm and closes the screen on Delete', async () => {
  const { navigation } = await renderDetail(await addUserAlarm(runtime));

  await pressButton('Delete');

  expect(getAlarms(runtime)).toEqual([]);
  expect(navigation.getCurrentRoute()?.name).toBe('Home');
});
