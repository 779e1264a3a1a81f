import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Receipt} from 'services/billing';
import {signedOut} from './session';

export interface StoredReceipt extends Receipt {
  userId: string;
  /** The result of the last attempt to send it, or null before the first has ended. */
  errorCode: string | null;
}

export interface ReceiptsState {
  /** The receipts that the server has not accepted, of every account that has used this phone. */
  unconfirmed: StoredReceipt[];
}

const initialState: ReceiptsState = {unconfirmed: []};

const PERMANENT_ERROR_CODES = ['invalid_receipt', 'purchase_already_claimed'];

/** Whether sending the receipt again would get the same refusal. */
export function isRefusedReceipt({errorCode}: StoredReceipt): boolean {
  return errorCode !== null && PERMANENT_ERROR_CODES.includes(errorCode);
}

export const receiptsSlice = createSlice({
  name: 'receipts',
  initialState,
  reducers: {
    /** Also drops the refused receipts, so that only the new attempt's refusal is shown. */
    receiptsStored(state, {payload}: PayloadAction<{userId: string; receipts: Receipt[]}>) {
      const {userId, receipts} = payload;
      state.unconfirmed = [
        ...state.unconfirmed.filter(
          stored =>
            !isRefusedReceipt(stored) && !receipts.some(({receipt}) => receipt === stored.receipt),
        ),
        ...receipts.map(receipt => ({...receipt, userId, errorCode: null})),
      ];
    },
    receiptAccepted(state, {payload}: PayloadAction<string>) {
      state.unconfirmed = state.unconfirmed.filter(({receipt}) => receipt !== payload);
    },
    receiptFailed(state, {payload}: PayloadAction<{receipt: string; errorCode: string}>) {
      const stored = state.unconfirmed.find(({receipt}) => receipt === payload.receipt);
      if (stored) {
        stored.errorCode = payload.errorCode;
      }
    },
  },
  // The store keeps the purchase, and Billing.restore returns it after the next sign-in.
  extraReducers: builder =>
    builder.addCase(signedOut, (state, {payload}) => {
      state.unconfirmed = state.unconfirmed.filter(({userId}) => userId !== payload.userId);
    }),
});

export const {receiptsStored, receiptAccepted, receiptFailed} = receiptsSlice.actions;
