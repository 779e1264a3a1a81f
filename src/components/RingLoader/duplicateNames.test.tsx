import {screen} from '@testing-library/react-native';
import {selectRingView} from 'data/redux/selectors';
import {pressButtons} from '../../../test/controls';
import {createFakePhone} from '../../../test/fakeServices';
import {advanceTime, renderApp} from '../../../test/render';
import {ScriptedRing} from '../../../test/scriptedRing';
import {numberDuplicateNames} from './duplicateNames';

async function openRing(eventType) {
  const phone = createFakePhone();
  const ring = new ScriptedRing({eventType, names: ['Maya Okafor', 'Ava', 'Maya Okafor']});
  ring.serve(phone);
  const {store} = await renderApp(phone, {name: 'RingLive', params: {ringId: ring.id}});
  await advanceTime();
  return {store, ring};
}

test.each([
  [
    ['Maya', 'Ava', 'Maya', 'Maya'],
    ['Maya', 'Ava', 'Maya (2)', 'Maya (3)'],
  ],
  [
    ['Competitor 1', 'Competitor 1'],
    ['Competitor 1', 'Competitor 1'],
  ],
])('%j is shown as %j', (names, expectedNames) => {
  const competitors = numberDuplicateNames(names.map(name => ({name})));

  expect(competitors.map(({name}) => name)).toEqual(expectedNames);
});

test('a scored ring lists the second competitor of a name with a number', async () => {
  await openRing('forms_traditional');

  expect(screen.getByRole('button', {name: /^Maya Okafor \(2\),/})).toBeOnTheScreen();
});

test('the pair picker lists the second competitor of a name with a number', async () => {
  await openRing('point_sparring');

  await pressButtons('Pick the next pair');

  expect(screen.getByRole('button', {name: 'Maya Okafor (2)'})).toBeOnTheScreen();
});

test('the number is not stored', async () => {
  const {store, ring} = await openRing('forms_traditional');

  expect(selectRingView(store.getState(), ring.id).competitors[2].name).toBe('Maya Okafor');
});
