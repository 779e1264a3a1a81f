import {act, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {chooseOption, pressByLabels} from '../../../../test/controls';
import {advanceTime} from '../../../../test/render';
import {openRingScreen, pushEvents} from '../../../../test/ringScreen';
import {OTHER_SCORER_ID, ScriptedRing} from '../../../../test/scriptedRing';

const getButton = name => screen.getByRole('button', {name});
const queryButton = name => screen.queryByRole('button', {name});

async function openInOneTapMode(ring = new ScriptedRing(), mode = '9.0–9.9') {
  const app = await openRingScreen(ring);
  await pressByLabels(/^Enter score for/);
  await chooseOption(mode);
  await pressByLabels('Close');
  return app;
}

describe('entering scores', () => {
  test('a score takes five taps', async () => {
    await openInOneTapMode();

    await pressByLabels('Enter score for Ava', '9.5', '9.6', '9.4', 'Save');

    expect(getButton(/^1st place, Ava, 28.5/)).toBeOnTheScreen();
  });

  test('after Save and next a score takes four taps', async () => {
    await openInOneTapMode();
    await pressByLabels('Enter score for Ava', '9.5', '9.6', '9.4', 'Save and next');

    await pressByLabels('9.9', '9.9', '9.9', 'Save');

    expect(getButton(/^1st place, Maya, 29.7/)).toBeOnTheScreen();
  });

  test('saving moves the focus to the next waiting competitor', async () => {
    await openInOneTapMode();
    await chooseOption('Priya');

    await pressByLabels('Enter score for Priya', '9.5', '9.6', '9.4', 'Save');

    expect(getButton('Enter score for Zoe')).toBeOnTheScreen();
  });

  test('a half-typed score survives switching competitors', async () => {
    await openInOneTapMode();
    await pressByLabels('Enter score for Ava', '9.5', 'Close');
    await chooseOption('Maya');
    await pressByLabels('Enter score for Maya', '9.1', 'Close');

    await chooseOption('Ava');
    await pressByLabels('Enter score for Ava');

    expect(getButton('Judge 1, 9.5')).toBeOnTheScreen();
  });

  test("the keypad opens in the notation of the ring's entries", async () => {
    const ring = new ScriptedRing();
    ring.enterScore('Ava', [7, 8, 6]);
    await openInOneTapMode(ring);

    await pressByLabels('Enter score for Maya');

    expect(screen.getByRole('radio', {name: '0–9'})).toBeChecked();
  });

  test('an edit opens in the notation of its score when the ring has both', async () => {
    const ring = new ScriptedRing();
    ring.enterScore('Ava', [9.5, 9.6, 9.4]);
    ring.enterScore('Maya', [7, 8, 6]);
    await openInOneTapMode(ring, '0–9');

    await pressByLabels(/^1st place, Ava/, 'Edit score');

    expect(screen.getByRole('radio', {name: '9.0–9.9'})).toBeChecked();
  });

  test('a cancelled edit is not part of the next edit', async () => {
    const ring = new ScriptedRing();
    ring.enterScore('Ava', [9.5, 9.6, 9.4]);
    await openInOneTapMode(ring);
    await pressByLabels(/^1st place, Ava/, 'Edit score', '9.9', 'Close');

    await pressByLabels(/^1st place, Ava/, 'Edit score');

    expect(getButton('Judge 1, 9.5')).toBeOnTheScreen();
  });

  test('Undo removes a new score', async () => {
    await openInOneTapMode();
    await pressByLabels('Enter score for Ava', '9.5', '9.6', '9.4', 'Save');

    await pressByLabels('Undo');

    expect(getButton(/^Ava, Up now/)).toBeOnTheScreen();
  });

  test('Undo after an edit restores the previous score', async () => {
    const ring = new ScriptedRing();
    ring.enterScore('Ava', [9.5, 9.6, 9.4]);
    await openInOneTapMode(ring);
    await pressByLabels(/^1st place, Ava/, 'Edit score', '9.9', 'Save');

    await pressByLabels('Undo');

    expect(getButton(/^1st place, Ava, 28.5/)).toBeOnTheScreen();
  });

  test('the waiting competitor shows the total for the top 3', async () => {
    const ring = new ScriptedRing();
    ring.enterScore('Ava', [9.6, 9.7, 9.6]);
    ring.enterScore('Maya', [9.5, 9.6, 9.4]);
    ring.enterScore('Priya', [9.4, 9.5, 9.4]);

    await openRingScreen(ring);

    expect(screen.getByText('Needs 28.4 for top 3')).toBeOnTheScreen();
  });
});

describe('watching', () => {
  test('a watcher cannot enter a score', async () => {
    await openRingScreen(new ScriptedRing({role: 'watcher'}));

    await pressByLabels(/^Ava, Up now/);

    expect(queryButton(/score|rename/i)).toBeNull();
  });

  test('a ranking change is announced to screen readers', async () => {
    const ring = new ScriptedRing({role: 'watcher'});
    const {phone} = await openRingScreen(ring);

    act(() =>
      phone.socketServer.push({
        type: 'ring.events',
        ringId: ring.id,
        events: ring.enterScore('Maya', [9.5, 9.6, 9.4]),
      }),
    );
    await advanceTime();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Maya: 28.5, 1st place',
    );
  });
});

