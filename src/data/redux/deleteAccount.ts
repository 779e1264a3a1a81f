import {sendRequest, type ApiError} from 'data/api/client';
import {selectUserId} from './selectors';
import {signedOut} from './slices/session';
import type {AppThunk} from './store';

/** Deletes the account and clears the phone. Returns the error if the server did not confirm it. */
export function deleteAccount(): AppThunk<Promise<ApiError | undefined>> {
  return async (dispatch, getState) => {
    const userId = selectUserId(getState());
    const {data, error} = await dispatch(sendRequest({method: 'delete', url: '/users/me'}));
    // The server answers with no body. A captive portal answers 200 with a page of its own.
    if (data) {
      return {code: 'network'};
    }
    // The repeat of a deletion whose response was lost is unauthorized, and must clear the phone too.
    if (!error || error.code === 'unauthorized') {
      dispatch(signedOut({userId}));
    }
    return error;
  };
}
