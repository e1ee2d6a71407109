import type { ReactElement } from 'react';

import { Notice } from '~/components/Notice';
import { useErrorHandler } from '~/hooks/useErrorHandler';
import { useRuntime } from '~/hooks/useRuntime';
import type { SpeechError } from '~/services/speechRecognizer';

const SPEECH_ERROR_TEXT: Record<
  SpeechError,
  { title: string; message: string }
> = {
  denied: {
    title: "Bellwren isn't allowed to listen",
    message:
      'Allow the microphone and speech recognition in Settings, or type your request.',
  },
  unavailable: {
    title: "Speech isn't available on this phone",
    message:
      "It can't turn speech into text by itself, and Bellwren never sends your voice to a server.",
  },
  no_speech: {
    title: "I didn't hear anything",
    message: 'Say something like “Wake me at 6:30 tomorrow”.',
  },
  failed: {
    title: "I couldn't listen just now",
    message: 'Another app may be using the microphone.',
  },
};

type Props = { error: SpeechError; onRetry: () => void; onType: () => void };

export function SpeechNotice({ error, onRetry, onType }: Props): ReactElement {
  const { alarmScheduler } = useRuntime().services;
  const handleError = useErrorHandler(
    "That didn't work. Find Bellwren in your phone's Settings.",
  );
  const typeAction = { label: 'Type instead', onPress: onType };
  const retryAction = { label: 'Listen again', onPress: onRetry };
  const settingsAction = {
    label: 'Open Settings',
    onPress: () => alarmScheduler.openSettings('app').catch(handleError),
  };
  const actionsByError = {
    denied: [settingsAction, typeAction],
    unavailable: [typeAction],
    no_speech: [retryAction, typeAction],
    failed: [retryAction, typeAction],
  };

  return (
    <Notice
      tone="warning"
      icon="mic-off"
      {...SPEECH_ERROR_TEXT[error]}
      actions={actionsByError[error]}
    />
  );
}
