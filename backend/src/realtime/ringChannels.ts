import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import type {Dependencies} from '../dependencies.ts';
import type {RingEvent} from '../domain/index.ts';
import type {Schemas} from '../http/api.ts';
import {encodeMessage, sendFrame, sendMessage, type Connection} from './connection.ts';

const READ_RETRY_DELAY_MS = 500;

interface Channel {
  /** Each subscriber, with the sequence number that it had when it subscribed. */
  subscribers: Map<Connection, number>;
  /** The last event that was broadcast. */
  sequenceNumber: number;
  isReading: boolean;
  hasUnreadEvents: boolean;
}

/** Delivers each ring's events, in order and once, to the subscribers in this process. */
export class RingChannels {
  /** Marks this process's signals, whose events it has already broadcast. */
  readonly publisherId = randomUUID();
  private readonly channels = new Map<string, Channel>();

  constructor(private readonly dependencies: Pick<Dependencies, 'database' | 'logger'>) {}

  /** Returns false when events after `sequenceNumber` were already broadcast: the caller must send those first. */
  subscribe(connection: Connection, ringId: string, sequenceNumber: number): boolean {
    let channel = this.channels.get(ringId);
    if (!channel) {
      channel = {subscribers: new Map(), sequenceNumber, isReading: false, hasUnreadEvents: false};
      this.channels.set(ringId, channel);
      // A command may have committed since the caller read `sequenceNumber`.
      this.broadcastStoredEvents(ringId);
    }
    if (channel.sequenceNumber > sequenceNumber) {
      return false;
    }
    channel.subscribers.set(connection, sequenceNumber);
    connection.ringIds.add(ringId);
    return true;
  }

  unsubscribe(connection: Connection, ringId: string): void {
    const channel = this.channels.get(ringId);
    connection.ringIds.delete(ringId);
    channel?.subscribers.delete(connection);
    if (channel?.subscribers.size === 0) {
      this.channels.delete(ringId);
    }
  }

  /** Unsubscribes a connection whose ring is deleted or no longer readable, and sends it `ring_not_found`. */
  evictConnection(connection: Connection, ringId: string): void {
    this.unsubscribe(connection, ringId);
    sendMessage(connection, {type: 'error', code: 'ring_not_found', ringId});
  }

  /** Broadcasts the committed events of one command, after any earlier ones. */
  publishEvents(ringId: string, events: RingEvent[]): void {
    const channel = this.channels.get(ringId);
    const firstSequenceNumber = events[0]?.sequenceNumber ?? 0;
    if (!channel || firstSequenceNumber <= channel.sequenceNumber) {
      return;
    }
    if (firstSequenceNumber > channel.sequenceNumber + 1) {
      this.broadcastStoredEvents(ringId);
      return;
    }
    channel.sequenceNumber += events.length;
    const frame = encodeMessage({type: 'ring.events', ringId, events});
    for (const [connection, subscribedSequenceNumber] of channel.subscribers) {
      if (firstSequenceNumber > subscribedSequenceNumber) {
        sendFrame(connection, frame);
      }
    }
  }

  broadcast(ringId: string, message: Schemas['ServerMessage']): void {
    const frame = encodeMessage(message);
    this.channels
      .get(ringId)
      ?.subscribers.forEach((_sequenceNumber, connection) => sendFrame(connection, frame));
  }

  closeChannel(ringId: string): void {
    this.channels
      .get(ringId)
      ?.subscribers.forEach((_sequenceNumber, connection) =>
        this.evictConnection(connection, ringId),
      );
  }

  /** Reads and broadcasts the stored events that the channel has not broadcast yet. */
  broadcastStoredEvents(ringId: string): void {
    const channel = this.channels.get(ringId);
    if (channel) {
      channel.hasUnreadEvents = true;
      if (!channel.isReading) {
        void this.readUnreadEvents(ringId, channel);
      }
    }
  }

  broadcastAllStoredEvents(): void {
    this.channels.forEach((_channel, ringId) => this.broadcastStoredEvents(ringId));
  }

  private async readUnreadEvents(ringId: string, channel: Channel): Promise<void> {
    const {database, logger} = this.dependencies;
    channel.isReading = true;
    while (channel.hasUnreadEvents && channel === this.channels.get(ringId)) {
      channel.hasUnreadEvents = false;
      try {
        const eventBatches = await database.stores.commands.listEventsAfter(
          ringId,
          channel.sequenceNumber,
        );
        eventBatches.forEach(events => this.publishEvents(ringId, events));
      } catch (error) {
        logger.warn({error, ringId}, 'Reading ring events failed');
        channel.hasUnreadEvents = true;
        await sleep(READ_RETRY_DELAY_MS);
      }
    }
    channel.isReading = false;
  }
}
