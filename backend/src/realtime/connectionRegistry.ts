import type {Connection} from './connection.ts';

const HEARTBEAT_INTERVAL_MS = 30_000;
/** Each tick pings one slot, so that the pings of many sockets never delay a score. */
const HEARTBEAT_SLOT_COUNT = 300;

/** The open connections of this process. It closes those that miss a heartbeat. */
export class ConnectionRegistry {
  private readonly connectionsByUserId = new Map<string, Connection[]>();
  private readonly slots = Array.from({length: HEARTBEAT_SLOT_COUNT}, () => new Set<Connection>());
  private readonly heartbeatTimer = setInterval(
    () => this.pingNextSlot(),
    HEARTBEAT_INTERVAL_MS / HEARTBEAT_SLOT_COUNT,
  );
  private slotIndex = 0;

  /** Returns the function that removes the connection. */
  add(connection: Connection): () => void {
    const {userId} = connection.session;
    const slot = this.slots[Math.floor(Math.random() * HEARTBEAT_SLOT_COUNT)];
    slot?.add(connection);
    this.connectionsByUserId.set(userId, [...this.listByUser(userId), connection]);
    return () => {
      slot?.delete(connection);
      const remainingConnections = this.listByUser(userId).filter(other => other !== connection);
      if (remainingConnections.length > 0) {
        this.connectionsByUserId.set(userId, remainingConnections);
      } else {
        this.connectionsByUserId.delete(userId);
      }
    };
  }

  listByUser(userId: string): Connection[] {
    return this.connectionsByUserId.get(userId) ?? [];
  }

  listAll(): Connection[] {
    return [...this.connectionsByUserId.values()].flat();
  }

  stop(): void {
    clearInterval(this.heartbeatTimer);
  }

  private pingNextSlot(): void {
    this.slotIndex = (this.slotIndex + 1) % HEARTBEAT_SLOT_COUNT;
    for (const connection of this.slots[this.slotIndex] ?? []) {
      if (connection.isAlive) {
        connection.isAlive = false;
        connection.socket.ping();
      } else {
        connection.socket.terminate();
      }
    }
  }
}