describe('conflicts', () => {
  function createConflictedRing() {
    const ring = new ScriptedRing();
    ring.enterScore('Ava', [9.4, 9.5, 9.4]);
    ring.enterScore('Ava', [9.4, 9.8, 9.4], {authorId: OTHER_SCORER_ID});
    return ring;
  }

  test('the sheet names the differing judge', async () => {
    await openRingScreen(createConflictedRing());

    await pressByLabels(/^Scores differ for Ava/);

    expect(screen.getByText('The entries differ on Judge 2.')).toBeOnTheScreen();
  });

  test('a typed score replaces both entries', async () => {
    await openInOneTapMode(createConflictedRing());

    await pressByLabels(/^Scores differ/, 'Neither, type the score', '9.4', '9.6', '9.4', 'Save');

    expect(getButton(/^1st place, Ava, 28.4, Pending/)).toBeOnTheScreen();
  });

  test('the sheet closes when another scorer resolves first', async () => {
    const ring = createConflictedRing();
    const {phone} = await openRingScreen(ring);
    await pressByLabels(/^Scores differ/);
    const [{competitorId, entryIds}] = ring.state.conflicts;

    const events = ring.apply(
      {type: 'resolveConflict', competitorId, round: 0, entryIds, chosenId: entryIds[1]},
      OTHER_SCORER_ID,
    );
    await pushEvents(phone, ring, events);

    expect(queryButton(/^Use /)).toBeNull();
  });
});

describe('tiebreaks', () => {
  function createTiedRing(names) {
    const ring = new ScriptedRing({names});
    ring.enterScore('Ava', [9.5, 9.6, 9.4]);
    ring.enterScore('Maya', [9.7, 9.6, 9.2]);
    return ring;
  }

  test('a tie only marks the rows while someone waits', async () => {
    await openRingScreen(createTiedRing(['Ava', 'Maya', 'Priya']));

    expect(screen.getAllByText('Tied')).toHaveLength(2);
    expect(queryButton(/Start tiebreak/)).toBeNull();
  });

  test("the ranking shows that the judges' pick decided a tie", async () => {
    await openRingScreen(createTiedRing(['Ava', 'Maya']));
    await pressByLabels(/^Run-off for 1st place/);
    await chooseOption('Judges’ pick');

    await pressByLabels('Judges picked Maya');

    expect(getButton(/^1st place, Maya, 28.5, Judges’ pick/)).toBeOnTheScreen();
  });

  test('Undo after a pick reopens the tie', async () => {
    await openRingScreen(createTiedRing(['Ava', 'Maya']));
    await pressByLabels(/^Run-off for 1st place/);
    await chooseOption('Judges’ pick');

    await pressByLabels('Judges picked Maya', 'Undo');

    expect(screen.getAllByText('Tied')).toHaveLength(2);
  });

  test('Undo after a changed pick restores the previous pick', async () => {
    await openRingScreen(createTiedRing(['Ava', 'Maya']));
    await pressByLabels(/^Run-off for 1st place/);
    await chooseOption('Judges’ pick');
    await pressByLabels('Judges picked Maya', /^1st place, Maya/, /^Run-off/);

    await pressByLabels('Judges picked Ava', 'Undo');

    expect(getButton(/^1st place, Maya, 28.5, Judges’ pick/)).toBeOnTheScreen();
  });

  test('a tied run-off opens the next round', async () => {
    await openInOneTapMode(createTiedRing(['Ava', 'Maya', 'Priya']));
    await pressByLabels(
      'Enter score for Priya',
      '9.1',
      '9.1',
      '9.1',
      'Save',
      /^Run-off for 1st place/,
    );

    await pressByLabels(
      'Enter score for Ava',
      '9.5',
      '9.5',
      '9.5',
      'Save and next',
      '9.4',
      '9.5',
      '9.6',
      'Save',
    );

    expect(getButton(/^Run-off 2 for 1st place/)).toBeOnTheScreen();
  });
});
