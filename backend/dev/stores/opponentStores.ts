import type {RingState} from '../../src/domain/index.ts';
import type {Note, NoteStore} from '../../src/features/notes/store.ts';
import type {Exclusion, Opponent, OpponentStore} from '../../src/features/opponents/store.ts';
import type {MemoryTables} from './tables.ts';

interface RingRow {
  ringId: string;
  state: RingState;
}

export function createMemoryOpponentStore(tables: MemoryTables): OpponentStore {
  const opponents = tables.getTable<Opponent>('opponents');
  const exclusions = tables.getTable<Exclusion>('opponentExclusions');
  return {
    listByOwner: async (ownerId, filter) =>
      opponents
        .list({ownerId})
        .filter(
          ({id, nameKeys}) =>
            !filter ||
            filter.ids?.includes(id) ||
            nameKeys.some(nameKey => filter.nameKeys?.includes(nameKey)),
        ),
    listExclusions: async ownerId => exclusions.list({ownerId}),
    insert: async rows => rows.forEach(row => opponents.insert(row)),
    insertExclusions: async rows => rows.forEach(row => exclusions.insertUnless(row, row)),
    update: async (id, fields) => opponents.update({id}, fields),
    delete: async ids => opponents.delete(({id}) => ids.includes(id)),
    async deleteByUser(ownerId) {
      opponents.delete({ownerId});
      exclusions.delete({ownerId});
    },
  };
}

export function createMemoryNoteStore(tables: MemoryTables): NoteStore {
  const notes = tables.getTable<Note>('notes');
  const rings = tables.getTable<RingRow>('rings');
  return {
    find: async (ownerId, id) => notes.find({ownerId, id}),
    countByOwner: async ownerId => notes.list({ownerId}).length,
    listByOwner: async ownerId =>
      notes
        .list({ownerId})
        .sort((left, right) => right.createdAt.localeCompare(left.createdAt))
        .flatMap(note => {
          const state = rings.find({ringId: note.ringId})?.state;
          const competitor = state?.competitors.find(({id}) => id === note.competitorId);
          if (!state || !competitor) {
            return [];
          }
          const {eventType, tournament} = state.ring;
          const {name: competitorName, originId} = competitor;
          return {...note, eventType, tournament, competitorName, originId};
        }),
    async save(note) {
      notes.delete({ownerId: note.ownerId, id: note.id});
      notes.insert(note);
    },
    delete: async (ownerId, ids) =>
      notes.delete(note => note.ownerId === ownerId && ids.includes(note.id)),
    deleteByUser: async ownerId => notes.delete({ownerId}),
  };
}
