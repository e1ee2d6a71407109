import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  enterText,
  pressButton,
  renderTypedRequest,
} from '~tests/features/alarmRequest/support';
import { buildAlarm } from '~tests/support/builders';
import {
  addUserAlarms,
  createTestRuntime,
  getAlarms,
  getSystemAlarms,
} from '~tests/support/testRuntime';

describe('a typed request', () => {
  it('sets the proposed alarm on Create', async () => {
    const { runtime } = await renderTypedRequest('wake me at 6:30 tomorrow');
    expect(getAlarms(runtime)).toEqual([]);

    await pressButton('Create');

    expect(await screen.findByText(/^Alarm set for 6:30 AM/)).toBeOnTheScreen();
    expect(getAlarms(runtime)).toMatchObject([
      { hour: 6, minute: 30, date: '2027-01-14', kind: 'wake', status: 'set' },
    ]);
  });

  it('keeps the text after its screen is removed', async () => {
    const { navigation } = await renderTypedRequest('gym at 7');

    await act(() => navigation.reset({ routes: [{ name: 'Settings' }] }));
    await act(() => navigation.navigate('Home'));

    // The sheet's closing animation does not finish in Jest, so it still hides the screen.
    expect(
      screen.getByLabelText('Type a request', { includeHiddenElements: true }),
    ).toHaveTextContent('gym at 7');
  });

  it('fills the field from an example', async () => {
    await renderTypedRequest('');

    await pressButton('Laundry in 45 minutes');

    expect(screen.getByLabelText('3:05 PM. Rings in 45 min')).toBeOnTheScreen();
  });

  it('applies corrections to the time, date, kind and label', async () => {
    const { runtime } = await renderTypedRequest('7am');

    await pressButton(/^7:00 AM/);
    await enterText('Time (HH:MM)', '07:20');
    await pressButton('OK');
    await pressButton('Tomorrow');
    await enterText('Date (YYYY-MM-DD)', '2027-02-01');
    await pressButton('OK');
    await fireEvent.press(
      screen.getByRole('radio', { name: 'Leave, Marimba' }),
    );
    await enterText('Label', 'Early ferry');
    await pressButton('Create');

    expect(getAlarms(runtime)).toMatchObject([
      {
        hour: 7,
        minute: 20,
        date: '2027-02-01',
        kind: 'leave',
        label: 'Early ferry',
      },
    ]);
  });

  it('turns a one-off into a repeat when a weekday is selected', async () => {
    const { runtime } = await renderTypedRequest('7am');

    await fireEvent.press(screen.getByRole('checkbox', { name: 'Monday' }));
    await pressButton('Create');

    expect(getAlarms(runtime)).toMatchObject([{ date: null, repeatDays: [1] }]);
  });

  it('switches to each other reading with one tap', async () => {
    const { runtime } = await renderTypedRequest('next Friday at 7');

    await pressButton('Make it Fri, Jan 22');
    await pressButton('Make it PM');
    await pressButton('Create');

    expect(getAlarms(runtime)).toMatchObject([
      { hour: 19, date: '2027-01-22' },
    ]);
  });

  it('keeps text without a time and disables Create', async () => {
    await renderTypedRequest('dentist on Friday');

    expect(screen.getByText("I couldn't find a time")).toBeOnTheScreen();
    expect(screen.getByDisplayValue('dentist on Friday')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create' })).toBeDisabled();
  });

  it('combines a picked time with the day and label of the text', async () => {
    const { runtime } = await renderTypedRequest('dentist on Friday');

    await pressButton('Pick a time');
    await enterText('Time (HH:MM)', '16:45');
    await pressButton('OK');
    await pressButton('Create');

    expect(getAlarms(runtime)).toMatchObject([
      { hour: 16, minute: 45, date: '2027-01-15', label: 'Dentist' },
    ]);
  });

  it.each([
    ['every other Monday at 7', 'I can repeat daily or weekly'],
    ['at 6 and 6:15', 'One alarm at a time'],
    ['7am London time', "Alarms follow this phone's clock"],
    ['cancel my 7am alarm', 'I can only create alarms here'],
  ])('explains why "%s" has no proposal', async (text, expectedTitle) => {
    await renderTypedRequest(text);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create' })).toBeDisabled();
  });

  it('says that a repeat has no end', async () => {
    await renderTypedRequest('every day at 8 for three weeks');

    expect(
      screen.getByText('It repeats until you turn it off.'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Turn one off', 'Alarms'],
    ['Upgrade', 'Upgrade'],
  ])(
    'offers "%s" instead of Create at the limit',
    async (action, expectedRoute) => {
      const runtime = createTestRuntime();
      await addUserAlarms(runtime, 5);
      const { navigation } = await renderTypedRequest('7am', runtime);
      expect(screen.getByRole('button', { name: 'Create' })).toBeDisabled();

      await pressButton(action);

      expect(navigation.getCurrentRoute()?.name).toBe(expectedRoute);
    },
  );

  it('says how many alarms to turn off above the limit', async () => {
    const runtime = createTestRuntime();
    runtime.alarmStore.setState({
      alarms: Array.from({ length: 7 }, (_, index) =>
        buildAlarm({ id: `alarm-${index}` }),
      ),
    });

    await renderTypedRequest('7am', runtime);

    expect(screen.getByText('Turn 3 off')).toBeOnTheScreen();
  });

  it('offers Settings while the alarm permission is denied', async () => {
    const runtime = createTestRuntime();
    runtime.systemStore.setState({ alarmPermission: 'denied' });
    await renderTypedRequest('7am', runtime);

    await pressButton('Open Settings');

    expect(runtime.services.alarmScheduler.openedSettingsPages).toEqual([
      'alarms',
    ]);
  });

  it('shows a scheduling error and sets the alarm on Try again', async () => {
    const { runtime } = await renderTypedRequest('7am');
    runtime.services.alarmScheduler.setError(
      new Error('scheduler unavailable'),
    );

    await pressButton('Create');
    expect(
      await screen.findByText("The phone couldn't set this alarm"),
    ).toBeOnTheScreen();
    runtime.services.alarmScheduler.setError(null);
    await pressButton('Try again');

    expect(getAlarms(runtime)).toMatchObject([{ status: 'set' }]);
    expect(getSystemAlarms(runtime)).toHaveLength(1);
  });
});
