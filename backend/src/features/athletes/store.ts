import type {Knex} from 'knex';
import type {AthleteProfile} from '../../domain/index.ts';

export interface Athlete extends AthleteProfile {
  id: string;
  ownerId: string;
  createdAt: string;
}

export interface AthleteStore {
  find(id: string): Promise<Athlete | undefined>;
  /** Omits ids that do not exist. Ordered by `createdAt`. */
  listByIds(ids: string[]): Promise<Athlete[]>;
  /** Ordered by `createdAt`. */
  listByOwners(ownerIds: string[]): Promise<Athlete[]>;
  /** Serializes changes to the athletes' badges and links. Lock users, then a ring, then athletes. */
  lock(ids: string[]): Promise<Athlete[]>;
  /** Returns false when the id exists. */
  insert(athlete: Athlete): Promise<boolean>;
  update(id: string, profile: AthleteProfile): Promise<void>;
  /** Cascades to every row that refers to the athlete. */
  delete(id: string): Promise<void>;
}

export function createAthleteStore(knex: Knex): AthleteStore {
  const queryAthletes = (): Knex.QueryBuilder<Athlete, Athlete[]> => knex('athletes');
  return {
    find: id => queryAthletes().where({id}).first(),
    listByIds: ids => queryAthletes().whereIn('id', ids).orderBy(['createdAt', 'id']),
    listByOwners: ownerIds =>
      queryAthletes().whereIn('ownerId', ownerIds).orderBy(['createdAt', 'id']),
    // Locking in the order of ids prevents deadlocks between rings that share athletes.
    lock: ids => queryAthletes().whereIn('id', ids).orderBy('id').forNoKeyUpdate(),
    async insert(athlete) {
      const rows = await knex('athletes').insert(athlete).onConflict('id').ignore().returning('id');
      return rows.length > 0;
    },
    update: (id, profile) => knex('athletes').where({id}).update(profile),
    delete: id => knex('athletes').where({id}).delete(),
  };
}
