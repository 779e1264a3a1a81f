import {getGridValues} from './chartScale';

test.each([
  [
    [9.2, 9.6],
    [9.2, 9.4, 9.6],
  ],
  [
    [9.23, 9.57],
    [9.2, 9.4, 9.6],
  ],
  [[9.5], [9.5, 9.6, 9.7]],
  [[10], [9.8, 9.9, 10]],
  [
    [5.33, 8.67],
    [5, 7, 9],
  ],
  [
    [0, 10],
    [0, 5, 10],
  ],
])('the grid of %j is %j', (scores, expectedValues) => {
  expect(getGridValues(scores)).toEqual(expectedValues);
});
