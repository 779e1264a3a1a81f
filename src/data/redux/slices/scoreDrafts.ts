import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import type {RingState} from '@domain';
import {practiceRingsChanged} from './practice';
import {eventsApplied, ringRemoved, ringResynchronized, snapshotReceived} from './rings';
import {isUserSignOut} from './session';

export const MAX_SCORE_DRAFT_COUNT = 50;

export interface ScoreDraftId {
  ringId: string;
  /** Identifies the competitor, the round and the tiebreak group. */
  targetKey: string;
}

/** A half-typed score. Stored on the phone: a change to this shape needs a migration. */
export interface ScoreDraft extends ScoreDraftId {
  /** One per judge, as typed. */
  texts: string[];
  activeIndex: number | null;
}

export interface ScoreDraftsState {
  /** From the least to the most recently changed. */
  drafts: ScoreDraft[];
}

const initialState: ScoreDraftsState = {drafts: []};

function hasSameId(left: ScoreDraftId, right: ScoreDraftId): boolean {
  return left.ringId === right.ringId && left.targetKey === right.targetKey;
}

/** Leaves `state` identical when no draft matches, so that it is not written to storage again. */
function removeDrafts(state: ScoreDraftsState, isMatch: (draft: ScoreDraft) => boolean): void {
  if (state.drafts.some(isMatch)) {
    state.drafts = state.drafts.filter(draft => !isMatch(draft));
  }
}

function removeDraftsIfClosed(state: ScoreDraftsState, {ring}: Pick<RingState, 'ring'>): void {
  if (ring.status === 'closed') {
    removeDrafts(state, ({ringId}) => ringId === ring.id);
  }
}

export const scoreDraftsSlice = createSlice({
  name: 'scoreDrafts',
  initialState,
  reducers: {
    scoreDraftChanged(state, {payload}: PayloadAction<ScoreDraft>) {
      const otherDrafts = state.drafts.filter(draft => !hasSameId(draft, payload));
      state.drafts = [...otherDrafts, payload].slice(-MAX_SCORE_DRAFT_COUNT);
    },
    scoreDraftCleared(state, {payload}: PayloadAction<ScoreDraftId>) {
      removeDrafts(state, draft => hasSameId(draft, payload));
    },
    ringScoreDraftsCleared(state, {payload}: PayloadAction<string>) {
      removeDrafts(state, ({ringId}) => ringId === payload);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(ringRemoved, (state, {payload}) =>
        removeDrafts(state, ({ringId}) => ringId === payload),
      )
      .addCase(eventsApplied, (state, {payload}) => removeDraftsIfClosed(state, payload.view))
      .addCase(practiceRingsChanged, (state, {payload}) =>
        Object.values(payload).forEach(view => removeDraftsIfClosed(state, view)),
      )
      .addMatcher(isUserSignOut, () => initialState)
      .addMatcher(isAnyOf(snapshotReceived, ringResynchronized), (state, {payload}) =>
        removeDraftsIfClosed(state, payload),
      ),
});

export const {scoreDraftChanged, scoreDraftCleared, ringScoreDraftsCleared} =
  scoreDraftsSlice.actions;

export function selectScoreDraft(
  {scoreDrafts}: {scoreDrafts: ScoreDraftsState},
  id: ScoreDraftId,
): ScoreDraft | undefined {
  return scoreDrafts.drafts.find(draft => hasSameId(draft, id));
}
