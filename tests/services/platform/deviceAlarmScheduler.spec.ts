import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import { createDeviceAlarmScheduler } from '~/services/platform/deviceAlarmScheduler';

import { SystemAlarm } from '../../../modules/system-alarm';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('../../../modules/system-alarm', () => ({
  SystemAlarm: {
    schedule: jest.fn(),
    getDiagnostics: async () => ({ canUseFullScreen: false, alarmVolume: 0.5 }),
    openSettings: jest.fn(),
  },
}));

const SETTINGS = {
  hour: 6,
  minute: 30,
  date: '2027-01-14',
  repeatDays: [],
  kind: 'wake',
  label: '',
};

function createScheduler(now = '2027-01-13T14:20:00-05:00') {
  return createDeviceAlarmScheduler({
    getNow: () => ({ instant: Date.parse(now), timeZone: 'America/New_York' }),
  });
}

async function getNativeRequest(overrides, now?) {
  await createScheduler(now).schedule('system-id', {
    ...SETTINGS,
    ...overrides,
  });
  return SystemAlarm.schedule.mock.lastCall[0];
}

describe('schedule', () => {
  it('passes a repeating alarm with its title and sound', async () => {
    const request = await getNativeRequest({
      date: null,
      repeatDays: [1, 5],
      kind: 'leave',
      label: 'Train',
    });

    expect(request).toEqual({
      id: 'system-id',
      hour: 6,
      minute: 30,
      date: null,
      repeatDays: [1, 5],
      title: 'Train',
      soundName: 'marimba',
      snoozeMinutes: 9,
      fixedRingTime: null,
    });
  });

  it('uses the default title for an empty label', async () => {
    expect(await getNativeRequest({ label: '' })).toMatchObject({
      title: 'Wake up',
    });
  });

  it('omits fixedRingTime when date is the next occurrence of the time', async () => {
    const { fixedRingTime } = await getNativeRequest({ date: '2027-01-14' });

    expect(fixedRingTime).toBeNull();
  });

  it('sets fixedRingTime when date is after the next occurrence of the time', async () => {
    const { fixedRingTime } = await getNativeRequest({ date: '2027-07-01' });

    expect(fixedRingTime).toBe(Date.parse('2027-07-01T06:30:00-04:00'));
  });

  it('sets fixedRingTime when the alarm rings in less than a minute', async () => {
    const { fixedRingTime } = await getNativeRequest(
      {},
      '2027-01-14T06:29:59-05:00',
    );

    expect(fixedRingTime).toBe(Date.parse('2027-01-14T06:30:00-05:00'));
  });

  it('rejects when the native module rejects', async () => {
    SystemAlarm.schedule.mockRejectedValueOnce(new Error('refused'));

    await expect(
      createScheduler().schedule('system-id', SETTINGS),
    ).rejects.toThrow('refused');
  });
});

it('reports only the diagnostics that the platform measures', async () => {
  expect(await createScheduler().getDiagnostics()).toEqual(
    Platform.select({
      ios: { canUseFullScreen: null, alarmVolume: null },
      android: { canUseFullScreen: false, alarmVolume: 0.5 },
    }),
  );
});

it('opens the settings page that has the alarm permission', async () => {
  await createScheduler().openSettings('alarms');

  const expectedFunction = Platform.select({
    ios: openSettings,
    android: SystemAlarm.openSettings,
  });
  expect(expectedFunction).toHaveBeenCalledTimes(1);
});
