import {Linking} from 'react-native';
import {deepLinks} from './deepLinks';

const JOIN_LINK = 'ringtally://join/K7M4QX';

test('returns the link that started the app', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(JOIN_LINK);
  expect(await deepLinks.getInitialUrl()).toBe(JOIN_LINK);
});

test('reports a link that arrives later', () => {
  const listener = jest.fn();
  deepLinks.onUrl(listener);
  Linking.addEventListener.mock.lastCall[1]({url: JOIN_LINK});
  expect(listener).toHaveBeenCalledWith(JOIN_LINK);
});
