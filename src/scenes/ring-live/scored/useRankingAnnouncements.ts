import {useEffect, useRef} from 'react';
import {AccessibilityInfo} from 'react-native';
import type {RingState} from '@domain';
import {t} from 'i18n';
import {formatPlace, formatScore} from 'i18n/format';
import {getCompetitorName} from 'i18n/formatRing';

/** Tells a screen reader the first row with a new total or, without one, the first with a new place. */
export function useRankingAnnouncements(state: RingState): void {
  const previousRanking = useRef(state.ranking);
  useEffect(() => {
    const previousRows = new Map(previousRanking.current.map(row => [row.competitorId, row]));
    previousRanking.current = state.ranking;
    const changedRow =
      state.ranking.find(row => row.total !== previousRows.get(row.competitorId)?.total) ??
      state.ranking.find(row => row.place !== previousRows.get(row.competitorId)?.place);
    if (changedRow) {
      const {competitorId, total, place} = changedRow;
      AccessibilityInfo.announceForAccessibility(
        t('ringLive.rankingChange', {
          name: getCompetitorName(state, competitorId),
          total: formatScore(total),
          place: formatPlace(place),
        }),
      );
    }
  }, [state]);
}
