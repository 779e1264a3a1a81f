import type pg from 'pg';
import type {Logger} from 'pino';
import {RateLimiterPostgres} from 'rate-limiter-flexible';
import {runPostgresJobs} from '../jobs/worker.ts';
import {listenToPostgres} from '../realtime/postgresListener.ts';
import type {Database} from './database.ts';
import {createKnex} from './knex.ts';
import {createStores} from './stores.ts';

/** Migrations run without these timeouts. */
const CLIENT_CONFIG: pg.ClientConfig = {
  // Sends a transaction's concurrent queries without waiting for each response.
  pipeline: true,
  // Compiling a large query takes longer than running it.
  options: '-c jit=off',
  // Releases the locks of a process that has frozen or lost its network.
  idle_in_transaction_session_timeout: 10_000,
  // Above the previous timeout, so that a command waiting for such a lock still succeeds.
  statement_timeout: 15_000,
  // In pipeline mode this destroys a connection on which PostgreSQL no longer responds.
  query_timeout: 20_000,
  connectionTimeoutMillis: 10_000,
};

export function createPostgresDatabase(databaseUrl: string, logger: Logger): Database {
  const knex = createKnex(databaseUrl, CLIENT_CONFIG);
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
