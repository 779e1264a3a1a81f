import {act, screen} from '@testing-library/react-native';
import {
  createBracketRing,
  listQueuedActions,
  openBracketRing,
  scriptBout,
} from '../../../test/bracketRing';
import {chooseOption, pressButtons} from '../../../test/controls';
import {advanceTime} from '../../../test/render';
import {pushEvents} from '../../../test/ringScreen';
import {OTHER_SCORER_ID} from '../../../test/scriptedRing';
import {REPORT_LIFETIME_MS} from './useRunningBout';

const THIRD_SCORER_ID = '00000000-0000-4000-8000-000000000003';

function createFinishedRing() {
  const ring = createBracketRing();
  scriptBout(ring, 1, ['Ava', 3], ['Maya', 5]);
  scriptBout(ring, 1, ['Priya', 4], ['Zoe', 2]);
  scriptBout(ring, 2, ['Maya', 5], ['Priya', 1]);
  return ring;
}

describe('running points', () => {
  async function openAsWatcher() {
    const ring = createBracketRing({role: 'watcher'});
    const app = await openBracketRing(ring);
    const reportPoints = (fields, authorId = OTHER_SCORER_ID) => {
      const pairing = {roundNo: 1, isThirdPlace: false, redId: ring.ids.Ava, blueId: ring.ids.Maya};
      const bout = {...pairing, redPoints: 0, bluePoints: 0, ...fields};
      act(() =>
        app.phone.socketServer.push({type: 'bout.points', ringId: ring.id, authorId, bout}),
      );
      return advanceTime();
    };
    return {ring, app, reportPoints};
  }
  const queryNowCard = () => screen.queryByRole('button', {name: /Now · Ava vs/});

  test('are never added across scorers', async () => {
    const {reportPoints} = await openAsWatcher();
    await reportPoints({redPoints: 2});
    await reportPoints({redPoints: 3}, THIRD_SCORER_ID);

    expect(queryNowCard()).toHaveTextContent(/2–0/);
  });

  test('are ignored for an unknown competitor', async () => {
    const {reportPoints} = await openAsWatcher();
    await reportPoints({blueId: THIRD_SCORER_ID});

    expect(queryNowCard()).toBeNull();
  });

  test('are ignored once the bout is finished', async () => {
    const {ring, app, reportPoints} = await openAsWatcher();
    await pushEvents(app.phone, ring, scriptBout(ring, 1, ['Ava', 5], ['Maya', 0]));
    await reportPoints({redPoints: 4});

    expect(queryNowCard()).toBeNull();
  });

  test('disappear when the scorer stops reporting', async () => {
    const {reportPoints} = await openAsWatcher();
    await reportPoints({redPoints: 4});
    await advanceTime(REPORT_LIFETIME_MS - 1000);
    expect(queryNowCard()).not.toBeNull();

    await advanceTime(1000);
    expect(queryNowCard()).toBeNull();
  });

  test('open read-only for a watcher', async () => {
    const {reportPoints} = await openAsWatcher();
    await reportPoints({redPoints: 4});
    await pressButtons(/Now · Ava vs/);

    expect(screen.getByLabelText('Ava: 4 points')).toBeVisible();
    expect(screen.queryByRole('button', {name: '+1 for Ava'})).toBeNull();
  });
});

describe('picking a pair', () => {
  test('offers only the unbeaten', async () => {
    const ring = createBracketRing();
    scriptBout(ring, 1, ['Ava', 5], ['Maya', 0]);
    await openBracketRing(ring);
    await pressButtons('Pick the next pair');

    expect(screen.getByRole('button', {name: 'Ava'})).toBeVisible();
    expect(screen.queryByRole('button', {name: 'Maya'})).toBeNull();
  });

  test('fills red, then blue, and takes the chosen round', async () => {
    const ring = createBracketRing({names: ['Ava', 'Maya', 'Priya', 'Zoe', 'Hana', 'Imani']});
    const {store} = await openBracketRing(ring);
    await pressButtons('Pick the next pair', 'Maya', 'Hana');
    await chooseOption('Semifinal');
    await pressButtons('Start bout');

    expect(store.getState().boutDrafts.byRingId[ring.id].pairing).toEqual({
      roundNo: 2,
      isThirdPlace: false,
      redId: ring.ids.Maya,
      blueId: ring.ids.Hana,
    });
  });

  test('cannot start with a competitor who was just withdrawn', async () => {
    await openBracketRing(createBracketRing());
    await pressButtons('Pick the next pair', 'Withdraw Ava');

    expect(screen.getByRole('button', {name: 'Start bout'})).toBeDisabled();
  });
});

