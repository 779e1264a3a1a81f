import {MAX_NAME_LENGTH} from './limits.ts';

const PLACEHOLDER_NAME = /^Competitor \d+$/;
const LINE_BREAK = /[\n\r\v\f\u0085\u2028\u2029]/;
/** Chat apps put these around bullets and names. U+200C and U+200D stay: some scripts need them. */
const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
const BULLET = /^(?:[\p{Pd}\p{So}\p{Co}*+>•·‣⁃∙◦]\uFE0F?|\[[ xX]?\]|\s)+/u;
const NUMBERING =
  /^(?:[#([]?\p{Nd}{1,3}(?:\uFE0F?\u20E3|[\s\p{Pd}.,;:)\]．、）]+|$)|\(?[a-z]\))\s*/u;
/** Left by lists written as a sentence, and by empty spreadsheet columns. */
const OUTER_SEPARATORS = /^[,; ]+|[,; ]+$/g;
const QUOTED_NAME = /^["“]([^"“”]*)["”]$/;

/** Composes accents, drops invisible characters and collapses white space and control characters. */
export function normalizeName(name: string): string {
  return name
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

export function isValidName(name: string): boolean {
  const characterCount = [...normalizeName(name)].length;
  return characterCount > 0 && characterCount <= MAX_NAME_LENGTH;
}

export function createPlaceholderName(number: number): string {
  return `Competitor ${number}`;
}

export function isPlaceholderName(name: string): boolean {
  return PLACEHOLDER_NAME.test(name);
}

/** Reads one name per line, without numbering, bullets or blank lines. */
export function parseNameList(text: string): string[] {
  return text
    .split(LINE_BREAK)
    .map(parseNameLine)
    .filter(name => /[\p{L}\p{N}]/u.test(name));
}

function parseNameLine(line: string): string {
  return normalizeName(line)
    .replace(BULLET, '')
    .replace(NUMBERING, '')
    .replace(OUTER_SEPARATORS, '')
    .replace(QUOTED_NAME, '$1')
    .trim();
}
