import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import type {AppStateMonitor} from 'services/types';

export const appState: AppStateMonitor = {
  onChange(listener) {
    // iOS is briefly `inactive` under a system sheet, which is no reason to close the socket.
    const subscription = AppState.addEventListener('change', status =>
      listener(status !== 'background'),
    );
    return () => subscription.remove();
  },
};

export function useIsForeground(): boolean {
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => appState.onChange(setIsForeground), []);
  return isForeground;
}
