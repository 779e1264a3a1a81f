import {randomUUID} from 'node:crypto';
import supertest from 'supertest';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type ApiClient = Record<Method, (path: string, body?: object) => supertest.Test>;

/** Each request gets a fresh Idempotency-Key; `.set('Idempotency-Key', key)` overrides it. */
export function createApiClient(serverUrl: string, token?: string): ApiClient {
  const client = supertest(serverUrl);
  const createSender = (method: Method) => (path: string, body?: object) =>
    client[method](path)
      .set({'Idempotency-Key': randomUUID(), ...(token && {Authorization: `Bearer ${token}`})})
      .send(body);
  return {
    get: createSender('get'),
    post: createSender('post'),
    put: createSender('put'),
    patch: createSender('patch'),
    delete: createSender('delete'),
  };
}
