import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useServices} from 'services';

/** A pushed screen gains focus before the one below loses it, so two can hold the display at once. */
let holderCount = 0;

/** Keeps the display on while the calling screen is focused and `isEnabled`. */
export function useKeepAwake(isEnabled: boolean): void {
  const {keepAwake} = useServices();
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) {
        return undefined;
      }
      holderCount += 1;
      keepAwake.activate();
      return () => {
        holderCount -= 1;
        if (holderCount === 0) {
          keepAwake.deactivate();
        }
      };
    }, [isEnabled, keepAwake]),
  );
}
