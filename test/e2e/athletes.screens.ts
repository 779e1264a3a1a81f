import {createAthlete, createLink, linkUser, recordPlacement} from '../../backend/test/athletes.ts';
import {enterScore, finishRing, recordBout} from '../../backend/test/rings.ts';
import {createEmail} from './support/email.ts';
import {test} from './support/fixtures.ts';
import {createMarkedRing, createSeasonOwner, openAthlete, openTab} from './support/season.ts';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Villanueva';

test('a season and its links', async ({server, openPhone, isSmallPhone}) => {
  test.slow();
  const {owner, athleteIds} = await createSeasonOwner(server);
  const name = isSmallPhone ? LONG_NAME : 'Ava Lindqvist';
  await owner.patch(`/athletes/${athleteIds[0]}`, {name}).expect(200);
  const instructor = await server.createUser({
    email: createEmail('navarro'),
    displayName: 'Ms. Navarro',
  });
  await linkUser(owner, athleteIds[0], instructor);
  await linkUser(
    instructor,
    await createAthlete(instructor, {name: 'Leo Tran', gender: 'male'}),
    owner,
  );
  await createLink(owner, 'grandma.ingrid@example.com', athleteIds[0]);
  await createLink(
    await server.createUser({email: createEmail('park'), displayName: 'Mr. Park'}),
    owner.email,
  );
  const phone = await openPhone(owner);

  await openTab(phone, 'Roster');
  await phone.getByText('1 link request').waitFor();
  await phone.captureScreenshot('athletes-roster');
  await openAthlete(phone, name);
  await phone.getByText('Average form score').first().waitFor();
  await phone.captureScreenshot('athletes-history');
  await phone
    .getByText('Average form score')
    .first()
    .evaluate(node => node.scrollIntoView());
  await phone.captureScreenshot('athletes-history-badges');
  await phone.getButton('Show as a list').first().click();
  await phone.captureScreenshot('athletes-history-list');
  await phone.chooseOption('Results');
  await phone.captureScreenshot('athletes-history-results');
  await phone.chooseOption('People');
  await phone.captureScreenshot('athletes-history-people');
  await phone.pressButtons('Back', /^1 link request/);
  await phone.captureScreenshot('links');
  await phone.pressButtons('Accept');
  await phone.captureScreenshot('links-accept');
  await phone.closeSheet();
  await phone.pressButtons('Decline');
  await phone.captureScreenshot('links-decline');
  await phone.closeSheet();
  await phone.pressButtons('Invite someone');
  await phone.captureScreenshot('links-invite');
});

test('a past season', async ({server, openPhone}) => {
  const user = await server.createUser({plan: 'premium'});
  const athleteId = await createAthlete(user);
  await recordPlacement(user, athleteId, 2, '2025-10-04');
  await recordPlacement(user, athleteId, 1);
  const phone = await openPhone(user);
  await openAthlete(phone, 'Ava Lindqvist');
  await phone.getByLabel(/^First gold/).scrollIntoViewIfNeeded();
  await phone.captureScreenshot('athletes-history-seasons');
  await phone.chooseOption('2025–26 season');
  await phone.getByText('Badges earned in 2025–26').scrollIntoViewIfNeeded();
  await phone.captureScreenshot('athletes-history-past-season');
});

test('a new, a free and a lapsed roster', async ({server, openPhone, isSmallPhone}) => {
  const user = await server.createUser();
  const phone = await openPhone(user);
  await openTab(phone, 'Roster');
  await phone.getByText('Who are you cheering for?').waitFor();
  await phone.captureScreenshot('athletes-roster-empty');
  await phone.pressButtons('Follow an athlete');
  await phone.captureScreenshot('links-empty');
  await phone.pressButtons('Back', 'Add athlete', 'Save');
  await phone.captureScreenshot('athletes-form');
  await phone.pressButtons('Rank, Choose a rank');
  await phone.captureScreenshot('athletes-form-rank');

  const name = isSmallPhone ? LONG_NAME : 'Maya Okafor';
  const athleteId = await createAthlete(user, {name});
  await recordPlacement(user, athleteId, 1, '2026-09-12');
  await recordPlacement(user, athleteId, 2);
  await phone.reload();
  await openAthlete(phone, name);
  await phone.getButton('See the whole season').scrollIntoViewIfNeeded();
  await phone.captureScreenshot('athletes-history-free');

  await server.setPlan(user.id, 'premium');
  await createAthlete(user, {name: 'Theo Okafor', gender: 'male', rank: 'camo'});
  await server.setPlan(user.id, 'lapsed');
  await phone.reload();
  await openTab(phone, 'Roster');
  await phone.getByText('Premium has ended').waitFor();
  await phone.setAirplaneMode(true);
  await phone.captureScreenshot('athletes-roster-lapsed-offline');
});

