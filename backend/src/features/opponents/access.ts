import {getPlanStatus} from '../../domain/index.ts';
import {requirePremium} from '../users/requirePremium.ts';
import type {User} from '../users/store.ts';

/** Guards reading and deleting premium data. */
export function requirePremiumOrLapsed(user: User, now: Date): void {
  if (getPlanStatus(user.premiumUntil, now) !== 'lapsed') {
    requirePremium(user, now);
  }
}
