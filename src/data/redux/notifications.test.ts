import {createFakePhone, TEST_USER} from '../../../test/fakeServices';
import {ScriptedRing} from '../../../test/scriptedRing';
import {snapshotReceived} from './slices/rings';
import {createAppStore} from './store';

async function startStore(phone) {
  const runningStore = createAppStore(phone.services);
  await jest.advanceTimersByTimeAsync(100);
  return runningStore;
}

test('a push token that the server lacks is registered', async () => {
  const phone = createFakePhone({...TEST_USER, pushToken: null});

  await startStore(phone);

  expect(phone.server.listRequests('PATCH /users/me')).toMatchObject([
    {body: {pushToken: 'fake-push-token'}},
  ]);
});

test('a failed registration is repeated on the next connection', async () => {
  const phone = createFakePhone({...TEST_USER, pushToken: null});
  await startStore(phone);

  phone.socketServer.disconnect();
  await jest.advanceTimersByTimeAsync(1000);

  expect(phone.server.listRequests('PATCH /users/me')).toHaveLength(2);
});

test.each([
  ['ring_closed', 'Ring 14 has closed', 'Traditional Forms · See the podium'],
  ['athlete_placed', 'Maya Okafor placed 1st', 'Traditional Forms · Spring Regional'],
  ['link_requested', 'New link request', 'Chris T. asked to follow one of your athletes.'],
])('%s is displayed as %j', async (kind, title, body) => {
  const phone = createFakePhone();
  await startStore(phone);

  await phone.pushGateway.trigger(kind);

  expect(phone.notificationCenter.displayed).toMatchObject([{title, body}]);
});

test('a message that arrives again after a restart is displayed once', async () => {
  const phone = createFakePhone();
  const {stop} = await startStore(phone);
  await phone.pushGateway.trigger('ring_closed', {id: 'repeated'});
  await jest.advanceTimersByTimeAsync(100);
  stop();
  await startStore(phone);

  await phone.pushGateway.trigger('ring_closed', {id: 'repeated'});

  expect(phone.notificationCenter.displayed).toHaveLength(1);
});

test('the permission is not requested at launch', async () => {
  const phone = createFakePhone();

  await startStore(phone);

  expect(phone.notificationCenter.requestPermission).not.toHaveBeenCalled();
});

test('the permission is requested for the first ring only', async () => {
  const phone = createFakePhone();
  const {store} = await startStore(phone);

  for (const ring of [new ScriptedRing(), new ScriptedRing()]) {
    store.dispatch(snapshotReceived(ring.snapshot));
    await jest.advanceTimersByTimeAsync(10);
  }

  expect(phone.notificationCenter.requestPermission).toHaveBeenCalledTimes(1);
});

test('a first notification is displayed once the prompt grants the permission', async () => {
  const phone = createFakePhone();
  phone.notificationCenter.isPermitted = false;
  await startStore(phone);

  await phone.pushGateway.trigger('link_requested');

  expect(phone.notificationCenter.displayed).toHaveLength(1);
});
