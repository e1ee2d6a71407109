import {
  ALARM_ARGUMENTS,
  expect,
  registerPushToken,
  startWaitingCall,
  test,
} from './fixtures';

test('confirms a command while Celery is stopped', async ({
  assistant,
  celery,
  device,
}) => {
  await registerPushToken(device);
  await device.connectSocket();
  await celery.stop();

  expect(
    await assistant.callTool('create_alarm', ALARM_ARGUMENTS),
  ).toMatchObject({ status: 'set' });

  await celery.start();
});

test('expires a command after 24 hours while Celery is stopped', async ({
  assistant,
  celery,
  device,
  postgres,
  server,
}) => {
  await celery.stop();
  const { alarm } = await assistant.callTool('create_alarm', ALARM_ARGUMENTS);

  await postgres.executeSql(
    server.environment.DATABASE_URL,
    `UPDATE commands SET requested_at = requested_at - interval '24 hours' WHERE alarm_id = '${alarm?.id}'`,
  );

  expect(
    await assistant.callTool('get_alarm_status', { alarm_id: alarm?.id }),
  ).toMatchObject({
    status: 'failed',
    reason: 'device_unreachable',
  });
  expect(await device.getCommands()).toEqual([]);
  await celery.start();
});

test('sends a push that was queued while Celery was stopped', async ({
  apns,
  assistant,
  celery,
  device,
}) => {
  const pushToken = await registerPushToken(device);
  await celery.stop();
  await startWaitingCall(assistant, device);

  await celery.start();

  await expect.poll(() => apns.pushedTokens).toContain(pushToken);
});
