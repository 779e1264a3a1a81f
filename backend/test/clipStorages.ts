import {mkdtempSync} from 'node:fs';
import {readdir, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {afterAll} from 'vitest';
import type {ClipStorage} from '../src/features/clips/storage/clipStorage.ts';
import {createDiskStorage} from '../src/features/clips/storage/diskStorage.ts';
import {createS3Client, createS3Storage} from '../src/features/clips/storage/s3Storage.ts';
import {startS3Server} from './s3Server.ts';

export interface TestStorage {
  clipStorage: ClipStorage;
  /** Sorted, and including the keys of partial data. */
  listKeys(): Promise<string[]>;
}

export function useDiskStorage(): TestStorage & {directory: string} {
  const directory = mkdtempSync(join(tmpdir(), 'ringtally-clips-'));
  afterAll(() => rm(directory, {recursive: true}));
  return {
    directory,
    clipStorage: createDiskStorage(directory),
    listKeys: async () => (await readdir(directory)).sort(),
  };
}

export async function useS3Storage(): Promise<TestStorage> {
  const {settings, stop} = await startS3Server();
  afterAll(stop);
  const client = createS3Client(settings);
  return {
    clipStorage: createS3Storage(settings),
    async listKeys() {
      const {Contents = []} = await client.listObjectsV2({Bucket: settings.bucket});
      const {Uploads = []} = await client.listMultipartUploads({Bucket: settings.bucket});
      return [...Contents, ...Uploads].map(({Key = ''}) => Key).sort();
    },
  };
}
