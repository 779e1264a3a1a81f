import {test} from './support/fixtures.ts';
import {scorePracticeRing} from './support/practice.ts';
import {closeRing} from './support/results.ts';

test('practice', async ({openPhone}) => {
  const phone = await openPhone();
  await phone.pressButtons('Try a practice ring first');
  await phone.capture('practice');

  await phone.pressButtons('Point Sparring, Start');
  await phone.capture('practice-sparring');
  await phone.pressButtons('Back', 'Traditional Forms, Start');
  await phone.capture('practice-forms');
  await phone.pressButtons('Enter score for Priya');
  await phone.capture('practice-keypad');
  await phone.closeSheet();

  await scorePracticeRing(phone);
  await closeRing(phone);
  await phone.capture('practice-podium');

  await phone.pressButtons('Back', 'Back');
  await phone.capture('practice-started');
  await phone.pressButtons('Reset');
  await phone.capture('practice-reset');
});
