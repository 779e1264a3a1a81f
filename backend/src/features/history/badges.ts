import {randomUUID} from 'node:crypto';
import type {Stores} from '../../database/stores.ts';
import {
  BADGE_KINDS,
  findAwardingPlacement,
  groupBy,
  type DatedPlacement,
} from '../../domain/index.ts';
import type {MarkDetails} from '../athletes/markStore.ts';
import type {Badge} from './badgeStore.ts';

export type AthletePlacement = MarkDetails & DatedPlacement;

/** In chronological order. */
export async function listPlacements(
  stores: Stores,
  athleteIds: string[],
): Promise<AthletePlacement[]> {
  const marks = await stores.marks.listByAthletes(athleteIds);
  return marks.filter((mark): mark is AthletePlacement => mark.place !== null);
}

/** Makes the stored badges equal those that the placements earn. The caller holds the athletes' locks. */
export async function reconcileBadges(
  stores: Stores,
  athleteIds: string[],
  now: Date,
): Promise<void> {
  const placements = groupBy(await listPlacements(stores, athleteIds), row => row.athleteId);
  const storedBadges = await stores.badges.listByAthletes(athleteIds);
  const earnedBadges = athleteIds.flatMap(athleteId =>
    BADGE_KINDS.flatMap((kind): Badge[] => {
      const ringId = findAwardingPlacement(kind, placements.get(athleteId) ?? [])?.ringId;
      return ringId
        ? [{id: randomUUID(), athleteId, kind, ringId, awardedAt: now.toISOString()}]
        : [];
    }),
  );
  const withdrawnBadges = storedBadges.filter(
    ({athleteId, kind}) =>
      !earnedBadges.some(earned => earned.athleteId === athleteId && earned.kind === kind),
  );
  await stores.badges.delete(withdrawnBadges.map(({id}) => id));
  await stores.badges.save(earnedBadges);
}
