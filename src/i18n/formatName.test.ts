import {abbreviateName, formatShortName, getInitials} from './formatName';

test.each([
  ['Maya Okafor', 'Maya O.'],
  ['maya okafor', 'maya O.'],
  ['MAYA OKAFOR', 'MAYA O.'],
  ['Maya', 'Maya'],
  ['Maya O.', 'Maya O.'],
  ['M.Okafor', 'M. O.'],
  ['AJ Brooks', 'AJ B.'],
  ['Competitor 12', 'Competitor 12'],
  ['#12', '#12'],
  ['Mary-Jane Smith-Jones', 'Mary-Jane S.'],
  ['María José García López', 'María L.'],
  ['Leo Tran Jr.', 'Leo T.'],
  ['Leo Tran, Jr.', 'Leo T.'],
  ['Leo Tran III', 'Leo T.'],
  ['Anna van der Berg', 'Anna B.'],
  ['Layla al-Hassan', 'Layla H.'],
  ['Erin O’Brien', 'Erin O.'],
  ['Okafor, Maya', 'Maya O.'],
  ['OKAFOR Maya', 'Maya O.'],
  ['Maya Okafor (Tiger Academy)', 'Maya O.'],
  ['Maya Okafor - Dallas', 'Maya O.'],
  ['Maya Okafor 🥋', 'Maya O.'],
  ['Zoë Åberg', 'Zoë Å.'],
  ['Анна Иванова', 'Анна И.'],
  ['ليلى الحسن', 'ليلى ح.'],
  ['प्रिया सिंह', 'प्रिया सिं.'],
  ['マヤ・オカフォー', 'マヤ オ.'],
  ['김하나', '○하나'],
  ['王芳', '○芳'],
  ['山田花子', '○○花子'],
  ['佐々木 花', '○○○ 花'],
])('%s becomes %s', (name, expected) => {
  expect(abbreviateName(name)).toBe(expected);
});

test.each([
  ['Maya Okafor', 'Maya'],
  ['Missy Lee', 'Missy'],
  ['Ms. Navarro', 'Ms. Navarro'],
  ['mr Lee', 'mr Lee'],
  ['Master Kim', 'Master Kim'],
  ['Grandma Pat', 'Grandma Pat'],
  ['J. Smith', 'J. Smith'],
  ['Okafor, Emma', 'Emma'],
  ['OKAFOR Emma', 'Emma'],
])('the short name of "%s" is "%s"', (name, expectedName) => {
  expect(formatShortName(name)).toBe(expectedName);
});

test.each([
  ['Maya Okafor', 'MO'],
  ['Maya', 'M'],
  ['Okafor, Emma', 'EO'],
  ['María Fernández-Villaseñor Jr.', 'MF'],
  ['Maya Okafor (2)', 'MO'],
  ['Competitor 12', '#12'],
  ['🥋', '🥋'],
])('the initials of "%s" are "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
