import type { AlarmSettings } from '~/domain/alarm';
import { findAlarm } from '~/features/alarms/alarmRepository';
import { createAlarm } from '~/features/alarms/createAlarm';
import { createRuntime, type Runtime } from '~/state/runtime';
import { createFakeServices, type FakeServices } from '~dev/fakes/fakeServices';
import { sendCommand } from '~dev/fakes/runtimeActions';
import { buildSettings } from '~tests/support/builders';

export * from '~dev/fakes/runtimeActions';

export type TestRuntime = Omit<Runtime, 'services'> & {
  services: FakeServices;
};

/** Passing the services of another runtime simulates a relaunch. */
export function createTestRuntime(
  services = createFakeServices(),
): TestRuntime {
  return { ...createRuntime(services), services };
}

export function getAlarms(runtime: Runtime) {
  return runtime.alarmStore.getState().alarms;
}

export function getSystemAlarms(runtime: TestRuntime) {
  return runtime.services.alarmScheduler.getScheduledAlarms();
}

export async function addUserAlarm(
  runtime: TestRuntime,
  overrides: Partial<AlarmSettings> = {},
) {
  const alarmId = runtime.services.random.createUuid();
  const { alarm } = await createAlarm(
    runtime,
    alarmId,
    buildSettings(overrides),
  );
  return alarm!;
}

export function addUserAlarms(runtime: TestRuntime, count: number) {
  return Promise.all(
    Array.from({ length: count }, (_, index) =>
      addUserAlarm(runtime, {
        hour: 6 + Math.floor(index / 60),
        minute: index % 60,
      }),
    ),
  );
}

export async function addAssistantAlarm(
  runtime: TestRuntime,
  connectionId: string,
  overrides: Partial<AlarmSettings> = {},
) {
  const payload = buildSettings(overrides);
  const { alarmId } = await sendCommand(runtime, {
    connectionId,
    op: 'create',
    payload,
  });
  return findAlarm(runtime, alarmId)!;
}
