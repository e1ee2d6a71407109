import {
  ALARM_ARGUMENTS,
  expect,
  getAlarmStatuses,
  startWaitingCall,
  test,
} from './fixtures';

test('keeps the command when PostgreSQL crashes during the wait', async ({
  assistant,
  device,
  postgres,
}) => {
  const { outcome } = await startWaitingCall(assistant, device);

  await postgres.stop();
  expect(await outcome).toBe('pending');
  await postgres.start();

  expect(await getAlarmStatuses(assistant)).toEqual(['pending']);
  await device.confirmCommands();
  expect(await getAlarmStatuses(assistant)).toEqual(['set']);
});

test('accepts no command while PostgreSQL is stopped', async ({
  assistant,
  device,
  postgres,
}) => {
  await postgres.stop();

  await expect(
    assistant.callTool('create_alarm', ALARM_ARGUMENTS),
  ).rejects.toMatchObject({ status: 503 });

  await postgres.start();
  expect(await device.getCommands()).toEqual([]);
});

// A 401 would make the app register again and drop its connections.
test('answers a device with 503 while PostgreSQL is stopped', async ({
  device,
  postgres,
}) => {
  await postgres.stop();

  await expect(device.getCommands()).rejects.toMatchObject({ status: 503 });

  await postgres.start();
});

test('confirms the first command after PostgreSQL restarts', async ({
  assistant,
  device,
  postgres,
}) => {
  await device.connectSocket();

  await postgres.stop();
  await postgres.start();

  expect(
    await assistant.callTool('create_alarm', ALARM_ARGUMENTS),
  ).toMatchObject({ status: 'set' });
});
