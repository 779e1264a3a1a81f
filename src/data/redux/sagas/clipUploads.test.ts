import {MEGABYTE} from '@domain';
import {PREMIUM_USER} from '../../../../test/athletes';
import {FakeClipServer} from '../../../../test/clips';
import {createProblem} from '../../../../test/fakeHttp';
import {createFakePhone} from '../../../../test/fakeServices';
import {importRecording} from '../clipImport';
import {signOut} from '../sessionActions';
import {clipUploadCancelled, clipUploadQueued} from '../slices/clipUploads';
import {commandQueued, commandsDiscarded} from '../slices/queue';
import {sessionExpired, signedIn} from '../slices/session';
import {createAppStore} from '../store';
import {COMMAND_DELAY_LIMIT_MS, STALL_TIMEOUT_MS} from './clipUploads';

const TARGET = {athleteId: 'athlete', ringId: 'ring', userId: PREMIUM_USER.id};
const FIRST_RETRY_MS = 4000;
const MARK_COMMAND = {
  id: 'command',
  userId: PREMIUM_USER.id,
  ringId: 'ring',
  action: {type: 'markAthlete', competitorId: 'competitor', athleteId: 'athlete'},
  refusalCode: null,
};

let phone, device, clipServer, app;

const advanceTime = (durationMs = 10) => jest.advanceTimersByTimeAsync(durationMs);
const getUploads = () => app.store.getState().clipUploads.uploads;

async function dispatch(action) {
  const result = await app.store.dispatch(action);
  await advanceTime();
  return result;
}

async function startApp() {
  app = createAppStore(phone.services);
  await advanceTime();
}

async function restartApp() {
  await app.persistor.flush();
  app.stop();
  await startApp();
}

const recordDraft = () => dispatch(importRecording(TARGET, 'file:///tmp/recording.mov'));

async function attachClip(uploadBehavior = 'accept') {
  clipServer.uploadBehavior = uploadBehavior;
  const {id} = await recordDraft();
  await dispatch(clipUploadQueued(id));
  return id;
}

beforeEach(async () => {
  phone = createFakePhone(PREMIUM_USER);
  device = phone.clipDevice;
  clipServer = new FakeClipServer(phone);
  await startApp();
});
afterEach(() => app.stop());

describe('sending', () => {
  test('the compressed file and the thumbnail are sent without a request timeout', async () => {
    const id = await attachClip();

    expect(clipServer.uploadRequests).toMatchObject([
      {
        params: {id, athleteId: 'athlete', ringId: 'ring'},
        data: {videoPath: `${id}/compressed.mp4`, thumbnailPath: `${id}/thumbnail.jpg`},
        timeout: 0,
      },
    ]);
  });

  test('the files are deleted once the server confirms the clip', async () => {
    await attachClip();

    expect(getUploads()).toEqual([]);
    expect(device.files.size).toBe(0);
  });

  test('a draft is not sent', async () => {
    await recordDraft();

    expect(clipServer.uploadRequests).toEqual([]);
  });

  test('upload progress reaches the state', async () => {
    const id = await attachClip('pending');

    clipServer.uploadRequests[0].onUploadProgress({progress: 0.4});

    expect(app.store.getState().clipUploads.progress).toEqual({
      id,
      phase: 'uploading',
      fraction: 0.4,
    });
  });

  test('the original is sent when compression fails', async () => {
    device.compressedBytes = null;

    const id = await attachClip();

    expect(clipServer.uploadRequests[0].data.videoPath).toBe(`${id}/original.mov`);
  });

  test('a thumbnail over the limit is omitted', async () => {
    device.thumbnailBytes = MEGABYTE + 1;

    await attachClip();

    expect(clipServer.uploadRequests[0].data.thumbnailPath).toBeNull();
  });
});

describe('retrying', () => {
  test.each([
    ['a network error', 'network'],
    ['a full server disk', createProblem(507, 'storage_full')],
    ['a captive portal’s page', {body: '<html>Sign in</html>'}],
  ])('the clip is sent again after %s', async (_name, response) => {
    await attachClip(response);
    clipServer.uploadBehavior = 'accept';

    await advanceTime(FIRST_RETRY_MS);

    expect(clipServer.clips).toHaveLength(1);
  });

  test('a lost response does not cause a second upload', async () => {
    await attachClip('responseLost');

    await advanceTime(FIRST_RETRY_MS);

    expect(getUploads()).toEqual([]);
    expect(clipServer.uploadRequests).toHaveLength(1);
  });

  test('an interrupted upload is sent after a restart', async () => {
    const id = await attachClip('pending');
    clipServer.uploadBehavior = 'accept';

    await restartApp();

    expect(clipServer.clips).toMatchObject([{id}]);
  });

  test('an upload without progress is aborted by the stall timeout', async () => {
    await attachClip('pending');

    await advanceTime(STALL_TIMEOUT_MS);

    expect(clipServer.uploadRequests[0].signal.aborted).toBe(true);
    expect(getUploads()).toMatchObject([{status: 'queued', errorCode: 'timeout'}]);
  });

  test('progress restarts the stall timeout', async () => {
    await attachClip('pending');
    const [request] = clipServer.uploadRequests;

    await advanceTime(STALL_TIMEOUT_MS - 1000);
    request.onUploadProgress({progress: 0.1});
    await advanceTime(STALL_TIMEOUT_MS - 1000);

    expect(request.signal.aborted).toBe(false);
  });
});

