import {randomInt} from 'node:crypto';
import {v5 as deriveUuid} from 'uuid';
import type {Stores} from '../../database/stores.ts';
import type {Dependencies} from '../../dependencies.ts';
import {
  createNextRingDraft,
  createRingState,
  JOIN_CODE_ALPHABET,
  JOIN_CODE_LENGTH,
  type NextEventChoice,
  type RingAction,
  type RingDraft,
  type RingState,
  type Tournament,
} from '../../domain/index.ts';
import type {RequestBody, Schemas} from '../../http/api.ts';
import {createRefusalProblem, Problem, throwIfRefused} from '../../problem.ts';
import type {RingChannels} from '../../realtime/ringChannels.ts';
import {lockUser} from '../users/service.ts';
import {loadRingState, loadSnapshot, lockReadableRing, requireScorer} from './access.ts';
import type {CommandOrigin, RingCommandService} from './commandService.ts';
import {saveMember} from './membershipService.ts';
import type {RingObserver} from './observer.ts';

function generateJoinCode(): string {
  return Array.from(
    {length: JOIN_CODE_LENGTH},
    () => JOIN_CODE_ALPHABET[randomInt(JOIN_CODE_ALPHABET.length)],
  ).join('');
}

/** Inserts the ring under a free join code. Returns the existing ring's state, locked, when its id is taken. */
async function insertRing(stores: Stores, state: RingState): Promise<RingState | undefined> {
  while (
    !(await stores.rings.insert({...state, ring: {...state.ring, joinCode: generateJoinCode()}}))
  ) {
    await stores.rings.lock(state.ring.id);
    const existingState = await stores.rings.findState(state.ring.id);
    if (existingState) {
      return existingState;
    }
  }
  return undefined;
}

async function ensureTournament(
  stores: Stores,
  tournament: Tournament,
  userId: string,
): Promise<void> {
  if (await stores.tournaments.insert(tournament, userId)) {
    await stores.tournaments.addMember(tournament.id, userId);
  } else if (!(await stores.tournaments.hasMember(tournament.id, userId))) {
    throw new Problem(
      403,
      'not_tournament_member',
      'Only members of the tournament can add a ring to it.',
    );
  }
}

export class RingCreationService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly ringCommands: RingCommandService,
    private readonly ringChannels: RingChannels,
    private readonly observers: RingObserver[],
  ) {}

  createRing(
    userId: string,
    {switchRing, ...draft}: RequestBody<'createRing'>,
  ): Promise<Schemas['RingSnapshot']> {
    return this.dependencies.database.transact(async stores => {
      const user = await lockUser(stores, userId);
      const state = this.createState(draft, userId);
      await ensureTournament(stores, state.ring.tournament, userId);
      const existingState = await insertRing(stores, state);
      if (!existingState) {
        await saveMember(stores, state.ring, user, {
          role: 'scorer',
          hasJoinCode: true,
          switchRing,
          now: this.dependencies.getNow(),
        });
      } else if (existingState.ring.createdBy !== userId) {
        throw createRefusalProblem('duplicate_id');
      }
      return loadSnapshot(stores, draft.id, userId);
    });
  }

  /**
   * The event type of the group's first ring is accepted, and makes a second ring
   * of that type. The phone has already addressed its queued scores to the derived ring id, so a
   * refusal or a redirect to the first ring would leave them undeliverable.
   */
  async startNextEvent(
    origin: CommandOrigin,
    choice: NextEventChoice,
  ): Promise<Schemas['RingSnapshot']> {
    const {ringId, authorId} = origin;
    const snapshot = await this.dependencies.database.transact(async stores => {
      const user = await lockUser(stores, authorId);
      const access = await lockReadableRing(stores, ringId, authorId);
      const sourceState = await loadRingState(stores, ringId);
      const draft = createNextRingDraft(sourceState, choice, deriveUuid);
      const linkAction: RingAction = {
        type: 'linkNextRing',
        nextRingId: draft.id,
        eventType: draft.eventType,
      };

      if (!(await this.ringCommands.findEarlierEvents(stores, origin, linkAction))) {
        requireScorer(access);
        const now = this.dependencies.getNow();
        const nextState = await this.ensureNextRing(stores, draft, origin);
        await stores.memberships.copyAsWatchers(ringId, draft.id, now.toISOString());
        await saveMember(stores, nextState.ring, user, {
          role: 'scorer',
          hasJoinCode: true,
          switchRing: true,
          now,
        });
        await this.ringCommands.applyCommand(stores, sourceState, origin, linkAction);
        for (const observer of this.observers) {
          await observer.onNextEvent?.(stores, sourceState, nextState);
        }
      }
      return loadSnapshot(stores, draft.id, authorId);
    });
    this.ringChannels.broadcastStoredEvents(ringId);
    this.ringChannels.broadcastStoredEvents(snapshot.ring.id);
    return snapshot;
  }

  /** When the ring already exists, adds the competitors of `draft` that it lacks. */
  private async ensureNextRing(
    stores: Stores,
    draft: RingDraft,
    origin: CommandOrigin,
  ): Promise<RingState> {
    const newState = this.createState(draft, origin.authorId);
    const existingState = await insertRing(stores, newState);
    if (!existingState) {
      return newState;
    }
    if (existingState.ring.firstRingId !== draft.firstRingId || draft.id === origin.ringId) {
      throw createRefusalProblem('duplicate_id');
    }
    const competitors = draft.competitors.filter(({originId}) =>
      existingState.competitors.every(existing => existing.originId !== originId),
    );
    if (competitors.length === 0 || existingState.ring.status === 'closed') {
      return existingState;
    }
    const mergeOrigin = {...origin, ringId: draft.id, commandId: `${origin.commandId}.competitors`};
    const {state} = await this.ringCommands.applyCommand(stores, existingState, mergeOrigin, {
      type: 'addCompetitors',
      competitors,
    });
    return state;
  }

  private createState(draft: RingDraft, authorId: string): RingState {
    return throwIfRefused(
      createRingState(draft, {authorId, issuedAt: this.dependencies.getNow().toISOString()}),
    );
  }
}
