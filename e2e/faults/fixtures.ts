import { randomBytes } from 'node:crypto';
import { chmodSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Assistant } from '~dev/mcp/assistant';
import { startIsolatedServer } from '~dev/stack/isolatedServer';
import type { ManagedProcess } from '~dev/stack/managedProcess';
import { findFreePort, getLoopbackUrl } from '~dev/stack/ports';
import {
  registerScriptedDevice,
  type ScriptedDevice,
} from '~dev/stack/scriptedDevice';
import { startApi } from '~dev/stack/serverProcesses';

import { expect, provideService, test as base } from '../fixtures/server';
import { startMockApns } from './mockApns';
import {
  startCeleryWorker,
  startPrivatePostgres,
  startPrivateRedis,
} from './privateServices';

export { expect };

type WorkerFixtures = {
  dataDirectory: string;
  postgres: Awaited<ReturnType<typeof startPrivatePostgres>>;
  redis: Awaited<ReturnType<typeof startPrivateRedis>>;
  apns: Awaited<ReturnType<typeof startMockApns>>;
  celery: Awaited<ReturnType<typeof startCeleryWorker>>;
  deviceServer: ManagedProcess & { url: string };
};

/** `assistant` calls `server` and `device` calls `deviceServer`, so each command crosses processes. */
export const test = base.extend<object, WorkerFixtures>({
  dataDirectory: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
    async ({}, provide) => {
      const directory = mkdtempSync(path.join(tmpdir(), 'bellwren-faults-'));
      // PostgreSQL can run as another user.
      chmodSync(directory, 0o711);
      await provide(directory);
      rmSync(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],
  postgres: [
    async ({ dataDirectory }, provide) =>
      provideService(
        await startPrivatePostgres(path.join(dataDirectory, 'postgres')),
        provide,
      ),
    { scope: 'worker' },
  ],
  redis: [
    async ({ dataDirectory }, provide) =>
      provideService(await startPrivateRedis(dataDirectory), provide),
    { scope: 'worker' },
  ],
  apns: [
    async ({ dataDirectory }, provide) =>
      provideService(
        await startMockApns(path.join(dataDirectory, 'key.p8')),
        provide,
      ),
    { scope: 'worker' },
  ],
  server: [
    async ({ postgres, redis, apns }, provide) => {
      const server = await startIsolatedServer({
        ...apns.environment,
        DATABASE_URL: postgres.url,
        REDIS_URL: redis.url,
        WEB_CONCURRENCY: '1',
      });
      await provideService(server, provide);
    },
    { scope: 'worker' },
  ],
  deviceServer: [
    async ({ server }, provide) => {
      const port = await findFreePort();
      const api = await startApi(port, server.environment);
      await provideService({ ...api, url: getLoopbackUrl(port) }, provide);
    },
    { scope: 'worker' },
  ],
  celery: [
    async ({ server }, provide) =>
      provideService(await startCeleryWorker(server.environment), provide),
    { scope: 'worker', auto: true },
  ],

  async device({ deviceServer }, provide) {
    const device = await registerScriptedDevice(deviceServer.url);
    await provide(device);
    await device.disconnectSocket();
  },
});

export const ALARM_ARGUMENTS = { time: '07:00', repeat_days: ['mon'] };

/**
 * Resolves while the call waits for confirmation, after the device has pulled its command.
 * `outcome` resolves to the status, or to 'error' if the call rejects.
 */
export async function startWaitingCall(
  assistant: Assistant,
  device: ScriptedDevice,
) {
  const outcome = assistant.callTool('create_alarm', ALARM_ARGUMENTS).then(
    ({ status }) => status,
    () => 'error',
  );
  await expect.poll(device.getCommands).toHaveLength(1);
  return { outcome };
}

export async function getAlarmStatuses(assistant: Assistant) {
  const { alarms } = await assistant.callTool('list_alarms');
  return alarms?.map(({ status }) => status);
}

/** Each call has a new label, because the server merges identical creates. */
export function createUniqueAlarm(assistant: Assistant) {
  const label = randomBytes(8).toString('hex');
  return assistant.callTool('create_alarm', { ...ALARM_ARGUMENTS, label });
}

export async function registerPushToken(device: ScriptedDevice) {
  const pushToken = randomBytes(32).toString('hex');
  await device.setPushToken(pushToken);
  return pushToken;
}
