import {
  createRing,
  enterScore,
  finishRing,
  joinRing,
  recordBout,
} from '../../backend/test/rings.ts';
import {test} from './support/fixtures.ts';
import {closeRing} from './support/results.ts';

const LONG_NAME = 'Alexandria Featherstonehaugh-Cholmondely';

async function createScoredRing(user, winnerName) {
  const lastScores = {
    [winnerName]: 9.9,
    'Hana Kim': 9.9,
    'Ava Lindqvist': 9.6,
    'Priya Nair': 9.3,
    'Zoe Martínez': 9,
    'Imani Brooks': 9,
    'Sofia de la Rosa': 8.9,
    'Grace Whitfield': 8.7,
  };
  const ring = await createRing(user, {names: Object.keys(lastScores)});
  for (const [name, score] of Object.entries(lastScores)) {
    await enterScore(user, ring, name, [9.5, 9.5, score]).expect(200);
  }
  await enterScore(user, ring, winnerName, [9.8, 9.7, 9.7], 1).expect(200);
  await enterScore(user, ring, 'Hana Kim', [9.7, 9.7, 9.6], 1).expect(200);
  return ring;
}

async function captureShareSheet(phone, name) {
  await phone.pressButtons('Share');
  await phone.getByAltText('Shared image').waitFor();
  await phone.captureScreenshot(name);
  await phone.pressButtons('Done');
}

async function scrollToEnd(phone) {
  await phone.mouse.move(160, 300);
  await phone.mouse.wheel(0, 20_000);
}

test('close, podium, share and next event', async ({server, openPhone, isSmallPhone}) => {
  const user = await server.createUser();
  await createScoredRing(user, isSmallPhone ? LONG_NAME : 'Maya Okafor');
  const phone = await openPhone(user);

  await phone.pressButtons(/^Ring 14/, 'Close ring');
  await phone.captureScreenshot('podium-close');
  await phone.pressButtons('Close and show podium');
  await captureShareSheet(phone, 'podium-share');
  await phone.captureScreenshot('podium');
  await scrollToEnd(phone);
  await phone.captureScreenshot('podium-ties');
  await phone.pressButtons('See all scores');
  await phone.captureScreenshot('ring-closed');
  await phone.pressButtons('See final results');

  await phone.pressButtons('Next event');
  await phone.captureScreenshot('next-event');
  await phone.chooseOption('One-Steps');
  await phone.getByRole('checkbox', {name: 'Hana Kim'}).click();
  await phone.captureScreenshot('next-event-one-steps');
});

test('a bracket with two 3rds and a next event', async ({server, openPhone, isSmallPhone}) => {
  const [scorer, watcher] = [await server.createUser(), await server.createUser()];
  const thirdName = isSmallPhone ? LONG_NAME : 'Ava Lindqvist';
  const ring = await createRing(scorer, {
    eventType: 'point_sparring',
    names: ['Maya Okafor', 'Hana Kim', thirdName, 'Priya Nair', 'Zoe Martínez'],
  });
  await joinRing(watcher, ring, 'watcher').expect(200);
  await recordBout(scorer, ring, 1, ['Priya Nair', 5], ['Zoe Martínez', 3]).expect(200);
  await recordBout(scorer, ring, 2, ['Maya Okafor', 5], ['Priya Nair', 2]).expect(200);
  await recordBout(scorer, ring, 2, ['Hana Kim', 5], [thirdName, 4]).expect(200);
  await recordBout(scorer, ring, 3, ['Maya Okafor', 6], ['Hana Kim', 4]).expect(200);
  await scorer.post(`/rings/${ring.id}/close`, {}).expect(200);
  const phone = await openPhone(watcher);
  await phone.pressButtons(/^Ring 14/);

  await scorer
    .post(`/rings/${ring.id}/next-events`, {eventType: 'combat_weapons', withdrawnIds: []})
    .expect(200);
  await captureShareSheet(phone, 'podium-bracket-share');
  await phone.captureScreenshot('podium-bracket');
});

test('two placeholders, closed offline', async ({server, openPhone}) => {
  const [user, otherScorer] = [await server.createUser(), await server.createUser()];
  const ring = await createRing(user, {names: ['Competitor 1', 'Competitor 2']});
  await joinRing(otherScorer, ring, 'scorer').expect(200);
  await enterScore(user, ring, 'Competitor 1', [9.5, 9.5, 9.4]).expect(200);
  await enterScore(user, ring, 'Competitor 2', [9.5, 9.7, 9.6]).expect(200);
  const phone = await openPhone(user);
  await phone.pressButtons(/^Ring 14/);
  await phone.getButton('Close ring').waitFor();
  await phone.setAirplaneMode(true);

  await closeRing(phone);
  await phone.pressButtons('Fill in 2 missing names');
  await phone.captureScreenshot('podium-missing-names');
  await phone.pressButtons('Add a name for Competitor 2');
  await phone.captureScreenshot('podium-add-name');
  await phone.closeSheet();
  await phone.captureScreenshot('podium-pending');

  await enterScore(otherScorer, ring, 'Competitor 1', [9.5, 9.5, 9.9]).expect(200);
  await phone.setAirplaneMode(false);
  await phone.getByText('The ring didn’t close').waitFor();
  await phone.captureScreenshot('podium-refused');
});

test('one competitor', async ({server, openPhone}) => {
  const user = await server.createUser();
  await finishRing(user, await createRing(user, {names: ['Maya Okafor']}));
  const phone = await openPhone(user);

  await phone.pressButtons(/^Ring 14/);
  await captureShareSheet(phone, 'podium-single-share');
  await phone.captureScreenshot('podium-single');
});

test('128 competitors', async ({server, openPhone}) => {
  const user = await server.createUser();
  const names = Array.from({length: 128}, (_unused, index) => `Competitor ${index + 1}`);
  const ring = await createRing(user, {names});
  for (const [index, name] of names.entries()) {
    const scores = [9.9, (99 - Math.floor(index / 2)) / 10, (99 - Math.ceil(index / 2)) / 10];
    await enterScore(user, ring, name, scores).expect(200);
  }
  await user.post(`/rings/${ring.id}/close`, {}).expect(200);
  const phone = await openPhone(user);

  await phone.pressButtons(/^Ring 14/);
  await captureShareSheet(phone, 'podium-128-share');
  await scrollToEnd(phone);
  await phone.captureScreenshot('podium-128');
});
