import type {User, UserStore} from '../../src/features/users/store.ts';
import type {MemoryTables} from './tables.ts';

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
