import {useState, type ReactElement} from 'react';
import type {Competitor} from '@domain';
import {Button} from 'components/Button';
import {Header} from 'components/Header';
import {IconButton} from 'components/IconButton';
import {getListItemStyle, ListRow} from 'components/List';
import {ownAthleteStyles} from 'components/OwnAthleteStar/styles';
import {ReorderingList} from 'components/ReorderingList';
import {RingLoader} from 'components/RingLoader';
import {Row} from 'components/Row';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {useMarkedCompetitorIds} from 'data/hooks/useMarks';
import {useSubmitRingAction} from 'data/hooks/useRing';
import {canScore, type RingView} from 'data/redux/slices/rings';
import {t} from 'i18n';
import {joinDetails} from 'i18n/format';
import type {ScreenProps} from 'navigation/types';
import {AddCompetitorsSheet} from './AddCompetitorsSheet';
import {CompetitorSheet} from './CompetitorSheet';
import {NoCompetitors} from './NoCompetitors';
import {styles} from './styles';

export function CompetitorsScreen({route}: ScreenProps<'Competitors'>): ReactElement {
  return (
    <RingLoader ringId={route.params.ringId}>{view => <CompetitorList view={view} />}</RingLoader>
  );
}

function CompetitorList({view}: {view: RingView}): ReactElement {
  const {ring, competitors} = view;
  const submitAction = useSubmitRingAction(ring.id);
  const markedIds = useMarkedCompetitorIds(ring.id);
  const [isAdding, setIsAdding] = useState(false);
  const [selectedId, setSelectedId] = useState<string>();
  const selectedCompetitor = competitors.find(({id}) => id === selectedId);
  const isEditable = canScore(view);

  function renderCompetitor({item: {id, name, order, status}}: {item: Competitor}): ReactElement {
    const isLast = order === competitors.length - 1;
    const isOwnAthlete = markedIds.includes(id);
    const moveCompetitor = (offset: number): boolean =>
      submitAction({type: 'moveCompetitor', competitorId: id, order: order + offset});
    return (
      <Row
        style={[
          getListItemStyle(order === 0, isLast),
          styles.row,
          isOwnAthlete && ownAthleteStyles.row,
        ]}>
        <ListRow
          leading={
            <Text variant="captionStrong" color="textSecondary" style={styles.number}>
              {order + 1}
            </Text>
          }
          title={name}
          titleColor={status === 'withdrawn' ? 'textSecondary' : 'text'}
          subtitle={joinDetails(
            status === 'withdrawn' && t('ringLive.withdrawn'),
            isOwnAthlete && t('athletes.marks.yourAthlete'),
          )}
          trailing={isEditable ? null : undefined}
          onPress={() => setSelectedId(id)}
          style={[styles.name, isEditable && styles.editableName]}
        />
        {isEditable && (
          <>
            <IconButton
              icon="arrow-up"
              color="textSecondary"
              label={t('competitors.moveUp', {name})}
              isDisabled={order === 0}
              onPress={() => moveCompetitor(-1)}
            />
            <IconButton
              icon="arrow-down"
              color="textSecondary"
              label={t('competitors.moveDown', {name})}
              isDisabled={isLast}
              onPress={() => moveCompetitor(1)}
            />
          </>
        )}
      </Row>
    );
  }

  const hint = (
    <Text variant="caption" color="textSecondary" style={styles.hint}>
      {t('competitors.editHint')}
    </Text>
  );
  return (
    <Screen
      header={<Header title={t('competitors.title')} subtitle={ring.label} />}
      footer={
        isEditable && (
          <Button
            icon="account-plus"
            label={t('competitors.add')}
            onPress={() => setIsAdding(true)}
          />
        )
      }
      isScrollable={false}>
      {competitors.length === 0 ? (
        <NoCompetitors view={view} />
      ) : (
        <ReorderingList
          competitorCount={competitors.length}
          data={competitors}
          keyExtractor={({id}) => id}
          renderItem={renderCompetitor}
          ListHeaderComponent={isEditable ? hint : null}
          contentContainerStyle={styles.list}
        />
      )}
      {isAdding && <AddCompetitorsSheet view={view} onClose={() => setIsAdding(false)} />}
      {selectedCompetitor && (
        <CompetitorSheet
          view={view}
          competitor={selectedCompetitor}
          onClose={() => setSelectedId(undefined)}
        />
      )}
    </Screen>
  );
}
