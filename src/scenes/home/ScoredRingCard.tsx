import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from 'components/Card';
import {ConnectionPill} from 'components/ConnectionPill';
import {PlaceBadge} from 'components/PlaceBadge';
import {getRingProgress} from 'components/RingRow/progress';
import {Row} from 'components/Row';
import {Text} from 'components/Text';
import type {ListedRing} from 'data/ringList';
import {formatDivision, formatEventType, formatRingSubtitle, formatScore} from 'i18n/format';
import {styles} from './styles';

interface ScoredRingCardProps {
  item: ListedRing;
  onPress: () => void;
}

export function ScoredRingCard({item, onPress}: ScoredRingCardProps): ReactElement {
  const {ring} = item;
  const progress = getRingProgress(item);
  const leader = ring.format === 'scored' ? item.leaders[0] : undefined;
  const label = [
    ring.label,
    formatEventType(ring.eventType),
    formatDivision(ring.division),
    progress.text,
  ].join(', ');
  return (
    <Card isHighlighted label={label} onPress={onPress}>
      <Row>
        <View style={styles.fill}>
          <Text variant="title">{ring.label}</Text>
          <Text variant="caption" color="textSecondary">
            {formatRingSubtitle(ring)}
          </Text>
        </View>
        <ConnectionPill ringId={ring.id} isCompact />
      </Row>
      {leader && (
        <Row>
          <PlaceBadge place={leader.place} />
          <Text variant="bodyStrong" numberOfLines={2} style={styles.fill}>
            {leader.name}
          </Text>
          <Text variant="total">{formatScore(leader.total)}</Text>
        </Row>
      )}
      <View style={styles.progressTrack}>
        <View style={[styles.progressFill, {width: `${progress.fraction * 100}%`}]} />
      </View>
      <Text variant="caption" color="textSecondary">
        {progress.text}
      </Text>
    </Card>
  );
}
