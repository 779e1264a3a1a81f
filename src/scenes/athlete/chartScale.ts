/** The distances between grid lines, in tenths of a point. */
const STEPS_IN_TENTHS = [1, 2, 3, 5, 10, 20, 30, 40, 50];

export type GridValues = [lowest: number, middle: number, highest: number];

/** Returns three evenly spaced round scores from 0 to 10 that enclose `scores`. */
export function getGridValues(scores: number[]): GridValues {
  const lowestTenths = Math.floor(Math.round(Math.min(...scores) * 100) / 10);
  const highestTenths = Math.ceil(Math.round(Math.max(...scores) * 100) / 10);
  const getStart = (step: number): number =>
    Math.min(step < 10 ? lowestTenths : lowestTenths - (lowestTenths % 10), 100 - 2 * step);
  const step =
    STEPS_IN_TENTHS.find(candidate => getStart(candidate) + 2 * candidate >= highestTenths) ?? 50;
  const start = getStart(step);
  return [start / 10, (start + step) / 10, (start + 2 * step) / 10];
}
