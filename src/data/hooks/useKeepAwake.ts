import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useServices} from 'services';

/** Keeps the display on while the calling screen is focused and `isEnabled`. */
export function useKeepAwake(isEnabled: boolean): void {
  const {keepAwake} = useServices();
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) {
        return undefined;
      }
      keepAwake.activate();
      return () => keepAwake.deactivate();
    }, [isEnabled, keepAwake]),
  );
}
