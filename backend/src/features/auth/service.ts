import {randomBytes, randomInt, randomUUID} from 'node:crypto';
import type {RateLimiterAbstract} from 'rate-limiter-flexible';
import type {Stores} from '../../database/stores.ts';
import type {Dependencies} from '../../dependencies.ts';
import {DAY_MS, isValidEmail, MINUTE_MS, normalizeEmail} from '../../domain/index.ts';
import {hashText, hashWithKey} from '../../hashing.ts';
import {Problem} from '../../problem.ts';
import {consumeRateLimit} from '../../rateLimits.ts';
import type {User} from '../users/store.ts';
import {IpLimits} from './ipLimits.ts';
import type {Session, SignInCode} from './store.ts';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const LOCK_DURATION_MS = 10 * MINUTE_MS;
const SESSION_LIFETIME_MS = 365 * DAY_MS;
const MAX_FAILURE_COUNT = 5;
const CODE_REQUEST_LIMIT = {keyPrefix: 'code-request', points: 10, duration: 600};

export interface SignIn {
  token: string;
  user: User;
}

export function parseEmail(email: string): string {
  if (!isValidEmail(email)) {
    throw new Problem(422, 'invalid_email', 'email must be one plain address.');
  }
  return normalizeEmail(email);
}

export class AuthService {
  private readonly codeRequestLimiter: RateLimiterAbstract;
  private readonly ipLimits: IpLimits;

  constructor(private readonly dependencies: Dependencies) {
    this.codeRequestLimiter = dependencies.database.createRateLimiter(CODE_REQUEST_LIMIT);
    this.ipLimits = new IpLimits(dependencies);
  }

  async requestCode(typedEmail: string, ipAddress: string): Promise<void> {
    const {database, mailer, logger} = this.dependencies;
    const email = parseEmail(typedEmail);
    await consumeRateLimit(this.codeRequestLimiter, this.hashSecret(email));
    await this.ipLimits.countCodeRequest(ipAddress);

    const code = String(randomInt(1_000_000)).padStart(6, '0');
    await database.transact(async stores => {
      const {emailHash} = await this.lockSignInCode(stores, email);
      await stores.auth.updateCode(emailHash, {
        codeHash: this.hashSecret(`${email} ${code}`),
        expiresAt: this.getTimestamp(CODE_LIFETIME_MS),
      });
    });
    try {
      await mailer.send({
        to: email,
        subject: `${code} is your RingTally code`,
        text: `Your RingTally sign-in code is ${code}.\n\nIt works once, for 10 minutes. If you didn't ask for it, you can ignore this email.\n`,
      });
    } catch (error) {
      logger.error({error}, 'Sending a sign-in code failed');
      throw new Problem(503, 'mail_unavailable', 'The mail server did not accept the message.');
    }
  }

  async verifyCode(typedEmail: string, code: string, ipAddress: string): Promise<SignIn> {
    const email = parseEmail(typedEmail);
    return this.ipLimits.limitWrongCodes(ipAddress, () => this.redeemCode(email, code));
  }

  /** Creates the account of a normalized, verified `email` if it has none. */
  async openSession(stores: Stores, email: string): Promise<SignIn> {
    let user = await stores.users.findByEmail(email);
    if (!user) {
      user = {
        id: randomUUID(),
        email,
        displayName: '',
        premiumUntil: null,
        pushToken: null,
        notifyRingClose: true,
        notifyPlacement: true,
        notifyLinks: true,
      };
      await stores.users.insert(user);
    }
    const token = randomBytes(32).toString('base64url');
    await stores.auth.insertSession({
      tokenHash: hashText(token),
      userId: user.id,
      expiresAt: this.getTimestamp(SESSION_LIFETIME_MS),
    });
    return {token, user};
  }

  async findSession(token: string): Promise<Session | undefined> {
    const session = await this.dependencies.database.stores.auth.findSession(hashText(token));
    return session && session.expiresAt > this.getTimestamp() ? session : undefined;
  }

  signOut({userId, tokenHash}: Session): Promise<void> {
    return this.dependencies.database.transact(async stores => {
      await stores.auth.deleteSession(tokenHash);
      await stores.signals.publish({type: 'session.revoked', userId, tokenHash});
    });
  }

  pruneExpiredRows(): Promise<void> {
    return this.dependencies.database.stores.auth.deleteExpiredBefore(this.getTimestamp(-DAY_MS));
  }

  private async redeemCode(email: string, code: string): Promise<SignIn> {
    // A wrong code returns instead of throwing, so that its failure count commits.
    const signIn = await this.dependencies.database.transact(async stores => {
      const signInCode = await this.lockSignInCode(stores, email);
      const isCorrect =
        signInCode.codeHash === this.hashSecret(`${email} ${code.replace(/\s/g, '')}`);
      if (!isCorrect || signInCode.expiresAt <= this.getTimestamp()) {
        await this.recordFailure(stores, signInCode);
        return null;
      }
      await stores.auth.deleteCode(signInCode.emailHash);
      return this.openSession(stores, email);
    });
    if (!signIn) {
      throw new Problem(401, 'code_invalid', 'code is invalid or expired.');
    }
    return signIn;
  }

  /** Serializes the attempts for `email`, and refuses them while the address is locked out. */
  private async lockSignInCode(stores: Stores, email: string): Promise<SignInCode> {
    const now = this.getTimestamp();
    const signInCode = await stores.auth.lockCode({
      emailHash: this.hashSecret(email),
      codeHash: null,
      expiresAt: now,
      failureCount: 0,
      lockedUntil: null,
    });
    if (signInCode.lockedUntil !== null && signInCode.lockedUntil > now) {
      const retryAfterSeconds = Math.ceil(
        (Date.parse(signInCode.lockedUntil) - Date.parse(now)) / 1000,
      );
      throw new Problem(
        429,
        'email_locked',
        `The address is locked after ${MAX_FAILURE_COUNT} wrong codes.`,
        retryAfterSeconds,
      );
    }
    return signInCode;
  }

  private recordFailure(stores: Stores, {emailHash, failureCount}: SignInCode): Promise<void> {
    if (failureCount + 1 < MAX_FAILURE_COUNT) {
      return stores.auth.updateCode(emailHash, {failureCount: failureCount + 1});
    }
    const lockedUntil = this.getTimestamp(LOCK_DURATION_MS);
    // expiresAt moves too, so that pruning cannot lift the lock.
    return stores.auth.updateCode(emailHash, {
      failureCount: 0,
      codeHash: null,
      lockedUntil,
      expiresAt: lockedUntil,
    });
  }

  private hashSecret(text: string): string {
    return hashWithKey(this.dependencies.authSecret, text);
  }

  private getTimestamp(offsetMs = 0): string {
    return new Date(this.dependencies.getNow().getTime() + offsetMs).toISOString();
  }
}
