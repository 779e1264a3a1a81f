import {createServerServices} from 'services/server';
import {createProblem} from '../../../../test/fakeHttp';
import {createFakePhone} from '../../../../test/fakeServices';
import {runTimers, startApp} from '../../../../test/runningApp';
import {ScriptedRing} from '../../../../test/scriptedRing';
import {selectIsOffline} from '../selectors';
import {ringsUnsubscribed} from '../slices/connection';
import {snapshotReceived} from '../slices/rings';

let phone, socketServer, openSocket, ring, app;

beforeEach(async () => {
  phone = createFakePhone();
  socketServer = phone.socketServer;
  openSocket = jest.spyOn(phone.services, 'openSocket');
  ring = new ScriptedRing().serve(phone);
  app = await startApp(phone);
  await app.openRing(ring);
});

const listMessages = type => socketServer.receivedMessages.filter(message => message.type === type);
const enterOnServer = (name, score) => ring.enterScore(name, [score, score, score]);
const pushEvents = events => socketServer.push({type: 'ring.events', ringId: ring.id, events});

async function reconnect() {
  socketServer.disconnect();
  await runTimers(2000);
}

describe('sequence numbers', () => {
  test('regression case 9: events missed while disconnected apply once over two reconnections', async () => {
    enterOnServer('Ava', 9.1);
    enterOnServer('Maya', 9.2);
    enterOnServer('Zoe', 9.3);

    await reconnect();
    await reconnect();

    expect(listMessages('ring.join').map(join => join.lastSequenceNumber)).toEqual([
      undefined,
      0,
      ring.events.length,
    ]);
    expect(app.listShownScores(ring)).toEqual([9.1, 9.2, 9.3]);
  });

  test('a frame that overlaps applied events adds only the new ones', () => {
    pushEvents(enterOnServer('Ava', 9.1));
    enterOnServer('Maya', 9.2);

    pushEvents(ring.events);

    expect(app.listShownScores(ring)).toEqual([9.1, 9.2]);
  });

  test('a gap applies nothing until the rejoin has replayed the missed event', async () => {
    enterOnServer('Ava', 9.1);

    pushEvents(enterOnServer('Maya', 9.2));
    expect(app.listShownScores(ring)).toEqual([]);
    await runTimers();

    expect(app.listShownScores(ring)).toEqual([9.1, 9.2]);
  });

  test("a client that is ahead takes the server's snapshot", () => {
    const {snapshot} = ring;
    pushEvents(enterOnServer('Ava', 9.1));

    socketServer.push({type: 'ring.snapshot', ringId: ring.id, snapshot});

    expect(app.listShownScores(ring)).toEqual([]);
  });

  test('an HTTP snapshot that events have overtaken does not undo them', () => {
    const {snapshot} = ring;
    pushEvents(enterOnServer('Ava', 9.1));

    app.dispatch(snapshotReceived(snapshot));

    expect(app.listShownScores(ring)).toEqual([9.1]);
  });
});

describe('subscriptions', () => {
  test('a ring is left only when its last screen closes', async () => {
    await app.openRing(ring);

    app.dispatch(ringsUnsubscribed([ring.id]));
    await runTimers();
    expect(listMessages('ring.leave')).toHaveLength(0);
    app.dispatch(ringsUnsubscribed([ring.id]));
    await runTimers();

    expect(listMessages('ring.leave')).toHaveLength(1);
  });

  test('a gap in a ring that was left does not join it again', async () => {
    app.dispatch(ringsUnsubscribed([ring.id]));
    await runTimers();
    enterOnServer('Ava', 9.1);

    pushEvents(enterOnServer('Maya', 9.2));

    expect(listMessages('ring.join')).toHaveLength(1);
  });

  test('a ring that was not found is joined again once the user gains access', async () => {
    socketServer.push({type: 'error', code: 'ring_not_found', ringId: ring.id});
    const {snapshot} = ring;
    enterOnServer('Ava', 9.1);

    app.dispatch(snapshotReceived(snapshot));
    await runTimers();

    expect(app.listShownScores(ring)).toEqual([9.1]);
  });
});

describe('the connection', () => {
  test('is kept while the server answers pings', async () => {
    await runTimers(120_000);

    expect(listMessages('ping').length).toBeGreaterThan(0);
    expect(openSocket).toHaveBeenCalledTimes(1);
  });

  test('is replaced when a ping gets no answer', async () => {
    socketServer.push = () => undefined;

    await runTimers(31_000);

    expect(openSocket).toHaveBeenCalledTimes(2);
  });

  test('is attempted again when a handshake gets no answer', async () => {
    openSocket.mockReturnValueOnce({send: jest.fn(), close: jest.fn()});

    await reconnect();
    await runTimers(12_000);

    expect(socketServer.isConnected).toBe(true);
  });

  test('is replaced after a frame that is not JSON', async () => {
    const webSocket = {send: jest.fn(), close: jest.fn()};
    const WebSocketMock = jest.fn(() => webSocket);
    globalThis.WebSocket = WebSocketMock;
    openSocket.mockImplementation(createServerServices('http://server.test').openSocket);
    socketServer.disconnect();
    await runTimers(1000);

    webSocket.onmessage({data: '<html>'});
    await runTimers(5000);

    expect(WebSocketMock).toHaveBeenCalledTimes(2);
  });

  test('is replaced at once when the network changes', async () => {
    phone.reportNetworkChange();
    await runTimers();

    expect(openSocket).toHaveBeenCalledTimes(2);
    expect(socketServer.isConnected).toBe(true);
  });

  test('backs off from a server that closes each socket at its join', async () => {
    socketServer.getResponses = () => {
      void Promise.resolve().then(() => socketServer.disconnect());
      return [];
    };

    socketServer.disconnect();
    await runTimers(60_000);

    // The shortest jittered delays are 0.25, 0.5, 1, 2 and then 4 s.
    expect(openSocket.mock.calls.length).toBeLessThanOrEqual(19);
  });

  test('is reported as offline only while it cannot be restored', async () => {
    socketServer.isReachable = false;
    await reconnect();
    expect(selectIsOffline(app.getState())).toBe(true);

    socketServer.isReachable = true;
    await runTimers(8000);

    expect(selectIsOffline(app.getState())).toBe(false);
  });

  test('ends the session when its handshake fails because the token is revoked', async () => {
    socketServer.isReachable = false;
    phone.server.on('GET /users/me', createProblem(401, 'unauthorized'));

    await reconnect();

    expect(app.getState().session.status).toBe('expired');
  });

  test('stays closed in the background, even when the network changes', async () => {
    phone.setForeground(false);
    phone.reportNetworkChange();
    await runTimers(60_000);

    expect(socketServer.isConnected).toBe(false);
  });

  test('resumes by sequence number in the foreground', async () => {
    pushEvents(enterOnServer('Ava', 9.1));
    const {sequenceNumber} = ring.state;
    phone.setForeground(false);
    enterOnServer('Maya', 9.2);

    phone.setForeground(true);
    await runTimers();

    expect(listMessages('ring.join').at(-1).lastSequenceNumber).toBe(sequenceNumber);
    expect(app.listShownScores(ring)).toEqual([9.1, 9.2]);
  });
});
