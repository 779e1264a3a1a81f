import type {Note, NoteStore} from '../../src/features/notes/store.ts';
import type {RingRow} from './ringStore.ts';
import type {MemoryTables} from './tables.ts';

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
