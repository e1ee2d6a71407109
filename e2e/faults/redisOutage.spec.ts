import {
  createUniqueAlarm,
  expect,
  getAlarmStatuses,
  registerPushToken,
  startWaitingCall,
  test,
} from './fixtures';

test('queues and confirms a command while Redis is stopped', async ({
  assistant,
  device,
  redis,
}) => {
  await redis.stop();

  const { outcome } = await startWaitingCall(assistant, device);
  await device.confirmCommands();

  expect(await outcome).toBe('set');
  await redis.start();
});

test('answers pending and keeps the command when Redis restarts during the wait', async ({
  assistant,
  device,
  redis,
}) => {
  const { outcome } = await startWaitingCall(assistant, device);

  await redis.stop();
  await redis.start();

  expect(await outcome).toBe('pending');
  await device.confirmCommands();
  expect(await getAlarmStatuses(assistant)).toEqual(['set']);
});

test('resumes socket wake-ups after Redis restarts', async ({
  assistant,
  device,
  redis,
}) => {
  await device.connectSocket();

  await redis.stop();
  await redis.start();

  await expect
    .poll(() => createUniqueAlarm(assistant), { timeout: 90_000 })
    .toMatchObject({ status: 'set' });
});

test('resumes pushes after Redis restarts', async ({
  apns,
  assistant,
  device,
  redis,
}) => {
  const pushToken = await registerPushToken(device);

  await redis.stop();
  await redis.start();
  await startWaitingCall(assistant, device);

  await expect.poll(() => apns.pushedTokens).toContain(pushToken);
});
