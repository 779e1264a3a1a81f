import {expect, test} from 'vitest';
import {
  createRepeatableCommand,
  createSharedRing,
  describeResponse,
  getSnapshot,
} from '../../../test/ringRequests.ts';
import {createRingBody, enterScore, finishRing} from '../../../test/rings.ts';
import {useTestServer} from '../../../test/useTestServer.ts';

const server = await useTestServer();

async function createCommand() {
  const sharedRing = await createSharedRing(server);
  const {commandId, sendCommand} = createRepeatableCommand(sharedRing.ring);
  return {...sharedRing, commandId, sendCommand: fields => sendCommand(sharedRing.scorer, fields)};
}

test('a repeat returns the original events', async () => {
  const {sendCommand} = await createCommand();
  const first = await sendCommand().expect(200);

  const second = await sendCommand().expect(200);

  expect(second.body).toEqual(first.body);
});

test('a repeat adds no entry and no event', async () => {
  const {ring, scorer, sendCommand} = await createCommand();
  const first = await sendCommand().expect(200);

  await sendCommand().expect(200);

  expect(await getSnapshot(scorer, ring.id)).toMatchObject({
    entries: [{version: 1}],
    sequenceNumber: first.body.events.length,
  });
});

test('simultaneous repeats make one entry', async () => {
  const {ring, scorer, sendCommand} = await createCommand();
  await Promise.all(Array.from({length: 5}, () => sendCommand().expect(200)));
  expect((await getSnapshot(scorer, ring.id)).entries).toHaveLength(1);
});

test.each([
  [
    'its entry was superseded',
    ({ring, scorer}) => enterScore(scorer, ring, 'Ava', [5, 5, 5]).expect(200),
  ],
  ['the ring closed', ({ring, creator}) => finishRing(creator, ring)],
  [
    'its author became a watcher',
    ({ring, scorer}) => scorer.put(`/rings/${ring.id}/membership`, {role: 'watcher'}).expect(200),
  ],
])('a repeat succeeds without effect after %s', async (_description, changeRing) => {
  const command = await createCommand();
  await command.sendCommand().expect(200);
  await changeRing(command);
  const snapshot = await getSnapshot(command.scorer, command.ring.id);

  await command.sendCommand().expect(200);

  expect(await getSnapshot(command.scorer, command.ring.id)).toEqual(snapshot);
});

test('a refused command can be retried with its key', async () => {
  const {ring, scorer, sendCommand} = await createCommand();
  const withdrawalPath = `/rings/${ring.id}/competitors/${ring.ids.Ava}/withdrawal`;
  await scorer.put(withdrawalPath, {isWithdrawn: true}).expect(200);
  await sendCommand().expect(409);
  await scorer.put(withdrawalPath, {isWithdrawn: false}).expect(200);

  await sendCommand().expect(200);
});

test('a key cannot be reused for other scores', async () => {
  const {sendCommand} = await createCommand();
  await sendCommand().expect(200);
  expect(describeResponse(await sendCommand({judgeScores: [5, 5, 5]}))).toBe(
    '422 idempotency_key_reused',
  );
});

test("a snapshot lists only the caller's applied commands", async () => {
  const {ring, creator, scorer, commandId, sendCommand} = await createCommand();
  await sendCommand().expect(200);
  expect((await getSnapshot(scorer, ring.id)).appliedCommandIds).toEqual([commandId]);
  expect((await getSnapshot(creator, ring.id)).appliedCommandIds).toEqual([]);
});

test('creating the same ring twice gives one ring and one code', async () => {
  const user = await server.createUser();
  const body = createRingBody();
  const [first, second] = await Promise.all([
    user.post('/rings', body).expect(200),
    user.post('/rings', body).expect(200),
  ]);
  expect(second.body).toEqual(first.body);
});
