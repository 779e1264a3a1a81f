import {sendMessage} from './connection.ts';
import type {ConnectionRegistry} from './connectionRegistry.ts';
import type {RingChannels} from './ringChannels.ts';
import type {SignalListener} from './signals.ts';

export const CLOSE_CODE_RECONNECT = 1012;
const CLOSE_CODE_SESSION_REVOKED = 4401;

export function createSignalHandler(
  ringChannels: RingChannels,
  connections: ConnectionRegistry,
): SignalListener {
  return {
    onSignal(signal) {
      switch (signal.type) {
        case 'ring.changed':
          if (signal.publisherId !== ringChannels.publisherId) {
            ringChannels.catchUp(signal.ringId);
          }
          break;
        case 'ring.deleted':
          ringChannels.closeChannel(signal.ringId);
          break;
        case 'bout.points':
          ringChannels.broadcast(signal.ringId, signal);
          break;
        case 'session.revoked':
          connections
            .listByUser(signal.userId)
            .filter(({session}) => session.tokenHash === signal.tokenHash)
            .forEach(({socket}) => socket.close(CLOSE_CODE_SESSION_REVOKED));
          break;
        case 'user.access_changed':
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
    // A missed signal may have been a revocation, so every phone reconnects and is checked again.
    onResume() {
      connections.listAll().forEach(({socket}) => socket.close(CLOSE_CODE_RECONNECT));
    },
  };
}
