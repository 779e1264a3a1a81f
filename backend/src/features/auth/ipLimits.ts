import ipaddr from 'ipaddr.js';
import type {RateLimiterAbstract} from 'rate-limiter-flexible';
import type {Dependencies} from '../../dependencies.ts';
import {hashWithKey} from '../../hashing.ts';
import {Problem} from '../../problem.ts';
import {consumeRateLimit} from '../../rateLimits.ts';

// A venue shares one IP address: each of 2,000 people can request 3 codes and mistype 2.
const IP_CODE_REQUEST_LIMIT = {keyPrefix: 'ip-code-request', points: 6000, duration: 600};
const IP_WRONG_CODE_LIMIT = {keyPrefix: 'ip-wrong-code', points: 6000, duration: 600};

/** An IPv6 subscriber holds a whole /64, so that network counts as one address. */
function getNetwork(ipAddress: string): string {
  if (!ipaddr.isValid(ipAddress)) {
    return ipAddress;
  }
  return ipaddr.process(ipAddress).toByteArray().slice(0, 8).join('.');
}

/** Stops one client from mailing, or guessing at, many e-mail addresses. */
export class IpLimits {
  private readonly codeRequestLimiter: RateLimiterAbstract;
  private readonly wrongCodeLimiter: RateLimiterAbstract;

  constructor(private readonly dependencies: Pick<Dependencies, 'database' | 'authSecret'>) {
    this.codeRequestLimiter = dependencies.database.createRateLimiter(IP_CODE_REQUEST_LIMIT);
    this.wrongCodeLimiter = dependencies.database.createRateLimiter(IP_WRONG_CODE_LIMIT);
  }

  countCodeRequest(ipAddress: string): Promise<void> {
    return consumeRateLimit(this.codeRequestLimiter, this.getKey(ipAddress));
  }

  /** The point is taken first, so that parallel guesses all count, and returned unless the code was wrong. */
  async limitWrongCodes<Result>(
    ipAddress: string,
    verifyCode: () => Promise<Result>,
  ): Promise<Result> {
    const key = this.getKey(ipAddress);
    await consumeRateLimit(this.wrongCodeLimiter, key);
    let isWrongCode = false;
    try {
      return await verifyCode();
    } catch (error) {
      isWrongCode = error instanceof Problem && error.code === 'code_invalid';
      throw error;
    } finally {
      if (!isWrongCode) {
        await this.wrongCodeLimiter.reward(key);
      }
    }
  }

  private getKey(ipAddress: string): string {
    return hashWithKey(this.dependencies.authSecret, getNetwork(ipAddress));
  }
}
