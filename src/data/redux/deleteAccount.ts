import {requireBody, sendRequest, type ApiError} from 'data/api/client';
import {selectUserId} from './selectors';
import {signedOut} from './slices/session';
import type {AppThunk} from './store';

/** Deletes the account and clears the phone. Returns the error if the server did not confirm it. */
export function deleteAccount(): AppThunk<Promise<ApiError | undefined>> {
  return async (dispatch, getState) => {
    const userId = selectUserId(getState());
    const result = await dispatch(sendRequest({method: 'delete', url: '/users/me'}));
    const {error} = requireBody(result, body => !body);
    // The repeat of a deletion whose response was lost is unauthorized, and must clear the phone too.
    if (!error || error.code === 'unauthorized') {
      dispatch(signedOut({userId}));
    }
    return error;
  };
}
