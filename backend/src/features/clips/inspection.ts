import {CustomSource, Input, MP4, QTFF} from 'mediabunny';
import {isClipTooLong, MAX_CLIP_DURATION_SEC, MAX_THUMBNAIL_BYTES} from '../../domain/index.ts';
import {Problem} from '../../problem.ts';
import {readBytes, type StoredFile} from './files.ts';
import type {ClipStorage} from './storage/clipStorage.ts';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const INDEX_BOX_TYPES = ['moov', 'moof'];
const MEDIA_BOX_TYPES = [...INDEX_BOX_TYPES, 'mdat'];
const BOX_HEADER_BYTES = 16;
/** A fragmented file has two top-level boxes per fragment, and other files have about four. */
const MAX_BOX_COUNT = 2000;
/** The parser holds an index box in memory. That of a 3-minute recording is under 1 MB. */
const MAX_INDEX_BYTES = 8 * 1024 * 1024;

export interface VideoProperties {
  contentType: 'video/mp4' | 'video/quicktime';
  durationSec: number;
  width: number;
  height: number;
}

function createUnsupportedVideoProblem(): Problem {
  return new Problem(
    422,
    'video_unsupported',
    'video must be an MP4 or MOV file with an H.264 or HEVC track.',
  );
}

/** ISO 14496-12: size 0 extends to the end of the file, and size 1 precedes a 64-bit size. */
function getBoxSize(header: Buffer, remainingBytes: number): number {
  const size = header.readUInt32BE(0);
  return size === 1 ? Number(header.readBigUInt64BE(8)) : size || remainingBytes;
}

/** mediabunny accepts a truncated file, so this compares the top-level box sizes with the file size. */
async function validateBoxes(storage: ClipStorage, file: StoredFile): Promise<void> {
  let offset = 0;
  for (let boxCount = 0; offset + BOX_HEADER_BYTES <= file.sizeBytes; boxCount += 1) {
    const header = await readBytes(storage, file.key, offset, BOX_HEADER_BYTES);
    const type = header.toString('latin1', 4, 8);
    const size = getBoxSize(header, file.sizeBytes - offset);
    offset += size;
    if (offset > file.sizeBytes && MEDIA_BOX_TYPES.includes(type)) {
      throw new Problem(422, 'video_truncated', 'video ends before its media data does.');
    }
    if (boxCount === MAX_BOX_COUNT || (INDEX_BOX_TYPES.includes(type) && size > MAX_INDEX_BYTES)) {
      throw createUnsupportedVideoProblem();
    }
  }
}

async function parseVideo(input: Input): Promise<VideoProperties | undefined> {
  const track = await input.getPrimaryVideoTrack();
  const codec = await track?.getCodec();
  if (!track || (codec !== 'avc' && codec !== 'hevc') || (await track.computeDuration()) <= 0) {
    return undefined;
  }
  return {
    contentType: (await input.getFormat()) === QTFF ? 'video/quicktime' : 'video/mp4',
    durationSec: Math.max(1, Math.round(await input.computeDuration())),
    width: await track.getDisplayWidth(),
    height: await track.getDisplayHeight(),
  };
}

/** Reads the properties from the file's contents. Its name and declared type are ignored. */
export async function inspectVideo(
  storage: ClipStorage,
  file: StoredFile,
): Promise<VideoProperties> {
  await validateBoxes(storage, file);
  let storageError: unknown;
  const source = new CustomSource({
    getSize: () => file.sizeBytes,
    read: (start, end) =>
      readBytes(storage, file.key, start, end - start).catch((error: unknown) => {
        storageError = error;
        throw error;
      }),
  });
  const input = new Input({source, formats: [MP4, QTFF]});
  const video = await parseVideo(input).catch(() => undefined);
  input.dispose();
  if (!video) {
    // A storage failure must stay a 5xx, which the phone retries.
    throw storageError ?? createUnsupportedVideoProblem();
  }
  if (isClipTooLong(video.durationSec)) {
    throw new Problem(
      422,
      'clip_too_long',
      `video lasts ${video.durationSec} s, and the limit is ${MAX_CLIP_DURATION_SEC} s.`,
    );
  }
  return video;
}

export async function validateThumbnail(storage: ClipStorage, file: StoredFile): Promise<void> {
  const isValid =
    file.sizeBytes > JPEG_SIGNATURE.length &&
    file.sizeBytes <= MAX_THUMBNAIL_BYTES &&
    JPEG_SIGNATURE.equals(await readBytes(storage, file.key, 0, JPEG_SIGNATURE.length));
  if (!isValid) {
    throw new Problem(
      422,
      'thumbnail_invalid',
      `thumbnail must be a JPEG file of at most ${MAX_THUMBNAIL_BYTES} bytes.`,
    );
  }
}
