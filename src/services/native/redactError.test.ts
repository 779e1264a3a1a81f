import {redactError} from './redactError';

const PRIVATE_TEXT = 'Maya Okafor 9.6 dana@example.com';
const PRIVATE_VALUE = /Maya|9\.6|dana@/;

function serializeError(error) {
  return JSON.stringify(error, Object.getOwnPropertyNames(error));
}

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
