import {describe, expect, it} from 'vitest';
import {
  createOwner,
  getHistory,
  getToday,
  linkUser,
  listRingMarks,
  markAthlete,
  recordPlacement,
  unmarkAthlete,
} from '../../../test/athletes.ts';
import {createRing, enterScore, finishRing} from '../../../test/rings.ts';
import {useTestServer} from '../../../test/useTestServer.ts';
import {getSeason, type PlanStatus} from '../../domain/index.ts';

const server = await useTestServer();

/** A silver on 14 March 2020 and a gold today. */
async function createTwoResults(plan: PlanStatus) {
  const owner = await createOwner(server, plan);
  const earlierRing = await recordPlacement(owner, owner.athleteId, 2, '2020-03-14');
  const todayRing = await recordPlacement(owner, owner.athleteId, 1);
  return {owner, earlierRing, todayRing};
}

describe('a premium History', () => {
  it('shows a result with its scores, place and field', async () => {
    const owner = await createOwner(server);
    const ring = await recordPlacement(owner, owner.athleteId, 2);
    const score = {
      judgeScores: [9.5, 9.5, 9.8],
      averageScore: 9.6,
      differenceFromRingAverage: -0.02,
    };
    expect((await getHistory(owner, owner.athleteId)).results).toMatchObject([
      {ringId: ring.id, tournament: ring.tournament, place: 2, fieldSize: 2, total: 28.8, score},
    ]);
  });

  async function getHistoryOfTwoTournaments() {
    const owner = await createOwner(server);
    await recordPlacement(owner, owner.athleteId, 1, '2020-03-14');
    await recordPlacement(owner, owner.athleteId, 1, '2019-09-21');
    return getHistory(owner, owner.athleteId, {season: 2019});
  }

  it('lists results newest first', async () => {
    const {results} = await getHistoryOfTwoTournaments();
    expect(results.map(({tournament}) => tournament.date)).toEqual(['2020-03-14', '2019-09-21']);
  });

  it('lists chart points oldest first', async () => {
    const {progress} = await getHistoryOfTwoTournaments();
    expect(progress[0]?.points.map(({tournament}) => tournament.date)).toEqual([
      '2019-09-21',
      '2020-03-14',
    ]);
  });

  it('counts medals for the season and for all time', async () => {
    const {owner} = await createTwoResults('premium');
    expect(await getHistory(owner, owner.athleteId)).toMatchObject({
      medals: {gold: 1, silver: 0, bronze: 0},
      allTimeMedals: {gold: 1, silver: 1, bronze: 0},
    });
  });

  it('offers the current season and those with a result', async () => {
    const owner = await createOwner(server);
    await recordPlacement(owner, owner.athleteId, 1, '2020-06-30');
    await recordPlacement(owner, owner.athleteId, 1, '2020-07-01');
    expect((await getHistory(owner, owner.athleteId)).seasons).toEqual([
      getSeason(getToday()),
      2020,
      2019,
    ]);
  });

  it('omits a ring that is still open', async () => {
    const owner = await createOwner(server);
    const ring = await createRing(owner);
    await markAthlete(owner, ring, 'Ava', owner.athleteId).expect(204);
    await enterScore(owner, ring, 'Ava', [9.5, 9.5, 9.5]).expect(200);
    expect((await getHistory(owner, owner.athleteId)).results).toEqual([]);
  });

  it('adds the result of a mark set after closing', async () => {
    const owner = await createOwner(server);
    const ring = await createRing(owner);
    await finishRing(owner, ring);
    await markAthlete(owner, ring, 'Priya', owner.athleteId).expect(204);
    expect((await getHistory(owner, owner.athleteId)).results).toMatchObject([{place: 3}]);
  });

  it('drops the result of a removed mark', async () => {
    const owner = await createOwner(server);
    await unmarkAthlete(owner, await recordPlacement(owner, owner.athleteId, 1), 'Ava').expect(204);
    expect((await getHistory(owner, owner.athleteId)).results).toEqual([]);
  });
});

describe('a free History', () => {
  it('shows only the current day, whatever season is requested', async () => {
    const {owner, todayRing} = await createTwoResults('free');
    expect(await getHistory(owner, owner.athleteId, {season: 2019})).toMatchObject({
      seasons: [getSeason(getToday())],
      allTimeMedals: {gold: 1, silver: 0, bronze: 0},
      badges: [{kind: 'first_gold'}],
      progress: [{points: [{tournament: todayRing.tournament}]}],
      results: [{ringId: todayRing.id}],
    });
  });

  it('counts what is locked', async () => {
    const {owner} = await createTwoResults('free');
    expect((await getHistory(owner, owner.athleteId)).lockedPreview).toEqual({
      tournamentDayCount: 1,
      resultCount: 1,
      medalCount: 1,
      badgeCount: 1,
    });
  });

  it('refuses a date that is not today anywhere', async () => {
    const owner = await createOwner(server, 'free');
    const response = await owner.get(`/athletes/${owner.athleteId}/history?today=2020-03-14`);
    expect(response.body).toMatchObject({status: 422, code: 'invalid_today'});
  });

  it("hides an earlier ring's badges from its marks", async () => {
    const {owner, earlierRing} = await createTwoResults('free');
    expect(await listRingMarks(owner, earlierRing)).toMatchObject([{badges: []}]);
  });

  it.each(['premium', 'lapsed'] as const)('is revealed on a %s plan', async plan => {
    const {owner, earlierRing} = await createTwoResults('free');
    await server.setPlan(owner.id, plan);
    const history = await getHistory(owner, owner.athleteId, {season: 2019});
    expect(history).toMatchObject({lockedPreview: null, results: [{ringId: earlierRing.id}]});
  });
});

describe('access', () => {
  it.each([
    ['premium', 'free'],
    ['free', 'premium'],
  ] as const)("shows a %s owner's view to a linked %s user", async (ownerPlan, plan) => {
    const {owner} = await createTwoResults(ownerPlan);
    const viewer = await server.createUser({plan});
    await linkUser(owner, owner.athleteId, viewer);
    expect(await getHistory(viewer, owner.athleteId)).toEqual(
      await getHistory(owner, owner.athleteId),
    );
  });

  it('ends when the link is removed', async () => {
    const owner = await createOwner(server);
    const viewer = await server.createUser();
    await owner.delete(`/links/${await linkUser(owner, owner.athleteId, viewer)}`).expect(204);
    const response = await viewer.get(`/athletes/${owner.athleteId}/history?today=${getToday()}`);
    expect(response.body).toMatchObject({status: 404, code: 'athlete_not_found'});
  });
});
