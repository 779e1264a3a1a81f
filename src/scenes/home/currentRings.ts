import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {max} from 'date-fns/max';
import {parseISO} from 'date-fns/parseISO';
import {canScore} from 'data/redux/slices/rings';
import type {ListedRing} from 'data/ringList';

/** A ring that its scorer forgot to close stays in reach for this long, since closing records its results. */
const SCORED_RING_RETENTION_DAYS = 7;

/** Whether Home still shows the ring on `today`. */
export function isCurrentRing(item: ListedRing, today: string): boolean {
  const {tournament, createdAt, closedAt} = item.ring;
  const lastActiveDate = max([tournament.date, closedAt ?? createdAt].map(date => parseISO(date)));
  const ageInDays = differenceInCalendarDays(parseISO(today), lastActiveDate);
  return ageInDays <= (canScore(item) ? SCORED_RING_RETENTION_DAYS : 0);
}
