import {act, screen} from '@testing-library/react-native';
import {createRing, startNextEvent, submitRingAction} from 'data/redux/ringCommands';
import {pressButton} from '../../../test/controls';
import {createProblem} from '../../../test/fakeHttp';
import {createFakePhone} from '../../../test/fakeServices';
import {advanceTime, renderApp} from '../../../test/render';
import {serveRingList, TOURNAMENT_NOON} from '../../../test/ringLists';
import {ScriptedRing} from '../../../test/scriptedRing';

let phone;
let store;
let navigation;
let ring;

beforeEach(async () => {
  jest.setSystemTime(TOURNAMENT_NOON);
  phone = createFakePhone();
  ring = new ScriptedRing();
  serveRingList(phone, ring);
  ({store, navigation} = await renderApp(phone, {name: 'Unsent'}));
});

async function dispatchCommand(thunk) {
  act(() => void store.dispatch(thunk));
  await advanceTime();
}

function createScoreAction({ids}) {
  return {
    type: 'addEntry',
    id: 'entry',
    competitorId: ids.Maya,
    round: 0,
    judgeScores: [9.5, 9.6, 9],
  };
}

async function queueRefusedScore() {
  phone.server.on(`POST /rings/${ring.id}/entries`, createProblem(409, 'ring_closed'));
  await dispatchCommand(submitRingAction(ring.id, createScoreAction(ring)));
}

test('shows a refused score with its ring, values and reason', async () => {
  await queueRefusedScore();
  [
    'Ring 14 · Traditional Forms',
    'Score for Maya',
    '9.5 · 9.6 · 9.0',
    'Not saved. The ring has closed.',
  ].forEach(text => expect(screen.getByText(text)).toBeOnTheScreen());
});

test('a refused command leads to its ring', async () => {
  await queueRefusedScore();
  await pressButton('Go to the ring');
  expect(screen.getByRole('button', {name: 'Enter score for Ava'})).toBeOnTheScreen();
});

test('another ring reports a refused command', async () => {
  await queueRefusedScore();
  const otherRing = new ScriptedRing({id: 'other-ring'});
  otherRing.serve(phone);

  act(() => navigation.navigate('RingLive', {ringId: otherRing.id}));
  await advanceTime();

  expect(screen.getByText('1 change in another ring wasn’t saved')).toBeOnTheScreen();
});

test('shows a command that waits for a signal', async () => {
  await dispatchCommand(submitRingAction(ring.id, createScoreAction(ring)));
  expect(screen.getByText('Waiting for a signal')).toBeOnTheScreen();
});

test('Retry sends a refused command again', async () => {
  await queueRefusedScore();
  phone.server.on(`POST /rings/${ring.id}/entries`, {
    body: {events: ring.apply(createScoreAction(ring))},
  });
  await pressButton('Retry');
  expect(screen.getByText('Everything’s sent')).toBeOnTheScreen();
});

test('Discard keeps the command until it is confirmed', async () => {
  await queueRefusedScore();
  await pressButton('Discard');
  await pressButton('Keep it');
  expect(store.getState().queue.commands).toHaveLength(1);
});

/** Queues a ring, a score in it, its next event and a competitor there. The server refuses the ring. */
async function queueRefusedRing() {
  const newRing = new ScriptedRing({label: 'Ring 7'});
  const {ring: fields, competitors} = newRing.state;
  await dispatchCommand(createRing({...fields, competitors}));
  await dispatchCommand(submitRingAction(newRing.id, createScoreAction(newRing)));
  await dispatchCommand(startNextEvent(fields, {eventType: 'point_sparring', withdrawnIds: []}));
  const {nextRingId} = store.getState().queue.commands.at(-1).action;
  await dispatchCommand(
    submitRingAction(nextRingId, {type: 'addCompetitors', competitors: [{id: 'mia', name: 'Mia'}]}),
  );
  phone.server.on('POST /rings', createProblem(403, 'not_tournament_member'));
  await pressButton('Try sending now');
}

test('the prompt to discard a refused ring counts the commands that depend on it', async () => {
  await queueRefusedRing();
  await pressButton('Discard');
  expect(screen.getByText(/^Its scores go too\. All 3 changes/)).toBeOnTheScreen();
});

test('discarding a refused ring discards its scores and its next event', async () => {
  await queueRefusedRing();
  await pressButton('Discard');
  await pressButton('Discard for good');
  expect(store.getState().queue.commands).toEqual([]);
});
