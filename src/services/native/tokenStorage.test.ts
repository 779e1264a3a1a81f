import {getGenericPassword, resetGenericPassword, setGenericPassword} from 'react-native-keychain';
import {tokenStorage} from './tokenStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly'},
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const service = 'com.ringtally.app.session';

test('the token is saved for this device only, so that no backup holds it', async () => {
  await tokenStorage.save('token');

  expect(setGenericPassword).toHaveBeenCalledWith('session', 'token', {
    service,
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

test('the token is the password of the stored credentials', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue({username: 'session', password: 'token'});

  expect(await tokenStorage.load()).toBe('token');
  expect(getGenericPassword).toHaveBeenCalledWith({service});
});

test('an empty keychain, which resolves to false, gives null', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);

  expect(await tokenStorage.load()).toBeNull();
});

test('clearing resets the credentials of the same service', async () => {
  await tokenStorage.clear();

  expect(resetGenericPassword).toHaveBeenCalledWith({service});
});
