import {expect, test} from 'vitest';
import {createJoinLink, JOIN_CODE_ALPHABET, normalizeJoinCode, parseJoinLink} from './joinCodes.ts';

test('the alphabet has no look-alike characters', () => {
  expect(JOIN_CODE_ALPHABET).not.toMatch(/[0O1IL]/);
});

test.each(['k7m2qx', ' K7M 2QX\n', 'K7M-2QX', 'k7m–2qx', 'K7M\u00A02QX'])(
  '%j is read as K7M2QX',
  text => {
    expect(normalizeJoinCode(text)).toBe('K7M2QX');
  },
);

test.each([
  [createJoinLink('K7M2QX'), 'K7M2QX'],
  ['Follow Ring 14: ringtally://join/k7m2qx.', 'K7M2QX'],
  ['ringtally://join/K7M2Q', null],
  ['ringtally://join/K7M2QXX', null],
  ['https://example.com/join/K7M2QX', null],
])('the code in %j is %s', (text, expectedCode) => {
  expect(parseJoinLink(text)).toBe(expectedCode);
});
