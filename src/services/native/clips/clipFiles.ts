import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type {ClipFiles} from 'services/clips';

const CLIP_DIRECTORY = `${DocumentDirectoryPath}/clips`;

const toAbsolutePath = (path: string): string => `${CLIP_DIRECTORY}/${path}`;
const getUri = (path: string): string => `file://${encodeURI(toAbsolutePath(path))}`;

async function deleteIfPresent(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}

/** React Native's FormData reads a part with a `uri` from the file, outside JavaScript. */
function createFilePart(path: string, type: string): Blob {
  return {uri: getUri(path), name: path.split('/').at(-1), type} as unknown as Blob;
}

export const clipFiles: ClipFiles = {
  getUri,
  async importFile(sourceUri, path) {
    const destination = toAbsolutePath(path);
    await mkdir(destination.slice(0, destination.lastIndexOf('/')), {
      NSURLIsExcludedFromBackupKey: true,
    });
    // On iOS, moveFile rejects when the destination exists.
    await deleteIfPresent(destination);
    // moveFile strips the file:// scheme but does not decode the path.
    await moveFile(decodeURIComponent(sourceUri), destination);
  },
  getSizeBytes: async path => (await stat(toAbsolutePath(path))).size,
  listClipIds: async () => ((await exists(CLIP_DIRECTORY)) ? readdir(CLIP_DIRECTORY) : []),
  deleteClipFiles: clipId => deleteIfPresent(toAbsolutePath(clipId)),
  async createUploadForm(videoPath, thumbnailPath) {
    const form = new FormData();
    // The server reads the container from the file, and ignores this type.
    form.append('video', createFilePart(videoPath, 'video/mp4'));
    if (thumbnailPath !== null) {
      form.append('thumbnail', createFilePart(thumbnailPath, 'image/jpeg'));
    }
    return form;
  },
};
