import {HOUR_MS} from './durations.ts';

const FIRST_SEASON_MONTH = 7;

/** A season runs from 1 July to 30 June and is identified by the year in which it starts. */
export function getSeason(calendarDate: string): number {
  const year = Number(calendarDate.slice(0, 4));
  const month = Number(calendarDate.slice(5, 7));
  return month >= FIRST_SEASON_MONTH ? year : year - 1;
}

/** Whether `calendarDate` is today in some time zone, from UTC−12 to UTC+14. */
export function isTodayAnywhere(calendarDate: string, now: Date): boolean {
  return calendarDate >= getDateAtOffset(now, -12) && calendarDate <= getDateAtOffset(now, 14);
}

/** The calendar date, YYYY-MM-DD, at `offsetHours` from UTC. */
export function getDateAtOffset(now: Date, offsetHours: number): string {
  return new Date(now.getTime() + offsetHours * HOUR_MS).toISOString().slice(0, 10);
}
