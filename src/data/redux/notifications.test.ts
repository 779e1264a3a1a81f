import {createFakePhone, TEST_USER} from '../../../test/fakeServices';
import {runTimers, startApp} from '../../../test/runningApp';
import {ScriptedRing} from '../../../test/scriptedRing';
import {snapshotReceived} from './slices/rings';

test('a push token that the server lacks is registered', async () => {
  const phone = createFakePhone({...TEST_USER, pushToken: null});

  await startApp(phone);

  expect(phone.server.listRequests('PATCH /users/me')).toMatchObject([
    {body: {pushToken: 'fake-push-token'}},
  ]);
});

test('a failed registration is repeated on the next connection', async () => {
  const phone = createFakePhone({...TEST_USER, pushToken: null});
  await startApp(phone);

  phone.socketServer.disconnect();
  await runTimers(1000);

  expect(phone.server.listRequests('PATCH /users/me')).toHaveLength(2);
});

test.each([
  ['ring_closed', 'Ring 14 has closed', 'Traditional Forms · See the podium'],
  ['athlete_placed', 'Maya Okafor placed 1st', 'Traditional Forms · Spring Regional'],
  ['link_requested', 'New link request', 'Chris T. asked to follow one of your athletes.'],
])('%s is displayed as %j', async (kind, title, body) => {
  const phone = createFakePhone();
  await startApp(phone);

  await phone.pushGateway.trigger(kind);

  expect(phone.notificationCenter.displayed).toMatchObject([{title, body}]);
});

test('a message that arrives again after a restart is displayed once', async () => {
  const phone = createFakePhone();
  const {kill} = await startApp(phone);
  await phone.pushGateway.trigger('ring_closed', {id: 'repeated'});
  await runTimers(100);
  kill();
  await startApp(phone);

  await phone.pushGateway.trigger('ring_closed', {id: 'repeated'});

  expect(phone.notificationCenter.displayed).toHaveLength(1);
});

test('the permission is not requested at launch', async () => {
  const phone = createFakePhone();

  await startApp(phone);

  expect(phone.notificationCenter.requestPermission).not.toHaveBeenCalled();
});

test('the permission is requested for the first ring only', async () => {
  const phone = createFakePhone();
  const {dispatch} = await startApp(phone);

  for (const ring of [new ScriptedRing(), new ScriptedRing()]) {
    dispatch(snapshotReceived(ring.snapshot));
    await runTimers(10);
  }

  expect(phone.notificationCenter.requestPermission).toHaveBeenCalledTimes(1);
});

test('a first notification is displayed once the prompt grants the permission', async () => {
  const phone = createFakePhone();
  phone.notificationCenter.isPermitted = false;
  await startApp(phone);

  await phone.pushGateway.trigger('link_requested');

  expect(phone.notificationCenter.displayed).toHaveLength(1);
});
