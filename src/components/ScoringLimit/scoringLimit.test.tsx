import {screen} from '@testing-library/react-native';
import {pressButtons} from '../../../test/controls';
import {createFakePhone} from '../../../test/fakeServices';
import {renderApp} from '../../../test/render';
import {serveRingList, TOURNAMENT_NOON} from '../../../test/ringLists';
import {ScriptedRing} from '../../../test/scriptedRing';

beforeEach(async () => {
  jest.setSystemTime(TOURNAMENT_NOON);
  const phone = createFakePhone();
  const watchedRing = new ScriptedRing({role: 'watcher', eventType: 'weapons_traditional'});
  serveRingList(phone, new ScriptedRing(), watchedRing);
  await renderApp(phone, {name: 'RingLive', params: {ringId: watchedRing.id}});
  await pressButtons('Score this ring');
});

test('names the event of the scored ring, since both rings have one label', () => {
  expect(screen.getByText(/^You’re scoring Traditional Forms in Ring 14\./)).toBeOnTheScreen();
});

test('the title leaves out watching for a user who already watches the ring', () => {
  expect(screen.getByRole('heading', {name: 'Switch or upgrade'})).toBeOnTheScreen();
});
