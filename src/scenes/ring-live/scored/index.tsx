import {useDeferredValue, type ReactElement} from 'react';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {IconButton} from 'components/IconButton';
import {Row} from 'components/Row';
import {canScore, type RingView} from 'data/redux/slices/rings';
import {t} from 'i18n';
import {formatTiebreakTitle, getShortName} from 'i18n/formatRing';
import {CloseRingButton} from 'scenes/close-ring';
import {OpponentInsights} from 'scenes/notes/OpponentInsights';
import {PracticeScoreHint} from 'scenes/practice/PracticeHint';
import {RingFrame} from '../RingFrame';
import {ChipBar} from './ChipBar';
import {FocusCard} from './FocusCard';
import {RankingList} from './RankingList';
import {ScoredRingSheet} from './ScoredRingSheet';
import {createMainTarget} from './scoreTargets';
import {useRankingAnnouncements} from './useRankingAnnouncements';
import {useScoredRingViewModel, type ScoredRingViewModel} from './useScoredRingViewModel';

function ScorerFooter({
  view,
  viewModel,
}: {
  view: RingView;
  viewModel: ScoredRingViewModel;
}): ReactElement {
  const {focusedCompetitor, dueTiebreaks, openSheet} = viewModel;
  const [tiebreak] = dueTiebreaks;
  const openAddSheet = (): void => openSheet({kind: 'add'});
  if (focusedCompetitor) {
    const {id, status} = focusedCompetitor;
    return (
      <Row align="stretch">
        <IconButton
          isFilled
          icon="account-plus"
          label={t('competitors.add')}
          onPress={openAddSheet}
        />
        <Button
          isFlexible
          label={t(status === 'waiting' ? 'ringLive.enterScoreFor' : 'ringLive.editScoreFor', {
            name: getShortName(view, id),
          })}
          onPress={() => openSheet({kind: 'score', target: createMainTarget(id)})}
        />
      </Row>
    );
  }
  if (tiebreak) {
    return (
      <Button
        icon="scale-balance"
        label={t('ringLive.tiebreak.start')}
        onPress={() => openSheet({kind: 'tiebreak', tiebreak})}
      />
    );
  }
  return view.ranking.length === 0 ? (
    <Button icon="account-plus" label={t('competitors.add')} onPress={openAddSheet} />
  ) : (
    <CloseRingButton view={view} />
  );
}

/** A ring in which each judge shows a score. */
export function ScoredRing({view}: {view: RingView}): ReactElement {
  const viewModel = useScoredRingViewModel(view);
  const {focusedCompetitor, openSheet, openCompetitor} = viewModel;
  useRankingAnnouncements(view);
  // The chips follow a frame later, so that they never delay the ranking.
  const chipCompetitors = useDeferredValue(view.competitors);
  const chipFocusId = useDeferredValue(focusedCompetitor?.id);

  const listHeader = (
    <>
      {viewModel.dueTiebreaks.map(tiebreak => (
        <Banner
          key={tiebreak.place}
          tone="gold"
          icon="scale-balance"
          title={formatTiebreakTitle(tiebreak)}
          message={view.competitors
            .flatMap(({id}) => (tiebreak.competitorIds.includes(id) ? getShortName(view, id) : []))
            .join(', ')}
          action={{
            label: t(canScore(view) ? 'ringLive.tiebreak.start' : 'ringLive.tiebreak.view'),
            onPress: () => openSheet({kind: 'tiebreak', tiebreak}),
          }}
        />
      ))}
      {focusedCompetitor && (
        <FocusCard
          view={view}
          competitor={focusedCompetitor}
          onPress={() => openCompetitor(focusedCompetitor.id)}
        />
      )}
      {focusedCompetitor && <OpponentInsights view={view} competitorIds={[focusedCompetitor.id]} />}
      {focusedCompetitor && <PracticeScoreHint state={view} competitor={focusedCompetitor} />}
    </>
  );

  return (
    <RingFrame
      view={view}
      footer={<ScorerFooter view={view} viewModel={viewModel} />}
      onReviewConflict={conflict => openSheet({kind: 'conflict', conflict})}>
      {view.competitors.length === 0 ? (
        <EmptyState
          illustration="bow"
          title={t('ringLive.noCompetitors')}
          message={t(
            canScore(view) ? 'ringLive.noCompetitorsScorer' : 'ringLive.noCompetitorsWatcher',
          )}
        />
      ) : (
        <>
          <ChipBar
            ringId={view.ring.id}
            competitors={chipCompetitors}
            focusedId={chipFocusId}
            onSelect={viewModel.toggleFocus}
          />
          <RankingList
            view={view}
            focusedId={focusedCompetitor?.id}
            header={listHeader}
            onSelect={openCompetitor}
          />
        </>
      )}
      <ScoredRingSheet view={view} viewModel={viewModel} />
    </RingFrame>
  );
}
