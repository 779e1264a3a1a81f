import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {createAthleteBody} from '../athletes.ts';
import {describeResponse} from '../ringRequests.ts';
import {createRing, enterScore, joinRing, recordBout} from '../rings.ts';
import {useTestServer} from '../useTestServer.ts';

// The tests of athletes, notes and clips cover the limits of those features.

const server = await useTestServer();
const scorer = await server.createUser({plan: 'premium'});

async function addCompetitors(totalCount: number) {
  const ring = await createRing(scorer, {names: Array(127).fill('Ava')});
  const competitors = Array.from({length: totalCount - 127}, () => ({
    id: randomUUID(),
    name: 'Zoe',
  }));
  return scorer.post(`/rings/${ring.id}/competitors`, {competitors});
}

async function enterTiebreakScore(lastRound: number) {
  const ring = await createRing(scorer, {names: ['Ava', 'Maya']});
  for (let round = 0; round < lastRound; round += 1) {
    await enterScore(scorer, ring, 'Ava', [9, 9, 9], round).expect(200);
    await enterScore(scorer, ring, 'Maya', [9, 9, 9], round).expect(200);
  }
  return enterScore(scorer, ring, 'Ava', [9, 9, 9], lastRound);
}

async function renameCompetitor(length: number) {
  const {id, ids} = await createRing(scorer);
  return scorer.put(`/rings/${id}/competitors/${ids.Ava}/name`, {name: '김'.repeat(length)});
}

function createAthlete(nameLength: number) {
  return scorer.post('/athletes', createAthleteBody({name: '김'.repeat(nameLength)}));
}

async function recordPoints(points: number) {
  const ring = await createRing(scorer, {eventType: 'point_sparring'});
  return recordBout(scorer, ring, 1, ['Ava', points], ['Maya', 0]);
}

function sendJsonBody(sizeBytes: number) {
  return scorer.patch('/users/me').type('json').send('{"notifyLinks":true}'.padEnd(sizeBytes));
}

describe.each([
  ['competitors in a ring', 128, addCompetitors, '422 too_many_competitors'],
  ['tiebreak rounds', 20, enterTiebreakScore, '422 too_many_rounds'],
  ["characters in a competitor's name", 80, renameCompetitor, '400 invalid_request'],
  ["characters in an athlete's name", 80, createAthlete, '400 invalid_request'],
  ['points of a side', 99, recordPoints, '400 invalid_request'],
  ['bytes in a JSON body', 65_536, sendJsonBody, '413 body_too_large'],
])('%s', (_description, limit, sendRequest, expectedRefusal) => {
  test(`${limit} are accepted`, async () => {
    expect(describeResponse(await sendRequest(limit))).toBe('200');
  });

  test(`${limit + 1} are refused`, async () => {
    expect(describeResponse(await sendRequest(limit + 1))).toBe(expectedRefusal);
  });
});

describe('guessing join codes', async () => {
  const ring = await createRing(scorer);

  async function guessCodes(user, guessCount: number) {
    for (let index = 0; index < guessCount; index += 1) {
      await joinRing(user, {joinCode: '000000'}, 'watcher').expect(404);
    }
  }

  test('after ten wrong codes, a correct one is not recognized either', async () => {
    const user = await server.createUser();
    await guessCodes(user, 10);

    await joinRing(user, ring, 'watcher').expect(429);
  });

  test('a correct code between guesses does not reset the count', async () => {
    const user = await server.createUser();
    await guessCodes(user, 9);
    await joinRing(user, ring, 'watcher').expect(200);
    await guessCodes(user, 1);

    await joinRing(user, {joinCode: '000000'}, 'watcher').expect(429);
  });

  test('another account at the same IP address still joins', async () => {
    await guessCodes(await server.createUser(), 10);

    await joinRing(await server.createUser(), ring, 'watcher').expect(200);
  });
});
