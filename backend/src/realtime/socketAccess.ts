import type {Dependencies} from '../dependencies.ts';
import type {Session} from '../features/auth/store.ts';
import {canReadRing} from '../features/rings/access.ts';
import type {Schemas} from '../http/api.ts';
import type {Services} from '../services.ts';
import {
  CLOSE_CODE_RECONNECT,
  CLOSE_CODE_SESSION_REVOKED,
  sendMessage,
  type Connection,
} from './connection.ts';

/** A record, so that the compiler requires every topic. */
const USER_TOPICS: {[Topic in Schemas['UserTopic']]: Topic} = {
  user: 'user',
  rings: 'rings',
  athletes: 'athletes',
  opponents: 'opponents',
  links: 'links',
  notifications: 'notifications',
  clips: 'clips',
};

/** Covers the two cases in which a socket can miss a revocation: its handshake, and a signal outage. */
export class SocketAccess {
  private invalidationCount = 0;

  constructor(
    private readonly dependencies: Pick<Dependencies, 'database' | 'logger'>,
    private readonly services: Pick<Services, 'auth' | 'ringChannels'>,
  ) {}

  /** A revocation closes only registered sockets, so the lookups in progress must run again. */
  invalidateLookups(): void {
    this.invalidationCount += 1;
  }

  /** The caller must register the socket before it awaits any I/O. */
  async findSession(token: string): Promise<Session | undefined> {
    const initialCount = this.invalidationCount;
    const session = await this.services.auth.findSession(token);
    return initialCount === this.invalidationCount ? session : this.findSession(token);
  }

  /** Compensates for missed signals, one connection at a time so that scores are not delayed. */
  async recheckConnections(connections: Connection[]): Promise<void> {
    for (const connection of connections) {
      try {
        if (connection.socket.readyState === connection.socket.OPEN) {
          await this.recheckConnection(connection);
        }
      } catch (error) {
        this.dependencies.logger.warn({error}, 'Rechecking a socket failed');
        connection.socket.close(CLOSE_CODE_RECONNECT);
      }
    }
  }

  private async recheckConnection(connection: Connection): Promise<void> {
    const {stores} = this.dependencies.database;
    const {tokenHash, userId} = connection.session;
    if (!(await stores.auth.findSession(tokenHash))) {
      connection.socket.close(CLOSE_CODE_SESSION_REVOKED);
      return;
    }
    for (const ringId of [...connection.ringIds]) {
      if (!canReadRing(await stores.memberships.findAccess(ringId, userId))) {
        this.services.ringChannels.evictConnection(connection, ringId);
      }
    }
    for (const topic of Object.values(USER_TOPICS)) {
      sendMessage(connection, {type: 'user.updated', topic});
    }
  }
}
