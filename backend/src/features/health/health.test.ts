import {expect, test, vi} from 'vitest';
import {describeResponse} from '../../../test/ringRequests.ts';
import {useTestServer} from '../../../test/useTestServer.ts';

const server = await useTestServer();

test('/health responds without a session', async () => {
  expect((await server.anonymous.get('/health').expect(200)).body).toEqual({status: 'ok'});
});

test('/health reports a database that does not respond', async () => {
  vi.spyOn(server.dependencies.database, 'checkHealth').mockRejectedValueOnce(
    new Error('Connection refused'),
  );
  expect(describeResponse(await server.anonymous.get('/health'))).toBe('503 database_unavailable');
});
