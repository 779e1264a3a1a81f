import {useCallback, useState} from 'react';
import type {Competitor, Conflict, Tiebreak} from '@domain';
import type {RingView} from 'data/redux/slices/rings';
import {findNextWaitingId, type ScoreTarget} from './scoreTargets';

export type OpenSheet =
  | {kind: 'score'; target: ScoreTarget}
  | {kind: 'competitor'; competitorId: string}
  | {kind: 'tiebreak'; tiebreak: Tiebreak}
  | {kind: 'conflict'; conflict: Conflict}
  | {kind: 'add'};

/** The user's choice, or else whoever waits next after the last competitor that this phone scored. */
interface Focus {
  chosenId?: string;
  lastScoredId?: string;
}

export interface ScoredRingViewModel {
  focusedCompetitor: Competitor | undefined;
  sheet: OpenSheet | null;
  toggleFocus: (competitorId: string) => void;
  /** Focuses the next waiting competitor after `target`. */
  advanceFocus: (target: ScoreTarget) => void;
  /** Focuses `target` again after its score was undone. */
  restoreFocus: (target: ScoreTarget) => void;
  openSheet: (sheet: OpenSheet) => void;
  closeSheet: () => void;
}

export function useScoredRingViewModel(view: RingView): ScoredRingViewModel {
  const [focus, setFocus] = useState<Focus>({});
  const [sheet, setSheet] = useState<OpenSheet | null>(null);

  const findParticipant = (competitorId?: string): Competitor | undefined =>
    view.competitors.find(({id, status}) => id === competitorId && status !== 'withdrawn');
  const nextWaitingId = findNextWaitingId(view, focus.lastScoredId) ?? findNextWaitingId(view);

  return {
    focusedCompetitor: findParticipant(focus.chosenId) ?? findParticipant(nextWaitingId),
    sheet,
    toggleFocus: useCallback(
      id => setFocus(current => ({...current, chosenId: current.chosenId === id ? undefined : id})),
      [],
    ),
    advanceFocus: ({competitorId}) => setFocus({lastScoredId: competitorId}),
    restoreFocus: ({competitorId, round}) => setFocus(round === 0 ? {chosenId: competitorId} : {}),
    openSheet: setSheet,
    closeSheet: useCallback(() => setSheet(null), []),
  };
}
