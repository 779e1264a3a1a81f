import {applyKeypadInput, createKeypadState, getScores} from './keypadState';

/** "<" is backspace. */
function typeKeys(keys, state = createKeypadState(3)) {
  return [...keys].reduce(
    (current, character) =>
      applyKeypadInput(
        current,
        character === '<' ? {type: 'backspace'} : {type: 'character', character},
      ),
    state,
  );
}

test('each of the 101 scores can be typed', () => {
  const scores = Array.from({length: 101}, (_unused, tenths) => tenths / 10);

  const typedScores = scores.map(
    score => getScores(typeKeys(score.toFixed(1), createKeypadState(1)))[0],
  );

  expect(typedScores).toEqual(scores);
});

test('the decimal digit advances to the next judge', () => {
  expect(typeKeys('9.5').activeIndex).toBe(1);
});

test.each([
  ['10.5', 'range'],
  ['11', 'range'],
  ['100', 'range'],
  ['95', 'missingPoint'],
  ['05', 'missingPoint'],
])('%s stays in its field with the error %s', (keys, error) => {
  expect(typeKeys(keys)).toMatchObject({activeIndex: 0, error});
});

test('typing replaces a refused score', () => {
  expect(typeKeys('10.59.5')).toMatchObject({texts: ['9.5', '', ''], error: null});
});

test('an extra digit after the last score changes nothing', () => {
  const state = typeKeys('9.59.69.45');

  expect(state).toMatchObject({texts: ['9.5', '9.6', '9.4'], error: 'full'});
});

test('a whole number needs no point', () => {
  expect(getScores(typeKeys('9.59.69'))).toEqual([9.5, 9.6, 9]);
});

test('there are no scores while a judge is missing', () => {
  expect(getScores(typeKeys('9.59.6'))).toBeNull();
});

test('backspace removes one character of a score that is being typed', () => {
  expect(typeKeys('9.<').texts[0]).toBe('9');
});

test("backspace in an empty field clears the previous judge's score", () => {
  expect(typeKeys('9.5<')).toMatchObject({texts: ['', '', ''], activeIndex: 0});
});

test('selecting a judge replaces only that score', () => {
  const selected = applyKeypadInput(createKeypadState(3, [9.5, 9.6, 9.4]), {
    type: 'select',
    index: 1,
  });

  expect(getScores(typeKeys('9.8', selected))).toEqual([9.5, 9.8, 9.4]);
});
