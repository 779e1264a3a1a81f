import {cleanEnv} from 'envalid';
import {DATABASE_VARIABLES} from './config.ts';
import {migrateDatabase} from './database/migrations.ts';

await migrateDatabase(cleanEnv(process.env, DATABASE_VARIABLES).DATABASE_URL);
console.log('The database is up to date.');
