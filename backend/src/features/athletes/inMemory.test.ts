import {expect, it} from 'vitest';
import {
  createAthlete,
  getHistory,
  linkUser,
  listAthletes,
  recordPlacement,
} from '../../../test/athletes.ts';
import {useTestServer} from '../../../test/useTestServer.ts';

const server = await useTestServer({isInMemory: true});

async function createLinkedResult() {
  const [owner, viewer] = [await server.createUser({plan: 'premium'}), await server.createUser()];
  const athleteId = await createAthlete(owner);
  await linkUser(owner, athleteId, viewer);
  return {owner, viewer, athleteId, ring: await recordPlacement(owner, athleteId, 1)};
}

it("shows a linked user the athlete's result", async () => {
  const {viewer, athleteId, ring} = await createLinkedResult();
  const {results} = await getHistory(viewer, athleteId);
  expect(results).toMatchObject([{ringId: ring.id, place: 1}]);
});

it("shows a linked user the athlete's badge", async () => {
  const {viewer, athleteId, ring} = await createLinkedResult();
  const {badges} = await getHistory(viewer, athleteId);
  expect(badges[0]).toMatchObject({kind: 'first_gold', award: {ringId: ring.id}});
});

it("ends a linked user's access when the athlete is deleted", async () => {
  const {owner, viewer, athleteId, ring} = await createLinkedResult();
  await viewer.get(`/rings/${ring.id}`).expect(200);
  await owner.delete(`/athletes/${athleteId}`).expect(204);
  await viewer.get(`/rings/${ring.id}`).expect(404);
  expect(await listAthletes(viewer)).toEqual([]);
});
