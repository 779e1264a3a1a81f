import {describe, expect, test} from 'vitest';
import {createSharedRing, describeResponse, watchRing} from '../../../test/ringRequests.ts';
import {enterScore} from '../../../test/rings.ts';
import {useTestServer} from '../../../test/useTestServer.ts';

const server = await useTestServer();

describe('deleting a ring', () => {
  test('removes it for everyone', async () => {
    const {ring, creator, watcher} = await createSharedRing(server);

    await creator.delete(`/rings/${ring.id}`).expect(204);

    await watcher.get(`/rings/${ring.id}`).expect(404);
  });

  test('sends ring_not_found to its sockets', async () => {
    const {ring, creator, watcher} = await createSharedRing(server);
    const socket = await watchRing(server.url, watcher, ring.id);

    await creator.delete(`/rings/${ring.id}`).expect(204);

    expect(await socket.receive('error')).toMatchObject({code: 'ring_not_found', ringId: ring.id});
  });

  test('is for its creator only', async () => {
    const {ring, scorer} = await createSharedRing(server);

    expect(describeResponse(await scorer.delete(`/rings/${ring.id}`))).toBe('403 not_creator');
  });

  test('is refused once it has an entry', async () => {
    const {ring, creator, scorer} = await createSharedRing(server);
    await enterScore(scorer, ring, 'Ava', [9, 9, 9]).expect(200);

    expect(describeResponse(await creator.delete(`/rings/${ring.id}`))).toBe(
      '409 ring_has_results',
    );
  });
});
