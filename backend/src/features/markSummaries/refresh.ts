import type {Stores} from '../../database/stores.ts';
import {
  createNameKey,
  getAthleteResult,
  getCountedBouts,
  getPoints,
  hasCompetitor,
  type RingState,
} from '../../domain/index.ts';
import type {AthleteMark} from '../athletes/markStore.ts';
import type {MarkSummary, Participant, Participation} from './store.ts';

function getFinalPlacement(
  {ring, ranking}: RingState,
  competitorId: string,
): Pick<Participant, 'place' | 'total'> {
  const row =
    ring.status === 'closed' ? ranking.find(row => row.competitorId === competitorId) : undefined;
  return {place: row?.place ?? null, total: row?.total ?? null};
}

function listParticipants(state: RingState, markedId: string): Participant[] {
  const competitors = state.competitors.filter(({status}) => status !== 'withdrawn');
  if (!competitors.some(({id}) => id === markedId)) {
    return [];
  }
  const athleteBouts = getCountedBouts(state.bouts).filter(bout => hasCompetitor(bout, markedId));
  return competitors.flatMap(({id: competitorId, name}) => {
    const nameKey = createNameKey(name);
    if (nameKey === null || competitorId === markedId) {
      return [];
    }
    const bouts = athleteBouts
      .filter(bout => hasCompetitor(bout, competitorId))
      .map(bout => ({
        roundNo: bout.roundNo,
        isThirdPlace: bout.isThirdPlace,
        decision: bout.decision,
        isWin: bout.winnerId === markedId,
        athletePoints: getPoints(bout, markedId),
        opponentPoints: getPoints(bout, competitorId),
      }));
    return {competitorId, name, nameKey, ...getFinalPlacement(state, competitorId), bouts};
  });
}

function createParticipation(state: RingState, mark: AthleteMark): Participation {
  const {id, label, eventType, format, status, division, tournament, createdAt} = state.ring;
  const {place, total} = getFinalPlacement(state, mark.competitorId);
  return {
    ring: {id, label, eventType, format, status, division, tournament},
    ringCreatedAt: createdAt,
    athleteId: mark.athleteId,
    athletePlace: place,
    athleteTotal: total,
    participants: listParticipants(state, mark.competitorId),
  };
}

function createMarkSummary(state: RingState, mark: AthleteMark): MarkSummary {
  return {
    ...mark,
    sequenceNumber: state.sequenceNumber,
    result: getAthleteResult(state, mark.competitorId),
    participation: createParticipation(state, mark),
  };
}

/** Brings the athletes' summaries up to date, loading only the rings that changed or were newly marked. */
export async function refreshMarkSummaries(stores: Stores, athleteIds: string[]): Promise<void> {
  const marks = await stores.markSummaries.listOutdatedMarks(athleteIds);
  if (marks.length === 0) {
    return;
  }
  const states = await stores.rings.listStates(marks.map(({ringId}) => ringId));
  const statesByRingId = new Map(states.map(state => [state.ring.id, state]));
  await stores.markSummaries.save(
    marks.flatMap(mark => {
      const state = statesByRingId.get(mark.ringId);
      return state ? createMarkSummary(state, mark) : [];
    }),
  );
}
