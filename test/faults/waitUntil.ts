import {setTimeout as sleep} from 'node:timers/promises';

const TIMEOUT_MS = 90_000;

/** Polls `condition`, and throws an error that names `description` after TIMEOUT_MS. */
export async function waitUntil(
  description: string,
  condition: () => boolean | Promise<boolean>,
  intervalMs = 10,
): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await condition())) {
    if (Date.now() > deadline) {
      throw new Error(`Timeout of ${TIMEOUT_MS} ms while waiting until ${description}.`);
    }
    await sleep(intervalMs);
  }
}
