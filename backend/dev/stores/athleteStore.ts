import type {Athlete, AthleteStore} from '../../src/features/athletes/store.ts';
import type {MemoryTables} from './tables.ts';

export function createMemoryAthleteStore(tables: MemoryTables): AthleteStore {
  const athletes = tables.getTable<Athlete>('athletes');
  const listByIds = async (ids: string[]): Promise<Athlete[]> =>
    athletes.list(({id}) => ids.includes(id));
  return {
    find: async id => athletes.find({id}),
    listByIds,
    listByOwners: async ownerIds => athletes.list(({ownerId}) => ownerIds.includes(ownerId)),
    lock: listByIds,
    insert: async athlete => athletes.insertIfAbsent({id: athlete.id}, athlete),
    update: async (id, profile) => athletes.update({id}, profile),
    async delete(id) {
      athletes.delete({id});
      tables.deleteReferences('athleteId', id);
    },
  };
}
