import {act, screen} from '@testing-library/react-native';
import {api} from 'data/api';
import {
  createAthlete,
  createHistory,
  createResult,
  PREMIUM_USER,
  serveRoster,
} from '../../../test/athletes';
import {createFakePhone} from '../../../test/fakeServices';
import {advanceTime, renderApp} from '../../../test/render';
import {MAX_HISTORY_SUBSCRIPTION_COUNT} from './useOfflineSubscriptions';

const OPPONENT = {
  id: 'opponent-1',
  name: 'Hana Kim',
  rank: '',
  lastSeen: '2026-10-03',
  headToHead: {ringCount: 1},
};

async function openAfterOfflineInvalidation(phone, routeName, params?) {
  const {store, navigation} = await renderApp(phone);
  await advanceTime(100);
  phone.server.requests.forEach(({route}) => phone.server.on(route, 'network'));
  act(() => void store.dispatch(api.util.invalidateTags(['athletes', 'opponents'])));
  await advanceTime(100);
  act(() => navigation.navigate(routeName, params));
  await advanceTime(100);
}

test('an own athlete’s History is available offline after an invalidation', async () => {
  const phone = createFakePhone(PREMIUM_USER);
  const athlete = createAthlete();
  serveRoster(phone, [athlete]);
  phone.server.on(`GET /athletes/${athlete.id}/history`, {body: createHistory([createResult()])});

  await openAfterOfflineInvalidation(phone, 'Athlete', {athleteId: athlete.id});

  expect(screen.getByLabelText('Silver: 1')).toBeOnTheScreen();
});

test('the opponents are available offline after an invalidation', async () => {
  const phone = createFakePhone(PREMIUM_USER);
  phone.server.on('GET /opponents', {body: {opponents: [OPPONENT]}});

  await openAfterOfflineInvalidation(phone, 'Opponents');

  expect(screen.getByText('Hana Kim')).toBeOnTheScreen();
});

test('a large roster requests a limited number of histories', async () => {
  const phone = createFakePhone(PREMIUM_USER);
  serveRoster(
    phone,
    Array.from({length: 15}, () => createAthlete()),
  );

  await renderApp(phone);
  await advanceTime(100);

  const routes = phone.server.requests.map(({route}) => route);
  expect(new Set(routes.filter(route => route.endsWith('/history'))).size).toBe(
    MAX_HISTORY_SUBSCRIPTION_COUNT,
  );
});
