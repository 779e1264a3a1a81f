import type {Tournament} from '../../src/domain/index.ts';
import type {TournamentStore} from '../../src/features/rings/tournamentStore.ts';
import type {MemoryTables} from './tables.ts';

export interface TournamentMemberRow {
  tournamentId: string;
  userId: string;
}

export function createMemoryTournamentStore(tables: MemoryTables): TournamentStore {
  const tournaments = tables.getTable<Tournament>('tournaments');
  const members = tables.getTable<TournamentMemberRow>('tournamentMembers');
  return {
    insert: async tournament => tournaments.insertIfAbsent({id: tournament.id}, tournament),
    hasMember: async (tournamentId, userId) => members.has({tournamentId, userId}),
    async addMember(tournamentId, userId) {
      members.insertIfAbsent({tournamentId, userId}, {tournamentId, userId});
    },
  };
}
