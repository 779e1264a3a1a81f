import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {createRing, enterScore} from '../../../test/rings.ts';
import {openTestSocket} from '../../../test/testSocket.ts';
import {useTestServer} from '../../../test/useTestServer.ts';
import {DAY_MS} from '../../domain/index.ts';

const server = await useTestServer();

/** Enters a score, then runs the pruning job `dayCount` days later. */
async function enterOldScore(dayCount) {
  const scorer = await server.createUser();
  const ring = await createRing(scorer);
  const commandId = randomUUID();
  const body = {id: randomUUID(), competitorId: ring.ids.Ava, round: 0, judgeScores: [9, 9, 9]};
  const sendCommand = (fields = {}) =>
    scorer
      .post(`/rings/${ring.id}/entries`, {...body, ...fields})
      .set('Idempotency-Key', commandId);
  const {events} = (await sendCommand().expect(200)).body;
  server.advanceClock(dayCount * DAY_MS);
  await server.services.ringCommands.pruneEvents();
  return {scorer, ring, commandId, events, sendCommand};
}

async function joinRingAt(user, ring, lastSequenceNumber) {
  const socket = await openTestSocket(server.url, user.token);
  socket.send({type: 'ring.join', ringId: ring.id, lastSequenceNumber});
  return socket;
}

describe('event pruning', () => {
  it('still replays events after 29 days', async () => {
    const {scorer, ring, events} = await enterOldScore(29);
    const socket = await joinRingAt(scorer, ring, 0);
    expect((await socket.receive('ring.events')).events).toEqual(events);
  });

  it('answers with a snapshot that lists the command once its events are pruned', async () => {
    const {scorer, ring, commandId} = await enterOldScore(31);
    const socket = await joinRingAt(scorer, ring, 0);
    expect((await socket.receive('ring.snapshot')).snapshot.appliedCommandIds).toEqual([commandId]);
  });

  it('answers with a snapshot when only the later missed events remain', async () => {
    const {scorer, ring} = await enterOldScore(31);
    await enterScore(scorer, ring, 'Maya', [8, 8, 8]).expect(200);
    const socket = await joinRingAt(scorer, ring, 0);
    expect((await socket.receive('ring.snapshot')).snapshot.entries).toHaveLength(2);
  });

  it('replays to a client that has all the pruned events', async () => {
    const {scorer, ring, events} = await enterOldScore(31);
    const {body} = await enterScore(scorer, ring, 'Maya', [8, 8, 8]).expect(200);
    const socket = await joinRingAt(scorer, ring, events.length);
    expect((await socket.receive('ring.events')).events).toEqual(body.events);
  });

  it('accepts a repeat of a pruned command without a second effect', async () => {
    const {scorer, ring, events, sendCommand} = await enterOldScore(31);
    await sendCommand().expect(200, {events: []});
    expect((await scorer.get(`/rings/${ring.id}`)).body.sequenceNumber).toBe(events.length);
  });

  it('refuses the key of a pruned command for a different command', async () => {
    const {sendCommand} = await enterOldScore(31);
    expect((await sendCommand({judgeScores: [1, 1, 1]})).body.code).toBe('idempotency_key_reused');
  });
});
