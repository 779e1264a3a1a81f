import {open, type FileHandle} from 'node:fs/promises';
import {afterEach, describe, expect, test, vi} from 'vitest';
import {createClip, createClipOwner, readFixture, uploadClip} from '../../../test/clips.ts';
import {useDiskStorage} from '../../../test/clipStorages.ts';
import {useTestServer} from '../../../test/useTestServer.ts';
import {createPaddedVideo} from '../../../test/videos.ts';
import {MAX_THUMBNAIL_BYTES} from '../../domain/index.ts';

const {clipStorage, listKeys} = useDiskStorage();
const server = await useTestServer({overrides: {clipStorage}});

afterEach(() => vi.restoreAllMocks());

describe('accepted videos', () => {
  test.each([
    ['h264.mp4', 'video/mp4'],
    ['hevc.mp4', 'video/mp4'],
    ['h264.mov', 'video/quicktime'],
    ['hevc.mov', 'video/quicktime'],
    ['fragmented.mp4', 'video/mp4'],
  ])('reads the properties of %s from its contents', async (fileName, contentType) => {
    const video = readFixture(fileName);

    const clip = await createClip(await createClipOwner(server), {video});

    expect(clip).toMatchObject({contentType, durationSec: 2});
  });

  test('reports the dimensions of a portrait recording after rotation', async () => {
    const clip = await createClip(await createClipOwner(server), {
      video: readFixture('portrait.mp4'),
    });

    expect(clip).toMatchObject({width: 64, height: 96});
  });

  test('accepts exactly 180 seconds', async () => {
    const clip = await createClip(await createClipOwner(server), {
      video: readFixture('180seconds.mp4'),
    });

    expect(clip.durationSec).toBe(180);
  });

  test('accepts vendor data after the last box', async () => {
    const video = Buffer.concat([
      readFixture('h264.mp4'),
      Buffer.from('vendor trailer of a camera'),
    ]);

    await uploadClip(await createClipOwner(server), {video}).expect(200);
  });
});

describe('refused files', () => {
  const truncate = (fileName: string, byteCount: number) =>
    readFixture(fileName).subarray(0, -byteCount);
  const oversizedIndex = createPaddedVideo(9_000_000);
  oversizedIndex.write('moof', oversizedIndex.lastIndexOf('free'));
  const emptyBoxes = Array(2001).fill(Buffer.from('\0\0\0\x08free'));
  const tooManyBoxes = Buffer.concat([readFixture('h264.mp4'), ...emptyBoxes]);
  const oversizedJpeg = Buffer.concat([readFixture('thumbnail.jpg')], MAX_THUMBNAIL_BYTES + 1);

  test.each([
    ['181 seconds', 'clip_too_long', {video: readFixture('181seconds.mp4')}],
    ['an MP4 without its last byte', 'video_truncated', {video: truncate('h264.mp4', 1)}],
    ['a MOV without its index', 'video_truncated', {video: truncate('hevc.mov', 3000)}],
    ['a truncated fragment', 'video_truncated', {video: truncate('fragmented.mp4', 300)}],
    ['text named .mp4', 'video_unsupported', {video: Buffer.from('Not a video. '.repeat(50))}],
    ['an empty file', 'video_unsupported', {video: Buffer.alloc(0)}],
    ['an image', 'video_unsupported', {video: readFixture('thumbnail.jpg')}],
    ['audio without video', 'video_unsupported', {video: readFixture('audioOnly.mp4')}],
    ['another codec', 'video_unsupported', {video: readFixture('mpeg4.mp4')}],
    ['a 9 MB index', 'video_unsupported', {video: oversizedIndex}],
    ['2,001 boxes', 'video_unsupported', {video: tooManyBoxes}],
    ['an HTML thumbnail', 'thumbnail_invalid', {thumbnail: Buffer.from('<html></html>')}],
    ['an oversized thumbnail', 'thumbnail_invalid', {thumbnail: oversizedJpeg}],
  ])('refuses %s with %s, keeping no file or row', async (_description, code, files) => {
    const owner = await createClipOwner(server);
    const keys = await listKeys();

    const response = await uploadClip(owner, files);

    expect(response.body).toMatchObject({status: 422, code});
    expect(await listKeys()).toEqual(keys);
    expect(await server.knex('clips').where({ownerId: owner.user.id})).toEqual([]);
  });
});

describe('a failure of the temporary directory', () => {
  /** Node does not export the FileHandle class. */
  async function getFileHandlePrototype(): Promise<FileHandle> {
    const file = await open(import.meta.filename);
    await file.close();
    return Object.getPrototypeOf(file);
  }

  test('reports a read error during parsing as a server error', async () => {
    const owner = await createClipOwner(server);
    const prototype = await getFileHandlePrototype();
    const read = prototype.read;
    const error = Object.assign(new Error('EIO'), {code: 'EIO', syscall: 'read'});
    // The box headers that precede parsing are 16 bytes each.
    vi.spyOn(prototype, 'read').mockImplementation(function (this: FileHandle, options) {
      return options.buffer.length > 16 ? Promise.reject(error) : read.call(this, options);
    });

    await uploadClip(owner).expect(500);
  });

  test('reports a full disk during the copy as 507', async () => {
    const owner = await createClipOwner(server);
    const error = Object.assign(new Error('ENOSPC'), {code: 'ENOSPC', syscall: 'write'});
    vi.spyOn(await getFileHandlePrototype(), 'write').mockRejectedValue(error);

    await uploadClip(owner).expect(507);
  });
});
