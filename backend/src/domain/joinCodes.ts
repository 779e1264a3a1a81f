/** Omits the look-alike characters 0, O, 1, I and L. */
export const JOIN_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const JOIN_CODE_LENGTH = 6;

const JOIN_LINK_PREFIX = 'ringtally://join/';

export function normalizeJoinCode(text: string): string {
  return text.replace(/[\s\p{Pd}]/gu, '').toUpperCase();
}

export function createJoinLink(joinCode: string): string {
  return JOIN_LINK_PREFIX + joinCode;
}

/** Returns the code of the first join link in `text`, or null when there is none. */
export function parseJoinLink(text: string): string | null {
  const match = new RegExp(`${JOIN_LINK_PREFIX}([0-9a-z]{${JOIN_CODE_LENGTH}})\\b`, 'i').exec(text);
  return match?.[1]?.toUpperCase() ?? null;
}
