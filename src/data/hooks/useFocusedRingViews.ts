import {useIsFocused} from '@react-navigation/native';
import {useAppSelector} from 'data/redux/hooks';
import type {RingViews} from 'data/redux/projection';
import {selectRingViews} from 'data/redux/selectors';

/**
 * `selectRingViews`, updated only while the calling screen is focused. The tabs stay mounted below
 * a ring's screen, and would otherwise render again for each score.
 */
export function useFocusedRingViews(): RingViews {
  const isFocused = useIsFocused();
  return useAppSelector(selectRingViews, (previous, next) => !isFocused || previous === next);
}
