import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {Icon} from 'components/Icon';
import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import {useDeleteNoteMutation, type Note} from 'data/api/opponents';
import {t} from 'i18n';
import {describeRequestError} from 'i18n/describeRequestError';
import {formatNoteOrigin} from 'scenes/opponents/opponentText';
import {styles} from './styles';

/** A note with the ring that it was written in. */
export function SavedNoteRow({
  note,
  canDelete = true,
}: {
  note: Note;
  canDelete?: boolean;
}): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteNote, {isLoading, error}] = useDeleteNoteMutation();
  return (
    <View style={[styles.note, !canDelete && styles.noteWithoutButton]}>
      <Icon name="note-text-outline" color="textSecondary" />
      <View style={styles.fill}>
        <Text>{note.text}</Text>
        <Text variant="caption" color="textSecondary">
          {formatNoteOrigin(note)}
        </Text>
      </View>
      {canDelete && (
        <IconButton
          icon="delete-outline"
          color="textSecondary"
          label={t('opponents.notes.delete')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          title={t('opponents.notes.deleteTitle')}
          message={note.text}
          confirmLabel={t('opponents.notes.delete')}
          isLoading={isLoading}
          onConfirm={() => void deleteNote(note.id)}
          onClose={() => setIsConfirming(false)}
          errorMessage={describeRequestError(error)}
        />
      )}
    </View>
  );
}
