import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {getAgeGroup, isPlaceholderName, type Division, type EventType, type Ring} from '@domain';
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

/** A title or an initial, which does not identify anyone by itself. */
const NAME_PREFIX_PATTERN = /^(\S+\.|mr|mrs|ms|miss|dr|master|coach|grandma|grandpa) /i;

function getFirstName(name: string): string {
  return isPlaceholderName(name) || NAME_PREFIX_PATTERN.test(name)
    ? name
    : (name.split(' ')[0] ?? name);
}

/** As `formatShortName`, for many names: it reads `competitors` only once. */
export function createShortNameFormatter(
  competitors: readonly {name: string}[],
): (name: string) => string {
  const namesByFirstName = new Map<string, Set<string>>();
  for (const {name} of competitors) {
    const firstName = getFirstName(name);
    namesByFirstName.set(
      firstName,
      (namesByFirstName.get(firstName) ?? new Set<string>()).add(name),
    );
  }
  return name => {
    const firstName = getFirstName(name);
    const names = namesByFirstName.get(firstName) ?? new Set();
    const otherNameCount = names.size - (names.has(name) ? 1 : 0);
    return otherNameCount > 0 ? name : firstName;
  };
}

/** The first name, or the whole name when another of `competitors` shares the first name. */
export function formatShortName(name: string, competitors: readonly {name: string}[] = []): string {
  return createShortNameFormatter(competitors)(name);
}

/** `date` is YYYY-MM-DD. parseISO reads it as a local date, so it is the same day in every time zone. */
export function formatCalendarDate(date: string, pattern = 'MMM d'): string {
  return format(parseISO(date), pattern);
}

export function toCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

export function formatTime(timestamp: string, uses24HourClock: boolean): string {
  return format(parseISO(timestamp), uses24HourClock ? 'HH:mm' : 'h:mm a');
}
