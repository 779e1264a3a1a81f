import type {Stores} from '../../database/stores.ts';
import type {Dependencies} from '../../dependencies.ts';
import {
  applyRingCommand,
  DAY_MS,
  type CommandOutcome,
  type RingAction,
  type RingEvent,
  type RingState,
} from '../../domain/index.ts';
import {hashText} from '../../hashing.ts';
import {Problem, throwIfRefused} from '../../problem.ts';
import type {RingChannels} from '../../realtime/ringChannels.ts';
import {loadRingState, lockReadableRing, requireScorer} from './access.ts';
import type {RingObserver} from './observer.ts';

const EVENT_RETENTION_MS = 30 * DAY_MS;
const PRUNE_BATCH_SIZE = 2000;

export interface CommandOrigin {
  ringId: string;
  authorId: string;
  /** The request's idempotency key. */
  commandId: string;
}

function hashAction(action: RingAction): string {
  return hashText(JSON.stringify(action));
}

export class RingCommandService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly ringChannels: RingChannels,
    private readonly observers: RingObserver[],
  ) {}

  async executeCommand(origin: CommandOrigin, action: RingAction): Promise<{events: RingEvent[]}> {
    const {ringId, authorId} = origin;
    const events = await this.runRingTransaction(ringId, async stores => {
      const access = await lockReadableRing(stores, ringId, authorId);
      const [earlierEvents, state] = await Promise.all([
        this.findEarlierEvents(stores, origin, action),
        loadRingState(stores, ringId),
      ]);
      // A repeat succeeds even if the author has become a watcher since.
      if (earlierEvents) {
        return earlierEvents;
      }
      requireScorer(access);
      const outcome = await this.applyCommand(stores, state, origin, action);
      return outcome.events;
    });
    this.ringChannels.publishEvents(ringId, events);
    return {events};
  }

  /** Returns undefined for a new command, and no events for a repeat of a pruned one. */
  async findEarlierEvents(
    stores: Stores,
    {ringId, authorId, commandId}: CommandOrigin,
    action: RingAction,
  ): Promise<RingEvent[] | undefined> {
    const command = await stores.commands.find(ringId, authorId, commandId);
    if (command && command.actionHash !== hashAction(action)) {
      throw new Problem(
        422,
        'idempotency_key_reused',
        'Idempotency-Key was already used for a different command.',
      );
    }
    return command && (command.events ?? []);
  }

  /** The caller holds the ring's lock, and after the commit has `ringChannels` deliver the events. */
  async applyCommand(
    stores: Stores,
    state: RingState,
    {ringId, authorId, commandId}: CommandOrigin,
    action: RingAction,
  ): Promise<CommandOutcome> {
    const issuedAt = this.dependencies.getNow().toISOString();
    const outcome = throwIfRefused(
      applyRingCommand(state, {...action, commandId, authorId, issuedAt}),
    );
    const {events} = outcome;
    await Promise.all([
      stores.rings.update(state, outcome.state),
      stores.commands.insert({
        ringId,
        authorId,
        commandId,
        events,
        lastSequenceNumber: outcome.state.sequenceNumber,
        actionHash: hashAction(action),
        createdAt: issuedAt,
      }),
      stores.signals.publish({
        type: 'ring.changed',
        ringId,
        publisherId: this.ringChannels.publisherId,
      }),
    ]);
    for (const observer of this.observers) {
      await observer.onEvents?.(stores, outcome.state, events);
    }
    return outcome;
  }

  async pruneEvents(): Promise<void> {
    const {database, getNow} = this.dependencies;
    const timestamp = new Date(getNow().getTime() - EVENT_RETENTION_MS).toISOString();
    let prunedCount: number;
    do {
      prunedCount = await database.stores.commands.pruneEventsBefore(timestamp, PRUNE_BATCH_SIZE);
    } while (prunedCount === PRUNE_BATCH_SIZE);
  }

  /** A transaction that fails with its connection may still have committed, so the ring's log is read again. */
  private async runRingTransaction<Result>(
    ringId: string,
    work: (stores: Stores) => Promise<Result>,
  ): Promise<Result> {
    try {
      return await this.dependencies.database.transact(work);
    } catch (error) {
      if (!(error instanceof Problem)) {
        this.ringChannels.broadcastStoredEvents(ringId);
      }
      throw error;
    }
  }
}
