const ERROR_CLASS_NAME = /^[A-Za-z]*Error$/;
/** For example `    at submitScore (address at index.android.bundle:1:48210)`. */
const STACK_FRAME = /^\s+at .+:\d+:\d+\)?$/;

/**
 * Returns an error with only the class name and stack frames of `thrown`. A message can quote
 * anything that the code handled, such as a name in malformed JSON, so none is kept.
 */
export function redactError(thrown: unknown): Error {
  if (!(thrown instanceof Error)) {
    return new Error(`A value of type ${typeof thrown} was thrown.`);
  }
  const className = ERROR_CLASS_NAME.test(thrown.name) ? thrown.name : 'Error';
  // The stack starts with the message, whose own lines could look like frames.
  const frames = (thrown.stack ?? '')
    .replace(thrown.message, '')
    .split('\n')
    .filter(line => STACK_FRAME.test(line));
  const redacted = new Error(className);
  redacted.stack = [className, ...frames].join('\n');
  return redacted;
}
