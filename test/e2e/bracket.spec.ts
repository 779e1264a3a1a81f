import {createRing, joinRing, recordBout} from '../../backend/test/rings.ts';
import {expect, test} from './support/fixtures.ts';
import {openRingFromHome} from './support/scoring.ts';

async function createBracket(server, otherRole = 'watcher') {
  const scorer = await server.createUser();
  const other = await server.createUser({displayName: 'Sam T.'});
  const ring = await createRing(scorer, {eventType: 'point_sparring'});
  await joinRing(other, ring, otherRole).expect(200);
  return {scorer, other, ring};
}

async function openRing(openPhone, user) {
  const phone = await openPhone(user);
  await openRingFromHome(phone);
  return phone;
}

/** Records the semifinals Ava 3–5 Maya and Priya 4–2 Zoe, and opens the correction of the first. */
async function openSemifinalCorrection({server, openPhone}, {hasFinal}) {
  const {scorer, ring} = await createBracket(server);
  await recordBout(scorer, ring, 1, ['Ava', 3], ['Maya', 5]).expect(200);
  await recordBout(scorer, ring, 1, ['Priya', 4], ['Zoe', 2]).expect(200);
  if (hasFinal) {
    await recordBout(scorer, ring, 2, ['Maya', 5], ['Priya', 1]).expect(200);
  }
  const phone = await openRing(openPhone, scorer);
  await phone.pressButtons('Maya beat Ava (5–3)', 'Correct this result');
  return {scorer, ring, phone};
}

async function reverseSemifinal(phone) {
  await phone.pressButtons('Add a point for Ava', 'Add a point for Ava');
  await phone.pressButtons('Take a point from Maya', 'Take a point from Maya', 'Save');
}

async function expectPlaces(phone, placesByName) {
  await phone.chooseOption('Ranking');
  for (const [name, place] of Object.entries(placesByName)) {
    await expect(phone.getButton(new RegExp(`^${name} · ${place} place`))).toBeVisible();
  }
}

test('a bout is scored on one phone and watched live on another', async ({server, openPhone}) => {
  const {scorer, other} = await createBracket(server);
  const phone = await openRing(openPhone, scorer);
  const watcher = await openRing(openPhone, other);

  await phone.pressButtons('Pick the next pair', 'Zoe', 'Ava', 'Start bout');
  await phone.pressButtons('+3 for Zoe', '+2 for Ava');
  await watcher.pressButtons('Semifinal · Now · Zoe vs Ava · 3–2');
  await phone.pressButtons('+2 for Zoe');
  await expect(watcher.getByLabel('Zoe: 5 points')).toBeVisible();
  await phone.pressButtons('Finish: Zoe wins 5–2');
  await expect(watcher.getByText('Last bout: Zoe beat Ava (5–2).')).toBeVisible();
});

test('the suggested bouts decide the bracket, and the watcher sees the places', async ({
  server,
  openPhone,
}) => {
  const {scorer, other, ring} = await createBracket(server);
  await recordBout(scorer, ring, 1, ['Zoe', 5], ['Ava', 2]).expect(200);
  const phone = await openRing(openPhone, scorer);
  const watcher = await openRing(openPhone, other);

  await phone.pressButtons('Pick the next pair', 'Start bout', '+1 for Maya');
  await watcher.pressButtons(/Now · Maya vs Priya/);
  await phone.pressButtons(/^Finish/);
  await watcher.pressButtons('Back to the bracket');
  await phone.pressButtons('Score the final', '+2 for Zoe', /^Finish/);

  await expectPlaces(watcher, {Zoe: '1st', Maya: '2nd', Ava: '3rd', Priya: '3rd'});
  await expect(phone.getButton('Close ring')).toBeEnabled();
});

test('a watcher who arrives during a bout sees its points', async ({server, openPhone}) => {
  const {scorer, other} = await createBracket(server);
  const phone = await openRing(openPhone, scorer);
  await phone.pressButtons('Pick the next pair', 'Start bout', '+3 for Maya');

  const watcher = await openRing(openPhone, other);

  await expect(watcher.getButton('Semifinal · Now · Ava vs Maya · 0–3')).toBeVisible();
});

test('a bout entered offline conflicts, and the picked result counts', async ({
  server,
  openPhone,
}) => {
  const {scorer, other, ring} = await createBracket(server, 'scorer');
  const phone = await openRing(openPhone, scorer);
  const otherPhone = await openRing(openPhone, other);
  await phone.getButton('Pick the next pair').waitFor();
  await phone.setAirplaneMode(true);
  await phone.pressButtons('Pick the next pair', 'Start bout', '+3 for Ava', /^Finish/);
  await expect(phone.getButton('Ava beat Maya (3–0) · Pending')).toBeVisible();
  await recordBout(other, ring, 1, ['Ava', 0], ['Maya', 3]).expect(200);
  await phone.setAirplaneMode(false);

  await otherPhone.pressButtons(/^Results differ for Ava/, 'Use: Ava beat Maya (3–0)');

  for (const device of [otherPhone, phone]) {
    await expect(device.getButton('Ava beat Maya (3–0)')).toBeVisible();
    await expect(device.getButton(/^Results differ/)).toBeHidden();
  }
});

test('regression case 3: a corrected semifinal changes the final', async ({server, openPhone}) => {
  const {phone} = await openSemifinalCorrection({server, openPhone}, {hasFinal: false});

  await reverseSemifinal(phone);
  await expect(phone.getByText('Ava vs Priya')).toBeVisible();
  await phone.pressButtons('Score the final', '+1 for Ava', /^Finish/);

  await expectPlaces(phone, {Ava: '1st', Priya: '2nd', Maya: '3rd', Zoe: '3rd'});
});

test('regression case 4: a changed winner clears the final', async ({server, openPhone}) => {
  const {scorer, ring, phone} = await openSemifinalCorrection(
    {server, openPhone},
    {hasFinal: true},
  );

  await reverseSemifinal(phone);
  await expect(phone.getByRole('dialog')).toContainText('Maya beat Priya (5–1)');
  await phone.pressButtons('Save and remove them');

  await expect(phone.getButton('Ava beat Maya (5–3)')).toBeVisible();
  await expect(phone.getButton('Score the final')).toBeVisible();
  const response = await scorer.post(`/rings/${ring.id}/close`, {});
  expect(response.body.code).toBe('bracket_undecided');
});

test('regression case 4: corrected points keep the final', async ({server, openPhone}) => {
  const {phone} = await openSemifinalCorrection({server, openPhone}, {hasFinal: true});

  await phone.pressButtons('Take a point from Ava', 'Save');

  await expect(phone.getButton('Maya beat Ava (5–2)')).toBeVisible();
  await expect(phone.getButton('Maya beat Priya (5–1)')).toBeVisible();
  await expect(phone.getButton('Close ring')).toBeEnabled();
});
