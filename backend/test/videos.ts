import {
  BufferSource,
  BufferTarget,
  EncodedPacket,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  type InputVideoTrack,
} from 'mediabunny';
import {readFixture} from './clips.ts';

const FRAME_RATE = 60;
const FILLER_NAL_TYPE = 12;

export function openVideo(video: Buffer): Input {
  return new Input({source: new BufferSource(video), formats: [MP4, QTFF]});
}

export async function getVideoTrack(video: Buffer): Promise<InputVideoTrack> {
  const track = await openVideo(video).getPrimaryVideoTrack();
  if (!track) {
    throw new Error('video has no video track.');
  }
  return track;
}

/** Appends a `free` box, which makes a valid file of exactly `sizeBytes`. */
export function createPaddedVideo(sizeBytes: number, video = readFixture('h264.mp4')): Buffer {
  const paddedVideo = Buffer.concat([video], sizeBytes);
  paddedVideo.writeUInt32BE(sizeBytes - video.length, video.length);
  paddedVideo.write('free', video.length + 4);
  return paddedVideo;
}

/** Appends an H.264 filler unit, which decoders skip. */
function padFrame(frame: Uint8Array, sizeBytes: number): Buffer {
  const filler = Buffer.alloc(sizeBytes - frame.length, 0xff);
  filler.writeUInt32BE(filler.length - 4);
  filler.writeUInt8(FILLER_NAL_TYPE, 4);
  return Buffer.concat([frame, filler]);
}

/** A video of exactly `sizeBytes`, of which 99% are media data and so reach the storage. */
export async function createLargeVideo(sizeBytes: number, durationSec = 30): Promise<Buffer> {
  const frameCount = durationSec * FRAME_RATE;
  const track = await getVideoTrack(readFixture('h264.mp4'));
  const keyPacket = await new EncodedPacketSink(track).getFirstPacket();
  const decoderConfig = await track.getDecoderConfig();
  if (!keyPacket || !decoderConfig) {
    throw new Error('h264.mp4 has no packet or no decoder configuration.');
  }
  const frame = padFrame(keyPacket.data, Math.floor((0.99 * sizeBytes) / frameCount));
  const source = new EncodedVideoPacketSource('avc');
  const output = new Output({format: new Mp4OutputFormat(), target: new BufferTarget()});
  output.addVideoTrack(source);
  await output.start();
  for (let index = 0; index < frameCount; index += 1) {
    const packet = new EncodedPacket(frame, 'key', index / FRAME_RATE, 1 / FRAME_RATE);
    await source.add(packet, {decoderConfig});
  }
  await output.finalize();
  return createPaddedVideo(sizeBytes, Buffer.from(output.target.buffer ?? new ArrayBuffer(0)));
}
