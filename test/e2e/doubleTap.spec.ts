import {createRing, enterScore} from '../../backend/test/rings.ts';
import {expect, test} from './support/fixtures.ts';
import {openRingFromHome, typeScores} from './support/scoring.ts';

/** The clock is installed first, because it cannot pause or clear a timer that started before it. */
async function openRing(openPhone, scorer) {
  const phone = await openPhone(scorer);
  await phone.clock.install();
  await openRingFromHome(phone);
  return phone;
}

/** Stops the phone's timers, so that both taps count as one double tap on a slow machine too. */
async function doubleTapButton(phone, name, revealedControl) {
  const button = phone.getButton(name);
  await button.click({trial: true});
  const {x, y, width, height} = await button.boundingBox();
  const tapButton = () => phone.mouse.click(x + width / 2, y + height / 2);
  await phone.clock.pauseAt(Date.now() + 5000);
  await tapButton();
  await revealedControl.waitFor();
  await phone.clock.runFor(200);
  await tapButton();
  await phone.clock.resume();
}

test('a double tap on Save leaves Undo on the screen', async ({server, openPhone}) => {
  const scorer = await server.createUser();
  await createRing(scorer);
  const phone = await openRing(openPhone, scorer);
  await phone.pressButtons('Enter score for Ava');
  await typeScores(phone, '9.5 9.6 9.4');

  await doubleTapButton(phone, 'Save', phone.getButton('Enter score for Maya'));

  await expect(phone.getButton('Undo')).toBeVisible();
  await expect(phone.getByRole('dialog')).toBeHidden();
});

test('a double tap on Edit score does not save', async ({server, openPhone}) => {
  const scorer = await server.createUser();
  const ring = await createRing(scorer);
  await enterScore(scorer, ring, 'Ava', [9.3, 9.3, 9.3]).expect(200);
  const phone = await openRing(openPhone, scorer);
  await phone.getByRole('radio', {name: 'Ava, scored'}).click();
  const keypad = phone.getByRole('dialog', {name: 'Score for Ava'});

  await doubleTapButton(phone, 'Edit score for Ava', keypad);

  await expect(keypad).toBeVisible();
});
