import type {Knex} from 'knex';
import type {RingState} from '../../domain/index.ts';
import {LIST_BOUT_OVERVIEWS_SQL} from '../rings/ringQueries.ts';

export interface Opponent {
  id: string;
  ownerId: string;
  name: string;
  /** The `createNameKey` of every spelling. No two opponents of one owner share a key. */
  nameKeys: string[];
}

/** A competitor whom a deleted opponent stood for. */
export interface Exclusion {
  ownerId: string;
  ringId: string;
  competitorId: string;
}

export type BoutOverview = Pick<RingState, 'ring' | 'competitors' | 'ranking' | 'bouts'>;

/** Write only while holding the owner's lock. */
export interface OpponentStore {
  listByOwner(ownerId: string): Promise<Opponent[]>;
  /** Like `rings.listStates`, without the score entries that make up most of a state. */
  listRings(ringIds: string[]): Promise<BoutOverview[]>;
  listExclusions(ownerId: string): Promise<Exclusion[]>;
  insert(opponents: Opponent[]): Promise<void>;
  insertExclusions(exclusions: Exclusion[]): Promise<void>;
  update(id: string, fields: Partial<Opponent>): Promise<void>;
  delete(ids: string[]): Promise<void>;
  /** Deletes the exclusions too. */
  deleteByUser(ownerId: string): Promise<void>;
}

/** The rows travel as one JSON parameter, since a statement takes at most 65,535 parameters. */
const INSERT_SQL = `
  insert into opponents (id, owner_id, name, name_keys)
  select * from json_to_recordset(?) as row (id uuid, "ownerId" uuid, name text, "nameKeys" text[])`;

export function createOpponentStore(knex: Knex): OpponentStore {
  return {
    listByOwner: ownerId => knex<Opponent>('opponents').where({ownerId}),
    async listRings(ringIds) {
      return (await knex.raw<{rows: BoutOverview[]}>(LIST_BOUT_OVERVIEWS_SQL, {ringIds})).rows;
    },
    listExclusions: ownerId => knex<Exclusion>('opponentExclusions').where({ownerId}),
    async insert(opponents) {
      await knex.raw(INSERT_SQL, [JSON.stringify(opponents)]);
    },
    async insertExclusions(exclusions) {
      await knex('opponentExclusions').insert(exclusions).onConflict().ignore();
    },
    update: (id, fields) => knex('opponents').where({id}).update(fields),
    delete: ids => knex('opponents').whereIn('id', ids).delete(),
    async deleteByUser(ownerId) {
      await knex('opponentExclusions').where({ownerId}).delete();
      await knex('opponents').where({ownerId}).delete();
    },
  };
}
