import type { Services } from '~/services';
import { createApiClient } from '~/services/api/apiClient';
import { createServerEvents } from '~/services/api/serverEvents';
import type { CrashReporter } from '~/services/crashReporter';
import { DeviceDateTimePicker } from '~/services/platform/dateTimePicker/DeviceDateTimePicker';
import { createDeviceAlarmScheduler } from '~/services/platform/deviceAlarmScheduler';
import { createDeviceBilling } from '~/services/platform/deviceBilling';
import { createDeviceClock } from '~/services/platform/deviceClock';
import { createDeviceConfig } from '~/services/platform/deviceConfig';
import { createDeviceDialog } from '~/services/platform/deviceDialog';
import { createDeviceLifecycle } from '~/services/platform/deviceLifecycle';
import { createDeviceNotifier } from '~/services/platform/deviceNotifier';
import { createDevicePush } from '~/services/platform/devicePush';
import { createDeviceRandom } from '~/services/platform/deviceRandom';
import { createDeviceSecureStorage } from '~/services/platform/deviceSecureStorage';
import { createDeviceSoundPlayer } from '~/services/platform/deviceSoundPlayer';
import { createDeviceSpeechRecognizer } from '~/services/platform/deviceSpeechRecognizer';
import { createDeviceStorage } from '~/services/platform/deviceStorage';

export function createDeviceServices(crashReporter: CrashReporter): Services {
  const config = createDeviceConfig();
  const clock = createDeviceClock();

  return {
    config,
    alarmScheduler: createDeviceAlarmScheduler(clock),
    apiClient: createApiClient(config.serverUrl),
    billing: createDeviceBilling(),
    clock,
    crashReporter,
    DateTimePicker: DeviceDateTimePicker,
    dialog: createDeviceDialog(),
    lifecycle: createDeviceLifecycle(),
    notifier: createDeviceNotifier(),
    push: createDevicePush(),
    random: createDeviceRandom(),
    secureStorage: createDeviceSecureStorage(),
    serverEvents: createServerEvents(config.serverUrl),
    soundPlayer: createDeviceSoundPlayer(),
    speechRecognizer: createDeviceSpeechRecognizer(),
    storage: createDeviceStorage(),
  };
}
