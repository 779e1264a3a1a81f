import {STATUS_CODES, type IncomingMessage, type Server} from 'node:http';
import type {Duplex} from 'node:stream';
import createLimit from 'p-limit';
import {WebSocketServer, type WebSocket} from 'ws';
import type {StopFunction} from '../database/database.ts';
import type {Dependencies} from '../dependencies.ts';
import type {Session} from '../features/auth/store.ts';
import type {ApiDocument} from '../http/apiDocument.ts';
import {readBearerToken} from '../http/authentication.ts';
import type {Services} from '../services.ts';
import {createMessageHandler} from './clientMessages.ts';
import {CLOSE_CODE_RECONNECT, type Connection} from './connection.ts';
import {ConnectionRegistry} from './connectionRegistry.ts';
import {createSignalHandler} from './signalHandler.ts';
import {SocketAccess} from './socketAccess.ts';

const SOCKET_PATH = '/socket';
const PROTOCOL = 'ringtally';
const MAX_FRAME_BYTES = 4096;
const MAX_UNHANDLED_MESSAGE_COUNT = 500;
/** Handshakes and joins use only part of the pool, so that a reconnect storm leaves the rest to scores. */
const MAX_CONCURRENT_QUERY_COUNT = 5;
const CLOSE_CODE_POLICY_VIOLATION = 1008;
const CLOSE_CODE_INTERNAL_ERROR = 1011;

/** Clients that cannot set headers offer the subprotocols `ringtally` and `bearer.<token>`. */
function readToken(request: IncomingMessage): string | undefined {
  return (
    readBearerToken(request) ??
    /\bbearer\.([\w-]+)/.exec(request.headers['sec-websocket-protocol'] ?? '')?.[1]
  );
}

function refuseUpgrade(stream: Duplex, status: number): void {
  stream.end(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n\r\n`, () =>
    stream.destroy(),
  );
}

export async function startSocketServer(
  httpServer: Server,
  services: Services,
  dependencies: Dependencies,
  apiDocument: ApiDocument,
): Promise<StopFunction> {
  const {database, logger} = dependencies;
  const limitQueries = createLimit(MAX_CONCURRENT_QUERY_COUNT);
  const access = new SocketAccess(dependencies, services);
  const connections = new ConnectionRegistry();
  const handleMessage = createMessageHandler(services, apiDocument, limitQueries);
  const stopListening = await database.listen(
    createSignalHandler(services.ringChannels, connections, access),
  );
  const socketServer = new WebSocketServer({
    noServer: true,
    path: SOCKET_PATH,
    clientTracking: false,
    maxPayload: MAX_FRAME_BYTES,
    handleProtocols: protocols => protocols.has(PROTOCOL) && PROTOCOL,
  });

  function acceptSocket(socket: WebSocket, session: Session): void {
    const connection: Connection = {socket, session, ringIds: new Set(), isAlive: true};
    const removeConnection = connections.add(connection);
    // Messages are handled one at a time, so that a `ring.leave` never runs before its `ring.join`.
    let lastHandling = Promise.resolve();
    let unhandledMessageCount = 0;

    socket.on('message', (data: Buffer) => {
      if (unhandledMessageCount >= MAX_UNHANDLED_MESSAGE_COUNT) {
        socket.close(CLOSE_CODE_POLICY_VIOLATION);
        return;
      }
      unhandledMessageCount += 1;
      lastHandling = lastHandling
        .then(() =>
          socket.readyState === socket.OPEN
            ? handleMessage(connection, data.toString())
            : undefined,
        )
        .catch((error: unknown) => {
          logger.error({error}, 'Handling a socket message failed');
          socket.close(CLOSE_CODE_INTERNAL_ERROR);
        })
        .finally(() => (unhandledMessageCount -= 1));
    });
    socket.on('pong', () => (connection.isAlive = true));
    socket.on('error', error => logger.debug({error}, 'Socket failed'));
    socket.on('close', () => {
      removeConnection();
      connection.ringIds.forEach(ringId => services.ringChannels.unsubscribe(connection, ringId));
    });
  }

  async function upgradeRequest(
    request: IncomingMessage,
    stream: Duplex,
    head: Buffer,
  ): Promise<void> {
    const token = readToken(request);
    const session =
      token === undefined ? undefined : await limitQueries(() => access.findSession(token));
    if (session) {
      socketServer.handleUpgrade(request, stream, head, socket => acceptSocket(socket, session));
    } else {
      refuseUpgrade(stream, 401);
    }
  }

  httpServer.on('upgrade', (request: IncomingMessage, stream: Duplex, head: Buffer) => {
    stream.on('error', () => stream.destroy());
    upgradeRequest(request, stream, head).catch((error: unknown) => {
      logger.error({error}, 'Socket handshake failed');
      refuseUpgrade(stream, 503);
    });
  });

  return async () => {
    socketServer.close();
    connections.stop();
    for (const {socket} of connections.listAll()) {
      socket.close(CLOSE_CODE_RECONNECT);
      socket.terminate();
    }
    await stopListening();
  };
}
