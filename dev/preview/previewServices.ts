import type { Services } from '~/services';
import { createApiClient } from '~/services/api/apiClient';
import { createServerEvents } from '~/services/api/serverEvents';
import { createDeviceClock } from '~/services/platform/deviceClock';
import { createDeviceRandom } from '~/services/platform/deviceRandom';
import { createDeviceSoundPlayer } from '~/services/platform/deviceSoundPlayer';
import { createDeviceStorage } from '~/services/platform/deviceStorage';
import { createFakeAlarmScheduler } from '~dev/fakes/fakeAlarmScheduler';
import { createFakeBilling } from '~dev/fakes/fakeBilling';
import { FakeDateTimePicker } from '~dev/fakes/FakeDateTimePicker';
import { createFakeNetwork } from '~dev/fakes/fakeNetwork';
import { createFakeServices, type FakeServices } from '~dev/fakes/fakeServices';
import { createFakeSecureStorage } from '~dev/fakes/fakeStorage';
import {
  createPreviewDialog,
  type PreviewDialog,
} from '~dev/preview/previewDialog';

export type PreviewServices = Services &
  Pick<
    FakeServices,
    | 'alarmScheduler'
    | 'billing'
    | 'lifecycle'
    | 'network'
    | 'notifier'
    | 'speechRecognizer'
  > & {
    dialog: PreviewDialog;
  };

/** Fake device capabilities on the real clock and the real server at `serverUrl`. */
export function createPreviewServices(serverUrl: string): PreviewServices {
  const fakes = createFakeServices();
  const clock = createDeviceClock();
  const network = createFakeNetwork({
    apiClient: createApiClient(serverUrl),
    serverEvents: createServerEvents(serverUrl),
  });

  return {
    ...fakes,
    config: { ...fakes.config, serverUrl },
    alarmScheduler: createFakeAlarmScheduler(clock),
    apiClient: network.apiClient,
    billing: createFakeBilling(clock),
    clock,
    crashReporter: { reportError: console.error },
    DateTimePicker: FakeDateTimePicker,
    dialog: createPreviewDialog(),
    network,
    random: createDeviceRandom(),
    secureStorage: createFakeSecureStorage(
      createDeviceStorage('fake-keychain'),
    ),
    serverEvents: network.serverEvents,
    soundPlayer: createDeviceSoundPlayer(),
    storage: createDeviceStorage(),
  };
}
