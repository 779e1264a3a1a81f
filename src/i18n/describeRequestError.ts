import {getErrorCode} from 'data/api/client';
import {describeError} from 'i18n';

/** Returns the user's wording for an RTK Query `error`, or undefined when there is none. */
export function describeRequestError(error: unknown): string | undefined {
  return error ? describeError(getErrorCode(error)) : undefined;
}
