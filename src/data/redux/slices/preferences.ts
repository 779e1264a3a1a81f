import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {ScoreNotation} from '@domain';

export type KeypadMode = 'typed' | ScoreNotation;

export interface PreferencesState {
  keypadMode: KeypadMode;
  isLargeText: boolean;
}

const initialState: PreferencesState = {keypadMode: 'typed', isLargeText: false};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, {payload}: PayloadAction<Partial<PreferencesState>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const {preferencesChanged} = preferencesSlice.actions;
