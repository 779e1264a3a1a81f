import type {AthleteMark} from '../../src/features/athletes/markStore.ts';
import type {MarkSummary, MarkSummaryStore} from '../../src/features/markSummaries/store.ts';
import type {RingRow} from './ringStore.ts';
import type {MemoryTables} from './tables.ts';

export function createMemoryMarkSummaryStore(tables: MemoryTables): MarkSummaryStore {
  const summaries = tables.getTable<MarkSummary>('markSummaries');
  const marks = tables.getTable<AthleteMark>('athleteMarks');
  const rings = tables.getTable<RingRow>('rings');

  const listMarks = (athleteIds: string[]): AthleteMark[] =>
    marks.list(({athleteId}) => athleteIds.includes(athleteId));
  const listSummaries = (athleteIds: string[]): MarkSummary[] =>
    listMarks(athleteIds).flatMap(mark => summaries.list(mark));

  return {
    listOutdatedMarks: async athleteIds =>
      listMarks(athleteIds).filter(
        mark =>
          summaries.find(mark)?.sequenceNumber !==
          rings.find({ringId: mark.ringId})?.state.sequenceNumber,
      ),
    listResults: async (athleteId, ringIds) =>
      listSummaries([athleteId])
        .filter(({ringId}) => ringIds.includes(ringId))
        .flatMap(({result}) => result ?? []),
    listParticipations: async (athleteIds, nameKeys) =>
      listSummaries(athleteIds)
        .map(({participation}) => participation)
        .filter(
          ({participants}) =>
            !nameKeys || participants.some(({nameKey}) => nameKeys.includes(nameKey)),
        ),
    async save(rows) {
      for (const row of rows) {
        summaries.delete({athleteId: row.athleteId, ringId: row.ringId});
        summaries.insert(row);
      }
    },
  };
}
