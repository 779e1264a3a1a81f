import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {RingState, Role} from '@domain';
import type {RingSnapshot} from 'data/api/types';
import {isSessionEnd} from './session';

/** A ring as one user sees it. */
export interface RingView extends RingState {
  role: Role | null;
}

export function canScore({ring, role}: Pick<RingView, 'ring' | 'role'>): boolean {
  return role === 'scorer' && ring.status === 'open';
}

export interface RingsState {
  /** What the server has confirmed, in order from the least to the most recently updated. */
  confirmed: Record<string, RingView>;
  /** Rings that the server says are deleted or not open to this user. */
  unavailableIds: string[];
}

const initialState: RingsState = {confirmed: {}, unavailableIds: []};

function storeRing(state: RingsState, view: RingView): void {
  const ringId = view.ring.id;
  delete state.confirmed[ringId];
  state.confirmed[ringId] = view;
  if (state.unavailableIds.includes(ringId)) {
    state.unavailableIds = state.unavailableIds.filter(id => id !== ringId);
  }
}

export const ringsSlice = createSlice({
  name: 'rings',
  initialState,
  reducers: {
    /** From an HTTP response, which events on the socket may have overtaken. */
    snapshotReceived(
      state,
      {payload: {appliedCommandIds: _ids, ...view}}: PayloadAction<RingSnapshot>,
    ) {
      const current = state.confirmed[view.ring.id];
      if (current && current.sequenceNumber > view.sequenceNumber) {
        current.role = view.role;
        current.ring.joinCode = view.ring.joinCode;
      } else {
        storeRing(state, view);
      }
    },
    /** From the socket. It replaces even a later state, as after the server was restored from a backup. */
    ringResynchronized(
      state,
      {payload: {appliedCommandIds: _ids, ...view}}: PayloadAction<RingSnapshot>,
    ) {
      storeRing(state, view);
    },
    eventsApplied(state, {payload}: PayloadAction<{view: RingView; appliedCommandIds: string[]}>) {
      storeRing(state, payload.view);
    },
    rolesReceived(state, {payload}: PayloadAction<{ring: {id: string}; role: Role | null}[]>) {
      for (const {ring, role} of payload) {
        const view = state.confirmed[ring.id];
        if (view) {
          view.role = role;
        }
      }
    },
    ringRemoved(state, {payload: ringId}: PayloadAction<string>) {
      delete state.confirmed[ringId];
      state.unavailableIds.push(ringId);
    },
  },
  extraReducers: builder => builder.addMatcher(isSessionEnd, () => initialState),
});

export const {snapshotReceived, ringResynchronized, eventsApplied, rolesReceived, ringRemoved} =
  ringsSlice.actions;
