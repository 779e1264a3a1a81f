import {t} from 'i18n';
import type {Plan, PlanId} from 'services/billing';

const MONTHS_PER_YEAR = 12;

export interface PlanOffer {
  id: PlanId;
  name: string;
  price: string;
  detail: string;
  saving?: string;
  terms: string;
}

function formatPrice(amount: number, currency: string): string {
  return new Intl.NumberFormat(undefined, {style: 'currency', currency}).format(amount);
}

function describeSaving(yearlyPlan: Plan, plans: Plan[]): string | undefined {
  const monthlyPlan = plans.find(({id}) => id === 'monthly');
  // Rounded down, so that the saving is never overstated.
  const percent = monthlyPlan
    ? Math.floor(100 - (100 * yearlyPlan.price) / (monthlyPlan.price * MONTHS_PER_YEAR))
    : 0;
  return percent > 0 ? t('paywall.saving', {percent}) : undefined;
}

/** Returns the wording of each plan, the most expensive first. */
export function createPlanOffers(plans: Plan[]): PlanOffer[] {
  return [...plans]
    .sort((left, right) => right.price - left.price)
    .map(plan => {
      const {id, currencyCode} = plan;
      const price = formatPrice(plan.price, currencyCode);
      const offer = {
        id,
        price,
        name: t(`paywall.planNames.${id}`),
        terms: t(`paywall.terms.${id}`, {price}),
      };
      if (id === 'monthly') {
        return {...offer, detail: t('paywall.cancelAnyTime')};
      }
      return {
        ...offer,
        detail: t('paywall.perMonth', {
          price: formatPrice(plan.price / MONTHS_PER_YEAR, currencyCode),
        }),
        saving: describeSaving(plan, plans),
      };
    });
}