describe('cancelling', () => {
  test('cancelling aborts the request and keeps the file', async () => {
    const id = await attachClip('pending');

    await dispatch(clipUploadCancelled(id));

    expect(clipServer.uploadRequests[0].signal.aborted).toBe(true);
    expect(device.files.has(`${id}/original.mov`)).toBe(true);
  });

  test('a cancelled clip can be retried', async () => {
    const id = await attachClip('pending');
    await dispatch(clipUploadCancelled(id));
    clipServer.uploadBehavior = 'accept';

    await dispatch(clipUploadQueued(id));

    expect(clipServer.clips).toMatchObject([{id}]);
  });
});

describe('refusals', () => {
  test('a refusal keeps the file and the reason, and is not retried', async () => {
    const id = await attachClip(createProblem(409, 'clip_quota_exceeded'));

    await advanceTime(10 * FIRST_RETRY_MS);

    expect(getUploads()).toMatchObject([{status: 'refused', errorCode: 'clip_quota_exceeded'}]);
    expect(device.files.has(`${id}/original.mov`)).toBe(true);
    expect(clipServer.uploadRequests).toHaveLength(1);
  });

  test('a refused clip does not block the next', async () => {
    await attachClip(createProblem(422, 'video_unsupported'));

    const id = await attachClip();

    expect(clipServer.clips).toMatchObject([{id}]);
  });

  test.each([
    ['clip_too_long', {durationSec: 181}],
    ['clip_too_large', {compressedBytes: 200 * MEGABYTE + 1}],
    ['clip_too_large', {compressedBytes: null, originalBytes: 200 * MEGABYTE + 1}],
  ])('%s is refused before sending for %j', async (errorCode, video) => {
    Object.assign(device, video);

    await attachClip();

    expect(getUploads()).toMatchObject([{status: 'refused', errorCode}]);
    expect(clipServer.uploadRequests).toEqual([]);
  });

  test('a clip at both limits is sent', async () => {
    Object.assign(device, {durationSec: 180.4, compressedBytes: 200 * MEGABYTE});

    await attachClip();

    expect(clipServer.clips).toHaveLength(1);
  });

  test('a missing file is refused', async () => {
    await attachClip('network');
    device.files.clear();

    await advanceTime(FIRST_RETRY_MS);

    expect(getUploads()).toMatchObject([{status: 'refused', errorCode: 'clip_file_missing'}]);
  });
});

describe('ring commands', () => {
  test('an upload starts only after the pending commands', async () => {
    await dispatch(commandQueued(MARK_COMMAND));
    await attachClip();
    expect(clipServer.uploadRequests).toEqual([]);

    await dispatch(commandsDiscarded([MARK_COMMAND.id]));

    expect(clipServer.clips).toHaveLength(1);
  });

  test('a delayed command aborts the upload', async () => {
    await attachClip('pending');

    await dispatch(commandQueued(MARK_COMMAND));
    await advanceTime(COMMAND_DELAY_LIMIT_MS);

    expect(clipServer.uploadRequests).toMatchObject([{signal: {aborted: true}}]);
  });

  test('a command that is answered at once does not abort the upload', async () => {
    phone.server.on('PUT /rings/ring/competitors/competitor/athlete', {status: 204});
    await attachClip('pending');

    await dispatch(commandQueued(MARK_COMMAND));
    await advanceTime(COMMAND_DELAY_LIMIT_MS);

    expect(clipServer.uploadRequests).toMatchObject([{signal: {aborted: false}}]);
  });
});

describe('accounts and files', () => {
  test('a clip outlives an expired session', async () => {
    await attachClip(createProblem(401, 'unauthorized'));
    clipServer.uploadBehavior = 'accept';

    await dispatch(signedIn({token: 'new-token', user: PREMIUM_USER}));

    expect(clipServer.clips).toHaveLength(1);
  });

  test('another account does not send the clip', async () => {
    await attachClip('pending');
    await dispatch(sessionExpired());

    await dispatch(signedIn({token: 'other-token', user: {...PREMIUM_USER, id: 'other'}}));

    expect(clipServer.uploadRequests).toHaveLength(1);
  });

  test('signing out deletes the files', async () => {
    await attachClip('pending');

    await dispatch(signOut());

    expect(device.files.size).toBe(0);
  });

  test('a start deletes orphaned files and keeps a draft’s', async () => {
    const {id} = await recordDraft();
    device.files.set('orphan/original.mp4', 1);

    await restartApp();

    expect([...device.files.keys()]).toEqual([`${id}/original.mov`, `${id}/thumbnail.jpg`]);
  });
});