test('marks and live positions', async ({server, openPhone, isSmallPhone}) => {
  test.slow();
  const user = await server.createUser({plan: 'premium'});
  const maya = isSmallPhone ? LONG_NAME : 'Maya Okafor';
  const {ring} = await createMarkedRing(user, [maya], {
    names: ['Ava Lindqvist', maya, 'Priya Nair', 'Hana Kim'],
  });
  await enterScore(user, ring, 'Ava Lindqvist', [9.6, 9.7, 9.6]).expect(200);
  await enterScore(user, ring, maya, [9.5, 9.6, 9.4]).expect(200);
  await createAthlete(user, {name: 'Theo Okafor', gender: 'male', rank: 'camo'});
  const phone = await openPhone(user);
  await phone.getByText(/2nd so far/).waitFor();
  await phone.captureScreenshot('athletes-home');
  await phone.pressButtons(/^Ring 14/);
  await phone.captureScreenshot('marks-ring');
  await phone.pressButtons(/^2nd place.*Your athlete$/);
  await phone.captureScreenshot('marks-competitor');
  await phone.pressButtons(/^Your athlete:/);
  await phone.captureScreenshot('marks-picker');
  await phone.closeSheet();
  await phone.pressButtons('Add competitors');
  await phone.captureScreenshot('marks-add-from-roster');

  await finishRing(user, ring, [maya, 'Ava Lindqvist', 'Priya Nair', 'Hana Kim']);
  await phone.reload();
  await phone.pressButtons(/1st in Traditional Forms/);
  await phone.getByText(/first gold!/).scrollIntoViewIfNeeded();
  await phone.captureScreenshot('marks-podium');

  const names = ['Leo Tran', 'Imani Brooks', 'Zoe Martínez', 'Sofia Rossi'];
  const sparring = await createMarkedRing(user, ['Leo Tran'], {
    label: 'Ring 6',
    eventType: 'point_sparring',
    names,
  });
  await recordBout(user, sparring.ring, 1, ['Leo Tran', 5], ['Imani Brooks', 3]).expect(200);
  await phone.pressButtons('Back', /^Ring 6/);
  await phone.captureScreenshot('marks-bracket');
});

test('an instructor’s day', async ({server, openPhone}) => {
  test.slow();
  const [instructor, owner] = [
    await server.createUser(),
    await server.createUser({plan: 'premium'}),
  ];
  const groups = [
    ['Maya Okafor', 'Hana Kim', 'Priya Nair', 'Zoe Martínez', 'Imani Brooks'],
    ['Leo Tran', 'Theo Berg', 'Sam Patel', 'Eli Novak', 'Noah Diaz'],
    ['Sofia Rossi', 'Grace Whitfield', 'Nora Haddad', 'Clara Moreau', 'Elise Park'],
  ];
  for (const [index, names] of groups.entries()) {
    const {ring, athleteIds} = await createMarkedRing(owner, names, {
      label: `Ring ${index + 2}`,
      names,
    });
    for (const athleteId of athleteIds) {
      await linkUser(owner, athleteId, instructor);
    }
    for (const [order, name] of names.slice(0, index * 2 + 1).entries()) {
      await enterScore(owner, ring, name, [9.5, 9.4, (97 - order) / 10]).expect(200);
    }
  }
  const phone = await openPhone(instructor);
  await phone.getButton(/5th so far/).waitFor();
  await phone.captureScreenshot('athletes-home-instructor');
});
