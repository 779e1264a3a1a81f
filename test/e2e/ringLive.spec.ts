import {createRing, enterScore, joinRing} from '../../backend/test/rings.ts';
import {expect, test} from './support/fixtures.ts';
import {getRankingRow, openRingFromHome, scoreCompetitor, typeScores} from './support/scoring.ts';

async function openTwoPhones({server, openPhone}, role, names?) {
  const scorer = await server.createUser();
  const other = await server.createUser({displayName: 'Sam T.'});
  const ring = await createRing(scorer, {names});
  await joinRing(other, ring, role).expect(200);
  const phones = [await openPhone(scorer), await openPhone(other)];
  await Promise.all(phones.map(phone => openRingFromHome(phone)));
  return {scorer, other, ring, phones};
}

async function createConflict(fixtures) {
  const setup = await openTwoPhones(fixtures, 'scorer', ['Ava']);
  for (const phone of setup.phones) {
    await phone.pressButtons('Enter score for Ava');
  }
  for (const [index, text] of ['9.4 9.5 9.4', '9.4 9.8 9.4'].entries()) {
    await typeScores(setup.phones[index], text);
    await setup.phones[index].pressButtons('Save');
  }
  return setup;
}

test('acceptance check 2: a score totals 28.5 and reorders the ranking on both phones', async ({
  server,
  openPhone,
}) => {
  const {scorer, ring, phones} = await openTwoPhones({server, openPhone}, 'watcher');
  await enterScore(scorer, ring, 'Ava', [9.3, 9.3, 9.3]).expect(200);

  await scoreCompetitor(phones[0], 'Maya', '9.5 9.6 9.4');

  for (const phone of phones) {
    await expect(getRankingRow(phone, '1st place, Maya, 28.5')).toBeVisible();
    await expect(getRankingRow(phone, '2nd place, Ava, 27.9')).toBeVisible();
  }
});

test('acceptance check 3: 10.5 is refused with an inline error', async ({server, openPhone}) => {
  const {
    phones: [phone],
  } = await openTwoPhones({server, openPhone}, 'watcher');
  await phone.pressButtons('Enter score for Ava');

  await typeScores(phone, '9.5 9.6 10.5');

  await expect(phone.getByRole('alert')).toHaveText('Scores go from 0.0 to 10.0.');
  await expect(phone.getButton('Save')).toBeDisabled();
});

test('acceptance check 4: differing scores show a banner on both phones and disable Close ring', async ({
  server,
  openPhone,
}) => {
  const {phones} = await createConflict({server, openPhone});

  for (const phone of phones) {
    await expect(phone.getByText('Scores differ for Ava', {exact: true}).first()).toBeVisible();
    await expect(phone.getButton('Close ring')).toBeDisabled();
  }
});

test('acceptance check 5: picking an entry clears the banner and sets the ranking for everyone', async ({
  server,
  openPhone,
}) => {
  const {phones} = await createConflict({server, openPhone});

  await phones[0].pressButtons(/^Scores differ for Ava/);
  await phones[0].getByText('Sam T.').waitFor();
  await phones[0].pressButtons('Use 28.6');

  for (const phone of phones) {
    await expect(getRankingRow(phone, '1st place, Ava, 28.6')).toBeVisible();
    await expect(phone.getButton(/^Scores differ/)).toBeHidden();
  }
});

test('acceptance check 6: the winner of the run-off is 1st on the podium', async ({
  server,
  openPhone,
}) => {
  const {
    scorer,
    ring,
    phones: [phone],
  } = await openTwoPhones({server, openPhone}, 'watcher', ['Ava', 'Maya']);
  await enterScore(scorer, ring, 'Ava', [9.5, 9.6, 9.4]).expect(200);
  await enterScore(scorer, ring, 'Maya', [9.7, 9.6, 9.2]).expect(200);

  await phone.pressButtons('Start tiebreak', 'Enter score for Ava');
  await typeScores(phone, '9.5 9.5 9.5');
  await phone.pressButtons('Save and next');
  await typeScores(phone, '9.6 9.6 9.6');
  await phone.pressButtons('Save', 'Close ring', 'Close and show podium');

  await phone.getByRole('heading', {name: 'Final results'}).waitFor();
  await expect(phone.getByLabel(/^1st place, Maya/).last()).toBeVisible();
});

