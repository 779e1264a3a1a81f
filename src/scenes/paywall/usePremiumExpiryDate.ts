import {useAppSelector} from 'data/redux/hooks';
import {formatCalendarDate} from 'i18n/format';

/** The day of `premiumUntil` in the phone's time zone, or an empty string on the free plan. */
export function usePremiumExpiryDate(): string {
  const premiumUntil = useAppSelector(state => state.session.user?.premiumUntil);
  return premiumUntil ? formatCalendarDate(premiumUntil, 'MMM d, yyyy') : '';
}
