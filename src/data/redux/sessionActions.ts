import {KEY_PREFIX} from 'redux-persist';
import {sendRequest} from 'data/api/client';
import type {User} from 'data/api/types';
import {selectUserId} from './selectors';
import {signedIn, signedOut} from './slices/session';
import type {AppThunk} from './store';

export function startSession(session: {token: string; user: User}): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {storage, tokenStorage}) => {
    // After a failed write the previous user could still be stored, and their queue would get this token.
    await storage.removeItem(`${KEY_PREFIX}session`);
    await tokenStorage.save(session.token);
    dispatch(signedIn(session));
  };
}

/** Signs in from the keychain. It needs the server only when the stored user is missing. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {tokenStorage}) => {
    const token = await tokenStorage.load().catch(() => null);
    let {user} = getState().session;
    if (token && !user) {
      const {data} = await dispatch(
        sendRequest<User>({url: '/users/me', headers: {Authorization: `Bearer ${token}`}}),
      );
      user = data ?? null;
    }
    dispatch(token && user ? signedIn({token, user}) : signedOut({userId: undefined}));
  };
}

/** Clears the phone at once. With no signal the server keeps the session, but its token exists nowhere. */
export function signOut(): AppThunk {
  return (dispatch, getState) => {
    void dispatch(sendRequest({method: 'delete', url: '/auth/session'}));
    dispatch(signedOut({userId: selectUserId(getState())}));
  };
}
