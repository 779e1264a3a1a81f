import {STATUS_CODES} from 'node:http';
import type {ErrorRequestHandler} from 'express';
import type {Logger} from 'pino';
import {Problem} from '../problem.ts';

const CODES_BY_STATUS: Record<number, string> = {
  401: 'unauthorized',
  404: 'not_found',
  405: 'method_not_allowed',
  413: 'body_too_large',
  415: 'unsupported_media_type',
};

/** The shape of the errors of Express, its body parser and the validator. */
interface HttpError extends Error {
  status?: number;
  type?: string;
}

function toProblem(error: HttpError): Problem {
  if (error instanceof Problem) {
    return error;
  }
  if (error.type === 'entity.parse.failed') {
    return new Problem(
      400,
      'malformed_json',
      'The body must be JSON whose strings hold no NUL or unpaired surrogate.',
    );
  }
  const {status = 500} = error;
  if (status >= 400 && status < 500) {
    return new Problem(status, CODES_BY_STATUS[status] ?? 'invalid_request', error.message);
  }
  return new Problem(500, 'internal_error', 'The server failed. The request can be repeated.');
}

export function sendProblem(logger: Logger): ErrorRequestHandler {
  return (error: HttpError, _request, response, _next) => {
    const {status, code, message, retryAfterSeconds} = toProblem(error);
    if (status >= 500) {
      logger.error({error}, 'Request failed');
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (retryAfterSeconds !== undefined) {
      response.set('Retry-After', String(retryAfterSeconds));
    }
    response
      .status(status)
      .type('application/problem+json')
      .json({title: STATUS_CODES[status], status, code, detail: message});
  };
}
