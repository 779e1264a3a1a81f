import type {ReactElement} from 'react';
import {View} from 'react-native';
import {listCompetitorBouts, type Bracket, type RankingRow} from '@domain';
import {getListItemStyle} from 'components/List';
import {ownAthleteStyles} from 'components/OwnAthleteStar/styles';
import {PlaceBadge} from 'components/PlaceBadge';
import {ReorderingList} from 'components/ReorderingList';
import {SectionLabel} from 'components/Section';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useMarkedCompetitorIds} from 'data/hooks/useMarks';
import type {RingView} from 'data/redux/slices/rings';
import {t} from 'i18n';
import {formatPlace, joinDetails} from 'i18n/format';
import {getCompetitorName} from 'i18n/formatRing';
import {CompetitorName} from './CompetitorName';
import {styles} from './styles';
import type {BracketProps} from './useBracketViewModel';

interface RankingItem {
  competitorId: string;
  placement?: RankingRow;
  /** Set on the first row of a section. */
  sectionTitle?: string;
  isLast: boolean;
}

function createSection(
  title: string,
  rows: Pick<RankingItem, 'competitorId' | 'placement'>[],
): RankingItem[] {
  return rows.map((row, index) => ({
    ...row,
    sectionTitle: index === 0 ? title : undefined,
    isLast: index === rows.length - 1,
  }));
}

function listRankingItems({ranking, competitors}: RingView): RankingItem[] {
  const unplacedCompetitors = competitors
    .filter(({id}) => !ranking.some(row => row.competitorId === id))
    .map(({id, status}) => ({competitorId: id, status}));
  const isProvisional = ranking.some(row => row.isProvisional);
  return [
    ...createSection(
      t('bracket.ranking.stillIn'),
      unplacedCompetitors.filter(({status}) => status !== 'withdrawn'),
    ),
    ...createSection(
      t(isProvisional ? 'bracket.ranking.placedSoFar' : 'bracket.ranking.placed'),
      ranking.map(placement => ({competitorId: placement.competitorId, placement})),
    ),
    ...createSection(
      t('bracket.ranking.withdrawn'),
      unplacedCompetitors.filter(({status}) => status === 'withdrawn'),
    ),
  ];
}

function formatRecord(bracket: Bracket, {competitorId, placement}: RankingItem): string {
  const bouts = listCompetitorBouts(bracket, competitorId);
  if (bouts.length === 0) {
    return t('bracket.ranking.noBout');
  }
  const winCount = bouts.filter(bout => bout.winnerId === competitorId).length;
  return joinDetails(
    t('bracket.ranking.record', {winCount, lossCount: bouts.length - winCount}),
    placement && t('bracket.ranking.points', {count: placement.total}),
  );
}

interface BracketRankingProps extends BracketProps {
  header: ReactElement;
}

export function BracketRanking({view, model, header}: BracketRankingProps): ReactElement {
  const markedIds = useMarkedCompetitorIds(view.ring.id);
  const renderItem = ({item}: {item: RankingItem}): ReactElement => (
    <View style={styles.rankingItem}>
      {item.sectionTitle !== undefined && (
        <View style={styles.rankingHeading}>
          <SectionLabel>{item.sectionTitle}</SectionLabel>
        </View>
      )}
      <Touchable
        label={joinDetails(
          getCompetitorName(view, item.competitorId),
          item.placement && formatPlace(item.placement.place),
          formatRecord(model.bracket, item),
          markedIds.includes(item.competitorId) && t('athletes.marks.yourAthlete'),
        )}
        onPress={() => model.openSheet({kind: 'competitor', competitorId: item.competitorId})}
        style={[
          getListItemStyle(item.sectionTitle !== undefined, item.isLast),
          styles.rankingRow,
          markedIds.includes(item.competitorId) && ownAthleteStyles.row,
        ]}>
        {item.placement && <PlaceBadge place={item.placement.place} />}
        <View style={styles.fill}>
          <CompetitorName view={view} competitorId={item.competitorId} />
          <Text variant="caption" color="textSecondary">
            {formatRecord(model.bracket, item)}
          </Text>
        </View>
      </Touchable>
    </View>
  );
  return (
    <ReorderingList
      competitorCount={view.competitors.length}
      data={listRankingItems(view)}
      keyExtractor={item => item.competitorId}
      renderItem={renderItem}
      ListHeaderComponent={header}
      contentContainerStyle={styles.rankingContent}
    />
  );
}
