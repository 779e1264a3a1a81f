import {test} from './support/fixtures.ts';
import {ATHLETE_NAME, createPastMeeting, openOpponents} from './support/opponents.ts';
import {openRingFromHome} from './support/scoring.ts';

const getOpponentName = isSmallPhone =>
  isSmallPhone ? 'Zoë Featherstonehaugh-Montgomery Smythe' : 'Zoë Martínez';

test('opponents', async ({server, openPhone, isSmallPhone}) => {
  const {owner} = await createPastMeeting(server, getOpponentName(isSmallPhone));
  const phone = await openPhone(owner);
  await openOpponents(phone);
  await phone.getByLabel('Search opponents').waitFor();
  await phone.captureScreenshot('opponents');
  await phone.getByLabel('Search opponents').fill('Xavier');
  await phone.captureScreenshot('opponents-no-match');
  await phone.getByLabel('Search opponents').fill('');
  await phone.pressButtons(/^Zoë/);
  await phone.getByText('Shared results').waitFor();
  await phone.captureScreenshot('opponents-detail');
  await phone.pressButtons('Back', /^Hana Kim/, 'Opponent options', 'Merge with a duplicate');
  await phone.captureScreenshot('opponents-merge');
  await phone.closeSheet();
  await phone.pressButtons('Opponent options', 'Rename');
  await phone.captureScreenshot('opponents-rename');
});

test('opponents on the free plan', async ({server, openPhone}) => {
  const {owner} = await createPastMeeting(server);
  await server.setPlan(owner.id, 'free');
  const phone = await openPhone(owner);
  await openOpponents(phone);
  await phone.captureScreenshot('opponents-locked');
});

test('an opponent in a ring', async ({server, openPhone, isSmallPhone}) => {
  const name = getOpponentName(isSmallPhone);
  const {owner, createRematch} = await createPastMeeting(server, name);
  await createRematch({names: [name, ATHLETE_NAME]});
  const phone = await openPhone(owner);
  await openRingFromHome(phone);
  await phone.getByText('Zoë: Leads with the left leg').waitFor();
  await phone.captureScreenshot('opponents-ring');
  await phone.pressButtons(/^Up now/);
  await phone.captureScreenshot('opponents-ring-sheet');
  await phone.pressButtons('Add a note');
  await phone.getByRole('textbox', {name: 'Note'}).fill('Much sharper stances than in October.');
  await phone.captureScreenshot('opponents-note');
  await phone.pressButtons('Save', 'Add competitors');
  await phone.getButton('Use the name Hana Kim').waitFor();
  await phone.captureScreenshot('opponents-suggestions');
});

test('an opponent in a bout', async ({server, openPhone, isSmallPhone}) => {
  const name = getOpponentName(isSmallPhone);
  const {owner, createRematch} = await createPastMeeting(server, name);
  await createRematch({eventType: 'point_sparring', names: [ATHLETE_NAME, name]});
  const phone = await openPhone(owner);
  await openRingFromHome(phone);
  await phone.pressButtons('Score the final');
  await phone.getByText('Maya leads 1–0 in their past bouts').waitFor();
  await phone.captureScreenshot('opponents-bout');
});
