import configureBabel from '../../../babel.config';
import {getServerUrl} from './serverUrl';

test.each([undefined, ''])('%p selects the development server', configuredUrl => {
  expect(getServerUrl(configuredUrl)).toBe('http://localhost:3000');
});

test('a trailing slash is removed, since the socket’s path is appended', () => {
  expect(getServerUrl('https://ringtally.test/')).toBe('https://ringtally.test');
});

describe('the Babel configuration', () => {
  function loadConfiguration(envName, serverUrl) {
    jest.replaceProperty(process, 'env', {...process.env, RINGTALLY_SERVER_URL: serverUrl});
    return configureBabel({env: name => name === envName});
  }

  afterEach(() => jest.restoreAllMocks());

  test('accepts an http:// URL in a debug build', () => {
    expect(() => loadConfiguration('development', 'http://192.168.1.20:3000')).not.toThrow();
  });

  test('accepts an https:// URL in a release build', () => {
    expect(() => loadConfiguration('production', 'https://ringtally.test')).not.toThrow();
  });

  test.each([undefined, '', 'https://', 'http://ringtally.test'])(
    'rejects %p in a release build',
    serverUrl => {
      expect(() => loadConfiguration('production', serverUrl)).toThrow('RINGTALLY_SERVER_URL');
    },
  );
});
