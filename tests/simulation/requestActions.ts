import * as fc from 'fast-check';

import type { AlarmChanges } from '~/domain/alarm';
import { ALL_DAYS } from '~/domain/schedule';
import { addCalendarDays, toWallTime } from '~/domain/zonedTime';
import type { AlarmResult } from '~/features/alarms/alarmOperation';
import { cancelAlarm } from '~/features/alarms/cancelAlarm';
import { createAlarm } from '~/features/alarms/createAlarm';
import { updateAlarm } from '~/features/alarms/updateAlarm';
import { revokeConnection } from '~/features/connections/revokeConnection';
import { snoozeAlarm, stopAlarm } from '~/features/ringing/ringingActions';
import { deleteAllData } from '~/features/sync/deleteAllData';
import type { Command } from '~/services/api/types';
import { defineAction } from '~tests/simulation/action';
import {
  type AlarmModel,
  selectItem,
  type Simulation,
} from '~tests/simulation/simulation';
import { buildSettings } from '~tests/support/builders';

const index = fc.nat(20);
// Includes the hours that daylight saving skips and repeats.
const hour = fc.constantFrom(1, 2, 7, 15, 23);
const changes = fc.oneof(
  fc.record({ hour }),
  fc.record({ enabled: fc.boolean() }),
);

function addAlarmModel(
  simulation: Simulation,
  connectionId: string | null,
  isRepeating: boolean,
) {
  const today = toWallTime(simulation.services.clock.getNow()).date;
  const model: AlarmModel = {
    id: simulation.services.random.createUuid(),
    label: `alarm ${simulation.alarmModels.length}`,
    connectionId,
    date: isRepeating ? null : addCalendarDays(today, 1),
    hasBeenDue: false,
    wasRemovalRequested: false,
    wasEnablingRequested: false,
    wasReportedSet: false,
    wasReportedDeleted: false,
  };
  simulation.alarmModels.push(model);
  return model;
}

function buildModelSettings({ date, label }: AlarmModel, hour: number) {
  return buildSettings({ hour, date, repeatDays: date ? [] : ALL_DAYS, label });
}

function recordChanges(model: AlarmModel, { enabled }: AlarmChanges) {
  model.wasRemovalRequested ||= enabled === false;
  model.wasEnablingRequested ||= enabled === true;
}

function enqueueCommand(
  simulation: Simulation,
  model: AlarmModel,
  op: Command['op'],
  payload: AlarmChanges,
) {
  const { device } = simulation;
  const connection = device?.connections.find(
    ({ id }) => id === model.connectionId,
  );
  if (!connection) return;
  const request = {
    connectionId: connection.id,
    alarmId: model.id,
    op,
    payload,
  };
  simulation.commands.push(
    simulation.services.server.enqueueCommand(request, device),
  );
}

/** Does not wait for `operation`, so that later actions interleave with it. */
function observeResult(
  simulation: Simulation,
  model: AlarmModel,
  operation: Promise<AlarmResult>,
) {
  operation.then(({ alarm, failReason }) => {
    model.wasReportedSet ||= failReason === null && alarm?.status === 'set';
    model.wasReportedDeleted ||= failReason === null && alarm === null;
  }, simulation.services.crashReporter.reportError);
}

function selectListedModel(simulation: Simulation, index: number) {
  const alarm = selectItem(simulation.alarms, index);
  return simulation.alarmModels.find(({ id }) => id === alarm?.id);
}

export function connectAssistants({ device, services }: Simulation) {
  while (device && device.connections.length < 2)
    services.server.addConnection('Assistant', device);
}

const assistantCreate = defineAction(
  'assistantCreate',
  { index, hour, isRepeating: fc.boolean() },
  (simulation, { index, hour, isRepeating }) => {
    connectAssistants(simulation);
    const connection = selectItem(simulation.device?.connections ?? [], index);
    if (!connection) return;
    const model = addAlarmModel(simulation, connection.id, isRepeating);
    enqueueCommand(
      simulation,
      model,
      'create',
      buildModelSettings(model, hour),
    );
  },
);

const assistantUpdate = defineAction(
  'assistantUpdate',
  { index, changes },
  (simulation, { index, changes }) => {
    const model = selectItem(
      simulation.alarmModels.filter(({ connectionId }) => connectionId),
      index,
    );
    if (!model) return;
    recordChanges(model, changes);
    enqueueCommand(simulation, model, 'update', changes);
  },
);

const assistantCancel = defineAction(
  'assistantCancel',
  { index },
  (simulation, { index }) => {
    const model = selectItem(
      simulation.alarmModels.filter(({ connectionId }) => connectionId),
      index,
    );
    if (!model) return;
    model.wasRemovalRequested = true;
    enqueueCommand(simulation, model, 'cancel', {});
  },
);

const userCreate = defineAction(
  'userCreate',
  { hour, isRepeating: fc.boolean() },
  (simulation, { hour, isRepeating }) => {
    const model = addAlarmModel(simulation, null, isRepeating);
    const settings = buildModelSettings(model, hour);
    observeResult(
      simulation,
      model,
      createAlarm(simulation.runtime, model.id, settings),
    );
  },
);

const userUpdate = defineAction(
  'userUpdate',
  { index, changes },
  (simulation, { index, changes }) => {
    const model = selectListedModel(simulation, index);
    if (!model) return;
    recordChanges(model, changes);
    observeResult(
      simulation,
      model,
      updateAlarm(simulation.runtime, model.id, changes),
    );
  },
);

const userDelete = defineAction(
  'userDelete',
  { index },
  (simulation, { index }) => {
    const model = selectListedModel(simulation, index);
    if (!model) return;
    model.wasRemovalRequested = true;
    observeResult(simulation, model, cancelAlarm(simulation.runtime, model.id));
  },
);

const userEndRinging = defineAction(
  'userEndRinging',
  { isSnooze: fc.boolean() },
  ({ runtime, services }, { isSnooze }) => {
    const endRinging = isSnooze ? snoozeAlarm : stopAlarm;
    for (const alarm of services.alarmScheduler.getScheduledAlarms()) {
      if (alarm.ringingSince !== null)
        endRinging(runtime, alarm.id).catch(services.crashReporter.reportError);
    }
  },
);

const userRevoke = defineAction(
  'userRevoke',
  { index },
  ({ runtime, services }, { index }) => {
    const connection = selectItem(
      runtime.connectionStore.getState().connections,
      index,
    );
    if (connection)
      revokeConnection(runtime, connection.id).catch(
        services.crashReporter.reportError,
      );
  },
);

const userDeleteAllData = defineAction(
  'userDeleteAllData',
  {},
  ({ alarmModels, runtime, services }) => {
    const models = [...alarmModels];
    for (const model of models) model.wasRemovalRequested = true;
    deleteAllData(runtime).then(() => {
      for (const model of models) model.wasReportedDeleted = true;
    }, services.crashReporter.reportError);
  },
);

export const requestAction = fc.oneof(
  { weight: 12, arbitrary: assistantCreate },
  { weight: 8, arbitrary: assistantUpdate },
  { weight: 4, arbitrary: assistantCancel },
  { weight: 6, arbitrary: userCreate },
  { weight: 5, arbitrary: userUpdate },
  { weight: 3, arbitrary: userDelete },
  { weight: 2, arbitrary: userEndRinging },
  { weight: 1, arbitrary: userRevoke },
  { weight: 1, arbitrary: userDeleteAllData },
);
