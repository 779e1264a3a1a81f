import {getSnapshot} from '../../backend/test/ringRequests.ts';
import {createRing, enterScore, finishRing, joinRing} from '../../backend/test/rings.ts';
import {expect, test} from './support/fixtures.ts';
import {fillRingForm} from './support/joining.ts';
import {closeRing, getPlacement, startNextEvent} from './support/results.ts';
import {getRankingRow, openRingFromHome, scoreCompetitor} from './support/scoring.ts';

const WEAPONS = 'Traditional Weapons';

/** Records each answered command as its status and the last segment of its path. */
function recordCommands(phone) {
  const commands = [];
  phone.on('response', response => {
    if ('idempotency-key' in response.request().headers()) {
      commands.push(`${response.status()} ${response.url().split('/').at(-1)}`);
    }
  });
  return commands;
}

/** The user's rings as the server has them, sorted by event type. */
async function summarizeServerRings(user) {
  const {body} = await user.get('/rings').expect(200);
  const snapshots = await Promise.all(body.rings.map(({ring}) => getSnapshot(user, ring.id)));
  return snapshots
    .map(({ring, entries, ranking}) => ({
      eventType: ring.eventType,
      status: ring.status,
      entryCount: entries.length,
      totals: ranking.map(({total}) => total),
    }))
    .sort((first, second) => first.eventType.localeCompare(second.eventType));
}

test('a ring created, scored, closed and continued offline arrives once and in order after a restart', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser();
  const phone = await openPhone(user);
  await phone.getByText('Ready for tournament day').waitFor();
  const commands = recordCommands(phone);
  await phone.setAirplaneMode(true);

  await phone.pressButtons('Create ring');
  await fillRingForm(phone);
  await phone.pressButtons(...Array(6).fill('Fewer competitors'), 'Create ring', 'Go to ring');
  await scoreCompetitor(phone, 'Competitor 1', '9.5 9.6 9.4');
  await scoreCompetitor(phone, 'Competitor 2', '9.7 9.6 9.6');
  await closeRing(phone);
  await startNextEvent(phone, WEAPONS);
  await scoreCompetitor(phone, 'Competitor 1', '9.1 9.2 9.3');
  await phone.reload();
  await expect(phone.getByText('6 changes saved on this phone')).toBeVisible();
  await phone.setAirplaneMode(false);

  await expect
    .poll(() => commands)
    .toEqual([
      '200 rings',
      '200 entries',
      '200 entries',
      '200 close',
      '200 next-events',
      '200 entries',
    ]);
  expect(await summarizeServerRings(user)).toEqual([
    {eventType: 'forms_traditional', status: 'closed', entryCount: 2, totals: [28.9, 28.5]},
    {eventType: 'weapons_traditional', status: 'open', entryCount: 1, totals: [27.6]},
  ]);
  await expect(phone.getByText(/saved on this phone/)).toBeHidden();
});

test('two offline scorers who start the same next event get one ring', async ({
  server,
  openPhone,
}) => {
  const users = [await server.createUser(), await server.createUser()];
  const ring = await createRing(users[0], {names: ['Ava', 'Maya']});
  await joinRing(users[1], ring, 'scorer').expect(200);
  await finishRing(users[0], ring);
  const phones = [await openPhone(users[0]), await openPhone(users[1])];
  for (const phone of phones) {
    await phone.pressButtons(/^Ring 14/);
    await phone.getButton('Next event').waitFor();
    await phone.setAirplaneMode(true);
    await startNextEvent(phone, WEAPONS);
  }
  await scoreCompetitor(phones[0], 'Ava', '9.1 9.2 9.3');
  await phones[1].chooseOption(/^Maya/);
  await scoreCompetitor(phones[1], 'Maya', '9.5 9.6 9.4');

  await Promise.all(phones.map(phone => phone.setAirplaneMode(false)));

  for (const phone of phones) {
    await expect(getRankingRow(phone, '1st place, Maya, 28.5')).toBeVisible();
    await expect(getRankingRow(phone, '2nd place, Ava, 27.6')).toBeVisible();
  }
  expect(await summarizeServerRings(users[1])).toMatchObject([
    {eventType: 'forms_traditional'},
    {eventType: 'weapons_traditional', entryCount: 2},
  ]);
});

/** A free user closes offline and goes on, unaware that another scorer disagrees on Maya. */
async function closeOfflineOverConflict(server, openPhone) {
  const [user, otherScorer] = [await server.createUser(), await server.createUser()];
  const ring = await createRing(user, {names: ['Ava', 'Maya']});
  await joinRing(otherScorer, ring, 'scorer').expect(200);
  await enterScore(user, ring, 'Ava', [9, 9, 9]).expect(200);
  const phone = await openPhone(user);
  await openRingFromHome(phone);
  await phone.setAirplaneMode(true);
  await enterScore(otherScorer, ring, 'Maya', [8, 8, 8]).expect(200);
  await scoreCompetitor(phone, 'Maya', '9.5 9.6 9.4');
  await closeRing(phone);
  await startNextEvent(phone, WEAPONS);
  await scoreCompetitor(phone, 'Ava', '9.1 9.2 9.3');
  return {user, phone};
}

test('the next event’s scores arrive although a free user’s offline close is refused', async ({
  server,
  openPhone,
}) => {
  const {user, phone} = await closeOfflineOverConflict(server, openPhone);
  const commands = recordCommands(phone);

  await phone.setAirplaneMode(false);

  await expect
    .poll(() => commands)
    .toEqual(['200 entries', '409 close', '200 next-events', '200 entries']);
  expect(await summarizeServerRings(user)).toMatchObject([
    {eventType: 'forms_traditional', status: 'open'},
    {eventType: 'weapons_traditional', totals: [27.6]},
  ]);
});

test('an offline close that is refused over a conflict shows the reason', async ({
  server,
  openPhone,
}) => {
  const {phone} = await closeOfflineOverConflict(server, openPhone);

  await phone.setAirplaneMode(false);
  await phone.pressButtons('Back', /^1 change wasn’t saved/);

  await expect(phone.getByText('Not saved. Some entries still differ.')).toBeVisible();
});

test('after a refused close, a free user switches back, settles the conflict and closes', async ({
  server,
  openPhone,
}) => {
  const {user, phone} = await closeOfflineOverConflict(server, openPhone);
  await phone.setAirplaneMode(false);
  await phone.pressButtons('Back');
  await phone.getButton(/^1 change wasn’t saved/).waitFor();

  await phone.pressButtons(/^Ring 14, Traditional Forms/, 'Score this ring', /^Switch/);
  await phone.pressButtons(/^Scores differ for Maya/, /Use 28\.5/);
  await closeRing(phone);

  await expect(getPlacement(phone, '1st place, Maya, 28.5')).toBeVisible();
  await expect
    .poll(async () => (await summarizeServerRings(user))[0])
    .toMatchObject({status: 'closed', totals: [28.5, 27]});
});
