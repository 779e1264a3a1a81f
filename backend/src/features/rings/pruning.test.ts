import {describe, expect, test} from 'vitest';
import {createRepeatableCommand, openRingSocket} from '../../../test/ringRequests.ts';
import {createRing, enterScore} from '../../../test/rings.ts';
import {useTestServer} from '../../../test/useTestServer.ts';
import {DAY_MS} from '../../domain/index.ts';

const server = await useTestServer();

/** Enters a score, then runs the pruning job `dayCount` days later. */
async function enterOldScore(dayCount) {
  const scorer = await server.createUser();
  const ring = await createRing(scorer);
  const {commandId, sendCommand} = createRepeatableCommand(ring);
  const {events} = (await sendCommand(scorer).expect(200)).body;
  server.advanceClock(dayCount * DAY_MS);
  await server.services.ringCommands.pruneEvents();
  return {scorer, ring, commandId, events, sendCommand};
}

describe('event pruning', () => {
  test('still replays events after 29 days', async () => {
    const {scorer, ring, events} = await enterOldScore(29);
    const socket = await openRingSocket(server.url, scorer, ring.id, 0);
    expect((await socket.receive('ring.events')).events).toEqual(events);
  });

  test('responds with a snapshot that lists the command once its events are pruned', async () => {
    const {scorer, ring, commandId} = await enterOldScore(31);
    const socket = await openRingSocket(server.url, scorer, ring.id, 0);
    expect((await socket.receive('ring.snapshot')).snapshot.appliedCommandIds).toEqual([commandId]);
  });

  test('responds with a snapshot when only the later missed events remain', async () => {
    const {scorer, ring} = await enterOldScore(31);
    await enterScore(scorer, ring, 'Maya', [8, 8, 8]).expect(200);
    const socket = await openRingSocket(server.url, scorer, ring.id, 0);
    expect((await socket.receive('ring.snapshot')).snapshot.entries).toHaveLength(2);
  });

  test('replays to a client that has all the pruned events', async () => {
    const {scorer, ring, events} = await enterOldScore(31);
    const {body} = await enterScore(scorer, ring, 'Maya', [8, 8, 8]).expect(200);
    const socket = await openRingSocket(server.url, scorer, ring.id, events.length);
    expect((await socket.receive('ring.events')).events).toEqual(body.events);
  });

  test('accepts a repeat of a pruned command without a second effect', async () => {
    const {scorer, ring, events, sendCommand} = await enterOldScore(31);
    await sendCommand(scorer).expect(200, {events: []});
    expect((await scorer.get(`/rings/${ring.id}`)).body.sequenceNumber).toBe(events.length);
  });

  test('refuses the key of a pruned command for a different command', async () => {
    const {scorer, sendCommand} = await enterOldScore(31);
    expect((await sendCommand(scorer, {judgeScores: [1, 1, 1]})).body.code).toBe(
      'idempotency_key_reused',
    );
  });
});
