import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useServices} from 'services';

/** A pushed screen gains focus before the one below loses it, so activations can overlap. */
let referenceCount = 0;

/** Keeps the display on while the calling screen is focused and `isEnabled`. */
export function useKeepAwake(isEnabled: boolean): void {
  const {keepAwake} = useServices();
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) {
        return undefined;
      }
      referenceCount += 1;
      keepAwake.activate();
      return () => {
        referenceCount -= 1;
        if (referenceCount === 0) {
          keepAwake.deactivate();
        }
      };
    }, [isEnabled, keepAwake]),
  );
}
