import {fireEvent, screen} from '@testing-library/react-native';
import {selectRingViews} from 'data/redux/selectors';
import {PREMIUM_USER} from '../../../test/athletes';
import {chooseOption, pressButton} from '../../../test/controls';
import {createFakePhone, TEST_USER} from '../../../test/fakeServices';
import {advanceTime, renderApp} from '../../../test/render';
import {serveRingList, TOURNAMENT_NOON} from '../../../test/ringLists';
import {ScriptedRing} from '../../../test/scriptedRing';

let app;

beforeEach(() => jest.setSystemTime(TOURNAMENT_NOON));

async function openForm(rings = [], user = TEST_USER) {
  const phone = createFakePhone(user);
  serveRingList(phone, ...rings);
  app = await renderApp(phone, {name: 'CreateRing'});
}

async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** The user's earlier ring supplies the tournament and the division. */
async function openFormAfter(earlierRing, user = PREMIUM_USER) {
  await openForm([earlierRing], user);
  await typeText('Ring number or name', '7');
}

function listRoles() {
  const views = Object.values(selectRingViews(app.store.getState()));
  return Object.fromEntries(views.map(({ring, role}) => [ring.label, role]));
}

async function submitForm() {
  await pressButton('Create ring');
  return Object.values(selectRingViews(app.store.getState())).find(
    ({ring}) => ring.label === 'Ring 7',
  );
}

test('names each missing field', async () => {
  await openForm();
  await submitForm();
  expect(screen.getAllByRole('alert').map(alert => alert.props.children)).toEqual([
    'Enter the tournament’s name.',
    'Enter a number or name.',
    'Choose an age group.',
    'Choose a rank.',
    'Check the 4 fields marked in red.',
  ]);
});

test('leads to Invite while the server has not answered', async () => {
  await openFormAfter(new ScriptedRing());
  await submitForm();
  expect(screen.getByText('No signal, so no code yet')).toBeOnTheScreen();
});

test('defaults to the tournament, division and judge count of the last ring', async () => {
  const earlierRing = new ScriptedRing({judgeCount: 5});
  await openFormAfter(earlierRing);
  const {tournament, division} = earlierRing.state.ring;
  expect((await submitForm()).ring).toMatchObject({tournament, division, judgeCount: 5});
});

test('reuses a tournament whose name is typed in another case', async () => {
  const earlierRing = new ScriptedRing();
  await openFormAfter(earlierRing);
  await typeText('Tournament name', ' spring  regional');
  expect((await submitForm()).ring.tournamentId).toBe(earlierRing.state.ring.tournamentId);
});

test('offers an upcoming tournament', async () => {
  const tournament = {id: 'districts', name: 'Districts', date: '2027-06-05'};
  await openFormAfter(new ScriptedRing({tournament}));
  await chooseOption('Jun 5 · Districts');
  expect((await submitForm()).ring.tournament).toEqual(tournament);
});

test('uses the date of the picker', async () => {
  await openFormAfter(new ScriptedRing());
  await pressButton('Date, Mar 13');
  fireEvent(screen.getByTestId('date-picker'), 'change', new Date(2027, 2, 20, 23, 30));
  expect((await submitForm()).ring.tournament.date).toBe('2027-03-20');
});

test.each([
  [[], 'forms_traditional', 'scored'],
  [['Creative'], 'forms_creative', 'scored'],
  [['Xtreme'], 'forms_xtreme', 'scored'],
  [['Weapons'], 'weapons_traditional', 'scored'],
  [['Weapons', 'Creative'], 'weapons_creative', 'scored'],
  [['Xtreme', 'Weapons'], 'weapons_xtreme', 'scored'],
  [['Point Sparring'], 'point_sparring', 'bracket'],
  [['Combat Weapons'], 'combat_weapons', 'bracket'],
  [['One-Steps'], 'one_steps', 'scored'],
  [['One-Steps', 'Bracket'], 'one_steps', 'bracket'],
])('the choices %j create a %s ring in the %s format', async (choices, eventType, format) => {
  await openFormAfter(new ScriptedRing());
  for (const choice of choices) {
    await chooseOption(choice);
  }
  expect((await submitForm()).ring).toMatchObject({eventType, format});
});

test('accepts a custom age band', async () => {
  await openFormAfter(new ScriptedRing());
  await pressButton(/^Age group/);
  await typeText('Other, like 11–14', ' 9–12 ');
  await pressButton('Use');
  expect((await submitForm()).ring.division.ageBand).toBe('9–12');
});

test('creates one placeholder per competitor', async () => {
  await openFormAfter(new ScriptedRing());
  await pressButton('More competitors');
  expect((await submitForm()).competitors.at(-1).name).toBe('Competitor 9');
});

test('Keep editing after Back keeps the typed text', async () => {
  await openFormAfter(new ScriptedRing());
  await pressButton('Back');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Ring number or name')).toHaveDisplayValue('7');
});

test('Discard after Back leaves the form', async () => {
  await openFormAfter(new ScriptedRing());
  await pressButton('Back');
  await pressButton('Discard');
  expect(app.navigation.getCurrentRoute().name).toBe('Home');
});

test.each([
  ['Switch', {'Ring 14': 'watcher', 'Ring 7': 'scorer'}],
  ['Watch only', {'Ring 14': 'scorer', 'Ring 7': 'watcher'}],
  ['Upgrade', {'Ring 14': 'scorer'}],
])('at the free scoring limit, %s leaves the roles %j', async (choice, expectedRoles) => {
  await openFormAfter(new ScriptedRing(), TEST_USER);
  await submitForm();
  await pressButton(choice);
  expect(listRoles()).toEqual(expectedRoles);
});
