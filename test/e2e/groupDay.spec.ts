import {createRing, joinRing} from '../../backend/test/rings.ts';
import {expect, test} from './support/fixtures.ts';
import {closeRing, getPlacement} from './support/results.ts';
import {getRankingRow, openRingFromHome, scoreCompetitor} from './support/scoring.ts';
import {openTab} from './support/season.ts';

async function finishBout(phone, winnerName) {
  await phone.pressButtons(`+3 for ${winnerName}`, `+2 for ${winnerName}`, /^Finish: /);
}

async function scoreSemifinal(phone, winnerName, loserName) {
  await phone.pressButtons('Pick the next pair', winnerName, loserName, 'Start bout');
  await finishBout(phone, winnerName);
}

async function expectPlacements(phone, labels) {
  for (const label of labels) {
    await expect(getPlacement(phone, label)).toBeVisible();
  }
}

test('one group goes through forms, weapons and sparring with two scorers and a watcher', async ({
  server,
  openPhone,
}) => {
  test.slow();
  const users = await Promise.all([1, 2, 3].map(() => server.createUser()));
  const ring = await createRing(users[0], {names: ['Ava', 'Maya', 'Priya', 'Zoe']});
  await joinRing(users[1], ring, 'scorer').expect(200);
  await joinRing(users[2], ring, 'watcher').expect(200);
  const phones = await Promise.all(users.map(user => openPhone(user)));
  const [firstScorer, secondScorer, watcher] = phones;
  await Promise.all(phones.map(phone => openRingFromHome(phone)));

  await test.step('forms: the scorers take turns', async () => {
    await scoreCompetitor(firstScorer, 'Ava', '9.5 9.6 9.4');
    await scoreCompetitor(secondScorer, 'Maya', '9.7 9.6 9.6');
    await scoreCompetitor(firstScorer, 'Priya', '9.4 9.5 9.4');
    await scoreCompetitor(secondScorer, 'Zoe', '9.3 9.4 9.3');
    await closeRing(firstScorer);

    await watcher.pressButtons('See final results');
    await expectPlacements(watcher, [
      '1st place, Maya, 28.9',
      '2nd place, Ava, 28.5',
      '3rd place, Priya, 28.3',
      '4th place, Zoe, 28.0',
    ]);
  });

  await test.step('weapons: Zoe sits out, and the second scorer loses the signal', async () => {
    await firstScorer.pressButtons('Next event');
    await firstScorer.getByRole('checkbox', {name: 'Zoe'}).click();
    await firstScorer.pressButtons('Start Traditional Weapons');
    await watcher.pressButtons(/^Next: Traditional Weapons/);
    await secondScorer.pressButtons(/^Next: Traditional Weapons/, 'Score this ring');

    await secondScorer.setAirplaneMode(true);
    await scoreCompetitor(firstScorer, 'Ava', '9.8 9.8 9.7');
    await expect(getRankingRow(watcher, '1st place, Ava, 29.3')).toBeVisible();
    await scoreCompetitor(secondScorer, 'Ava', '9.8 9.8 9.1');
    await scoreCompetitor(secondScorer, 'Maya', '9.6 9.6 9.6');
    await scoreCompetitor(secondScorer, 'Priya', '9.7 9.7 9.6');
    await secondScorer.setAirplaneMode(false);

    await expect(watcher.getButton(/^Scores differ for Ava/)).toBeVisible();
    await secondScorer.pressButtons(/^Scores differ for Ava/, /Use 29\.3/);
    await closeRing(secondScorer);

    await watcher.pressButtons('See final results');
    await expectPlacements(watcher, [
      '1st place, Ava, 29.3',
      '2nd place, Priya, 29.0',
      '3rd place, Maya, 28.8',
    ]);
  });

  await test.step('sparring: Zoe is back, and each scorer takes a semifinal', async () => {
    await secondScorer.pressButtons('Next event');
    await secondScorer.choose('Point Sparring');
    await secondScorer.getByRole('checkbox', {name: 'Zoe'}).click();
    await secondScorer.pressButtons('Start Point Sparring');
    await watcher.pressButtons(/^Next: Point Sparring/);
    await firstScorer.pressButtons(/^Next: Point Sparring/, 'Score this ring');

    await scoreSemifinal(secondScorer, 'Zoe', 'Ava');
    await scoreSemifinal(firstScorer, 'Priya', 'Maya');
    await firstScorer.pressButtons('Score the final');
    await finishBout(firstScorer, 'Zoe');
    await closeRing(firstScorer);

    await secondScorer.pressButtons('See final results');
    await watcher.pressButtons('See final results');
    for (const phone of phones) {
      await expectPlacements(phone, [
        '1st place, Zoe',
        '2nd place, Priya',
        '3rd place, Ava',
        '3rd place, Maya',
      ]);
    }
  });

  await test.step('the watcher’s day holds the three results', async () => {
    await watcher.pressButtons('Back', 'Back');
    await openTab(watcher, 'Today');

    await expect(watcher.getButton(/^Ring 14, Traditional Forms.*Won by Maya/)).toBeVisible();
    await expect(watcher.getButton(/^Ring 14, Traditional Weapons.*Won by Ava/)).toBeVisible();
    await expect(watcher.getButton(/^Ring 14, Point Sparring.*Won by Zoe/)).toBeVisible();
  });
});
