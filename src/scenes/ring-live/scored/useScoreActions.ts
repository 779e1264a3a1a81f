import {v4 as generateUuid} from 'uuid';
import {sumScores, type ScoreEntry} from '@domain';
import {useToast, type Toast} from 'components/Toast';
import {useSubmitRingAction} from 'data/hooks/useRing';
import {useAppSelector} from 'data/redux/hooks';
import {selectAuthorId} from 'data/redux/selectors';
import type {ScorerAction} from 'data/redux/slices/queue';
import type {RingView} from 'data/redux/slices/rings';
import {t} from 'i18n';
import {formatScore} from 'i18n/format';
import {getShortName} from 'i18n/formatRing';
import {useServices} from 'services';
import {listTargetEntries, listTiebreakEntries, type ScoreTarget} from './scoreTargets';

interface ScoreActions {
  authorId: string;
  findOwnEntry: (target: ScoreTarget) => ScoreEntry | undefined;
  /** Returns the confirmation with its Undo, or null when the score is refused. */
  saveScore: (target: ScoreTarget, judgeScores: number[], onUndo: () => void) => Toast | null;
  /** Returns the Undo action, or null when the pick is refused. */
  savePick: (target: ScoreTarget) => Toast['action'] | null;
  retractEntry: (entry: ScoreEntry) => void;
}

function createEntryAction(
  {competitorId, round, groupIds}: ScoreTarget,
  judgeScores: number[],
): ScorerAction & {id: string} {
  const fields = {id: generateUuid(), competitorId, round, ...(round > 0 && {groupIds})};
  return judgeScores.length > 0
    ? {type: 'addEntry', ...fields, judgeScores}
    : {type: 'addPick', ...fields};
}

export function useScoreActions(view: RingView): ScoreActions {
  const ringId = view.ring.id;
  const submitAction = useSubmitRingAction(ringId);
  const showToast = useToast();
  const {haptics} = useServices();
  const authorId = useAppSelector(state => selectAuthorId(state, ringId));
  const findOwnEntry = (target: ScoreTarget): ScoreEntry | undefined =>
    listTargetEntries(view, target).find(entry => entry.authorId === authorId);
  const restoreEntry = (entry: ScoreEntry): boolean =>
    submitAction(createEntryAction(entry, entry.judgeScores));

  function submitEntry(action: ScorerAction): boolean {
    const isApplied = submitAction(action);
    if (isApplied) {
      haptics.confirmSave();
    }
    return isApplied;
  }

  return {
    authorId,
    findOwnEntry,
    saveScore(target, judgeScores, onUndo) {
      const previousEntry = findOwnEntry(target);
      const action = createEntryAction(target, judgeScores);
      if (!submitEntry(action)) {
        return null;
      }
      function undoScore(): void {
        if (
          previousEntry
            ? restoreEntry(previousEntry)
            : submitAction({type: 'retractEntry', entryId: action.id})
        ) {
          onUndo();
        }
      }
      return {
        message: t('ringLive.saved', {
          total: formatScore(sumScores(judgeScores)),
          name: getShortName(view, target.competitorId),
        }),
        action: {label: t('common.undo'), onPress: undoScore},
      };
    },
    savePick(target) {
      const previousEntries = listTiebreakEntries(view, target).filter(
        entry => entry.authorId === authorId,
      );
      const action = createEntryAction(target, []);
      function undoPick(): void {
        if (submitAction({type: 'retractEntry', entryId: action.id})) {
          previousEntries.forEach(restoreEntry);
        }
      }
      return submitEntry(action) ? {label: t('common.undo'), onPress: undoPick} : null;
    },
    retractEntry(entry) {
      if (submitAction({type: 'retractEntry', entryId: entry.id})) {
        showToast({
          message: t(entry.isPick ? 'ringLive.tiebreak.pickRemoved' : 'ringLive.scoreRemoved'),
          action: {label: t('common.undo'), onPress: () => restoreEntry(entry)},
        });
      }
    },
  };
}
