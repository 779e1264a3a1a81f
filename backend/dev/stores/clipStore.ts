import type {Clip, ClipStore} from '../../src/features/clips/store.ts';
import type {MemoryTables} from './tables.ts';

/** Has no `ringId` column, so that deleting the ring does not cascade to the clip. */
type ClipRow = Omit<Clip, 'ringId'> & {attachedRingId: string | null};

export function createMemoryClipStore(tables: MemoryTables): ClipStore {
  const clips = tables.getTable<ClipRow>('clips');
  const rings = tables.getTable<{ringId: string | null}>('rings');
  const listClips = (filter: Partial<ClipRow>): Clip[] =>
    clips.list(filter).map(({attachedRingId, ...clip}) => ({
      ...clip,
      ringId: rings.find({ringId: attachedRingId}) ? attachedRingId : null,
    }));
  return {
    find: async id => listClips({id})[0],
    findByStorageId: async storageId => listClips({storageId})[0],
    listByAthlete: async athleteId => listClips({athleteId}).reverse(),
    sumSizeBytes: async ownerId =>
      clips.list({ownerId}).reduce((sum, row) => sum + row.sizeBytes + row.thumbnailSizeBytes, 0),
    insert: async ({ringId, ...clip}) => clips.insert({...clip, attachedRingId: ringId}),
    async delete(filter) {
      const deletedClips = listClips(filter);
      clips.delete(filter);
      return deletedClips;
    },
  };
}
