import {getServerUrl} from './serverUrl';

describe('in a development build', () => {
  test('the default is the local server', () => {
    expect(getServerUrl(undefined, true)).toBe('http://localhost:3000');
  });

  test('an http:// URL is accepted', () => {
    expect(getServerUrl('http://192.168.1.20:3000', true)).toBe('http://192.168.1.20:3000');
  });
});

describe('in a release build', () => {
  test('an https:// URL is accepted', () => {
    expect(getServerUrl('https://ringtally.test', false)).toBe('https://ringtally.test');
  });

  test('a trailing slash is removed, since the socket and health paths are appended', () => {
    expect(getServerUrl('https://ringtally.test/', false)).toBe('https://ringtally.test');
  });

  test.each([undefined, '', 'http://ringtally.test'])('%p is refused by name', configuredUrl => {
    expect(() => getServerUrl(configuredUrl, false)).toThrow('RINGTALLY_SERVER_URL');
  });
});
