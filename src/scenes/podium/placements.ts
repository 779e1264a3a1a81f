import {LAST_MEDAL_PLACE, type Placement, type RingState} from '@domain';
import {t} from 'i18n';
import {formatPlace, formatScore} from 'i18n/format';
import {getCompetitorName} from 'i18n/formatRing';

/** What a step holds on a 320 pt screen without breaking inside a word. */
const MAX_STEP_NAME_LENGTH = 24;
const MAX_STEP_WORD_LENGTH = 10;

export interface PlacementRow {
  competitorId: string;
  name: string;
  place: number;
  /** Undefined in a bracket, where points do not decide the place. */
  totalText: string | undefined;
  /** Set when a tiebreak put this competitor ahead of an equal total. */
  tiebreakText: string | undefined;
  /** Set only on the Podium itself: marks are private, so the share image has none. */
  isOwnAthlete?: boolean;
}

function describeTiebreakWin(
  {tiebreaks, ranking}: RingState,
  {competitorId, place}: Placement,
): string | undefined {
  const lastTiebreak = tiebreaks
    .filter(({competitorIds}) => competitorIds.includes(competitorId))
    .at(-1);
  const hasWon = ranking.some(
    other => other.place > place && lastTiebreak?.competitorIds.includes(other.competitorId),
  );
  if (!hasWon) {
    return undefined;
  }
  return t(lastTiebreak?.pickedId ? 'podium.judgesPick' : 'podium.runOff');
}

export function getPlacementRows(state: RingState): PlacementRow[] {
  return state.ranking.map(placement => ({
    competitorId: placement.competitorId,
    name: getCompetitorName(state, placement.competitorId),
    place: placement.place,
    totalText: state.ring.format === 'scored' ? formatScore(placement.total) : undefined,
    tiebreakText: describeTiebreakWin(state, placement),
  }));
}

export function isMedalist({place}: PlacementRow): boolean {
  return place <= LAST_MEDAL_PLACE;
}

export function fitsPodiumStep({name}: PlacementRow): boolean {
  return (
    name.length <= MAX_STEP_NAME_LENGTH &&
    name.split(/[ -]/).every(word => word.length <= MAX_STEP_WORD_LENGTH)
  );
}

/** The rows below the podium. When a step abbreviates a name, the medalists are listed too. */
export function getListedRows(rows: PlacementRow[]): PlacementRow[] {
  return rows.filter(isMedalist).every(fitsPodiumStep)
    ? rows.filter(row => !isMedalist(row))
    : rows;
}

/** The accessibility label of a row. */
export function describePlacement(row: PlacementRow): string {
  return [
    formatPlace(row.place),
    row.name,
    row.totalText,
    row.tiebreakText,
    row.isOwnAthlete && t('athletes.marks.yourAthlete'),
  ]
    .filter(Boolean)
    .join(', ');
}
