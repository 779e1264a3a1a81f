import {findRosterBlocker} from '@domain';
import {useToast} from 'components/Toast';
import {useListAthletesQuery} from 'data/api/athletes';
import {useAppSelector} from 'data/redux/hooks';
import {selectPlanStatus} from 'data/redux/selectors';
import {describeError} from 'i18n';
import type {StackParams} from 'navigation/types';
import {useAppNavigation} from 'navigation/useAppNavigation';

/** The returned function opens the form for a new athlete, or the paywall when the plan allows no more. */
export function useAddAthlete(): (params?: StackParams['AthleteForm']) => void {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const planStatus = useAppSelector(selectPlanStatus);
  const {data: athletes = []} = useListAthletesQuery();
  const blocker = findRosterBlocker(planStatus, athletes.filter(({isOwner}) => isOwner).length);
  return params => {
    if (blocker === 'athlete_limit') {
      navigation.navigate('Paywall', {
        reason: 'athletes',
        nextRoute: {name: 'AthleteForm', params},
      });
    } else if (blocker) {
      showToast({message: describeError(blocker)});
    } else {
      navigation.navigate('AthleteForm', params);
    }
  };
}
