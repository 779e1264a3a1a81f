import {Readable} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import type {ClipStorage} from '../src/features/clips/storage/clipStorage.ts';

export function createMemoryClipStorage(): ClipStorage {
  const files = new Map<string, Buffer>();
  return {
    async write(key, content) {
      const file = await buffer(content);
      files.set(key, file);
      return file.length;
    },
    async read(key, {start, end}) {
      const file = files.get(key);
      if (!file) {
        throw new Error(`No file has the key ${key}.`);
      }
      return Readable.from(file.subarray(start, end + 1));
    },
    delete: async key => void files.delete(key),
  };
}
