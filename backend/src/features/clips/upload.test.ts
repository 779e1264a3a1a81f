import {randomUUID} from 'node:crypto';
import {afterEach, describe, expect, test, vi} from 'vitest';
import {createAthlete, linkUser} from '../../../test/athletes.ts';
import {
  createClip,
  createClipOwner,
  finishUpload,
  getUploadPath,
  readFixture,
  readProblem,
  startUpload,
  uploadClip,
} from '../../../test/clips.ts';
import {useDiskStorage} from '../../../test/clipStorages.ts';
import {finishRing} from '../../../test/rings.ts';
import {openTestSocket} from '../../../test/testSocket.ts';
import {useTestServer} from '../../../test/useTestServer.ts';

const {clipStorage, listKeys} = useDiskStorage();
const server = await useTestServer({overrides: {clipStorage}});
const video = readFixture('h264.mp4');

afterEach(() => vi.restoreAllMocks());

describe('attaching', () => {
  test('attaches a clip to an athlete in an open ring', async () => {
    const owner = await createClipOwner(server);

    const clip = await createClip(owner);

    expect(clip).toMatchObject({athleteId: owner.athleteId, ringId: owner.ring.id});
  });

  test('attaches a clip after the ring has closed', async () => {
    const owner = await createClipOwner(server);
    await finishRing(owner.user, owner.ring);

    await uploadClip(owner).expect(200);
  });

  test("tells a linked user's phone to fetch the clips again", async () => {
    const owner = await createClipOwner(server);
    const parent = await server.createUser();
    await linkUser(owner.user, owner.athleteId, parent);
    const socket = await openTestSocket(server.url, parent.token);

    await createClip(owner);

    await expect.poll(async () => (await socket.receive('user.updated')).topic).toBe('clips');
  });
});

describe('refusals before the first write', () => {
  async function expectRefusal(upload: PromiseLike<{body: object}>, code: string) {
    const write = vi.spyOn(clipStorage, 'write');
    expect((await upload).body).toMatchObject({code});
    expect(write).not.toHaveBeenCalled();
  }

  test('refuses an anonymous caller', async () => {
    const owner = await createClipOwner(server);

    await expectRefusal(uploadClip(owner, {caller: server.anonymous}), 'unauthorized');
  });

  test.each([
    ['free', 'premium_required'],
    ['lapsed', 'premium_lapsed'],
  ] as const)('refuses a %s user', async (plan, code) => {
    const owner = await createClipOwner(server);
    await server.setPlan(owner.user.id, plan);

    await expectRefusal(uploadClip(owner), code);
  });

  test('refuses a linked premium user', async () => {
    const owner = await createClipOwner(server);
    const parent = await server.createUser({plan: 'premium'});
    await linkUser(owner.user, owner.athleteId, parent);

    await expectRefusal(uploadClip(owner, {caller: parent}), 'athlete_not_found');
  });

  test('refuses an athlete who is not marked in the ring', async () => {
    const owner = await createClipOwner(server);
    const athleteId = await createAthlete(owner.user);

    await expectRefusal(uploadClip({...owner, athleteId}), 'athlete_not_marked');
  });

  test("refuses the id of another user's clip", async () => {
    const {id} = await createClip(await createClipOwner(server));

    await expectRefusal(uploadClip(await createClipOwner(server), {id}), 'duplicate_id');
  });

  test('refuses a text field instead of the video', async () => {
    const owner = await createClipOwner(server);

    await expectRefusal(
      owner.user.post(getUploadPath(owner)).field('video', 'x'),
      'invalid_request',
    );
  });
});

test('refuses a body with only a thumbnail', async () => {
  const owner = await createClipOwner(server);

  await owner.user
    .post(getUploadPath(owner))
    .attach('thumbnail', readFixture('thumbnail.jpg'), 'thumbnail.jpg')
    .expect(400);
});

test('refuses a clip whose plan lapsed during the upload', async () => {
  const owner = await createClipOwner(server);
  const keys = await listKeys();
  const upload = startUpload(server.url, owner);
  upload.write(video);
  await expect.poll(listKeys).not.toEqual(keys);

  await server.setPlan(owner.user.id, 'lapsed');
  finishUpload(upload);

  expect(await readProblem(upload)).toMatchObject({code: 'premium_lapsed'});
});

describe('retries', () => {
  test('returns the stored clip without writing again', async () => {
    const owner = await createClipOwner(server);
    const {id, createdAt} = await createClip(owner);
    const write = vi.spyOn(clipStorage, 'write');

    expect(await createClip(owner, {id})).toMatchObject({id, createdAt});
    expect(write).not.toHaveBeenCalled();
  });

  test('keeps one file of two simultaneous attempts', async () => {
    const owner = await createClipOwner(server);
    const keys = await listKeys();
    const id = randomUUID();

    await Promise.all([createClip(owner, {id}), createClip(owner, {id})]);

    expect(await listKeys()).toHaveLength(keys.length + 1);
  });

  test('reports whether an upload has arrived', async () => {
    const owner = await createClipOwner(server);
    const id = randomUUID();
    await owner.user.get(`/clips/${id}`).expect(404);

    await createClip(owner, {id});

    await owner.user.get(`/clips/${id}`).expect(200);
  });
});
