import {act, screen} from '@testing-library/react-native';
import {userDataChanged} from 'data/redux/slices/connection';
import {openClips, PLAY_LABEL} from '../../../test/clipList';
import {pressButtons} from '../../../test/controls';
import {createProblem} from '../../../test/fakeHttp';
import {TEST_USER} from '../../../test/fakeServices';
import {advanceTime} from '../../../test/render';

async function pickAndAttachVideo() {
  await pressButtons('Add clip', /^Traditional Forms/, 'Choose from library', 'Attach clip');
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
