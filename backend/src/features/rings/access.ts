import type {Stores} from '../../database/stores.ts';
import type {Ring, RingState} from '../../domain/index.ts';
import type {Schemas} from '../../http/api.ts';
import {Problem} from '../../problem.ts';
import type {RingAccess} from './membershipStore.ts';

const APPLIED_COMMAND_ID_COUNT = 100;

/** One response for a missing ring and for a forbidden one, so that it does not reveal which ids exist. */
export function createRingNotFoundProblem(): Problem {
  return new Problem(
    404,
    'ring_not_found',
    'The ring does not exist or the caller has no access to it.',
  );
}

export function canReadRing(access: RingAccess | undefined): boolean {
  return access !== undefined && (access.isTournamentMember || access.hasLinkedAthlete);
}

export function checkReadAccess<Access extends RingAccess>(access: Access | undefined): Access {
  if (!access || !canReadRing(access)) {
    throw createRingNotFoundProblem();
  }
  return access;
}

export async function requireReadAccess(
  stores: Stores,
  ringId: string,
  userId: string,
): Promise<RingAccess> {
  return checkReadAccess(await stores.memberships.findAccess(ringId, userId));
}

/** `requireReadAccess`, which also locks the ring until the transaction ends. */
export async function lockReadableRing(
  stores: Stores,
  ringId: string,
  userId: string,
): Promise<RingAccess> {
  return checkReadAccess(await stores.memberships.lockAccess(ringId, userId));
}

export function requireScorer({role}: RingAccess): void {
  if (role !== 'scorer') {
    throw new Problem(403, 'not_scorer', 'Only a scorer of the ring can change it.');
  }
}

/** Checks no access. */
export async function loadRingState(stores: Stores, ringId: string): Promise<RingState> {
  const state = await stores.rings.findState(ringId);
  if (!state) {
    throw createRingNotFoundProblem();
  }
  return state;
}

export function redactRing(ring: Ring, hasJoinCode: boolean): Ring {
  return hasJoinCode ? ring : {...ring, joinCode: null};
}

export async function loadSnapshot(
  stores: Stores,
  ringId: string,
  userId: string,
): Promise<Schemas['RingSnapshot']> {
  const {role, hasJoinCode} = await requireReadAccess(stores, ringId, userId);
  const state = await loadRingState(stores, ringId);
  const appliedCommandIds = hasJoinCode
    ? await stores.commands.listCommandIds(
        ringId,
        userId,
        state.sequenceNumber,
        APPLIED_COMMAND_ID_COUNT,
      )
    : [];
  return {...state, ring: redactRing(state.ring, hasJoinCode), role, appliedCommandIds};
}
