import type {AuthStore, Session, SignInCode} from '../../src/features/auth/store.ts';
import type {MemoryTables} from './tables.ts';

export function createMemoryAuthStore(tables: MemoryTables): AuthStore {
  const codes = tables.getTable<SignInCode>('signInCodes');
  const sessions = tables.getTable<Session>('sessions');
  return {
    async lockCode(initial) {
      codes.insertIfAbsent({emailHash: initial.emailHash}, initial);
      return codes.find({emailHash: initial.emailHash}) ?? initial;
    },
    updateCode: async (emailHash, fields) => codes.update({emailHash}, fields),
    deleteCode: async emailHash => codes.delete({emailHash}),
    findSession: async tokenHash => sessions.find({tokenHash}),
    insertSession: async session => sessions.insert(session),
    deleteSession: async tokenHash => sessions.delete({tokenHash}),
    async deleteExpiredBefore(timestamp) {
      codes.delete(({expiresAt}) => expiresAt < timestamp);
      sessions.delete(({expiresAt}) => expiresAt < timestamp);
    },
  };
}
