import {getBracket, suggestPair} from '@domain';
import {createBracketRing, scriptBout} from '../../../test/bracketRing';
import {findCurrentColumnIndex, findThirdPlacePairing, layOutColumns} from './bracketLayout';
import {formatBoutRound, formatColumn} from './bracketText';
import {buildBracketTree, getAdvancingId} from './bracketTree';

function createRing(count) {
  return createBracketRing({names: Array.from({length: count}, (_, index) => `${index + 1}`)});
}

function addLateArrival(ring) {
  ring.ids.Late = 'late';
  ring.apply({type: 'addCompetitors', competitors: [{id: ring.ids.Late, name: 'Late'}]});
}

function getColumns(ring, runningBout?) {
  return layOutColumns(buildBracketTree(getBracket(ring.state), runningBout));
}

function getName(ring, competitorId) {
  return ring.state.competitors.find(({id}) => id === competitorId)?.name ?? '?';
}

function describeColumns(ring) {
  return getColumns(ring).map(column =>
    column.map(node => node.sources.map(source => getName(ring, getAdvancingId(source))).join('-')),
  );
}

const COUNTS = [...Array.from({length: 31}, (_, index) => index + 2), 127, 128];

test.each(COUNTS)('%i competitors get one bout fewer, with byes only in the first round', count => {
  const [firstColumn, ...laterColumns] = getColumns(createRing(count));
  const slotCount = 2 ** Math.ceil(Math.log2(count));

  expect(firstColumn).toHaveLength(count - slotCount / 2);
  expect(laterColumns.flat()).toHaveLength(slotCount / 2 - 1);
});

test.each([0, 1])('%i competitors have no bracket', count => {
  expect(getColumns(createRing(count))).toEqual([]);
});

/** Records the suggested bout as a win for red. `columns` is the drawing before that. */
function recordSuggestedBout(ring) {
  const {roundNo, redId, blueId} = suggestPair(getBracket(ring.state));
  const [red, blue] = [getName(ring, redId), getName(ring, blueId)];
  const columns = describeColumns(ring);
  scriptBout(ring, roundNo, [red, 5], [blue, 0]);
  return {pair: `${red}-${blue}`, roundNo, columns};
}

test.each([3, 6, 11, 16])(
  'the drawing of %i competitors shows each pair that is suggested',
  count => {
    const ring = createRing(count);
    for (let boutIndex = 1; boutIndex < count; boutIndex++) {
      const {pair, roundNo, columns} = recordSuggestedBout(ring);

      expect(columns[roundNo - 1]).toContain(pair);
    }
  },
);

test.each([3, 4, 5, 6, 8, 11])(
  'the drawing of %i competitors shows each suggested pair after a late arrival',
  count => {
    for (let earlierBoutCount = 1; earlierBoutCount < count; earlierBoutCount++) {
      const ring = createRing(count);
      Array.from({length: earlierBoutCount}).forEach(() => recordSuggestedBout(ring));
      addLateArrival(ring);
      for (let boutIndex = earlierBoutCount; boutIndex < count; boutIndex++) {
        const {pair, columns} = recordSuggestedBout(ring);

        expect(columns.flat()).toContain(pair);
      }
    }
  },
);

test('the byes go to those who were not called in the first round', () => {
  const ring = createRing(6);
  scriptBout(ring, 1, ['6', 5], ['2', 0]);
  scriptBout(ring, 1, ['3', 0], ['5', 5]);

  expect(describeColumns(ring)).toEqual([['3-5', '6-2'], ['5-6', '1-4'], ['?-?']]);
});

test('a semifinal that is fought before the first round stays a semifinal', () => {
  const ring = createRing(6);
  scriptBout(ring, 2, ['1', 5], ['2', 0]);

  expect(describeColumns(ring)).toEqual([['3-4', '5-6'], ['1-2', '?-?'], ['1-?']]);
});

test('a recorded bout is drawn above the suggested ones', () => {
  const ring = createRing(16);
  scriptBout(ring, 1, ['15', 5], ['12', 0]);

  expect(describeColumns(ring)[0][0]).toBe('15-12');
});

test('a late arrival adds a round', () => {
  const ring = createRing(2);
  scriptBout(ring, 1, ['1', 5], ['2', 0]);
  addLateArrival(ring);

  expect(describeColumns(ring)).toEqual([['1-2'], ['1-Late']]);
});

test('a late arrival gets no bye to the final', () => {
  const ring = createRing(4);
  scriptBout(ring, 1, ['1', 5], ['2', 0]);
  scriptBout(ring, 1, ['3', 5], ['4', 0]);
  addLateArrival(ring);

  expect(describeColumns(ring)).toEqual([['3-4'], ['1-2', '3-Late'], ['1-?']]);
});

test('the only first-round bout is drawn in the top branch', () => {
  expect(describeColumns(createRing(9))[1][0]).toBe('7-?');
});

function createMisnumberedRing() {
  const ring = createRing(4);
  scriptBout(ring, 1, ['1', 5], ['2', 0]);
  scriptBout(ring, 4, ['3', 5], ['4', 0]);
  scriptBout(ring, 128, ['1', 5], ['3', 0]);
  return ring;
}

test('wrong round numbers leave no empty column', () => {
  expect(describeColumns(createMisnumberedRing())).toEqual([['1-2', '3-4'], ['1-3']]);
});

test('a recorded bout is named after its column, not its round number', () => {
  const ring = createMisnumberedRing();

  expect(formatBoutRound(ring.state, ring.state.bouts[0])).toBe('Semifinal');
});

test('a winner who stays on gets one column per bout', () => {
  const ring = createRing(4);
  ['2', '3', '4'].forEach((name, index) => scriptBout(ring, index + 1, ['1', 5], [name, 0]));

  expect(describeColumns(ring)).toEqual([['1-2'], ['1-3'], ['1-4']]);
});

test('the current column is that of the running bout', () => {
  const ring = createRing(6);
  const pair = {redId: ring.ids['5'], blueId: ring.ids['6']};
  const runningBout = {...pair, roundNo: 2, isThirdPlace: false, redPoints: 0, bluePoints: 0};

  expect(findCurrentColumnIndex(getColumns(ring, runningBout))).toBe(1);
});

test('the third-place pair is known once both semifinals are finished', () => {
  const ring = createRing(4);
  const findPairing = () => findThirdPlacePairing(buildBracketTree(getBracket(ring.state)));
  scriptBout(ring, 1, ['1', 5], ['2', 0]);
  expect(findPairing()).toBeUndefined();

  scriptBout(ring, 1, ['3', 0], ['4', 5]);
  expect(findPairing()).toMatchObject({redId: ring.ids['2'], blueId: ring.ids['3']});
});

test('columns are named backwards from the final', () => {
  expect([0, 1, 2, 3, 4].map(index => formatColumn(index, 5))).toEqual([
    'First round',
    'Round 2',
    'Quarterfinals',
    'Semifinals',
    'Final',
  ]);
});
