import {
  getBracket,
  getLoserId,
  getPoints,
  type BoutResult,
  type Pairing,
  type RingState,
} from '@domain';
import {t} from 'i18n';
import {getShortName} from 'i18n/formatRing';
import {layOutColumns} from './bracketLayout';
import {buildBracketTree} from './bracketTree';
import {hasSamePairing} from './runningBout';

type RoundKey = 'first' | 'numbered' | 'quarterfinal' | 'semifinal' | 'final';

function getRoundKey(roundNo: number, finalRoundNo: number): RoundKey {
  const remainingRoundCount = finalRoundNo - roundNo;
  if (remainingRoundCount <= 0) {
    return 'final';
  }
  if (remainingRoundCount === 1) {
    return 'semifinal';
  }
  if (roundNo === 1) {
    return 'first';
  }
  return remainingRoundCount === 2 ? 'quarterfinal' : 'numbered';
}

export function formatRound(roundNo: number, finalRoundNo: number): string {
  return t(`bracket.round.${getRoundKey(roundNo, finalRoundNo)}`, {number: roundNo});
}

export function formatColumn(columnIndex: number, columnCount: number): string {
  const number = columnIndex + 1;
  return t(`bracket.column.${getRoundKey(number, columnCount)}`, {number});
}

/** A recorded bout is named after its column in the drawing, any other after its round number. */
export function formatBoutRound(state: RingState, pairing: Pairing): string {
  if (pairing.isThirdPlace) {
    return t('bracket.round.thirdPlace');
  }
  const final = buildBracketTree(getBracket(state));
  const columns = layOutColumns(final);
  const columnIndex = columns.findIndex(column =>
    column.some(node => node.kind === 'finished' && hasSamePairing(node.bout, pairing)),
  );
  return columnIndex >= 0
    ? formatRound(columnIndex + 1, columns.length)
    : formatRound(pairing.roundNo, final?.roundNo ?? 1);
}

export function formatPair(state: RingState, {redId, blueId}: Pairing): string {
  return t('bracket.pair', {red: getShortName(state, redId), blue: getShortName(state, blueId)});
}

export function formatBoutScore(first: number, second: number): string {
  return t('bracket.score', {first, second});
}

export function formatBoutResult(state: RingState, bout: BoutResult): string {
  const loserId = getLoserId(bout);
  return t(`bracket.results.${bout.decision}`, {
    winner: getShortName(state, bout.winnerId),
    loser: getShortName(state, loserId),
    score: formatBoutScore(getPoints(bout, bout.winnerId), getPoints(bout, loserId)),
  });
}

/** What stands beside a name on a finished bout's card: the points, or how the bout ended. */
export function formatSideResult(bout: BoutResult, competitorId: string): string {
  if (bout.decision === 'points') {
    return String(getPoints(bout, competitorId));
  }
  if (bout.winnerId === competitorId) {
    return t('bracket.marks.won');
  }
  return t(`bracket.marks.${bout.decision === 'winner_only' ? 'none' : bout.decision}`);
}
