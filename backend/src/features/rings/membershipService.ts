import type {RateLimiterAbstract} from 'rate-limiter-flexible';
import type {Stores} from '../../database/stores.ts';
import type {Dependencies} from '../../dependencies.ts';
import {
  canScoreAnotherRing,
  getPlanStatus,
  normalizeJoinCode,
  type Ring,
  type Role,
} from '../../domain/index.ts';
import {hashText} from '../../hashing.ts';
import type {RequestBody, Schemas} from '../../http/api.ts';
import {Problem} from '../../problem.ts';
import {consumeRateLimit} from '../../rateLimits.ts';
import {lockUser} from '../users/service.ts';
import type {User} from '../users/store.ts';
import {
  createRingNotFoundProblem,
  loadRingState,
  loadSnapshot,
  requireReadAccess,
} from './access.ts';

const WRONG_JOIN_CODE_LIMIT = {keyPrefix: 'join-code', points: 10, duration: 600};

interface MemberOptions {
  role: Role;
  hasJoinCode: boolean;
  switchRing?: boolean;
  now: Date;
}

/** `user` must be locked, since this enforces the free scoring limit. */
export async function saveMember(
  stores: Stores,
  ring: Ring,
  user: User,
  {role, hasJoinCode, switchRing, now}: MemberOptions,
): Promise<void> {
  const userId = user.id;
  if (role === 'scorer' && ring.status === 'open') {
    const scoredRingIds = await stores.memberships.listScoredOpenRingIds(userId);
    if (
      !scoredRingIds.includes(ring.id) &&
      !canScoreAnotherRing(getPlanStatus(user.premiumUntil, now), scoredRingIds.length)
    ) {
      if (!switchRing) {
        throw new Problem(
          403,
          'scoring_limit',
          'A free account scores one open ring at a time. Set switchRing to leave the other.',
        );
      }
      await stores.memberships.setRole(userId, scoredRingIds, 'watcher');
    }
  }
  await stores.memberships.save({
    ringId: ring.id,
    userId,
    role,
    hasJoinCode,
    joinedAt: now.toISOString(),
  });
  await stores.tournaments.addMember(ring.tournamentId, userId);
  await stores.signals.publish({type: 'user.updated', userId, topic: 'rings'});
}

export class MembershipService {
  private readonly joinCodeLimiter: RateLimiterAbstract;

  constructor(private readonly dependencies: Dependencies) {
    this.joinCodeLimiter = dependencies.database.createRateLimiter(WRONG_JOIN_CODE_LIMIT);
  }

  async joinRing(
    userId: string,
    {joinCode, role, switchRing}: RequestBody<'joinRing'>,
  ): Promise<Schemas['RingSnapshot']> {
    const {database, getNow} = this.dependencies;
    // The point is taken before the lookup and returned for a correct code, so parallel guesses all count.
    const limiterKey = hashText(userId);
    await consumeRateLimit(this.joinCodeLimiter, limiterKey);
    const ringId = await database.stores.rings.findOpenRingId(normalizeJoinCode(joinCode));
    if (ringId === undefined) {
      throw createRingNotFoundProblem();
    }
    await this.joinCodeLimiter.reward(limiterKey);

    return database.transact(async stores => {
      const user = await lockUser(stores, userId);
      const {ring} = await loadRingState(stores, ringId);
      await saveMember(stores, ring, user, {role, hasJoinCode: true, switchRing, now: getNow()});
      return loadSnapshot(stores, ringId, userId);
    });
  }

  setRole(
    userId: string,
    ringId: string,
    {role, switchRing}: RequestBody<'setRole'>,
  ): Promise<Schemas['RingSnapshot']> {
    return this.dependencies.database.transact(async stores => {
      const user = await lockUser(stores, userId);
      const {hasJoinCode, isTournamentMember} = await requireReadAccess(stores, ringId, userId);
      if (!isTournamentMember || (role === 'scorer' && !hasJoinCode)) {
        throw new Problem(403, 'join_code_required', 'This role needs a join by code.');
      }
      const {ring} = await loadRingState(stores, ringId);
      await saveMember(stores, ring, user, {
        role,
        hasJoinCode,
        switchRing,
        now: this.dependencies.getNow(),
      });
      return loadSnapshot(stores, ringId, userId);
    });
  }

  leaveRing(userId: string, ringId: string): Promise<void> {
    return this.dependencies.database.transact(async stores => {
      await requireReadAccess(stores, ringId, userId);
      await stores.memberships.delete(ringId, userId);
      await stores.signals.publish({type: 'user.updated', userId, topic: 'rings'});
    });
  }
}
