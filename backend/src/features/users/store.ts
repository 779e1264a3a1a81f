import type {Knex} from 'knex';
import type {Schemas} from '../../http/api.ts';

export type User = Schemas['User'];

export interface UserStore {
  /** Returns undefined for a deleted account. */
  find(id: string): Promise<User | undefined>;
  /** Like `find`, and serializes the transactions that check this user's limits. */
  lock(id: string): Promise<User | undefined>;
  findByEmail(email: string): Promise<User | undefined>;
  /** Omits deleted accounts. */
  listByIds(ids: string[]): Promise<User[]>;
  listByEmails(emails: string[]): Promise<User[]>;
  listDisplayNames(ids: string[]): Promise<Pick<User, 'id' | 'displayName'>[]>;
  insert(user: User): Promise<void>;
  update(id: string, fields: Partial<User>): Promise<void>;
}

export function createUserStore(knex: Knex): UserStore {
  const queryUsers = (): Knex.QueryBuilder<User, User[]> => knex('users');
  return {
    find: id => queryUsers().where({id}).whereNotNull('email').first(),
    // FOR UPDATE would also block the foreign key checks of the user's entries.
    lock: id => queryUsers().where({id}).whereNotNull('email').forNoKeyUpdate().first(),
    findByEmail: email => queryUsers().where({email}).first(),
    listByIds: ids => queryUsers().whereIn('id', ids).whereNotNull('email'),
    listByEmails: emails => queryUsers().whereIn('email', emails),
    listDisplayNames: ids => queryUsers().whereIn('id', ids).select('id', 'displayName'),
    insert: user => knex('users').insert(user),
    update: (id, fields) => knex('users').where({id}).update(fields),
  };
}
