import {createHash, createHmac} from 'node:crypto';

export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}

/** For guessable text (codes, addresses), whose plain hash could be reversed by enumeration. */
export function hashWithKey(key: string, text: string): string {
  return createHmac('sha256', key).update(text).digest('base64url');
}
