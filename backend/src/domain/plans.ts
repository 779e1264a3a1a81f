const FREE_SCORED_RING_COUNT = 1;

/** `lapsed` keeps premium data readable; otherwise it has the limits of `free`. */
export type PlanStatus = 'free' | 'premium' | 'lapsed';

export function getPlanStatus(premiumUntil: string | null, now: Date): PlanStatus {
  if (premiumUntil === null) {
    return 'free';
  }
  return new Date(premiumUntil) > now ? 'premium' : 'lapsed';
}

export function canScoreAnotherRing(planStatus: PlanStatus, scoredRingCount: number): boolean {
  return planStatus === 'premium' || scoredRingCount < FREE_SCORED_RING_COUNT;
}
