import {createSharedRing} from '../../backend/test/ringRequests.ts';
import {finishRing, joinRing, recordBout, toTestRing} from '../../backend/test/rings.ts';
import {expect, test} from './support/fixtures.ts';
import {closeRing, getPlacement} from './support/results.ts';
import {getRankingRow, openRingFromHome, scoreCompetitor} from './support/scoring.ts';
import {openTab} from './support/season.ts';

/** Closes the ring of `group` in the order of `names`, and returns the group in its next ring. */
async function advanceGroup(group, names, eventType, withdrawnNames = []) {
  const {creator, ring} = group;
  await finishRing(creator, ring, names);
  const withdrawnIds = withdrawnNames.map(name => ring.ids[name]);
  const {body} = await creator
    .post(`/rings/${ring.id}/next-events`, {eventType, withdrawnIds})
    .expect(200);
  return {...group, ring: toTestRing(body)};
}

/** Maya has won forms, and Zoe sits out weapons. */
async function createWeaponsGroup(server) {
  const formsOrder = ['Maya', 'Ava', 'Priya', 'Zoe'];
  return advanceGroup(await createSharedRing(server), formsOrder, 'weapons_traditional', ['Zoe']);
}

const WEAPONS_ORDER = ['Ava', 'Priya', 'Maya'];

/** Ava has won weapons too, and all four spar. */
async function createSparringGroup(server) {
  return advanceGroup(await createWeaponsGroup(server), WEAPONS_ORDER, 'point_sparring');
}

/** Returns the phones of the creator, the second scorer and the watcher, in the ring of `eventName`. */
function openPhones(openPhone, {creator, scorer, watcher}, eventName) {
  return Promise.all(
    [creator, scorer, watcher].map(async user => {
      const phone = await openPhone(user);
      await openRingFromHome(phone, `Ring 14, ${eventName}`);
      return phone;
    }),
  );
}

async function finishBout(phone, winnerName) {
  await phone.pressButtons(`+3 for ${winnerName}`, `+2 for ${winnerName}`, /^Finish: /);
}

async function scoreSemifinal(phone, winnerName, loserName) {
  await phone.pressButtons('Pick the next pair', winnerName, loserName, 'Start bout');
  await finishBout(phone, winnerName);
}

async function expectPlacements(phone, labels) {
  for (const label of labels) {
    await expect(getPlacement(phone, label)).toBeVisible();
  }
}

test('two scorers take turns in forms, and the watcher gets the podium', async ({
  server,
  openPhone,
}) => {
  const group = await createSharedRing(server);
  const [creator, scorer, watcher] = await openPhones(openPhone, group, 'Traditional Forms');

  await scoreCompetitor(creator, 'Ava', '9.5 9.6 9.4');
  await scoreCompetitor(scorer, 'Maya', '9.7 9.6 9.6');
  await scoreCompetitor(creator, 'Priya', '9.4 9.5 9.4');
  await scoreCompetitor(scorer, 'Zoe', '9.3 9.4 9.3');
  await closeRing(creator);

  await watcher.pressButtons('See final results');
  await expectPlacements(watcher, [
    '1st place, Maya, 28.9',
    '2nd place, Ava, 28.5',
    '3rd place, Priya, 28.3',
    '4th place, Zoe, 28.0',
  ]);
});

test('the other members follow into the next event, which Zoe sits out', async ({
  server,
  openPhone,
}) => {
  const group = await createSharedRing(server);
  const [creator, scorer, watcher] = await openPhones(openPhone, group, 'Traditional Forms');
  await finishRing(group.creator, group.ring);
  await watcher.pressButtons('See final results');

  await creator.pressButtons('See final results', 'Next event');
  await creator.getByRole('checkbox', {name: 'Zoe'}).click();
  await creator.pressButtons('Start Traditional Weapons');
  await watcher.pressButtons(/^Next: Traditional Weapons/);
  await scorer.pressButtons(/^Next: Traditional Weapons/, 'Score this ring');

  await expect(scorer.getButton('Enter score for Ava')).toBeVisible();
  await expect(watcher.getButton(/^Zoe, Withdrawn/)).toBeVisible();
});

