import {act, screen} from '@testing-library/react-native';
import {userDataChanged} from 'data/redux/slices/connection';
import {
  createAthlete,
  createHistory,
  createResult,
  PREMIUM_USER,
  serveRoster,
} from '../../../test/athletes';
import {createClip, FakeClipServer} from '../../../test/clips';
import {chooseOption, pressButtons} from '../../../test/controls';
import {createProblem} from '../../../test/fakeHttp';
import {createFakePhone, TEST_USER} from '../../../test/fakeServices';
import {advanceTime, renderApp} from '../../../test/render';

const result = createResult();
const PLAY_LABEL = /^Play Traditional Forms/;

async function openClips({user = PREMIUM_USER, isOwner = true, clipCount = 1} = {}) {
  const phone = createFakePhone(user);
  const athlete = createAthlete({isOwner});
  const clipServer = new FakeClipServer(phone);
  const {clips} = clipServer;
  for (let index = 0; index < clipCount; index += 1) {
    clips.push(createClip({athleteId: athlete.id, ringId: result.ringId}));
  }
  serveRoster(phone, [athlete]);
  phone.server.on(`GET /athletes/${athlete.id}/history`, {body: createHistory([result])});
  phone.server.on(`GET /athletes/${athlete.id}/clips`, () => ({body: {clips: [...clips]}}));
  phone.server.on('GET /users/me/clip-usage', {
    body: {usedBytes: 1.5 * 1024 ** 3, quotaBytes: 10 * 1024 ** 3},
  });
  const app = await renderApp(phone, {name: 'Athlete', params: {athleteId: athlete.id}});
  await chooseOption('Clips');
  await advanceTime(100);
  const reissueUrl = videoUrl => (clips[0] = {...clips[0], videoUrl});
  return {...app, phone, device: phone.clipDevice, clipServer, reissueUrl};
}

async function pickAndAttachVideo() {
  await pressButtons('Add clip', /^Traditional Forms/, 'Choose from library', 'Attach clip');
  await advanceTime(100);
}

async function failPlayback(device) {
  act(() => device.playerProps.onError());
  await advanceTime(100);
}

test('the owner sees the storage used', async () => {
  await openClips();

  expect(screen.getByText('1.5 GB of 10 GB used')).toBeOnTheScreen();
});

test('a free owner’s Add clip opens the paywall', async () => {
  const {navigation} = await openClips({user: TEST_USER, clipCount: 0});

  await pressButtons('Add clip');

  expect(navigation.getCurrentRoute()).toMatchObject({name: 'Paywall', params: {reason: 'clips'}});
});

test('an attached clip appears in the list', async () => {
  await openClips({clipCount: 0});

  await pickAndAttachVideo();

  expect(screen.getByLabelText(PLAY_LABEL)).toBeOnTheScreen();
});

test('a pending upload can be cancelled from the list', async () => {
  const {clipServer} = await openClips();
  clipServer.uploadBehavior = 'pending';
  await pickAndAttachVideo();

  await pressButtons('Cancel upload');

  expect(screen.getByText('Upload cancelled')).toBeOnTheScreen();
});

test('a cancelled upload that arrived anyway is no longer pending', async () => {
  const {clipServer, store} = await openClips({clipCount: 0});
  clipServer.uploadBehavior = 'responseLost';
  await pickAndAttachVideo();
  await pressButtons('Cancel upload');

  act(() => void store.dispatch(userDataChanged('clips')));
  await advanceTime(100);

  expect(store.getState().clipUploads.uploads).toEqual([]);
});

test.each([
  [409, 'clip_quota_exceeded', /^Your clip storage is full/],
  [403, 'premium_lapsed', /^Premium has ended. Renew it/],
])('a refusal with %i %s shows its reason', async (status, code, expectedText) => {
  const {clipServer} = await openClips();
  clipServer.uploadBehavior = createProblem(status, code);

  await pickAndAttachVideo();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('playback uses a new URL, not the cached one', async () => {
  const {device, reissueUrl} = await openClips();
  reissueUrl('/second');

  await pressButtons(PLAY_LABEL);
  await advanceTime(100);

  expect(device.playerProps.uri).toBe('/second');
});

test('playback resumes at its position after the URL expires', async () => {
  const {device, reissueUrl} = await openClips();
  await pressButtons(PLAY_LABEL);
  await advanceTime(100);
  device.playerProps.onProgress(42);
  reissueUrl('/second');

  await failPlayback(device);

  expect(device.playerProps).toMatchObject({uri: '/second', startPositionSec: 42});
});

test('a second failure with the same URL shows an error', async () => {
  const {device} = await openClips();
  await pressButtons(PLAY_LABEL);
  await advanceTime(100);

  await failPlayback(device);
  await failPlayback(device);

  expect(screen.getByText('This clip couldn’t be played.')).toBeOnTheScreen();
});

test('a linked person cannot delete a clip', async () => {
  await openClips({isOwner: false});

  await pressButtons(PLAY_LABEL);

  expect(screen.queryByLabelText('Delete clip')).toBeNull();
});

test('a confirmed deletion removes the clip', async () => {
  const {phone, clipServer} = await openClips();
  phone.server.on(`DELETE /clips/${clipServer.clips[0].id}`, () => {
    clipServer.clips.pop();
    return {status: 204};
  });

  await pressButtons(PLAY_LABEL, 'Delete clip', 'Delete for good');
  await advanceTime(100);

  expect(screen.getByText('No clips yet')).toBeOnTheScreen();
});

test('a failed deletion is shown', async () => {
  await openClips();

  await pressButtons(PLAY_LABEL, 'Delete clip', 'Delete for good');
  await advanceTime(100);

  expect(screen.getByText(/^Can’t reach RingTally/)).toBeOnTheScreen();
});
