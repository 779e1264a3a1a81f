import {act, screen} from '@testing-library/react-native';
import {selectMarkedCompetitorIds} from 'data/redux/markSelectors';
import {createRing, markAthlete, startNextEvent, submitRingAction} from 'data/redux/ringCommands';
import {selectRingView} from 'data/redux/selectors';
import {createAthlete, createRosterMark, serveRoster} from '../../../test/athletes';
import {pressButtons} from '../../../test/controls';
import {createProblem} from '../../../test/fakeHttp';
import {createFakePhone} from '../../../test/fakeServices';
import {advanceTime, renderApp} from '../../../test/render';
import {ScriptedRing} from '../../../test/scriptedRing';

/** The fake server answers no command unless a test says so. */
async function openRing(
  ring,
  {athlete = createAthlete(), routeName = 'RingLive', phone = createFakePhone()} = {},
) {
  serveRoster(phone, [athlete]);
  ring.serve(phone);
  const {store} = await renderApp(phone, {name: routeName, params: {ringId: ring.id}});
  await advanceTime(100);
  const dispatch = async action => {
    const result = await act(async () => store.dispatch(action));
    await advanceTime(100);
    return result;
  };
  const getMarkedIds = (ringId = ring.id) => selectMarkedCompetitorIds(store.getState(), ringId);
  const markRoute = `PUT /rings/${ring.id}/competitors/${ring.ids.Maya}/athlete`;
  return {phone, athlete, store, dispatch, getMarkedIds, markRoute};
}

test('a watcher marks a competitor without an answer from the server', async () => {
  await openRing(new ScriptedRing({role: 'watcher'}));

  await pressButtons(/^Maya, Waiting/);
  await pressButtons('This is my athlete');
  await pressButtons(/^Maya Okafor/);

  expect(screen.getByRole('button', {name: 'Maya, Waiting, Your athlete'})).toBeOnTheScreen();
});

test('a mark that the server answers with 204 leaves the queue and stays', async () => {
  const ring = new ScriptedRing();
  const {phone, athlete, store, dispatch, getMarkedIds, markRoute} = await openRing(ring);
  phone.server.on(markRoute, {status: 204});
  phone.server.on('GET /athletes', 'network');

  await dispatch(markAthlete(ring.id, ring.ids.Maya, athlete.id));

  expect(store.getState().queue.commands).toEqual([]);
  expect(getMarkedIds()).toEqual([ring.ids.Maya]);
});

test('a mark that a captive portal answers stays in the queue', async () => {
  const ring = new ScriptedRing();
  const {phone, athlete, store, dispatch, markRoute} = await openRing(ring);
  phone.server.on(markRoute, {body: '<html>Sign in to the venue’s Wi-Fi</html>'});

  await dispatch(markAthlete(ring.id, ring.ids.Maya, athlete.id));

  expect(store.getState().queue.commands).toMatchObject([{refusalCode: null}]);
});

test('marking another competitor moves the athlete’s mark', async () => {
  const ring = new ScriptedRing();
  const athlete = createAthlete({marks: [createRosterMark(ring, 'Ava')]});
  const {dispatch, getMarkedIds} = await openRing(ring, {athlete});

  await dispatch(markAthlete(ring.id, ring.ids.Maya, athlete.id));

  expect(getMarkedIds()).toEqual([ring.ids.Maya]);
});

test('a refused mark does not hold back the close', async () => {
  const ring = new ScriptedRing({names: ['Maya']});
  ring.enterScore('Maya', [9.5, 9.5, 9.5]);
  const {phone, athlete, dispatch, markRoute} = await openRing(ring);
  phone.server.on(markRoute, createProblem(403, 'premium_lapsed'));
  await dispatch(markAthlete(ring.id, ring.ids.Maya, athlete.id));

  await dispatch(submitRingAction(ring.id, {type: 'closeRing'}));

  expect(phone.server.listRequests(`POST /rings/${ring.id}/close`)).toHaveLength(1);
});

test('an unsent mark is carried into an unsent next event', async () => {
  const ring = new ScriptedRing();
  const {athlete, store, dispatch, getMarkedIds} = await openRing(ring);
  await dispatch(markAthlete(ring.id, ring.ids.Maya, athlete.id));

  const {ringId} = await dispatch(
    startNextEvent(ring.state.ring, {eventType: 'weapons_traditional', withdrawnIds: []}),
  );

  const maya = selectRingView(store.getState(), ringId).competitors.find(
    ({name}) => name === 'Maya',
  );
  expect(getMarkedIds(ringId)).toEqual([maya.id]);
});

test('a mark in a ring that was created offline is sent after the ring', async () => {
  const ring = new ScriptedRing();
  const {phone, athlete, dispatch} = await openRing(new ScriptedRing());
  const markRoute = `PUT /rings/${ring.id}/competitors/${ring.ids.Maya}/athlete`;
  await dispatch(createRing(ring.draft));
  await dispatch(markAthlete(ring.id, ring.ids.Maya, athlete.id));
  expect(phone.server.listRequests(markRoute)).toEqual([]);

  phone.server.on('POST /rings', {body: ring.snapshot});
  phone.server.on(markRoute, {status: 204});
  await advanceTime(5000);

  expect(phone.server.listRequests(markRoute)).toMatchObject([{body: {athleteId: athlete.id}}]);
});

test('a practice ring offers no mark', async () => {
  const ring = new ScriptedRing({isPractice: true});
  const phone = createFakePhone();
  const {store, navigation} = await renderApp(phone);
  await act(async () => {
    store.dispatch(createRing(ring.draft));
    navigation.navigate('RingLive', {ringId: ring.id});
  });
  await advanceTime(100);

  await pressButtons(/^Maya, Waiting/);

  expect(screen.getByRole('button', {name: 'Rename'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'This is my athlete'})).toBeNull();
});

test('someone who reaches a ring only through a link can neither mark nor follow it', async () => {
  await openRing(new ScriptedRing({role: null}), {athlete: createAthlete({isOwner: false})});

  await pressButtons('Ring options');

  expect(screen.getByRole('button', {name: 'Competitors'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /Mark my athlete|Follow/})).toBeNull();
});

test('an athlete from the roster replaces an unnamed competitor', async () => {
  const ring = new ScriptedRing({names: ['Competitor 1', 'Competitor 2']});
  const {store, getMarkedIds} = await openRing(ring, {routeName: 'Competitors'});

  await pressButtons('Add competitors');
  await pressButtons('Add Maya Okafor');
  await pressButtons('Competitor 2');

  expect(selectRingView(store.getState(), ring.id).competitors[1].name).toBe('Maya Okafor');
  expect(getMarkedIds()).toEqual([ring.ids['Competitor 2']]);
});

test('the Podium announces a badge that the ring awarded', async () => {
  const phone = createFakePhone();
  const athlete = createAthlete();
  const ring = new ScriptedRing({names: ['Maya']});
  ring.enterScore('Maya', [9.5, 9.5, 9.5]);
  ring.apply({type: 'closeRing'});
  const marks = [
    {competitorId: ring.ids.Maya, athleteId: athlete.id, isOwner: true, badges: ['first_gold']},
  ];
  phone.server.on(`GET /rings/${ring.id}/marks`, {body: {marks}});

  await openRing(ring, {athlete, phone, routeName: 'Podium'});

  expect(screen.getByText('Maya’s first gold!')).toBeOnTheScreen();
});
