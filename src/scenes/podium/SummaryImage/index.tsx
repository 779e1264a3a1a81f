import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Ring} from '@domain';
import {Illustration} from 'assets/illustrations';
import {Row} from 'components/Row';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {formatCalendarDate, formatDivision, formatEventType, joinDetails} from 'i18n/format';
import {abbreviateName} from 'i18n/formatName';
import {isMedalist, type PlacementRow} from '../placements';
import {PodiumStand} from '../PodiumStand';
import {styles} from './styles';

/** Keeps the image legible in a chat, and its bitmap small, for a ring of any size. */
const MAX_LISTED_ROW_COUNT = 13;

interface SummaryImageProps {
  ring: Ring;
  rows: PlacementRow[];
}

function SummaryRow({row}: {row: PlacementRow}): ReactElement {
  return (
    <Row style={styles.row}>
      <Text
        variant="captionStrong"
        color="textSecondary"
        align="center"
        maxScale={1}
        style={styles.place}>
        {row.place}
      </Text>
      <Text variant="captionStrong" numberOfLines={1} maxScale={1} style={styles.fill}>
        {row.name}
      </Text>
      <Text variant="bodyStrong" maxScale={1}>
        {row.totalText}
      </Text>
    </Row>
  );
}

/** The picture that Share sends. It has one width and text size on every phone, and no surnames. */
export function SummaryImage({ring, rows}: SummaryImageProps): ReactElement {
  const abbreviatedRows = rows.map(row => ({...row, name: abbreviateName(row.name)}));
  const otherRows = abbreviatedRows.filter(row => !isMedalist(row));
  const omittedCount = otherRows.length - MAX_LISTED_ROW_COUNT;
  return (
    <View style={styles.image}>
      <View style={styles.titles}>
        <Text variant="label" color="gold" maxScale={1} style={styles.label}>
          {t(ring.isPractice ? 'podium.image.practiceTitle' : 'podium.image.title')}
        </Text>
        <Text variant="total" align="center" maxScale={1}>
          {formatEventType(ring.eventType)}
        </Text>
        <Text variant="captionStrong" align="center" maxScale={1}>
          {joinDetails(formatDivision(ring.division), ring.division.rankBand)}
        </Text>
        <Text variant="caption" color="textSecondary" align="center" maxScale={1}>
          {joinDetails(ring.tournament.name, formatCalendarDate(ring.tournament.date, 'PP'))}
        </Text>
      </View>
      <PodiumStand rows={abbreviatedRows} isCompact maxTextScale={1} />
      {otherRows.length > 0 && (
        <View style={styles.list}>
          {otherRows.slice(0, MAX_LISTED_ROW_COUNT).map(row => (
            <SummaryRow key={row.competitorId} row={row} />
          ))}
          {omittedCount > 0 && (
            <Text variant="caption" color="textSecondary" align="center" maxScale={1}>
              {t('podium.image.more', {count: omittedCount})}
            </Text>
          )}
        </View>
      )}
      <Row gap="sm">
        <Illustration name="kick" size={36} />
        <Text variant="bodyStrong" maxScale={1} style={styles.fill}>
          {t('common.appName')}
        </Text>
        <Text variant="caption" color="textSecondary" maxScale={1}>
          {t('podium.image.credit')}
        </Text>
      </Row>
    </View>
  );
}
