import type { Command, ReportedAlarm } from '~/services/api/types';
import { createWordIndexes } from '~dev/stack/scriptedDevice';

import { expect, provideService, test as serverTest } from '../fixtures/server';
import {
  type ContractTarget,
  startInMemoryTarget,
  startRealTarget,
} from './contractTargets';

const TARGET_FACTORIES = {
  'in-memory server': startInMemoryTarget,
  'real server': startRealTarget,
};

function buildReportedAlarm(command: Command, label: string): ReportedAlarm {
  return {
    id: command.alarmId,
    connectionId: command.connectionId,
    hour: 7,
    minute: 0,
    date: null,
    repeatDays: [1],
    kind: 'wake',
    label,
    enabled: true,
    status: 'set',
  };
}

async function pullCommand({
  apiClient,
  requestAlarm,
  secret,
}: ContractTarget) {
  await requestAlarm(7);
  const [command] = await apiClient.listCommands(secret);
  return command!;
}

function confirmCommand(
  { apiClient, secret }: ContractTarget,
  command: Command,
) {
  return apiClient.confirmCommand(secret, command.id, {
    state: 'confirmed',
    revision: 10,
    alarm: buildReportedAlarm(command, 'Confirmed'),
  });
}

for (const [name, startTarget] of Object.entries(TARGET_FACTORIES)) {
  const test = serverTest.extend<{ target: ContractTarget }>({
    target: async ({ server }, provide) =>
      provideService(await startTarget(server), provide),
  });

  test.describe(name, () => {
    test('answers 401 after the data is deleted', async ({
      target: { apiClient, secret },
    }) => {
      await apiClient.deleteData(secret);

      await expect(apiClient.listCommands(secret)).rejects.toMatchObject({
        status: 401,
      });
    });

    test('reports push as disabled without a token', async ({
      target: { apiClient, secret },
    }) => {
      expect(
        await apiClient.updateDevice(secret, { timeZone: 'Asia/Tokyo' }),
      ).toEqual({ pushEnabled: false });
    });

    test('expires an open pairing session when another is created', async ({
      target: { apiClient, secret },
    }) => {
      const { id } = await apiClient.createPairing(secret, createWordIndexes());

      await apiClient.createPairing(secret, createWordIndexes());

      expect(await apiClient.getPairing(secret, id)).toMatchObject({
        state: 'expired',
      });
    });

    test('answers 409 to allow before the code is entered', async ({
      target: { apiClient, secret },
    }) => {
      const { id } = await apiClient.createPairing(secret, createWordIndexes());

      await expect(apiClient.allowPairing(secret, id)).rejects.toMatchObject({
        status: 409,
      });
    });

    test('accepts deny before the code is entered', async ({
      target: { apiClient, secret },
    }) => {
      const { id } = await apiClient.createPairing(secret, createWordIndexes());

      expect(await apiClient.denyPairing(secret, id)).toMatchObject({
        state: 'denied',
      });
    });

    test('delivers commands oldest first', async ({ target }) => {
      await target.requestAlarm(8);
      await target.requestAlarm(7);

      expect(await target.apiClient.listCommands(target.secret)).toMatchObject([
        { op: 'create', assistantName: 'Claude', payload: { hour: 8 } },
        { op: 'create', assistantName: 'Claude', payload: { hour: 7 } },
      ]);
    });

    test('redelivers an unconfirmed command', async ({ target }) => {
      const command = await pullCommand(target);

      expect(await target.apiClient.listCommands(target.secret)).toEqual([
        command,
      ]);
    });

    test('stops delivering a confirmed command', async ({ target }) => {
      await confirmCommand(target, await pullCommand(target));

      expect(await target.apiClient.listCommands(target.secret)).toEqual([]);
    });

    test("answers 404 to another device's confirmation", async ({ target }) => {
      const command = await pullCommand(target);
      const { deviceSecret } = await target.apiClient.registerDevice({
        platform: 'android',
        timeZone: 'UTC',
      });

      await expect(
        confirmCommand({ ...target, secret: deviceSecret }, command),
      ).rejects.toMatchObject({ status: 404 });
    });

    test('keeps a newer snapshot after a repeated confirmation', async ({
      target,
    }) => {
      const command = await pullCommand(target);
      await confirmCommand(target, command);
      await target.apiClient.replaceAlarms(target.secret, {
        revision: 11,
        alarms: [buildReportedAlarm(command, 'Edited')],
      });

      await confirmCommand(target, command);

      expect(await target.listSetLabels()).toEqual(['Edited']);
    });

    test('ignores an older snapshot', async ({ target }) => {
      await confirmCommand(target, await pullCommand(target));

      await target.apiClient.replaceAlarms(target.secret, {
        revision: 9,
        alarms: [],
      });

      expect(await target.listSetLabels()).toEqual(['Confirmed']);
    });

    test('removes an alarm that a newer snapshot omits', async ({ target }) => {
      await confirmCommand(target, await pullCommand(target));

      await target.apiClient.replaceAlarms(target.secret, {
        revision: Date.now(),
        alarms: [],
      });

      expect(await target.listSetLabels()).toEqual([]);
    });

    test('removes a revoked connection with its commands', async ({
      target,
    }) => {
      const { apiClient, secret } = target;
      const { connectionId } = await pullCommand(target);

      await apiClient.revokeConnection(secret, connectionId);

      expect(await apiClient.listConnections(secret)).toEqual([]);
      expect(await apiClient.listCommands(secret)).toEqual([]);
    });
  });
}
