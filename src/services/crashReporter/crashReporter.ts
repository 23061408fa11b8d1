export interface CrashReporter {
  /** Never throws and never blocks. */
  notify(error: unknown): void;
}
