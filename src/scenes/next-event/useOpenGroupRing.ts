import {CommonActions} from '@react-navigation/native';
import {useAppNavigation} from 'navigation/useAppNavigation';

/** The returned function replaces the current ring's screens, so Back skips the earlier events. */
export function useOpenGroupRing(currentRingId: string): (ringId: string) => void {
  const navigation = useAppNavigation();
  return ringId =>
    navigation.dispatch(state => {
      const routes = [
        ...state.routes.filter(
          ({params}) => !(params && 'ringId' in params && params.ringId === currentRingId),
        ),
        {name: 'RingLive', params: {ringId}},
      ];
      return CommonActions.reset({...state, index: routes.length - 1, routes});
    });
}