test('acceptance check 8: a score entered in airplane mode is pending, then syncs', async ({
  server,
  openPhone,
}) => {
  const {
    phones: [phone, watcherPhone],
  } = await openTwoPhones({server, openPhone}, 'watcher');
  await phone.setAirplaneMode(true);

  await scoreCompetitor(phone, 'Ava', '9.5 9.6 9.4');
  await expect(phone.getByText('Pending', {exact: true})).toBeVisible();
  await expect(phone.getByText('Offline · 1 score saved on this phone').last()).toBeVisible();
  await phone.setAirplaneMode(false);

  await expect(getRankingRow(watcherPhone, '1st place, Ava, 28.5')).toBeVisible();
  await expect(phone.getByText('Pending', {exact: true})).toBeHidden();
});

async function openLongRanking({server, openPhone}, competitorCount = 24) {
  const names = Array.from({length: competitorCount}, (_unused, index) => `Girl${index + 1}`);
  const setup = await openTwoPhones({server, openPhone}, 'watcher', names);
  for (const [index, name] of names.slice(0, 20).entries()) {
    await enterScore(setup.scorer, setup.ring, name, [9.5, 9.5, (95 - index) / 10]).expect(200);
  }
  const [phone] = setup.phones;
  await phone.getButton('Enter score for Girl21').waitFor();
  return {...setup, phone, list: phone.getByTestId('ranking')};
}

// ReorderingList has one implementation for each of these sizes.
for (const competitorCount of [24, 48]) {
  test.describe(`with ${competitorCount} competitors`, () => {
    test('regression case 13: a new leader is visible when the ranking is scrolled to the top', async ({
      server,
      openPhone,
    }) => {
      const {scorer, ring, phone, list} = await openLongRanking(
        {server, openPhone},
        competitorCount,
      );

      await enterScore(scorer, ring, 'Girl8', [9.9, 9.9, 9.9]).expect(200);

      await expect(getRankingRow(phone, '1st place, Girl8')).toBeInViewport({ratio: 1});
      expect(await list.evaluate(element => element.scrollTop)).toBe(0);
    });

    test('switching competitors keeps the scroll position', async ({server, openPhone}) => {
      const {phone, list} = await openLongRanking({server, openPhone}, competitorCount);
      await list.evaluate(element => (element.scrollTop = 400));

      await phone.chooseOption('Girl22');

      await phone.getButton('Enter score for Girl22').waitFor();
      expect(await list.evaluate(element => element.scrollTop)).toBe(400);
    });

    test('the last competitor of a long ranking can be scrolled into view', async ({
      server,
      openPhone,
    }) => {
      const {phone, list} = await openLongRanking({server, openPhone}, competitorCount);

      await expect(async () => {
        await list.evaluate(element => (element.scrollTop = element.scrollHeight));
        await expect(getRankingRow(phone, `Girl${competitorCount}, Waiting`)).toBeInViewport({
          timeout: 500,
        });
      }).toPass();
    });
  });
}

test('the chip of the competitor who is up is in view', async ({server, openPhone}) => {
  const {phone} = await openLongRanking({server, openPhone});

  await expect(phone.getByRole('radio', {name: 'Girl21'})).toBeInViewport({ratio: 1});
});

test('the chip of the competitor who is up is in view when the ring opens', async ({
  server,
  openPhone,
}) => {
  const {phone} = await openLongRanking({server, openPhone});

  await phone.pressButtons('Back');
  await openRingFromHome(phone);

  await expect(phone.getByRole('radio', {name: 'Girl21'})).toBeInViewport({ratio: 1});
});

test('Home shows a score that was entered while the ring covered it', async ({
  server,
  openPhone,
}) => {
  const {
    phones: [phone],
  } = await openTwoPhones({server, openPhone}, 'watcher');
  await phone.setAirplaneMode(true);
  await scoreCompetitor(phone, 'Ava', '9.5 9.6 9.4');

  await phone.pressButtons('Back');

  await expect(phone.getButton(/^Ring 14\b/)).toContainText('28.5');
});
