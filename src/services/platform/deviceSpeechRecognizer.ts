import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule as Speech,
} from 'expo-speech-recognition';

import { findOnDeviceLanguage } from '~/services/platform/speechLanguage';
import type {
  SpeechError,
  SpeechListener,
  SpeechRecognizer,
  SpeechSession,
} from '~/services/speechRecognizer';

const ERRORS_BY_CODE: Partial<
  Record<ExpoSpeechRecognitionErrorCode, SpeechError>
> = {
  'language-not-supported': 'unavailable',
  'no-speech': 'no_speech',
  'not-allowed': 'denied',
  'service-not-allowed': 'unavailable',
  'speech-timeout': 'no_speech',
};

function startRecognition(language: string): void {
  Speech.start({
    lang: language,
    requiresOnDeviceRecognition: true,
    interimResults: true,
    // The default mode, measurement, would lower the volume of later previews.
    iosCategory: {
      category: 'playAndRecord',
      categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
      mode: 'default',
    },
  });
}

function startSession(listener: SpeechListener): SpeechSession {
  let state: 'starting' | 'listening' | 'closed' = 'starting';
  let hasTranscript = false;

  // Events are global, so `aborted`, or `end` before `start`, is from the previous session.
  const subscriptions = [
    Speech.addListener('start', () => {
      state = 'listening';
    }),
    Speech.addListener('result', ({ results: [result] }) => {
      if (!result?.transcript) return;
      hasTranscript = true;
      listener.onTranscript(result.transcript);
    }),
    Speech.addListener('error', ({ error }) => {
      if (error !== 'aborted') endSession(ERRORS_BY_CODE[error] ?? 'failed');
    }),
    Speech.addListener('end', () => {
      if (state === 'listening') endSession(hasTranscript ? null : 'no_speech');
    }),
  ];

  function closeSession(): void {
    state = 'closed';
    subscriptions.forEach((subscription) => subscription.remove());
  }

  function endSession(error: SpeechError | null): void {
    if (state === 'closed') return;
    closeSession();
    // Android can report no speech after it has delivered interim results.
    listener.onEnd(error === 'no_speech' && hasTranscript ? null : error);
  }

  findOnDeviceLanguage()
    .then((language) => {
      if (language === null) endSession('unavailable');
      else if (state !== 'closed') startRecognition(language);
    })
    .catch(() => endSession('failed'));

  return {
    stop() {
      if (state === 'listening') {
        Speech.stop();
      } else if (state === 'starting') {
        Speech.abort();
        endSession(null);
      }
    },
    abort() {
      if (state === 'closed') return;
      closeSession();
      Speech.abort();
    },
  };
}

export function createDeviceSpeechRecognizer(): SpeechRecognizer {
  return {
    // The lookup rejects on Android devices whose recognition service is disabled.
    isAvailable: () => findOnDeviceLanguage().then(Boolean, () => false),
    // On iOS the separate speech recognition permission allows server recognition, so it is never requested.
    async requestPermission() {
      const { granted } = await Speech.requestMicrophonePermissionsAsync();
      return granted ? 'granted' : 'denied';
    },
    start: startSession,
  };
}
