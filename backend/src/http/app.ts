import express, {type Express, type Request, type RequestHandler} from 'express';
import {middleware as createValidator} from 'express-openapi-validator';
import helmet from 'helmet';
import type {Logger} from 'pino';
import type {Session} from '../features/auth/store.ts';
import {createRoutes} from '../routes.ts';
import type {Services} from '../services.ts';
import type {ApiRequest, Handler, OperationId, Routes} from './api.ts';
import type {ApiDocument} from './apiDocument.ts';
import {loadSession} from './authentication.ts';
import {BODY_TIMEOUT_MS, limitBodyDuration} from './bodyTimeout.ts';
import {sendProblem} from './errors.ts';

const MAX_JSON_BYTES = 64 * 1024;

export interface AppOptions {
  /** Comma-separated addresses or subnets of the proxies whose X-Forwarded-For is trusted. */
  trustProxy?: string;
  /** Also checks each response against openapi.yaml. For tests. */
  validateResponses?: boolean;
  /** How long a request's body may take to arrive, except for a clip upload. */
  bodyTimeoutMs?: number;
}

/** The validator adds `openapi` to a request that matches an operation. */
type MatchedRequest = Request & {
  openapi?: {schema: {operationId: OperationId}; pathParams: object};
};

/** PostgreSQL can store neither a NUL nor an unpaired surrogate. */
function rejectUnstorableText(_key: string, value: unknown): unknown {
  if (typeof value === 'string' && /[\0\p{Surrogate}]/u.test(value)) {
    throw new SyntaxError('A string holds a NUL or an unpaired surrogate.');
  }
  return value;
}

/** Logs the operation, never the URL, headers or body, which can hold addresses, codes and tokens. */
function logRequests(logger: Logger): RequestHandler {
  return (request: MatchedRequest, response, next) => {
    const startTime = performance.now();
    response.once('close', () => {
      const durationMs = Math.round(performance.now() - startTime);
      logger.info(
        {operationId: request.openapi?.schema.operationId, status: response.statusCode, durationMs},
        'Request finished',
      );
    });
    next();
  };
}

function dispatchOperation(routes: Routes<OperationId>): RequestHandler {
  return async (request: MatchedRequest, response, next) => {
    if (!request.openapi) {
      next(Object.assign(new Error('No operation matches the request.'), {status: 404}));
      return;
    }
    const handler = routes[request.openapi.schema.operationId] as Handler<OperationId>;
    const session = response.locals.session as Session;
    const input = {
      params: request.openapi.pathParams,
      query: request.query,
      body: request.body as unknown,
    };
    const result = await handler({...input, session, request, response} as ApiRequest<OperationId>);
    if (response.headersSent) {
      return;
    }
    if (result === undefined) {
      response.status(204).end();
    } else {
      response.json(result);
    }
  };
}

export function createApp(
  services: Services,
  logger: Logger,
  apiDocument: ApiDocument,
  {trustProxy, validateResponses = false, bodyTimeoutMs = BODY_TIMEOUT_MS}: AppOptions,
): Express {
  return express()
    .disable('etag')
    .set('trust proxy', trustProxy || false)
    .use(logRequests(logger))
    .use(limitBodyDuration(bodyTimeoutMs))
    .use(helmet())
    .use((_request, response, next) => {
      response.set('Cache-Control', 'no-store');
      next();
    })
    .use(loadSession(services.auth))
    .use(express.json({limit: MAX_JSON_BYTES, reviver: rejectUnstorableText}))
    .use(
      createValidator({
        apiSpec: apiDocument,
        $refParser: {mode: 'dereference'},
        // The default mode checks only the shape of a date, and accepts 30 February.
        ajvFormats: {mode: 'full'},
        validateResponses,
        validateSecurity: {
          handlers: {bearerAuth: request => request.res?.locals.session !== undefined},
        },
        fileUploader: false,
      }),
    )
    .use(dispatchOperation(createRoutes(services)))
    .use(sendProblem(logger));
}
