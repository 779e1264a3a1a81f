import {describe, expect, test} from 'vitest';
import {isValidName, parseNameList} from './names.ts';

describe('a pasted list', () => {
  test.each([
    ['plain lines', 'Ava Chen\nMaya Ortiz'],
    ['CRLF and blank lines', '\r\nAva Chen\r\n\r\nMaya Ortiz\r\n'],
    ["a word processor's soft line break", 'Ava Chen\vMaya Ortiz'],
    ['extra and non-breaking spaces', '  Ava   Chen \n\tMaya\u00A0Ortiz'],
    ['a byte order mark', '\uFEFFAva Chen\nMaya Ortiz'],
    ['numbering', '1. Ava Chen\n2) Maya Ortiz'],
    ['numbering without a space', '9.Ava Chen\n10-Maya Ortiz'],
    ['numbering in brackets', '(1) Ava Chen\n[2] Maya Ortiz'],
    ['bare numbering', '#1 Ava Chen\n2 Maya Ortiz'],
    ['lettering', 'a) Ava Chen\n(b) Maya Ortiz'],
    ['keycap numbering', '1\uFE0F\u20E3 Ava Chen\n2\uFE0F\u20E3Maya Ortiz'],
    ['full-width numbering', '１．Ava Chen\n2、Maya Ortiz'],
    ['bullets', '• Ava Chen\n- Maya Ortiz'],
    ["a word processor's private-use bullet", '\uF0B7\tAva Chen\n\uF0B7\tMaya Ortiz'],
    ['check boxes', '☐ Ava Chen\n- [x] Maya Ortiz'],
    ["a chat app's word joiners", '\u20601.\u2060 \u2060Ava Chen\n•\u2060  \u2060Maya Ortiz'],
    ['direction marks', '\u200E1. Ava Chen\n\u202AMaya Ortiz\u202C'],
    ['spreadsheet columns', '1\tAva\tChen\n2,Maya Ortiz,,'],
    ['quoted cells', '"Ava Chen"\n2;"Maya Ortiz"'],
    ['trailing commas', 'Ava Chen,\nMaya Ortiz;'],
    ['rules and empty items', '=====\nAva Chen\n3.\n-\n,,\nMaya Ortiz'],
  ])('with %s gives the names alone', (_description, text) => {
    expect(parseNameList(text)).toEqual(['Ava Chen', 'Maya Ortiz']);
  });

  test.each([
    'Zoë Núñez',
    '김민준',
    'ليلى حسن',
    'علی\u200Cرضا',
    "D'Arcy O’Neil-Smith",
    'A. J. Park',
    'Sam Lee Jr.',
    'Chen, Ava',
    '"Kat" Diaz',
    'Competitor 3',
  ])('keeps %s unchanged', name => {
    expect(parseNameList(`1. ${name}\n${name}`)).toEqual([name, name]);
  });

  test('composes accents', () => {
    expect(parseNameList('Zoe\u0308')).toEqual(['Zo\u00EB']);
  });
});

test.each([
  ['80 characters', 'a'.repeat(80), true],
  ['80 astral characters', '𠮷'.repeat(80), true],
  ['81 characters', 'a'.repeat(81), false],
  ['only spaces', ' \t ', false],
  ['only invisible characters', '\u200E\u2060', false],
])('the validity of a name of %s', (_description, name, isValid) => {
  expect(isValidName(name)).toBe(isValid);
});
