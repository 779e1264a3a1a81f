import {act, screen} from '@testing-library/react-native';
import {createRing} from 'data/redux/ringCommands';
import {pressButton} from '../../../test/controls';
import {createProblem} from '../../../test/fakeHttp';
import {createFakePhone} from '../../../test/fakeServices';
import {advanceTime, renderApp} from '../../../test/render';
import {ScriptedRing} from '../../../test/scriptedRing';

async function openInvite(snapshot = new ScriptedRing().snapshot) {
  const phone = createFakePhone();
  const ringId = snapshot.ring.id;
  phone.socketServer.getResponses = ({type}) =>
    type === 'ring.join' ? [{type: 'ring.snapshot', ringId, snapshot}] : [];
  const app = await renderApp(phone, {name: 'Invite', params: {ringId}});
  await advanceTime();
  return {...app, ...phone.services};
}

test('copies the code', async () => {
  const {textSharing} = await openInvite();
  await pressButton('Copy');
  expect(textSharing.copyText).toHaveBeenCalledWith('K7M4QX');
});

test('shares the code and the link', async () => {
  const {textSharing} = await openInvite();
  await pressButton('Share');
  expect(textSharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining('code K7M4QX or open ringtally://join/K7M4QX'),
  );
});

test('is replaced by the ring', async () => {
  const {navigation} = await openInvite();
  await pressButton('Go to ring');
  expect(navigation.getRootState().routes.map(({name}) => name)).toEqual(['Tabs', 'RingLive']);
});

test.each([
  [{joinCode: null}, 'Ask a scorer for the code'],
  [{status: 'closed'}, 'This ring has closed'],
])('a ring with %j has no code to share', async (fields, expectedTitle) => {
  const {snapshot} = new ScriptedRing();
  await openInvite({...snapshot, ring: {...snapshot.ring, ...fields}});
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Share'})).toBeNull();
});

test('leads to Unsent when the server refuses to create the ring', async () => {
  const phone = createFakePhone();
  phone.server.on('POST /rings', createProblem(403, 'not_tournament_member'));
  const {ring, competitors} = new ScriptedRing().state;
  const {store, navigation} = await renderApp(phone);
  act(() => {
    store.dispatch(createRing({...ring, competitors}));
    navigation.navigate('Invite', {ringId: ring.id});
  });
  await advanceTime();
  await pressButton('Review');
  expect(navigation.getCurrentRoute().name).toBe('Unsent');
});
