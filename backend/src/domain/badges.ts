import {groupBy} from './collections.ts';
import {LAST_MEDAL_PLACE} from './limits.ts';
import {getSeason} from './seasons.ts';

export const BADGE_KINDS = [
  'first_gold',
  'first_podium',
  'five_medals',
  'season_ten_events',
] as const;

export type BadgeKind = (typeof BADGE_KINDS)[number];

/** An athlete's place in a closed ring. */
export interface DatedPlacement {
  ringId: string;
  place: number;
  /** The tournament's calendar date. */
  date: string;
}

export interface MedalTotals {
  gold: number;
  silver: number;
  bronze: number;
}

export interface BadgeProgress {
  count: number;
  target: number;
}

interface BadgeRule {
  target: number;
  worstPlace: number;
  isPerSeason: boolean;
}

const BADGE_RULES: Record<BadgeKind, BadgeRule> = {
  first_gold: {target: 1, worstPlace: 1, isPerSeason: false},
  first_podium: {target: 1, worstPlace: LAST_MEDAL_PLACE, isPerSeason: false},
  five_medals: {target: 5, worstPlace: LAST_MEDAL_PLACE, isPerSeason: false},
  season_ten_events: {target: 10, worstPlace: Infinity, isPerSeason: true},
};

export function countMedals(placements: readonly {place: number}[]): MedalTotals {
  const countPlace = (place: number): number =>
    placements.filter(placement => placement.place === place).length;
  return {gold: countPlace(1), silver: countPlace(2), bronze: countPlace(3)};
}

/** Returns the placement that completes the badge. `placements` are in chronological order. */
export function findAwardingPlacement(
  kind: BadgeKind,
  placements: readonly DatedPlacement[],
): DatedPlacement | undefined {
  const {target, worstPlace, isPerSeason} = BADGE_RULES[kind];
  const counted = placements.filter(({place}) => place <= worstPlace);
  const periods = groupBy(counted, ({date}) => (isPerSeason ? getSeason(date) : 'all-time'));
  return [...periods.values()].find(period => period.length >= target)?.[target - 1];
}

/** An earned badge is complete in every season. Otherwise a per-season badge counts `season`. */
export function getBadgeProgress(
  kind: BadgeKind,
  placements: readonly DatedPlacement[],
  season: number,
): BadgeProgress {
  const {target, worstPlace, isPerSeason} = BADGE_RULES[kind];
  if (findAwardingPlacement(kind, placements)) {
    return {count: target, target};
  }
  const counted = placements.filter(
    ({place, date}) => place <= worstPlace && (!isPerSeason || getSeason(date) === season),
  );
  return {count: counted.length, target};
}
