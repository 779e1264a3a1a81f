import type {ReactElement} from 'react';
import type {RingView} from 'data/redux/slices/rings';
import {NoCompetitors} from 'scenes/competitors/NoCompetitors';
import {RingFrame} from '../RingFrame';
import {ChipBar} from './ChipBar';
import {RankingList} from './RankingList';
import {ScoredRingSheet} from './ScoredRingSheet';
import {ScorerFooter} from './ScorerFooter';
import {useRankingAnnouncements} from './useRankingAnnouncements';
import {useScoredRingViewModel} from './useScoredRingViewModel';

/** A ring in which each judge shows a score. */
export function ScoredRing({view}: {view: RingView}): ReactElement {
  const viewModel = useScoredRingViewModel(view);
  const {focusedCompetitor, openSheet} = viewModel;
  useRankingAnnouncements(view);

  return (
    <RingFrame
      view={view}
      footer={
        <ScorerFooter view={view} focusedCompetitor={focusedCompetitor} onOpenSheet={openSheet} />
      }
      onReviewConflict={conflict => openSheet({kind: 'conflict', conflict})}>
      {view.competitors.length === 0 ? (
        <NoCompetitors view={view} />
      ) : (
        <>
          <ChipBar
            ringId={view.ring.id}
            competitors={view.competitors}
            focusedId={focusedCompetitor?.id}
            onSelect={viewModel.toggleFocus}
          />
          <RankingList view={view} focusedCompetitor={focusedCompetitor} onOpenSheet={openSheet} />
        </>
      )}
      <ScoredRingSheet view={view} viewModel={viewModel} />
    </RingFrame>
  );
}
