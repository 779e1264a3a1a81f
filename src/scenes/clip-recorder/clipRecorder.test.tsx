import {act, screen} from '@testing-library/react-native';
import {sessionExpired} from 'data/redux/slices/session';
import {
  createAthlete,
  createRosterMark,
  LAPSED_USER,
  PREMIUM_USER,
  serveRoster,
} from '../../../test/athletes';
import {FakeClipServer} from '../../../test/clips';
import {pressButtons} from '../../../test/controls';
import {createFakePhone, TEST_USER} from '../../../test/fakeServices';
import {advanceTime, renderApp} from '../../../test/render';
import {ScriptedRing} from '../../../test/scriptedRing';

let phone, device, clipServer;

beforeEach(() => {
  phone = createFakePhone(PREMIUM_USER);
  device = phone.clipDevice;
  clipServer = new FakeClipServer(phone);
});

const openRecorder = () =>
  renderApp(phone, {name: 'ClipRecorder', params: {athleteId: 'athlete', ringId: 'ring'}});

async function recordClip() {
  const app = await openRecorder();
  await pressButtons('Start recording', 'Stop recording');
  return app;
}

test.each([
  ['premium', PREMIUM_USER, {name: 'ClipRecorder'}],
  ['free', TEST_USER, {name: 'Paywall', params: {reason: 'clips'}}],
  ['lapsed', LAPSED_USER, {name: 'Paywall', params: {reason: 'clips'}}],
])(
  'the live ring leads a %s user to the recorder or the paywall',
  async (_plan, user, expectedRoute) => {
    phone = createFakePhone(user);
    const ring = new ScriptedRing({role: 'watcher'}).serve(phone);
    serveRoster(phone, [createAthlete({marks: [createRosterMark(ring, 'Maya')]})]);
    const {navigation} = await renderApp(phone, {name: 'RingLive', params: {ringId: ring.id}});
    await advanceTime(100);

    await pressButtons(/^Maya, Waiting/, 'Record a clip');

    expect(navigation.getCurrentRoute()).toMatchObject(expectedRoute);
  },
);

test('granting both permissions shows the viewfinder, with audio', async () => {
  Object.assign(device.permissions, {camera: 'undetermined', microphone: 'undetermined'});
  await openRecorder();

  await pressButtons('Use the camera');

  expect(device.viewfinderProps.hasAudio).toBe(true);
});

test.each(['camera', 'microphone'])('a denied %s is explained', async name => {
  device.permissions[name] = 'denied';

  await openRecorder();

  expect(screen.getByText(`The ${name} is off`)).toBeOnTheScreen();
});

test.each(['camera', 'microphone'])('a denied %s leads to Settings', async name => {
  device.permissions[name] = 'denied';
  await openRecorder();

  await pressButtons('Open Settings');

  expect(phone.services.openSettings).toHaveBeenCalled();
});

test('a denied microphone still allows a recording without audio', async () => {
  device.permissions.microphone = 'denied';
  await openRecorder();

  await pressButtons('Record without sound');

  expect(device.viewfinderProps.hasAudio).toBe(false);
});

test('a camera error is shown', async () => {
  await openRecorder();

  act(() => device.viewfinderProps.onError());

  expect(screen.getByText('The camera didn’t start')).toBeOnTheScreen();
});

test('the timer shows the elapsed time', async () => {
  await openRecorder();
  await pressButtons('Start recording');

  await advanceTime(65_500);

  expect(screen.getByText('1:05 / 3:00')).toBeOnTheScreen();
});

test('a recording stops at 3 minutes', async () => {
  await openRecorder();
  await pressButtons('Start recording');

  await advanceTime(180_000);

  expect(screen.getByText('Review clip')).toBeOnTheScreen();
});

test('a recording is saved to the photo library', async () => {
  await recordClip();

  expect(device.savedVideoUris).toHaveLength(1);
});

test('a denied photo library shows a notice', async () => {
  device.photoLibraryStatus = 'denied';

  await recordClip();

  expect(screen.getByText('Not saved to your photos')).toBeOnTheScreen();
});

test('a denied photo library does not prevent the upload', async () => {
  device.photoLibraryStatus = 'denied';
  await recordClip();

  await pressButtons('Attach clip');

  expect(clipServer.clips).toMatchObject([{athleteId: 'athlete', ringId: 'ring'}]);
});

test('a recording that cannot be stored goes to the photo library', async () => {
  jest.spyOn(phone.services.clipFiles, 'importFile').mockRejectedValue(new Error('ENOSPC'));

  await recordClip();

  expect(screen.getByText(/^The recording is in your photo library/)).toBeOnTheScreen();
});

test('Back during a recording asks first', async () => {
  await openRecorder();

  await pressButtons('Start recording', 'Back');

  expect(screen.getByText('Stop recording?')).toBeOnTheScreen();
});

test('an interrupted recording is reviewed', async () => {
  await openRecorder();
  await pressButtons('Start recording');

  device.endRecording({isInterrupted: true});
  await advanceTime();

  expect(screen.getByText('Review clip')).toBeOnTheScreen();
});

test('a recording is kept when the session expires during it', async () => {
  const {store} = await openRecorder();
  await pressButtons('Start recording');

  act(() => void store.dispatch(sessionExpired()));
  await advanceTime();

  expect(store.getState().clipUploads.uploads).toMatchObject([{userId: PREMIUM_USER.id}]);
});

test('a picked video over 3 minutes is refused with the reason', async () => {
  device.durationSec = 181;
  await openRecorder();

  await pressButtons('Choose from library');

  expect(screen.getByText(/^This video is over 3 minutes/)).toBeOnTheScreen();
});

test('Back during review asks, and can keep the draft', async () => {
  await recordClip();

  await pressButtons('Back', 'Keep for later');

  expect(screen.getByText('1 clip isn’t uploaded yet')).toBeOnTheScreen();
});

test('a confirmed discard deletes the files', async () => {
  await recordClip();

  await pressButtons('Discard', 'Discard clip');

  expect(device.files.size).toBe(0);
});

test('a draft can be attached after a restart', async () => {
  const app = await recordClip();
  screen.unmount();
  app.stop();
  await renderApp(phone);

  await pressButtons(/^1 clip isn’t uploaded yet/, /Not attached yet$/, 'Attach clip');

  expect(clipServer.clips).toHaveLength(1);
});

test('signing out with an unsent clip asks first', async () => {
  const {navigation} = await recordClip();
  await pressButtons('Back', 'Keep for later');
  act(() => navigation.navigate('Tabs', {screen: 'Settings'}));
  await advanceTime();

  await pressButtons('Sign out');

  expect(screen.getByText(/^Signing out removes the clips/)).toBeOnTheScreen();
});
