import {AppState} from 'react-native';
import {appState} from './appState';

const addEventListener = jest.mocked(AppState.addEventListener);

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('status %s gives isForeground %s', (status, expectedIsForeground) => {
  const listener = jest.fn();
  appState.onChange(listener);
  const [eventName, reportStatus] = addEventListener.mock.lastCall;

  reportStatus(status);

  expect(eventName).toBe('change');
  expect(listener).toHaveBeenCalledWith(expectedIsForeground);
});

test('unsubscribing removes the subscription', () => {
  const remove = jest.fn();
  addEventListener.mockReturnValueOnce({remove});

  appState.onChange(jest.fn())();

  expect(remove).toHaveBeenCalled();
});
