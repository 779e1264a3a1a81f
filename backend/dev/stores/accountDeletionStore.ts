import {
  ANONYMOUS_USER_FIELDS,
  type AccountDeletionStore,
} from '../../src/features/accountDeletion/store.ts';
import type {Session} from '../../src/features/auth/store.ts';
import type {MemoryTables} from './tables.ts';

export function createMemoryAccountDeletionStore(tables: MemoryTables): AccountDeletionStore {
  const sessions = tables.getTable<Session>('sessions');
  return {
    async deleteMemberships(userId) {
      tables.getTable('memberships').delete({userId});
      tables.getTable('tournamentMembers').delete({userId});
    },
    async deleteSessions(userId) {
      const tokenHashes = sessions.list({userId}).map(({tokenHash}) => tokenHash);
      sessions.delete({userId});
      return tokenHashes;
    },
    anonymizeUser: async id => tables.getTable('users').update({id}, ANONYMOUS_USER_FIELDS),
  };
}
