import type {ClipStorage} from './storage/clipStorage.ts';

export const FILE_KINDS = ['video', 'thumbnail'] as const;

export type FileKind = (typeof FILE_KINDS)[number];

export interface StoredFile {
  key: string;
  sizeBytes: number;
}

export function getFileKey(storageId: string, kind: FileKind): string {
  return `${storageId}.${kind}`;
}

export async function deleteFiles(storage: ClipStorage, storageId: string): Promise<void> {
  await Promise.all(FILE_KINDS.map(kind => storage.delete(getFileKey(storageId, kind))));
}
