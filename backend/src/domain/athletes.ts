import type {PlanStatus} from './plans.ts';

export const ATHLETE_GENDERS = ['female', 'male', 'other', 'unspecified'] as const;
/** From the lowest to the highest. */
export const ATHLETE_RANKS = [
  'white',
  'orange',
  'yellow',
  'camo',
  'green',
  'purple',
  'blue',
  'brown',
  'red',
  'red_black',
  'degree_1',
  'degree_2',
  'degree_3',
  'degree_4',
  'degree_5',
  'degree_6',
  'degree_7',
  'degree_8',
  'degree_9',
] as const;
export const RELATIONSHIPS = ['parent', 'instructor', 'supporter', 'self'] as const;

export const FREE_ATHLETE_COUNT = 1;
export const MAX_ATHLETE_COUNT = 200;
export const MIN_BIRTH_YEAR = 1900;

export type AthleteGender = (typeof ATHLETE_GENDERS)[number];
export type AthleteRank = (typeof ATHLETE_RANKS)[number];
export type Relationship = (typeof RELATIONSHIPS)[number];

export interface AthleteProfile {
  name: string;
  gender: AthleteGender;
  birthYear: number;
  rank: AthleteRank;
}

export function isValidBirthYear(birthYear: number, now: Date): boolean {
  return (
    Number.isInteger(birthYear) && birthYear >= MIN_BIRTH_YEAR && birthYear <= now.getFullYear()
  );
}

/** Returns the reason why a roster of `athleteCount` cannot grow, or null when it can. */
export function findRosterBlocker(
  planStatus: PlanStatus,
  athleteCount: number,
): 'athlete_limit' | 'too_many_athletes' | null {
  if (athleteCount >= MAX_ATHLETE_COUNT) {
    return 'too_many_athletes';
  }
  return planStatus !== 'premium' && athleteCount >= FREE_ATHLETE_COUNT ? 'athlete_limit' : null;
}

/** `rosterIndex` counts from the athlete who was added first. */
export function isAthleteEditable(planStatus: PlanStatus, rosterIndex: number): boolean {
  return planStatus === 'premium' || rosterIndex < FREE_ATHLETE_COUNT;
}

/** A free plan shows only the current day. A lapsed plan keeps the whole History readable. */
export function canReadFullHistory(planStatus: PlanStatus): boolean {
  return planStatus !== 'free';
}
