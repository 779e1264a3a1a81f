import {createAthlete} from '../../backend/test/athletes.ts';
import {expect, test} from './support/fixtures.ts';
import {scorePracticeRing} from './support/practice.ts';
import {closeRing, getPlacement, startNextEvent} from './support/results.ts';
import {openAthlete, openTab} from './support/season.ts';

function recordApiTraffic(phone) {
  const traffic = [];
  phone.on('request', request => {
    if (request.url().includes('/api/')) {
      traffic.push(`${request.method()} ${request.url()}`);
    }
  });
  return traffic;
}

/** A premium user, whose athlete has the name of the sample's winner, finishes the forms sample. */
async function finishPracticeRing({server, openPhone}) {
  const user = await server.createUser({plan: 'premium'});
  await createAthlete(user, {name: 'Maya Okafor'});
  const phone = await openPhone(user);
  await phone.getButton(/^Maya Okafor/).waitFor();
  await phone.pressButtons('Practice');
  await phone.waitForLoadState('networkidle');
  const traffic = recordApiTraffic(phone);
  await phone.pressButtons('Traditional Forms, Start');
  await scorePracticeRing(phone);
  await closeRing(phone);
  return {phone, traffic};
}

test('acceptance check 9: a finished practice ring leaves no tournament or badge', async ({
  server,
  openPhone,
}) => {
  const {phone} = await finishPracticeRing({server, openPhone});

  await phone.pressButtons('Back', 'Back', 'Back');
  await openAthlete(phone, 'Maya Okafor');

  await expect(phone.getByText('No results yet')).toBeVisible();
  await expect(phone.getByLabel(/not earned yet, 0 of/)).toHaveCount(4);
});

test('a finished practice ring is not listed under Today', async ({server, openPhone}) => {
  const {phone} = await finishPracticeRing({server, openPhone});

  await phone.pressButtons('Back', 'Back', 'Back');
  await openTab(phone, 'Today');

  await expect(phone.getByText('No rings today')).toBeVisible();
});

test('the suggested scores end on a podium that a run-off decided', async ({server, openPhone}) => {
  const {phone} = await finishPracticeRing({server, openPhone});

  await expect(getPlacement(phone, '1st place, Maya Okafor, 28.9, run-off')).toBeVisible();
});

test('a signed-in user’s practice ring sends no request', async ({server, openPhone}) => {
  const {traffic} = await finishPracticeRing({server, openPhone});

  expect(traffic).toEqual([]);
});

test('practice works before sign-in, through to the next event, without a request', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const traffic = recordApiTraffic(phone);

  await phone.pressButtons('Try a practice ring first', 'Traditional Forms, Start');
  await scorePracticeRing(phone);
  await closeRing(phone);
  await startNextEvent(phone, 'Traditional Weapons');

  await expect(phone.getButton('Enter score for Priya')).toBeVisible();
  expect(traffic).toEqual([]);
});
