import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {describeResponse, getSnapshot} from '../../../test/ringRequests.ts';
import {createRing, createRingBody, enterScore} from '../../../test/rings.ts';
import {useTestServer} from '../../../test/useTestServer.ts';

const server = await useTestServer();
const scorer = await server.createUser({plan: 'premium'});
const ring = await createRing(scorer);
const bracket = await createRing(scorer, {eventType: 'point_sparring'});

async function expectRefusal(ringId, request, expectedResponse) {
  const snapshot = await getSnapshot(scorer, ringId);
  expect(describeResponse(await request)).toBe(expectedResponse);
  expect(await getSnapshot(scorer, ringId)).toEqual(snapshot);
}

test('each of the 101 scores from 0.0 to 10.0 is stored exactly', async () => {
  const fiveJudgeRing = await createRing(scorer, {judgeCount: 5});
  const scores = Array.from({length: 105}, (_, index) => Number(((index % 101) / 10).toFixed(1)));
  for (let index = 0; index < scores.length; index += 5) {
    await enterScore(scorer, fiveJudgeRing, 'Ava', scores.slice(index, index + 5)).expect(200);
  }
  const {entries} = await getSnapshot(scorer, fiveJudgeRing.id);
  expect(entries.flatMap(entry => entry.judgeScores)).toEqual(scores);
});

describe('a refused request changes nothing', () => {
  const entriesPath = `/rings/${ring.id}/entries`;
  const entry = {
    id: randomUUID(),
    competitorId: ring.ids.Ava,
    round: 0,
    judgeScores: [9.5, 9.6, 9.4],
  };

  test.each([
    ['two scores', {judgeScores: [9.5, 9.6]}, '422 wrong_score_count'],
    ['five scores', {judgeScores: [9, 9, 9, 9, 9]}, '422 wrong_score_count'],
    ['10.5', {judgeScores: [10.5, 9, 9]}, '422 invalid_score'],
    ['9.55', {judgeScores: [9.55, 9, 9]}, '422 invalid_score'],
    ['a negative score', {judgeScores: [-1, 9, 9]}, '422 invalid_score'],
    ['a score as text', {judgeScores: ['9.5', 9, 9]}, '400 invalid_request'],
    ['a null score', {judgeScores: [null, 9, 9]}, '400 invalid_request'],
    ["another ring's competitor", {competitorId: bracket.ids.Ava}, '422 competitor_not_found'],
    ['a round without a tie', {round: 1}, '409 tiebreak_not_found'],
    ['an authorId', {authorId: randomUUID()}, '400 invalid_request'],
    ['a NUL', {id: '\0'}, '400 malformed_json'],
    ['a body over 64 KB', {id: 'a'.repeat(65_536)}, '413 body_too_large'],
  ])('an entry with %s', (_description, fields, expectedResponse) =>
    expectRefusal(ring.id, scorer.post(entriesPath, {...entry, ...fields}), expectedResponse),
  );

  test('malformed JSON', () =>
    expectRefusal(
      ring.id,
      scorer.post(entriesPath).type('json').send('{"id":'),
      '400 malformed_json',
    ));

  test.each([
    ['a draw', {bluePoints: 5}, '422 bout_drawn'],
    ['100 points', {redPoints: 100}, '400 invalid_request'],
    ["another ring's competitor", {blueId: ring.ids.Zoe}, '422 competitor_not_found'],
  ])('a bout with %s', (_description, fields, expectedResponse) => {
    const bout = {
      id: randomUUID(),
      roundNo: 1,
      redId: bracket.ids.Ava,
      blueId: bracket.ids.Zoe,
      redPoints: 5,
      bluePoints: 0,
    };
    return expectRefusal(
      bracket.id,
      scorer.post(`/rings/${bracket.id}/bouts`, {...bout, ...fields}),
      expectedResponse,
    );
  });
});

describe('creating a ring', () => {
  const createTournament = date => ({id: randomUUID(), name: 'Spring Regional', date});

  test.each([
    ['four judges', {judgeCount: 4}, '400 invalid_request'],
    ['a blank label', {label: '  '}, '422 invalid_name'],
    ['a name of 81 characters', {names: ['a'.repeat(81)]}, '400 invalid_request'],
    ['129 competitors', {names: Array(129).fill('Ava')}, '422 too_many_competitors'],
    ['30 February', {tournament: createTournament('2027-02-30')}, '400 invalid_request'],
  ])('with %s is refused', async (_description, fields, expectedResponse) => {
    const body = createRingBody(fields);
    expect(describeResponse(await scorer.post('/rings', body))).toBe(expectedResponse);
    await scorer.get(`/rings/${body.id}`).expect(404);
  });

  test('keeps accents, scripts and punctuation in names', async () => {
    const names = ['Zoë Núñez', '김민준', `D'Arcy "DJ" O\\Neil?`, '<b>:ringId</b>'];
    const {id} = await createRing(scorer, {names});
    expect((await getSnapshot(scorer, id)).competitors.map(({name}) => name)).toEqual(names);
  });
});
