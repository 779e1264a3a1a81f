import {createAthlete, recordPlacement} from '../../backend/test/athletes.ts';
import {test} from './support/fixtures.ts';
import {openAthlete} from './support/season.ts';

const LONG_NAME = 'Maximiliana Featherstonehaugh Okonkwo-Li';
const UPLOAD_URL = /\/api\/clips\?/;

function setPermission(phone, name, status) {
  return phone.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [`permission:${name}`, status],
  );
}

const openRecorder = phone => phone.pressButtons('Add clip', /^Traditional Forms/);

test('clips', async ({server, openPhone, isSmallPhone}) => {
  test.slow();
  const name = isSmallPhone ? LONG_NAME : 'Ava Lindqvist';
  const owner = await server.createUser({plan: 'premium'});
  await recordPlacement(owner, await createAthlete(owner, {name}), 1);
  const phone = await openPhone(owner);
  await openAthlete(phone, name);
  await phone.chooseOption('Results');
  await phone.pressButtons(/^Traditional Forms/);
  await phone.getButton(/Attach clip$/).scrollIntoViewIfNeeded();
  await phone.captureScreenshot('clips-podium');
  await phone.pressButtons('Back');
  await phone.chooseOption('Clips');
  await phone.getByText('No clips yet').waitFor();
  await phone.captureScreenshot('clips-empty');

  await phone.pressButtons('Add clip');
  await phone.captureScreenshot('clips-results');
  await phone.pressButtons(/^Traditional Forms/);
  await phone.captureScreenshot('clips-permission');
  await phone.pressButtons('Back');
  await setPermission(phone, 'camera', 'denied');
  await openRecorder(phone);
  await phone.captureScreenshot('clips-camera-denied');
  await phone.pressButtons('Back');
  await setPermission(phone, 'camera', 'granted');
  await setPermission(phone, 'microphone', 'denied');
  await openRecorder(phone);
  await phone.captureScreenshot('clips-microphone-denied');
  await phone.pressButtons('Back');

  await setPermission(phone, 'microphone', 'granted');
  await openRecorder(phone);
  await phone.captureScreenshot('clips-recorder');
  await phone.pressButtons('Start recording');
  await phone.captureScreenshot('clips-recording');
  await phone.pressButtons('Back');
  await phone.captureScreenshot('clips-recording-leave');
  await phone.pressButtons('Stop and review');
  await phone.getByText('Saved to your photo library').waitFor();
  await phone.captureScreenshot('clips-review');
  await phone.pressButtons('Attach clip');
  await phone.getButton(/^Play /).waitFor();

  await setPermission(phone, 'photos', 'denied');
  await openRecorder(phone);
  await phone.pressButtons('Start recording', 'Stop recording');
  await phone.getByText('Not saved to your photos').waitFor();
  await phone.captureScreenshot('clips-review-photos-denied');
  await phone.pressButtons('Discard');
  await phone.captureScreenshot('clips-review-discard');
  await phone.pressButtons('Cancel', 'Back');
  await phone.captureScreenshot('clips-review-leave');
  await phone.pressButtons('Keep for later', /Not attached yet$/);
  await phone.route(UPLOAD_URL, () => undefined);
  await phone.pressButtons('Attach clip');
  await phone.getByText(/^Uploading/).scrollIntoViewIfNeeded();
  await phone.getByText(/^Clip attached/).waitFor({state: 'hidden'});
  await phone.captureScreenshot('clips-uploading');

  await phone.route(UPLOAD_URL, route =>
    route.fulfill({status: 409, json: {code: 'clip_quota_exceeded'}}),
  );
  await phone.pressButtons('Cancel upload', 'Retry upload');
  await phone.getByText(/^Your clip storage is full/).waitFor();
  await phone.reload();
  await phone.getButton(/^1 clip isn’t uploaded yet/).waitFor();
  await phone.captureScreenshot('clips-home');
  await phone.pressButtons(/^1 clip isn’t uploaded yet/);
  await phone.captureScreenshot('clips-refused');

  await phone.unrouteAll({behavior: 'ignoreErrors'});
  await phone.pressButtons('Retry upload');
  await phone.getByText('Everything is uploaded').waitFor();
  await phone.captureScreenshot('clips-uploaded');
  await phone.pressButtons('Back');
  await openAthlete(phone, name);
  await phone.chooseOption('Clips');
  await phone
    .getButton(/^Play /)
    .nth(1)
    .waitFor();
  await phone.captureScreenshot('clips-list');
  await phone
    .getButton(/^Play /)
    .first()
    .click();
  await phone.locator('video').waitFor();
  await phone.captureScreenshot('clips-player');
  await phone.setAirplaneMode(true);
  await phone.pressButtons(/^Play /);
  await phone.getButton('Retry').waitFor();
  await phone.captureScreenshot('clips-player-offline');
  await phone.pressButtons('Delete clip');
  await phone.captureScreenshot('clips-delete');
});
