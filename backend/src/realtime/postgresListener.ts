import {once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import pg from 'pg';
import type {Logger} from 'pino';
import type {StopFunction} from '../database/database.ts';
import {SIGNAL_CHANNEL, type Signal, type SignalListener} from './signals.ts';

const RECONNECT_DELAY_MS = 500;
const CONNECTION_TIMEOUT_MS = 20_000;
const CHECK_INTERVAL_MS = 10_000;
/** Long enough that a merely overloaded database does not trigger a recheck of every socket. */
const RESPONSE_TIMEOUT_MS = 9000;

/** Rejects when the first connection fails. After that it reconnects until it is stopped. */
export async function listenToPostgres(
  databaseUrl: string,
  listener: SignalListener,
  logger: Logger,
): Promise<StopFunction> {
  const stopController = new AbortController();
  const {signal: stopSignal} = stopController;

  async function connectClient(): Promise<pg.Client> {
    const client = new pg.Client({
      connectionString: databaseUrl,
      application_name: 'ringtally-listener',
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      query_timeout: RESPONSE_TIMEOUT_MS,
    });
    client.on('error', error => logger.warn({error}, 'Signal connection failed'));
    client.on('notification', ({payload = ''}) => listener.onSignal(JSON.parse(payload) as Signal));
    try {
      await client.connect();
      await client.query(`listen ${SIGNAL_CHANNEL}`);
      return client;
    } catch (error) {
      await client.end();
      throw error;
    }
  }

  /** Resolves when the connection has ended, or the listener is stopped. */
  async function monitorConnection(client: pg.Client): Promise<void> {
    // A connection that only listens sends nothing, so it would never detect that it is half-open.
    const checkTimer = setInterval(() => {
      client.query('select 1').catch(() => client.end());
    }, CHECK_INTERVAL_MS);
    await once(client, 'end', {signal: stopSignal}).catch(() => undefined);
    clearInterval(checkTimer);
    await client.end();
  }

  async function maintainConnection(firstClient: pg.Client): Promise<void> {
    await monitorConnection(firstClient);
    while (!stopSignal.aborted) {
      try {
        await sleep(RECONNECT_DELAY_MS, undefined, {signal: stopSignal});
        const client = await connectClient();
        listener.onResume();
        await monitorConnection(client);
      } catch (error) {
        logger.debug({error}, 'Reconnecting for signals failed');
      }
    }
  }

  const listening = maintainConnection(await connectClient());
  return () => {
    stopController.abort();
    return listening;
  };
}
