import {createAthlete, linkUser, recordPlacement} from '../../backend/test/athletes.ts';
import {createClip, prepareClipOwner} from '../../backend/test/clips.ts';
import {expect, test} from './support/fixtures.ts';
import {openAthlete} from './support/season.ts';

const PLAY_LABEL = /^Play Traditional Forms/;

async function openClips(phone) {
  await openAthlete(phone, 'Ava Lindqvist');
  await phone.chooseOption('Clips');
}

function readVideoProperty(phone, name) {
  return phone.locator('video').evaluate((video, key) => video[key], name);
}

async function pickVideoAsOwner({server, openPhone}) {
  const owner = await server.createUser({plan: 'premium'});
  await recordPlacement(owner, await createAthlete(owner), 2);
  const phone = await openPhone(owner);
  await openClips(phone);
  await phone.pressButtons('Add clip', /^Traditional Forms/, 'Choose from library');
  return phone;
}

async function playClipAsLinkedParent({server, openPhone}) {
  const owner = await prepareClipOwner(await server.createUser({plan: 'premium'}));
  const parent = await server.createUser();
  const linkId = await linkUser(owner.user, owner.athleteId, parent);
  await createClip(owner);
  const phone = await openPhone(parent);
  await openClips(phone);
  await phone.pressButtons(/^Play /);
  const videoUrl = await readVideoProperty(phone, 'src');
  const removeLink = () => owner.user.delete(`/links/${linkId}`).expect(204);
  return {phone, videoUrl, removeLink};
}

test('a clip attached on the Podium streams to a linked parent', async ({server, openPhone}) => {
  const owner = await server.createUser({plan: 'premium'});
  const parent = await server.createUser();
  const athleteId = await createAthlete(owner);
  await recordPlacement(owner, athleteId, 2);
  await linkUser(owner, athleteId, parent);
  const ownerPhone = await openPhone(owner);
  const parentPhone = await openPhone(parent);
  await openClips(parentPhone);

  await openAthlete(ownerPhone, 'Ava Lindqvist');
  await ownerPhone.chooseOption('Results');
  await ownerPhone.pressButtons(/^Traditional Forms/, /Attach clip$/, 'Use the camera');
  await ownerPhone.pressButtons('Start recording', 'Stop recording', 'Attach clip');
  const videoResponse = parentPhone.waitForResponse(/\/video\?/);
  await parentPhone.pressButtons(PLAY_LABEL);

  expect((await videoResponse).status()).toBe(206);
  await expect.poll(() => readVideoProperty(parentPhone, 'currentTime')).toBeGreaterThan(0);
});

test('the player can seek', async ({server, openPhone}) => {
  const phone = await pickVideoAsOwner({server, openPhone});
  await phone.pressButtons('Attach clip', PLAY_LABEL);
  await expect.poll(() => readVideoProperty(phone, 'currentTime')).toBeGreaterThan(0);

  const positionSec = await phone.locator('video').evaluate(async video => {
    video.pause();
    video.currentTime = 3;
    await new Promise(resolve => video.addEventListener('seeked', resolve));
    return video.currentTime;
  });

  expect(positionSec).toBe(3);
});

test('a clip attached offline uploads after a restart', async ({server, openPhone}) => {
  const phone = await pickVideoAsOwner({server, openPhone});
  await phone.setAirplaneMode(true);
  await phone.pressButtons('Attach clip');
  await expect(phone.getByText(/waiting for a signal/)).toBeVisible();

  await phone.reload();
  await phone.setAirplaneMode(false);
  await openClips(phone);

  await expect(phone.getButton(PLAY_LABEL)).toHaveCount(1);
});

test('removing a link ends playback', async ({server, openPhone}) => {
  const {phone, removeLink} = await playClipAsLinkedParent({server, openPhone});

  await removeLink();

  await expect(phone.getByText(/^This clip was deleted, or is no longer shared/)).toBeVisible();
  await expect(phone.locator('video')).toHaveCount(0);
});

test('removing a link revokes the signed URL', async ({server, openPhone}) => {
  const {phone, videoUrl, removeLink} = await playClipAsLinkedParent({server, openPhone});

  await removeLink();

  expect((await phone.request.get(videoUrl)).status()).toBe(404);
});

test('an unrelated user is refused the clip and the list', async ({server}) => {
  const owner = await prepareClipOwner(await server.createUser({plan: 'premium'}));
  const clip = await createClip(owner);
  const unrelatedUser = await server.createUser({plan: 'premium'});

  await unrelatedUser.get(`/clips/${clip.id}`).expect(404);
  await unrelatedUser.get(`/athletes/${owner.athleteId}/clips`).expect(404);
});
