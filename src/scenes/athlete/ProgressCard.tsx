import {useState, type ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {
  buildProgressSeries,
  EVENT_TYPES,
  roundToHundredths,
  type AthleteResult,
  type EventType,
  type ProgressSeries,
} from '@domain';
import {Card} from 'components/Card';
import {Chip} from 'components/Chip';
import {IconButton} from 'components/IconButton';
import {Pill} from 'components/Pill';
import {Row} from 'components/Row';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {formatEventType} from 'i18n/format';
import {formatDifference} from 'i18n/formatAthletes';
import {PointDetails} from './PointDetails';
import {ProgressChart} from './ProgressChart';
import {styles} from './styles';

interface SeriesCardProps {
  series: ProgressSeries;
  isNotationShown: boolean;
}

function SeriesCard({series: {notation, points}, isNotationShown}: SeriesCardProps): ReactElement {
  const [isList, setIsList] = useState(false);
  const [selectedId, setSelectedId] = useState<string>();
  const selectedPoint =
    points.find(({tournament}) => tournament.id === selectedId) ?? points.at(-1);
  const change = roundToHundredths(
    (points.at(-1)?.averageScore ?? 0) - (points[0]?.averageScore ?? 0),
  );
  return (
    <Card style={styles.seriesCard}>
      <Row gap="sm">
        <View style={styles.fill}>
          <Text role="heading" variant="bodyStrong" maxScale={1.15}>
            {t('history.chart.title')}
          </Text>
          {isNotationShown && (
            <Text variant="caption" color="textSecondary">
              {t(`history.chart.notations.${notation}`)}
            </Text>
          )}
        </View>
        {change !== 0 && (
          <Pill
            tone={change > 0 ? 'success' : 'neutral'}
            icon={change > 0 ? 'trending-up' : 'trending-down'}
            text={formatDifference(change)}
          />
        )}
        <View style={styles.viewToggle}>
          <IconButton
            icon={isList ? 'chart-line' : 'format-list-bulleted'}
            color="textSecondary"
            label={t(isList ? 'history.chart.showChart' : 'history.chart.showList')}
            onPress={() => setIsList(!isList)}
          />
        </View>
      </Row>
      {isList && points.map(point => <PointDetails key={point.tournament.id} point={point} />)}
      {!isList && selectedPoint && (
        <>
          <ProgressChart
            points={points}
            selectedIndex={points.indexOf(selectedPoint)}
            onSelect={index => setSelectedId(points[index]?.tournament.id)}
          />
          <PointDetails point={selectedPoint} />
        </>
      )}
    </Card>
  );
}

/** One chart per notation, since 9.x and 0–9 scores do not compare. */
export function ProgressCard({results}: {results: AthleteResult[]}): ReactElement {
  const [chosenEventType, chooseEventType] = useState<EventType>();
  const eventTypes = EVENT_TYPES.filter(eventType =>
    results.some(result => result.eventType === eventType && result.score),
  );
  const selectedEventType = eventTypes.find(eventType => eventType === chosenEventType);
  const seriesList = buildProgressSeries(results, selectedEventType);
  return (
    <>
      {eventTypes.length > 1 && (
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label={t('history.chart.event')}
          showsHorizontalScrollIndicator={false}
          style={styles.eventFilter}
          contentContainerStyle={styles.eventFilterContent}>
          {[undefined, ...eventTypes].map(eventType => (
            <Chip
              key={eventType ?? 'all'}
              text={eventType ? formatEventType(eventType) : t('history.chart.allEvents')}
              isSelected={eventType === selectedEventType}
              onPress={() => chooseEventType(eventType)}
            />
          ))}
        </ScrollView>
      )}
      {seriesList.map(series => (
        <SeriesCard key={series.notation} series={series} isNotationShown={seriesList.length > 1} />
      ))}
    </>
  );
}
