import type {ReactElement} from 'react';
import {getOpenConflicts, type Conflict} from '@domain';
import {ObsoleteSheet} from 'components/ObsoleteSheet';
import type {RingView} from 'data/redux/slices/rings';
import {AddCompetitorsSheet} from 'scenes/competitors/AddCompetitorsSheet';
import {CompetitorSheet} from 'scenes/competitors/CompetitorSheet';
import {CompetitorScores} from './CompetitorScores';
import {ConflictSheet} from './ConflictSheet';
import {ScoreSheet} from './ScoreSheet';
import {createMainTarget, findTiebreak, getTargetKey} from './scoreTargets';
import {TiebreakSheet} from './TiebreakSheet';
import type {ScoredRingViewModel} from './useScoredRingViewModel';

/** A conflict's id changes when the server confirms it, so it is found by its subject. */
function findCurrentConflict(view: RingView, conflict: Conflict): Conflict | undefined {
  return getOpenConflicts(view).find(
    candidate => getTargetKey(candidate) === getTargetKey(conflict),
  );
}

export function ScoredRingSheet({
  view,
  viewModel,
}: {
  view: RingView;
  viewModel: ScoredRingViewModel;
}): ReactElement | null {
  const {sheet, openSheet, closeSheet} = viewModel;
  switch (sheet?.kind) {
    case undefined:
      return null;
    case 'add':
      return <AddCompetitorsSheet view={view} onClose={closeSheet} />;
    case 'score':
      return (
        <ScoreSheet
          view={view}
          initialTarget={sheet.target}
          onSaved={viewModel.advanceFocus}
          onUndone={viewModel.restoreFocus}
          onClose={closeSheet}
        />
      );
    case 'conflict': {
      const conflict = findCurrentConflict(view, sheet.conflict);
      return conflict ? (
        <ConflictSheet view={view} conflict={conflict} onClose={closeSheet} />
      ) : (
        <ObsoleteSheet onClose={closeSheet} />
      );
    }
    case 'tiebreak': {
      const tiebreak = findTiebreak(view, {
        round: sheet.tiebreak.round,
        groupIds: sheet.tiebreak.competitorIds,
      });
      return tiebreak ? (
        <TiebreakSheet
          view={view}
          tiebreak={tiebreak}
          onEnterScore={target => openSheet({kind: 'score', target})}
          onClose={closeSheet}
        />
      ) : (
        <ObsoleteSheet onClose={closeSheet} />
      );
    }
    case 'competitor': {
      const competitor = view.competitors.find(({id}) => id === sheet.competitorId);
      return competitor ? (
        <CompetitorSheet view={view} competitor={competitor} onClose={closeSheet}>
          <CompetitorScores
            view={view}
            competitor={competitor}
            onEnterScore={() => openSheet({kind: 'score', target: createMainTarget(competitor.id)})}
            onOpenTiebreak={tiebreak => openSheet({kind: 'tiebreak', tiebreak})}
            onClose={closeSheet}
          />
        </CompetitorSheet>
      ) : null;
    }
  }
}
