import type {FileHandle} from 'node:fs/promises';
import {buffer} from 'node:stream/consumers';
import {QTFF, type Input} from 'mediabunny';
import {isClipTooLong, MAX_CLIP_DURATION_SEC, MAX_THUMBNAIL_BYTES} from '../../domain/index.ts';
import {Problem} from '../../problem.ts';
import type {StoredFile} from './files.ts';
import type {ClipStorage} from './storage/clipStorage.ts';
import {readBytes} from './temporaryFile.ts';
import {createUnsupportedVideoProblem, withVideoInput} from './videoInput.ts';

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

/** ISO 14496-12: size 0 extends to the end of the file, and size 1 precedes a 64-bit size. */
function getBoxSize(header: Buffer, remainingBytes: number): number {
  const size = header.readUInt32BE(0);
  return size === 1 ? Number(header.readBigUInt64BE(8)) : size || remainingBytes;
}

/** mediabunny accepts a truncated file, so this compares the top-level box sizes with the file size. */
async function validateBoxes(file: FileHandle): Promise<void> {
  const {size: fileSize} = await file.stat();
  let offset = 0;
  for (let boxCount = 0; offset + BOX_HEADER_BYTES <= fileSize; boxCount += 1) {
    const header = await readBytes(file, offset, BOX_HEADER_BYTES);
    const type = header.toString('latin1', 4, 8);
    const size = getBoxSize(header, fileSize - offset);
    offset += size;
    if (offset > fileSize && MEDIA_BOX_TYPES.includes(type)) {
      throw new Problem(422, 'video_truncated', 'video ends before its media data does.');
    }
    if (boxCount === MAX_BOX_COUNT || (INDEX_BOX_TYPES.includes(type) && size > MAX_INDEX_BYTES)) {
      throw createUnsupportedVideoProblem();
    }
  }
}

async function parseVideo(input: Input): Promise<VideoProperties> {
  const track = await input.getPrimaryVideoTrack();
  const codec = await track?.getCodec();
  if (!track || (codec !== 'avc' && codec !== 'hevc') || (await track.computeDuration()) <= 0) {
    throw createUnsupportedVideoProblem();
  }
  return {
    contentType: (await input.getFormat()) === QTFF ? 'video/quicktime' : 'video/mp4',
    durationSec: Math.max(1, Math.round(await input.computeDuration())),
    width: await track.getDisplayWidth(),
    height: await track.getDisplayHeight(),
  };
}

/** Reads the properties from the file's contents. Its name and declared type are ignored. */
export async function inspectVideo(file: FileHandle): Promise<VideoProperties> {
  await validateBoxes(file);
  const video = await withVideoInput(file, parseVideo);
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
  const signatureRange = {start: 0, end: JPEG_SIGNATURE.length - 1};
  const isValid =
    file.sizeBytes > JPEG_SIGNATURE.length &&
    file.sizeBytes <= MAX_THUMBNAIL_BYTES &&
    JPEG_SIGNATURE.equals(await buffer(await storage.read(file.key, signatureRange)));
  if (!isValid) {
    throw new Problem(
      422,
      'thumbnail_invalid',
      `thumbnail must be a JPEG file of at most ${MAX_THUMBNAIL_BYTES} bytes.`,
    );
  }
}
