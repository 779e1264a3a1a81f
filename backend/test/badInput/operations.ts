import fc from 'fast-check';
import type {OperationId} from '../../src/http/api.ts';
import type {ApiDocument} from '../../src/http/apiDocument.ts';
import {getPathParams, listAttempts} from '../access/attempts.ts';
import type {PopulatedAccount} from '../populatedAccount.ts';
import {corruptValue, listUnstorableVariants} from './badValues.ts';
import {MULTIPART_BOUNDARY, type RequestParts, type Route} from './rawHttp.ts';
import {createRealValueLister, createSchemaValue, type Schema} from './schemaValues.ts';

interface Parameter {
  name: string;
  in: string;
  required?: boolean;
  schema: Schema;
}

interface OperationDefinition {
  operationId?: OperationId;
  parameters?: Parameter[];
  requestBody?: {content: Record<string, {schema: Schema}>};
}

export interface Operation extends Route {
  operationId: OperationId;
  /** Of an object with `params`, `query`, `headers` and, if the operation has one, `body`. */
  inputSchema: Schema;
}

function createParameterSchema(parameters: Parameter[], location: string): Schema {
  const selected = parameters.filter(parameter => parameter.in === location);
  return {
    type: 'object',
    properties: Object.fromEntries(selected.map(({name, schema}) => [name, schema])),
    required: selected.filter(({required}) => required).map(({name}) => name),
  };
}

export function listOperations({paths}: ApiDocument): Operation[] {
  return Object.entries(paths).flatMap(([path, {parameters: pathParameters = [], ...methods}]) =>
    Object.entries(methods as Record<string, OperationDefinition>).flatMap(
      ([method, {operationId, parameters = [], requestBody}]) => {
        const allParameters = [...(pathParameters as Parameter[]), ...parameters];
        const [mediaType, content] = Object.entries(requestBody?.content ?? {})[0] ?? [];
        const properties = {
          params: createParameterSchema(allParameters, 'path'),
          query: createParameterSchema(allParameters, 'query'),
          headers: createParameterSchema(allParameters, 'header'),
          ...(content && {body: content.schema}),
        };
        const inputSchema = {type: 'object', properties, required: Object.keys(properties)};
        const isMultipart = mediaType === 'multipart/form-data';
        return operationId ? {operationId, method, path, isMultipart, inputSchema} : [];
      },
    ),
  );
}

function addHeaders(
  parts: RequestParts,
  {isMultipart}: Operation,
  {user}: PopulatedAccount,
): RequestParts {
  const headers = {
    authorization: `Bearer ${user.token}`,
    'content-type': isMultipart
      ? `multipart/form-data; boundary=${MULTIPART_BOUNDARY}`
      : 'application/json',
    // Not sent unless corruption gives them a value.
    'content-encoding': undefined,
    range: undefined,
    ...parts.headers,
  };
  return {...parts, headers};
}

/** The access tests' requests, sent by the account's owner. Their fields agree with each other. */
export function listExampleRequests(
  operation: Operation,
  account: PopulatedAccount,
): RequestParts[] {
  const pathParams = Object.entries(getPathParams(account));
  return listAttempts(account, account)[operation.operationId].map(attempt => {
    const params = [...pathParams, ...Object.entries(attempt.params ?? {})].filter(([name]) =>
      operation.path.includes(`{${name}}`),
    );
    const parts = {
      params: Object.fromEntries(params),
      query: attempt.query ?? {},
      headers: {},
      body: attempt.video ? {video: attempt.video} : attempt.body,
    };
    return addHeaders(parts, operation, account);
  });
}

export function createSchemaRequest(
  operation: Operation,
  account: PopulatedAccount,
): fc.Arbitrary<RequestParts> {
  const {openRing, bracketRing, closedRing} = account;
  const requestsByRing = [openRing, openRing, bracketRing, closedRing].map(ring =>
    createSchemaValue(operation.inputSchema, createRealValueLister(account, ring)),
  );
  return fc
    .oneof(...requestsByRing)
    .map(parts => addHeaders(parts as RequestParts, operation, account));
}

/** A request in which one parameter, one header, the body or one part of it is a bad value. */
export function createCorruptRequest(
  operation: Operation,
  account: PopulatedAccount,
): fc.Arbitrary<RequestParts> {
  const isSent = ([part, name]: string[]): boolean =>
    part === 'body' || (name !== undefined && (part === 'query' || name !== 'unknownField'));
  return fc
    .oneof(
      fc.constantFrom(...listExampleRequests(operation, account)),
      createSchemaRequest(operation, account),
    )
    .chain(parts => corruptValue(parts, isSent) as fc.Arbitrary<RequestParts>);
}

/** Covers every field of `parts`, which random corruption does only in a long run. */
export function listUnstorableRequests(parts: RequestParts): RequestParts[] {
  const isField = (path: string[]): boolean =>
    path.length > 1 && path[0] !== 'headers' && !path.includes('unknownField');
  return listUnstorableVariants(parts, isField) as RequestParts[];
}
