import type {IncomingMessage} from 'node:http';
import type {RequestHandler} from 'express';
import type {AuthService} from '../features/auth/service.ts';

export function readBearerToken(request: IncomingMessage): string | undefined {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

/**
 * Sets `response.locals.session` for a valid token. It runs apart from the validator's security
 * handler, which would report a database failure as 401 and so sign the user out.
 */
export function loadSession(auth: AuthService): RequestHandler {
  return async (request, response, next) => {
    const token = readBearerToken(request);
    response.locals.session = token === undefined ? undefined : await auth.findSession(token);
    next();
  };
}
