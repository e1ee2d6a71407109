export interface CrashReporter {
  /** Never throws, and can be passed as a callback. */
  reportError: (error: unknown) => void;
}
