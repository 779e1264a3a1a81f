import {screen} from '@testing-library/react-native';
import {chooseOption, pressByLabels} from '../../../../test/controls';
import {openRingScreen, pushEvents} from '../../../../test/ringScreen';
import {OTHER_SCORER_ID, ScriptedRing} from '../../../../test/scriptedRing';

let ring, phone, store;

async function openRing(scoresByName) {
  ring = new ScriptedRing({names: ['Ava', 'Maya']});
  Object.entries(scoresByName).forEach(([name, scores]) => ring.enterScore(name, scores));
  ({phone, store} = await openRingScreen(ring));
}

function expectKeypadClosedWith(message) {
  expect(screen.queryByLabelText('Judge 1, empty')).toBeNull();
  expect(screen.getByText(message)).toBeOnTheScreen();
}

describe('the keypad closes with the reason', () => {
  test.each([
    [{type: 'removeCompetitor'}, 'That competitor was removed from the ring.'],
    [{type: 'setWithdrawal', isWithdrawn: true}, 'That competitor is marked as withdrawn.'],
  ])('after another scorer’s %j', async (action, expectedMessage) => {
    await openRing({});
    await pressByLabels('Enter score for Ava');

    await pushEvents(
      phone,
      ring,
      ring.apply({...action, competitorId: ring.ids.Ava}, OTHER_SCORER_ID),
    );

    expectKeypadClosedWith(expectedMessage);
  });

  test('after a correction dissolves its tiebreak', async () => {
    await openRing({Ava: [9.5, 9.5, 9.5], Maya: [9.5, 9.5, 9.5]});
    await pressByLabels(/^Run-off for 1st place/, 'Enter score for Ava');

    await pushEvents(phone, ring, ring.enterScore('Maya', [9.1, 9.1, 9.1]));

    expectKeypadClosedWith('That tie no longer stands.');
  });

  test('after the ring closes', async () => {
    await openRing({Ava: [9.5, 9.5, 9.5], Maya: [9.1, 9.1, 9.1]});
    await pressByLabels(/^1st place, Ava/, 'Edit score');

    await pushEvents(phone, ring, ring.apply({type: 'closeRing'}, OTHER_SCORER_ID));

    expect(screen.queryByLabelText(/^Judge 1/)).toBeNull();
    expect(screen.getByText('The ring has closed.')).toBeOnTheScreen();
  });
});

test('a closed ring is labelled Final, not Live', async () => {
  await openRing({Ava: [9.5, 9.5, 9.5], Maya: [9.1, 9.1, 9.1]});

  await pushEvents(phone, ring, ring.apply({type: 'closeRing'}, OTHER_SCORER_ID));

  expect(screen.getByText('Final')).toBeOnTheScreen();
  expect(screen.queryByText('Live')).toBeNull();
});

describe('a typed resolution, when an entry changed during typing', () => {
  beforeEach(async () => {
    await openRing({Ava: [9.4, 9.5, 9.4]});
    await pushEvents(
      phone,
      ring,
      ring.enterScore('Ava', [9.4, 9.8, 9.4], {authorId: OTHER_SCORER_ID}),
    );
    await pressByLabels(/^Scores differ/, 'Neither, type the score');
    await chooseOption('9.0–9.9');
    await pushEvents(
      phone,
      ring,
      ring.enterScore('Ava', [9.4, 9.9, 9.4], {authorId: OTHER_SCORER_ID}),
    );

    await pressByLabels('9.4', '9.6', '9.4', 'Save');
  });

  test('is refused', () => {
    expect(store.getState().queue.commands).toEqual([]);
    expect(screen.getByText(/changed these entries first/)).toBeOnTheScreen();
  });

  test('returns to the current entries', () => {
    expect(screen.getByRole('button', {name: 'Use 28.7'})).toBeOnTheScreen();
  });
});
