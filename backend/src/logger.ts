import {pino, type DestinationStream, type Logger} from 'pino';

/** Keeps only the stack frames: database and SMTP errors quote addresses and names in their messages. */
function serializeError(error: Error & {code?: string}): object {
  const frames = error.stack?.split('\n').filter(line => line.startsWith('    at '));
  return {type: error.name, code: error.code, frames};
}

/** Log errors under the key `error`. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({level, errorKey: 'error', serializers: {error: serializeError}}, destination);
}
