import {readdir} from 'node:fs/promises';
import {extname, parse} from 'node:path';
import {Logger as WorkerLogger, runMigrations} from 'graphile-worker';
import type {Knex} from 'knex';
import {createKnex} from './knex.ts';

const MIGRATION_DIRECTORY = new URL('../../migrations/', import.meta.url);

/** Names migrations without their extension, so that the source and the build share one history. */
const migrationSource: Knex.MigrationSource<string> = {
  async getMigrations() {
    const fileNames = await readdir(MIGRATION_DIRECTORY);
    return fileNames.filter(fileName => extname(fileName) === extname(import.meta.url)).sort();
  },
  getMigrationName: fileName => parse(fileName).name,
  getMigration: fileName =>
    import(new URL(fileName, MIGRATION_DIRECTORY).href) as Promise<Knex.Migration>,
};

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const knex = createKnex(databaseUrl);
  try {
    await knex.migrate.latest({migrationSource});
  } finally {
    await knex.destroy();
  }
  await runMigrations({
    connectionString: databaseUrl,
    logger: new WorkerLogger(() => () => undefined),
  });
}
