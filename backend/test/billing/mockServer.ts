import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import type {Express} from 'express';
import {afterAll} from 'vitest';

/** Serves `app` on loopback until the test file ends, and returns its URL. */
export async function serveMock(app: Express): Promise<string> {
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  afterAll(() => void server.close());
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
