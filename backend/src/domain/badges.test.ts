import {expect, it} from 'vitest';
import {countMedals, findAwardingPlacement, getBadgeProgress} from './badges.ts';

function createPlacements(places: number[], date = '2027-03-13') {
  return places.map((place, index) => ({ringId: `${date}/${index}`, place, date}));
}

it('counts places 1 to 3 as medals', () => {
  expect(countMedals(createPlacements([1, 3, 3, 4, 2]))).toEqual({gold: 1, silver: 1, bronze: 2});
});

it.each([
  ['first_gold', [2, 1, 1], 1],
  ['first_podium', [4, 5, 3, 1], 2],
  ['five_medals', [1, 2, 4, 3, 3, 1, 1], 5],
  ['season_ten_events', [9, 9, 9, 9, 9, 9, 9, 9, 9, 9, 9], 9],
] as const)('awards %s for places %j at index %i', (kind, places, index) => {
  const placements = createPlacements([...places]);
  expect(findAwardingPlacement(kind, placements)).toBe(placements[index]);
});

it('counts five_medals across seasons', () => {
  const placements = [...createPlacements([1, 2, 3], '2026-06-30'), ...createPlacements([3, 3])];
  expect(findAwardingPlacement('five_medals', placements)).toBe(placements[4]);
});

it('counts season_ten_events within one season', () => {
  const placements = [
    ...createPlacements([4, 4, 4, 4, 4, 4], '2026-06-30'),
    ...createPlacements([4, 4, 4, 4], '2026-07-01'),
  ];
  expect(getBadgeProgress('season_ten_events', placements, 2026)).toEqual({count: 4, target: 10});
});

it('keeps season_ten_events complete in later seasons', () => {
  const placements = createPlacements(Array<number>(11).fill(4), '2025-03-15');
  expect(getBadgeProgress('season_ten_events', placements, 2026)).toEqual({count: 10, target: 10});
});
