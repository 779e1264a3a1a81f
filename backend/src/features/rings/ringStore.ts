import type {Knex} from 'knex';
import {runPrepared} from '../../database/preparedStatements.ts';
import {toTenths, type RingOverview, type RingState} from '../../domain/index.ts';
import {FIND_STATE, LIST_BY_DATE_SQL, LIST_FOLLOWED_SQL, LIST_STATES_SQL} from './ringQueries.ts';

/** Rings from this store carry their join code: pass them through `access.ts` before responding. */
export interface RingStore {
  /** Serializes the ring's commands. Read the state afterwards, in a later statement. */
  lock(ringId: string): Promise<void>;
  findState(ringId: string): Promise<RingState | undefined>;
  /** Omits ids that do not exist. The order is undefined. */
  listStates(ringIds: string[]): Promise<RingState[]>;
  findOpenRingId(joinCode: string): Promise<string | undefined>;
  listFollowed(userId: string, limit: number): Promise<RingOverview[]>;
  listByDate(userId: string, date: string): Promise<RingOverview[]>;
  /** Returns false when the id exists, or an open ring has the join code. */
  insert(state: RingState): Promise<boolean>;
  /** Writes what differs between the two states. */
  update(previous: RingState, state: RingState): Promise<void>;
  delete(ringId: string): Promise<void>;
}

function getMutableColumns({ring, sequenceNumber, ranking, tiebreaks}: RingState): object {
  return {
    sequenceNumber,
    status: ring.status,
    closedAt: ring.closedAt,
    nextRings: JSON.stringify(ring.nextRings),
    ranking: JSON.stringify(ranking),
    tiebreaks: JSON.stringify(tiebreaks),
  };
}

/** The engine keeps the identity of unchanged items. `ordinal` is the index in an append-only list. */
function listChanged<Item extends object>(
  previousItems: Item[],
  items: Item[],
): (Item & {ordinal: number})[] {
  return items.flatMap((item, ordinal) =>
    item === previousItems[ordinal] ? [] : [{...item, ordinal}],
  );
}

/** The new and changed rows of each of the ring's tables. */
function listChangedRows(previous: RingState, state: RingState): Record<string, object[]> {
  return {
    competitors: state.competitors.filter(
      (competitor, index) => competitor !== previous.competitors[index],
    ),
    scoreEntries: listChanged(previous.entries, state.entries).map(({judgeScores, ...columns}) => ({
      ...columns,
      judgeScoreTenths: judgeScores.map(toTenths),
    })),
    bouts: listChanged(previous.bouts, state.bouts),
    conflicts: listChanged(previous.conflicts, state.conflicts),
  };
}

export function createRingStore(knex: Knex): RingStore {
  async function selectRows<Row>(sql: string, bindings: Knex.ValueDict): Promise<Row[]> {
    return (await knex.raw<{rows: Row[]}>(sql, bindings)).rows;
  }

  function upsertRows(tableName: string, ringId: string, rows: object[]): Knex.QueryBuilder {
    return knex(tableName)
      .insert(rows.map(row => ({...row, ringId})))
      .onConflict(['ringId', 'id'])
      .merge();
  }

  return {
    async lock(ringId) {
      await knex('rings').where({id: ringId}).forNoKeyUpdate().select('id');
    },
    async findState(ringId) {
      const [state] = await runPrepared<RingState>(knex, FIND_STATE, {ringId});
      return state;
    },
    listStates: ringIds => selectRows(LIST_STATES_SQL, {ringIds}),
    async findOpenRingId(joinCode) {
      const row = await knex('rings')
        .where({joinCode, status: 'open'})
        .first<{id: string} | undefined>('id');
      return row?.id;
    },
    listFollowed: (userId, limit) => selectRows(LIST_FOLLOWED_SQL, {userId, limit}),
    listByDate: (userId, date) => selectRows(LIST_BY_DATE_SQL, {userId, date}),
    async insert(state) {
      const {tournament: _tournament, ...columns} = state.ring;
      const rows = await knex('rings')
        .insert({...columns, ...getMutableColumns(state)})
        .onConflict()
        .ignore()
        .returning('id');
      if (rows.length > 0 && state.competitors.length > 0) {
        await upsertRows('competitors', state.ring.id, state.competitors);
      }
      return rows.length > 0;
    },
    async update(previous, state) {
      const ringId = state.ring.id;
      // The upserts are WITH clauses of the ring's update, so that a score is one statement.
      const query = knex('rings').where({id: ringId}).update(getMutableColumns(state));
      for (const [tableName, rows] of Object.entries(listChangedRows(previous, state))) {
        if (rows.length > 0) {
          query.with(`${tableName}Upsert`, upsertRows(tableName, ringId, rows));
        }
      }
      await query;
      if (state.competitors.length < previous.competitors.length) {
        await knex('competitors')
          .where({ringId})
          .whereNotIn(
            'id',
            state.competitors.map(({id}) => id),
          )
          .delete();
      }
      if (state.ring.status !== previous.ring.status) {
        await knex('placements').insert(
          state.ranking.map(({competitorId, place, total}) => ({
            ringId,
            competitorId,
            place,
            totalTenths: toTenths(total),
          })),
        );
      }
    },
    delete: ringId => knex('rings').where({id: ringId}).delete(),
  };
}
