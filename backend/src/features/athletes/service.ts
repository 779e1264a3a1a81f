import type {Stores} from '../../database/stores.ts';
import type {Dependencies} from '../../dependencies.ts';
import {
  findRosterBlocker,
  FREE_ATHLETE_COUNT,
  getPlanStatus,
  isValidBirthYear,
  isValidName,
  MAX_ATHLETE_COUNT,
  MIN_BIRTH_YEAR,
  normalizeName,
  type AthleteProfile,
  type PlanStatus,
} from '../../domain/index.ts';
import {createRefusalProblem, Problem} from '../../problem.ts';
import {deleteLinks} from '../links/changes.ts';
import {lockUser} from '../users/service.ts';
import {requireEditableAthlete, requireOwnAthlete} from './access.ts';
import type {AthleteObserver} from './observer.ts';
import {publishAthletesUpdated} from './signals.ts';
import type {Athlete} from './store.ts';

function parseProfile({name, gender, birthYear, rank}: AthleteProfile, now: Date): AthleteProfile {
  if (!isValidName(name)) {
    throw createRefusalProblem('invalid_name');
  }
  if (!isValidBirthYear(birthYear, now)) {
    throw new Problem(
      422,
      'invalid_birth_year',
      `birthYear must be between ${MIN_BIRTH_YEAR} and the current year.`,
    );
  }
  return {name: normalizeName(name), gender, birthYear, rank};
}

function requireRosterCapacity(planStatus: PlanStatus, athleteCount: number): void {
  const blocker = findRosterBlocker(planStatus, athleteCount);
  if (blocker === 'athlete_limit') {
    throw new Problem(403, blocker, `More than ${FREE_ATHLETE_COUNT} athlete requires premium.`);
  }
  if (blocker === 'too_many_athletes') {
    throw new Problem(422, blocker, `An account has at most ${MAX_ATHLETE_COUNT} athletes.`);
  }
}

export class AthleteService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly observers: AthleteObserver[],
  ) {}

  /** Repeating the request returns the existing athlete unchanged. */
  createAthlete(userId: string, {id, ...fields}: AthleteProfile & {id: string}): Promise<Athlete> {
    return this.dependencies.database.transact(async stores => {
      const user = await lockUser(stores, userId);
      const now = this.dependencies.getNow();
      const profile = parseProfile(fields, now);
      const roster = await stores.athletes.listByOwners([userId]);
      const existingAthlete = roster.find(athlete => athlete.id === id);
      if (existingAthlete) {
        return existingAthlete;
      }
      requireRosterCapacity(getPlanStatus(user.premiumUntil, now), roster.length);
      const athlete = {id, ownerId: userId, ...profile, createdAt: now.toISOString()};
      if (!(await stores.athletes.insert(athlete))) {
        throw createRefusalProblem('duplicate_id');
      }
      await publishAthletesUpdated(stores, [athlete]);
      return athlete;
    });
  }

  updateAthlete(
    userId: string,
    athleteId: string,
    fields: Partial<AthleteProfile>,
  ): Promise<Athlete> {
    return this.dependencies.database.transact(async stores => {
      const user = await lockUser(stores, userId);
      const now = this.dependencies.getNow();
      const athlete = await requireEditableAthlete(stores, athleteId, user, now);
      const profile = parseProfile({...athlete, ...fields}, now);
      await stores.athletes.update(athleteId, profile);
      await publishAthletesUpdated(stores, [athlete]);
      return {...athlete, ...profile};
    });
  }

  deleteAthlete(userId: string, athleteId: string): Promise<void> {
    return this.dependencies.database.transact(async stores => {
      await lockUser(stores, userId);
      await this.removeAthlete(stores, await requireOwnAthlete(stores, athleteId, userId));
    });
  }

  /** Deletes the athlete with their marks, badges and links. The caller holds the owner's lock. */
  async removeAthlete(stores: Stores, athlete: Athlete): Promise<void> {
    await stores.athletes.lock([athlete.id]);
    for (const observer of this.observers) {
      await observer.onAthleteDeleting?.(stores, athlete);
    }
    await deleteLinks(stores, await stores.links.listByAthlete(athlete.id));
    await stores.athletes.delete(athlete.id);
    await publishAthletesUpdated(stores, [athlete]);
  }
}
