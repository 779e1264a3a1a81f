import {useCallback, useMemo, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {Card} from 'components/Card';
import {ConnectionPill} from 'components/ConnectionPill';
import {Section} from 'components/Section';
import {Text} from 'components/Text';
import {VirtualList} from 'components/VirtualList';
import {useMarkedCompetitorIds} from 'data/hooks/useMarks';
import {useAppSelector} from 'data/redux/hooks';
import {selectPendingRingCommands} from 'data/redux/selectors';
import {isPrivateAction} from 'data/redux/slices/queue';
import {canScore, type RingView} from 'data/redux/slices/rings';
import {t} from 'i18n';
import {CompetitorRow} from './CompetitorRow';
import {buildListItems, type ListItem} from './listItems';
import {styles} from './styles';

/** Two rows. Every row that is drawn beyond the screen also renders when the ranking shifts. */
const DRAW_DISTANCE = 120;

interface RankingListProps {
  view: RingView;
  focusedId: string | undefined;
  header: ReactNode;
  onSelect: (competitorId: string) => void;
}

export function RankingList({view, focusedId, header, onSelect}: RankingListProps): ReactElement {
  const pendingCommands = useAppSelector(state => selectPendingRingCommands(state, view.ring.id));
  const markedIds = useMarkedCompetitorIds(view.ring.id);
  const items = useMemo(() => {
    const pendingIds = new Set(
      pendingCommands.flatMap(({action}) =>
        'competitorId' in action && !isPrivateAction(action) ? action.competitorId : [],
      ),
    );
    return buildListItems(view, focusedId, pendingIds);
  }, [view, focusedId, pendingCommands]);
  const renderItem = useCallback(
    ({item}: {item: ListItem}) =>
      item.kind === 'heading' ? (
        <Section title={item.title} style={styles.listHeading} />
      ) : (
        <CompetitorRow {...item} isOwnAthlete={markedIds.includes(item.id)} onPress={onSelect} />
      ),
    [markedIds, onSelect],
  );

  const listHeader = (
    <View style={styles.listHeader}>
      {header}
      <Section title={t('ringLive.ranking')} accessory={<ConnectionPill ringId={view.ring.id} />}>
        {view.ranking.length === 0 && (
          <Card style={styles.emptyRanking}>
            <Text variant="bodyStrong">{t('ringLive.noScores')}</Text>
            <Text variant="caption" color="textSecondary">
              {t(canScore(view) ? 'ringLive.noScoresScorer' : 'ringLive.noScoresWatcher')}
            </Text>
          </Card>
        )}
      </Section>
    </View>
  );

  return (
    <VirtualList
      testID="ranking"
      drawDistance={DRAW_DISTANCE}
      data={items}
      keyExtractor={({id}) => id}
      getItemType={({kind}) => kind}
      renderItem={renderItem}
      ListHeaderComponent={listHeader}
      contentContainerStyle={styles.list}
    />
  );
}
