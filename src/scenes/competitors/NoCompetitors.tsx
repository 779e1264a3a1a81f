import type {ReactElement} from 'react';
import {EmptyState} from 'components/EmptyState';
import {canScore, type RingView} from 'data/redux/slices/rings';
import {t} from 'i18n';

export function NoCompetitors({view}: {view: RingView}): ReactElement {
  return (
    <EmptyState
      illustration="bow"
      title={t('ringLive.noCompetitors')}
      message={t(canScore(view) ? 'ringLive.noCompetitorsScorer' : 'ringLive.noCompetitorsWatcher')}
    />
  );
}
