import {call, delay, type SagaGenerator} from 'typed-redux-saga';
import type {CrashReporter} from 'services/crashReporter';
import {getBackoffDelayMs} from './backoff';

/** Crashlytics keeps only a few non-fatal errors per run, and one repeating error would evict the rest. */
const MAX_REPORT_COUNT = 3;

/** Runs `saga` again after an uncaught error, which would otherwise abort every saga of the app. */
export function* restartOnError(
  crashReporter: CrashReporter,
  saga: () => SagaGenerator<void>,
  onError?: () => void,
): SagaGenerator<void> {
  for (let failureCount = 1; ; failureCount += 1) {
    try {
      return yield* call(saga);
    } catch (error) {
      if (failureCount <= MAX_REPORT_COUNT) {
        crashReporter.recordError(error, 'saga');
      }
      onError?.();
      yield* delay(getBackoffDelayMs(failureCount));
    }
  }
}
