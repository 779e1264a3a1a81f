import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {parseISO} from 'date-fns/parseISO';
import type {Ring} from '@domain';
import type {RosterAthlete} from 'data/api/athletes';

/** A socket joins at most 200 rings. The rest is left for followed rings and the ring on screen. */
export const MAX_SUBSCRIBED_RING_COUNT = 120;

/** Today's rings, and yesterday's while they are open, since a tournament can run late or over two days. */
export function isCurrentAthleteRing(date: string, status: Ring['status'], today: string): boolean {
  const ageInDays = differenceInCalendarDays(parseISO(today), parseISO(date));
  return ageInDays === 0 || (ageInDays === 1 && status === 'open');
}

/** Open rings come first, so that the limit drops closed ones. */
export function listCurrentRingIds(athletes: RosterAthlete[], today: string): string[] {
  const marks = athletes
    .flatMap(athlete => athlete.marks)
    .filter(({date, ringStatus}) => isCurrentAthleteRing(date, ringStatus, today));
  const openFirst = [...marks.filter(({ringStatus}) => ringStatus === 'open'), ...marks];
  return [...new Set(openFirst.map(({ringId}) => ringId))].slice(0, MAX_SUBSCRIBED_RING_COUNT);
}
