import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {isSessionEnd} from './session';

/** As many as the server lists at once. */
const MAX_DISPLAYED_IDS = 100;

export interface NotificationsState {
  /** The server sends a notification again when its acknowledgement was lost. */
  displayedIds: string[];
  /** Null until the system has answered. */
  hasPermission: boolean | null;
  /** Android reports a permission that was never requested as denied. */
  hasRequestedPermission: boolean;
}

const initialState: NotificationsState = {
  displayedIds: [],
  hasPermission: null,
  hasRequestedPermission: false,
};

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    notificationDisplayed(state, {payload: id}: PayloadAction<string>) {
      state.displayedIds = [...state.displayedIds, id].slice(-MAX_DISPLAYED_IDS);
    },
    permissionReceived(state, {payload}: PayloadAction<boolean>) {
      state.hasPermission = payload;
    },
    permissionRequested(state) {
      state.hasRequestedPermission = true;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isSessionEnd, state => {
      state.displayedIds = [];
    }),
});

export const {notificationDisplayed, permissionReceived, permissionRequested} =
  notificationsSlice.actions;
