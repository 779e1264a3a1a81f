import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {getAgeGroup, type Division, type EventType, type Ring} from '@domain';
import {t} from 'i18n';

const SEPARATOR = ' · ';
const ORDINAL_FORMS: Record<number, 'first' | 'second' | 'third'> = {
  1: 'first',
  2: 'second',
  3: 'third',
};

export function joinDetails(...details: (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(SEPARATOR);
}

export function formatScore(score: number): string {
  return score.toFixed(1);
}

export function formatScores(scores: readonly number[]): string {
  return joinDetails(...scores.map(formatScore));
}

export function formatOrdinal(number: number): string {
  const isTeen = number % 100 >= 11 && number % 100 <= 13;
  return t(`rings.ordinals.${(!isTeen && ORDINAL_FORMS[number % 10]) || 'later'}`, {number});
}

export function formatPlace(place: number): string {
  return t('rings.place', {ordinal: formatOrdinal(place)});
}

export function formatEventType(eventType: EventType): string {
  return t(`rings.eventTypes.${eventType}`);
}

export function formatDivision({gender, ageBand}: Division): string {
  return `${t(`rings.genders.${gender}.${getAgeGroup(ageBand)}`)} ${ageBand}`;
}

export function formatRingSubtitle({
  eventType,
  division,
}: Pick<Ring, 'eventType' | 'division'>): string {
  return joinDetails(formatEventType(eventType), formatDivision(division));
}

/** `date` is YYYY-MM-DD. parseISO reads it as a local date, so it is the same day in every time zone. */
export function formatCalendarDate(date: string, pattern = 'MMM d'): string {
  // A no-break space keeps the day on the line of its month.
  return format(parseISO(date), pattern).replace(/([a-z]) (\d)/, '$1\u00A0$2');
}

export function toCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

export function formatTime(timestamp: string, uses24HourClock: boolean): string {
  return format(parseISO(timestamp), uses24HourClock ? 'HH:mm' : 'h:mm a');
}
