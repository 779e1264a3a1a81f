import {createSelector} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {getPlanStatus, type PlanStatus} from '@domain';
import {getCreatedRingId, projectRings} from './projection';
import type {RootState} from './reducer';
import {isPrivateAction, type QueuedCommand} from './slices/queue';
import type {RingView} from './slices/rings';

const PRACTICE_AUTHOR_ID = 'practice';

export function selectUserId(state: RootState): string | undefined {
  return state.session.user?.id;
}

export function selectPlanStatus(state: RootState): PlanStatus {
  return getPlanStatus(state.session.user?.premiumUntil ?? null, new Date());
}

export function selectIsOffline({connection}: RootState): boolean {
  return connection.socketStatus === 'closed' || connection.isQueueStalled;
}

export function selectIsPracticeRing(state: RootState, ringId: string): boolean {
  return ringId in state.practice.rings;
}

/** The `authorId` of this user's entries in the ring. Practice has the same author before and after sign-in. */
export function selectAuthorId(state: RootState, ringId: string): string {
  return (!selectIsPracticeRing(state, ringId) && selectUserId(state)) || PRACTICE_AUTHOR_ID;
}

/** Everything of the signed-in user that the server has not accepted, oldest first. */
export const selectOwnCommands = createSelector(
  [(state: RootState) => state.queue.commands, selectUserId],
  (commands, userId) => commands.filter(command => command.userId === userId),
);

export const selectRefusedCommands = createSelector([selectOwnCommands], commands =>
  commands.filter(({refusalCode}) => refusalCode !== null),
);

/** The rings that the server lets this user score. */
const selectScoredRingIds = createSelector(
  [(state: RootState) => state.rings.confirmed],
  confirmed => Object.keys(confirmed).filter(id => confirmed[id]?.role === 'scorer'),
  {memoizeOptions: {resultEqualityCheck: shallowEqual}},
);

/**
 * The commands to send, in order. A refusal blocks only what depends on it: the close of its
 * ring, and everything in a ring that it would have created, unless the user has joined that
 * ring since. No placement depends on a mark or a note.
 */
export const selectPendingCommands = createSelector(
  [selectOwnCommands, selectScoredRingIds],
  (commands, scoredRingIds) => {
    const refusedRingIds = new Set(
      commands
        .filter(({refusalCode, action}) => refusalCode !== null && !isPrivateAction(action))
        .map(({ringId}) => ringId),
    );
    const missingRingIds = new Set<string | undefined>();
    return commands.filter(command => {
      const isBlocked =
        command.refusalCode !== null ||
        (missingRingIds.has(command.ringId) && !scoredRingIds.includes(command.ringId)) ||
        (command.action.type === 'closeRing' && refusedRingIds.has(command.ringId));
      if (isBlocked) {
        missingRingIds.add(getCreatedRingId(command));
      }
      return !isBlocked;
    });
  },
);

export const selectPendingRingCommands = createSelector(
  [selectPendingCommands, (_state: RootState, ringId: string) => ringId],
  (commands, ringId): QueuedCommand[] => commands.filter(command => command.ringId === ringId),
);

/** The real rings on this phone: the confirmed state with the pending commands applied. */
export const selectRingViews = createSelector(
  [
    (state: RootState) => state.rings.confirmed,
    selectPendingCommands,
    (state: RootState) => selectPlanStatus(state) !== 'premium',
  ],
  projectRings,
  // With nothing pending the result is the first input, which the development check would report.
  {devModeChecks: {identityFunctionCheck: 'never'}},
);

export function selectRingView(state: RootState, ringId: string): RingView | undefined {
  return state.practice.rings[ringId] ?? selectRingViews(state)[ringId];
}

/** The rings that only a queued command has created so far. */
const selectUnsentRingIds = createSelector(
  [selectOwnCommands, (state: RootState) => state.rings.confirmed],
  (commands, confirmed) =>
    commands.flatMap(command => getCreatedRingId(command) ?? []).filter(id => !(id in confirmed)),
  {memoizeOptions: {resultEqualityCheck: shallowEqual}},
);

/** The rings that screens show and the server knows. */
export const selectSocketRingIds = createSelector(
  [
    (state: RootState) => state.connection.subscriberCounts,
    (state: RootState) => state.practice.rings,
    selectUnsentRingIds,
  ],
  (subscriberCounts, practiceRings, unsentRingIds) => {
    return Object.keys(subscriberCounts).filter(
      id => subscriberCounts[id] !== 0 && !(id in practiceRings) && !unsentRingIds.includes(id),
    );
  },
);
