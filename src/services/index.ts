import type { AlarmScheduler } from '~/services/alarmScheduler';
import type { ApiClient } from '~/services/api/apiClient';
import type { ServerEvents } from '~/services/api/serverEvents';
import type { Billing } from '~/services/billing';
import type { Clock } from '~/services/clock';
import type { CrashReporter } from '~/services/crashReporter';
import type { DateTimePicker } from '~/services/dateTimePicker';
import type { Dialog } from '~/services/dialog';
import type { Lifecycle } from '~/services/lifecycle';
import type { Notifier } from '~/services/notifier';
import type { Push } from '~/services/push';
import type { Random } from '~/services/random';
import type { SoundPlayer } from '~/services/soundPlayer';
import type { SpeechRecognizer } from '~/services/speechRecognizer';
import type { KeyValueStorage, SecureStorage } from '~/services/storage';

export type AppConfig = {
  platform: 'ios' | 'android';
  appVersion: string;
  /** Without a trailing slash. */
  serverUrl: string;
  /** Null selects Claude's prefilled custom connector link. */
  assistantListingUrl: string | null;
};

/** Every capability that an entry point provides to the app. */
export type Services = {
  config: AppConfig;
  alarmScheduler: AlarmScheduler;
  apiClient: ApiClient;
  billing: Billing;
  clock: Clock;
  crashReporter: CrashReporter;
  DateTimePicker: DateTimePicker;
  dialog: Dialog;
  lifecycle: Lifecycle;
  notifier: Notifier;
  push: Push;
  random: Random;
  secureStorage: SecureStorage;
  serverEvents: ServerEvents;
  soundPlayer: SoundPlayer;
  speechRecognizer: SpeechRecognizer;
  storage: KeyValueStorage;
};
