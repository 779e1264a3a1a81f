import type {ReactElement} from 'react';
import type {NextRing} from '@domain';
import {Banner} from 'components/Banner';
import {useRing} from 'data/hooks/useRing';
import {useAppSelector} from 'data/redux/hooks';
import type {RingView} from 'data/redux/slices/rings';
import {t} from 'i18n';
import {formatEventType} from 'i18n/format';
import {useOpenGroupRing} from './useOpenGroupRing';

function NextRingBanner({
  ringId,
  nextRing,
}: {
  ringId: string;
  nextRing: NextRing;
}): ReactElement | null {
  const openRing = useOpenGroupRing(ringId);
  // The subscription also caches the ring, so that it still opens if the signal drops.
  const nextView = useRing(nextRing.id);
  const isUnavailable = useAppSelector(state => state.rings.unavailableIds.includes(nextRing.id));
  if (isUnavailable && !nextView) {
    return null;
  }
  const isClosed = nextView?.ring.status === 'closed';
  const isWatching = !isClosed && nextView?.role !== 'scorer';
  return (
    <Banner
      icon="skip-next-circle-outline"
      title={t('nextEvent.offer.title', {event: formatEventType(nextRing.eventType)})}
      message={t(isClosed ? 'nextEvent.offer.closed' : 'nextEvent.offer.live')}
      action={{
        label: t(isWatching ? 'nextEvent.offer.watch' : 'nextEvent.offer.open'),
        onPress: () => openRing(nextRing.id),
      }}
    />
  );
}

/** Offers a member the latest event that was started from this ring, if any. */
export function NextEventOffer({view}: {view: RingView}): ReactElement | null {
  const nextRing = view.ring.nextRings.at(-1);
  return nextRing && view.role !== null ? (
    <NextRingBanner ringId={view.ring.id} nextRing={nextRing} />
  ) : null;
}
