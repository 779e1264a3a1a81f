import {KEY_PREFIX} from 'redux-persist';
import {selectPendingCommands} from './selectors';
import {commandQueueFailed} from './slices/failures';
import type {AppThunk, RootState} from './store';

/** A cache can be fetched again. These cannot. */
const IRREPLACEABLE_KEYS = ['clipUploads', 'queue', 'receipts'].map(slice => KEY_PREFIX + slice);

export type Failure = 'storage' | 'queue';

/** The failure that the user must know about, while it lasts. */
export function selectFailure(state: RootState): Failure | undefined {
  const {unwrittenKeys, failedCommandId} = state.failures;
  if (unwrittenKeys.some(key => IRREPLACEABLE_KEYS.includes(key))) {
    return 'storage';
  }
  const [command] = selectPendingCommands(state);
  return command && command.id === failedCommandId ? 'queue' : undefined;
}

export function markCommandQueueFailed(): AppThunk {
  return (dispatch, getState) => {
    dispatch(commandQueueFailed(selectPendingCommands(getState())[0]?.id));
  };
}
