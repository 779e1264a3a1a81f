/** Where an error was caught. A closed set, so that a report cannot carry a user's text. */
export type ErrorSource = 'render' | 'saga' | 'storage' | 'notifications' | 'promise';

export interface CrashReporter {
  /** Records a non-fatal error. Its message and properties never leave the phone. */
  recordError(error: unknown, source: ErrorSource): void;
}
