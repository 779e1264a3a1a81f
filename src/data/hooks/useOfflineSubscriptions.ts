import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect} from 'react';
import {getSeason} from '@domain';
import {athletesApi, useListAthletesQuery} from 'data/api/athletes';
import {opponentsApi} from 'data/api/opponents';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {selectPlanStatus} from 'data/redux/selectors';
import {useToday} from './useToday';

/** Each subscription costs one request whenever the `athletes` tag is invalidated. */
export const MAX_HISTORY_SUBSCRIPTION_COUNT = 4;

/**
 * Keeps the opponents and the first own athletes' History available offline. RTK Query deletes an
 * invalidated result that has no subscriber, and closing a ring invalidates both.
 */
export function useOfflineSubscriptions(): void {
  const dispatch = useAppDispatch();
  const season = getSeason(useToday());
  const isFree = useAppSelector(selectPlanStatus) === 'free';
  const {data: athletes} = useListAthletesQuery();
  opponentsApi.endpoints.listOpponents.useQuerySubscription(isFree ? skipToken : undefined);

  useEffect(() => {
    const subscriptions = (athletes ?? [])
      .filter(({isOwner}) => isOwner)
      .slice(0, MAX_HISTORY_SUBSCRIPTION_COUNT)
      .map(({id}) => dispatch(athletesApi.endpoints.getHistory.initiate({athleteId: id, season})));
    return () => subscriptions.forEach(subscription => subscription.unsubscribe());
  }, [athletes, dispatch, season]);
}
