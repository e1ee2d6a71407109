import type { PermissionStatus } from '~/services/types';

export type SpeechError = 'denied' | 'unavailable' | 'no_speech' | 'failed';

export type SpeechListener = {
  /** Receives the whole transcript so far, including interim results. */
  onTranscript(transcript: string): void;
  /** Called once, when recognition ends for any reason except `abort()`. */
  onEnd(error: SpeechError | null): void;
};

export type SpeechSession = {
  /** Stops recording and delivers the final transcript. */
  stop(): void;
  /** Stops recording and calls the listener no more. */
  abort(): void;
};

/** On-device speech recognition. Audio never leaves the device. */
export interface SpeechRecognizer {
  isAvailable(): Promise<boolean>;
  requestPermission(): Promise<PermissionStatus>;
  start(listener: SpeechListener): SpeechSession;
}
