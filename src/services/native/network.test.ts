import NetInfo from '@react-native-community/netinfo';
import {createNetworkMonitor} from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const WIFI = {type: 'wifi', isConnected: true, details: {strength: 80}};

let listener, removeListener, unsubscribe, reportState;

beforeEach(() => {
  listener = jest.fn();
  removeListener = jest.fn();
  jest.mocked(NetInfo.addEventListener).mockImplementation(netInfoListener => {
    reportState = netInfoListener;
    netInfoListener(WIFI);
    return removeListener;
  });
  unsubscribe = createNetworkMonitor().onChange(listener);
});

test('NetInfo’s reachability requests are disabled', () => {
  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;

  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test('neither the initial state nor a new signal strength is a change', () => {
  reportState({...WIFI, details: {strength: 20}});

  expect(listener).not.toHaveBeenCalled();
});

test.each([
  {type: 'cellular', isConnected: true},
  {type: 'wifi', isConnected: false},
])('type $type with isConnected $isConnected is a change', state => {
  reportState(state);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('unsubscribing removes the NetInfo listener', () => {
  unsubscribe();

  expect(removeListener).toHaveBeenCalled();
});
