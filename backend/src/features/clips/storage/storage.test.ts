import {randomBytes, randomUUID} from 'node:crypto';
import {PassThrough, Readable} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import {describe, expect, test} from 'vitest';
import {createClip, createClipOwner, startUpload} from '../../../../test/clips.ts';
import {useDiskStorage, useS3Storage, type TestStorage} from '../../../../test/clipStorages.ts';
import {isS3ServerInstalled, S3_SERVER_MISSING_MESSAGE} from '../../../../test/s3Server.ts';
import {useTestServer} from '../../../../test/useTestServer.ts';
import {createLargeVideo} from '../../../../test/videos.ts';

/** S3 receives this in three parts. */
const LARGE_FILE_BYTES = 11 * 1024 * 1024;

const isS3Skipped = !isS3ServerInstalled() && process.env.CI !== 'true';
const storages: Record<string, TestStorage> = {disk: useDiskStorage()};
if (isS3Skipped) {
  console.warn(`Skipped: ${S3_SERVER_MISSING_MESSAGE}`);
  test.skip(S3_SERVER_MISSING_MESSAGE);
} else {
  storages.S3 = await useS3Storage();
}

describe.each(Object.entries(storages))('%s storage', async (_name, {clipStorage, listKeys}) => {
  const server = await useTestServer({overrides: {clipStorage}});

  async function writeFile(content: Buffer) {
    const key = randomUUID();
    await clipStorage.write(key, Readable.from(content));
    return key;
  }

  test('returns the byte count of a write', async () => {
    expect(await clipStorage.write(randomUUID(), Readable.from(Buffer.alloc(1234)))).toBe(1234);
  });

  test('reads back a large file', async () => {
    const content = randomBytes(LARGE_FILE_BYTES);
    const key = await writeFile(content);

    const stored = await buffer(await clipStorage.read(key, {start: 0, end: content.length - 1}));

    expect(stored.equals(content)).toBe(true);
  });

  test('reads a range with both ends inclusive', async () => {
    const key = await writeFile(Buffer.from('0123456789'));

    expect(String(await buffer(await clipStorage.read(key, {start: 2, end: 5})))).toBe('2345');
  });

  test('rejects a read of a missing key', async () => {
    await expect(clipStorage.read(randomUUID(), {start: 0, end: 1})).rejects.toThrow();
  });

  test('deletes a file', async () => {
    const key = await writeFile(Buffer.from('content'));

    await clipStorage.delete(key);

    expect(await listKeys()).not.toContain(key);
  });

  test('accepts the deletion of a missing key', async () => {
    await expect(clipStorage.delete(randomUUID())).resolves.toBeUndefined();
  });

  test('deletes the partial data of a write that never finished', async () => {
    const key = randomUUID();
    const content = new PassThrough();
    const write = clipStorage.write(key, content).catch(() => undefined);
    content.write(Buffer.alloc(LARGE_FILE_BYTES / 2));
    await expect.poll(listKeys).toContain(key);

    await clipStorage.delete(key);

    expect(await listKeys()).not.toContain(key);
    content.destroy();
    await write;
  });

  test('serves a range of an uploaded clip', async () => {
    const video = await createLargeVideo(LARGE_FILE_BYTES);
    const clip = await createClip(await createClipOwner(server), {video});
    const {body: storedVideo} = await server.anonymous.get(clip.videoUrl);

    const response = await server.anonymous.get(clip.videoUrl).set('Range', 'bytes=100-199');

    expect(response.body).toEqual(storedVideo.subarray(100, 200));
  });

  test('keeps no file or row after a dropped connection', async () => {
    const owner = await createClipOwner(server);
    const keys = await listKeys();
    const upload = startUpload(server.url, owner);
    upload.write(Buffer.alloc(LARGE_FILE_BYTES));
    await expect.poll(listKeys).not.toEqual(keys);

    upload.destroy();

    await expect.poll(listKeys).toEqual(keys);
    expect(await server.knex('clips').where({ownerId: owner.user.id})).toEqual([]);
  });
});
