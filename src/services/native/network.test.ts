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
  unsubscribe = createNetworkMonitor('https://ringtally.test').onChange(listener);
});

test("reachability is checked against RingTally's server, which answers 200", async () => {
  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;

  expect(configuration.reachabilityUrl).toBe('https://ringtally.test/health');
  expect(await configuration.reachabilityTest({status: 200})).toBe(true);
  expect(await configuration.reachabilityTest({status: 503})).toBe(false);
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
