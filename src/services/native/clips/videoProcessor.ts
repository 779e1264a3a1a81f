import {createVideoThumbnail, getVideoMetaData, Video} from 'react-native-compressor';
import type {VideoProcessor} from 'services/clips';

const MAX_DIMENSION_PX = 1280;
const PROGRESS_STEP_PERCENT = 5;
const METADATA_TIMEOUT_MS = 10_000;

export const videoProcessor: VideoProcessor = {
  getDurationSec(uri) {
    return new Promise((resolve, reject) => {
      // On iOS, getVideoMetaData never settles for a file without a video track.
      const timer = setTimeout(
        () => reject(new Error(`getVideoMetaData timed out after ${METADATA_TIMEOUT_MS} ms.`)),
        METADATA_TIMEOUT_MS,
      );
      void getVideoMetaData(uri)
        .then(({duration}) => resolve(duration), reject)
        .finally(() => clearTimeout(timer));
    });
  },
  async createThumbnail(uri) {
    const {path} = await createVideoThumbnail(uri);
    // Android returns a URI, iOS a path.
    return path.startsWith('file://') ? path : `file://${path}`;
  },
  async compressVideo(uri, {signal, onProgress}) {
    const outputUri = await Video.compress(
      uri,
      {
        maxSize: MAX_DIMENSION_PX,
        progressDivider: PROGRESS_STEP_PERCENT,
        getCancellationId: id =>
          signal.addEventListener('abort', () => Video.cancelCompression(id)),
      },
      onProgress,
    );
    // On iOS, a failed export resolves with the input.
    if (outputUri === uri) {
      throw new Error('Video.compress returned its input file.');
    }
    return outputUri;
  },
};
