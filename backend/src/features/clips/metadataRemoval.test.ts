import {EncodedPacketSink, type InputTrack} from 'mediabunny';
import {afterEach, describe, expect, test, vi} from 'vitest';
import {
  createClip,
  createClipOwner,
  readFixture,
  readStoredVideo,
  uploadClip,
} from '../../../test/clips.ts';
import {useDiskStorage} from '../../../test/clipStorages.ts';
import {useTestServer} from '../../../test/useTestServer.ts';
import {getVideoTrack, openVideo} from '../../../test/videos.ts';

const {clipStorage, directory} = useDiskStorage();
const server = await useTestServer({overrides: {clipStorage}});

afterEach(() => vi.restoreAllMocks());

async function uploadAndDownload(video: Buffer): Promise<Buffer> {
  const {videoUrl} = await createClip(await createClipOwner(server), {video});
  return (await server.anonymous.get(videoUrl).expect(200)).body;
}

/** The packets that a player presents, with their times in milliseconds. */
async function listPackets(track: InputTrack) {
  const packets = [];
  for await (const {data, timestamp} of new EncodedPacketSink(track).packets()) {
    packets.push({data: Buffer.from(data), timestampMs: Math.round(timestamp * 1000)});
  }
  return packets.filter(({timestampMs}) => timestampMs >= 0);
}

async function describeTracks(video: Buffer) {
  const tracks = await openVideo(video).getTracks();
  return Promise.all(
    tracks.map(async track => ({codec: await track.getCodec(), packets: await listPackets(track)})),
  );
}

describe.each(['location.mp4', 'location.mov'])('metadata of %s', fileName => {
  const original = readFixture(fileName);

  test.each([
    ['the ©xyz box', '©xyz'],
    ['the QuickTime location key', 'com.apple.quicktime.location.ISO6709'],
    ['the coordinates, also from a timed track', '+34.7465-092.2896'],
    ['the XMP city', 'Little Rock'],
    ["the phone's model", 'Phone 16'],
    ["a track's name", 'Ava at home'],
  ])('removes %s', async (_description, text) => {
    expect(original.toString('latin1')).toContain(text);

    const stored = await uploadAndDownload(original);

    expect(stored.toString('latin1')).not.toContain(text);
  });

  test('leaves no tag, not even the creation time', async () => {
    const stored = await uploadAndDownload(original);

    expect(await openVideo(stored).getMetadataTags()).toEqual({});
  });
});

test('removes vendor data after the last box', async () => {
  const original = Buffer.concat([readFixture('h264.mp4'), Buffer.from('camera trailer')]);

  const stored = await uploadAndDownload(original);

  expect(stored.toString('latin1')).not.toContain('camera trailer');
});

test('never writes the original to the storage', async () => {
  const write = vi.spyOn(clipStorage, 'write');

  await uploadAndDownload(readFixture('location.mov'));

  expect(write).toHaveBeenCalledOnce();
});

describe('media data', () => {
  test.each(['location.mp4', 'location.mov', 'hevc.mp4', 'hdr.mov', 'trimmed.mp4'])(
    'keeps the bytes and times of the video and audio packets of %s',
    async fileName => {
      const original = readFixture(fileName);

      const stored = await uploadAndDownload(original);

      expect(await describeTracks(stored)).toEqual(await describeTracks(original));
    },
  );

  test('keeps the rotation', async () => {
    const track = await getVideoTrack(await uploadAndDownload(readFixture('portrait.mp4')));

    expect(await track.getRotation()).toBe(270);
  });

  test('keeps the HDR color space', async () => {
    const track = await getVideoTrack(await uploadAndDownload(readFixture('hdr.mov')));

    expect(await track.getColorSpace()).toMatchObject({primaries: 'bt2020', transfer: 'hlg'});
  });

  test('moves the index before the media data', async () => {
    const stored = await uploadAndDownload(readFixture('h264.mov'));

    expect(stored.toString('latin1').match(/moov|mdat/g)).toEqual(['moov', 'mdat']);
  });

  test('reports the size of the stored file', async () => {
    const video = readFixture('location.mov');

    const clip = await createClip(await createClipOwner(server), {video});

    expect(await readStoredVideo(server, directory, clip.id)).toHaveLength(clip.sizeBytes);
  });
});

describe('an audio track in an unknown codec', () => {
  test('refuses the video when that is its only sound', async () => {
    const video = readFixture('unknownAudio.mov');

    const response = await uploadClip(await createClipOwner(server), {video});

    expect(response.body).toMatchObject({status: 422, code: 'video_unsupported'});
  });

  test('is omitted when another audio track is copied', async () => {
    const stored = await uploadAndDownload(readFixture('alternativeAudio.mov'));

    expect(await describeTracks(stored)).toMatchObject([{codec: 'avc'}, {codec: 'aac'}]);
  });

  test('is logged when it is omitted', async () => {
    server.logLines.length = 0;

    await uploadAndDownload(readFixture('alternativeAudio.mov'));

    expect(server.logLines).toContainEqual(expect.stringContaining('unknown_source_codec'));
  });
});

test('refuses an index that lists more bytes than the file has', async () => {
  const video = readFixture('h264.mp4');
  // A nonzero sample_size, 8 bytes after the box type, applies to every packet.
  video.writeUInt32BE(1000, video.indexOf('stsz') + 8);

  const response = await uploadClip(await createClipOwner(server), {video});

  expect(response.body.detail).toContain('no larger in total than the file');
});
