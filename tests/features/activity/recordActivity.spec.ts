import { updateAlarm } from '~/features/alarms/updateAlarm';
import {
  addAssistantAlarm,
  addUserAlarm,
  connectAssistant,
  createTestRuntime,
} from '~tests/support/testRuntime';

it('records who acted, newest first', async () => {
  const runtime = createTestRuntime();
  const { id } = await addAssistantAlarm(
    runtime,
    await connectAssistant(runtime),
  );

  await updateAlarm(runtime, id, { enabled: false });

  expect(runtime.activityStore.getState().events).toMatchObject([
    { actor: 'user', assistantName: null, action: 'disable' },
    { actor: 'assistant', assistantName: 'Claude', action: 'create' },
  ]);
});

it('keeps the last 200 events', async () => {
  const runtime = createTestRuntime();
  const { id } = await addUserAlarm(runtime);

  for (let index = 0; index < 200; index++)
    await updateAlarm(runtime, id, { label: `${index}` });

  const actions = runtime.activityStore
    .getState()
    .events.map(({ action }) => action);
  expect(actions).toEqual(Array(200).fill('update'));
});
