import {describe, expect, test} from 'vitest';
import {
  createClip,
  createClipOwner,
  finishUpload,
  readFixture,
  readProblem,
  startUpload,
  uploadClip,
} from '../../../test/clips.ts';
import {useDiskStorage} from '../../../test/clipStorages.ts';
import {useTestServer} from '../../../test/useTestServer.ts';
import {createPaddedVideo} from '../../../test/videos.ts';
import {CLIP_QUOTA_BYTES, MAX_CLIP_BYTES} from '../../domain/index.ts';

const {clipStorage, listKeys} = useDiskStorage();
const server = await useTestServer({overrides: {clipStorage}});
const {sizeBytes: storedVideoBytes} = await createClip(await createClipOwner(server));

describe('size limit', () => {
  test('accepts exactly 200 MB', async () => {
    const owner = await createClipOwner(server);

    await uploadClip(owner, {video: createPaddedVideo(MAX_CLIP_BYTES)}).expect(200);
  });

  test('refuses one byte more in a body of undeclared length, keeping no file', async () => {
    const keys = await listKeys();
    const upload = startUpload(server.url, await createClipOwner(server));

    upload.write(createPaddedVideo(MAX_CLIP_BYTES + 1));
    finishUpload(upload);

    expect(await readProblem(upload)).toMatchObject({status: 413, code: 'clip_too_large'});
    expect(await listKeys()).toEqual(keys);
  });

  test('refuses an oversized Content-Length without waiting for the body', async () => {
    const owner = await createClipOwner(server);
    const upload = startUpload(server.url, owner, {contentLength: 2 * MAX_CLIP_BYTES});

    expect(await readProblem(upload)).toMatchObject({status: 413, code: 'clip_too_large'});
    upload.destroy();
  });
});

describe('quota', () => {
  async function createOwnerWithFreeBytes(freeBytes: number) {
    const owner = await createClipOwner(server);
    const clips = await Promise.all(Array.from({length: 8}, () => createClip(owner)));
    const sizeBytes = CLIP_QUOTA_BYTES / clips.length;
    await server.knex('clips').where({ownerId: owner.user.id}).update({sizeBytes});
    await server.knex('clips').where({id: clips[0].id}).decrement('sizeBytes', freeBytes);
    return owner;
  }

  test('counts videos and thumbnails', async () => {
    const owner = await createClipOwner(server);
    const thumbnail = readFixture('thumbnail.jpg');
    await createClip(owner, {thumbnail});

    await owner.user
      .get('/users/me/clip-usage')
      .expect({usedBytes: storedVideoBytes + thumbnail.length, quotaBytes: CLIP_QUOTA_BYTES});
  });

  test('refuses a clip that is one byte over, keeping no file', async () => {
    const owner = await createOwnerWithFreeBytes(storedVideoBytes - 1);
    const keys = await listKeys();

    const response = await uploadClip(owner);

    expect(response.body.code).toBe('clip_quota_exceeded');
    expect(await listKeys()).toEqual(keys);
  });

  test('refuses a Content-Length over the quota without waiting for the body', async () => {
    const owner = await createOwnerWithFreeBytes(1000);
    const upload = startUpload(server.url, owner, {contentLength: MAX_CLIP_BYTES});

    expect(await readProblem(upload)).toMatchObject({code: 'clip_quota_exceeded'});
    upload.destroy();
  });

  test('accepts one of several simultaneous clips when only one fits', async () => {
    const owner = await createOwnerWithFreeBytes(storedVideoBytes);

    const responses = await Promise.all(Array.from({length: 4}, () => uploadClip(owner)));

    expect(responses.map(({status}) => status).sort()).toEqual([200, 409, 409, 409]);
  });
});
