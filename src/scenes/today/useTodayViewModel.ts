import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {groupBy, type Tournament} from '@domain';
import {useRingSubscriptions} from 'data/hooks/useRing';
import {useRingList} from 'data/hooks/useRingList';
import {useToday} from 'data/hooks/useToday';
import {useAppSelector} from 'data/redux/hooks';
import {selectPlanStatus} from 'data/redux/selectors';
import {isOpenRing, listTournaments, sortOpenFirst, type ListedRing} from 'data/ringList';
import {useAppNavigation} from 'navigation/useAppNavigation';

/** The server announces changes only to a ring's members, and this list has the whole tournament. */
const POLLING_INTERVAL_MS = 30_000;

export type DayItem =
  | {type: 'tournament'; id: string; name: string; ringCount: number}
  | {type: 'ring'; id: string; summary: ListedRing};

interface TodayViewModel {
  date: string;
  isToday: boolean;
  items: DayItem[];
  isLoading: boolean;
  errorCode: string | undefined;
  refreshRings: () => void;
  /** Newest first. */
  earlierTournaments: Tournament[];
  isDaySheetOpen: boolean;
  openEarlierDays: () => void;
  closeDaySheet: () => void;
  /** Without `date`, returns to today. */
  selectDate: (date?: string) => void;
}

function listDayItems(rings: ListedRing[]): DayItem[] {
  const ringsByTournamentId = groupBy(sortOpenFirst(rings), ({ring}) => ring.tournamentId);
  return listTournaments(rings).flatMap(({id, name}): DayItem[] => {
    const summaries = ringsByTournamentId.get(id) ?? [];
    return [
      {type: 'tournament', id, name, ringCount: summaries.length},
      ...summaries.map(summary => ({type: 'ring' as const, id: summary.ring.id, summary})),
    ];
  });
}

export function useTodayViewModel(): TodayViewModel {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const today = useToday();
  const canSeeEarlierDays = useAppSelector(selectPlanStatus) !== 'free';
  const [earlierDate, setEarlierDate] = useState<string>();
  const [isDaySheetOpen, setIsDaySheetOpen] = useState(false);
  const date = earlierDate ?? today;

  const {rings, isLoading, errorCode, refreshRings} = useRingList(
    date,
    isFocused && date === today ? POLLING_INTERVAL_MS : 0,
  );
  // A ring's state on this phone replaces the server's summary, so it must be kept current.
  const cachedOpenRings = rings.filter(item => isOpenRing(item) && item.view);
  useRingSubscriptions(isFocused ? cachedOpenRings.map(({ring}) => ring.id) : []);

  return {
    date,
    isToday: date === today,
    items: listDayItems(rings),
    isLoading,
    errorCode,
    refreshRings,
    earlierTournaments: listTournaments(useRingList().rings)
      .filter(tournament => tournament.date < today)
      .sort((left, right) => right.date.localeCompare(left.date)),
    isDaySheetOpen,
    openEarlierDays: () =>
      canSeeEarlierDays
        ? setIsDaySheetOpen(true)
        : navigation.navigate('Paywall', {reason: 'history'}),
    closeDaySheet: () => setIsDaySheetOpen(false),
    selectDate(selectedDate) {
      setEarlierDate(selectedDate);
      setIsDaySheetOpen(false);
    },
  };
}
