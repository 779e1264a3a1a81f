import type {Routes} from '../../http/api.ts';
import type {Services} from '../../services.ts';

export function createBillingRoutes({billing}: Services): Routes<'createPurchase'> {
  return {createPurchase: ({session, body}) => billing.createPurchase(session.userId, body)};
}
