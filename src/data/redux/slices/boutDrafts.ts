import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Pairing} from '@domain';
import {isUserSignOut} from './session';

export interface PointAward {
  competitorId: string;
  points: number;
}

/** A bout that this phone is counting. Only its result becomes a command. */
export interface BoutDraft {
  pairing: Pairing;
  /** Oldest first. */
  awards: PointAward[];
}

export interface BoutDraftsState {
  byRingId: Record<string, BoutDraft>;
}

const initialState: BoutDraftsState = {byRingId: {}};

export const boutDraftsSlice = createSlice({
  name: 'boutDrafts',
  initialState,
  reducers: {
    boutDraftSet(state, {payload}: PayloadAction<{ringId: string; draft: BoutDraft}>) {
      state.byRingId[payload.ringId] = payload.draft;
    },
    pointsAwarded(state, {payload}: PayloadAction<{ringId: string; award: PointAward}>) {
      state.byRingId[payload.ringId]?.awards.push(payload.award);
    },
    lastAwardUndone(state, {payload: ringId}: PayloadAction<string>) {
      state.byRingId[ringId]?.awards.pop();
    },
    boutDraftCleared(state, {payload: ringId}: PayloadAction<string>) {
      delete state.byRingId[ringId];
    },
  },
  extraReducers: builder => builder.addMatcher(isUserSignOut, () => initialState),
});

export const {boutDraftSet, pointsAwarded, lastAwardUndone, boutDraftCleared} =
  boutDraftsSlice.actions;
