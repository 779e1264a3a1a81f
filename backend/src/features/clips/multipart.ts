import {PassThrough} from 'node:stream';
import {promisify} from 'node:util';
import type {Request, Response} from 'express';
import multer, {MulterError} from 'multer';
import {MAX_CLIP_BYTES, MAX_THUMBNAIL_BYTES} from '../../domain/index.ts';
import {cancelBodyTimeout} from '../../http/bodyTimeout.ts';
import {Problem} from '../../problem.ts';
import {FILE_KINDS, type FileKind} from './files.ts';
import type {ClipUpload, WriteFile} from './ingestion.ts';

/** A connection that sends nothing for this long is closed. */
const IDLE_TIMEOUT_MS = 120_000;
const MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024;
const MAX_BODY_BYTES = MAX_CLIP_BYTES + MAX_THUMBNAIL_BYTES + MAX_MULTIPART_OVERHEAD_BYTES;

function createTooLargeProblem(): Problem {
  return new Problem(413, 'clip_too_large', `video must be at most ${MAX_CLIP_BYTES} bytes.`);
}

function toParserProblem(error: Error): Problem {
  if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return createTooLargeProblem();
  }
  return new Problem(
    400,
    'invalid_request',
    `The body must hold a video file and an optional thumbnail file: ${error.message}.`,
  );
}

async function receiveFiles(
  request: Request,
  response: Response,
  writeFile: WriteFile,
): Promise<void> {
  const writes: Promise<void>[] = [];
  let storageError: unknown;
  const parser = multer({
    limits: {fileSize: MAX_CLIP_BYTES, fields: 0, parts: FILE_KINDS.length},
    storage: {
      _handleFile(_request, {fieldname, stream}, callback) {
        // Errors propagate only toward the storage, so `stream.errored` identifies a parser error.
        const content = stream.pipe(new PassThrough());
        stream.once('error', error => content.destroy(error));
        const write = writeFile(fieldname as FileKind, content).then(
          () => callback(),
          (error: unknown) => {
            storageError ??= stream.errored ? undefined : error;
            stream.unpipe().resume();
            callback(error);
          },
        );
        writes.push(write);
      },
      // The service deletes the files of a failed upload.
      _removeFile: (_request, _file, callback) => callback(null),
    },
  }).fields(FILE_KINDS.map(name => ({name, maxCount: 1})));
  request.setTimeout(IDLE_TIMEOUT_MS);
  try {
    await promisify(parser)(request, response);
  } catch (error) {
    // After a dropped connection, multer returns before the writes have closed their files.
    await Promise.all(writes);
    throw storageError ?? toParserProblem(error as Error);
  }
}

/** Reads nothing from `request` until `receiveFiles` is called. */
export function createMultipartUpload(request: Request, response: Response): ClipUpload {
  // Also for an upload that is answered early: a phone may read the response only after sending all of it.
  cancelBodyTimeout(response);
  const bodyBytes = Number(request.headers['content-length'] ?? 0);
  if (bodyBytes > MAX_BODY_BYTES) {
    throw createTooLargeProblem();
  }
  return {
    minSizeBytes: Math.max(0, bodyBytes - MAX_MULTIPART_OVERHEAD_BYTES),
    receiveFiles: writeFile => receiveFiles(request, response, writeFile),
  };
}
