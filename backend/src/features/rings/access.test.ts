import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {
  createSharedRing,
  createTournamentMember,
  describeResponse,
  openRingSocket,
  sendAction,
} from '../../../test/ringRequests.ts';
import {createRingBody, enterScore} from '../../../test/rings.ts';
import {openTestSocket} from '../../../test/testSocket.ts';
import {useTestServer} from '../../../test/useTestServer.ts';

const server = await useTestServer();
const {ring, watcher} = await createSharedRing(server);
const unrelatedUser = await server.createUser();
const tournamentMember = await createTournamentMember(server, ring);

describe('reading', () => {
  test.each([
    ['a watcher', watcher, '200'],
    ['a member of the tournament', tournamentMember, '200'],
    ['an unrelated user', unrelatedUser, '404 ring_not_found'],
    ['a request without a token', server.anonymous, '401 unauthorized'],
  ])('the ring and its authors as %s', async (_description, user, expectedResponse) => {
    const responses = [
      await user.get(`/rings/${ring.id}`),
      await user.get(`/rings/${ring.id}/authors`),
    ];
    expect(responses.map(describeResponse)).toEqual([expectedResponse, expectedResponse]);
  });

  test('a forbidden ring and a missing ring get the same response', async () => {
    const forbidden = await unrelatedUser.get(`/rings/${ring.id}`);
    expect(forbidden.body).toEqual((await unrelatedUser.get(`/rings/${randomUUID()}`)).body);
  });

  test("the day lists every ring of the user's tournaments", async () => {
    const {body} = await tournamentMember.get(`/rings?date=${ring.tournament.date}`);
    expect(body.rings).toHaveLength(2);
  });

  test('the day lists no ring of another tournament', async () => {
    const {body} = await unrelatedUser.get(`/rings?date=${ring.tournament.date}`);
    expect(body.rings).toEqual([]);
  });

  test("an unrelated user's socket cannot join", async () => {
    const socket = await openRingSocket(server.url, unrelatedUser, ring.id, 0);
    expect(await socket.receive('error')).toMatchObject({code: 'ring_not_found', ringId: ring.id});
  });

  test('a handshake with an unknown token is refused', async () => {
    await expect(openTestSocket(server.url, 'unknown')).rejects.toThrow('401');
  });

  test('authors are listed by display name only', async () => {
    const other = await createSharedRing(server);
    await enterScore(other.scorer, other.ring, 'Ava', [9, 9, 9]).expect(200);
    const {body} = await other.watcher.get(`/rings/${other.ring.id}/authors`);
    expect(body.authors).toEqual([{id: other.scorer.id, displayName: 'Lee K.'}]);
  });
});

describe('writing', () => {
  const id = randomUUID();
  const competitorId = ring.ids.Ava;

  test.each([
    {type: 'addCompetitors', competitors: [{id, name: 'Kim'}]},
    {type: 'renameCompetitor', competitorId, name: 'Kim'},
    {type: 'moveCompetitor', competitorId, order: 2},
    {type: 'setWithdrawal', competitorId, isWithdrawn: true},
    {type: 'removeCompetitor', competitorId},
    {type: 'addEntry', id, competitorId, round: 0, judgeScores: [9, 9, 9]},
    {type: 'addPick', id, competitorId, round: 1},
    {type: 'retractEntry', entryId: id},
    {
      type: 'recordBout',
      id,
      roundNo: 1,
      redId: competitorId,
      blueId: ring.ids.Zoe,
      redPoints: 5,
      bluePoints: 0,
    },
    {type: 'retractBout', boutId: id},
    {type: 'resolveConflict', competitorId, round: 0, entryIds: [id], chosenId: id},
    {type: 'closeRing'},
    {type: 'linkNextRing', eventType: 'point_sparring'},
  ])('$type is for scorers only', async action => {
    const users = [watcher, tournamentMember, unrelatedUser, server.anonymous];
    const responses = await Promise.all(users.map(user => sendAction(user, ring.id, action)));
    expect(responses.map(describeResponse)).toEqual([
      '403 not_scorer',
      '403 not_scorer',
      '404 ring_not_found',
      '401 unauthorized',
    ]);
  });

  test('scoring needs the code, even for a member of the tournament', async () => {
    const response = await tournamentMember.put(`/rings/${ring.id}/membership`, {role: 'scorer'});
    expect(describeResponse(response)).toBe('403 join_code_required');
  });

  test('an unrelated user cannot add a ring to the tournament', async () => {
    const response = await unrelatedUser.post(
      '/rings',
      createRingBody({tournament: ring.tournament}),
    );
    expect(describeResponse(response)).toBe('403 not_tournament_member');
  });

  test('an unrelated user cannot obtain a ring by creating its id', async () => {
    const response = await unrelatedUser.post('/rings', createRingBody({id: ring.id}));
    expect(describeResponse(response)).toBe('409 duplicate_id');
  });

  test('a scorer who left can no longer write', async () => {
    const other = await createSharedRing(server);
    await other.scorer.delete(`/rings/${other.ring.id}/membership`).expect(204);
    await enterScore(other.scorer, other.ring, 'Ava', [9, 9, 9]).expect(403);
  });
});
