import type {Knex} from 'knex';

/** Returns every row of every table, the job queue's included, as sorted "schema.table (values)" lines. */
async function dumpRows(knex: Knex): Promise<string[]> {
  const {rows: tables} = await knex.raw<{rows: {name: string}[]}>(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  const {rows} = await knex.raw<{rows: {line: string}[]}>(
    tables
      .map(({name}) => `select '${name} ' || t::text as line from ${name} t`)
      .join(' union all '),
  );
  return rows.map(({line}) => line).sort();
}

export async function findRowsContaining(knex: Knex, texts: string[]): Promise<string[]> {
  return (await dumpRows(knex)).filter(line => texts.some(text => line.includes(text)));
}
