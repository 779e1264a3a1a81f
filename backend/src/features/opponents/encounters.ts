import type {Stores} from '../../database/stores.ts';
import {
  createNameKey,
  getCountedBouts,
  getPoints,
  groupBy,
  hasCompetitor,
  type Competitor,
} from '../../domain/index.ts';
import type {Schemas} from '../../http/api.ts';
import type {AthleteMark} from '../athletes/markStore.ts';
import type {Athlete} from '../athletes/store.ts';
import type {BoutOverview} from './store.ts';

/** One of the user's athletes and one named competitor, both taking part in one ring. */
export interface Encounter {
  competitor: Competitor;
  nameKey: string;
  ringCreatedAt: string;
  result: Schemas['SharedResult'];
}

function createSharedResult(
  {ring, ranking, bouts}: BoutOverview,
  mark: AthleteMark,
  competitorId: string,
): Schemas['SharedResult'] {
  const {id, label, eventType, format, status, division, tournament} = ring;
  const placements = status === 'closed' ? ranking : [];
  const athleteRow = placements.find(row => row.competitorId === mark.competitorId);
  const opponentRow = placements.find(row => row.competitorId === competitorId);
  return {
    ring: {id, label, eventType, format, status, division, tournament},
    athleteId: mark.athleteId,
    athletePlace: athleteRow?.place ?? null,
    athleteTotal: athleteRow?.total ?? null,
    opponentPlace: opponentRow?.place ?? null,
    opponentTotal: opponentRow?.total ?? null,
    bouts: bouts
      .filter(bout => hasCompetitor(bout, mark.competitorId) && hasCompetitor(bout, competitorId))
      .map(bout => ({
        roundNo: bout.roundNo,
        isThirdPlace: bout.isThirdPlace,
        decision: bout.decision,
        isWin: bout.winnerId === mark.competitorId,
        athletePoints: getPoints(bout, mark.competitorId),
        opponentPoints: getPoints(bout, competitorId),
      })),
  };
}

function listRingEncounters(
  overview: BoutOverview,
  marks: AthleteMark[],
  excludedIds: string[],
): Encounter[] {
  const countedOverview = {...overview, bouts: getCountedBouts(overview.bouts)};
  const participants = overview.competitors.filter(({status}) => status !== 'withdrawn');
  const activeMarks = marks.filter(mark => participants.some(({id}) => id === mark.competitorId));
  const skippedIds = [...excludedIds, ...marks.map(({competitorId}) => competitorId)];
  return participants.flatMap(competitor => {
    const nameKey = createNameKey(competitor.name);
    if (nameKey === null || skippedIds.includes(competitor.id)) {
      return [];
    }
    return activeMarks.map(mark => ({
      competitor,
      nameKey,
      ringCreatedAt: overview.ring.createdAt,
      result: createSharedResult(countedOverview, mark, competitor.id),
    }));
  });
}

/** Newest first. Read from the rings each time, so that corrections and late marks always show. */
export async function loadEncounters(
  stores: Stores,
  ownerId: string,
  athletes: Athlete[],
): Promise<Encounter[]> {
  const marks = await stores.marks.listByAthletes(athletes.map(({id}) => id));
  const marksByRingId = groupBy(marks.toReversed(), ({ringId}) => ringId);
  const overviews = await stores.opponents.listRings([...marksByRingId.keys()]);
  const overviewsByRingId = new Map(overviews.map(overview => [overview.ring.id, overview]));
  const exclusions = await stores.opponents.listExclusions(ownerId);
  const exclusionsByRingId = groupBy(exclusions, ({ringId}) => ringId);
  return [...marksByRingId].flatMap(([ringId, ringMarks]) => {
    const overview = overviewsByRingId.get(ringId);
    const excludedIds = (exclusionsByRingId.get(ringId) ?? []).map(row => row.competitorId);
    return overview ? listRingEncounters(overview, ringMarks, excludedIds) : [];
  });
}
