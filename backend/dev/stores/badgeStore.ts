import type {Badge, BadgeStore} from '../../src/features/history/badgeStore.ts';
import type {MemoryTables} from './tables.ts';

export function createMemoryBadgeStore(tables: MemoryTables): BadgeStore {
  const badges = tables.getTable<Badge>('badges');
  return {
    listByAthletes: async athleteIds =>
      badges.list(({athleteId}) => athleteIds.includes(athleteId)),
    async save(newBadges) {
      for (const badge of newBadges) {
        const {athleteId, kind, ringId} = badge;
        badges.insertIfAbsent({athleteId, kind}, badge);
        badges.update({athleteId, kind}, {ringId});
      }
    },
    delete: async ids => badges.delete(({id}) => ids.includes(id)),
  };
}
