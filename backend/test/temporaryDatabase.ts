import {randomBytes} from 'node:crypto';
import {
  createDatabaseIfMissing,
  getDevDatabaseUrl,
  replaceDatabaseName,
} from '../dev/localPostgres.ts';
import {migrateDatabase} from '../src/database/migrations.ts';

/** Returns the URL of a new, migrated database on the development PostgreSQL. Remove it with `dropDatabase`. */
export async function createTemporaryDatabase(): Promise<string> {
  const databaseUrl = replaceDatabaseName(
    getDevDatabaseUrl(),
    `ringtally_test_${randomBytes(6).toString('hex')}`,
  );
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);
  return databaseUrl;
}
