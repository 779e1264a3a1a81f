import {act} from '@testing-library/react-native';
import {submitReceipts} from 'data/redux/receipts';
import {createRing} from 'data/redux/ringCommands';
import {snapshotReceived} from 'data/redux/slices/rings';
import {pressButtons} from '../../../test/controls';
import {createProblem} from '../../../test/fakeHttp';
import {createFakePhone, TEST_USER} from '../../../test/fakeServices';
import {advanceTime, renderApp} from '../../../test/render';
import {ScriptedRing} from '../../../test/scriptedRing';

const NOTIFICATION_ID = '00000000-0000-4000-8000-0000000000aa';
const RECEIPT = 'fake.yearly.1';
const CACHE_WRITE_DURATION_MS = 2000;
const USER_VALUES = [
  TEST_USER.id,
  TEST_USER.email,
  TEST_USER.displayName,
  'Confirmed Competitor',
  'Queued Competitor',
  'Practice Competitor',
  RECEIPT,
  NOTIFICATION_ID,
];

function listStoredUserValues(phone) {
  const storedText = [...phone.storedItems.values()].join();
  return USER_VALUES.filter(value => storedText.includes(value));
}

async function openSettingsWithData(deletionResponse) {
  const phone = createFakePhone();
  phone.server.on('GET /users/me', {body: TEST_USER});
  phone.server.on('DELETE /users/me', deletionResponse);
  const {store} = await renderApp(phone, {name: 'Tabs', params: {screen: 'Settings'}});
  await act(async () => {
    store.dispatch(snapshotReceived(new ScriptedRing({names: ['Confirmed Competitor']}).snapshot));
    store.dispatch(createRing(new ScriptedRing({names: ['Queued Competitor']}).draft));
    store.dispatch(
      createRing(new ScriptedRing({names: ['Practice Competitor'], isPractice: true}).draft),
    );
    await store.dispatch(submitReceipts(TEST_USER.id, [{store: 'app_store', receipt: RECEIPT}]));
    await phone.pushGateway.trigger('athlete_placed', {id: NOTIFICATION_ID});
  });
  await advanceTime(CACHE_WRITE_DURATION_MS);
  return phone;
}

async function pressButtonsAndPersist(names) {
  await pressButtons(...names);
  await advanceTime(CACHE_WRITE_DURATION_MS);
}

test('storage keeps the data while a sign-out with unsent changes waits for confirmation', async () => {
  const phone = await openSettingsWithData('network');

  await pressButtonsAndPersist(['Sign out']);

  expect(listStoredUserValues(phone)).toEqual(USER_VALUES);
});

describe.each([
  ['sign-out', ['Sign out', 'Sign out and discard'], 'network'],
  ['deletion', ['Delete account', 'Delete my account'], {status: 204}],
  [
    'a repeated deletion',
    ['Delete account', 'Delete my account'],
    createProblem(401, 'unauthorized'),
  ],
])('after %s', (_name, buttonNames, deletionResponse) => {
  let phone;
  beforeEach(async () => {
    phone = await openSettingsWithData(deletionResponse);
    await pressButtonsAndPersist(buttonNames);
  });

  test('storage holds nothing of the user', () => {
    expect(listStoredUserValues(phone)).toEqual([]);
  });

  test('the keychain is empty', async () => {
    expect(await phone.services.tokenStorage.load()).toBeNull();
  });

  test('the socket is closed', () => {
    expect(phone.socketServer.isConnected).toBe(false);
  });

  test('no notification is displayed', () => {
    expect(phone.notificationCenter.displayed).toEqual([]);
  });
});
