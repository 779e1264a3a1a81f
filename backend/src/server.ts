import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import type {Dependencies} from './dependencies.ts';
import {UPLOAD_TIMEOUT_MS} from './features/clips/uploadService.ts';
import {loadApiDocument} from './http/apiDocument.ts';
import {createApp, type AppOptions} from './http/app.ts';
import {startSocketServer} from './realtime/socketServer.ts';
import {createJobs, createServices, type Services} from './services.ts';

const SHUTDOWN_TIMEOUT_MS = 10_000;
/** Above the 60 s for which proxies reuse a connection, and long enough to span two scores. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
/** With Node's default of 511, the kernel drops connections when a venue reconnects at once. */
export const LISTEN_BACKLOG = 8192;

export interface ServerOptions extends AppOptions {
  host: string;
  /** 0 takes a free port. */
  port: number;
}

export interface RunningServer {
  port: number;
  services: Services;
  /** Lets requests and jobs in progress finish, then closes the database. */
  stop(): Promise<void>;
}

export async function startServer(
  dependencies: Dependencies,
  options: ServerOptions,
): Promise<RunningServer> {
  const {database, logger} = dependencies;
  const apiDocument = await loadApiDocument();
  const services = createServices(dependencies);
  const httpServer = createServer(
    {requestTimeout: UPLOAD_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS},
    createApp(services, logger, apiDocument, options),
  );
  const stopSockets = await startSocketServer(httpServer, services, dependencies, apiDocument);
  const stopJobs = await database.runJobs(createJobs(services));
  await once(httpServer.listen(options.port, options.host, LISTEN_BACKLOG), 'listening');

  return {
    port: (httpServer.address() as AddressInfo).port,
    services,
    async stop() {
      const closed = once(httpServer.close(), 'close');
      // Keep-alive connections become idle only after their last response.
      const idleTimer = setInterval(() => httpServer.closeIdleConnections(), 50);
      const timeoutTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await Promise.all([stopSockets(), stopJobs(), closed]);
      clearInterval(idleTimer);
      clearTimeout(timeoutTimer);
      await database.close();
    },
  };
}
