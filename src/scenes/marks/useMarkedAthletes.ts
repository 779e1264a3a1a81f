import {useListAthletesQuery, type RosterAthlete} from 'data/api/athletes';
import {useAppSelector} from 'data/redux/hooks';
import {selectRingMarks} from 'data/redux/markSelectors';

interface OwnAthlete extends RosterAthlete {
  /** The competitor who is marked as this athlete in the ring. */
  competitorId: string | undefined;
}

/** The user's own athletes, each with their mark in the ring. Undefined until the roster has loaded. */
export function useMarkedAthletes(ringId: string): OwnAthlete[] | undefined {
  const marks = useAppSelector(state => selectRingMarks(state, ringId));
  return useListAthletesQuery()
    .data?.filter(({isOwner}) => isOwner)
    .map(athlete => ({
      ...athlete,
      competitorId: marks.find(({athleteId}) => athleteId === athlete.id)?.competitorId,
    }));
}
