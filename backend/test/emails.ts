import {randomUUID} from 'node:crypto';

/** An address that has no account. */
export function createEmail(): string {
  return `${randomUUID()}@example.com`;
}
