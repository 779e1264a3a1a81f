import type {Dependencies} from '../../dependencies.ts';
import {
  checkRingDeletion,
  summarizeRing,
  type RingEvent,
  type RingSummary,
} from '../../domain/index.ts';
import type {ResponseBody, Schemas} from '../../http/api.ts';
import {createRefusalProblem} from '../../problem.ts';
import {
  checkReadAccess,
  loadRingState,
  loadSnapshot,
  lockReadableRing,
  redactRing,
  requireReadAccess,
  requireScorer,
} from './access.ts';

const FOLLOWED_RING_COUNT = 100;
const MAX_REPLAY_EVENT_COUNT = 300;

export interface RingUpdate {
  message: Schemas['ServerMessage'];
  /** The sequence number that the client has after applying `message`. */
  sequenceNumber: number;
}

export class RingService {
  constructor(private readonly dependencies: Dependencies) {}

  getRing(userId: string, ringId: string): Promise<Schemas['RingSnapshot']> {
    return loadSnapshot(this.dependencies.database.stores, ringId, userId);
  }

  /** Returns the events after `lastSequenceNumber`, or a snapshot when they cannot be replayed. */
  async getRingUpdate(
    userId: string,
    ringId: string,
    lastSequenceNumber?: number,
  ): Promise<RingUpdate> {
    if (lastSequenceNumber !== undefined) {
      const events = await this.listMissedEvents(userId, ringId, lastSequenceNumber);
      if (events) {
        return {
          message: {type: 'ring.events', ringId, events},
          sequenceNumber: lastSequenceNumber + events.length,
        };
      }
    }
    const snapshot = await this.getRing(userId, ringId);
    return {
      message: {type: 'ring.snapshot', ringId, snapshot},
      sequenceNumber: snapshot.sequenceNumber,
    };
  }

  async listRings(userId: string, date?: string): Promise<{rings: RingSummary[]}> {
    const {rings, memberships} = this.dependencies.database.stores;
    const overviews = await (date === undefined
      ? rings.listFollowed(userId, FOLLOWED_RING_COUNT)
      : rings.listByDate(userId, date));
    const userMemberships = await memberships.listByUser(
      userId,
      overviews.map(({ring}) => ring.id),
    );
    const membershipsByRingId = new Map(
      userMemberships.map(membership => [membership.ringId, membership]),
    );
    return {
      rings: overviews.map(overview => {
        const membership = membershipsByRingId.get(overview.ring.id);
        return summarizeRing(
          {...overview, ring: redactRing(overview.ring, membership?.hasJoinCode ?? false)},
          membership?.role ?? null,
        );
      }),
    };
  }

  async listAuthors(userId: string, ringId: string): Promise<ResponseBody<'listAuthors'>> {
    const {stores} = this.dependencies.database;
    await requireReadAccess(stores, ringId, userId);
    const {entries, bouts} = await loadRingState(stores, ringId);
    const authorIds = new Set([...entries, ...bouts].map(result => result.authorId));
    return {authors: await stores.users.listDisplayNames([...authorIds])};
  }

  deleteRing(userId: string, ringId: string): Promise<void> {
    return this.dependencies.database.transact(async stores => {
      await lockReadableRing(stores, ringId, userId);
      const refusal = checkRingDeletion(await loadRingState(stores, ringId), userId);
      if (refusal) {
        throw createRefusalProblem(refusal.refusal);
      }
      await stores.rings.delete(ringId);
      await stores.signals.publish({type: 'ring.deleted', ringId});
    });
  }

  async publishBoutPoints(
    userId: string,
    ringId: string,
    bout?: Schemas['LiveBout'],
  ): Promise<void> {
    const {stores} = this.dependencies.database;
    requireScorer(await requireReadAccess(stores, ringId, userId));
    await stores.signals.publish({type: 'bout.points', ringId, authorId: userId, bout});
  }

  /** Returns undefined when the client is ahead, too far behind, or has missed pruned events. */
  private async listMissedEvents(
    userId: string,
    ringId: string,
    lastSequenceNumber: number,
  ): Promise<RingEvent[] | undefined> {
    const {stores} = this.dependencies.database;
    const {sequenceNumber, eventBatches} = checkReadAccess(
      await stores.memberships.findReplay(
        ringId,
        userId,
        lastSequenceNumber,
        MAX_REPLAY_EVENT_COUNT,
      ),
    );
    const missedCount = sequenceNumber - lastSequenceNumber;
    if (missedCount === 0) {
      return [];
    }
    if (missedCount < 0 || missedCount > MAX_REPLAY_EVENT_COUNT) {
      return undefined;
    }
    const events = eventBatches.flat().filter(event => event.sequenceNumber > lastSequenceNumber);
    const isComplete =
      events.length >= missedCount &&
      events.at(-1)?.sequenceNumber === lastSequenceNumber + events.length;
    return isComplete ? events : undefined;
  }
}
