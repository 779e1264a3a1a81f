import {once} from 'node:events';
import {connect, createServer, type AddressInfo, type Socket} from 'node:net';

export interface DatabaseProxy {
  databaseUrl: string;
  /** The open connections carry no more data, yet stay open. New connections work. */
  freezeConnections(): void;
  stop(): Promise<void>;
}

/** Forwards a loopback port to the PostgreSQL server of `databaseUrl`. */
export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const {hostname, port} = new URL(databaseUrl);
  const sockets: Socket[] = [];
  const server = createServer(clientSocket => {
    const serverSocket = connect(Number(port || 5432), hostname);
    clientSocket.pipe(serverSocket).pipe(clientSocket);
    for (const socket of [clientSocket, serverSocket]) {
      sockets.push(socket.on('error', () => socket.destroy()));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    databaseUrl: Object.assign(new URL(databaseUrl), {host}).href,
    freezeConnections: () => sockets.forEach(socket => socket.unpipe().pause()),
    async stop() {
      sockets.forEach(socket => socket.destroy());
      await once(server.close(), 'close');
    },
  };
}
