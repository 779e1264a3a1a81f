import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {ConnectionPill} from 'components/ConnectionPill';
import type {IconName} from 'components/Icon';
import {ListRow} from 'components/List';
import {Pill} from 'components/Pill';
import {isOpenRing, type ListedRing} from 'data/ringList';
import {t} from 'i18n';
import {formatDivision, formatEventType, joinDetails} from 'i18n/format';
import {getRingProgress} from './progress';

interface RingRowProps {
  item: ListedRing;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

function getIcon({ring}: ListedRing): IconName {
  if (ring.status === 'closed') {
    return 'podium';
  }
  return ring.format === 'bracket' ? 'tournament' : 'karate';
}

function describeStatus(item: ListedRing): string | undefined {
  const [winner] = item.leaders;
  return isOpenRing(item)
    ? getRingProgress(item).text
    : winner && t('home.wonBy', {name: winner.name});
}

/** One ring of a list, with its progress or its winner. */
export function RingRow({item, onPress, style}: RingRowProps): ReactElement {
  const {ring} = item;
  const eventName = formatEventType(ring.eventType);
  const details = [formatDivision(ring.division), describeStatus(item)];
  return (
    <ListRow
      icon={getIcon(item)}
      title={joinDetails(ring.label, eventName)}
      subtitle={joinDetails(...details)}
      label={[ring.label, eventName, ...details].filter(Boolean).join(', ')}
      trailing={
        isOpenRing(item) ? (
          <ConnectionPill ringId={ring.id} isCompact />
        ) : (
          <Pill text={t('rings.final')} />
        )
      }
      onPress={onPress}
      style={style}
    />
  );
}