test('withdrawing the unused placeholder decides the bracket', async () => {
  const ring = createBracketRing({names: ['Ava', 'Maya', 'Competitor 3']});
  scriptBout(ring, 1, ['Ava', 5], ['Maya', 0]);
  await openBracketRing(ring);
  await pressButtons(/Competitor 3 has no bout/);

  expect(screen.getByRole('button', {name: 'Close ring'})).toBeEnabled();
});

test('a third-place bout separates the two bronze medals', async () => {
  await openBracketRing(createFinishedRing());
  await pressButtons('Score a third-place bout', '+1 for Zoe', /^Finish/);
  await chooseOption('Ranking');

  expect(screen.getByRole('button', {name: /^Zoe · 3rd place/})).toBeVisible();
  expect(screen.getByRole('button', {name: /^Ava · 4th place/})).toBeVisible();
});

describe('changing a result', () => {
  test('refuses equal points', async () => {
    await openBracketRing(createFinishedRing());
    await pressButtons(/^Maya beat Ava/, 'Correct this result');
    await pressButtons('Add a point for Ava', 'Add a point for Ava');

    expect(screen.getByRole('alert')).toHaveTextContent('A bout can’t end level.');
    expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
  });

  test('sends nothing until the dependent bouts are confirmed', async () => {
    const app = await openBracketRing(createFinishedRing());
    await pressButtons(/^Maya beat Ava/, 'Correct this result');
    await pressButtons(...Array(3).fill('Add a point for Ava'), 'Save');

    expect(screen.getByText('Maya beat Priya (5–1)')).toBeVisible();
    expect(listQueuedActions(app)).toEqual([]);
  });

  test('replaces a wrong competitor and keeps the points', async () => {
    const ring = createBracketRing();
    scriptBout(ring, 1, ['Ava', 3], ['Maya', 5]);
    await openBracketRing(ring);
    await pressButtons(/^Maya beat Ava/, 'Correct this result', 'Change the pair or round');
    await pressButtons('Zoe', 'Done', 'Save');

    expect(screen.getByRole('button', {name: 'Maya beat Zoe (5–3) · Pending'})).toBeVisible();
  });

  test('removes a bout together with the final that depended on it', async () => {
    const ring = createFinishedRing();
    const [semifinal, , final] = ring.state.bouts;
    const app = await openBracketRing(ring);
    await pressButtons(/^Maya beat Ava/, 'Remove this result', 'Remove');

    expect(listQueuedActions(app)).toEqual([
      {type: 'retractBout', boutId: final.id},
      {type: 'retractBout', boutId: semifinal.id},
    ]);
  });

  test('of another scorer opens a conflict instead of replacing it', async () => {
    const ring = createBracketRing();
    scriptBout(ring, 1, ['Ava', 3], ['Maya', 5], OTHER_SCORER_ID);
    await openBracketRing(ring);
    await pressButtons(/^Maya beat Ava/, 'Enter a different result', 'Add a point for Ava', 'Save');

    expect(screen.getByRole('button', {name: /^Results differ for Ava/})).toBeVisible();
  });
});

describe('the conflict sheet', () => {
  async function openConflict(role = 'scorer') {
    const ring = createBracketRing({role});
    scriptBout(ring, 1, ['Ava', 5], ['Maya', 3]);
    scriptBout(ring, 1, ['Ava', 3], ['Maya', 5], OTHER_SCORER_ID);
    const app = await openBracketRing(ring);
    await pressButtons(/^Results differ/);
    return {ring, app};
  }

  test('shows a notice when a result is added while it is open', async () => {
    const {ring, app} = await openConflict();
    await pushEvents(
      app.phone,
      ring,
      scriptBout(ring, 1, ['Ava', 4], ['Maya', 5], THIRD_SCORER_ID),
    );

    expect(screen.getByText('These results have just changed')).toBeVisible();
    expect(screen.getAllByRole('button', {name: /^Use/})).toHaveLength(3);
  });

  test('closes when another scorer resolves it first', async () => {
    const {ring, app} = await openConflict();
    const {competitorId, round, entryIds} = ring.state.conflicts[0];
    const resolution = {competitorId, round, entryIds, chosenId: entryIds[0]};
    await pushEvents(app.phone, ring, ring.apply({type: 'resolveConflict', ...resolution}));

    expect(screen.queryByText('Which result is right?')).toBeNull();
  });

  test('gives a watcher no choice', async () => {
    await openConflict('watcher');

    expect(screen.getByText('Which result is right?')).toBeVisible();
    expect(screen.queryByRole('button', {name: /^Use/})).toBeNull();
  });
});
