import type {Logger} from 'pino';
import {RateLimiterPostgres} from 'rate-limiter-flexible';
import {runPostgresJobs} from '../jobs/worker.ts';
import {listenToPostgres} from '../realtime/postgresListener.ts';
import type {Database} from './database.ts';
import {createKnex} from './knex.ts';
import {createStores} from './stores.ts';

export function createPostgresDatabase(databaseUrl: string, logger: Logger): Database {
  const knex = createKnex(databaseUrl);
  return {
    stores: createStores(knex),
    transact: work => knex.transaction(transaction => work(createStores(transaction))),
    createRateLimiter: limit =>
      new RateLimiterPostgres({
        ...limit,
        storeClient: knex,
        storeType: 'knex',
        tableName: 'rate_limits',
        tableCreated: true,
      }),
    listen: listener => listenToPostgres(databaseUrl, listener, logger),
    runJobs: jobs => runPostgresJobs(databaseUrl, jobs, logger),
    async checkHealth() {
      await knex.raw('select 1');
    },
    close: () => knex.destroy(),
  };
}
