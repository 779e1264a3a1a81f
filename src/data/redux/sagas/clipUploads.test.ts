import {MEGABYTE} from '@domain';
import {ClipUploadApp} from '../../../../test/clipUploadApp';
import {createProblem} from '../../../../test/fakeHttp';
import {runTimers} from '../../../../test/runningApp';
import {clipUploadCancelled, clipUploadQueued} from '../slices/clipUploads';
import {STALL_TIMEOUT_MS} from './clipUploads';

const FIRST_RETRY_MS = 4000;

let app, device, clipServer;

beforeEach(async () => {
  app = new ClipUploadApp();
  ({device, clipServer} = app);
  await runTimers();
});
afterEach(() => app.stop());

describe('sending', () => {
  test('the compressed file and the thumbnail are sent without a request timeout', async () => {
    const id = await app.attachClip();

    expect(clipServer.uploadRequests).toMatchObject([
      {
        params: {id, athleteId: 'athlete', ringId: 'ring'},
        data: {videoPath: `${id}/compressed.mp4`, thumbnailPath: `${id}/thumbnail.jpg`},
        timeout: 0,
      },
    ]);
  });

  test('the files are deleted once the server confirms the clip', async () => {
    await app.attachClip();

    expect(app.getUploads()).toEqual([]);
    expect(device.files.size).toBe(0);
  });

  test('a draft is not sent', async () => {
    await app.recordDraft();

    expect(clipServer.uploadRequests).toEqual([]);
  });

  test('upload progress reaches the state', async () => {
    const id = await app.attachClip('pending');

    clipServer.uploadRequests[0].onUploadProgress({progress: 0.4});

    expect(app.getState().clipUploads.progress).toEqual({
      id,
      phase: 'uploading',
      fraction: 0.4,
    });
  });

  test('the original is sent when compression fails', async () => {
    device.compressedBytes = null;

    const id = await app.attachClip();

    expect(clipServer.uploadRequests[0].data.videoPath).toBe(`${id}/original.mov`);
  });

  test('a thumbnail over the limit is omitted', async () => {
    device.thumbnailBytes = MEGABYTE + 1;

    await app.attachClip();

    expect(clipServer.uploadRequests[0].data.thumbnailPath).toBeNull();
  });
});

describe('retrying', () => {
  test.each([
    ['a network error', 'network'],
    ['a full server disk', createProblem(507, 'storage_full')],
    ['a captive portal’s page', {body: '<html>Sign in</html>'}],
  ])('the clip is sent again after %s', async (_name, response) => {
    await app.attachClip(response);
    clipServer.uploadBehavior = 'accept';

    await runTimers(FIRST_RETRY_MS);

    expect(clipServer.clips).toHaveLength(1);
  });

  test('a lost response does not cause a second upload', async () => {
    await app.attachClip('responseLost');

    await runTimers(FIRST_RETRY_MS);

    expect(app.getUploads()).toEqual([]);
    expect(clipServer.uploadRequests).toHaveLength(1);
  });

  test('an interrupted upload is sent after a restart', async () => {
    const id = await app.attachClip('pending');
    clipServer.uploadBehavior = 'accept';

    await app.restart();

    expect(clipServer.clips).toMatchObject([{id}]);
  });

  test('an upload without progress is aborted by the stall timeout', async () => {
    await app.attachClip('pending');

    await runTimers(STALL_TIMEOUT_MS);

    expect(clipServer.uploadRequests[0].signal.aborted).toBe(true);
    expect(app.getUploads()).toMatchObject([{status: 'queued', errorCode: 'timeout'}]);
  });

  test('progress restarts the stall timeout', async () => {
    await app.attachClip('pending');
    const [request] = clipServer.uploadRequests;

    await runTimers(STALL_TIMEOUT_MS - 1000);
    request.onUploadProgress({progress: 0.1});
    await runTimers(STALL_TIMEOUT_MS - 1000);

    expect(request.signal.aborted).toBe(false);
  });
});

describe('cancelling', () => {
  test('cancelling aborts the request and keeps the file', async () => {
    const id = await app.attachClip('pending');

    await app.dispatch(clipUploadCancelled(id));

    expect(clipServer.uploadRequests[0].signal.aborted).toBe(true);
    expect(device.files.has(`${id}/original.mov`)).toBe(true);
  });

  test('a cancelled clip can be retried', async () => {
    const id = await app.attachClip('pending');
    await app.dispatch(clipUploadCancelled(id));
    clipServer.uploadBehavior = 'accept';

    await app.dispatch(clipUploadQueued(id));

    expect(clipServer.clips).toMatchObject([{id}]);
  });
});

describe('refusals', () => {
  test('a refusal keeps the file and the reason, and is not retried', async () => {
    const id = await app.attachClip(createProblem(409, 'clip_quota_exceeded'));

    await runTimers(10 * FIRST_RETRY_MS);

    expect(app.getUploads()).toMatchObject([{status: 'refused', errorCode: 'clip_quota_exceeded'}]);
    expect(device.files.has(`${id}/original.mov`)).toBe(true);
    expect(clipServer.uploadRequests).toHaveLength(1);
  });

  test('a refused clip does not block the next', async () => {
    await app.attachClip(createProblem(422, 'video_unsupported'));

    const id = await app.attachClip();

    expect(clipServer.clips).toMatchObject([{id}]);
  });

  test.each([
    ['clip_too_long', {durationSec: 181}],
    ['clip_too_large', {compressedBytes: 200 * MEGABYTE + 1}],
    ['clip_too_large', {compressedBytes: null, originalBytes: 200 * MEGABYTE + 1}],
  ])('%s is refused before sending for %j', async (errorCode, video) => {
    Object.assign(device, video);

    await app.attachClip();

    expect(app.getUploads()).toMatchObject([{status: 'refused', errorCode}]);
    expect(clipServer.uploadRequests).toEqual([]);
  });

  test('a clip at both limits is sent', async () => {
    Object.assign(device, {durationSec: 180.4, compressedBytes: 200 * MEGABYTE});

    await app.attachClip();

    expect(clipServer.clips).toHaveLength(1);
  });

  test('a missing file is refused', async () => {
    await app.attachClip('network');
    device.files.clear();

    await runTimers(FIRST_RETRY_MS);

    expect(app.getUploads()).toMatchObject([{status: 'refused', errorCode: 'clip_file_missing'}]);
  });
});
