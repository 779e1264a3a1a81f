const FIRST_SEASON_MONTH = 7;

/** A season runs from 1 July to 30 June and is identified by the year in which it starts. */
export function getSeason(calendarDate: string): number {
  const year = Number(calendarDate.slice(0, 4));
  const month = Number(calendarDate.slice(5, 7));
  return month >= FIRST_SEASON_MONTH ? year : year - 1;
}
