import Bugsnag, { type Event } from '@bugsnag/expo';
import NetInfo from '@react-native-community/netinfo';

import { ApiError } from '~/services/api/errors';
import type { CrashReporter } from '~/services/crashReporter';

const NATIVE_ERROR_CODE_PATTERN = /^E(RR)?_[\w.-]+$/;

/** Returns only text that cannot contain user content. */
function getSafeMessage(error: unknown): string {
  if (error instanceof ApiError) return error.message;
  const code = error instanceof Error && 'code' in error ? `${error.code}` : '';
  return NATIVE_ERROR_CODE_PATTERN.test(code) ? code : '';
}

/** Any library can quote a label or a secret in a message, so messages are replaced and not filtered. */
function removeMessages(event: Event): void {
  event.errors.forEach((error, index) => {
    error.errorMessage = index === 0 ? getSafeMessage(event.originalError) : '';
    // The stack parser turns some lines of a message into frames without a column.
    error.stacktrace = error.stacktrace.filter(
      ({ columnNumber }) => columnNumber !== undefined,
    );
  });
}

function startBugsnag(apiKey: string): void {
  // Bugsnag subscribes to NetInfo, which by default polls a Google server on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  try {
    Bugsnag.start({
      apiKey,
      autoTrackSessions: false,
      // The other types record console output, URLs and error messages.
      enabledBreadcrumbTypes: ['state'],
      // Bugsnag attaches a thrown value that is not an Error under these keys.
      redactedKeys: ['non-error parameter', 'error cause'],
      onError: removeMessages,
      logger: null,
    });
  } catch (error) {
    // Bugsnag reads the secure store, which throws before the first unlock.
    console.warn('Bugsnag.start failed', error);
  }
}

/** Without `apiKey` nothing is sent. */
export function startCrashReporter(apiKey: string | undefined): CrashReporter {
  if (apiKey) startBugsnag(apiKey);

  return {
    reportError(error) {
      if (__DEV__) console.warn(error);
      if (!Bugsnag.isStarted()) return;
      Bugsnag.notify(
        error instanceof Error ? error : new TypeError('error is not an Error'),
      );
    },
  };
}
