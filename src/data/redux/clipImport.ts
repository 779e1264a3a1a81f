import {v4 as generateUuid} from 'uuid';
import {isClipTooLong, MAX_THUMBNAIL_BYTES} from '@domain';
import type {PhotoLibraryStatus} from 'services/clips';
import {
  clipDraftStored,
  clipUploadChanged,
  type ClipTarget,
  type ClipUpload,
} from './slices/clipUploads';
import type {AppThunk} from './store';

/** `userId` is explicit, because the session can expire during a recording. */
type OwnedTarget = ClipTarget & {userId: string};

export type ClipImport = ClipUpload | {importErrorCode: string};

/** A thumbnail is optional, so a failure leaves `thumbnailPath` null. */
export function storeThumbnail(id: string, videoPath: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {clipFiles, videoProcessor}) => {
    const thumbnailPath = `${id}/thumbnail.jpg`;
    const sizeBytes = await videoProcessor
      .createThumbnail(clipFiles.getUri(videoPath))
      .then(uri => clipFiles.importFile(uri, thumbnailPath))
      .then(() => clipFiles.getSizeBytes(thumbnailPath))
      .catch(() => Infinity);
    if (sizeBytes <= MAX_THUMBNAIL_BYTES) {
      dispatch(clipUploadChanged({id, thumbnailPath}));
    }
  };
}

export function saveToPhotoLibrary(upload: ClipUpload): AppThunk<Promise<PhotoLibraryStatus>> {
  return async (dispatch, _getState, {clipFiles, photoLibrary}) => {
    const photoLibraryStatus = await photoLibrary.saveVideo(clipFiles.getUri(upload.originalPath));
    dispatch(clipUploadChanged({id: upload.id, photoLibraryStatus}));
    return photoLibraryStatus;
  };
}

function storeDraft(
  target: OwnedTarget,
  uri: string,
  source: 'camera' | 'library',
): AppThunk<Promise<ClipImport>> {
  return async (dispatch, _getState, {clipFiles, videoProcessor}) => {
    const durationSec = await videoProcessor.getDurationSec(uri).catch(() => null);
    if (durationSec === null) {
      return {importErrorCode: source === 'camera' ? 'recording_failed' : 'video_unsupported'};
    }
    if (source === 'library' && isClipTooLong(durationSec)) {
      return {importErrorCode: 'clip_too_long'};
    }
    const id = generateUuid();
    // AVFoundation selects its demuxer by the file extension.
    const originalPath = `${id}/original.${/\.mov$/i.test(uri) ? 'mov' : 'mp4'}`;
    try {
      await clipFiles.importFile(uri, originalPath);
    } catch {
      return {importErrorCode: 'phone_storage_full'};
    }
    const draft: ClipUpload = {
      ...target,
      id,
      createdAt: new Date().toISOString(),
      durationSec,
      status: 'draft',
      errorCode: null,
      originalPath,
      uploadPath: null,
      thumbnailPath: null,
      // Stays `failed` if the process ends before saveToPhotoLibrary has finished.
      photoLibraryStatus: source === 'camera' ? 'failed' : null,
    };
    dispatch(clipDraftStored(draft));
    await dispatch(storeThumbnail(id, originalPath));
    return draft;
  };
}

/** Stores the recording at `uri` as a draft and saves a copy to the photo library. */
export function importRecording(target: OwnedTarget, uri: string): AppThunk<Promise<ClipImport>> {
  return async (dispatch, _getState, {photoLibrary}) => {
    const result = await dispatch(storeDraft(target, uri, 'camera'));
    if ('id' in result) {
      await dispatch(saveToPhotoLibrary(result));
      return result;
    }
    // The file is still at `uri`, which the system may purge.
    const isSaved = (await photoLibrary.saveVideo(uri)) === 'saved';
    return isSaved ? {importErrorCode: 'recording_only_in_library'} : result;
  };
}

/** Stores a video from the photo library as a draft. Returns null when the user cancels. */
export function importLibraryVideo(target: OwnedTarget): AppThunk<Promise<ClipImport | null>> {
  return (dispatch, _getState, {photoLibrary}) =>
    photoLibrary.pickVideo().then(
      uri => (uri === null ? null : dispatch(storeDraft(target, uri, 'library'))),
      () => ({importErrorCode: 'library_unavailable'}),
    );
}
