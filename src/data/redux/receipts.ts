import {createSelector} from '@reduxjs/toolkit';
import {requireBody, sendRequest} from 'data/api/client';
import type {User} from 'data/api/types';
import type {Receipt} from 'services/billing';
import {selectUserId} from './selectors';
import {isRefusedReceipt, receiptAccepted, receiptFailed, receiptsStored} from './slices/receipts';
import {userReceived} from './slices/session';
import type {AppThunk, RootState} from './store';

const selectOwnReceipts = createSelector(
  [(state: RootState) => state.receipts.unconfirmed, selectUserId],
  (receipts, userId) => receipts.filter(receipt => receipt.userId === userId),
);

export const selectPendingReceipts = createSelector([selectOwnReceipts], receipts =>
  receipts.filter(receipt => !isRefusedReceipt(receipt)),
);

export function selectReceiptRefusalCode(state: RootState): string | undefined {
  return selectOwnReceipts(state).find(isRefusedReceipt)?.errorCode ?? undefined;
}

/** The server accepts a repeated receipt, so two calls may overlap. */
export function sendPendingReceipts(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await Promise.all(
      selectPendingReceipts(getState()).map(async ({store, receipt, userId}) => {
        const result = await dispatch(
          sendRequest<User>({method: 'post', url: '/purchases', data: {store, receipt}}),
        );
        const {data: user, error} = requireBody(result, body => body?.id === userId);
        if (error) {
          dispatch(receiptFailed({receipt, errorCode: error.code}));
        } else {
          dispatch(userReceived(user));
          dispatch(receiptAccepted(receipt));
        }
      }),
    );
  };
}

/** Stores `receipts` on the phone before the first attempt to send them. */
export function submitReceipts(userId: string, receipts: Receipt[]): AppThunk<Promise<void>> {
  return dispatch => {
    dispatch(receiptsStored({userId, receipts}));
    return dispatch(sendPendingReceipts());
  };
}
