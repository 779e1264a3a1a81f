import {getApps} from '@react-native-firebase/app';
import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';
import {createCrashReporter} from './crashReporter';

jest.mock('@react-native-firebase/app', () => ({getApps: jest.fn()}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const PRIVATE_TEXT = 'Maya Okafor 9.6 dana@example.com';
const libraryHandler = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  global.HermesInternal = {enablePromiseRejectionTracker: jest.fn()};
  getApps.mockReturnValue([{name: '[DEFAULT]'}]);
  // As the library's constructor does.
  getCrashlytics.mockImplementation(() => {
    ErrorUtils.setGlobalHandler(libraryHandler);
    return {isCrashlyticsCollectionEnabled: true};
  });
});

test('a non-fatal error is recorded with its source and without its message', () => {
  createCrashReporter().recordError(new TypeError(PRIVATE_TEXT), 'saga');

  expect(recordError.mock.lastCall.slice(1)).toEqual([new Error('TypeError'), 'saga']);
});

test('the library’s global handler gets an uncaught error without its message', () => {
  createCrashReporter();

  ErrorUtils.getGlobalHandler()(new TypeError(PRIVATE_TEXT), true);

  expect(libraryHandler.mock.calls).toEqual([[new Error('TypeError'), true]]);
});

test('an unhandled rejection is recorded without its message', () => {
  createCrashReporter();

  HermesInternal.enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(
    1,
    new TypeError(PRIVATE_TEXT),
  );

  expect(recordError.mock.lastCall.slice(1)).toEqual([new Error('TypeError'), 'promise']);
});

test('without a Firebase configuration, errors go to the console', () => {
  getApps.mockReturnValue([]);
  const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

  createCrashReporter().recordError(new Error('Failed'), 'storage');

  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(warn).toHaveBeenCalledTimes(1);
});
