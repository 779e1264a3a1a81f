import {screen} from '@testing-library/react-native';
import {
  createAthlete,
  createLink,
  LAPSED_USER,
  PREMIUM_USER,
  serveRoster,
} from '../../../test/athletes';
import {pressButtons} from '../../../test/controls';
import {createFakePhone, TEST_USER} from '../../../test/fakeServices';
import {renderApp} from '../../../test/render';

async function openRoster(athletes, {user = TEST_USER, links = []} = {}) {
  const phone = createFakePhone(user);
  if (athletes) {
    serveRoster(phone, athletes, links);
  }
  return {phone, ...(await renderApp(phone, {name: 'Tabs', params: {screen: 'Roster'}}))};
}

test('an empty roster shows its empty state', async () => {
  await openRoster([]);

  expect(screen.getByText('Who are you cheering for?')).toBeOnTheScreen();
});

test('a roster that cannot load offers Retry', async () => {
  const {phone} = await openRoster(null);
  serveRoster(phone, [createAthlete()]);

  await pressButtons('Retry');

  expect(
    screen.getByRole('button', {name: 'Maya Okafor, 1st Degree · Girls 11–12'}),
  ).toBeOnTheScreen();
});

test('linked athletes have a section of their own', async () => {
  await openRoster([createAthlete({isOwner: false})]);

  expect(screen.getByText('Linked to you')).toBeOnTheScreen();
});

test('an incoming link is announced', async () => {
  await openRoster([], {links: [createLink()]});

  expect(screen.getByText('1 link request')).toBeOnTheScreen();
});

test.each([
  ['a free user with an athlete', TEST_USER, {}, 'Paywall'],
  ['a free user with only a linked athlete', TEST_USER, {isOwner: false}, 'AthleteForm'],
  ['a premium user with an athlete', PREMIUM_USER, {}, 'AthleteForm'],
])(
  'Add athlete routes %s by the plan’s athlete limit',
  async (_description, user, fields, expectedRoute) => {
    const {navigation} = await openRoster([createAthlete(fields)], {user});

    await pressButtons('Add athlete');

    expect(navigation.getCurrentRoute().name).toBe(expectedRoute);
  },
);

test('after a lapse, the roster says why an athlete is read-only', async () => {
  await openRoster([createAthlete(), createAthlete({name: 'Theo', isEditable: false})], {
    user: LAPSED_USER,
  });

  expect(screen.getByRole('button', {name: 'Theo, Read-only'})).toBeOnTheScreen();
  expect(screen.getByText('Premium has ended')).toBeOnTheScreen();
});

test('a purchase that started from Add athlete continues to the form', async () => {
  const {phone, navigation} = await openRoster([createAthlete()]);
  phone.server.on('POST /purchases', {body: PREMIUM_USER});

  await pressButtons('Add athlete', 'Continue with yearly', 'Done');

  expect(navigation.getRootState().routes.map(({name}) => name)).toEqual(['Tabs', 'AthleteForm']);
});
