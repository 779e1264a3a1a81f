import type {Ring} from '@domain';
import {useRingSubscriptions} from 'data/hooks/useRing';
import {useRingList} from 'data/hooks/useRingList';
import {useToday} from 'data/hooks/useToday';
import {useAppSelector} from 'data/redux/hooks';
import {selectIsOffline} from 'data/redux/selectors';
import {canScore} from 'data/redux/slices/rings';
import {isOpenRing, sortOpenFirst, type ListedRing} from 'data/ringList';
import {t} from 'i18n';
import {formatCalendarDate} from 'i18n/format';
import {formatShortName} from 'i18n/formatName';
import {useOpenRing} from 'navigation/useOpenRing';
import {isCurrentRing} from './currentRings';

interface HomeViewModel {
  title: string;
  dateText: string;
  scoredRings: ListedRing[];
  followedRings: ListedRing[];
  status: 'loading' | 'empty' | 'ready';
  /** Not set while offline, which has a banner of its own. */
  errorCode: string | undefined;
  /** Undefined for a ring of today. */
  formatRingDate: (ring: Ring) => string | undefined;
  refreshRings: () => void;
  openRing: (ring: Ring) => void;
}

export function useHomeViewModel(): HomeViewModel {
  const today = useToday();
  const displayName = useAppSelector(state => state.session.user?.displayName ?? '');
  const isOffline = useAppSelector(selectIsOffline);
  const {rings, isLoading, errorCode, refreshRings} = useRingList();
  const currentRings = rings.filter(item => isCurrentRing(item, today));
  useRingSubscriptions(currentRings.filter(isOpenRing).map(({ring}) => ring.id));

  const tournament = currentRings.find(({ring}) => ring.tournament.date === today)?.ring.tournament;
  const statusWithoutRings = isLoading && !isOffline ? 'loading' : 'empty';
  return {
    title: tournament?.name ?? t('home.greeting', {name: formatShortName(displayName)}),
    dateText: formatCalendarDate(today, 'EEEE, MMMM d'),
    scoredRings: currentRings.filter(canScore),
    followedRings: sortOpenFirst(currentRings.filter(item => !canScore(item))),
    status: currentRings.length > 0 ? 'ready' : statusWithoutRings,
    errorCode: isOffline ? undefined : errorCode,
    formatRingDate: ({tournament: {date}}) =>
      date === today ? undefined : formatCalendarDate(date),
    refreshRings,
    openRing: useOpenRing(),
  };
}
