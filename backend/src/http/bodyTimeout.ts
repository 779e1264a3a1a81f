import type {RequestHandler, Response} from 'express';

/** Above the app's 15 s request timeout. */
export const BODY_TIMEOUT_MS = 20_000;

/**
 * Closes the connection of a request whose body is incomplete after `timeoutMs`. Node's own
 * `requestTimeout` is one value for all routes, and must allow a clip upload.
 * It sends no 408: the app retries after a lost connection, but treats a 4xx as final.
 */
export function limitBodyDuration(timeoutMs: number): RequestHandler {
  return (request, response, next) => {
    const timer = setTimeout(() => {
      if (!request.complete) {
        request.socket.destroy();
      }
    }, timeoutMs).unref();
    response.locals.bodyTimer = timer;
    request.once('close', () => clearTimeout(timer));
    next();
  };
}

/** Leaves the request to the server's `requestTimeout`. */
export function cancelBodyTimeout(response: Response): void {
  clearTimeout(response.locals.bodyTimer as NodeJS.Timeout);
}
