import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {ProgressPoint} from '@domain';
import {Row} from 'components/Row';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {formatCalendarDate, formatEventType, formatOrdinal, joinDetails} from 'i18n/format';
import {formatAverage} from 'i18n/formatAthletes';
import {styles} from './styles';

function describeDifference(difference: number): string {
  if (difference === 0) {
    return t('history.chart.level');
  }
  return t(difference > 0 ? 'history.chart.above' : 'history.chart.below', {
    difference: formatAverage(Math.abs(difference)),
  });
}

/** One point of the chart in words. */
export function PointDetails({point}: {point: ProgressPoint}): ReactElement {
  const {tournament, averageScore, differenceFromRingAverage, events} = point;
  return (
    <View accessible aria-live="polite" style={styles.pointDetails}>
      <Row>
        <Text variant="captionStrong" style={styles.fill}>
          {joinDetails(tournament.name, formatCalendarDate(tournament.date))}
        </Text>
        <Text variant="total">{formatAverage(averageScore)}</Text>
      </Row>
      <Text variant="caption" color={differenceFromRingAverage > 0 ? 'success' : 'textSecondary'}>
        {describeDifference(differenceFromRingAverage)}
      </Text>
      {events.map(({ringId, eventType, place, fieldSize}) => (
        <Text key={ringId} variant="caption" color="textSecondary">
          {joinDetails(
            t('history.placeOfField', {ordinal: formatOrdinal(place), fieldSize}),
            formatEventType(eventType),
          )}
        </Text>
      ))}
    </View>
  );
}
