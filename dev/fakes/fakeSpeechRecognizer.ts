import type {
  SpeechError,
  SpeechListener,
  SpeechRecognizer,
} from '~/services/speechRecognizer';
import {
  createFakePermission,
  type FakePermission,
} from '~dev/fakes/fakePermission';

export type FakeSpeechRecognizer = SpeechRecognizer &
  FakePermission & {
    setAvailable(isAvailable: boolean): void;
    isListening(): boolean;
    emitTranscript(transcript: string): void;
    endRecognition(error?: SpeechError): void;
  };

export function createFakeSpeechRecognizer(): FakeSpeechRecognizer {
  let isAvailable = true;
  let activeListener: SpeechListener | null = null;

  function endRecognition(error?: SpeechError): void {
    const listener = activeListener;
    activeListener = null;
    listener?.onEnd(error ?? null);
  }

  return {
    ...createFakePermission('undetermined'),
    isAvailable: async () => isAvailable,
    start(listener) {
      activeListener = listener;
      return {
        stop: () => endRecognition(),
        abort() {
          activeListener = null;
        },
      };
    },
    setAvailable(newIsAvailable) {
      isAvailable = newIsAvailable;
    },
    isListening: () => activeListener !== null,
    emitTranscript: (transcript) => activeListener?.onTranscript(transcript),
    endRecognition,
  };
}
