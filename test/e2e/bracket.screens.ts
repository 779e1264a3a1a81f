import {randomUUID} from 'node:crypto';
import {createRing, joinRing, recordBout} from '../../backend/test/rings.ts';
import {test} from './support/fixtures.ts';
import {openRingFromHome} from './support/scoring.ts';

const LONG_NAME = 'Maya Alexandrina Okafor-Featherstonehaugh';
const OTHER_NAMES = ['Priya Nair', 'Grace Whitfield', 'Zoe Martínez', 'Hana Kim', 'Ava Lindqvist'];

function createPlaceholderNames(count) {
  return Array.from({length: count}, (_, index) => `Competitor ${index + 1}`);
}

async function openBracket({server, openPhone}, names) {
  const scorer = await server.createUser();
  const other = await server.createUser({displayName: 'Sam T.'});
  const ring = await createRing(scorer, {eventType: 'point_sparring', names});
  await joinRing(other, ring, 'scorer').expect(200);
  const phone = await openPhone(scorer);
  await openRingFromHome(phone);
  return {scorer, other, ring, phone};
}

test('bracket of six', async ({server, openPhone, isSmallPhone}) => {
  const maya = isSmallPhone ? LONG_NAME : 'Maya Okafor';
  const {scorer, other, ring, phone} = await openBracket({server, openPhone}, [
    maya,
    ...OTHER_NAMES,
  ]);
  await recordBout(scorer, ring, 1, ['Priya Nair', 5], ['Grace Whitfield', 3]).expect(200);
  await recordBout(scorer, ring, 1, ['Zoe Martínez', 1], ['Hana Kim', 5]).expect(200);
  await phone.getByText('4 still in').waitFor();
  await phone.pressButtons('Pick the next pair');
  await phone.captureScreenshot('bracket-pair');

  await phone.pressButtons('Start bout', '+3 for Maya', '+1 for Maya', '+2 for Priya', 'Back');
  await phone.captureScreenshot('bracket-running');
  await phone.pressButtons('Score this bout', '+1 for Maya');
  await phone.captureScreenshot('bout-counter');

  const watcher = await openPhone(other);
  await openRingFromHome(watcher);
  await joinRing(other, ring, 'watcher').expect(200);
  await watcher.getButton('Score this bout').waitFor({state: 'hidden'});
  await watcher.pressButtons(/Now · Maya vs Priya/);
  await watcher.captureScreenshot('bout-watcher');

  await phone.pressButtons('Other endings and options');
  await phone.captureScreenshot('bout-options');
  await phone.pressButtons('Disqualification');
  await phone.captureScreenshot('bout-ending');
  await phone.setAirplaneMode(true);
  await phone.pressButtons('Blue: Priya Nair');
  await phone.captureScreenshot('bracket-pending');
  await phone.setAirplaneMode(false);
  await watcher.getByText('No bout right now').waitFor();
  await watcher.captureScreenshot('bout-idle');

  await recordBout(scorer, ring, 2, ['Hana Kim', 5], ['Ava Lindqvist', 4]).expect(200);
  await recordBout(scorer, ring, 3, [maya, 5], ['Hana Kim', 2]).expect(200);
  await phone.reload();
  await openRingFromHome(phone);
  await phone.getButton('Close ring').waitFor();
  await phone.captureScreenshot('bracket-decided');
  await phone.chooseOption('Ranking');
  await phone.captureScreenshot('bracket-ranking');

  await phone.chooseOption('Bracket');
  await phone.pressButtons('Hana beat Ava (5–4)');
  await phone.captureScreenshot('bracket-result');
  await phone.pressButtons('Correct this result', 'Add a point for Ava', 'Add a point for Ava');
  await phone.captureScreenshot('bracket-correction');
  await phone.pressButtons('Save');
  await phone.captureScreenshot('bracket-correction-confirm');
  await phone.pressButtons('Cancel');
  await phone.closeSheet();

  await joinRing(other, ring, 'scorer').expect(200);
  await recordBout(other, ring, 3, [maya, 2], ['Hana Kim', 5]).expect(200);
  await phone.getButton(/^Results differ/).waitFor();
  await phone.captureScreenshot('bracket-conflict-banner');
  await phone.pressButtons(/^Results differ/);
  await phone.getByText('Sam T.').waitFor();
  await phone.captureScreenshot('bracket-conflict');
});

test('late arrival after the semifinals', async ({server, openPhone}) => {
  const {scorer, ring, phone} = await openBracket({server, openPhone}, OTHER_NAMES);
  await recordBout(scorer, ring, 1, ['Priya Nair', 5], ['Grace Whitfield', 3]).expect(200);
  await recordBout(scorer, ring, 1, ['Zoe Martínez', 1], ['Hana Kim', 5]).expect(200);
  await phone.getByText('3 still in').waitFor();
  await phone.captureScreenshot('bracket-late-arrival');
});

test('bracket of nine before its first bout', async ({server, openPhone}) => {
  const {phone} = await openBracket({server, openPhone}, createPlaceholderNames(9));
  await phone.getByText('9 still in').waitFor();
  await phone.captureScreenshot('bracket-byes');
});

for (const count of [1, 2, 29, 128]) {
  test(`bracket of ${count} placeholders`, async ({server, openPhone}) => {
    const {scorer, ring, phone} = await openBracket(
      {server, openPhone},
      createPlaceholderNames(count),
    );
    if (count > 2) {
      await recordBout(scorer, ring, 1, ['Competitor 1', 10], ['Competitor 22', 12]).expect(200);
    }
    await phone.getByRole('radio', {name: 'Bracket'}).waitFor();
    await phone.captureScreenshot(`bracket-size-${count}`);
  });
}

test('two competitors of one name, on another day', async ({server, openPhone}) => {
  const user = await server.createUser();
  await createRing(user, {
    eventType: 'point_sparring',
    tournament: {id: randomUUID(), name: 'Nationals', date: '2099-07-09'},
    names: ['Maya Okafor', 'Maya Okafor', 'Lindqvist, Emma', 'Priya Nair'],
  });
  const phone = await openPhone(user);
  await phone.getButton(/^Ring 14/).waitFor();
  await phone.captureScreenshot('home-other-day');

  await phone.pressButtons(/^Ring 14/, 'Pick the next pair');
  await phone.captureScreenshot('bracket-same-name-pair');
  await phone.closeSheet();
  await phone.captureScreenshot('bracket-same-name');
});
