import {randomUUID} from 'node:crypto';
import {markAthlete} from '../../../backend/test/athletes.ts';
import {createRing, recordBout, type TestRing} from '../../../backend/test/rings.ts';
import type {TestServer, TestUser} from '../../../backend/test/testServer.ts';
import type {Phone} from './phone.ts';
import {createMarkedRing, openTab} from './season.ts';

export const ATHLETE_NAME = 'Maya Okafor';

interface PastMeeting {
  owner: TestUser;
  /** Creates Ring 14 with Maya marked in it. */
  createRematch(options: Parameters<typeof createRing>[1]): Promise<TestRing>;
}

/** A premium user whose athlete beat `opponentName` 5–3 in a closed ring, with a note on that opponent. */
export async function createPastMeeting(
  server: TestServer,
  opponentName = 'Zoë Martínez',
): Promise<PastMeeting> {
  const owner = await server.createUser({plan: 'premium'});
  const names = [ATHLETE_NAME, opponentName, 'Hana Kim', 'Hanna Kimm'];
  const {ring, athleteIds} = await createMarkedRing(owner, [ATHLETE_NAME], {
    label: 'Ring 2',
    eventType: 'point_sparring',
    names,
  });
  await recordBout(owner, ring, 1, [ATHLETE_NAME, 5], [opponentName, 3]).expect(200);
  await recordBout(owner, ring, 1, ['Hana Kim', 5], ['Hanna Kimm', 1]).expect(200);
  await recordBout(owner, ring, 2, [ATHLETE_NAME, 5], ['Hana Kim', 4]).expect(200);
  await owner
    .put(`/notes/${randomUUID()}`, {
      ringId: ring.id,
      competitorId: ring.ids[opponentName],
      text: 'Leads with the left leg',
    })
    .expect(200);
  await owner.post(`/rings/${ring.id}/close`, {}).expect(200);
  return {
    owner,
    async createRematch(options) {
      const rematch = await createRing(owner, options);
      await markAthlete(owner, rematch, ATHLETE_NAME, athleteIds[0]).expect(204);
      return rematch;
    },
  };
}

export async function openOpponents(phone: Phone): Promise<void> {
  await openTab(phone, 'Roster');
  await phone.pressButtons(/^Opponents/);
}
