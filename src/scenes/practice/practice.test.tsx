import {screen} from '@testing-library/react-native';
import {pressButtons} from '../../../test/controls';
import {createFakePhone} from '../../../test/fakeServices';
import {renderApp} from '../../../test/render';
import {ScriptedRing} from '../../../test/scriptedRing';
import {createSampleDraft} from './samples';

const PRIYA_SCORE_KEYS = ['9', 'Point', '4', '9', 'Point', '5', '9', 'Point', '4'];

async function startFormsSample(phone = createFakePhone(null)) {
  await renderApp(phone);
  await pressButtons('Try a practice ring first', 'Traditional Forms, Start');
}

test('the ring screen suggests the scores of whoever is up', async () => {
  await startFormsSample();

  expect(screen.getByText('Try 9.4 · 9.5 · 9.4')).toBeOnTheScreen();
});

test('a real ring suggests no scores', async () => {
  const phone = createFakePhone();
  const ring = new ScriptedRing({
    ...createSampleDraft('forms_traditional', new Date()),
    isPractice: false,
  }).serve(phone);

  await renderApp(phone, {name: 'RingLive', params: {ringId: ring.id}});

  expect(screen.getByRole('button', {name: 'Enter score for Priya'})).toBeOnTheScreen();
  expect(screen.queryByText(/^Try /)).toBeNull();
});

async function scorePriya(phone) {
  await startFormsSample(phone);
  await pressButtons('Enter score for Priya', ...PRIYA_SCORE_KEYS, 'Save', 'Back');
}

test('a started sample shows its progress', async () => {
  await scorePriya(createFakePhone(null));

  expect(screen.getByText('1 of 8 scored')).toBeOnTheScreen();
});

test('scoring before sign-in sends no request', async () => {
  const phone = createFakePhone(null);

  await scorePriya(phone);

  expect(phone.server.requests).toEqual([]);
});

test('a signed-in user’s practice bout never reaches the socket', async () => {
  const phone = createFakePhone();
  await renderApp(phone, {name: 'Practice'});

  await pressButtons('Point Sparring, Start', 'Pick the next pair', 'Start bout');
  await pressButtons('+3 for Priya', /^Finish: Priya/, 'Back');

  expect(screen.getByText('1 bout finished')).toBeOnTheScreen();
  expect(phone.socketServer.receivedMessages.filter(message => 'ringId' in message)).toEqual([]);
});

test('Reset clears a half-typed score', async () => {
  await startFormsSample();
  await pressButtons('Enter score for Priya', '9', 'Close', 'Back');

  await pressButtons(
    'Reset',
    'Reset practice',
    'Traditional Forms, Start',
    'Enter score for Priya',
  );

  expect(screen.getByRole('button', {name: 'Judge 1, empty'})).toBeOnTheScreen();
});

test('Reset clears the samples after a confirmation', async () => {
  await startFormsSample();
  await pressButtons('Back');

  await pressButtons('Reset', 'Reset practice');

  expect(screen.getByRole('button', {name: 'Traditional Forms, Start'})).toBeOnTheScreen();
});

test('the keypad opens in 9.0–9.9 although 0–9 was last used', async () => {
  const phone = createFakePhone(null);
  phone.storedItems.set('persist:preferences', JSON.stringify({keypadMode: '"digit"'}));
  await startFormsSample(phone);

  await pressButtons('Enter score for Priya');

  expect(screen.getByRole('radio', {name: '9.0–9.9'})).toBeChecked();
});
