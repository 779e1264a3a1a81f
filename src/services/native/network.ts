import NetInfo from '@react-native-community/netinfo';
import type {NetworkMonitor} from 'services/types';

export function createNetworkMonitor(): NetworkMonitor {
  // On iOS, NetInfo would poll a third party's URL for `isInternetReachable`, which the app ignores.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    onChange(listener) {
      let previousNetwork: string | undefined;
      // NetInfo also reports the current state at once, and each change of signal strength.
      return NetInfo.addEventListener(({type, isConnected}) => {
        const network = `${type} ${isConnected}`;
        if (previousNetwork !== undefined && network !== previousNetwork) {
          listener();
        }
        previousNetwork = network;
      });
    },
  };
}
