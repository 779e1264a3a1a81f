import type {ActionPattern} from 'redux-saga/effects';
import {delay, race, take, type SagaGenerator} from 'typed-redux-saga';

const FIRST_DELAY_MS = 500;
const MAX_DELAY_MS = 8000;

/** Jittered, so that the phones of a whole venue do not retry together. */
export function getBackoffDelayMs(failureCount: number): number {
  return (
    Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS) * (0.5 + Math.random() / 2)
  );
}

export function* waitForRetry(
  failureCount: number,
  triggerPattern: ActionPattern,
): SagaGenerator<void> {
  yield* race([delay(getBackoffDelayMs(failureCount)), take(triggerPattern)]);
}
