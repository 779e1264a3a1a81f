import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Avatar} from 'components/Avatar';
import {ErrorState} from 'components/EmptyState';
import {FittedText} from 'components/FittedText';
import {Header} from 'components/Header';
import {IconButton} from 'components/IconButton';
import {ListGroup} from 'components/List';
import {OfflineNotice} from 'components/OfflineNotice';
import {Row} from 'components/Row';
import {Screen} from 'components/Screen';
import {Section} from 'components/Section';
import {Skeleton} from 'components/Skeleton';
import {Text} from 'components/Text';
import {getErrorCode} from 'data/api/client';
import {useGetOpponentQuery} from 'data/api/opponents';
import {t} from 'i18n';
import {joinDetails} from 'i18n/format';
import type {ScreenProps} from 'navigation/types';
import {SavedNoteRow} from 'scenes/notes/SavedNoteRow';
import {OpponentLapseBanner} from 'scenes/opponents/OpponentLapseBanner';
import {formatLastSeen} from 'scenes/opponents/opponentText';
import {OpponentMenu} from './OpponentMenu';
import {RecordCard} from './RecordCard';
import {SharedResultRow} from './SharedResultRow';
import {styles} from './styles';

export function OpponentScreen({route}: ScreenProps<'Opponent'>): ReactElement {
  const {currentData: details, error, refetch} = useGetOpponentQuery(route.params.opponentId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  if (!details) {
    return (
      <Screen header={<Header />}>
        {error ? (
          <ErrorState code={getErrorCode(error)} onRetry={() => void refetch()} />
        ) : (
          <Skeleton />
        )}
      </Screen>
    );
  }

  const {opponent, records, results, notes} = details;
  const header = (
    <Header>
      <IconButton
        icon="dots-vertical"
        label={t('opponents.options')}
        onPress={() => setIsMenuOpen(true)}
      />
    </Header>
  );
  return (
    <Screen header={header}>
      <Row gap="lg">
        <Avatar name={opponent.name} size={64} borderColor="inputBorder" />
        <View style={styles.fill}>
          <FittedText role="heading" text={opponent.name} variant="total" maxScale={1} />
          <Text variant="caption" color="textSecondary">
            {joinDetails(opponent.rank, formatLastSeen(opponent))}
          </Text>
        </View>
      </Row>
      <OfflineNotice />
      <OpponentLapseBanner />
      <Section title={t('opponents.headToHead')}>
        {records.map(record => (
          <RecordCard key={record.athleteId} record={record} />
        ))}
      </Section>
      {notes.length > 0 && (
        <Section title={t('opponents.notes.title')}>
          <ListGroup>
            {notes.map(note => (
              <SavedNoteRow key={note.id} note={note} />
            ))}
          </ListGroup>
        </Section>
      )}
      <Section title={t('opponents.sharedResults')}>
        <ListGroup>
          {results.map((result, index) => (
            <SharedResultRow key={index} details={details} result={result} />
          ))}
        </ListGroup>
      </Section>
      {isMenuOpen && <OpponentMenu opponent={opponent} onClose={() => setIsMenuOpen(false)} />}
    </Screen>
  );
}
