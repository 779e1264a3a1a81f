import {getBracket, suggestPair, type Pairing, type RingState} from '@domain';
import {t} from 'i18n';
import {formatEventType, formatOrdinal, formatScore, joinDetails} from 'i18n/format';
import {formatShortName} from 'i18n/formatName';
import {isStillToFinish} from 'scenes/ring-bracket/runningBout';

/** From the most to the least urgent for someone who wants to be at the right ring. */
const STAGES = [
  'competing',
  'next',
  'tiebreak',
  'waiting',
  'ranked',
  'placed',
  'withdrawn',
] as const;

export interface AthletePosition {
  stage: (typeof STAGES)[number];
  text: string;
  place?: number;
  /** The number of competitors who go first, while `stage` is `waiting` in a scored ring. */
  precedingCount?: number;
}

function getWaitingPosition({ring, competitors}: RingState, competitorId: string): AthletePosition {
  const waitingCompetitors = competitors.filter(({status}) => status === 'waiting');
  const precedingCount = waitingCompetitors.findIndex(({id}) => id === competitorId);
  const values = {ring: ring.label, count: precedingCount};
  if (precedingCount === 0) {
    return {stage: 'competing', text: t('athletes.positions.competing', values)};
  }
  if (precedingCount === 1) {
    const name = formatShortName(waitingCompetitors[0]?.name ?? '', competitors);
    return {stage: 'next', text: t('athletes.positions.nextAfter', {...values, name})};
  }
  return {stage: 'waiting', text: t('athletes.positions.waiting', values), precedingCount};
}

function getBracketPosition(
  state: RingState,
  competitorId: string,
  reportedBouts: Pairing[],
): AthletePosition | undefined {
  const bracket = getBracket(state);
  const values = {ring: state.ring.label};
  const isInPair = (pair: Pairing | null | undefined): boolean =>
    pair?.redId === competitorId || pair?.blueId === competitorId;
  const runningBout = reportedBouts.find(bout => isStillToFinish(bracket, bout));
  if (isInPair(runningBout)) {
    return {stage: 'competing', text: t('athletes.positions.competing', values)};
  }
  if (!bracket.unbeatenIds.includes(competitorId) || bracket.unbeatenIds.length === 1) {
    return undefined;
  }
  // Pairs are called by the judges, so the suggestion is worded as a likelihood.
  return isInPair(suggestPair(bracket, runningBout))
    ? {stage: 'next', text: t('athletes.positions.likelyNext', values)}
    : {stage: 'waiting', text: t('athletes.positions.unbeaten', values)};
}

function getRankedPosition(
  {ring, ranking, tiebreaks}: RingState,
  competitorId: string,
): AthletePosition {
  const row = ranking.find(candidate => candidate.competitorId === competitorId);
  if (!row) {
    return {stage: 'waiting', text: t('athletes.positions.unbeaten', {ring: ring.label})};
  }
  const isTied = tiebreaks.some(
    ({status, competitorIds}) => status === 'open' && competitorIds.includes(competitorId),
  );
  const openStage = isTied ? 'tiebreak' : 'ranked';
  const stage = ring.status === 'closed' ? 'placed' : openStage;
  const text = t(`athletes.positions.${stage}`, {
    ordinal: formatOrdinal(row.place),
    ring: ring.label,
    event: formatEventType(ring.eventType),
  });
  return {
    stage,
    place: row.place,
    text: joinDetails(text, ring.format === 'scored' && formatScore(row.total)),
  };
}

/** `reportedBouts` are the bouts that scorers say are running. Undefined when the competitor was removed. */
export function getAthletePosition(
  state: RingState,
  competitorId: string,
  reportedBouts: Pairing[],
): AthletePosition | undefined {
  const {ring} = state;
  const competitor = state.competitors.find(({id}) => id === competitorId);
  if (!competitor) {
    return undefined;
  }
  if (competitor.status === 'withdrawn') {
    return {stage: 'withdrawn', text: t('athletes.positions.withdrawn', {ring: ring.label})};
  }
  if (ring.status === 'open' && ring.format === 'bracket') {
    return (
      getBracketPosition(state, competitorId, reportedBouts) ??
      getRankedPosition(state, competitorId)
    );
  }
  return competitor.status === 'waiting'
    ? getWaitingPosition(state, competitorId)
    : getRankedPosition(state, competitorId);
}

export function comparePositions(left: AthletePosition, right: AthletePosition): number {
  return (
    STAGES.indexOf(left.stage) - STAGES.indexOf(right.stage) ||
    (left.precedingCount ?? 0) - (right.precedingCount ?? 0)
  );
}
