import {useState, type ReactElement, type ReactNode} from 'react';
import {hasResult, isPlaceholderName, type Competitor} from '@domain';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {ListGroup, ListRow} from 'components/List';
import {Sheet} from 'components/Sheet';
import {useToast} from 'components/Toast';
import {useIsTournamentMember} from 'data/hooks/useMarks';
import {useSubmitRingAction} from 'data/hooks/useRing';
import {canScore, type RingView} from 'data/redux/slices/rings';
import {t} from 'i18n';
import {joinDetails} from 'i18n/format';
import {formatPosition} from 'i18n/formatRing';
import {RecordClipRow} from 'scenes/clip-recorder/RecordClipRow';
import {AthletePickerSheet, MarkRow} from 'scenes/marks';
import {CompetitorNotes} from 'scenes/notes/CompetitorNotes';
import {NoteSheet} from 'scenes/notes/NoteSheet';
import type {RingNote} from 'scenes/notes/useRingOpponents';
import {RenameSheet} from './RenameSheet';

interface CompetitorSheetProps {
  view: RingView;
  competitor: Competitor;
  onClose: () => void;
  /** The competitor's results, shown first. */
  children?: ReactNode;
}

/** Everything that can be done with one competitor, in any kind of ring. */
export function CompetitorSheet({
  view,
  competitor,
  onClose,
  children,
}: CompetitorSheetProps): ReactElement {
  const {id: competitorId, name} = competitor;
  const submitAction = useSubmitRingAction(view.ring.id);
  const showToast = useToast();
  const canMark = useIsTournamentMember(view);
  const [step, setStep] = useState<'menu' | 'mark' | 'rename' | 'remove'>('menu');
  const [noteEditing, setNoteEditing] = useState<{note?: RingNote}>();

  if (noteEditing) {
    return (
      <NoteSheet
        ringId={view.ring.id}
        competitor={competitor}
        note={noteEditing.note}
        onClose={onClose}
      />
    );
  }
  if (step === 'mark') {
    return <AthletePickerSheet view={view} competitor={competitor} onClose={onClose} />;
  }
  if (step === 'rename') {
    return <RenameSheet view={view} competitor={competitor} onClose={onClose} />;
  }
  if (step === 'remove') {
    const removeCompetitor = (): void => {
      submitAction({type: 'removeCompetitor', competitorId});
      onClose();
    };
    return (
      <ConfirmSheet
        title={t('competitors.removeTitle', {name})}
        message={t('competitors.removeMessage')}
        confirmLabel={t('competitors.remove')}
        onConfirm={removeCompetitor}
        onClose={onClose}
      />
    );
  }

  const isWithdrawn = competitor.status === 'withdrawn';
  const isUnnamed = isPlaceholderName(name);
  const isEditable = canScore(view);
  const canRename = isEditable || (view.role === 'scorer' && isUnnamed);
  const hasNoResult = !hasResult(view, competitorId);
  const canWithdraw = isEditable && !isWithdrawn && (hasNoResult || view.ring.format === 'scored');
  const reinstateCompetitor = (): boolean =>
    submitAction({type: 'setWithdrawal', competitorId, isWithdrawn: false});

  function withdrawCompetitor(): void {
    if (submitAction({type: 'setWithdrawal', competitorId, isWithdrawn: true})) {
      showToast({
        message: t('competitors.withdrew', {name}),
        action: {label: t('common.undo'), onPress: reinstateCompetitor},
      });
    }
    onClose();
  }

  return (
    <Sheet
      title={name}
      subtitle={joinDetails(
        view.ring.label,
        isWithdrawn ? t('ringLive.withdrawn') : formatPosition(view, competitorId),
      )}
      onClose={onClose}>
      {children}
      {canMark && <RecordClipRow ringId={view.ring.id} competitorId={competitorId} />}
      {canMark && (
        <MarkRow
          ringId={view.ring.id}
          competitorId={competitorId}
          onPress={() => setStep('mark')}
        />
      )}
      {!view.ring.isPractice && (
        <CompetitorNotes
          view={view}
          competitor={competitor}
          onEditNote={note => setNoteEditing({note})}
        />
      )}
      {canRename && (
        <ListGroup>
          <ListRow
            icon="pencil-outline"
            title={t(isUnnamed ? 'competitors.addName' : 'competitors.rename')}
            onPress={() => setStep('rename')}
          />
          {canWithdraw && (
            <ListRow
              icon="account-off-outline"
              title={t('competitors.withdraw')}
              trailing={null}
              onPress={withdrawCompetitor}
            />
          )}
          {isEditable && isWithdrawn && (
            <ListRow
              icon="account-check-outline"
              title={t('competitors.reinstate')}
              trailing={null}
              onPress={reinstateCompetitor}
            />
          )}
          {isEditable && hasNoResult && (
            <ListRow
              icon="delete-outline"
              titleColor="accentText"
              title={t('competitors.remove')}
              trailing={null}
              onPress={() => setStep('remove')}
            />
          )}
        </ListGroup>
      )}
    </Sheet>
  );
}