test('a scorer who loses the signal settles the conflict and closes the ring', async ({
  server,
  openPhone,
}) => {
  const group = await createWeaponsGroup(server);
  await joinRing(group.scorer, group.ring, 'scorer').expect(200);
  const [creator, scorer, watcher] = await openPhones(openPhone, group, 'Traditional Weapons');

  await scorer.setAirplaneMode(true);
  await scoreCompetitor(creator, 'Ava', '9.8 9.8 9.7');
  await expect(getRankingRow(watcher, '1st place, Ava, 29.3')).toBeVisible();
  await scoreCompetitor(scorer, 'Ava', '9.8 9.8 9.1');
  await scoreCompetitor(scorer, 'Maya', '9.6 9.6 9.6');
  await scoreCompetitor(scorer, 'Priya', '9.7 9.7 9.6');
  await scorer.setAirplaneMode(false);

  await expect(watcher.getButton(/^Scores differ for Ava/)).toBeVisible();
  await scorer.pressButtons(/^Scores differ for Ava/, /Use 29\.3/);
  await closeRing(scorer);

  await watcher.pressButtons('See final results');
  await expectPlacements(watcher, [
    '1st place, Ava, 29.3',
    '2nd place, Priya, 29.0',
    '3rd place, Maya, 28.8',
  ]);
});

test('the second scorer brings Zoe back for sparring', async ({server, openPhone}) => {
  const group = await createWeaponsGroup(server);
  await joinRing(group.scorer, group.ring, 'scorer').expect(200);
  const [creator, scorer, watcher] = await openPhones(openPhone, group, 'Traditional Weapons');
  await finishRing(group.scorer, group.ring, WEAPONS_ORDER);

  await scorer.pressButtons('See final results', 'Next event');
  await scorer.chooseOption('Point Sparring');
  await scorer.getByRole('checkbox', {name: 'Zoe'}).click();
  await scorer.pressButtons('Start Point Sparring');
  await watcher.pressButtons(/^Next: Point Sparring/);
  await creator.pressButtons(/^Next: Point Sparring/, 'Score this ring');

  await expect(watcher.getByText('4 still in')).toBeVisible();
  await expect(creator.getButton('Priya vs Zoe · Suggested')).toBeVisible();
});

test('each scorer takes a semifinal, and every phone shows the same podium', async ({
  server,
  openPhone,
}) => {
  const group = await createSparringGroup(server);
  await joinRing(group.scorer, group.ring, 'scorer').expect(200);
  const [creator, scorer, watcher] = await openPhones(openPhone, group, 'Point Sparring');

  await scoreSemifinal(scorer, 'Zoe', 'Ava');
  await scoreSemifinal(creator, 'Priya', 'Maya');
  await creator.pressButtons('Score the final');
  await finishBout(creator, 'Zoe');
  await closeRing(creator);

  await scorer.pressButtons('See final results');
  await watcher.pressButtons('See final results');
  for (const phone of [creator, scorer, watcher]) {
    await expectPlacements(phone, [
      '1st place, Zoe',
      '2nd place, Priya',
      '3rd place, Ava',
      '3rd place, Maya',
    ]);
  }
});

test('the watcher’s day holds the results of the three events', async ({server, openPhone}) => {
  const {creator, watcher, ring} = await createSparringGroup(server);
  await recordBout(creator, ring, 1, ['Zoe', 5], ['Ava', 0]).expect(200);
  await recordBout(creator, ring, 1, ['Priya', 5], ['Maya', 0]).expect(200);
  await recordBout(creator, ring, 2, ['Zoe', 5], ['Priya', 0]).expect(200);
  await creator.post(`/rings/${ring.id}/close`, {}).expect(200);
  const phone = await openPhone(watcher);

  await openTab(phone, 'Today');

  await expect(phone.getButton(/^Ring 14, Traditional Forms.*Won by Maya/)).toBeVisible();
  await expect(phone.getButton(/^Ring 14, Traditional Weapons.*Won by Ava/)).toBeVisible();
  await expect(phone.getButton(/^Ring 14, Point Sparring.*Won by Zoe/)).toBeVisible();
});
