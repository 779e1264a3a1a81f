import {LAST_MEDAL_PLACE} from '../limits.ts';
import type {Placement, Ring, RingState, Role} from './state.ts';

export type RingOverview = Pick<RingState, 'ring' | 'competitors' | 'ranking'>;

/** What a list shows of a ring. */
export interface RingSummary {
  ring: Ring;
  role: Role | null;
  participantCount: number;
  performedCount: number;
  leaders: (Placement & {name: string})[];
}

export function summarizeRing(
  {ring, competitors, ranking}: RingOverview,
  role: Role | null,
): RingSummary {
  const participants = competitors.filter(({status}) => status !== 'withdrawn');
  return {
    ring,
    role,
    participantCount: participants.length,
    performedCount: participants.filter(({status}) => status !== 'waiting').length,
    leaders: ranking
      .filter(({place}) => place <= LAST_MEDAL_PLACE)
      .map(({competitorId, place, total}) => ({
        competitorId,
        place,
        total,
        name: competitors.find(({id}) => id === competitorId)?.name ?? '',
      })),
  };
}
