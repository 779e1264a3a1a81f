import {getBracket} from '@domain';
import type {ListedRing} from 'data/ringList';
import {t} from 'i18n';

export interface RingProgress {
  text: string;
  /** From 0 to 1. */
  fraction: number;
}

export function getRingProgress({
  ring,
  participantCount,
  performedCount,
  view,
}: ListedRing): RingProgress {
  if (ring.format === 'scored' && participantCount > 0) {
    return {
      text: t('home.scoredCount', {done: performedCount, total: participantCount}),
      fraction: performedCount / participantCount,
    };
  }
  const boutCount = view && getBracket(view).bouts.length;
  const totalBoutCount = participantCount - 1;
  if (boutCount && totalBoutCount > 0) {
    return {
      text: t('home.boutCount', {done: boutCount, count: totalBoutCount}),
      fraction: Math.min(boutCount / totalBoutCount, 1),
    };
  }
  return {text: t('home.competitorCount', {count: participantCount}), fraction: 0};
}
