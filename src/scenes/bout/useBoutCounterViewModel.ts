import {v4 as generateUuid} from 'uuid';
import {
  createBoutResult,
  getTargetPoints,
  isRefusal,
  type BoutDecision,
  type Pairing,
  type RecordBoutAction,
} from '@domain';
import {useToast} from 'components/Toast';
import {useKeepAwake} from 'data/hooks/useKeepAwake';
import {useSubmitRingAction} from 'data/hooks/useRing';
import {useAppDispatch} from 'data/redux/hooks';
import {
  boutDraftSet,
  lastAwardUndone,
  pointsAwarded,
  type BoutDraft,
  type PointAward,
} from 'data/redux/slices/boutDrafts';
import type {RingView} from 'data/redux/slices/rings';
import {t} from 'i18n';
import {getShortName} from 'i18n/formatRing';
import {useAppNavigation} from 'navigation/useAppNavigation';
import {formatBoutResult, formatBoutScore} from 'scenes/ring-bracket/bracketText';
import type {LiveBout} from 'scenes/ring-bracket/bracketTree';
import {changeDraftPairing, sumDraftPoints} from 'scenes/ring-bracket/runningBout';
import {clearBoutDraft} from 'scenes/ring-bracket/useRunningBout';
import {useServices} from 'services';

export interface BoutEnding {
  decision: BoutDecision;
  winnerId?: string;
}

interface BoutCounterViewModel {
  bout: LiveBout;
  lastAward: PointAward | undefined;
  finishLabel: string;
  isDrawn: boolean;
  isTargetReached: boolean;
  awardPoints: (award: PointAward) => void;
  undoAward: () => void;
  swapSides: () => void;
  changePairing: (pairing: Pairing) => void;
  finishBout: (ending: BoutEnding) => void;
  discardBout: () => void;
}

function getFinishLabel(view: RingView, {redId, blueId, redPoints, bluePoints}: LiveBout): string {
  if (redPoints === bluePoints) {
    return t(redPoints === 0 ? 'bracket.bout.unscored' : 'bracket.bout.drawn');
  }
  return t('bracket.bout.finish', {
    name: getShortName(view, redPoints > bluePoints ? redId : blueId),
    score: formatBoutScore(Math.max(redPoints, bluePoints), Math.min(redPoints, bluePoints)),
  });
}

export function useBoutCounterViewModel(
  view: RingView,
  draft: BoutDraft,
  onLeave: () => void,
): BoutCounterViewModel {
  const ringId = view.ring.id;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const submitAction = useSubmitRingAction(ringId);
  const showToast = useToast();
  const {haptics} = useServices();
  useKeepAwake(true);
  const bout = sumDraftPoints(draft);

  function changePairing(pairing: Pairing): void {
    haptics.confirmKey();
    dispatch(boutDraftSet({ringId, draft: changeDraftPairing(draft, pairing)}));
  }

  function resumeBout(): void {
    dispatch(boutDraftSet({ringId, draft}));
    navigation.navigate('Bout', {ringId});
  }

  function leaveBout(message: string, onUndo: () => void): void {
    onLeave();
    dispatch(clearBoutDraft(ringId));
    showToast({message, action: {label: t('common.undo'), onPress: onUndo}});
  }

  function finishBout(ending: BoutEnding): void {
    const action: RecordBoutAction = {type: 'recordBout', id: generateUuid(), ...bout, ...ending};
    const result = createBoutResult(action);
    if (!submitAction(action) || isRefusal(result)) {
      haptics.signalError();
      return;
    }
    haptics.confirmSave();
    leaveBout(formatBoutResult(view, result), () => {
      if (submitAction({type: 'retractBout', boutId: action.id})) {
        resumeBout();
      }
    });
  }

  return {
    bout,
    lastAward: draft.awards.at(-1),
    finishLabel: getFinishLabel(view, bout),
    isDrawn: bout.redPoints === bout.bluePoints,
    isTargetReached:
      Math.max(bout.redPoints, bout.bluePoints) >= getTargetPoints(view.ring.eventType),
    awardPoints(award) {
      haptics.confirmKey();
      dispatch(pointsAwarded({ringId, award}));
    },
    undoAward() {
      haptics.confirmKey();
      dispatch(lastAwardUndone(ringId));
    },
    swapSides: () => changePairing({...draft.pairing, redId: bout.blueId, blueId: bout.redId}),
    changePairing,
    finishBout,
    discardBout: () => leaveBout(t('bracket.bout.discarded'), resumeBout),
  };
}
