import {call, delay, put, race, select, take, type SagaGenerator} from 'typed-redux-saga';
import type {Clip} from 'data/api/clips';
import {selectClipUpload, selectNextClipUpload} from '../clipSelectors';
import {confirmClip, prepareClip, sendClip, type ClipFailure} from '../clipTransfer';
import {selectPendingCommands} from '../selectors';
import {
  clipProgressChanged,
  clipUploadChanged,
  clipUploadQueued,
  type ClipUpload,
} from '../slices/clipUploads';
import {retryRequested, socketOpened} from '../slices/connection';
import type {AppDispatch, RootState} from '../store';
import {getBackoffDelayMs} from './backoff';

export const STALL_TIMEOUT_MS = 60_000;
/** A ring command that is pending for this long aborts the upload, which competes for the uplink. */
export const COMMAND_DELAY_LIMIT_MS = 2000;
/** Every attempt sends the whole file again, so retries are less frequent than a command's. */
const BACKOFF_MULTIPLIER = 8;

/** Undefined when the step ended without a result, and the next can start at once. */
type StepOutcome = Clip | ClipFailure | undefined;

function* waitUntil(predicate: (state: RootState) => boolean): SagaGenerator<void> {
  while (!(yield* select(predicate))) {
    yield* take('*');
  }
}

/** Aborts the signal of `operation` when the saga is cancelled or the operation ends. */
function* callAbortable<Result>(
  operation: (signal: AbortSignal) => Promise<Result>,
): SagaGenerator<Result> {
  const controller = new AbortController();
  try {
    return (yield* call(operation, controller.signal)) as Result;
  } finally {
    controller.abort();
    yield* put(clipProgressChanged(null));
  }
}

function* detectStall(): SagaGenerator<ClipFailure> {
  while (true) {
    const {progress} = yield* race({
      progress: take(clipProgressChanged),
      timeout: delay(STALL_TIMEOUT_MS),
    });
    if (!progress) {
      return {errorCode: 'timeout', isTransient: true};
    }
  }
}

function* detectDelayedCommand(): SagaGenerator<void> {
  while (true) {
    yield* waitUntil(state => selectPendingCommands(state).length > 0);
    const [command] = yield* select(selectPendingCommands);
    yield* delay(COMMAND_DELAY_LIMIT_MS);
    if ((yield* select(selectPendingCommands))[0]?.id === command?.id) {
      return;
    }
  }
}

/** Compresses the clip or, once that is done, sends it. */
function* runNextStep(dispatch: AppDispatch, upload: ClipUpload): SagaGenerator<StepOutcome> {
  const {uploadPath} = upload;
  if (uploadPath === null) {
    return yield* callAbortable(signal => dispatch(prepareClip(upload, signal)));
  }
  // Scores have priority, and the server needs the ring and the mark before the clip.
  yield* waitUntil(state => selectPendingCommands(state).length === 0);
  const {outcome, stall} = yield* race({
    stall: call(detectStall),
    delayedCommand: call(detectDelayedCommand),
    outcome: call(function* () {
      return yield* callAbortable(signal => dispatch(sendClip(upload, uploadPath, signal)));
    }),
  });
  return outcome ?? stall;
}

/** Sends the queued clips one at a time, until the server confirms or refuses each. */
export function* runClipUploads(dispatch: AppDispatch): SagaGenerator<void> {
  let failureCount = 0;
  while (true) {
    const upload = yield* select(selectNextClipUpload);
    if (!upload) {
      failureCount = 0;
      yield* take(clipUploadQueued);
      continue;
    }
    const {id} = upload;
    const {outcome} = yield* race({
      outcome: call(runNextStep, dispatch, upload),
      cancellation: call(
        waitUntil,
        (state: RootState) => selectClipUpload(state, id)?.status !== 'queued',
      ),
    });
    if (!outcome) {
      continue;
    }
    if ('id' in outcome) {
      failureCount = 0;
      yield* call(() => dispatch(confirmClip(outcome)));
      continue;
    }
    const {errorCode, isTransient} = outcome;
    yield* put(clipUploadChanged({id, errorCode, status: isTransient ? 'queued' : 'refused'}));
    if (isTransient) {
      failureCount += 1;
      yield* race([
        delay(getBackoffDelayMs(failureCount) * BACKOFF_MULTIPLIER),
        take([retryRequested.type, socketOpened.type, clipUploadQueued.type]),
      ]);
    }
  }
}
