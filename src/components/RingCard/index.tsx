import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from 'components/Card';
import {FittedText} from 'components/FittedText';
import {OwnAthleteStar} from 'components/OwnAthleteStar';
import {PlaceBadge} from 'components/PlaceBadge';
import {getRingLabel, RingStatusPill, type ListedRingProps} from 'components/RingRow';
import {getRingProgress} from 'components/RingRow/progress';
import {Row} from 'components/Row';
import {Text} from 'components/Text';
import {useMarkedCompetitorIds} from 'data/hooks/useMarks';
import {canScore} from 'data/redux/slices/rings';
import {isOpenRing, type ListedRing} from 'data/ringList';
import {formatRingSubtitle, formatScore, joinDetails} from 'i18n/format';
import {formatShortName} from 'i18n/formatName';
import {useIsCompactLayout} from 'theme';
import {styles} from './styles';

/** The medallists of a closed ring. For an open one, the user's athletes once scored, or else the leader. */
function listShownRows(item: ListedRing, markedIds: string[]): ListedRing['leaders'] {
  const {ring, view, leaders} = item;
  if (!isOpenRing(item)) {
    return leaders;
  }
  if (ring.format === 'bracket') {
    return [];
  }
  const markedRows = (view?.ranking ?? [])
    .filter(({competitorId}) => markedIds.includes(competitorId))
    .map(row => ({
      ...row,
      name: view?.competitors.find(({id}) => id === row.competitorId)?.name ?? '',
    }));
  return markedRows.length > 0 ? markedRows : leaders.slice(0, 1);
}

function Progress({item}: {item: ListedRing}): ReactElement {
  const {fraction, text} = getRingProgress(item);
  return (
    <>
      <View style={styles.progressTrack}>
        <View style={[styles.progressFill, {width: `${fraction * 100}%`}]} />
      </View>
      <Text variant="caption" color="textSecondary">
        {text}
      </Text>
    </>
  );
}

export function RingCard({item, dateText, onPress}: ListedRingProps): ReactElement {
  const isCompactLayout = useIsCompactLayout();
  const {ring} = item;
  const markedIds = useMarkedCompetitorIds(ring.id);
  return (
    <Card isHighlighted={canScore(item)} label={getRingLabel(item, dateText)} onPress={onPress}>
      <Row>
        <View style={styles.fill}>
          <Text variant="title">{ring.label}</Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails(dateText, formatRingSubtitle(ring))}
          </Text>
        </View>
        <RingStatusPill item={item} />
      </Row>
      {listShownRows(item, markedIds).map(({competitorId, place, name, total}) => (
        <Row key={competitorId}>
          <PlaceBadge place={place} />
          <View style={styles.fill}>
            <FittedText
              variant="bodyStrong"
              maxScale={1.3}
              text={
                isCompactLayout
                  ? formatShortName(name, item.view?.competitors ?? item.leaders)
                  : name
              }>
              {markedIds.includes(competitorId) && <OwnAthleteStar />}
            </FittedText>
          </View>
          {ring.format === 'scored' && (
            <Text variant={isOpenRing(item) ? 'total' : 'title'}>{formatScore(total)}</Text>
          )}
        </Row>
      ))}
      {isOpenRing(item) && <Progress item={item} />}
    </Card>
  );
}
