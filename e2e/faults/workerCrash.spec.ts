import { isApiHealthy } from '~dev/stack/serverProcesses';

import {
  ALARM_ARGUMENTS,
  expect,
  getAlarmStatuses,
  startWaitingCall,
  test,
} from './fixtures';

function killWorker(server: { getOutput(): string }) {
  const bootLines = [
    ...server.getOutput().matchAll(/Booting worker with pid: (\d+)/g),
  ];
  process.kill(Number(bootLines.at(-1)?.[1]), 'SIGKILL');
}

async function waitForNewWorker({ url }: { url: string }) {
  await expect.poll(() => isApiHealthy(url), { timeout: 120_000 }).toBe(true);
}

test('keeps the command when the waiting worker is killed', async ({
  assistant,
  device,
  server,
}) => {
  const { outcome } = await startWaitingCall(assistant, device);

  killWorker(server);

  expect(await outcome).toBe('error');
  await waitForNewWorker(server);
  expect(await getAlarmStatuses(assistant)).toEqual(['pending']);
  await device.confirmCommands();
  expect(await getAlarmStatuses(assistant)).toEqual(['set']);
});

test('creates one alarm when the assistant repeats an interrupted call', async ({
  assistant,
  device,
  server,
}) => {
  const { outcome } = await startWaitingCall(assistant, device);
  killWorker(server);
  await outcome;
  await waitForNewWorker(server);

  await Promise.all([
    assistant.callTool('create_alarm', ALARM_ARGUMENTS),
    device.connectSocket(),
  ]);

  expect(await getAlarmStatuses(assistant)).toEqual(['set']);
});

test('delivers a command that arrives while the socket worker restarts', async ({
  assistant,
  device,
  deviceServer,
}) => {
  await device.connectSocket();

  killWorker(deviceServer);
  await assistant.callTool('create_alarm', ALARM_ARGUMENTS);
  await waitForNewWorker(deviceServer);

  await expect.poll(() => getAlarmStatuses(assistant)).toEqual(['set']);
});
