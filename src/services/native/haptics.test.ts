import {trigger} from 'react-native-haptic-feedback';
import {haptics} from './haptics';

jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));

test.each([
  ['confirmKey', 'impactLight'],
  ['confirmSave', 'notificationSuccess'],
  ['signalError', 'notificationError'],
])("%s triggers %s with no option that overrides the phone's settings", (method, expectedType) => {
  haptics[method]();

  expect(trigger).toHaveBeenLastCalledWith(expectedType);
});
