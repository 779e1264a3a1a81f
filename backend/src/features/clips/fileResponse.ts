import {pipeline} from 'node:stream/promises';
import type {Request, Response} from 'express';
import {Problem} from '../../problem.ts';
import type {ClipFile} from './service.ts';
import type {ByteRange} from './storage/clipStorage.ts';

/** The result of `request.range` when no requested byte exists. */
const UNSATISFIABLE_RANGE = -1;

/** RFC 9110 lets a server ignore a Range header that is malformed or has several ranges. */
function parseRange(request: Request, response: Response, size: number): ByteRange | undefined {
  const ranges = request.range(size, {combine: true});
  if (ranges === UNSATISFIABLE_RANGE) {
    response.set('Content-Range', `bytes */${size}`);
    throw new Problem(416, 'range_not_satisfiable', `The file has ${size} bytes.`);
  }
  return Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1
    ? ranges[0]
    : undefined;
}

export async function sendFile(
  request: Request,
  response: Response,
  {contentType, sizeBytes, read}: ClipFile,
): Promise<void> {
  const range = parseRange(request, response, sizeBytes);
  const {start, end} = range ?? {start: 0, end: sizeBytes - 1};
  const content = await read({start, end});
  response.writeHead(range ? 206 : 200, {
    'Accept-Ranges': 'bytes',
    'Content-Type': contentType,
    'Content-Length': end - start + 1,
    ...(range && {'Content-Range': `bytes ${start}-${end}/${sizeBytes}`}),
  });
  try {
    await pipeline(content, response);
  } catch (error) {
    // A player closes the connection whenever it seeks.
    if ((error as NodeJS.ErrnoException).code !== 'ERR_STREAM_PREMATURE_CLOSE') {
      throw error;
    }
  }
}
