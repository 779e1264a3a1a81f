import {fireEvent, screen} from '@testing-library/react-native';
import {selectOwnCommands} from 'data/redux/selectors';
import {pressButtons} from '../../../test/controls';
import {createProblem} from '../../../test/fakeHttp';
import {createFakePhone, TEST_USER} from '../../../test/fakeServices';
import {advanceTime, renderApp} from '../../../test/render';
import {ScriptedRing} from '../../../test/scriptedRing';

const PREMIUM_UNTIL = {
  free: null,
  premium: '2999-01-01T00:00:00.000Z',
  lapsed: '2001-01-01T00:00:00.000Z',
};

async function openAvaSheet(plan, notes = []) {
  const phone = createFakePhone({...TEST_USER, premiumUntil: PREMIUM_UNTIL[plan]});
  const ring = new ScriptedRing({role: 'watcher'}).serve(phone);
  const competitors = [
    {competitorId: ring.ids.Ava, opponentId: null, records: [], earlierNotes: [], notes},
  ];
  phone.server.on(`GET /rings/${ring.id}/opponents`, {body: {competitors}});
  const {store} = await renderApp(phone, {name: 'RingLive', params: {ringId: ring.id}});
  await advanceTime(100);
  await pressButtons(/^Ava, Up now/);
  return {phone, ring, store};
}

async function writeNote(text) {
  await pressButtons('Add a note');
  fireEvent.changeText(screen.getByLabelText('Note'), text);
}

/** A note's id is generated on the phone, so its route is known only after the first attempt. */
async function respondToNoteRequest(phone, response) {
  phone.server.on(
    phone.server.requests.find(({route}) => route.startsWith('PUT /notes/')).route,
    response,
  );
  await advanceTime(1000);
}

test('a free user who adds a note gets the paywall', async () => {
  await openAvaSheet('free');

  await pressButtons('Add a note');

  expect(screen.getByText(/Premium keeps your private notes/)).toBeOnTheScreen();
});

test('a note over 500 characters says by how much', async () => {
  await openAvaSheet('premium');

  await writeNote('a'.repeat(503));

  expect(screen.getByRole('alert')).toHaveTextContent('That’s 3 characters too long.');
});

test('an accepted note stays on screen when the signal then fails', async () => {
  const {phone, ring, store} = await openAvaSheet('premium');
  await writeNote('Strong kicks');
  await pressButtons('Save');
  phone.server.on(`GET /rings/${ring.id}/opponents`, 'network');

  await respondToNoteRequest(phone, ({route}) => ({
    body: {id: route.split('/').at(-1), text: 'Strong kicks'},
  }));

  expect(selectOwnCommands(store.getState())).toEqual([]);
  expect(screen.getByText('Ava: Strong kicks')).toBeOnTheScreen();
});

test('a refused note keeps its text on the Unsent screen', async () => {
  const {phone} = await openAvaSheet('premium');
  await writeNote('Strong kicks');
  await pressButtons('Save');
  await respondToNoteRequest(phone, createProblem(403, 'premium_lapsed'));

  await pressButtons(/^1 change wasn’t saved/);

  expect(screen.getByText('Strong kicks')).toBeOnTheScreen();
});

describe('after a lapse', () => {
  beforeEach(async () => {
    await openAvaSheet('lapsed', [{id: 'note-1', text: 'Strong kicks'}]);
    await pressButtons('Edit note: Strong kicks');
  });

  test('a note cannot be changed', () => {
    expect(screen.queryByLabelText('Save')).toBeNull();
  });

  test('a note can be deleted', () => {
    expect(screen.getByLabelText('Delete note')).toBeEnabled();
  });
});
