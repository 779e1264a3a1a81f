import {useState, type ReactElement} from 'react';
import {Button} from 'components/Button';
import {Icon} from 'components/Icon';
import {ObsoleteSheet} from 'components/ObsoleteSheet';
import {Row} from 'components/Row';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {useToast, type Toast} from 'components/Toast';
import type {RingView} from 'data/redux/slices/rings';
import {describeError, t} from 'i18n';
import {formatEventType, joinDetails} from 'i18n/format';
import {formatPosition, formatTiebreakName, getCompetitorName} from 'i18n/formatRing';
import {describeSuggestedScores} from 'scenes/practice/PracticeHint';
import {Keypad} from '../keypad';
import {createKeypadState} from '../keypad/keypadState';
import {
  findNextTarget,
  findTargetBlocker,
  getTargetKey,
  listTargetEntries,
  type ScoreTarget,
} from './scoreTargets';
import {styles} from './styles';
import {useScoreActions} from './useScoreActions';
import {useScoreDraft} from './useScoreDraft';

interface ScoreSheetProps {
  view: RingView;
  initialTarget: ScoreTarget;
  onSaved: (target: ScoreTarget) => void;
  onUndone: (target: ScoreTarget) => void;
  onClose: () => void;
}

/** A toast would cover the keys, so after "Save and next" the confirmation is part of the keypad. */
function SavedNotice({toast: {message, action}}: {toast: Toast}): ReactElement {
  return (
    <Row gap="sm" aria-live="polite" style={styles.savedNotice}>
      <Icon name="check" color="success" size={20} />
      <Text variant="captionStrong" numberOfLines={1} maxScale={1.15} style={styles.fill}>
        {message}
      </Text>
      {action && <Button variant="text" {...action} />}
    </Row>
  );
}

export function ScoreSheet({
  view,
  initialTarget,
  onSaved,
  onUndone,
  onClose,
}: ScoreSheetProps): ReactElement {
  const showToast = useToast();
  const {findOwnEntry, saveScore} = useScoreActions(view);
  const [{target, notice}, setStep] = useState<{target: ScoreTarget; notice?: Toast}>({
    target: initialTarget,
  });
  const targetKey = getTargetKey(target);
  const nextTarget = findNextTarget(view, target);
  const name = getCompetitorName(view, target.competitorId);
  const shownEntry = findOwnEntry(target) ?? listTargetEntries(view, target)[0];
  const {initialDraft, storeDraft, clearDraft} = useScoreDraft(view.ring.id, targetKey);
  // An edit always starts from the saved score: a cancelled edit must not pass for it.
  const draft = shownEntry ? undefined : initialDraft;

  function submitScores(scores: number[], followingTarget?: ScoreTarget): void {
    const toast = saveScore(target, scores, () => {
      setStep({target});
      onUndone(target);
    });
    if (!toast) {
      return;
    }
    clearDraft();
    onSaved(target);
    if (followingTarget) {
      setStep({target: followingTarget, notice: toast});
    } else {
      showToast(toast);
      onClose();
    }
  }

  const blocker = findTargetBlocker(view, target);
  if (blocker) {
    return <ObsoleteSheet message={describeError(blocker)} onClose={onClose} />;
  }
  return (
    <Sheet
      title={t('ringLive.keypad.title', {name})}
      isTitleHidden
      isScrollable={false}
      onClose={onClose}>
      <Keypad
        key={targetKey}
        ringState={view}
        name={name}
        subtitle={
          target.round > 0
            ? formatTiebreakName(target.round)
            : joinDetails(
                formatPosition(view, target.competitorId),
                formatEventType(view.ring.eventType),
              )
        }
        hint={describeSuggestedScores(view, target)}
        initialState={draft ?? createKeypadState(view.ring.judgeCount, shownEntry?.judgeScores)}
        notice={notice && <SavedNotice toast={notice} />}
        onChange={shownEntry ? undefined : storeDraft}
        onSave={submitScores}
        onSaveAndNext={nextTarget && (scores => submitScores(scores, nextTarget))}
      />
    </Sheet>
  );
}
