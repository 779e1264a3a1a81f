import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Schemas} from 'data/api/types';
import {isSessionEnd} from './session';

export interface ConnectionState {
  /** `connecting` lasts only until the first attempt ends, so that the indicator does not flash. */
  socketStatus: 'connecting' | 'open' | 'closed';
  /** True while the queue's last request got no answer. */
  isQueueStalled: boolean;
  /** How many mounted screens show each ring. */
  subscriberCounts: Record<string, number>;
  /** Running bouts by ring id, then by the id of the scorer who reports them. */
  liveBouts: Record<string, Record<string, {bout: Schemas['LiveBout']; receivedAtMs: number}>>;
}

const initialState: ConnectionState = {
  socketStatus: 'connecting',
  isQueueStalled: false,
  subscriberCounts: {},
  liveBouts: {},
};

/** The network changed or the user asked: try now instead of waiting for the backoff. */
export const retryRequested = createAction('connection/retryRequested');

/** Sends a scorer's running points if the socket is open. Without `bout`, the scorer has left the bout. */
export const boutPointsChanged = createAction<{ringId: string; bout?: Schemas['LiveBout']}>(
  'connection/boutPointsChanged',
);

export const appBackgrounded = createAction('connection/appBackgrounded');
export const appForegrounded = createAction('connection/appForegrounded');

export const userDataChanged = createAction<Schemas['UserTopic']>('connection/userDataChanged');

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    socketOpened(state) {
      state.socketStatus = 'open';
    },
    socketClosed(state, {payload}: PayloadAction<{isExpected: boolean}>) {
      state.socketStatus =
        payload.isExpected && state.socketStatus !== 'closed' ? 'connecting' : 'closed';
      state.liveBouts = {};
    },
    queueStallChanged(state, {payload}: PayloadAction<boolean>) {
      state.isQueueStalled = payload;
    },
    ringsSubscribed({subscriberCounts}, {payload: ringIds}: PayloadAction<string[]>) {
      ringIds.forEach(id => (subscriberCounts[id] = (subscriberCounts[id] ?? 0) + 1));
    },
    ringsUnsubscribed({subscriberCounts}, {payload: ringIds}: PayloadAction<string[]>) {
      ringIds.forEach(id => (subscriberCounts[id] = (subscriberCounts[id] ?? 1) - 1));
    },
    boutPointsReceived(
      state,
      {
        payload,
      }: PayloadAction<{
        ringId: string;
        authorId: string;
        bout?: Schemas['LiveBout'];
        receivedAtMs: number;
      }>,
    ) {
      const bouts = (state.liveBouts[payload.ringId] ??= {});
      if (payload.bout) {
        bouts[payload.authorId] = {bout: payload.bout, receivedAtMs: payload.receivedAtMs};
      } else {
        delete bouts[payload.authorId];
      }
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isSessionEnd, ({subscriberCounts}) => ({...initialState, subscriberCounts})),
});

export const {
  socketOpened,
  socketClosed,
  queueStallChanged,
  ringsSubscribed,
  ringsUnsubscribed,
  boutPointsReceived,
} = connectionSlice.actions;
