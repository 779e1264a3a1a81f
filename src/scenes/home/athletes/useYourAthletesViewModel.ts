import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {parseISO} from 'date-fns/parseISO';
import type {Pairing, Ring} from '@domain';
import {useListAthletesQuery, type RosterAthlete} from 'data/api/athletes';
import {useFocusedRingViews} from 'data/hooks/useFocusedRingViews';
import {useRingSubscriptions} from 'data/hooks/useRing';
import {useToday} from 'data/hooks/useToday';
import {useAppSelector} from 'data/redux/hooks';
import {selectMarks} from 'data/redux/markSelectors';
import {useAppNavigation} from 'navigation/useAppNavigation';
import {useOpenRing} from 'navigation/useOpenRing';
import {comparePositions, getAthletePosition, type AthletePosition} from './athletePosition';

/** A socket joins at most 200 rings. The rest is left for followed rings and the ring on screen. */
export const MAX_SUBSCRIBED_RING_COUNT = 120;
/** Athletes without a current ring fill the list up to this length. */
const MIN_ROW_COUNT = 4;

export interface ActiveAthleteItem {
  athlete: RosterAthlete;
  /** The most urgent of the athlete's current rings. */
  current: {ring: Ring; position: AthletePosition};
}

export interface YourAthletesViewModel {
  /** The athletes in a current ring, most urgent first. */
  activeItems: ActiveAthleteItem[];
  idleAthletes: RosterAthlete[];
  athleteCount: number;
  openRing: (ring: Ring) => void;
  openAthlete: (athleteId: string) => void;
  openRoster: () => void;
}

/** Today's rings, and yesterday's while they are open, since a tournament can run late or over two days. */
function isCurrent(date: string, status: Ring['status'], today: string): boolean {
  const ageInDays = differenceInCalendarDays(parseISO(today), parseISO(date));
  return ageInDays === 0 || (ageInDays === 1 && status === 'open');
}

/** Open rings come first, so that the limit drops closed ones. */
export function listCurrentRingIds(athletes: RosterAthlete[], today: string): string[] {
  const marks = athletes
    .flatMap(athlete => athlete.marks)
    .filter(({date, ringStatus}) => isCurrent(date, ringStatus, today));
  const openFirst = [...marks.filter(({ringStatus}) => ringStatus === 'open'), ...marks];
  return [...new Set(openFirst.map(({ringId}) => ringId))].slice(0, MAX_SUBSCRIBED_RING_COUNT);
}

export function useYourAthletesViewModel(): YourAthletesViewModel {
  const today = useToday();
  const navigation = useAppNavigation();
  const openRing = useOpenRing();
  const {data: athletes = []} = useListAthletesQuery();
  const marks = useAppSelector(selectMarks);
  const views = useFocusedRingViews();
  const liveBouts = useAppSelector(state => state.connection.liveBouts);
  const boutDrafts = useAppSelector(state => state.boutDrafts.byRingId);
  useRingSubscriptions(listCurrentRingIds(athletes, today));

  const listReportedBouts = (ringId: string): Pairing[] => [
    ...(boutDrafts[ringId] ? [boutDrafts[ringId].pairing] : []),
    ...Object.values(liveBouts[ringId] ?? {}).map(({bout}) => bout),
  ];

  const activeItems = athletes.flatMap(athlete => {
    const [current] = marks
      .filter(({athleteId}) => athleteId === athlete.id)
      .flatMap(({ringId, competitorId}) => {
        const view = views[ringId];
        const position =
          view &&
          isCurrent(view.ring.tournament.date, view.ring.status, today) &&
          getAthletePosition(view, competitorId, listReportedBouts(ringId));
        return position ? [{ring: view.ring, position}] : [];
      })
      .sort(
        (left, right) =>
          comparePositions(left.position, right.position) ||
          right.ring.createdAt.localeCompare(left.ring.createdAt),
      );
    return current ? [{athlete, current}] : [];
  });
  activeItems.sort((left, right) =>
    comparePositions(left.current.position, right.current.position),
  );
  const idleAthletes = athletes
    .filter(athlete => activeItems.every(item => item.athlete !== athlete))
    .slice(0, Math.max(MIN_ROW_COUNT - activeItems.length, 0));

  return {
    activeItems,
    idleAthletes,
    athleteCount: athletes.length,
    openRing,
    openAthlete: athleteId => navigation.navigate('Athlete', {athleteId}),
    openRoster: () => navigation.navigate('Tabs', {screen: 'Roster'}),
  };
}
