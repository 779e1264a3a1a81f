import {createRing, enterScore, joinRing} from '../../backend/test/rings.ts';
import {test} from './support/fixtures.ts';
import {openRingFromHome, typeScores} from './support/scoring.ts';

const NAMES = [
  'Ava Lindqvist',
  'Maya Okafor',
  'Grace Whitfield',
  'Priya Nair',
  'Zoe Martínez',
  'Hana Kim',
  'Imani Brooks',
  'Sofia Rossi',
];
const SCORES = [
  [9.6, 9.7, 9.6],
  [9.5, 9.6, 9.4],
  [9.2, 9.3, 9.2],
  [9.4, 9.5, 9.4],
  [9.3, 9.4, 9.3],
];

async function createRingInProgress(server, isSmallPhone) {
  const names = isSmallPhone
    ? NAMES.map(name =>
        name.replace(/^(Ava|Hana|Priya) .*/, '$1 Featherstonehaugh-Montgomery Smythe'),
      )
    : NAMES;
  const scorer = await server.createUser({displayName: 'Jo K.'});
  const ring = await createRing(scorer, {names});
  for (const [index, scores] of SCORES.entries()) {
    await enterScore(scorer, ring, names[index], scores).expect(200);
  }
  return {scorer, ring, names};
}

test('scoring a ring', async ({server, openPhone, isSmallPhone}) => {
  const {scorer, ring, names} = await createRingInProgress(server, isSmallPhone);
  const phone = await openPhone(scorer);
  await openRingFromHome(phone);
  await phone.getButton('Enter score for Hana').waitFor();
  await phone.captureScreenshot('ring');

  await phone.pressButtons('Enter score for Hana');
  await typeScores(phone, '9.5 10.5');
  await phone.captureScreenshot('ring-keypad-error');
  await phone.chooseOption('9.0–9.9');
  await phone.pressButtons('9.6');
  await phone.captureScreenshot('ring-keypad');
  await phone.pressButtons('9.0', 'Save and next');
  await phone.captureScreenshot('ring-keypad-next');

  const otherScorer = await server.createUser();
  await joinRing(otherScorer, ring, 'scorer').expect(200);
  await enterScore(otherScorer, ring, names[3], [9.4, 9.8, 9.4]).expect(200);
  await phone.pressButtons('9.9', '9.1', '9.4', 'Save', /^Scores differ/);
  await phone.getByText('Dana R.').waitFor();
  await phone.captureScreenshot('ring-conflict');
  await phone.closeSheet();

  await phone.setAirplaneMode(true);
  await phone.pressButtons('Enter score for Sofia', '9.6', '9.6', '9.6', 'Save');
  await phone.captureScreenshot('ring-offline');
  await phone.pressButtons('Ring options');
  await phone.captureScreenshot('ring-menu');
});

test('watching a ring', async ({server, openPhone, isSmallPhone}) => {
  const {ring} = await createRingInProgress(server, isSmallPhone);
  const watcher = await server.createUser();
  await joinRing(watcher, ring, 'watcher').expect(200);
  const phone = await openPhone(watcher);
  await openRingFromHome(phone);
  await phone.captureScreenshot('ring-watcher');
});

test('a run-off', async ({server, openPhone, isSmallPhone}) => {
  const {scorer, ring, names} = await createRingInProgress(server, isSmallPhone);
  for (const [index, scores] of [
    [9.7, 9.7, 9.5],
    [9.1, 9.2, 9.2],
    [9.0, 9.2, 9.1],
  ].entries()) {
    await enterScore(scorer, ring, names[5 + index], scores).expect(200);
  }
  await enterScore(scorer, ring, names[0], [9.6, 9.6, 9.6], 1).expect(200);
  const phone = await openPhone(scorer);
  await openRingFromHome(phone);
  await phone.captureScreenshot('ring-tie');
  await phone.pressButtons('Start tiebreak');
  await phone.captureScreenshot('ring-tiebreak');
  await phone.chooseOption('Judges’ pick');
  await phone.captureScreenshot('ring-tiebreak-pick');
  await phone.pressButtons(/^Judges picked Hana/);
  await phone.captureScreenshot('ring-tie-decided');
  await phone.pressButtons(/^1st place, Hana/);
  await phone.captureScreenshot('ring-competitor');
});

test('a new ring with five judges', async ({server, openPhone}) => {
  const scorer = await server.createUser();
  await createRing(scorer, {
    judgeCount: 5,
    names: [1, 2, 3, 4].map(number => `Competitor ${number}`),
  });
  const phone = await openPhone(scorer);
  await openRingFromHome(phone);
  await phone.captureScreenshot('competitors-new-ring');
  await phone.pressButtons('Enter score for Competitor 1');
  await typeScores(phone, '9.5 10.0 9.');
  await phone.captureScreenshot('competitors-five-judges');
  await phone.closeSheet();

  await phone.pressButtons('Ring options', 'Competitors');
  await phone.captureScreenshot('competitors');
  await phone.pressButtons('Competitor 1', 'Add name');
  await phone.captureScreenshot('competitors-rename');
  await phone.closeSheet();
  await phone.pressButtons('Add competitors');
  await phone.getByLabel('Names').fill('1. Ava Lindqvist\n2) Zoe Martínez\n\n• Hana Kim');
  await phone.captureScreenshot('competitors-paste');
});

test('a ring without competitors', async ({server, openPhone}) => {
  const scorer = await server.createUser();
  await createRing(scorer, {names: []});
  const phone = await openPhone(scorer);
  await openRingFromHome(phone);
  await phone.captureScreenshot('competitors-none');
});
