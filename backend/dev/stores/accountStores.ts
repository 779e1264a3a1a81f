import type {AuthStore, Session, SignInCode} from '../../src/features/auth/store.ts';
import type {User, UserStore} from '../../src/features/users/store.ts';
import type {MemoryTables} from './tables.ts';

export function createMemoryAuthStore(tables: MemoryTables): AuthStore {
  const codes = tables.getTable<SignInCode>('signInCodes');
  const sessions = tables.getTable<Session>('sessions');
  return {
    async lockCode(initial) {
      codes.insertUnless({emailHash: initial.emailHash}, initial);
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

export function createMemoryUserStore(tables: MemoryTables): UserStore {
  const users = tables.getTable<User>('users');
  const findUser = async (id: string): Promise<User | undefined> =>
    users.find(user => user.id === id && Boolean(user.email));
  return {
    find: findUser,
    lock: findUser,
    findByEmail: async email => users.find({email}),
    listByIds: async ids => users.list(({id, email}) => ids.includes(id) && Boolean(email)),
    listByEmails: async emails => users.list(({email}) => emails.includes(email)),
    listDisplayNames: async ids =>
      users.list(({id}) => ids.includes(id)).map(({id, displayName}) => ({id, displayName})),
    insert: async user => users.insert(user),
    update: async (id, fields) => users.update({id}, fields),
  };
}
