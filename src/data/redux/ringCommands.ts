import {v4 as generateUuid, v5 as deriveUuid} from 'uuid';
import {isRefusal, type NextEventChoice, type Refusal, type RingDraft, type Role} from '@domain';
import type {NoteAction} from 'data/api/opponents';
import {selectRingMarks} from './markSelectors';
import {projectCommand} from './projection';
import {selectAuthorId, selectIsPracticeRing, selectRingView, selectRingViews} from './selectors';
import {practiceRingsChanged} from './slices/practice';
import {
  commandQueued,
  type QueuedAction,
  type QueuedCommand,
  type ScorerAction,
} from './slices/queue';
import type {AppThunk} from './store';

/** These thunks take effect on this phone at once, online or not. They return the engine's refusal, or the ring's id. */
export type Submission = {ringId: string} | Refusal;

function submitCommand(ringId: string, action: QueuedAction): AppThunk<Submission> {
  return (dispatch, getState) => {
    const state = getState();
    const view = selectRingView(state, ringId);
    const draft = action.type === 'createRing' ? action.draft : undefined;
    const isPractice = draft?.isPractice ?? selectIsPracticeRing(state, ringId);
    const actionText = JSON.stringify(action);
    const mentionedCompetitors = view?.competitors.filter(({id}) => actionText.includes(id)) ?? [];
    const command: QueuedCommand = {
      id: generateUuid(),
      userId: selectAuthorId(state, ringId),
      ringId,
      action,
      issuedAt: new Date().toISOString(),
      ringLabel: view?.ring.label ?? draft?.label ?? '',
      competitorNames: Object.fromEntries(mentionedCompetitors.map(({id, name}) => [id, name])),
      refusalCode: null,
    };

    const outcome = projectCommand(
      isPractice ? state.practice.rings : selectRingViews(state),
      command,
    );
    if (isRefusal(outcome)) {
      return outcome;
    }
    dispatch(isPractice ? practiceRingsChanged(outcome.views) : commandQueued(command));
    return {ringId: action.type === 'startNextEvent' ? action.nextRingId : ringId};
  };
}

export function submitRingAction(ringId: string, action: ScorerAction): AppThunk<Submission> {
  return submitCommand(ringId, action);
}

/** Switches a free user away from the ring they are scoring, so ask first. Set `isPractice` only for practice. */
export function createRing(draft: RingDraft): AppThunk<Submission> {
  return submitCommand(draft.id, {type: 'createRing', draft});
}

/** As `createRing`, becoming a scorer switches a free user. */
export function setRole(ringId: string, role: Role): AppThunk<Submission> {
  return submitCommand(ringId, {type: 'setRole', role});
}

/** Marks the competitor as the user's athlete. A null `athleteId` removes the mark. */
export function markAthlete(
  ringId: string,
  competitorId: string,
  athleteId: string | null,
): AppThunk<Submission> {
  return submitCommand(ringId, {type: 'markAthlete', competitorId, athleteId});
}

export function submitNoteAction(ringId: string, action: NoteAction): AppThunk<Submission> {
  return submitCommand(ringId, action);
}

/** The server copies marks only if it creates the next ring, and another scorer may get there first. */
function copyOwnMarks(sourceRingId: string, nextRingId: string): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const ownMarks = selectRingMarks(state, sourceRingId).filter(({isOwner}) => isOwner);
    for (const {competitorId, athleteId} of ownMarks) {
      const source = selectRingView(state, sourceRingId)?.competitors.find(
        ({id}) => id === competitorId,
      );
      const next = selectRingView(state, nextRingId)?.competitors.find(
        ({originId}) => originId === source?.originId,
      );
      if (next) {
        dispatch(markAthlete(nextRingId, next.id, athleteId));
      }
    }
  };
}

export function startNextEvent(
  ring: {id: string; firstRingId: string},
  choice: NextEventChoice,
): AppThunk<Submission> {
  return (dispatch, getState) => {
    const nextRingId = deriveUuid(choice.eventType, ring.firstRingId);
    const isNewRing = selectRingView(getState(), nextRingId) === undefined;
    const submission = dispatch(
      submitCommand(ring.id, {type: 'startNextEvent', choice, nextRingId}),
    );
    if (isNewRing && !isRefusal(submission)) {
      dispatch(copyOwnMarks(ring.id, nextRingId));
    }
    return submission;
  };
}
