import {selectPendingCommands} from 'data/redux/selectors';
import {retryRequested} from 'data/redux/slices/connection';
import type {AppThunk} from 'data/redux/store';

const TIMEOUT_MS = 15_000;
const POLL_INTERVAL_MS = 100;

/** Resolves to false when commands are still pending after `TIMEOUT_MS`. */
export function waitForEmptyQueue(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const isEmpty = (): boolean => selectPendingCommands(getState()).length === 0;
    const deadline = Date.now() + TIMEOUT_MS;
    dispatch(retryRequested());
    while (!isEmpty() && Date.now() < deadline) {
      await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
    }
    return isEmpty();
  };
}
