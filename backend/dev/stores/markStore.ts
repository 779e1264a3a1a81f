import type {RingState} from '../../src/domain/index.ts';
import type {AthleteMark, MarkDetails, MarkStore} from '../../src/features/athletes/markStore.ts';
import type {RingRow} from './ringStore.ts';
import type {MemoryTables} from './tables.ts';

function getChronologicalKey({ring}: RingState): string {
  return [ring.tournament.date, ring.closedAt ?? 'open', ring.createdAt].join(' ');
}

export function createMemoryMarkStore(tables: MemoryTables): MarkStore {
  const marks = tables.getTable<AthleteMark>('athleteMarks');
  const rings = tables.getTable<RingRow>('rings');

  const listDetails = (athleteIds: string[]): MarkDetails[] =>
    rings
      .list({})
      .map(({state}) => state)
      .sort((left, right) => getChronologicalKey(left).localeCompare(getChronologicalKey(right)))
      .flatMap(({ring, ranking}) =>
        marks
          .list(({ringId, athleteId}) => ringId === ring.id && athleteIds.includes(athleteId))
          .map(mark => {
            const row = ranking.find(({competitorId}) => competitorId === mark.competitorId);
            const place = ring.status === 'closed' && row ? row.place : null;
            return {...mark, ringStatus: ring.status, date: ring.tournament.date, place};
          }),
      );

  return {
    listByRing: async ringId => marks.list({ringId}),
    listByAthletes: async athleteIds => listDetails(athleteIds),
    listInRings: async (athleteIds, ringIds) =>
      listDetails(athleteIds).filter(mark => ringIds.includes(mark.ringId)),
    listRecent: async (athleteIds, firstDate) =>
      listDetails(athleteIds).filter(mark => mark.ringStatus === 'open' || mark.date >= firstDate),
    async insert(newMarks) {
      for (const mark of newMarks) {
        const {ringId, competitorId, userId, athleteId} = mark;
        if (!marks.find({ringId, athleteId})) {
          marks.insertIfAbsent({ringId, competitorId, userId}, mark);
        }
      }
    },
    delete: async (ringId, athleteIds) =>
      marks.delete(mark => mark.ringId === ringId && athleteIds.includes(mark.athleteId)),
  };
}
