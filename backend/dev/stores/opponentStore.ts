import type {Exclusion, Opponent, OpponentStore} from '../../src/features/opponents/store.ts';
import type {MemoryTables} from './tables.ts';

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
    insertExclusions: async rows => rows.forEach(row => exclusions.insertIfAbsent(row, row)),
    update: async (id, fields) => opponents.update({id}, fields),
    delete: async ids => opponents.delete(({id}) => ids.includes(id)),
    async deleteByUser(ownerId) {
      opponents.delete({ownerId});
      exclusions.delete({ownerId});
    },
  };
}
