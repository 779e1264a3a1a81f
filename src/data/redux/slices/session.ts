import {
  createAction,
  createSlice,
  isAnyOf,
  type Action,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {User} from 'data/api/types';

export interface SessionState {
  /** `loading` until storage and the keychain have been read. */
  status: 'loading' | 'signedOut' | 'expired' | 'signedIn';
  /** Persisted, so that the app opens without a request. */
  user: User | null;
  /** Persisted only in the keychain. */
  token: string | null;
}

const initialState: SessionState = {status: 'loading', user: null, token: null};

/** The user left, or deleted the account. Unlike an expiry, this also discards their queued commands. */
export const signedOut = createAction<{userId: string | undefined}>('session/signedOut');

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, {payload}: PayloadAction<{token: string; user: User}>) => ({
      status: 'signedIn' as const,
      ...payload,
    }),
    sessionExpired: () => ({...initialState, status: 'expired' as const}),
    userReceived(state, {payload: user}: PayloadAction<User>) {
      if (state.user?.id === user.id) {
        state.user = user;
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(signedOut, () => ({...initialState, status: 'signedOut' as const})),
});

export const {signedIn, sessionExpired, userReceived} = sessionSlice.actions;

/** Every slice that holds a user's data resets on this. */
export const isSessionEnd = isAnyOf(signedOut, sessionExpired);

/** False for the `signedOut` of a start without a session, which must keep the practice rings and their drafts. */
export function isUserSignOut(action: Action): boolean {
  return signedOut.match(action) && action.payload.userId !== undefined;
}
