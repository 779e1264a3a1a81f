import type {Stores} from '../../database/stores.ts';
import {groupBy} from '../../domain/index.ts';
import type {Schemas} from '../../http/api.ts';
import type {Athlete} from '../athletes/store.ts';
import {refreshMarkSummaries} from '../markSummaries/refresh.ts';
import type {Participant, Participation} from '../markSummaries/store.ts';

/** One of the user's athletes and one named competitor, both taking part in one ring. */
export interface Encounter {
  participant: Participant;
  ringCreatedAt: string;
  result: Schemas['SharedResult'];
}

function createEncounter(
  {ring, ringCreatedAt, athleteId, athletePlace, athleteTotal}: Participation,
  participant: Participant,
): Encounter {
  const {place: opponentPlace, total: opponentTotal, bouts} = participant;
  return {
    participant,
    ringCreatedAt,
    result: {ring, athleteId, athletePlace, athleteTotal, opponentPlace, opponentTotal, bouts},
  };
}

/** Newest first. With `nameKeys`, only the encounters with those names. */
export async function loadEncounters(
  stores: Stores,
  ownerId: string,
  athletes: Athlete[],
  nameKeys?: string[],
): Promise<Encounter[]> {
  const athleteIds = athletes.map(({id}) => id);
  await refreshMarkSummaries(stores, athleteIds);
  const participations = await stores.markSummaries.listParticipations(athleteIds, nameKeys);
  const participationsByRingId = groupBy(participations, ({ring}) => ring.id);
  const marks = await stores.marks.listInRings(athleteIds, [...participationsByRingId.keys()]);
  const exclusions = await stores.opponents.listExclusions(ownerId);
  const skippedByRingId = groupBy([...marks, ...exclusions], ({ringId}) => ringId);
  const selectedKeys = nameKeys && new Set(nameKeys);

  return marks.toReversed().flatMap(({ringId, athleteId}) => {
    const participation = participationsByRingId
      .get(ringId)
      ?.find(candidate => candidate.athleteId === athleteId);
    if (!participation) {
      return [];
    }
    const skippedIds = (skippedByRingId.get(ringId) ?? []).map(row => row.competitorId);
    return participation.participants
      .filter(
        ({competitorId, nameKey}) =>
          (!selectedKeys || selectedKeys.has(nameKey)) && !skippedIds.includes(competitorId),
      )
      .map(participant => createEncounter(participation, participant));
  });
}
