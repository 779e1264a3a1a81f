import {useEffect, useState} from 'react';
import type {Billing} from 'services/billing';
import {createPlanOffers, type PlanOffer} from './planOffers';

export type OfferStatus = 'loading' | 'failed' | 'unavailable' | 'ready';

interface PlanOffers {
  status: OfferStatus;
  offers: PlanOffer[];
  reloadOffers: () => void;
}

export function usePlanOffers(billing: Billing | null): PlanOffers {
  const [offers, setOffers] = useState<PlanOffer[]>([]);
  const [status, setStatus] = useState<OfferStatus>(billing ? 'loading' : 'unavailable');
  useEffect(() => {
    if (status === 'loading') {
      billing?.getPlans().then(
        plans => {
          setOffers(createPlanOffers(plans));
          setStatus(plans.length > 0 ? 'ready' : 'unavailable');
        },
        () => setStatus('failed'),
      );
    }
  }, [billing, status]);
  return {status, offers, reloadOffers: () => setStatus('loading')};
}
