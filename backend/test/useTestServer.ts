import {afterAll} from 'vitest';
import {startTestServer, type TestServer, type TestServerOptions} from './testServer.ts';

/** Starts a server for the calling test file: `const server = await useTestServer()`. */
export async function useTestServer(options?: TestServerOptions): Promise<TestServer> {
  const server = await startTestServer(options);
  afterAll(() => server.stop());
  return server;
}

/** One server on each kind of database, for `describe.each(servers)('… on $name', …)`. */
export async function useTestServers(): Promise<{name: string; server: TestServer}[]> {
  return [
    {name: 'PostgreSQL', server: await useTestServer()},
    {name: 'the in-memory server', server: await useTestServer({isInMemory: true})},
  ];
}
