import {getApps} from '@react-native-firebase/app';
import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';
import type {CrashReporter} from 'services/crashReporter';
import {redactError} from './redactError';

interface HermesRuntime {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, error: unknown): void;
  }): void;
}

const consoleReporter: CrashReporter = {
  recordError: (error, source) => console.warn(`Non-fatal error in ${source}`, redactError(error)),
};

/** Call it before the other services, so that their errors are reported. */
export function createCrashReporter(): CrashReporter {
  // Without Firebase's configuration file there is no default app, and getCrashlytics throws.
  if (getApps().length === 0) {
    return consoleReporter;
  }
  const crashlytics = getCrashlytics();
  // Collection is off in a debug build, where LogBox needs the messages.
  if (!crashlytics.isCrashlyticsCollectionEnabled) {
    return consoleReporter;
  }
  const reporter: CrashReporter = {
    recordError: (error, source) => recordError(crashlytics, redactError(error), source),
  };

  // getCrashlytics has installed a handler that sends the message of each uncaught error.
  const crashlyticsHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => crashlyticsHandler(redactError(error), isFatal));

  // The library tracks only the rejections of the `promise` polyfill, which Hermes does not use.
  (HermesInternal as HermesRuntime).enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, error) => reporter.recordError(error, 'promise'),
  });
  return reporter;
}
