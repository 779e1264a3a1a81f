import {summarizeRing} from '@domain';
import type {FakePhone} from './fakeServices';
import type {ScriptedRing} from './scriptedRing';

/** Noon, in the phone's time zone, on the date of a ScriptedRing's tournament. */
export const TOURNAMENT_NOON = new Date(2027, 2, 13, 12);

/** Makes the server list `rings` and serve them on the socket. */
export function serveRingList(phone: FakePhone, ...rings: ScriptedRing[]): void {
  rings.forEach(ring => ring.serve(phone));
  phone.server.on('GET /rings', () => ({
    body: {rings: rings.map(({snapshot}) => summarizeRing(snapshot, snapshot.role))},
  }));
}
