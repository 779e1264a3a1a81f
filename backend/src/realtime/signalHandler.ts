import {CLOSE_CODE_RECONNECT, CLOSE_CODE_SESSION_REVOKED, sendMessage} from './connection.ts';
import type {ConnectionRegistry} from './connectionRegistry.ts';
import type {RingChannels} from './ringChannels.ts';
import type {SignalListener} from './signals.ts';
import type {SocketAccess} from './socketAccess.ts';

export function createSignalHandler(
  ringChannels: RingChannels,
  connections: ConnectionRegistry,
  access: SocketAccess,
): SignalListener {
  return {
    onSignal(signal) {
      switch (signal.type) {
        case 'ring.changed':
          if (signal.publisherId !== ringChannels.publisherId) {
            ringChannels.broadcastStoredEvents(signal.ringId);
          }
          break;
        case 'ring.deleted':
          ringChannels.closeChannel(signal.ringId);
          break;
        case 'bout.points':
          ringChannels.broadcast(signal.ringId, signal);
          break;
        case 'session.revoked':
          access.invalidateLookups();
          connections
            .listByUser(signal.userId)
            .filter(({session}) => session.tokenHash === signal.tokenHash)
            .forEach(({socket}) => socket.close(CLOSE_CODE_SESSION_REVOKED));
          break;
        case 'user.access_changed':
          access.invalidateLookups();
          connections
            .listByUser(signal.userId)
            .forEach(({socket}) => socket.close(CLOSE_CODE_RECONNECT));
          break;
        case 'user.updated':
          connections
            .listByUser(signal.userId)
            .forEach(connection =>
              sendMessage(connection, {type: 'user.updated', topic: signal.topic}),
            );
          break;
      }
    },
    onResume() {
      ringChannels.broadcastAllStoredEvents();
      access.invalidateLookups();
      void access.recheckConnections(connections.listAll());
    },
  };
}
