import {useState} from 'react';
import type {PlanStatus} from '@domain';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {selectPendingReceipts, selectReceiptRefusalCode} from 'data/redux/receipts';
import {selectPlanStatus} from 'data/redux/selectors';
import {describeError, t} from 'i18n';
import {useServices} from 'services';
import type {PlanId} from 'services/billing';
import type {PlanOffer} from './planOffers';
import {
  confirmPendingReceipts,
  purchasePlan,
  restorePurchases,
  type PurchaseAction,
} from './purchaseActions';
import {usePlanOffers, type OfferStatus} from './usePlanOffers';
import {usePremiumExpiryDate} from './usePremiumExpiryDate';

type Operation = 'purchase' | 'restore' | 'confirm';

export interface PaywallViewModel {
  /** `pending` while a receipt waits for the server, so that nobody pays twice. */
  stage: OfferStatus | 'pending' | 'premium';
  planStatus: PlanStatus;
  expiryDate: string;
  offers: PlanOffer[];
  selectedOffer: PlanOffer | undefined;
  runningOperation: Operation | undefined;
  errorMessage: string | undefined;
  pendingMessage: string;
  selectPlan: (planId: PlanId) => void;
  reloadOffers: () => void;
  purchasePlan: (planId: PlanId) => void;
  restorePurchases: () => void;
  confirmReceipts: () => void;
}

export function usePaywallViewModel(): PaywallViewModel {
  const dispatch = useAppDispatch();
  const {status: offerStatus, offers, reloadOffers} = usePlanOffers(useServices().billing);
  const planStatus = useAppSelector(selectPlanStatus);
  const [pendingReceipt] = useAppSelector(selectPendingReceipts);
  const refusalCode = useAppSelector(selectReceiptRefusalCode);
  const [selectedPlanId, selectPlan] = useState<PlanId>('yearly');
  const [runningOperation, setRunningOperation] = useState<Operation>();
  const [resultMessage, setResultMessage] = useState<string>();

  async function runOperation(operation: Operation, action: PurchaseAction): Promise<void> {
    if (runningOperation) {
      return;
    }
    setRunningOperation(operation);
    setResultMessage(undefined);
    setResultMessage(await dispatch(action));
    setRunningOperation(undefined);
  }

  function getStage(): PaywallViewModel['stage'] {
    if (planStatus === 'premium') {
      return 'premium';
    }
    const isFirstAttempt = runningOperation === 'purchase' || runningOperation === 'restore';
    return pendingReceipt && !isFirstAttempt ? 'pending' : offerStatus;
  }

  return {
    stage: getStage(),
    planStatus,
    expiryDate: usePremiumExpiryDate(),
    offers,
    selectedOffer: offers.find(({id}) => id === selectedPlanId) ?? offers[0],
    runningOperation,
    errorMessage: resultMessage ?? (refusalCode && describeError(refusalCode)),
    pendingMessage: t(
      pendingReceipt?.errorCode === 'purchase_pending'
        ? 'paywall.pendingPaymentMessage'
        : 'paywall.pendingMessage',
    ),
    selectPlan,
    reloadOffers,
    purchasePlan: planId => void runOperation('purchase', purchasePlan(planId)),
    restorePurchases: () => void runOperation('restore', restorePurchases()),
    confirmReceipts: () => void runOperation('confirm', confirmPendingReceipts()),
  };
}
