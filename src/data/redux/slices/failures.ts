import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export interface FailuresState {
  /** The storage keys whose latest value is not written yet, because a write failed. */
  unwrittenKeys: string[];
  /** The command at the head of the queue when the queue's saga last threw. */
  failedCommandId: string | undefined;
}

const initialState: FailuresState = {unwrittenKeys: [], failedCommandId: undefined};

export const failuresSlice = createSlice({
  name: 'failures',
  initialState,
  reducers: {
    writeFailed(state, {payload: key}: PayloadAction<string>) {
      state.unwrittenKeys.push(key);
    },
    writeRecovered(state, {payload: key}: PayloadAction<string>) {
      state.unwrittenKeys = state.unwrittenKeys.filter(unwrittenKey => unwrittenKey !== key);
    },
    commandQueueFailed(state, {payload: commandId}: PayloadAction<string | undefined>) {
      state.failedCommandId = commandId;
    },
  },
});

export const {writeFailed, writeRecovered, commandQueueFailed} = failuresSlice.actions;
