import {act, screen, within} from '@testing-library/react-native';
import {submitNoteAction, submitRingAction} from 'data/redux/ringCommands';
import {pressButtons} from '../../../test/controls';
import {createProblem} from '../../../test/fakeHttp';
import {advanceTime} from '../../../test/render';
import {openRingScreen} from '../../../test/ringScreen';
import {OTHER_SCORER_ID, ScriptedRing} from '../../../test/scriptedRing';
import {describeCloseBlocker} from './describeCloseBlocker';

function createFinishedRing() {
  const ring = new ScriptedRing({names: ['Ava', 'Maya']});
  ring.enterScore('Ava', [9, 9, 9]);
  ring.enterScore('Maya', [9.5, 9.5, 9.5]);
  return ring;
}

async function openRing(ring) {
  const {phone, store} = await openRingScreen(ring);
  return {store, server: phone.server, closeRoute: `POST /rings/${ring.id}/close`};
}

describe('describeCloseBlocker', () => {
  test('names a single waiting competitor', () => {
    const ring = new ScriptedRing({names: ['Ava', 'Maya']});
    ring.enterScore('Ava', [9, 9, 9]);

    expect(describeCloseBlocker(ring.state)).toBe('Maya still has no score.');
  });

  test.each([
    [{}, '4 competitors still have no score.'],
    [{eventType: 'point_sparring'}, 'The final isn’t decided yet.'],
    [{names: []}, 'There’s nobody to place.'],
  ])('describes a new ring with %j', (options, expected) => {
    expect(describeCloseBlocker(new ScriptedRing(options).state)).toBe(expected);
  });

  test('asks for an open run-off', () => {
    const ring = createFinishedRing();
    ring.enterScore('Ava', [9.5, 9.5, 9.5]);

    expect(describeCloseBlocker(ring.state)).toBe('Finish the run-off first.');
  });
});

describe('with an open conflict', () => {
  const REASON = 'Settle the entries that differ first.';

  beforeEach(async () => {
    const ring = createFinishedRing();
    ring.enterScore('Ava', [8, 8, 8], {authorId: OTHER_SCORER_ID});
    await openRing(ring);
  });

  test('the button is disabled', () => {
    expect(screen.getByRole('button', {name: 'Close ring'})).toBeDisabled();
  });

  test('the button holds the reason, where a toast cannot cover it', () => {
    expect(
      within(screen.getByRole('button', {name: 'Close ring'})).getByText(REASON),
    ).toBeOnTheScreen();
  });

  test('the menu gives the reason instead of a button', async () => {
    await pressButtons('Ring options');

    expect(screen.getByText(REASON)).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /^Close ring/})).toBeNull();
  });
});

test('the confirmation shows the podium', async () => {
  await openRing(createFinishedRing());

  await pressButtons('Close ring');

  expect(screen.getByLabelText('1st place, Maya, 28.5')).toBeOnTheScreen();
});

test('the close carries the placements that the confirmation showed', async () => {
  const ring = createFinishedRing();
  const {server, closeRoute} = await openRing(ring);

  await pressButtons('Close ring', 'Close and show podium');

  expect(server.listRequests(closeRoute)[0].body.expectedPlacements).toEqual([
    {competitorId: ring.ids.Maya, place: 1, total: 28.5},
    {competitorId: ring.ids.Ava, place: 2, total: 27},
  ]);
});

test('without a signal, Podium opens and says that the close is saved on this phone', async () => {
  await openRing(createFinishedRing());

  await pressButtons('Close ring', 'Close and show podium');

  expect(screen.getByText('Final results')).toBeOnTheScreen();
  expect(screen.getByText('Saved on this phone')).toBeOnTheScreen();
});

test('a refused close replaces the podium with the reason', async () => {
  const {server, closeRoute} = await openRing(createFinishedRing());
  server.on(closeRoute, createProblem(409, 'placements_changed'));

  await pressButtons('Close ring', 'Close and show podium');

  expect(screen.getByText(/The placements changed after you checked them/)).toBeOnTheScreen();
  expect(screen.queryByText('Final results')).toBeNull();
});

test('closing again replaces a refused close', async () => {
  const ring = createFinishedRing();
  const {server, closeRoute, store} = await openRing(ring);
  server.on(closeRoute, createProblem(409, 'placements_changed'));
  await pressButtons('Close ring', 'Close and show podium', 'Go to the ring');
  server.on(closeRoute, () => ({body: {events: ring.apply({type: 'closeRing'})}}));

  await pressButtons('Close ring', 'Close and show podium');

  expect(screen.getByText('Final results')).toBeOnTheScreen();
  expect(store.getState().queue.commands).toEqual([]);
});

test('a refused note is not reported as holding back the close', async () => {
  const ring = createFinishedRing();
  const {server, store} = await openRing(ring);
  server.on('PUT /notes/note-1', createProblem(403, 'premium_lapsed'));
  const action = {type: 'saveNote', noteId: 'note-1', competitorId: ring.ids.Ava, text: 'Fast'};
  act(() => void store.dispatch(submitNoteAction(ring.id, action)));
  await advanceTime(100);

  await pressButtons('Close ring');

  expect(store.getState().queue.commands).toMatchObject([{refusalCode: 'premium_lapsed'}]);
  expect(screen.queryByText(/^The ring stays open/)).toBeNull();
});

test('a close waits while the ring has a refused command', async () => {
  const ring = createFinishedRing();
  const {server, closeRoute, store} = await openRing(ring);
  const competitorId = ring.ids.Ava;
  server.on(
    `PUT /rings/${ring.id}/competitors/${competitorId}/name`,
    createProblem(409, 'not_scorer'),
  );
  act(() => {
    store.dispatch(
      submitRingAction(ring.id, {type: 'renameCompetitor', competitorId, name: 'Eva'}),
    );
  });
  await advanceTime(100);

  await pressButtons('Close ring', 'Close and show podium');

  expect(screen.getByText('Closing has to wait')).toBeOnTheScreen();
  expect(server.listRequests(closeRoute)).toEqual([]);
});
