import type {Ring} from '@domain';
import {useAppNavigation} from './useAppNavigation';

/** The returned function opens a ring's live screen, or its podium once it has closed. */
export function useOpenRing(): (ring: Ring) => void {
  const navigation = useAppNavigation();
  return ({id, status}) =>
    navigation.navigate(status === 'open' ? 'RingLive' : 'Podium', {ringId: id});
}
