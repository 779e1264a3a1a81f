import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {
  createSharedRing,
  getSnapshot,
  openRingSocket,
  receiveEventsUntil,
  sendAction,
  watchRing,
} from '../../../test/ringRequests.ts';
import {enterScore} from '../../../test/rings.ts';
import {openTestSocket} from '../../../test/testSocket.ts';
import {useTestServer} from '../../../test/useTestServer.ts';

const server = await useTestServer();

const listSequenceNumbers = events => events.map(event => event.sequenceNumber);

/** Makes exactly one event. */
const renameAva = (user, ring) =>
  sendAction(user, ring.id, {
    type: 'renameCompetitor',
    competitorId: ring.ids.Ava,
    name: 'Ava C.',
  }).expect(200);

/** `eventCount` must be at least 120. */
async function createRingWithEvents(eventCount) {
  const {ring, scorer, watcher} = await createSharedRing(server);
  const competitors = Array.from({length: 120}, () => ({id: randomUUID(), name: 'Late'}));
  await sendAction(scorer, ring.id, {type: 'addCompetitors', competitors}).expect(200);
  for (let index = competitors.length; index < eventCount; index += 1) {
    await server.services.ringCommands.executeCommand(
      {ringId: ring.id, authorId: scorer.id, commandId: randomUUID()},
      {type: 'moveCompetitor', competitorId: ring.ids.Ava, order: index % 2},
    );
  }
  return {ring, watcher};
}

describe('joining', () => {
  test('each event arrives once across two reconnections', async () => {
    const {ring, scorer, watcher} = await createSharedRing(server);
    (await watchRing(server.url, watcher, ring.id)).socket.close();
    await Promise.all([1, 2, 3].map(() => renameAva(scorer, ring)));

    const firstSocket = await openRingSocket(server.url, watcher, ring.id, 0);
    const missedEvents = await receiveEventsUntil(firstSocket, 3);
    firstSocket.socket.close();
    const secondSocket = await openRingSocket(server.url, watcher, ring.id, 3);
    await renameAva(scorer, ring);
    const laterEvents = await receiveEventsUntil(secondSocket, 4);

    expect(listSequenceNumbers([...missedEvents, ...laterEvents])).toEqual([1, 2, 3, 4]);
  });

  test('during writes misses and repeats nothing', async () => {
    const {ring, scorer, watcher} = await createSharedRing(server);
    const writes = Promise.all(Array.from({length: 12}, () => renameAva(scorer, ring)));
    const socket = await openRingSocket(server.url, watcher, ring.id, 0);
    await writes;
    expect(listSequenceNumbers(await receiveEventsUntil(socket, 12))).toEqual(
      Array.from({length: 12}, (_, index) => index + 1),
    );
  });

  test('with a gap of 300 events gets a replay', async () => {
    const {ring, watcher} = await createRingWithEvents(300);
    const socket = await openRingSocket(server.url, watcher, ring.id, 0);
    expect((await socket.receive('ring.events')).events).toHaveLength(300);
  });

  test('with a gap of 301 events gets a snapshot', async () => {
    const {ring, watcher} = await createRingWithEvents(301);
    const socket = await openRingSocket(server.url, watcher, ring.id, 0);
    expect((await socket.receive('ring.snapshot')).snapshot.sequenceNumber).toBe(301);
  });

  test("from the middle of a command's events gets only the later ones", async () => {
    const {ring, scorer, watcher} = await createSharedRing(server);
    await enterScore(scorer, ring, 'Ava', [9, 9, 9]).expect(200);
    const socket = await openRingSocket(server.url, watcher, ring.id, 1);
    expect(listSequenceNumbers((await socket.receive('ring.events')).events)).toEqual([2]);
  });

  test('ahead of the server gets a snapshot', async () => {
    const {ring, watcher} = await createSharedRing(server);
    const socket = await openRingSocket(server.url, watcher, ring.id, 7);
    expect((await socket.receive('ring.snapshot')).snapshot).toEqual(
      await getSnapshot(watcher, ring.id),
    );
  });
});

test("a command's events arrive in one frame", async () => {
  const {ring, creator, scorer, watcher} = await createSharedRing(server);
  await enterScore(creator, ring, 'Ava', [9, 9, 9]).expect(200);
  const socket = await watchRing(server.url, watcher, ring.id);

  await enterScore(scorer, ring, 'Ava', [8, 8, 8]).expect(200);

  const {events} = await socket.receive('ring.events');
  expect(events.map(({type}) => type)).toEqual([
    'entry.added',
    'conflict.opened',
    'ranking.updated',
  ]);
});

test('leaving one ring keeps the other rings of the socket', async () => {
  const [left, kept] = [await createSharedRing(server), await createSharedRing(server)];
  await left.watcher
    .post('/memberships', {joinCode: kept.ring.joinCode, role: 'watcher'})
    .expect(200);
  const socket = await watchRing(server.url, left.watcher, left.ring.id);
  socket.send({type: 'ring.leave', ringId: left.ring.id});
  socket.send({type: 'ring.join', ringId: kept.ring.id});
  await socket.receive('ring.snapshot');

  await renameAva(left.scorer, left.ring);
  await renameAva(kept.scorer, kept.ring);

  expect((await socket.receive('ring.events')).ringId).toBe(kept.ring.id);
});

describe('live bout points', () => {
  async function createBout() {
    const sharedRing = await createSharedRing(server, {eventType: 'point_sparring'});
    const {id: ringId, ids} = sharedRing.ring;
    const bout = {
      roundNo: 1,
      isThirdPlace: false,
      redId: ids.Ava,
      blueId: ids.Zoe,
      redPoints: 2,
      bluePoints: 1,
    };
    return {...sharedRing, message: {type: 'bout.points', ringId, bout}};
  }

  test('reach a watcher with their author', async () => {
    const {ring, scorer, watcher, message} = await createBout();
    const socket = await watchRing(server.url, watcher, ring.id);
    (await watchRing(server.url, scorer, ring.id)).send(message);
    expect(await socket.receive('bout.points')).toEqual({...message, authorId: scorer.id});
  });

  test('are not replayed', async () => {
    const {ring, scorer, watcher, message} = await createBout();
    const scorerSocket = await watchRing(server.url, scorer, ring.id);
    scorerSocket.send(message);
    await scorerSocket.receive('bout.points');

    const socket = await openRingSocket(server.url, watcher, ring.id, 0);

    expect((await socket.receive('ring.events')).events).toEqual([]);
  });

  test('are refused from a watcher', async () => {
    const {ring, watcher, message} = await createBout();
    const socket = await watchRing(server.url, watcher, ring.id);
    socket.send(message);
    expect((await socket.receive('error')).code).toBe('not_scorer');
  });
});

describe('a bad frame', () => {
  const openSocket = async () => openTestSocket(server.url, (await server.createUser()).token);

  test.each(['{"type":', 'null', '{"type":"entry.added"}', '{"type":"ring.join","ringId":"14"}'])(
    '%s gets invalid_message and leaves the socket usable',
    async text => {
      const socket = await openSocket();
      socket.socket.send(text);
      socket.send({type: 'ping'});
      expect((await socket.receive('error')).code).toBe('invalid_message');
      expect(await socket.receive('pong')).toEqual({type: 'pong'});
    },
  );

  test('over 4 KB closes the socket with 1009', async () => {
    const socket = await openSocket();
    socket.socket.send('a'.repeat(4097));
    expect(await socket.closed).toBe(1009);
  });
});
