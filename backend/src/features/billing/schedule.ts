import {DAY_MS, HOUR_MS} from '../../domain/index.ts';

/** Both stores retry a failed renewal for up to 60 days. */
const BILLING_RETRY_DURATION_MS = 60 * DAY_MS;

/** Daily and at expiry while active, hourly for the day after, then daily during billing retry. */
export function getNextRecheckTime(expiresAt: string, now: Date): string | null {
  const remainingMs = Date.parse(expiresAt) - now.getTime();
  const addToNow = (delayMs: number): string => new Date(now.getTime() + delayMs).toISOString();
  if (remainingMs > 0) {
    return addToNow(Math.min(remainingMs, DAY_MS));
  }
  const overdueMs = -remainingMs;
  if (overdueMs < DAY_MS) {
    return addToNow(HOUR_MS);
  }
  return overdueMs < BILLING_RETRY_DURATION_MS ? addToNow(DAY_MS) : null;
}
