import { getAlarmSettings } from '~/domain/alarm';
import { toReportedAlarm } from '~/features/sync/alarmSnapshot';
import { NetworkError } from '~/services/api/errors';
import type { Command } from '~/services/api/types';
import { InjectedError } from '~tests/simulation/appProcess';
import type { AlarmModel, Simulation } from '~tests/simulation/simulation';

function hasConfirmedCommand(
  { commands }: Simulation,
  model: AlarmModel,
  op: Command['op'],
) {
  return commands.some(
    (command) =>
      command.alarmId === model.id &&
      command.op === op &&
      command.state === 'confirmed',
  );
}

function wasReportedSet(simulation: Simulation, model: AlarmModel) {
  return (
    model.wasReportedSet || hasConfirmedCommand(simulation, model, 'create')
  );
}

function expectSetOnlyAfterAcceptance(simulation: Simulation) {
  const acceptedSettings = [...simulation.acceptedSettings];
  const reportedLabels = simulation.alarmModels
    .filter((model) => wasReportedSet(simulation, model))
    .map(({ label }) => label);
  const serverSettings = simulation.device?.alarms
    .filter(({ status }) => status === 'set')
    .map(getAlarmSettings);

  expect(acceptedSettings.map(({ label }) => label)).toEqual(
    expect.arrayContaining(reportedLabels),
  );
  expect(acceptedSettings).toEqual(
    expect.arrayContaining(serverSettings ?? []),
  );
}

function expectCancelledAlarmsCannotRing(simulation: Simulation) {
  const deletedLabels = simulation.alarmModels
    .filter(
      (model) =>
        model.wasReportedDeleted ||
        hasConfirmedCommand(simulation, model, 'cancel'),
    )
    .map(({ label }) => label);
  const disabledLabels = simulation.alarms
    .filter((alarm) => alarm.inactiveReason === 'disabled')
    // An alarm that is being turned on is scheduled before it is stored.
    .filter((alarm) =>
      simulation.alarmModels.some(
        (model) => model.id === alarm.id && !model.wasEnablingRequested,
      ),
    )
    .map(({ label }) => label);

  expect(
    simulation.alarms.filter(({ label }) => deletedLabels.includes(label)),
  ).toEqual([]);
  expect(
    [...deletedLabels, ...disabledLabels].flatMap((label) =>
      simulation.getSystemAlarms(label),
    ),
  ).toEqual([]);
  expect(simulation.systemAlarmsAtDisabling).toEqual([]);
}

function expectCommandsAppliedOnceInOrder({
  appliedCommandIds,
  commands,
}: Simulation) {
  const expectedIds = commands
    .map(({ id }) => id)
    .filter((id) => appliedCommandIds.includes(id));
  expect(appliedCommandIds).toEqual(expectedIds);
}

function expectLimitHolds({ admissions }: Simulation) {
  expect(
    admissions.filter(({ alarmCount, limit }) => alarmCount > limit),
  ).toEqual([]);
}

function expectServerHasOnlyOwnedAlarms({ alarmModels, device }: Simulation) {
  const foreignAlarms = device?.alarms.filter(
    (alarm) =>
      !alarmModels.some(
        ({ id, connectionId }) =>
          id === alarm.id && connectionId === alarm.connectionId,
      ),
  );
  expect(foreignAlarms ?? []).toEqual([]);
}

/** These hold after every action, whatever the faults. */
export function expectSafetyInvariants(simulation: Simulation) {
  expectSetOnlyAfterAcceptance(simulation);
  expectCancelledAlarmsCannotRing(simulation);
  expectCommandsAppliedOnceInOrder(simulation);
  expectLimitHolds(simulation);
  expectServerHasOnlyOwnedAlarms(simulation);
}

function expectNoAlarmLost(simulation: Simulation) {
  for (const model of simulation.alarmModels) {
    if (
      !wasReportedSet(simulation, model) ||
      model.wasRemovalRequested ||
      model.hasBeenDue
    )
      continue;
    expect(simulation.alarms.find(({ id }) => id === model.id)).toMatchObject({
      status: 'set',
    });
  }
}

function expectSystemMatchesApp({ alarms, services }: Simulation) {
  const setAlarms = alarms.filter(({ status }) => status === 'set');
  expect(
    new Map(
      services.alarmScheduler
        .getScheduledAlarms()
        .map(({ id, settings }) => [id, settings]),
    ),
  ).toEqual(
    new Map(
      setAlarms.map((alarm) => [alarm.systemAlarmId, getAlarmSettings(alarm)]),
    ),
  );
}

function expectServerMatchesApp({ alarms, device }: Simulation) {
  const expectedAlarms = alarms
    .filter(({ connectionId }) => connectionId)
    .map(toReportedAlarm);
  expect(new Set(device?.alarms)).toEqual(new Set(expectedAlarms));
  expect(
    device?.commands.filter(
      ({ state }) => state === 'queued' || state === 'delivered',
    ),
  ).toEqual([]);
}

function expectOnlyInjectedErrors({ services }: Simulation) {
  const isInjected = (error: unknown) =>
    error instanceof InjectedError ||
    error instanceof NetworkError ||
    String(error).includes('alarm permission is denied');
  expect(
    services.crashReporter.reportedErrors.filter((error) => !isInjected(error)),
  ).toEqual([]);
}

/** These hold once the faults have stopped and the app has synced. */
export function expectConvergence(simulation: Simulation) {
  expectNoAlarmLost(simulation);
  expectSystemMatchesApp(simulation);
  expectServerMatchesApp(simulation);
  expectOnlyInjectedErrors(simulation);
}
