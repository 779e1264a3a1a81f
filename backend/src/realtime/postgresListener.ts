import pg from 'pg';
import type {Logger} from 'pino';
import type {StopFunction} from '../database/database.ts';
import {SIGNAL_CHANNEL, type Signal, type SignalListener} from './signals.ts';

const RECONNECT_DELAY_MS = 500;
const KEEP_ALIVE_DELAY_MS = 10_000;

/** Rejects when the first connection fails. After that it reconnects until it is stopped. */
export async function listenToPostgres(
  databaseUrl: string,
  listener: SignalListener,
  logger: Logger,
): Promise<StopFunction> {
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isStopped = false;

  async function connect(): Promise<void> {
    client = new pg.Client({
      connectionString: databaseUrl,
      application_name: 'ringtally-listener',
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    });
    client.on('error', error => logger.warn({error}, 'Signal connection failed'));
    client.on('notification', ({payload = ''}) => listener.onSignal(JSON.parse(payload) as Signal));
    await client.connect();
    await client.query(`listen ${SIGNAL_CHANNEL}`);
    client.once('end', scheduleReconnect);
  }

  function scheduleReconnect(): void {
    if (!isStopped) {
      reconnectTimer = setTimeout(() => {
        connect().then(() => listener.onResume(), scheduleReconnect);
      }, RECONNECT_DELAY_MS);
    }
  }

  await connect();
  return async () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    await client.end();
  };
}
