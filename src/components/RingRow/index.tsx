import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {ConnectionPill} from 'components/ConnectionPill';
import type {IconName} from 'components/Icon';
import {ListRow} from 'components/List';
import {Pill} from 'components/Pill';
import {isOpenRing, type ListedRing} from 'data/ringList';
import {t} from 'i18n';
import {formatDivision, formatEventType, joinDetails} from 'i18n/format';
import {getRingProgress} from './progress';

/** On a narrower phone the text needs the icon's room. */
const MIN_WINDOW_WIDTH_FOR_ICON = 360;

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

/** What a screen reader says for a ring in a list. */
export function getRingLabel(item: ListedRing): string {
  const {label, eventType, division} = item.ring;
  return [label, formatEventType(eventType), formatDivision(division), describeStatus(item)]
    .filter(Boolean)
    .join(', ');
}

export function RingStatusPill({item}: {item: ListedRing}): ReactElement {
  return isOpenRing(item) ? (
    <ConnectionPill ringId={item.ring.id} isCompact />
  ) : (
    <Pill text={t('rings.final')} />
  );
}

/** One ring of a list, with its progress or its winner. */
export function RingRow({item, onPress}: {item: ListedRing; onPress: () => void}): ReactElement {
  const {ring} = item;
  const {width} = useWindowDimensions();
  return (
    <ListRow
      icon={width >= MIN_WINDOW_WIDTH_FOR_ICON ? getIcon(item) : undefined}
      title={joinDetails(ring.label, formatEventType(ring.eventType))}
      subtitle={joinDetails(formatDivision(ring.division), describeStatus(item))}
      label={getRingLabel(item)}
      trailing={<RingStatusPill item={item} />}
      onPress={onPress}
    />
  );
}
