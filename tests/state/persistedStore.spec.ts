import { cancelAlarm } from '~/features/alarms/cancelAlarm';
import {
  discardUnreadableAlarms,
  reconcileAlarms,
} from '~/features/alarms/reconcileAlarms';
import { savedPairingDefinition } from '~/features/pairing/savedPairing';
import { createPersistedStore } from '~/state/persistedStore';
import {
  addUserAlarm,
  createTestRuntime,
  getAlarms,
  getSystemAlarms,
} from '~tests/support/testRuntime';

import storageVersion1 from './storage-version-1.json';

async function relaunchWithStoredValue(storedValue: string) {
  const runtime = createTestRuntime();
  await addUserAlarm(runtime);
  runtime.services.storage.set('alarms', storedValue);
  return createTestRuntime(runtime.services);
}

it('restores alarms after a relaunch', async () => {
  const runtime = createTestRuntime();
  const alarm = await addUserAlarm(runtime);

  expect(getAlarms(createTestRuntime(runtime.services))).toEqual([alarm]);
});

it('opens every store of storage version 1', () => {
  const { services } = createTestRuntime();
  for (const [key, state] of Object.entries(storageVersion1)) {
    services.storage.set(key, JSON.stringify({ version: 1, state }));
  }

  const runtime = createTestRuntime(services);

  expect({
    activity: runtime.activityStore.getState(),
    alarms: runtime.alarmStore.getState(),
    connections: runtime.connectionStore.getState(),
    pairing: createPersistedStore(services, savedPairingDefinition).getState(),
    settings: runtime.settingsStore.getState(),
  }).toMatchObject(storageVersion1);
});

it('leaves the state unchanged when the write fails', () => {
  const { services, settingsStore } = createTestRuntime();
  services.storage.set = () => {
    throw new Error('disk full');
  };

  expect(() => settingsStore.setState({ boringMode: true })).toThrow(
    'disk full',
  );
  expect(settingsStore.getState().boringMode).toBe(false);
});

describe.each([
  ['truncated JSON', '{"version":1,"state":{"alarms":[{"label":"Dentist'],
  ['an invalid field', '{"version":1,"state":{"alarms":"Dentist"}}'],
  [
    'a newer version',
    JSON.stringify({ version: 2, state: storageVersion1.alarms }),
  ],
])('stored alarms with %s', (_, storedValue) => {
  it('are kept after a later write', async () => {
    const runtime = await relaunchWithStoredValue(storedValue);

    await addUserAlarm(runtime);

    const { storage } = runtime.services;
    expect(storage.getAllKeys().map(storage.getString)).toContain(storedValue);
  });

  it('are reported without their content', async () => {
    const runtime = await relaunchWithStoredValue(storedValue);

    expect(runtime.services.crashReporter.reportedErrors).toEqual([
      new Error('storage key "alarms" is not valid version 1 state'),
    ]);
  });

  it('keep their system alarms, also after another relaunch', async () => {
    const runtime = await relaunchWithStoredValue(storedValue);
    await addUserAlarm(runtime);

    await reconcileAlarms(createTestRuntime(runtime.services));

    expect(getSystemAlarms(runtime)).toHaveLength(2);
  });
});

it('cancels the copy of a new alarm while unreadable alarms are kept', async () => {
  const runtime = await relaunchWithStoredValue('{');
  await reconcileAlarms(runtime);
  const unreadableSystemAlarms = getSystemAlarms(runtime);
  const alarm = await addUserAlarm(runtime);
  await runtime.services.alarmScheduler.schedule('interrupted-update', alarm);

  await cancelAlarm(runtime, alarm.id);

  expect(getSystemAlarms(runtime)).toEqual(unreadableSystemAlarms);
});

it('removes the system alarms of unreadable storage when the user discards them', async () => {
  const runtime = await relaunchWithStoredValue('{');

  await discardUnreadableAlarms(runtime);

  expect(getSystemAlarms(runtime)).toEqual([]);
});
