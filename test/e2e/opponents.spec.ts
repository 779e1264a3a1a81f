import {createRing} from '../../backend/test/rings.ts';
import {expect, test} from './support/fixtures.ts';
import {ATHLETE_NAME, createPastMeeting, openOpponents} from './support/opponents.ts';
import {openRingFromHome} from './support/scoring.ts';

test('a misspelt search finds the opponent and their shared result', async ({
  server,
  openPhone,
}) => {
  const {owner} = await createPastMeeting(server);
  const phone = await openPhone(owner);
  await openOpponents(phone);

  await phone.getByLabel('Search opponents').fill('zoe martines');
  await expect(phone.getButton(/^Hana Kim/)).toBeHidden();
  await phone.pressButtons(/^Zoë Martínez/);

  await expect(phone.getByText('Maya 1st · Zoë 3rd · Won 5–3')).toBeVisible();
});

test('merging two spellings leaves one opponent', async ({server, openPhone}) => {
  const {owner} = await createPastMeeting(server);
  const phone = await openPhone(owner);
  await openOpponents(phone);

  await phone.pressButtons(
    /^Hana Kim/,
    'Opponent options',
    'Merge with a duplicate',
    /^Hanna Kimm/,
    'Merge',
  );

  await expect
    .poll(async () => (await owner.get('/opponents')).body.opponents.map(({name}) => name).sort())
    .toEqual(['Hana Kim', 'Zoë Martínez']);
});

test('a reused opponent comes with the record and the earlier note', async ({
  server,
  openPhone,
}) => {
  const {owner, createRematch} = await createPastMeeting(server);
  await createRematch({names: [ATHLETE_NAME]});
  const phone = await openPhone(owner);
  await openRingFromHome(phone);

  await phone.pressButtons('Add competitors', 'Use the name Zoë Martínez', 'Add 1 competitor');
  await phone.chooseOption('Zoë Martínez');

  await expect(phone.getByText('Maya placed ahead in 1 of 1')).toBeVisible();
  await expect(phone.getByText('Zoë: Leads with the left leg')).toBeVisible();
});

test('a note written offline survives a restart and then syncs', async ({server, openPhone}) => {
  const owner = await server.createUser({plan: 'premium'});
  const ring = await createRing(owner);
  const phone = await openPhone(owner);
  await openRingFromHome(phone);
  await phone.setAirplaneMode(true);
  await phone.pressButtons(/^Ava, Up now/, 'Add a note');
  await phone.getByRole('textbox', {name: 'Note'}).fill('Strong kicks');
  await phone.pressButtons('Save');
  await phone.waitForFunction(id => localStorage.getItem('persist:rings')?.includes(id), ring.id);

  await phone.reload();
  await openRingFromHome(phone);
  await expect(phone.getByText('Ava: Strong kicks')).toBeVisible();
  await phone.setAirplaneMode(false);

  await expect
    .poll(async () => (await owner.get(`/rings/${ring.id}/opponents`)).body.competitors)
    .toMatchObject([{notes: [{text: 'Strong kicks'}]}]);
});
