import type {Knex} from 'knex';
import {HAS_NAME_KEY_SQL} from '../markSummaries/store.ts';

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

/** Selects the opponents that have one of `ids` or one of `nameKeys`. */
export interface OpponentFilter {
  ids?: string[];
  nameKeys?: string[];
}

/** Write only while holding the owner's lock. */
export interface OpponentStore {
  listByOwner(ownerId: string, filter?: OpponentFilter): Promise<Opponent[]>;
  listExclusions(ownerId: string): Promise<Exclusion[]>;
  insert(opponents: Opponent[]): Promise<void>;
  insertExclusions(exclusions: Exclusion[]): Promise<void>;
  update(id: string, fields: Partial<Opponent>): Promise<void>;
  delete(ids: string[]): Promise<void>;
  /** Deletes the exclusions too. */
  deleteByUser(ownerId: string): Promise<void>;
}

/** Raw and with JSON arrays: renaming columns and parsing `text[]` are slow over thousands of rows. */
const LIST_SQL = `
  select id, owner_id as "ownerId", name, to_json(name_keys) as "nameKeys"
  from opponents where owner_id = :ownerId`;

const LIST_FILTERED_SQL = `${LIST_SQL} and (id = any(:ids) or ${HAS_NAME_KEY_SQL})`;

/** The rows travel as one JSON parameter, since a statement takes at most 65,535 parameters. */
const INSERT_SQL = `
  insert into opponents (id, owner_id, name, name_keys)
  select * from json_to_recordset(?) as row (id uuid, "ownerId" uuid, name text, "nameKeys" text[])`;

export function createOpponentStore(knex: Knex): OpponentStore {
  return {
    async listByOwner(ownerId, filter) {
      const {ids = [], nameKeys = []} = filter ?? {};
      const sql = filter ? LIST_FILTERED_SQL : LIST_SQL;
      return (await knex.raw<{rows: Opponent[]}>(sql, {ownerId, ids, nameKeys})).rows;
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
