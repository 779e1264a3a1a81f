import {useState, type ReactElement} from 'react';
import {v4 as generateUuid} from 'uuid';
import {getNoteLength, isValidNoteText, MAX_NOTE_LENGTH, type Competitor} from '@domain';
import {Button} from 'components/Button';
import {FormSheet} from 'components/FormSheet';
import {Text} from 'components/Text';
import {TextField} from 'components/TextField';
import {useToast} from 'components/Toast';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {submitNoteAction} from 'data/redux/ringCommands';
import {selectPlanStatus} from 'data/redux/selectors';
import {t} from 'i18n';
import type {RingNote} from './useRingOpponents';

interface NoteSheetProps {
  ringId: string;
  competitor: Competitor;
  /** The note to edit. Without it, the sheet adds one. */
  note: RingNote | undefined;
  onClose: () => void;
}

function NoteForm({
  ringId,
  competitor,
  note,
  onDirtyChange,
  onClose,
}: NoteSheetProps & {onDirtyChange: (isDirty: boolean) => void}): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isPremium = useAppSelector(selectPlanStatus) === 'premium';
  const [text, setText] = useState(note?.text ?? '');
  const length = getNoteLength(text);
  const competitorId = competitor.id;

  function saveNote(noteId: string, noteText: string): void {
    dispatch(
      submitNoteAction(ringId, {type: 'saveNote', noteId, competitorId, text: noteText.trim()}),
    );
    showToast({message: t('opponents.notes.saved')});
  }

  function deleteNote({id, text: deletedText}: RingNote): void {
    dispatch(submitNoteAction(ringId, {type: 'deleteNote', noteId: id, competitorId}));
    showToast({
      message: t('opponents.notes.deleted'),
      action: isPremium
        ? {label: t('common.undo'), onPress: () => saveNote(id, deletedText)}
        : undefined,
    });
    onClose();
  }

  return (
    <>
      <TextField
        label={t('opponents.notes.field')}
        placeholder={t('opponents.notes.placeholder')}
        value={text}
        error={
          length > MAX_NOTE_LENGTH
            ? t('opponents.notes.tooLong', {count: length - MAX_NOTE_LENGTH})
            : undefined
        }
        onChangeText={newText => {
          setText(newText);
          onDirtyChange(newText.trim() !== (note?.text ?? ''));
        }}
        readOnly={!isPremium}
        autoFocus={isPremium}
        multiline
      />
      <Text variant="caption" color="textSecondary">
        {isPremium
          ? t('opponents.notes.length', {length, limit: MAX_NOTE_LENGTH})
          : t('errors.premium_lapsed')}
      </Text>
      {isPremium && (
        <Button
          label={t('common.save')}
          isDisabled={!isValidNoteText(text)}
          onPress={() => {
            saveNote(note?.id ?? generateUuid(), text);
            onClose();
          }}
        />
      )}
      {note && (
        <Button
          variant="text"
          label={t('opponents.notes.delete')}
          onPress={() => deleteNote(note)}
        />
      )}
    </>
  );
}

export function NoteSheet(props: NoteSheetProps): ReactElement {
  return (
    <FormSheet
      title={t('opponents.notes.sheetTitle', {name: props.competitor.name})}
      discardTitle={t('opponents.notes.discardTitle')}
      onClose={props.onClose}>
      {onDirtyChange => <NoteForm {...props} onDirtyChange={onDirtyChange} />}
    </FormSheet>
  );
}
