import {isClipTooLong, MAX_CLIP_BYTES} from '@domain';
import {isTransientError, requireBody, sendRequest, type ApiResult} from 'data/api/client';
import {clipsApi, type Clip} from 'data/api/clips';
import {storeThumbnail} from './clipImport';
import {
  clipProgressChanged,
  clipUploadChanged,
  clipUploadsRemoved,
  type ClipProgress,
  type ClipUpload,
} from './slices/clipUploads';
import type {AppThunk} from './store';

export interface ClipFailure {
  errorCode: string;
  /** Whether a later attempt can succeed without the user changing anything. */
  isTransient: boolean;
}

const createPermanentFailure = (errorCode: string): ClipFailure => ({
  errorCode,
  isTransient: false,
});

function reportProgress(progress: ClipProgress, signal: AbortSignal): AppThunk {
  return dispatch => {
    if (!signal.aborted) {
      dispatch(clipProgressChanged(progress));
    }
  };
}

/** Sets `uploadPath` to a file within the limits, or returns why there is none. */
export function prepareClip(
  {id, durationSec, originalPath, thumbnailPath}: ClipUpload,
  signal: AbortSignal,
): AppThunk<Promise<ClipFailure | undefined>> {
  return async (dispatch, _getState, {clipFiles, videoProcessor}) => {
    if (isClipTooLong(durationSec)) {
      return createPermanentFailure('clip_too_long');
    }
    const onProgress = (fraction: number): void =>
      dispatch(reportProgress({id, phase: 'compressing', fraction}, signal));
    onProgress(0);
    const compressedPath = `${id}/compressed.mp4`;
    const uploadPath = await videoProcessor
      .compressVideo(clipFiles.getUri(originalPath), {signal, onProgress})
      .then(uri => clipFiles.importFile(uri, compressedPath))
      .then(
        () => compressedPath,
        () => originalPath,
      );
    const sizeBytes = await clipFiles.getSizeBytes(uploadPath).catch(() => null);
    if (signal.aborted) {
      return undefined;
    }
    if (sizeBytes === null) {
      return createPermanentFailure('clip_file_missing');
    }
    if (sizeBytes > MAX_CLIP_BYTES) {
      return createPermanentFailure('clip_too_large');
    }
    // On Android a thumbnail has the video's dimensions, so that of a 4K original can exceed the limit.
    if (thumbnailPath === null) {
      await dispatch(storeThumbnail(id, uploadPath));
    }
    dispatch(clipUploadChanged({id, uploadPath}));
    return undefined;
  };
}

function toOutcome(id: string, result: ApiResult<Clip>): Clip | ClipFailure {
  const {data, error} = requireBody(result, body => body?.id === id);
  return error ? {errorCode: error.code, isTransient: isTransientError(error)} : data;
}

/** Sends the file at `uploadPath`, unless the server already has the clip. */
export function sendClip(
  {id, athleteId, ringId, thumbnailPath}: ClipUpload,
  uploadPath: string,
  signal: AbortSignal,
): AppThunk<Promise<Clip | ClipFailure>> {
  return async (dispatch, _getState, {clipFiles}) => {
    const lookup = await dispatch(sendRequest<Clip>({url: `/clips/${id}`, signal}));
    if (lookup.error?.code !== 'clip_not_found') {
      return toOutcome(id, lookup);
    }
    // XMLHttpRequest reports a missing file as a network error, which would be retried forever.
    const form = await clipFiles
      .getSizeBytes(uploadPath)
      .then(() => clipFiles.createUploadForm(uploadPath, thumbnailPath))
      .catch(() => null);
    if (form === null) {
      return createPermanentFailure('clip_file_missing');
    }
    const onProgress = (fraction: number): void =>
      dispatch(reportProgress({id, phase: 'uploading', fraction}, signal));
    onProgress(0);
    const response = await dispatch(
      sendRequest<Clip>({
        method: 'post',
        url: '/clips',
        params: {id, athleteId, ringId},
        data: form,
        headers: {'Content-Type': 'multipart/form-data'},
        timeout: 0,
        signal,
        onUploadProgress: ({progress = 0}) => onProgress(progress),
      }),
    );
    return toOutcome(id, response);
  };
}

/** Replaces the upload with the server's clip, so that a list never omits it. */
export function confirmClip(clip: Clip): AppThunk {
  return dispatch => {
    dispatch(
      clipsApi.util.updateQueryData('listClips', clip.athleteId, clips => {
        if (clips.every(({id}) => id !== clip.id)) {
          clips.unshift(clip);
        }
      }),
    );
    dispatch(clipUploadsRemoved([clip.id]));
    dispatch(clipsApi.util.invalidateTags(['clips']));
  };
}
