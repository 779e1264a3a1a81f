import {useState} from 'react';
import {v4 as generateUuid} from 'uuid';
import {
  areBoutsEqual,
  createBoutResult,
  findDependentBouts,
  isRefusal,
  type Bout,
  type BoutDecision,
  type Pairing,
  type RecordBoutAction,
} from '@domain';
import {useToast} from 'components/Toast';
import {useSubmitRingAction} from 'data/hooks/useRing';
import type {RingView} from 'data/redux/slices/rings';
import {t} from 'i18n';
import {useServices} from 'services';
import type {LiveBout} from './bracketTree';
import {OPPOSITE_SIDES, type Side} from './runningBout';

interface CorrectionValues extends LiveBout {
  decision: BoutDecision;
  /** Ignored in a points decision. */
  winnerSide: Side;
}

interface CorrectionViewModel {
  values: CorrectionValues;
  isDrawn: boolean;
  canSave: boolean;
  /** The later bouts that saving retracts. */
  dependentBouts: Bout[];
  changeValues: (changes: Partial<CorrectionValues>) => void;
  changePairing: (pairing: Pairing) => void;
  saveCorrection: () => void;
}

/** Replaces `ownBout`. Without one, the result is a second opinion on `bout` and opens a conflict. */
export function useCorrectionViewModel(
  view: RingView,
  bout: Bout,
  ownBout: Bout | undefined,
  onSaved: () => void,
): CorrectionViewModel {
  const submitAction = useSubmitRingAction(view.ring.id);
  const showToast = useToast();
  const {haptics} = useServices();
  const [id] = useState(() => generateUuid());
  const [values, setValues] = useState<CorrectionValues>(() => {
    const {roundNo, isThirdPlace, redId, blueId, redPoints, bluePoints, decision} = bout;
    const winnerSide = bout.winnerId === redId ? 'red' : 'blue';
    return {roundNo, isThirdPlace, redId, blueId, redPoints, bluePoints, decision, winnerSide};
  });

  const {winnerSide, ...fields} = values;
  const action: RecordBoutAction = {
    type: 'recordBout',
    id,
    ...fields,
    winnerId: values.decision === 'points' ? undefined : values[`${winnerSide}Id`],
    replacedBoutId: ownBout?.id,
  };
  const result = createBoutResult(action);
  const dependentBouts =
    ownBout && !isRefusal(result) ? findDependentBouts(view.bouts, ownBout, result) : [];
  const changeValues = (changes: Partial<CorrectionValues>): void =>
    setValues(current => ({...current, ...changes}));

  function changePairing(pairing: Pairing): void {
    const isSwapped = pairing.redId === values.blueId || pairing.blueId === values.redId;
    const swappedValues = {
      redPoints: values.bluePoints,
      bluePoints: values.redPoints,
      winnerSide: OPPOSITE_SIDES[winnerSide],
    };
    changeValues(isSwapped ? {...pairing, ...swappedValues} : pairing);
  }

  function saveCorrection(): void {
    const retractedBoutIds = dependentBouts.map(dependent => dependent.id);
    if (submitAction({...action, retractedBoutIds})) {
      haptics.confirmSave();
      showToast({message: t('bracket.correction.saved')});
      onSaved();
    }
  }

  return {
    values,
    isDrawn: isRefusal(result) && result.refusal === 'bout_drawn',
    canSave:
      !isRefusal(result) && !(areBoutsEqual(result, bout) && result.decision === bout.decision),
    dependentBouts,
    changeValues,
    changePairing,
    saveCorrection,
  };
}
