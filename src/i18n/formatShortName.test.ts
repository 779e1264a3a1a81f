import {formatShortName} from './format';

test.each([
  ['Maya Okafor', 'Maya'],
  ['Missy Lee', 'Missy'],
  ['Ms. Navarro', 'Ms. Navarro'],
  ['mr Lee', 'mr Lee'],
  ['Master Kim', 'Master Kim'],
  ['Grandma Pat', 'Grandma Pat'],
  ['J. Smith', 'J. Smith'],
])('the short name of "%s" is "%s"', (name, expectedName) => {
  expect(formatShortName(name)).toBe(expectedName);
});
