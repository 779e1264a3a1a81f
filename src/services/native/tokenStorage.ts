import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {TokenStorage} from 'services/types';

const service = 'com.ringtally.app.session';

export const tokenStorage: TokenStorage = {
  async load() {
    const credentials = await getGenericPassword({service});
    return credentials ? credentials.password : null;
  },
  async save(token) {
    await setGenericPassword('session', token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async clear() {
    await resetGenericPassword({service});
  },
};
