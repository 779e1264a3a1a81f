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

export interface ListedRingProps {
  item: ListedRing;
  /** For a ring whose date differs from the screen's. */
  dateText?: string;
  onPress: () => void;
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

/** What a screen reader says for a ring in a list. */
export function getRingLabel(item: ListedRing, dateText?: string): string {
  const {label, eventType, division} = item.ring;
  return [
    label,
    dateText,
    formatEventType(eventType),
    formatDivision(division),
    describeStatus(item),
  ]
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
export function RingRow({item, dateText, onPress}: ListedRingProps): ReactElement {
  const {ring} = item;
  const {width} = useWindowDimensions();
  return (
    <ListRow
      icon={width >= MIN_WINDOW_WIDTH_FOR_ICON ? getIcon(item) : undefined}
      title={joinDetails(ring.label, formatEventType(ring.eventType))}
      subtitle={joinDetails(dateText, formatDivision(ring.division), describeStatus(item))}
      label={getRingLabel(item, dateText)}
      trailing={<RingStatusPill item={item} />}
      onPress={onPress}
    />
  );
}
