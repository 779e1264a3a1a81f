import {useCallback, useMemo, useState} from 'react';
import {
  canFightForThirdPlace,
  getBracket,
  hasResult,
  isPlaceholderName,
  suggestPair,
  type Bracket,
  type Conflict,
  type Pairing,
} from '@domain';
import {useToast} from 'components/Toast';
import {useAppDispatch} from 'data/redux/hooks';
import {boutDraftSet} from 'data/redux/slices/boutDrafts';
import {canScore, type RingView} from 'data/redux/slices/rings';
import {getCompetitorName} from 'i18n/formatRing';
import {useAppNavigation} from 'navigation/useAppNavigation';
import {findThirdPlacePairing, layOutColumns} from './bracketLayout';
import {buildBracketTree, type BoutNode, type LiveBout} from './bracketTree';
import {useRunningBout} from './useRunningBout';

type OpenSheet =
  | {kind: 'add'}
  | {kind: 'pair'; pairing: Pairing}
  | {kind: 'bout'; boutId: string}
  | {kind: 'conflict'; conflict: Conflict}
  | {kind: 'competitor'; competitorId: string};

export interface BracketProps {
  view: RingView;
  model: BracketViewModel;
}

export interface BracketViewModel {
  bracket: Bracket;
  columns: BoutNode[][];
  isScorer: boolean;
  runningBout: LiveBout | undefined;
  /** The suggested next bout. Undefined once the bracket is decided. */
  nextPairing: Pairing | undefined;
  isFinalNext: boolean;
  /** Defined while this scorer can start a third-place bout. */
  thirdPlacePairing: Pairing | undefined;
  unusedPlaceholderIds: string[];
  sheet: OpenSheet | undefined;
  openSheet: (sheet: OpenSheet) => void;
  closeSheet: () => void;
  startBout: (pairing: Pairing) => void;
  /** Resumes or starts this scorer's count of the running bout, or shows it to a watcher. */
  openRunningBout: () => void;
}

/** The placeholders that alone keep a mostly fought bracket undecided, as after a wrong count. */
function findUnusedPlaceholderIds(view: RingView, bracket: Bracket): string[] {
  const unusedIds = bracket.unbeatenIds.filter(
    id => isPlaceholderName(getCompetitorName(view, id)) && !hasResult(view, id),
  );
  const isOtherwiseDecided = bracket.unbeatenIds.length === unusedIds.length + 1;
  return isOtherwiseDecided && unusedIds.length <= bracket.bouts.length ? unusedIds : [];
}

export function useBracketViewModel(view: RingView): BracketViewModel {
  const ringId = view.ring.id;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const isScorer = canScore(view);
  const [sheet, openSheet] = useState<OpenSheet>();
  const closeSheet = useCallback(() => openSheet(undefined), []);

  const bracket = useMemo(() => getBracket(view), [view]);
  const {bout: runningBout, isOwn} = useRunningBout(view, bracket);
  const final = useMemo(() => buildBracketTree(bracket, runningBout), [bracket, runningBout]);
  const columns = useMemo(() => layOutColumns(final), [final]);
  const nextPairing = useMemo(() => suggestPair(bracket) ?? undefined, [bracket]);

  const bronzePairing = findThirdPlacePairing(final);
  const canStartThirdPlace =
    isScorer &&
    !runningBout &&
    bracket.thirdPlaceBouts.length === 0 &&
    bronzePairing !== undefined &&
    canFightForThirdPlace(bracket, [bronzePairing.redId, bronzePairing.blueId]);

  function openBoutScreen(): void {
    // The last bout's Undo would cover the counter's buttons.
    showToast(null);
    closeSheet();
    navigation.navigate('Bout', {ringId});
  }

  function startBout({roundNo, isThirdPlace, redId, blueId}: Pairing): void {
    const pairing = {roundNo, isThirdPlace, redId, blueId};
    dispatch(boutDraftSet({ringId, draft: {pairing, awards: []}}));
    openBoutScreen();
  }

  return {
    bracket,
    columns,
    isScorer,
    runningBout,
    nextPairing,
    isFinalNext: bracket.unbeatenIds.length === 2,
    thirdPlacePairing: canStartThirdPlace ? bronzePairing : undefined,
    unusedPlaceholderIds: isScorer && !runningBout ? findUnusedPlaceholderIds(view, bracket) : [],
    sheet,
    openSheet,
    closeSheet,
    startBout,
    openRunningBout: () =>
      isScorer && runningBout && !isOwn ? startBout(runningBout) : openBoutScreen(),
  };
}
