import type {Note, Opponent} from 'data/api/opponents';
import type {Schemas} from 'data/api/types';
import {t} from 'i18n';
import {formatCalendarDate, formatEventType, joinDetails} from 'i18n/format';
import {formatShortName} from 'i18n/formatName';

const DATE_PATTERN = 'MMM d, yyyy';

export function formatLastSeen({lastSeen}: Pick<Opponent, 'lastSeen'>): string {
  return t('opponents.lastSeen', {date: formatCalendarDate(lastSeen, DATE_PATTERN)});
}

export function formatNoteOrigin({tournament, eventType}: Note): string {
  return joinDetails(
    tournament.name,
    formatEventType(eventType),
    formatCalendarDate(tournament.date, DATE_PATTERN),
  );
}

/** Bouts in a bracket ring if they have fought, and otherwise places. Undefined when there is nothing to compare. */
export function formatRecord(
  {athleteName, headToHead}: Schemas['AthleteRecord'],
  prefersBouts: boolean,
): string | undefined {
  const {
    boutWinCount: wins,
    boutLossCount: losses,
    aheadCount,
    behindCount,
    levelCount,
  } = headToHead;
  const name = formatShortName(athleteName);
  if (prefersBouts && wins + losses > 0) {
    const standing = wins > losses ? 'boutsLeads' : 'boutsTrails';
    return t(`opponents.record.${wins === losses ? 'boutsLevel' : standing}`, {name, wins, losses});
  }
  const count = aheadCount + behindCount + levelCount;
  return count > 0 ? t('opponents.record.places', {name, ahead: aheadCount, count}) : undefined;
}
