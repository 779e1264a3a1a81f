import {call, put, select, take, type SagaGenerator} from 'typed-redux-saga';
import type {RingEvent} from '@domain';
import {api} from 'data/api';
import {
  isTransientError,
  requireBody,
  sendRequest,
  type ApiError,
  type ApiResult,
} from 'data/api/client';
import {createCommandRequest} from 'data/api/commandRequests';
import {confirmNote, type Note, type NoteAction} from 'data/api/opponents';
import type {RingSnapshot} from 'data/api/types';
import {receiveRingEvents} from '../ringEvents';
import {selectPendingCommands} from '../selectors';
import {
  appForegrounded,
  queueStallChanged,
  retryRequested,
  socketOpened,
} from '../slices/connection';
import {markConfirmed} from '../slices/marks';
import {commandAccepted, commandRefused, type QueuedCommand} from '../slices/queue';
import {snapshotReceived} from '../slices/rings';
import type {AppDispatch} from '../store';
import {waitForRetry} from './backoff';

type CommandResponse = RingSnapshot | {events: RingEvent[]};

const RETRY_TRIGGER_TYPES = [retryRequested.type, socketOpened.type, appForegrounded.type];

function requireField<Data>(result: ApiResult<Data>, ...fieldNames: string[]): ApiResult<Data> {
  return requireBody(result, body => fieldNames.some(name => name in Object(body)));
}

/** For an accepted command, which a refusal of this request must not mark as refused. */
function* fetchSnapshot(
  dispatch: AppDispatch,
  ringId: string,
): SagaGenerator<ApiError | undefined> {
  const {data, error} = requireField(
    yield* call(() => dispatch(sendRequest<RingSnapshot>({url: `/rings/${ringId}`}))),
    'ring',
  );
  if (error) {
    return isTransientError(error) ? error : undefined;
  }
  yield* put(snapshotReceived(data));
  return undefined;
}

function* sendNoteCommand(
  dispatch: AppDispatch,
  command: QueuedCommand,
  action: NoteAction,
): SagaGenerator<ApiError | undefined> {
  const result = yield* call(() => dispatch(sendRequest<Note | ''>(createCommandRequest(command))));
  const {data, error} =
    result.data === '' && action.type === 'deleteNote' ? result : requireField(result, 'text');
  if (!error) {
    dispatch(confirmNote(command.ringId, action, data || undefined));
  }
  return error;
}

/** Sends `command` and brings the confirmed state up to it. */
function* sendCommand(
  dispatch: AppDispatch,
  command: QueuedCommand,
): SagaGenerator<ApiError | undefined> {
  const {ringId, action} = command;
  if ('noteId' in action) {
    return yield* sendNoteCommand(dispatch, command, action);
  }
  const result = yield* call(() =>
    dispatch(sendRequest<CommandResponse | ''>(createCommandRequest(command))),
  );
  // A mark is answered with 204, whose body axios reports as an empty string.
  if (action.type === 'markAthlete' && result.data === '') {
    yield* put(markConfirmed({ringId, action}));
    yield* put(api.util.invalidateTags(['athletes']));
    return undefined;
  }
  const {data, error} = requireField(result as ApiResult<CommandResponse>, 'ring', 'events');
  if (error) {
    return error;
  }
  if ('ring' in data) {
    yield* put(snapshotReceived(data));
    yield* put(api.util.invalidateTags(['rings']));
  } else if (!dispatch(receiveRingEvents(ringId, data.events))) {
    return yield* fetchSnapshot(dispatch, ringId);
  }
  return undefined;
}

/** Sends the pending commands one at a time, in order, until the server accepts or refuses each. */
export function* runCommandQueue(dispatch: AppDispatch): SagaGenerator<void> {
  let failureCount = 0;
  while (true) {
    const [command] = yield* select(selectPendingCommands);
    if (!command) {
      if (failureCount > 0) {
        failureCount = 0;
        yield* put(queueStallChanged(false));
      } else {
        yield* take('*');
      }
      continue;
    }

    const error = yield* sendCommand(dispatch, command);
    if (error && isTransientError(error)) {
      failureCount += 1;
      yield* put(queueStallChanged(true));
      yield* waitForRetry(failureCount, RETRY_TRIGGER_TYPES);
      continue;
    }
    failureCount = 0;
    yield* put(queueStallChanged(false));
    yield* put(
      error ? commandRefused({id: command.id, code: error.code}) : commandAccepted(command.id),
    );
  }
}
