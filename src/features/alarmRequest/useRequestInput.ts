import { useEffect, useRef, useState } from 'react';

import { MAX_REQUEST_LENGTH } from '~/domain/parser/parseAlarmRequest';
import {
  type DraftStore,
  setDraftText,
} from '~/features/alarmRequest/requestDraft';
import { startDictation } from '~/features/alarmRequest/startDictation';
import { useRuntime } from '~/hooks/useRuntime';
import type { SpeechError, SpeechSession } from '~/services/speechRecognizer';

export type InputMode = 'keyboard' | 'speech';

type RequestInput = {
  isListening: boolean;
  speechError: SpeechError | null;
  startListening: () => void;
  stopListening: () => void;
  /** Replaces the text and ends dictation. */
  enterText: (text: string) => void;
};

/** Writes typed and dictated text into the draft. */
export function useRequestInput(
  draftStore: DraftStore,
  initialMode: InputMode,
): RequestInput {
  const { services } = useRuntime();
  const [isListening, setIsListening] = useState(initialMode === 'speech');
  const [speechError, setSpeechError] = useState<SpeechError | null>(null);
  const sessionRef = useRef<SpeechSession>(null);

  useEffect(() => {
    if (!isListening) return;
    const session = startDictation(services, {
      onTranscript(transcript) {
        // Dictation follows typed text, and replaces an earlier transcript.
        const text =
          `${draftStore.getState().typedText.trim()} ${transcript}`.trim();
        setDraftText(
          draftStore,
          text.slice(0, MAX_REQUEST_LENGTH),
          services.clock.getNow(),
        );
      },
      onEnd(error) {
        setIsListening(false);
        setSpeechError(error);
      },
    });
    sessionRef.current = session;
    return () => session.abort();
  }, [draftStore, isListening, services]);

  return {
    isListening,
    speechError,
    startListening() {
      setSpeechError(null);
      setIsListening(true);
    },
    stopListening: () => sessionRef.current?.stop(),
    enterText(text) {
      setIsListening(false);
      setSpeechError(null);
      setDraftText(draftStore, text, services.clock.getNow());
      draftStore.setState({ typedText: text });
    },
  };
}
