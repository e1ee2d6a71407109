import { UnauthorizedError } from '@modelcontextprotocol/client';

import { signInThroughBrowser } from './browserSignIn';
import { expect, test } from './fixtures';

const WEEKDAY_ALARM = {
  time: '07:00',
  repeat_days: ['mon', 'tue', 'wed', 'thu', 'fri'],
};

test('1. sets a wake alarm for 06:30 tomorrow from a typed request', async ({
  app,
}) => {
  await app.requestAlarm('wake me at 6:30 tomorrow');

  await expect(app.counter).toHaveText('1 / 5 alarms');
  await expect(app.systemAlarmCount).toHaveText('System alarms: 1');
  await app.openAlarmList();
  await expect(app.alarmRows).toHaveAccessibleName(
    '6:30 AM, Wake up, Tomorrow · You, Wake, Set',
  );
});

test('2. answers set for a weekday alarm and shows it as Mon–Fri from the assistant', async ({
  app,
  assistant,
}) => {
  const result = await assistant.callTool('create_alarm', WEEKDAY_ALARM);

  expect(result.status).toBe('set');
  await expect(app.systemAlarmCount).toHaveText('System alarms: 1');
  await app.openAlarmList();
  await expect(app.alarmRows).toHaveAccessibleName(
    '7:00 AM, Wake up, Mon–Fri · Claude, Wake, Set',
  );
});

test('3. answers pending in airplane mode and sets the alarm when the app returns', async ({
  app,
  assistant,
}) => {
  await app.setDeviceSwitch('App in foreground', false);
  await app.setDeviceSwitch('Airplane mode', true);

  const { status, message, alarm } = await assistant.callTool(
    'create_alarm',
    WEEKDAY_ALARM,
  );

  expect(status).toBe('pending');
  expect(message).toContain('waiting for the phone');
  await expect(app.systemAlarmCount).toHaveText('System alarms: 0');

  await app.setDeviceSwitch('Airplane mode', false);
  await app.setDeviceSwitch('App in foreground', true);

  await app.openAlarmList();
  await expect(app.alarmRows).toHaveAccessibleName(/^7:00 AM, .*, Set$/);
  await expect
    .poll(() => assistant.callTool('get_alarm_status', { alarm_id: alarm?.id }))
    .toMatchObject({ status: 'set' });
});

test('4. fails a sixth create on the free tier with limit_reached', async ({
  app,
  assistant,
}) => {
  for (const time of ['05:00', '06:00', '07:00', '08:00', '09:00']) {
    await assistant.callTool('create_alarm', { time });
  }

  const result = await assistant.callTool('create_alarm', { time: '10:00' });

  expect(result).toMatchObject({ status: 'failed', reason: 'limit_reached' });
  expect(result.message).toMatch(/\b5\b/);
  await expect(app.counter).toHaveText('5 / 5 alarms');
  await app.openAlarmList();
  await expect(app.alarmRows.filter({ hasText: '10:00' })).toHaveAccessibleName(
    /Failed$/,
  );
  await expect(app.systemAlarmCount).toHaveText('System alarms: 5');
});

test('5. counts a weekly alarm once', async ({ app }) => {
  for (const text of [
    '5am',
    '6am',
    '7am',
    '8am',
    'every Monday and Thursday at 9am',
  ]) {
    await app.requestAlarm(text);
  }

  await expect(app.counter).toHaveText('5 / 5 alarms');
});

test('6. sets six alarms with an active subscription', async ({
  app,
  assistant,
}) => {
  await app.setDeviceSwitch('Paid entitlement', true);
  await expect(app.counter).toHaveText('0 / 100 alarms');

  for (const time of ['05:00', '06:00', '07:00', '08:00', '09:00', '10:00']) {
    expect(await assistant.callTool('create_alarm', { time })).toMatchObject({
      status: 'set',
    });
  }

  await expect(app.counter).toHaveText('6 / 100 alarms');
  await expect(app.systemAlarmCount).toHaveText('System alarms: 6');
});

test("7. lists only the assistant's own alarm", async ({ app, assistant }) => {
  await app.requestAlarm('wake me at 6:30 tomorrow');
  const { alarm } = await assistant.callTool('create_alarm', WEEKDAY_ALARM);
  await expect(app.counter).toHaveText('2 / 5 alarms');

  const { alarms } = await assistant.callTool('list_alarms');

  expect(alarms).toEqual([alarm]);
});

test('8. fails the sign-in and creates no connection after Deny', async ({
  app,
  server,
}) => {
  const signIn = signInThroughBrowser(app, server.mcpUrl, 'Deny');

  await expect(signIn).rejects.toMatchObject({ code: 'access_denied' });
  // A reload makes the app fetch its connections again.
  await app.page.reload();
  await app.openConnections();
  await expect(app.page.getByText('No assistants yet')).toBeVisible();
});

test('9. refuses the next call as unauthorized after Revoke', async ({
  app,
  assistant,
}) => {
  await app.openConnections();

  await app.pressButton('Revoke Claude');
  await app.pressButton('Revoke');

  await expect(app.page.getByText('No assistants yet')).toBeVisible();
  await expect(assistant.callTool('list_alarms')).rejects.toThrow(
    UnauthorizedError,
  );
});

test('10. fails a create with permission_denied and shows the banner', async ({
  app,
  assistant,
}) => {
  await app.setDeviceSwitch('Alarm permission', false);

  const result = await assistant.callTool('create_alarm', WEEKDAY_ALARM);

  expect(result).toMatchObject({
    status: 'failed',
    reason: 'permission_denied',
  });
  await expect(
    app.page.getByText('Alarms are off for this app', { exact: true }),
  ).toBeVisible();
  await expect(app.getButton('Open Settings')).toBeVisible();
  await app.openAlarmList();
  await expect(app.alarmRows).toHaveAccessibleName(/^7:00 AM, .*, Failed$/);
});

test('11. shows the list instead of the room in Boring mode', async ({
  app,
}) => {
  await app.pressButton('Add a user alarm');
  await expect(app.room).toBeVisible();

  await app.pressButton('Settings');
  await app.page.getByRole('switch', { name: 'Boring mode' }).check();
  await app.goBack();

  await expect(app.alarmRows).toHaveCount(1);
  await expect(app.room).toHaveCount(0);
});
