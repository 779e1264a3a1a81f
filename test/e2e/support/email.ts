import {randomUUID} from 'node:crypto';

/** Short enough to look real in a screenshot. The suffix separates the tests that share a server. */
export function createEmail(name: string): string {
  return `${name}.${randomUUID().slice(0, 4)}@example.com`;
}
