import type {RingState, Tiebreak} from '@domain';
import {t} from 'i18n';
import {formatPlace, formatScore} from 'i18n/format';
import {formatShortName} from 'i18n/formatName';

export function getCompetitorName({competitors}: RingState, competitorId: string): string {
  return competitors.find(({id}) => id === competitorId)?.name ?? '';
}

export function getShortName(state: RingState, competitorId: string): string {
  return formatShortName(getCompetitorName(state, competitorId), state.competitors);
}

/** For example "6 of 8", not counting those who are withdrawn. */
export function formatPosition({competitors}: RingState, competitorId: string): string {
  const participants = competitors.filter(
    ({id, status}) => status !== 'withdrawn' || id === competitorId,
  );
  return t('ringLive.position', {
    number: participants.findIndex(({id}) => id === competitorId) + 1,
    count: participants.length,
  });
}

export function formatTiebreakName(round: number): string {
  return t(round > 1 ? 'ringLive.tiebreak.repeatedName' : 'ringLive.tiebreak.name', {round});
}

export function formatTiebreakTitle({round, place}: Tiebreak): string {
  return t(round > 1 ? 'ringLive.tiebreak.repeatedTitle' : 'ringLive.tiebreak.title', {
    round,
    place: formatPlace(place),
  });
}

/** The competitor's outcome in one tiebreak round, or undefined while they have none. */
export function formatTiebreakOutcome(
  {round, pickedId, totals}: Tiebreak,
  competitorId: string,
): string | undefined {
  if (pickedId !== null) {
    return pickedId === competitorId
      ? t('ringLive.tiebreak.pick')
      : `${formatTiebreakName(round)}: ${t('ringLive.tiebreak.notPicked').toLowerCase()}`;
  }
  const total = totals.find(item => item.competitorId === competitorId)?.total;
  return total === undefined ? undefined : `${formatTiebreakName(round)}: ${formatScore(total)}`;
}
