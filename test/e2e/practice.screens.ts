import {test} from './support/fixtures.ts';
import {scorePracticeRing} from './support/practice.ts';
import {closeRing} from './support/results.ts';

test('practice', async ({openPhone}) => {
  const phone = await openPhone();
  await phone.pressButtons('Try a practice ring first');
  await phone.captureScreenshot('practice');

  await phone.pressButtons('Point Sparring, Start');
  await phone.captureScreenshot('practice-sparring');
  await phone.pressButtons('Back', 'Traditional Forms, Start');
  await phone.captureScreenshot('practice-forms');
  await phone.pressButtons('Enter score for Priya');
  await phone.captureScreenshot('practice-keypad');
  await phone.closeSheet();

  await scorePracticeRing(phone);
  await closeRing(phone);
  await phone.captureScreenshot('practice-podium');

  await phone.pressButtons('Back', 'Back');
  await phone.captureScreenshot('practice-started');
  await phone.pressButtons('Reset');
  await phone.captureScreenshot('practice-reset');
});
