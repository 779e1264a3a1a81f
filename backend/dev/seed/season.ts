import {randomUUID} from 'node:crypto';
import {DAY_MS, EVENT_TYPES, getSeason} from '../../src/domain/index.ts';
import type {Athlete} from '../../src/features/athletes/store.ts';
import type {User} from '../../src/features/users/store.ts';
import type {Schemas} from '../../src/http/api.ts';
import {createServices} from '../../src/services.ts';
import {seedClosedRing} from './closedRing.ts';
import {createSeedUser, formatLocalDate, type SeedContext, type TestLogin} from './context.ts';
import {AVA, CLARA, ELISE, NORA, THEO, TOURNAMENT_NAMES, type SeedAthlete} from './seasonData.ts';

export const PREMIUM_LOGIN: TestLogin = {
  email: 'premium@ringtally.test',
  displayName: 'Karin L.',
  description: 'premium, with three athletes and a full season',
};
export const LINKED_LOGIN: TestLogin = {
  email: 'instructor@ringtally.test',
  displayName: 'Ms. Navarro',
  description: 'free, linked as instructor to one of those athletes',
};
export const LAPSED_LOGIN: TestLogin = {
  email: 'lapsed@ringtally.test',
  displayName: 'Elise M.',
  description: 'premium has lapsed, with two athletes',
};

export interface SeededSeason {
  user: User;
  athletes: Athlete[];
}

function setPremiumUntil({dependencies}: SeedContext, user: User, dayCount: number): Promise<void> {
  const premiumUntil = new Date(dependencies.getNow().getTime() + dayCount * DAY_MS).toISOString();
  return dependencies.database.stores.users.update(user.id, {premiumUntil});
}

/** Runs `work` with the user's notifications off, so that seeded events do not notify at sign-in. */
async function runWithoutNotifications(
  {services}: SeedContext,
  user: User,
  work: () => Promise<void>,
): Promise<void> {
  const setToggles = (isEnabled: boolean): Promise<User> =>
    services.users.updateUser(user.id, {
      notifyRingClose: isEnabled,
      notifyPlacement: isEnabled,
      notifyLinks: isEnabled,
    });
  await setToggles(false);
  await work();
  await setToggles(true);
}

/** Spreads the tournaments evenly between the start of the season and `now`. */
function getTournamentTime(now: Date, tournamentIndex: number): number {
  const seasonStartTime = new Date(`${getSeason(formatLocalDate(now))}-07-01T00:00`).getTime();
  const fraction = (tournamentIndex + 1) / (TOURNAMENT_NAMES.length + 1);
  return seasonStartTime + fraction * (now.getTime() - seasonStartTime);
}

async function seedTournaments(
  {dependencies}: SeedContext,
  entrants: {athlete: Athlete; seedAthlete: SeedAthlete}[],
): Promise<void> {
  const now = dependencies.getNow();
  // Services on an earlier clock, so that rings and badges carry their tournament's date.
  let clockOffsetMs = 0;
  const getNow = (): Date => new Date(dependencies.getNow().getTime() + clockOffsetMs);
  const pastContext = {dependencies, services: createServices({...dependencies, getNow})};

  for (const [tournamentIndex, name] of TOURNAMENT_NAMES.entries()) {
    clockOffsetMs = getTournamentTime(now, tournamentIndex) - now.getTime();
    const tournament = {id: randomUUID(), name, date: formatLocalDate(getNow())};
    for (const entrant of entrants) {
      for (const eventType of EVENT_TYPES) {
        const place = entrant.seedAthlete.places[eventType]?.[tournamentIndex];
        if (place) {
          const options = {...entrant, tournament, tournamentIndex, eventType, place};
          await seedClosedRing(pastContext, options);
        }
      }
    }
  }
}

async function seedSeason(
  context: SeedContext,
  login: TestLogin,
  seedAthletes: SeedAthlete[],
): Promise<SeededSeason> {
  const user = await createSeedUser(context, login);
  await setPremiumUntil(context, user, 365);
  const entrants: {athlete: Athlete; seedAthlete: SeedAthlete}[] = [];
  for (const seedAthlete of seedAthletes) {
    const {name, gender, rank, age} = seedAthlete;
    const birthYear = context.dependencies.getNow().getFullYear() - age;
    const fields = {id: randomUUID(), name, gender, rank, birthYear};
    const athlete = await context.services.athletes.createAthlete(user.id, fields);
    entrants.push({athlete, seedAthlete});
  }
  await runWithoutNotifications(context, user, () => seedTournaments(context, entrants));
  return {user, athletes: entrants.map(({athlete}) => athlete)};
}

/** A premium account with Ava, Nora and Theo at six tournaments of the current season. */
export function seedPremiumSeason(
  context: SeedContext,
  login = PREMIUM_LOGIN,
): Promise<SeededSeason> {
  return seedSeason(context, login, [AVA, NORA, THEO]);
}

/** An account with Clara and Elise whose premium ended a week ago. */
export async function seedLapsedSeason(
  context: SeedContext,
  login = LAPSED_LOGIN,
): Promise<SeededSeason> {
  const season = await seedSeason(context, login, [CLARA, ELISE]);
  await setPremiumUntil(context, season.user, -7);
  return season;
}

/** A free account that is linked as instructor to the season's first athlete. */
export async function seedLinkedUser(
  context: SeedContext,
  {user: owner, athletes}: SeededSeason,
  login = LINKED_LOGIN,
): Promise<User> {
  const user = await createSeedUser(context, login);
  await runWithoutNotifications(context, user, async () => {
    const link = await context.services.linkCreation.createLink(owner.id, {
      email: user.email,
      relationship: 'instructor',
      athleteId: athletes[0]?.id,
    });
    await context.services.links.acceptLink(user.id, link.id, {});
  });
  return user;
}

/** The season's owner watches the ring, and marks each competitor who has the name of an athlete. */
export async function seedMarksInRing(
  {services}: SeedContext,
  {user, athletes}: SeededSeason,
  {ring, competitors}: Schemas['RingSnapshot'],
): Promise<void> {
  await services.memberships.joinRing(user.id, {joinCode: ring.joinCode ?? '', role: 'watcher'});
  for (const {id: competitorId, name} of competitors) {
    const athleteId = athletes.find(athlete => athlete.name === name)?.id;
    if (athleteId) {
      await services.marks.setAthleteMark({
        ringId: ring.id,
        competitorId,
        userId: user.id,
        athleteId,
      });
    }
  }
}
