import {act, fireEvent, screen} from '@testing-library/react-native';
import {submitRingAction} from 'data/redux/ringCommands';
import {signedIn, userReceived} from 'data/redux/slices/session';
import {chooseOption, pressButton} from '../../../test/controls';
import {createProblem} from '../../../test/fakeHttp';
import {createFakePhone, TEST_USER} from '../../../test/fakeServices';
import {advanceTime, renderApp} from '../../../test/render';
import {serveRingList, TOURNAMENT_NOON} from '../../../test/ringLists';
import {ScriptedRing} from '../../../test/scriptedRing';

const JOIN_LINK = 'ringtally://join/K7M4QX';

let phone;
let ring;

beforeEach(() => {
  jest.setSystemTime(TOURNAMENT_NOON);
  phone = createFakePhone();
  ring = new ScriptedRing({label: 'Ring 6'}).serve(phone);
  phone.server.on('POST /memberships', {body: ring.snapshot});
});

const openJoinRing = () => renderApp(phone, {name: 'JoinRing'});
const listJoinBodies = () => phone.server.listRequests('POST /memberships').map(({body}) => body);

async function submitCode(text) {
  fireEvent.changeText(screen.getByLabelText('Join code'), text);
  await pressButton('Join');
}

async function scanText(text, frameCount = 1) {
  const {onScan} = screen.getByTestId('qr-camera').props;
  act(() => Array.from({length: frameCount}).forEach(() => onScan(text)));
  await advanceTime();
}

test.each([' k7m-4qx ', JOIN_LINK, `Join with code K7M4QX or open ${JOIN_LINK}`])(
  'joins with the text %j',
  async text => {
    const {navigation} = await openJoinRing();
    await submitCode(text);
    expect(listJoinBodies()).toEqual([{joinCode: 'K7M4QX', role: 'watcher'}]);
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'RingLive',
      params: {ringId: ring.id},
    });
  },
);

test('refuses a short code without a request', async () => {
  await openJoinRing();
  await submitCode('K7M');
  expect(screen.getByRole('alert')).toHaveTextContent('A join code has 6 letters and numbers.');
  expect(listJoinBodies()).toEqual([]);
});

test('reports an unknown code', async () => {
  phone.server.on('POST /memberships', createProblem(404, 'ring_not_found'));
  await openJoinRing();
  await submitCode('AAAAAA');
  expect(screen.getByRole('alert')).toHaveTextContent('Ring not found or closed');
});

test('shows only the code field when the camera is denied', async () => {
  phone.services.qrScanner.requestPermission = async () => false;
  await openJoinRing();
  expect(screen.queryByTestId('qr-camera')).toBeNull();
  expect(screen.getByLabelText('Join code')).toBeOnTheScreen();
});

test('regression case 16: a code that is scanned 20 times joins once', async () => {
  await openJoinRing();
  await scanText(JOIN_LINK, 20);
  expect(listJoinBodies()).toHaveLength(1);
});

test('does not send a refused code again while it stays in view', async () => {
  phone.server.on('POST /memberships', createProblem(404, 'ring_not_found'));
  await openJoinRing();
  await scanText(JOIN_LINK);
  await scanText(JOIN_LINK);
  expect(listJoinBodies()).toHaveLength(1);
});

test('says when a QR code is not a join link', async () => {
  await openJoinRing();
  await scanText('https://example.com/menu');
  expect(screen.getByText('That QR code isn’t from RingTally.')).toBeOnTheScreen();
});

describe('a deep link', () => {
  test('that starts the app opens Join ring above Home', async () => {
    phone.services.deepLinks.getInitialUrl = async () => JOIN_LINK;
    const {navigation} = await renderApp(phone);
    expect(screen.getByLabelText('Join code')).toHaveDisplayValue('K7M4QX');
    await pressButton('Back');
    expect(navigation.getCurrentRoute().name).toBe('Home');
  });

  test('waits for sign-in and the display name', async () => {
    phone = createFakePhone(null);
    phone.services.deepLinks.getInitialUrl = async () => JOIN_LINK;
    const {store, navigation} = await renderApp(phone);
    act(
      () => void store.dispatch(signedIn({token: 'token', user: {...TEST_USER, displayName: ''}})),
    );
    await advanceTime();
    act(() => void store.dispatch(userReceived(TEST_USER)));
    await advanceTime();
    expect(navigation.getRootState().routes).toMatchObject([
      {name: 'Tabs'},
      {name: 'JoinRing', params: {code: 'K7M4QX'}},
    ]);
  });
});

describe('at the free scoring limit', () => {
  let scoredRing;
  let app;

  beforeEach(async () => {
    scoredRing = new ScriptedRing();
    serveRingList(phone, scoredRing);
    phone.server.on('POST /memberships', ({body}) =>
      body.role === 'scorer' && !body.switchRing
        ? createProblem(403, 'scoring_limit')
        : {body: ring.snapshot},
    );
    app = await openJoinRing();
    await chooseOption('Scorer');
    await submitCode('K7M4QX');
  });

  function queueScore() {
    const action = {
      type: 'addEntry',
      id: 'entry',
      competitorId: scoredRing.ids.Ava,
      round: 0,
      judgeScores: [9.5, 9.5, 9.5],
    };
    act(() => void app.store.dispatch(submitRingAction(scoredRing.id, action)));
    return action;
  }

  test('Watch only joins as a watcher', async () => {
    await pressButton('Watch only');
    expect(listJoinBodies().at(-1)).toEqual({joinCode: 'K7M4QX', role: 'watcher'});
  });

  test('Upgrade opens the paywall', async () => {
    await pressButton('Upgrade');
    expect(app.navigation.getCurrentRoute()).toMatchObject({
      name: 'Paywall',
      params: {reason: 'scoring'},
    });
  });

  test('Switch waits for the pending scores of the old ring', async () => {
    const action = queueScore();
    await pressButton('Switch');
    expect(listJoinBodies()).toHaveLength(1);
    phone.server.on(`POST /rings/${scoredRing.id}/entries`, () => ({
      body: {events: scoredRing.apply(action)},
    }));
    await advanceTime(10_000);
    expect(listJoinBodies().at(-1)).toEqual({joinCode: 'K7M4QX', role: 'scorer', switchRing: true});
  });

  test('Switch fails when the pending scores cannot be sent', async () => {
    queueScore();
    await pressButton('Switch');
    await advanceTime(16_000);
    expect(screen.getByRole('alert')).toHaveTextContent(/still has scores to send/);
    expect(listJoinBodies()).toHaveLength(1);
  });
});
