import {describe, expect, test} from 'vitest';
import {createOwner} from '../../../test/athletes.ts';
import {
  createSharedRing,
  getOpponentId,
  listOpponentNames,
  listOpponents,
  listRingOpponents,
  saveNote,
} from '../../../test/opponents.ts';
import {useTestServer} from '../../../test/useTestServer.ts';

const servers = [
  {name: 'PostgreSQL', server: await useTestServer()},
  {name: 'the in-memory server', server: await useTestServer({isInMemory: true})},
];

describe.each(servers)('editing opponents on $name', ({server}) => {
  async function createOpponent() {
    const owner = await createOwner(server);
    const ring = await createSharedRing(owner, ['Maya']);
    const opponentId = await getOpponentId(owner, 'Maya');
    return {owner, ring, opponentId, path: `/opponents/${opponentId}`};
  }

  test('a renamed opponent matches both names', async () => {
    const {owner, path} = await createOpponent();

    await owner.patch(path, {name: 'Maya Chen'}).expect(200);
    await createSharedRing(owner, ['Maya Chen']);

    expect(await listOpponents(owner)).toMatchObject([
      {name: 'Maya Chen', headToHead: {ringCount: 2}},
    ]);
  });

  test.each([
    ['zoe', 'opponent_name_taken'],
    ['Competitor 2', 'invalid_name'],
    ['  ', 'invalid_name'],
  ])('renaming to "%s" is refused as %s', async (name, expectedCode) => {
    const {owner, path} = await createOpponent();
    await createSharedRing(owner, ['Zoe']);

    expect((await owner.patch(path, {name})).body.code).toBe(expectedCode);
  });

  test("merging moves the duplicate's results and notes", async () => {
    const {owner, path} = await createOpponent();
    await saveNote(owner, await createSharedRing(owner, ['Mya']), 'Mya', 'Fast jab').expect(200);

    const {body} = await owner.post(`${path}/merge`, {
      duplicateId: await getOpponentId(owner, 'Mya'),
    });

    expect(body).toMatchObject({results: [{}, {}], notes: [{text: 'Fast jab'}]});
    expect(await listOpponentNames(owner)).toEqual(['Maya']);
  });

  test('merging an opponent with itself is refused', async () => {
    const {owner, path, opponentId} = await createOpponent();

    const {body} = await owner.post(`${path}/merge`, {duplicateId: opponentId});

    expect(body.code).toBe('invalid_merge');
  });

  test('deleting removes the opponent and their notes from the ring', async () => {
    const {owner, ring, path} = await createOpponent();
    await saveNote(owner, ring, 'Maya', 'Fast jab').expect(200);

    await owner.delete(path).expect(204);

    expect(await listOpponents(owner)).toEqual([]);
    expect(await listRingOpponents(owner, ring)).toEqual([]);
  });

  test('a deleted opponent who is met again starts a new record', async () => {
    const {owner, path} = await createOpponent();
    await owner.delete(path).expect(204);

    await createSharedRing(owner, ['Maya']);

    expect(await listOpponents(owner)).toMatchObject([{name: 'Maya', headToHead: {ringCount: 1}}]);
  });
});
