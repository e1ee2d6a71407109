import type { CrashReporter } from '~/services/crashReporter';

export type FakeCrashReporter = CrashReporter & { reportedErrors: unknown[] };

export function createFakeCrashReporter(): FakeCrashReporter {
  const reportedErrors: unknown[] = [];
  return {
    reportedErrors,
    reportError(error) {
      reportedErrors.push(error);
    },
  };
}
