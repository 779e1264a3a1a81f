import {randomUUID} from 'node:crypto';
import {open, unlink, type FileHandle} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import type {Readable} from 'node:stream';

/** The file is unlinked before its first byte, so that not even a crash leaves its content on disk. */
export async function withTemporaryFile<Result>(
  work: (file: FileHandle) => Promise<Result>,
): Promise<Result> {
  const path = join(tmpdir(), `ringtally-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  try {
    await unlink(path);
    return await work(file);
  } finally {
    await file.close();
  }
}

export async function readBytes(
  file: FileHandle,
  position: number,
  byteCount: number,
): Promise<Buffer> {
  const {buffer, bytesRead} = await file.read({buffer: Buffer.alloc(byteCount), position});
  return buffer.subarray(0, bytesRead);
}

/** Without `end`, the S3 client takes the length as infinite and holds the whole file in memory. */
export async function streamFile(file: FileHandle): Promise<Readable> {
  return file.createReadStream({start: 0, end: (await file.stat()).size - 1});
}

/** A full disk first shortens a write, and only the next one fails. */
export async function writeBytes(
  file: FileHandle,
  position: number,
  bytes: Uint8Array,
): Promise<void> {
  for (let offset = 0; offset < bytes.length;) {
    const {bytesWritten} = await file.write(bytes, offset, null, position + offset);
    offset += bytesWritten;
  }
}
