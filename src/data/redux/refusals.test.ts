import {createProblem} from '../../../test/fakeHttp';
import {createFakePhone} from '../../../test/fakeServices';
import {acceptEntries, getEntriesRoute, runTimers, startApp} from '../../../test/runningApp';
import {ScriptedRing} from '../../../test/scriptedRing';
import {createRing, startNextEvent, submitRingAction} from './ringCommands';
import {selectRingView} from './selectors';
import {commandRetried, commandsDiscarded} from './slices/queue';
import {snapshotReceived} from './slices/rings';

const NOT_SCORER = createProblem(403, 'not_scorer');

let phone, ring, otherRing, app;

beforeEach(async () => {
  phone = createFakePhone();
  ring = new ScriptedRing({names: ['Ava', 'Maya']}).serve(phone);
  otherRing = new ScriptedRing().serve(phone);
  app = await startApp(phone);
  await app.openRing(ring);
  await app.openRing(otherRing);
  acceptEntries(phone, otherRing);
});

const listRefusalCodes = () => app.listCommands().map(command => command.refusalCode);

async function enterRefusedScore() {
  phone.server.on(getEntriesRoute(ring), NOT_SCORER);
  app.enterScore(ring, 'Ava', 9.1);
  await runTimers();
  acceptEntries(phone, ring);
}

test('regression case 8: an entry for a closed ring keeps its values, and the next ring syncs', async () => {
  ring.enterScore('Ava', [9, 9, 9]);
  ring.enterScore('Maya', [8, 8, 8]);
  ring.apply({type: 'closeRing'});
  acceptEntries(phone, ring);

  app.enterScore(ring, 'Ava', 9.1);
  app.enterScore(otherRing, 'Zoe');
  await runTimers();

  expect(app.listCommands()).toMatchObject([
    {
      refusalCode: 'ring_closed',
      ringLabel: 'Ring 14',
      competitorNames: {[ring.ids.Ava]: 'Ava'},
      action: {judgeScores: [9.1, 9.1, 9.1]},
    },
  ]);
  expect(otherRing.state.entries).toHaveLength(1);
});

describe('a refused entry', () => {
  beforeEach(enterRefusedScore);

  test('leaves the ranking', () => {
    expect(app.listShownScores(ring)).toEqual([]);
  });

  test('stays refused and unsent after a restart', async () => {
    app.kill();

    app = await startApp(phone);
    await runTimers(60_000);

    expect(listRefusalCodes()).toEqual(['not_scorer']);
    expect(ring.events).toEqual([]);
  });

  test('is sent again when the user retries', async () => {
    app.dispatch(commandRetried(app.listCommands()[0].id));
    await runTimers();

    expect(ring.state.entries).toHaveLength(1);
    expect(app.listCommands()).toEqual([]);
  });

  test('does not block a later entry of its ring', async () => {
    app.enterScore(ring, 'Maya', 9.2);
    await runTimers();

    expect(ring.state.entries).toMatchObject([{competitorId: ring.ids.Maya}]);
  });

  test('blocks the close of its ring until it is discarded', async () => {
    const closeRoute = `POST /rings/${ring.id}/close`;
    app.enterScore(ring, 'Ava', 9.3);
    app.enterScore(ring, 'Maya', 9.2);
    app.dispatch(submitRingAction(ring.id, {type: 'closeRing'}));
    await runTimers(60_000);
    expect(phone.server.listRequests(closeRoute)).toHaveLength(0);

    app.dispatch(commandsDiscarded([app.listCommands()[0].id]));
    await runTimers();

    expect(phone.server.listRequests(closeRoute)).toHaveLength(1);
  });
});

describe('a refused ring creation', () => {
  let newRing;

  beforeEach(async () => {
    newRing = new ScriptedRing({names: ['Ava']});
    phone.server.on('POST /rings', createProblem(403, 'not_tournament_member'));
    acceptEntries(phone, newRing);
    app.dispatch(createRing(newRing.draft));
    app.enterScore(newRing, 'Ava');
    app.enterScore(otherRing, 'Zoe');
    await runTimers();
  });

  test('blocks the entries of that ring only', () => {
    expect(listRefusalCodes()).toEqual(['not_tournament_member', null]);
    expect([newRing.state.entries.length, otherRing.state.entries.length]).toEqual([0, 1]);
  });

  test('releases them when its retry succeeds', async () => {
    phone.server.on('POST /rings', {body: newRing.snapshot});

    app.dispatch(commandRetried(app.listCommands()[0].id));
    await runTimers();

    expect(newRing.state.entries).toHaveLength(1);
    expect(app.listCommands()).toEqual([]);
  });
});

describe('after a refused next event, when the user joins that ring as a scorer', () => {
  let nextRing;

  beforeEach(async () => {
    phone.server.on(`POST /rings/${ring.id}/next-events`, NOT_SCORER);
    const choice = {eventType: 'weapons_traditional', withdrawnIds: []};
    const {ringId} = app.dispatch(startNextEvent(ring.state.ring, choice));
    await runTimers();
    nextRing = new ScriptedRing({id: ringId}).serve(phone);
    acceptEntries(phone, nextRing);
    app.dispatch(snapshotReceived(nextRing.snapshot));
  });

  test('its entries are sent', async () => {
    app.enterScore(nextRing, 'Ava');
    await runTimers();

    expect(nextRing.state.entries).toHaveLength(1);
  });

  test('its events arrive', async () => {
    nextRing.enterScore('Maya', [9, 9, 9]);

    await app.openRing(nextRing);

    expect(selectRingView(app.getState(), nextRing.id).entries).toHaveLength(1);
  });
});
