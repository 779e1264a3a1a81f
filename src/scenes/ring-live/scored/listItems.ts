import {getCountedEntries, type RingState} from '@domain';
import {t} from 'i18n';
import {formatScores} from 'i18n/format';
import {formatTiebreakOutcome} from 'i18n/formatRing';

/** Only primitive fields, so that a memoized row renders again only when it changes. */
export interface CompetitorItem {
  kind: 'competitor';
  id: string;
  name: string;
  isFirst: boolean;
  isLast: boolean;
  isPending: boolean;
  /** For a competitor without a place. */
  statusText?: string;
  /** The index in the ranking, which differs from `place` in a tie. */
  rankIndex?: number;
  place?: number;
  total?: number;
  scoresText?: string;
  tiebreakText?: string;
  isTied?: boolean;
  isProvisional?: boolean;
}

export type ListItem = CompetitorItem | {kind: 'heading'; id: string; title: string};

function markEnds(items: Omit<CompetitorItem, 'kind' | 'isFirst' | 'isLast'>[]): CompetitorItem[] {
  return items.map((item, index) => ({
    ...item,
    kind: 'competitor',
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
}

/** The ranking, then those still to go, then the withdrawn. */
export function buildListItems(
  state: RingState,
  focusedId: string | undefined,
  pendingIds: Set<string>,
): ListItem[] {
  const countedEntries = getCountedEntries(state.entries);
  const competitorsById = new Map(state.competitors.map(competitor => [competitor.id, competitor]));

  const rankedItems = state.ranking.map(
    ({competitorId: id, place, total, isProvisional}, rankIndex) => ({
      id,
      name: competitorsById.get(id)?.name ?? '',
      isPending: pendingIds.has(id),
      rankIndex,
      place,
      total,
      isProvisional,
      isTied: competitorsById.get(id)?.status === 'tiebreak',
      scoresText: formatScores(countedEntries.get(id)?.judgeScores ?? []),
      tiebreakText: state.tiebreaks
        .flatMap(
          tiebreak =>
            (tiebreak.competitorIds.includes(id) && formatTiebreakOutcome(tiebreak, id)) || [],
        )
        .join('\n'),
    }),
  );

  function buildSection(status: 'waiting' | 'withdrawn', title: string): ListItem[] {
    const items = state.competitors
      .filter(competitor => competitor.status === status)
      .map(({id, name}) => ({
        id,
        name,
        isPending: pendingIds.has(id),
        statusText: t(id === focusedId ? 'ringLive.upNow' : `ringLive.${status}`),
      }));
    return items.length === 0 ? [] : [{kind: 'heading', id: status, title}, ...markEnds(items)];
  }

  return [
    ...markEnds(rankedItems),
    ...buildSection('waiting', t('ringLive.stillToGo')),
    ...buildSection('withdrawn', t('ringLive.withdrawn')),
  ];
}
