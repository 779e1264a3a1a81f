import {useState} from 'react';
import {
  getBracket,
  getLastRoundNo,
  isSamePair,
  suggestRoundNo,
  type Pairing,
  type RingState,
} from '@domain';
import {formatRound} from './bracketText';
import {buildBracketTree} from './bracketTree';
import {OPPOSITE_SIDES, type Side} from './runningBout';

type Selection = Partial<Record<Side, string>>;

interface PairViewModel {
  candidateIds: string[];
  selection: Selection;
  /** The side that the next picked name fills. */
  activeSide: Side;
  roundNo: number;
  roundOptions: {value: number; text: string}[];
  /** Undefined while a side is empty. */
  pairing: Pairing | undefined;
  setActiveSide: (side: Side) => void;
  pickCompetitor: (competitorId: string) => void;
  pickRound: (roundNo: number) => void;
}

/** A correction can name any competitor and round; a new bout only those that are still possible. */
export function usePairViewModel(
  view: RingState,
  initialPairing: Pairing,
  isCorrection: boolean,
): PairViewModel {
  const [pickedIds, setPickedIds] = useState({
    red: initialPairing.redId,
    blue: initialPairing.blueId,
  });
  const [activeSide, setActiveSide] = useState<Side>('red');
  const [pickedRoundNo, setPickedRoundNo] = useState<number>();

  const bracket = getBracket(view);
  const candidateIds = isCorrection ? bracket.participantIds : bracket.unbeatenIds;
  const red = candidateIds.find(id => id === pickedIds.red);
  const blue = candidateIds.find(id => id === pickedIds.blue);
  const pairIds = [red, blue].filter(id => id !== undefined);

  const minRoundNo = isCorrection ? 1 : getLastRoundNo(bracket.bouts, pairIds) + 1;
  const finalRoundNo = buildBracketTree(bracket)?.roundNo ?? 1;
  const keepsInitialRound =
    isCorrection ||
    isSamePair(initialPairing, {...initialPairing, redId: pickedIds.red, blueId: pickedIds.blue});
  const defaultRoundNo = keepsInitialRound
    ? initialPairing.roundNo
    : suggestRoundNo(bracket, pairIds);
  const roundNo = Math.max(minRoundNo, pickedRoundNo ?? defaultRoundNo);
  const roundOptions = Array.from({length: finalRoundNo - minRoundNo + 1}, (_, index) => ({
    value: minRoundNo + index,
    text: formatRound(minRoundNo + index, finalRoundNo),
  }));

  function pickCompetitor(competitorId: string): void {
    const otherSide = OPPOSITE_SIDES[activeSide];
    const otherId = pickedIds[pickedIds[otherSide] === competitorId ? activeSide : otherSide];
    setPickedIds({...pickedIds, [activeSide]: competitorId, [otherSide]: otherId});
    setActiveSide(otherSide);
  }

  return {
    candidateIds,
    selection: {red, blue},
    activeSide,
    roundNo,
    roundOptions,
    pairing: red && blue ? {roundNo, isThirdPlace: false, redId: red, blueId: blue} : undefined,
    setActiveSide,
    pickCompetitor,
    pickRound: setPickedRoundNo,
  };
}
