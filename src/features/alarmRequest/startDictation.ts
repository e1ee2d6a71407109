import type { Services } from '~/services';
import type {
  SpeechError,
  SpeechListener,
  SpeechRecognizer,
  SpeechSession,
} from '~/services/speechRecognizer';

async function findStartError(
  speechRecognizer: SpeechRecognizer,
): Promise<SpeechError | null> {
  if (!(await speechRecognizer.isAvailable())) return 'unavailable';
  return (await speechRecognizer.requestPermission()) === 'granted'
    ? null
    : 'denied';
}

/** Asks for permission and starts recognition. The session can be ended during the prompt. */
export function startDictation(
  { speechRecognizer, crashReporter }: Services,
  listener: SpeechListener,
): SpeechSession {
  let session: SpeechSession | null = null;
  let isEnded = false;

  findStartError(speechRecognizer)
    .then((error) => {
      if (isEnded) return;
      if (error) listener.onEnd(error);
      else session = speechRecognizer.start(listener);
    })
    .catch((error: unknown) => {
      crashReporter.reportError(error);
      if (!isEnded) listener.onEnd('failed');
    });

  return {
    stop() {
      isEnded = true;
      if (session) session.stop();
      else listener.onEnd(null);
    },
    abort() {
      isEnded = true;
      session?.abort();
    },
  };
}
