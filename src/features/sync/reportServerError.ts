import { isServerUnavailable } from '~/services/api/errors';
import type { Runtime } from '~/state/runtime';

/** Reports `error` unless it is an outage, which is not a defect in the app. */
export function reportServerError({ services }: Runtime, error: unknown): void {
  if (!isServerUnavailable(error)) services.crashReporter.reportError(error);
}
