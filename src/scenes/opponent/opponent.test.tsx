import {fireEvent, screen} from '@testing-library/react-native';
import {LAPSED_USER, PREMIUM_USER} from '../../../test/athletes';
import {pressButtons} from '../../../test/controls';
import {createFakePhone} from '../../../test/fakeServices';
import {renderApp} from '../../../test/render';

const OPPONENT = {id: 'hana', name: 'Hana Kim', rank: '1st Degree', lastSeen: '2026-10-03'};

async function openOpponentMenu(user = PREMIUM_USER) {
  const phone = createFakePhone(user);
  phone.server.on('GET /opponents/hana', {
    body: {opponent: OPPONENT, records: [], results: [], notes: []},
  });
  const app = await renderApp(phone, {name: 'Opponent', params: {opponentId: OPPONENT.id}});
  await pressButtons('Opponent options');
  return {phone, ...app};
}

async function renameOpponent(name) {
  await pressButtons('Rename');
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressButtons('Save');
}

test('a new name is sent normalized', async () => {
  const {phone} = await openOpponentMenu();

  await renameOpponent(' Hanna   Kim ');

  expect(phone.server.listRequests('PATCH /opponents/hana')[0].body).toEqual({name: 'Hanna Kim'});
});

test('a name that could not be saved stays in its field', async () => {
  await openOpponentMenu();

  await renameOpponent('Hanna Kim');

  expect(screen.getByRole('alert')).toHaveTextContent(/Can’t reach RingTally/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hanna Kim');
});

test('deleting the opponent closes their screen', async () => {
  const {phone, navigation} = await openOpponentMenu();
  phone.server.on('DELETE /opponents/hana', {status: 204});

  await pressButtons('Delete opponent', 'Delete opponent');

  expect(navigation.getCurrentRoute().name).toBe('Home');
});

test('after a lapse, the menu offers only deletion', async () => {
  await openOpponentMenu(LAPSED_USER);

  expect(screen.getByRole('button', {name: 'Delete opponent'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /Rename|Merge/})).toBeNull();
});
