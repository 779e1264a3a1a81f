import {createProblem} from '../../../test/fakeHttp';
import {createFakePhone, TEST_USER} from '../../../test/fakeServices';
import {acceptEntries, getEntriesRoute, runTimers, startApp} from '../../../test/runningApp';
import {OTHER_SCORER_ID, ScriptedRing} from '../../../test/scriptedRing';
import {signOut, startSession} from './sessionActions';

const UNAUTHORIZED = createProblem(401, 'unauthorized');
const OTHER_USER = {...TEST_USER, id: OTHER_SCORER_ID, email: 'lee@example.com'};

let phone, ring, route, app;

beforeEach(async () => {
  phone = createFakePhone();
  ring = new ScriptedRing().serve(phone);
  route = getEntriesRoute(ring);
  app = await startApp(phone);
  await app.openRing(ring);
});

const getSessionStatus = () => app.getState().session.status;

async function signIn(user, token) {
  await app.dispatch(startSession({user, token}));
  await runTimers();
}

describe('when the session expires with a pending entry', () => {
  beforeEach(async () => {
    phone.server.on(route, UNAUTHORIZED);
    app.enterScore(ring, 'Ava');
    await runTimers(1000);
    acceptEntries(phone, ring);
  });

  test('the session ends and its token is deleted', async () => {
    expect(getSessionStatus()).toBe('expired');
    expect(await phone.services.tokenStorage.load()).toBeNull();
  });

  test('nothing more is sent', async () => {
    await runTimers(60_000);

    expect(phone.server.listRequests(route)).toHaveLength(1);
    expect(phone.socketServer.isConnected).toBe(false);
  });

  test('a restart and a new sign-in send it with the new token', async () => {
    app.kill();
    app = await startApp(phone);

    await signIn(TEST_USER, 'new-token');

    expect(phone.server.listRequests(route).at(-1).headers.Authorization).toBe('Bearer new-token');
    expect(app.listShownScores(ring)).toEqual([9.5]);
    expect(app.listCommands()).toEqual([]);
  });

  test('another account neither sees nor sends it', async () => {
    await signIn(OTHER_USER, 'other-token');
    await runTimers(60_000);

    expect(app.listCommands()).toEqual([]);
    expect(app.listShownScores(ring)).toEqual([]);
    expect(ring.events).toEqual([]);
  });

  test("it survives another account's sign-out", async () => {
    await signIn(OTHER_USER, 'other-token');
    app.dispatch(signOut());
    await runTimers();

    await signIn(TEST_USER, 'new-token');

    expect(ring.state.entries).toHaveLength(1);
  });
});

describe('a response that arrives after another account has signed in', () => {
  let respond;

  beforeEach(async () => {
    phone.server.on(route, () => new Promise(resolve => (respond = resolve)));
    app.enterScore(ring, 'Ava');
    await runTimers();
    app.dispatch(signOut());
    phone.socketServer.getResponses = () => [];
    await signIn(OTHER_USER, 'other-token');
  });

  test('does not end the new session with its 401', async () => {
    respond(UNAUTHORIZED);
    await runTimers();

    expect(getSessionStatus()).toBe('signedIn');
  });

  test('does not give its ring to the new account', async () => {
    respond({body: ring.snapshot});
    await runTimers();

    expect(app.getState().rings.confirmed).toEqual({});
  });
});

test("signing out removes the account's commands and rings from storage", async () => {
  app.enterScore(ring, 'Ava');
  await runTimers(1000);

  app.dispatch(signOut());
  await runTimers(2000);

  expect([...phone.storedItems.values()].join()).not.toContain(ring.id);
});

test('an unreadable keychain does not discard pending entries', async () => {
  app.enterScore(ring, 'Ava');
  await runTimers();
  app.kill();
  phone.services.tokenStorage.load = () => Promise.reject(new Error('The keychain is locked.'));
  app = await startApp(phone);
  acceptEntries(phone, ring);

  await signIn(TEST_USER, 'new-token');

  expect(ring.state.entries).toHaveLength(1);
});

test("a captive portal's page is not taken for the user when the stored user is missing", async () => {
  app.kill();
  phone.storedItems.delete('persist:session');
  phone.server.on('GET /users/me', {body: '<h1>Welcome</h1>'});

  app = await startApp(phone);

  expect(app.getState().session.user).toBeNull();
});

test("a restart after failed writes does not send one account's entry with another's token", async () => {
  app.enterScore(ring, 'Ava');
  await runTimers(100);
  const {setItem} = phone.services.storage;
  phone.services.storage.setItem = () => Promise.reject(new Error('The disk is full.'));
  phone.server.on(route, UNAUTHORIZED);
  await runTimers(10_000);
  await signIn(OTHER_USER, 'other-token');
  app.kill();
  phone.services.storage.setItem = setItem;
  phone.server.on('GET /users/me', {body: OTHER_USER});

  await startApp(phone);
  await runTimers(1000);

  const tokens = phone.server.listRequests(route).map(({headers}) => headers.Authorization);
  expect(tokens).not.toContain('Bearer other-token');
});
