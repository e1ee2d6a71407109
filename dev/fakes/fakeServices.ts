import type { Services } from '~/services';
import {
  createFakeAlarmScheduler,
  type FakeAlarmScheduler,
} from '~dev/fakes/fakeAlarmScheduler';
import { createFakeBilling, type FakeBilling } from '~dev/fakes/fakeBilling';
import { createFakeClock, type FakeClock } from '~dev/fakes/fakeClock';
import {
  createFakeCrashReporter,
  type FakeCrashReporter,
} from '~dev/fakes/fakeCrashReporter';
import { createFakeDialog, type FakeDialog } from '~dev/fakes/fakeDialog';
import {
  createFakeLifecycle,
  type FakeLifecycle,
} from '~dev/fakes/fakeLifecycle';
import { createFakeNetwork, type FakeNetwork } from '~dev/fakes/fakeNetwork';
import { createFakeNotifier, type FakeNotifier } from '~dev/fakes/fakeNotifier';
import { createFakePush, type FakePush } from '~dev/fakes/fakePush';
import { createFakeRandom } from '~dev/fakes/fakeRandom';
import {
  createFakeSoundPlayer,
  type FakeSoundPlayer,
} from '~dev/fakes/fakeSoundPlayer';
import {
  createFakeSpeechRecognizer,
  type FakeSpeechRecognizer,
} from '~dev/fakes/fakeSpeechRecognizer';
import {
  createFakeSecureStorage,
  createFakeStorage,
} from '~dev/fakes/fakeStorage';
import {
  createInMemoryServer,
  type InMemoryServer,
} from '~dev/server/inMemoryServer';

/** `Services` with the controls of each fake. */
export interface FakeServices extends Services {
  alarmScheduler: FakeAlarmScheduler;
  billing: FakeBilling;
  clock: FakeClock;
  crashReporter: FakeCrashReporter;
  dialog: FakeDialog;
  lifecycle: FakeLifecycle;
  network: FakeNetwork;
  notifier: FakeNotifier;
  push: FakePush;
  server: InMemoryServer;
  soundPlayer: FakeSoundPlayer;
  speechRecognizer: FakeSpeechRecognizer;
}

/** Runs in plain Node. A caller that renders the app also assigns `FakeDateTimePicker`. */
export function createFakeServices(): FakeServices {
  const clock = createFakeClock();
  const random = createFakeRandom();
  const server = createInMemoryServer(clock, random);
  const network = createFakeNetwork(server);

  return {
    config: {
      platform: 'ios',
      appVersion: '1.0.0',
      serverUrl: 'https://bellwren.example',
      assistantListingUrl: null,
    },
    alarmScheduler: createFakeAlarmScheduler(clock),
    apiClient: network.apiClient,
    billing: createFakeBilling(clock),
    clock,
    crashReporter: createFakeCrashReporter(),
    DateTimePicker: () => null,
    dialog: createFakeDialog(),
    lifecycle: createFakeLifecycle(),
    network,
    notifier: createFakeNotifier(),
    push: createFakePush(),
    random,
    secureStorage: createFakeSecureStorage(createFakeStorage()),
    server,
    serverEvents: network.serverEvents,
    soundPlayer: createFakeSoundPlayer(),
    speechRecognizer: createFakeSpeechRecognizer(),
    storage: createFakeStorage(),
  };
}
