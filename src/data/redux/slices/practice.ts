import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {RingView} from './rings';
import {isUserSignOut} from './session';

export interface PracticeState {
  /** Never queued or sent. */
  rings: Record<string, RingView>;
}

const initialState: PracticeState = {rings: {}};

export const practiceSlice = createSlice({
  name: 'practice',
  initialState,
  reducers: {
    practiceRingsChanged(state, {payload}: PayloadAction<Record<string, RingView>>) {
      state.rings = payload;
    },
  },
  // A user may have typed real names into a practice ring.
  extraReducers: builder => builder.addMatcher(isUserSignOut, () => initialState),
});

export const {practiceRingsChanged} = practiceSlice.actions;
