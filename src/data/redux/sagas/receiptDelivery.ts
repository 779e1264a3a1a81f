import {call, delay, race, take, type SagaGenerator} from 'typed-redux-saga';
import {sendPendingReceipts} from '../receipts';
import {socketOpened} from '../slices/connection';
import type {AppDispatch} from '../store';

/** Stays below the server's limit of 30 receipts in 10 minutes. */
const RETRY_INTERVAL_MS = 60_000;

/** Sends the stored receipts again until the server accepts or refuses each. */
export function* runReceiptDelivery(dispatch: AppDispatch): SagaGenerator<void> {
  while (true) {
    yield* race([take(socketOpened), delay(RETRY_INTERVAL_MS)]);
    yield* call(() => dispatch(sendPendingReceipts()));
  }
}
