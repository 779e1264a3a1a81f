import {describe, test} from 'vitest';
import {startDatabaseProxy} from '../../test/databaseProxy.ts';
import {createRing, enterScore} from '../../test/rings.ts';
import {useTestServer} from '../../test/useTestServer.ts';
import {createPostgresDatabase} from './postgres.ts';

const server = await useTestServer();

/** A second connection pool, through a proxy that can stop forwarding. */
async function connectThroughProxy(onTestFinished) {
  const proxy = await startDatabaseProxy(server.databaseUrl);
  const database = createPostgresDatabase(proxy.databaseUrl, server.dependencies.logger);
  onTestFinished(() => proxy.stop().then(() => database.close()));
  return {proxy, database};
}

describe.concurrent('when a connection stays open but carries no data', () => {
  test('a ring that it had locked accepts scores again', async ({expect, onTestFinished}) => {
    const {proxy, database} = await connectThroughProxy(onTestFinished);
    const scorer = await server.createUser();
    const ring = await createRing(scorer);
    await new Promise<void>(resolve => {
      database
        .transact(async stores => {
          await stores.rings.lock(ring.id);
          proxy.freezeConnections();
          resolve();
        })
        .catch(() => undefined);
    });

    expect((await enterScore(scorer, ring, 'Ava', [9, 9, 9])).status).toBe(200);
  });

  test('the pool replaces it', async ({expect, onTestFinished}) => {
    const {proxy, database} = await connectThroughProxy(onTestFinished);
    await database.checkHealth();
    proxy.freezeConnections();

    await expect(database.checkHealth()).rejects.toThrow('timeout');

    await expect.poll(() => database.checkHealth().then(() => 'healthy')).toBe('healthy');
  });

  test('the listener reconnects', async ({expect, onTestFinished}) => {
    const {proxy, database} = await connectThroughProxy(onTestFinished);
    let resumeCount = 0;
    onTestFinished(await database.listen({onSignal() {}, onResume: () => (resumeCount += 1)}));

    proxy.freezeConnections();

    await expect.poll(() => resumeCount, {timeout: 50_000}).toBe(1);
  });
});
