import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {createAction, randomStep} from '../../../test/randomActions.ts';
import {createResolution} from '../../../test/ringDriver.ts';
import {
  createSharedRing,
  describeResponse,
  getSnapshot,
  openRingSocket,
  receiveEventsUntil,
  sendAction,
  watchRing,
} from '../../../test/ringRequests.ts';
import {enterScore, joinRing} from '../../../test/rings.ts';
import {applyRingEvent} from '../../domain/index.ts';
import {useTestServer} from '../../../test/useTestServer.ts';

const server = await useTestServer();

test('of two simultaneous resolutions one is applied and one is refused', async () => {
  const {ring, creator, scorer} = await createSharedRing(server);
  await enterScore(creator, ring, 'Ava', [9, 9, 9]).expect(200);
  await enterScore(scorer, ring, 'Ava', [8, 8, 8]).expect(200);
  const [conflict] = (await getSnapshot(creator, ring.id)).conflicts;

  const responses = await Promise.all(
    [creator, scorer].map((user, index) =>
      sendAction(user, ring.id, createResolution(conflict, conflict.entryIds[index])),
    ),
  );

  expect(responses.map(describeResponse).sort()).toEqual(['200', '409 conflict_changed']);
  expect((await getSnapshot(creator, ring.id)).ranking).toMatchObject([
    {total: responses[0].ok ? 27 : 24},
  ]);
});

test.each([
  ['score', requests => Promise.all(requests)],
  ['close', async requests => (await Promise.all(requests.toReversed())).toReversed()],
])(
  'a score that races a close is placed or refused (%s sent first)',
  async (_description, sendAll) => {
    const {ring, creator, scorer} = await createSharedRing(server, {names: ['Ava']});
    await enterScore(scorer, ring, 'Ava', [8, 8, 8]).expect(200);

    const [scoreResponse] = await sendAll([
      enterScore(scorer, ring, 'Ava', [9, 9, 9]),
      sendAction(creator, ring.id, {type: 'closeRing'}).expect(200),
    ]);

    const {totalTenths} = await server.knex('placements').where({ringId: ring.id}).first();
    expect([
      ['200', 270],
      ['409 ring_closed', 240],
    ]).toContainEqual([describeResponse(scoreResponse), totalTenths]);
  },
);

test('watchers get consecutive sequence numbers when a simultaneous write rolls back', async () => {
  const {ring, creator, scorer, watcher} = await createSharedRing(server);
  await server.knex.raw("alter table ring_commands add check (command_id <> 'rolled-back')");
  const socket = await watchRing(server.url, watcher, ring.id);

  await Promise.all([
    enterScore(creator, ring, 'Ava', [9, 9, 9]).expect(200),
    enterScore(scorer, ring, 'Maya', [8, 8, 8]).set('Idempotency-Key', 'rolled-back').expect(500),
    enterScore(creator, ring, 'Priya', [7, 7, 7]).expect(200),
    enterScore(scorer, ring, 'Zoe', [6, 6, 6]).expect(200),
  ]);

  const events = await receiveEventsUntil(socket, 6);
  expect(events.map(event => event.sequenceNumber)).toEqual([1, 2, 3, 4, 5, 6]);
  expect((await getSnapshot(watcher, ring.id)).entries).toHaveLength(3);
});

test.each(['forms_traditional', 'point_sparring'])(
  "a watcher who applies the events of three scorers' random commands has the snapshot in %s",
  async eventType => {
    const randomBatches = fc.array(fc.array(randomStep, {minLength: 1, maxLength: 3}), {
      minLength: 20,
      maxLength: 20,
    });
    await fc.assert(
      fc.asyncProperty(randomBatches, async batches => {
        const {ring, creator, scorer, watcher} = await createSharedRing(server, {eventType});
        const scorers = [creator, scorer, await server.createUser()];
        await joinRing(scorers[2], ring, 'scorer').expect(200);
        const socket = await openRingSocket(server.url, watcher, ring.id);
        const initialSnapshot = (await socket.receive('ring.snapshot')).snapshot;

        let snapshot = initialSnapshot;
        for (const steps of batches) {
          const responses = await Promise.all(
            steps.map(step =>
              sendAction(
                scorers[step.scorerIndex],
                ring.id,
                createAction(snapshot, step, randomUUID()),
              ),
            ),
          );
          expect(responses.filter(({status}) => status === 400 || status >= 500)).toEqual([]);
          snapshot = await getSnapshot(watcher, ring.id);
        }

        const events = await receiveEventsUntil(socket, snapshot.sequenceNumber);
        expect(events.reduce(applyRingEvent, initialSnapshot)).toEqual(snapshot);
      }),
      // The order of simultaneous commands is not reproducible, so a failure is not shrunk.
      {seed: 20270313, numRuns: 4, endOnFailure: true},
    );
  },
);
