import {getPlanStatus} from '../../domain/index.ts';
import {Problem} from '../../problem.ts';
import type {User} from './store.ts';

/** Guards adding or changing premium data. `user` must come from `lockUser`. */
export function requirePremium(user: User, now: Date): void {
  const planStatus = getPlanStatus(user.premiumUntil, now);
  if (planStatus === 'free') {
    throw new Problem(403, 'premium_required', 'This operation requires a premium plan.');
  }
  if (planStatus === 'lapsed') {
    throw new Problem(403, 'premium_lapsed', 'Premium data is read-only after premiumUntil.');
  }
}
