import {describe, expect, test} from 'vitest';
import {linkUser} from '../../../test/athletes.ts';
import {createClip, createClipOwner, readFixture, readStoredVideo} from '../../../test/clips.ts';
import {useDiskStorage} from '../../../test/clipStorages.ts';
import {startTestServer} from '../../../test/testServer.ts';
import {useTestServer} from '../../../test/useTestServer.ts';

const {clipStorage, directory} = useDiskStorage();
const server = await useTestServer({overrides: {clipStorage}});
const {anonymous} = server;
const thumbnail = readFixture('thumbnail.jpg');

async function createOwnedClip() {
  const owner = await createClipOwner(server);
  return {owner, clip: await createClip(owner, {thumbnail})};
}

/** Every upload of the default fixture stores these bytes. */
const video = await readStoredVideo(server, directory, (await createOwnedClip()).clip.id);

describe('listing', () => {
  test('lists the newest clip first', async () => {
    const {owner, clip: firstClip} = await createOwnedClip();
    const secondClip = await createClip(owner);

    const {body} = await owner.user.get(`/athletes/${owner.athleteId}/clips`);

    expect(body.clips).toMatchObject([{id: secondClip.id}, {id: firstClip.id}]);
  });

  test('has no thumbnailUrl for a clip without a thumbnail', async () => {
    expect((await createClip(await createClipOwner(server))).thumbnailUrl).toBeNull();
  });

  test('keeps clips playable after a lapse', async () => {
    const {owner} = await createOwnedClip();
    await server.setPlan(owner.user.id, 'lapsed');

    const {body} = await owner.user.get(`/athletes/${owner.athleteId}/clips`);

    await anonymous.get(body.clips[0].videoUrl).expect(200);
  });
});

describe('files', () => {
  test('serves the whole video', async () => {
    const {clip} = await createOwnedClip();

    await anonymous
      .get(clip.videoUrl)
      .expect('Content-Type', 'video/mp4')
      .expect('Accept-Ranges', 'bytes')
      .expect('Cache-Control', 'no-store')
      .expect(200, video);
  });

  test('serves the thumbnail', async () => {
    const {clip} = await createOwnedClip();

    await anonymous
      .get(clip.thumbnailUrl)
      .expect('Content-Type', 'image/jpeg')
      .expect(200, thumbnail);
  });

  test.each([
    ['bytes=0-1', 0, 1],
    ['bytes=1000-', 1000, video.length - 1],
    ['bytes=-100', video.length - 100, video.length - 1],
    ['bytes=10-999999', 10, video.length - 1],
  ])('serves the range %s', async (range, start, end) => {
    const {clip} = await createOwnedClip();

    await anonymous
      .get(clip.videoUrl)
      .set('Range', range)
      .expect('Content-Range', `bytes ${start}-${end}/${video.length}`)
      .expect(206, video.subarray(start, end + 1));
  });

  test('refuses a range past the end', async () => {
    const {clip} = await createOwnedClip();

    await anonymous
      .get(clip.videoUrl)
      .set('Range', `bytes=${video.length}-`)
      .expect('Content-Range', `bytes */${video.length}`)
      .expect(416);
  });

  test.each(['invalid', 'bytes=0-1,10-11'])('ignores the range %s', async range => {
    const {clip} = await createOwnedClip();

    await anonymous.get(clip.videoUrl).set('Range', range).expect(200, video);
  });
});

describe('links', () => {
  async function createLinkedViewer() {
    const {owner, clip} = await createOwnedClip();
    const viewer = await server.createUser();
    const linkId = await linkUser(owner.user, owner.athleteId, viewer);
    const {body} = await viewer.get(`/athletes/${owner.athleteId}/clips`).expect(200);
    return {owner, clip, viewer, linkId, viewerClip: body.clips[0]};
  }

  test('lets a linked free user play the clip', async () => {
    const {viewerClip} = await createLinkedViewer();

    await anonymous.get(viewerClip.videoUrl).expect(200, video);
  });

  test.each(['videoUrl', 'thumbnailUrl'])(
    'invalidates %s when the link is removed',
    async field => {
      const {owner, linkId, viewerClip} = await createLinkedViewer();

      await owner.user.delete(`/links/${linkId}`).expect(204);

      await anonymous.get(viewerClip[field]).expect(404);
    },
  );

  test('does not let a linked user delete the clip', async () => {
    const {clip, viewer} = await createLinkedViewer();

    await viewer.delete(`/clips/${clip.id}`).expect(404);
  });
});

describe('signed URLs', () => {
  test('holds no session token', async () => {
    const {owner, clip} = await createOwnedClip();

    expect(JSON.stringify(clip)).not.toContain(owner.user.token);
  });

  test.each([
    ['expiresAt', (url: string) => url.replace('expiresAt=1', 'expiresAt=2')],
    ['file kind', (url: string) => url.replace('/video', '/thumbnail')],
    ['signature', (url: string) => url.slice(0, -1)],
  ])('refuses a changed %s', async (_name, changeUrl) => {
    const {clip} = await createOwnedClip();

    expect((await anonymous.get(changeUrl(clip.videoUrl))).body.code).toBe('signature_invalid');
  });

  test('is valid for one clip only', async () => {
    const {owner, clip} = await createOwnedClip();
    const otherClip = await createClip(owner);

    await anonymous.get(clip.videoUrl.replace(clip.id, otherClip.id)).expect(403);
  });

  test('is still valid after 14 minutes', async () => {
    const {clip} = await createOwnedClip();

    server.advanceClock(14 * 60_000);

    await anonymous.get(clip.videoUrl).expect(200);
  });

  test('expires within 30 minutes', async () => {
    const {clip} = await createOwnedClip();

    server.advanceClock(30 * 60_000);

    expect((await anonymous.get(clip.videoUrl)).body.code).toBe('url_expired');
  });
});

test('the in-memory server stores and plays a clip', async ({onTestFinished}) => {
  const memoryServer = await startTestServer({isInMemory: true});
  onTestFinished(() => memoryServer.stop());
  const owner = await createClipOwner(memoryServer);
  await createClip(owner);

  const {body} = await owner.user.get(`/athletes/${owner.athleteId}/clips`);

  await memoryServer.anonymous.get(body.clips[0].videoUrl).expect(200, video);
});
