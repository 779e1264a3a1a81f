import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {existsSync, symlinkSync} from 'node:fs';
import {join} from 'node:path';
import {afterEach, describe, expect, onTestFinished, test, vi} from 'vitest';
import {
  createClip,
  createClipOwner,
  readFixture,
  runFileDeletionJobsNow,
  startUpload,
  uploadClip,
} from '../../../test/clips.ts';
import {useDiskStorage} from '../../../test/clipStorages.ts';
import {findFreePorts} from '../../../test/freePorts.ts';
import {useTestServer} from '../../../test/useTestServer.ts';

/** Every write to this Linux device fails with ENOSPC. */
const FULL_DEVICE = '/dev/full';

const {clipStorage, directory, listKeys} = useDiskStorage();
const server = await useTestServer({overrides: {clipStorage}});

afterEach(() => vi.restoreAllMocks());

async function listKeysAfterJobs() {
  await runFileDeletionJobsNow(server);
  return listKeys();
}

describe('deletion', () => {
  async function createStoredClip() {
    const previousKeys = await listKeys();
    const owner = await createClipOwner(server);
    const clip = await createClip(owner, {thumbnail: readFixture('thumbnail.jpg')});
    return {owner, clip, previousKeys};
  }

  test('deleting a clip removes its files, also after a lapse', async () => {
    const {owner, clip, previousKeys} = await createStoredClip();
    await server.setPlan(owner.user.id, 'lapsed');

    await owner.user.delete(`/clips/${clip.id}`).expect(204);

    await expect.poll(listKeys).toEqual(previousKeys);
  });

  test('deleting an athlete removes the files of their clips', async () => {
    const {owner, previousKeys} = await createStoredClip();

    await owner.user.delete(`/athletes/${owner.athleteId}`).expect(204);

    await expect.poll(listKeys).toEqual(previousKeys);
  });

  test('the job retries after a storage failure', async () => {
    const {owner, clip, previousKeys} = await createStoredClip();
    vi.spyOn(clipStorage, 'delete').mockRejectedValueOnce(new Error('Storage is unavailable.'));

    await owner.user.delete(`/clips/${clip.id}`).expect(204);

    await expect.poll(listKeys).toEqual(previousKeys);
  });

  test('deleting the ring keeps the clip', async () => {
    const {owner, clip} = await createStoredClip();

    await owner.user.delete(`/rings/${owner.ring.id}`).expect(204);

    expect((await owner.user.get(`/clips/${clip.id}`)).body).toMatchObject({ringId: null});
  });

  test('the cleanup job of an upload keeps the stored clip', async () => {
    const {clip} = await createStoredClip();

    await runFileDeletionJobsNow(server);

    await expect
      .poll(() => server.knex('graphileWorker.jobs').pluck('taskIdentifier'))
      .not.toContain('deleteUnusedClipFiles');
    await server.anonymous.get(clip.videoUrl).expect(200);
  });
});

describe('failed uploads', () => {
  async function startServerProcess() {
    const [port] = await findFreePorts(1);
    const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
      stdio: ['ignore', 'pipe', 'inherit'],
      env: {
        DATABASE_URL: server.databaseUrl,
        PORT: String(port),
        SMTP_URL: server.inbox.url,
        MAIL_FROM: 'sign-in@ringtally.test',
        AUTH_SECRET: 'a'.repeat(32),
        CLIP_DIRECTORY: directory,
      },
    });
    onTestFinished(() => void child.kill('SIGKILL'));
    await once(child.stdout, 'data');
    return {child, url: `http://127.0.0.1:${port}`};
  }

  test.skipIf(!existsSync(FULL_DEVICE))('a full disk gives 507 and no file or row', async () => {
    const owner = await createClipOwner(server);
    const keys = await listKeys();
    const write = clipStorage.write;
    vi.spyOn(clipStorage, 'write').mockImplementation((key, content) => {
      symlinkSync(FULL_DEVICE, join(directory, key));
      return write(key, content);
    });

    const response = await uploadClip(owner);

    expect(response.body).toMatchObject({status: 507, code: 'storage_full'});
    expect(await listKeys()).toEqual(keys);
    expect(await server.knex('clips').where({ownerId: owner.user.id})).toEqual([]);
  });

  test('another process removes the files of a crashed process', async () => {
    const owner = await createClipOwner(server);
    const keys = await listKeys();
    const {child, url} = await startServerProcess();
    startUpload(url, owner).write(Buffer.alloc(100_000));
    await expect.poll(listKeys).not.toEqual(keys);

    child.kill('SIGKILL');
    await once(child, 'exit');

    await expect.poll(listKeysAfterJobs).toEqual(keys);
  });
});
