import {describe, expect, test} from 'vitest';
import {loadApiDocument} from '../../src/http/apiDocument.ts';
import {createPopulatedAccount} from '../populatedAccount.ts';
import {useTestServer} from '../useTestServer.ts';
import {
  createCorruptRequest,
  createSchemaRequest,
  listExampleRequests,
  listOperations,
  listUnstorableRequests,
} from './operations.ts';
import {encodeRequest, sendRawRequest} from './rawHttp.ts';
import {drawSamples, SEED} from './sampling.ts';

/** Node's parser and the middleware respond with no code, or with one of these. */
const CODES_BEFORE_SERVICES = [
  undefined,
  'body_too_large',
  'invalid_request',
  'malformed_json',
  'method_not_allowed',
  'not_found',
  'unauthorized',
  'unsupported_media_type',
];

const EXHAUSTIVE_REQUEST_COUNT = 6;

const server = await useTestServer();
const operations = listOperations(await loadApiDocument());

/** Reads everything back, since accepted input could break a later response. */
function listReadRequests(account) {
  return operations
    .filter(({method}) => method === 'get')
    .map(operation => encodeRequest(operation, listExampleRequests(operation, account)[0]));
}

async function sendRequests(requests: Buffer[]) {
  const responses = [];
  for (const request of requests) {
    const response = await sendRawRequest(server.url, request);
    responses.push({...response, request: request.toString('utf8', 0, 1200)});
  }
  return responses;
}

describe(`with BAD_INPUT_SEED=${SEED}`, () => {
  test.each(operations)(
    '$operationId responds to every request with a status below 500',
    async operation => {
      const account = await createPopulatedAccount(server);
      const {operationId} = operation;
      const validRequests = [
        ...listExampleRequests(operation, account),
        ...drawSamples(createSchemaRequest(operation, account), operationId, 0.25),
      ];
      // Valid requests go last, since they may delete what the others refer to.
      const requests = [
        ...validRequests.slice(0, EXHAUSTIVE_REQUEST_COUNT).flatMap(listUnstorableRequests),
        ...drawSamples(createCorruptRequest(operation, account), operationId),
        ...validRequests,
      ].map(parts => encodeRequest(operation, parts));
      server.logLines.length = 0;

      const responses = await sendRequests(requests);
      const readResponses = await sendRequests(listReadRequests(account));

      expect({
        failures: [...responses, ...readResponses].filter(({status = 500}) => status >= 500),
        errorLogLines: server.logLines.filter(line => line.includes('"error":')),
      }).toEqual({failures: [], errorLogLines: []});
      expect(
        responses.some(({status, code}) => status < 400 || !CODES_BEFORE_SERVICES.includes(code)),
        'At least one request must reach the service.',
      ).toBe(true);
    },
  );
});
