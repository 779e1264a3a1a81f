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
import {isCurrentAthleteRing, listCurrentRingIds} from './athleteRings';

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
          isCurrentAthleteRing(view.ring.tournament.date, view.ring.status, today) &&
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
