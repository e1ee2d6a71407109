import { DAY_MS } from '~/domain/zonedTime';
import { updateAlarm } from '~/features/alarms/updateAlarm';
import { syncWithServer } from '~/features/sync/syncWithServer';
import { NetworkError } from '~/services/api/errors';
import {
  addAssistantAlarm,
  addUserAlarm,
  connectAssistant,
  createTestRuntime,
  type TestRuntime,
} from '~tests/support/testRuntime';

let runtime: TestRuntime;
let connectionId: string;

beforeEach(async () => {
  runtime = createTestRuntime();
  connectionId = await connectAssistant(runtime);
});

function getServerAlarms() {
  return runtime.services.server.getDevice().alarms;
}

it("never contains the user's alarms", async () => {
  await addUserAlarm(runtime);
  const { id } = await addAssistantAlarm(runtime, connectionId);

  expect(getServerAlarms()).toMatchObject([{ id }]);
});

it('reports an alarm that the user turned off', async () => {
  const { id } = await addAssistantAlarm(runtime, connectionId);
  await updateAlarm(runtime, id, { enabled: false });

  await syncWithServer(runtime);

  expect(getServerAlarms()).toMatchObject([
    { status: 'cancelled', inactiveReason: 'disabled' },
  ]);
});

it('is not sent again while nothing changes', async () => {
  const replaceAlarms = jest.spyOn(runtime.services.apiClient, 'replaceAlarms');

  await syncWithServer(runtime);

  expect(replaceAlarms).not.toHaveBeenCalled();
});

it('reports an applied command whose confirmation missed the deadline', async () => {
  jest
    .spyOn(runtime.services.apiClient, 'confirmCommand')
    .mockRejectedValueOnce(new NetworkError());
  await addAssistantAlarm(runtime, connectionId, { repeatDays: [1] });
  runtime.services.clock.advanceBy(2 * DAY_MS);

  await syncWithServer(runtime);

  expect(getServerAlarms()).toMatchObject([{ status: 'set' }]);
});

it('is accepted after an older backup is restored', async () => {
  const backup = runtime.services.storage.getString('alarms')!;
  await addAssistantAlarm(runtime, connectionId);
  runtime.services.storage.set('alarms', backup);
  runtime.services.clock.advanceBy(1000);

  await syncWithServer(createTestRuntime(runtime.services));

  expect(getServerAlarms()).toEqual([]);
});
