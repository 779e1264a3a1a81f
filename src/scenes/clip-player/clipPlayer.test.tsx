import {act, screen} from '@testing-library/react-native';
import {openClips, PLAY_LABEL} from '../../../test/clipList';
import {pressButtons} from '../../../test/controls';
import {advanceTime} from '../../../test/render';

function reissueUrl({clips}, videoUrl) {
  clips[0] = {...clips[0], videoUrl};
}

async function playClip() {
  await pressButtons(PLAY_LABEL);
  await advanceTime(100);
}

async function failPlayback(device) {
  act(() => device.playerProps.onError());
  await advanceTime(100);
}

test('playback uses a new URL, not the cached one', async () => {
  const {device, clipServer} = await openClips();
  reissueUrl(clipServer, '/second');

  await playClip();

  expect(device.playerProps.uri).toBe('/second');
});

test('playback resumes at its position after the URL expires', async () => {
  const {device, clipServer} = await openClips();
  await playClip();
  device.playerProps.onProgress(42);
  reissueUrl(clipServer, '/second');

  await failPlayback(device);

  expect(device.playerProps).toMatchObject({uri: '/second', startPositionSec: 42});
});

test('a second failure with the same URL shows an error', async () => {
  const {device} = await openClips();
  await playClip();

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
