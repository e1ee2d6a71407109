import {
  addAssistantAlarm,
  connectAssistant,
  createTestRuntime,
  sendCommand,
  type TestRuntime,
} from '~tests/support/testRuntime';

let runtime: TestRuntime;
let connectionId: string;

beforeEach(async () => {
  runtime = createTestRuntime();
  connectionId = await connectAssistant(runtime);
  runtime.services.lifecycle.setForeground(false);
});

function getLastNotification() {
  return runtime.services.notifier.postedNotifications.at(-1);
}

it('announces an alarm set in the background', async () => {
  const { id } = await addAssistantAlarm(runtime, connectionId, {
    label: 'Gym',
  });

  expect(getLastNotification()).toEqual({
    title: 'Claude set an alarm for 6:30 AM',
    body: 'Gym',
    alarmId: id,
  });
});

it('gives the reason for a failure', async () => {
  runtime.services.alarmScheduler.setPermission('denied');

  await addAssistantAlarm(runtime, connectionId);

  expect(getLastNotification()).toMatchObject({
    title: "Claude's 6:30 AM alarm wasn't set",
    body: 'Alarms are off for this app.',
  });
});

it.each([
  ['update', { hour: 8 }, 'Claude changed the 8:30 AM alarm'],
  ['update', { enabled: false }, 'Claude turned off the 6:30 AM alarm'],
  ['cancel', {}, 'Claude cancelled the 6:30 AM alarm'],
] as const)(
  'describes %s with payload %j',
  async (op, payload, expectedTitle) => {
    const { id } = await addAssistantAlarm(runtime, connectionId);

    await sendCommand(runtime, { connectionId, op, alarmId: id, payload });

    expect(getLastNotification()?.title).toBe(expectedTitle);
  },
);

it('posts nothing in the foreground', async () => {
  runtime.services.lifecycle.setForeground(true);

  await addAssistantAlarm(runtime, connectionId);

  expect(getLastNotification()).toBeUndefined();
});

it('confirms the command even if the notification fails', async () => {
  jest
    .spyOn(runtime.services.notifier, 'post')
    .mockRejectedValue(new Error('rejected'));

  await addAssistantAlarm(runtime, connectionId);

  expect(runtime.services.server.getDevice().commands).toMatchObject([
    { state: 'confirmed' },
  ]);
});
