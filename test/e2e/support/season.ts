import {seedPremiumSeason} from '../../../backend/dev/seed/season.ts';
import {createAthlete, markAthlete} from '../../../backend/test/athletes.ts';
import {createRing, type TestRing} from '../../../backend/test/rings.ts';
import type {TestServer, TestUser} from '../../../backend/test/testServer.ts';
import {createEmail} from './email.ts';
import type {Phone} from './phone.ts';

/** A premium user with the dev seed's three athletes and six tournaments. Ava is the first. */
export async function createSeasonOwner(
  server: TestServer,
): Promise<{owner: TestUser; athleteIds: string[]}> {
  const email = createEmail('karin');
  const login = {email, displayName: 'Karin L.', description: ''};
  const {athletes} = await seedPremiumSeason(server, login);
  const owner = await server.createUser({...login, plan: 'premium'});
  return {owner, athleteIds: athletes.map(({id}) => id)};
}

/** Creates a ring, and an athlete of `owner` for each competitor of `athleteNames`. */
export async function createMarkedRing(
  owner: TestUser,
  athleteNames: string[],
  options: Parameters<typeof createRing>[1],
): Promise<{ring: TestRing; athleteIds: string[]}> {
  const ring = await createRing(owner, options);
  const athleteIds: string[] = [];
  for (const name of athleteNames) {
    const athleteId = await createAthlete(owner, {name});
    await markAthlete(owner, ring, name, athleteId).expect(204);
    athleteIds.push(athleteId);
  }
  return {ring, athleteIds};
}

export function openTab(
  phone: Phone,
  name: 'Home' | 'Today' | 'Roster' | 'Settings',
): Promise<void> {
  return phone.getByRole('tab', {name}).click();
}

export async function openAthlete(phone: Phone, name: string): Promise<void> {
  await openTab(phone, 'Roster');
  await phone.pressButtons(new RegExp(`^${name}, (\\w+ (Degree|belt)|Read-only)`));
}
