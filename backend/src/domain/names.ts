import {MAX_NAME_LENGTH} from './limits.ts';

const PLACEHOLDER_NAME = /^Competitor \d+$/;
const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;
const LIST_MARKER = /^(?:[-–—*•·◦▪●‣>]+\s*)?(?:[#(]?\d{1,3}(?:\s*[.):–-]+\s*|\s+|$))?/;

/** Composes accents, drops zero-width spaces and collapses white space and control characters. */
export function normalizeName(name: string): string {
  return name
    .normalize('NFC')
    .replace(/[\u200B\uFEFF]/g, '')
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
    .map(line => normalizeName(line).replace(LIST_MARKER, ''))
    .filter(name => name !== '');
}

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

/** Accepts one plain address: no display name, comment, quoting or list. */
export function isValidEmail(email: string): boolean {
  return /^[^\s\p{Cc}@,;:<>()[\]\\"]{1,64}@(?:[\p{L}\p{N}-]{1,63}\.)+[\p{L}\p{N}-]{2,63}$/u.test(
    normalizeEmail(email),
  );
}
