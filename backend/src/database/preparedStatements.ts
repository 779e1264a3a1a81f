import type {Knex} from 'knex';

/**
 * SQL that each connection parses and plans once. For the queries that every score or socket runs.
 * It names its columns: PostgreSQL refuses a prepared `select *` after a migration adds one.
 */
export interface PreparedStatement {
  /** Unique among all prepared statements. */
  name: string;
  sql: string;
}

export async function runPrepared<Row>(
  knex: Knex,
  {name, sql}: PreparedStatement,
  bindings: Knex.ValueDict,
): Promise<Row[]> {
  const {rows} = await knex.raw<{rows: Row[]}>(sql, bindings).options({name});
  return rows;
}
