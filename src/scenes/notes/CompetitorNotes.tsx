import type {ReactElement} from 'react';
import type {Competitor} from '@domain';
import {Icon} from 'components/Icon';
import {ListGroup, ListRow} from 'components/List';
import {PendingPill} from 'components/PendingPill';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useAppSelector} from 'data/redux/hooks';
import {selectPlanStatus} from 'data/redux/selectors';
import type {RingView} from 'data/redux/slices/rings';
import {t} from 'i18n';
import {formatShortName} from 'i18n/formatName';
import {useAppNavigation} from 'navigation/useAppNavigation';
import {formatRecord} from 'scenes/opponents/opponentText';
import {SavedNoteRow} from './SavedNoteRow';
import {styles} from './styles';
import {useCompetitorInsights, type RingNote} from './useRingOpponents';

interface CompetitorNotesProps {
  view: RingView;
  competitor: Competitor;
  /** Without a note, it adds one. */
  onEditNote: (note?: RingNote) => void;
}

/** The private part of a competitor's sheet: the head-to-head record and the user's notes. */
export function CompetitorNotes({
  view: {ring},
  competitor,
  onEditNote,
}: CompetitorNotesProps): ReactElement {
  const navigation = useAppNavigation();
  const isPremium = useAppSelector(selectPlanStatus) === 'premium';
  const {opponentId, records, notes, earlierNotes} = useCompetitorInsights(ring.id)(competitor.id);
  const recordText = records
    .flatMap(record => formatRecord(record, ring.format === 'bracket') ?? [])
    .join('\n');
  return (
    <ListGroup>
      {opponentId !== null && recordText !== '' && (
        <ListRow
          icon="history"
          title={recordText}
          subtitle={t('opponents.seeHistory', {name: formatShortName(competitor.name)})}
          onPress={() => navigation.navigate('Opponent', {opponentId})}
        />
      )}
      {notes.map(note => (
        <Touchable
          key={note.id}
          label={t('opponents.notes.edit', {text: note.text})}
          onPress={() => onEditNote(note)}
          style={[styles.note, styles.noteWithoutButton]}>
          <Icon name="note-text-outline" color="textSecondary" />
          <Text style={styles.fill}>{note.text}</Text>
          {note.isPending && <PendingPill />}
        </Touchable>
      ))}
      {earlierNotes.map(note => (
        <SavedNoteRow key={note.id} note={note} canDelete={opponentId === null} />
      ))}
      <ListRow
        icon="note-plus-outline"
        title={t('opponents.notes.add')}
        label={t('opponents.notes.add')}
        trailing={isPremium ? undefined : <Icon name="lock-outline" color="gold" />}
        onPress={() =>
          isPremium ? onEditNote() : navigation.navigate('Paywall', {reason: 'notes'})
        }
      />
    </ListGroup>
  );
}
