import {memo, useCallback, useMemo, type ReactElement} from 'react';
import {ReorderingList} from 'components/ReorderingList';
import {Section} from 'components/Section';
import {useMarkedCompetitorIds} from 'data/hooks/useMarks';
import {useAppSelector} from 'data/redux/hooks';
import {selectPendingRingCommands} from 'data/redux/selectors';
import {isPrivateAction} from 'data/redux/slices/queue';
import {CompetitorRow} from './CompetitorRow';
import {buildListItems, type ListItem} from './listItems';
import {RankingHeader, type RankingHeaderProps} from './RankingHeader';
import {styles} from './styles';

const getItemKey = ({id}: ListItem): string => id;

export const RankingList = memo(function RankingList(props: RankingHeaderProps): ReactElement {
  const {view, focusedCompetitor, onOpenSheet} = props;
  const focusedId = focusedCompetitor?.id;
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
  const openCompetitor = useCallback(
    (competitorId: string) => onOpenSheet({kind: 'competitor', competitorId}),
    [onOpenSheet],
  );
  const renderItem = useCallback(
    ({item}: {item: ListItem}) =>
      item.kind === 'heading' ? (
        <Section title={item.title} style={styles.listHeading} />
      ) : (
        <CompetitorRow
          {...item}
          isOwnAthlete={markedIds.includes(item.id)}
          onPress={openCompetitor}
        />
      ),
    [markedIds, openCompetitor],
  );

  return (
    <ReorderingList
      testID="ranking"
      competitorCount={view.competitors.length}
      data={items}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      ListHeaderComponent={<RankingHeader {...props} />}
      contentContainerStyle={styles.list}
    />
  );
});
