import {Linking} from 'react-native';
import type {DeepLinks} from 'services/invitations';

export const deepLinks: DeepLinks = {
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
  onUrl(listener) {
    const subscription = Linking.addEventListener('url', ({url}) => listener(url));
    return () => subscription.remove();
  },
};
