import {RateLimiterRes, type RateLimiterAbstract} from 'rate-limiter-flexible';
import {Problem} from './problem.ts';

export interface RateLimit {
  keyPrefix: string;
  points: number;
  /** In seconds. */
  duration: number;
}

export type CreateRateLimiter = (limit: RateLimit) => RateLimiterAbstract;

/** `key` must be a hash. Call it outside transactions: the limiter takes a connection of its own. */
export async function consumeRateLimit(limiter: RateLimiterAbstract, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (error) {
    if (error instanceof RateLimiterRes) {
      throw new Problem(
        429,
        'rate_limited',
        'Too many requests.',
        Math.ceil(error.msBeforeNext / 1000),
      );
    }
    throw error;
  }
}
