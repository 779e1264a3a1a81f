import {createWriteStream, mkdirSync} from 'node:fs';
import {open, rm} from 'node:fs/promises';
import {join} from 'node:path';
import {pipeline} from 'node:stream/promises';
import type {ClipStorage} from './clipStorage.ts';

/** Creates `directory` if it is missing. Only the server's system user can read the files. */
export function createDiskStorage(directory: string): ClipStorage {
  mkdirSync(directory, {recursive: true, mode: 0o700});
  return {
    async write(key, content) {
      // The phone deletes its copy when the upload succeeds, so the file is flushed first.
      const file = createWriteStream(join(directory, key), {mode: 0o600, flush: true});
      try {
        await pipeline(content, file);
      } finally {
        // After an early error the file may still be opening, which would undo a `delete`.
        if (!file.closed) {
          await new Promise<void>(resolve => file.once('close', resolve));
        }
      }
      return file.bytesWritten;
    },
    read: async (key, range) => (await open(join(directory, key))).createReadStream(range),
    delete: key => rm(join(directory, key), {force: true}),
  };
}
