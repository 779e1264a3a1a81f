import {trigger} from 'react-native-haptic-feedback';
import type {Haptics} from 'services/types';

export const haptics: Haptics = {
  confirmKey: () => trigger('impactLight'),
  confirmSave: () => trigger('notificationSuccess'),
  signalError: () => trigger('notificationError'),
};
