import type {FileHandle} from 'node:fs/promises';
import {CustomSource, Input, Logging, LogLevel, MP4, QTFF} from 'mediabunny';
import {Problem} from '../../problem.ts';
import {readBytes} from './temporaryFile.ts';

const READ_CACHE_BYTES = 2 * 1024 * 1024;

// mediabunny would print plain text about an upload's contents between the JSON log lines.
Logging.level = LogLevel.Silent;

export function createUnsupportedVideoProblem(
  detail = 'video must be an MP4 or MOV file with an H.264 or HEVC track.',
): Problem {
  return new Problem(422, 'video_unsupported', detail);
}

/** Opens `file` for `work`, and reports an error that its contents cause as `video_unsupported`. */
export async function withVideoInput<Result>(
  file: FileHandle,
  work: (input: Input) => Promise<Result>,
): Promise<Result> {
  const source = new CustomSource({
    getSize: async () => (await file.stat()).size,
    read: (start, end) => readBytes(file, start, end - start),
    maxCacheSize: READ_CACHE_BYTES,
    prefetchProfile: 'fileSystem',
    // A failed prefetch is repeated by the read that needs its bytes.
    handleUnhandledError: () => undefined,
  });
  const input = new Input({source, formats: [MP4, QTFF]});
  try {
    return await work(input);
  } catch (error) {
    // A disk failure must stay a 5xx, which the phone retries.
    const isSystemError = (error as NodeJS.ErrnoException).syscall !== undefined;
    throw isSystemError || error instanceof Problem ? error : createUnsupportedVideoProblem();
  } finally {
    input.dispose();
  }
}
