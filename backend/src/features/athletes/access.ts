import type {Stores} from '../../database/stores.ts';
import {getPlanStatus, isAthleteEditable} from '../../domain/index.ts';
import {Problem} from '../../problem.ts';
import {requirePremium} from '../users/requirePremium.ts';
import type {User} from '../users/store.ts';
import {listLinkedUserIds} from './signals.ts';
import type {Athlete} from './store.ts';

/** The one answer for an athlete who does not exist and for one whom the caller may not know of. */
function createAthleteNotFoundProblem(): Problem {
  return new Problem(
    404,
    'athlete_not_found',
    'The athlete does not exist or is not visible to the caller.',
  );
}

/** Throws 404 unless the user owns the athlete or has an accepted link. Returns the owner. */
export async function requireAthleteAccess(
  stores: Stores,
  athleteId: string,
  userId: string,
): Promise<User> {
  const athlete = await stores.athletes.find(athleteId);
  const owner = athlete && (await stores.users.find(athlete.ownerId));
  if (!owner) {
    throw createAthleteNotFoundProblem();
  }
  if (owner.id !== userId && !(await listLinkedUserIds(stores, [athleteId])).includes(userId)) {
    throw createAthleteNotFoundProblem();
  }
  return owner;
}

/** Throws 404 unless the user owns the athlete. */
export async function requireOwnAthlete(
  stores: Stores,
  athleteId: string,
  userId: string,
): Promise<Athlete> {
  const athlete = await stores.athletes.find(athleteId);
  if (athlete?.ownerId !== userId) {
    throw createAthleteNotFoundProblem();
  }
  return athlete;
}

/** Like `requireOwnAthlete`, and throws 403 for an athlete whom the plan of `owner` makes read-only. */
export async function requireEditableAthlete(
  stores: Stores,
  athleteId: string,
  owner: User,
  now: Date,
): Promise<Athlete> {
  const roster = await stores.athletes.listByOwners([owner.id]);
  const athlete = roster.find(({id}) => id === athleteId);
  if (!athlete) {
    throw createAthleteNotFoundProblem();
  }
  if (!isAthleteEditable(getPlanStatus(owner.premiumUntil, now), roster.indexOf(athlete))) {
    requirePremium(owner, now);
  }
  return athlete;
}
