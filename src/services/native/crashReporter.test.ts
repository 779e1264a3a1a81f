import {getApps} from '@react-native-firebase/app';
import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';
import {createCrashReporter} from './crashReporter';
import {redactError} from './redactError';

jest.mock('@react-native-firebase/app', () => ({getApps: jest.fn()}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const PRIVATE_TEXT = 'Maya Okafor 9.6 dana@example.com';
const PRIVATE_VALUE = /Maya|9\.6|dana@/;
const libraryHandler = jest.fn();

function serializeError(error) {
  return JSON.stringify(error, Object.getOwnPropertyNames(error));
}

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

test.each([
  ['a message', new Error(PRIVATE_TEXT)],
  ['a message that looks like a frame', new Error(`Failed\n    at ${PRIVATE_TEXT}:1:2`)],
  ['a name', Object.assign(new Error('Failed'), {name: PRIVATE_TEXT})],
  ['a cause', new Error('Failed', {cause: PRIVATE_TEXT})],
  ['a request', Object.assign(new Error('Failed'), {config: {data: PRIVATE_TEXT}})],
  ['a thrown string', PRIVATE_TEXT],
  ['a thrown object', {message: PRIVATE_TEXT}],
])('private text in %s is removed', (_location, thrown) => {
  expect(serializeError(redactError(thrown))).not.toMatch(PRIVATE_VALUE);
});

test('the class name and the frames of a Hermes stack are kept', () => {
  const frame = '    at submitScore (address at index.android.bundle:1:48210)';
  const error = new TypeError(PRIVATE_TEXT);
  error.stack = `TypeError: ${PRIVATE_TEXT}\n${frame}`;

  expect(redactError(error)).toMatchObject({message: 'TypeError', stack: `TypeError\n${frame}`});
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
