import {userInfo} from 'node:os';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;

export class PostgresUnavailableError extends Error {}

export function getDevDatabaseUrl(): string {
  return (
    process.env.DATABASE_URL ??
    `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/ringtally_dev`
  );
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  return Object.assign(new URL(databaseUrl), {pathname: `/${name}`}).href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function runWithMaintenanceClient(
  databaseUrl: string,
  work: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    await client.end();
    throw new PostgresUnavailableError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${(error as Error).message}). Start it, or set DATABASE_URL to postgres://user:password@host:port/ringtally_dev.`,
    );
  }
  try {
    await work(client);
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  return runWithMaintenanceClient(databaseUrl, async client => {
    const {rowCount} = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 0) {
      await client.query(`create database ${client.escapeIdentifier(name)}`);
    }
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runWithMaintenanceClient(databaseUrl, client =>
    client.query(
      `drop database ${client.escapeIdentifier(getDatabaseName(databaseUrl))} with (force)`,
    ),
  );
}
