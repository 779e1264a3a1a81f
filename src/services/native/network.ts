import NetInfo from '@react-native-community/netinfo';
import type {NetworkMonitor} from 'services/types';

export function createNetworkMonitor(serverUrl: string): NetworkMonitor {
  // The default reachability URL belongs to a third party.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.status === 200,
  });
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
