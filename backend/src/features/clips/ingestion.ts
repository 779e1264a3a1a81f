import {writeFile, type FileHandle} from 'node:fs/promises';
import type {Readable} from 'node:stream';
import createLimit from 'p-limit';
import type {Dependencies} from '../../dependencies.ts';
import {Problem} from '../../problem.ts';
import {getFileKey, type FileKind} from './files.ts';
import {inspectVideo, validateThumbnail} from './inspection.ts';
import {copyWithoutMetadata} from './metadataRemoval.ts';
import type {ClipStorage} from './storage/clipStorage.ts';
import type {ClipProperties} from './store.ts';
import {streamFile, withTemporaryFile} from './temporaryFile.ts';

const FULL_DISK_CODES = ['ENOSPC', 'EDQUOT'];

/** One copy at a time per process bounds the memory, and the CPU time taken from live rings. */
const limitCopies = createLimit(1);

export type WriteFile = (kind: FileKind, content: Readable) => Promise<void>;

export interface ClipUpload {
  /** A lower bound of the files' total size, known before they are read. */
  minSizeBytes: number;
  /** Calls `writeFile` for each file, and settles after all of those calls have. */
  receiveFiles(writeFile: WriteFile): Promise<void>;
}

function throwWriteError(error: NodeJS.ErrnoException): never {
  throw FULL_DISK_CODES.includes(error.code ?? '')
    ? new Problem(507, 'storage_full', 'The clip storage is full. The request can be repeated.')
    : error;
}

/** Writes the video to `videoFile` and the thumbnail to `storage`. Returns the thumbnail's size. */
async function receiveUpload(
  upload: ClipUpload,
  videoFile: FileHandle,
  storage: ClipStorage,
  thumbnailKey: string,
): Promise<number> {
  const receivedKinds = new Set<FileKind>();
  let thumbnailSizeBytes = 0;
  await upload.receiveFiles(async (kind, content) => {
    receivedKinds.add(kind);
    if (kind === 'video') {
      await writeFile(videoFile, content);
    } else {
      thumbnailSizeBytes = await storage.write(thumbnailKey, content);
    }
  });
  if (!receivedKinds.has('video')) {
    throw new Problem(400, 'invalid_request', 'The body has no file part named video.');
  }
  if (receivedKinds.has('thumbnail')) {
    await validateThumbnail(storage, {key: thumbnailKey, sizeBytes: thumbnailSizeBytes});
  }
  return thumbnailSizeBytes;
}

/** The uploaded video can hold a location, so only its copy without metadata reaches the storage. */
export function storeUpload(
  {clipStorage, logger}: Dependencies,
  storageId: string,
  upload: ClipUpload,
): Promise<ClipProperties> {
  return withTemporaryFile(async original => {
    const thumbnailKey = getFileKey(storageId, 'thumbnail');
    const thumbnailSizeBytes = await receiveUpload(upload, original, clipStorage, thumbnailKey);
    const video = await inspectVideo(original);
    const sizeBytes = await withTemporaryFile(async copy => {
      await limitCopies(() => copyWithoutMetadata(original, copy, logger));
      return clipStorage.write(getFileKey(storageId, 'video'), await streamFile(copy));
    });
    return {...video, sizeBytes, thumbnailSizeBytes};
  }).catch(throwWriteError);
}
