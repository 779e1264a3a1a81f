import {useAppSelector} from 'data/redux/hooks';
import {selectPlanStatus} from 'data/redux/selectors';
import type {ClipTarget} from 'data/redux/slices/clipUploads';
import {useAppNavigation} from 'navigation/useAppNavigation';

/** The returned function opens the recorder for `target`, or the paywall without premium. */
export function useAddClip(): (target: ClipTarget) => void {
  const navigation = useAppNavigation();
  const isPremium = useAppSelector(selectPlanStatus) === 'premium';
  return ({athleteId, ringId}) =>
    isPremium
      ? navigation.navigate('ClipRecorder', {athleteId, ringId})
      : navigation.navigate('Paywall', {reason: 'clips'});
}
