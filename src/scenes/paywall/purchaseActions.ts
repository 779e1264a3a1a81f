import {
  selectPendingReceipts,
  selectReceiptRefusalCode,
  sendPendingReceipts,
  submitReceipts,
} from 'data/redux/receipts';
import {selectPlanStatus, selectUserId} from 'data/redux/selectors';
import type {AppThunk} from 'data/redux/store';
import {describeError, t} from 'i18n';
import type {PlanId} from 'services/billing';

/** Resolves to a message for the user, unless the stored receipts or the new plan show the result. */
export type PurchaseAction = AppThunk<Promise<string | undefined>>;

export function purchasePlan(planId: PlanId): PurchaseAction {
  return async (dispatch, getState, {billing}) => {
    // Read first: the session can expire while the store's sheet is open.
    const userId = selectUserId(getState());
    if (!billing || !userId) {
      return undefined;
    }
    let receipt;
    try {
      receipt = await billing.purchase(planId);
    } catch {
      return t('paywall.purchaseFailed');
    }
    if (receipt) {
      await dispatch(submitReceipts(userId, [receipt]));
    }
    return undefined;
  };
}

export function restorePurchases(): PurchaseAction {
  return async (dispatch, getState, {billing}) => {
    const userId = selectUserId(getState());
    if (!billing || !userId) {
      return undefined;
    }
    let receipts;
    try {
      receipts = await billing.restore();
    } catch {
      return t('paywall.restoreFailed');
    }
    await dispatch(submitReceipts(userId, receipts));
    const state = getState();
    const hasResult =
      selectPlanStatus(state) === 'premium' ||
      selectPendingReceipts(state).length > 0 ||
      selectReceiptRefusalCode(state) !== undefined;
    return hasResult ? undefined : t('paywall.nothingToRestore');
  };
}

export function confirmPendingReceipts(): PurchaseAction {
  return async (dispatch, getState) => {
    await dispatch(sendPendingReceipts());
    const errorCode = selectPendingReceipts(getState())[0]?.errorCode;
    return errorCode ? describeError(errorCode) : undefined;
  };
}
