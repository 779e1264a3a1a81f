import knex, {type Knex} from 'knex';
import pg from 'pg';

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 10_000;

function toSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

/** Column names repeat in every row, and there are few of them. */
const camelCaseNames = new Map<string, string>();

function toCamelCase(name: string): string {
  let camelCaseName = camelCaseNames.get(name);
  if (camelCaseName === undefined) {
    camelCaseName = name.replace(/(?<=[a-z])_([a-z])/g, (_match, letter: string) =>
      letter.toUpperCase(),
    );
    camelCaseNames.set(name, camelCaseName);
  }
  return camelCaseName;
}

/** Renames the columns of a row or of a list of rows. The contents of JSON columns stay as they are. */
function camelizeColumns(result: unknown): unknown {
  if (Array.isArray(result)) {
    return result.map(camelizeColumns);
  }
  if (typeof result !== 'object' || result === null) {
    return result;
  }
  const row: Record<string, unknown> = {};
  for (const [column, value] of Object.entries(result)) {
    row[toCamelCase(column)] = value;
  }
  return row;
}

function createTypeParsers(): Knex.PgCustomTypesConfig {
  const {DATE, INT8, TIMESTAMPTZ} = pg.types.builtins;
  const parsers = new pg.TypeOverrides();
  // pg would turn a calendar date into midnight of the server's time zone.
  parsers.setTypeParser(DATE, (text: string) => text);
  parsers.setTypeParser(TIMESTAMPTZ, (text: string) => new Date(text).toISOString());
  parsers.setTypeParser(INT8, Number);
  return {getTypeParser: (typeId: number) => parsers.getTypeParser(typeId)};
}

/** Builder queries use camelCase for the snake_case names in SQL. Dates and timestamps are ISO strings. */
export function createKnex(databaseUrl: string, clientConfig: pg.ClientConfig = {}): Knex {
  return knex({
    client: 'pg',
    connection: {...clientConfig, connectionString: databaseUrl, types: createTypeParsers()},
    pool: {min: 0, max: POOL_SIZE},
    acquireConnectionTimeout: CONNECTION_TIMEOUT_MS,
    compileSqlOnError: false,
    wrapIdentifier: (name, wrap) => wrap(toSnakeCase(name)),
    postProcessResponse: camelizeColumns,
  });
}
