import {createSelector} from '@reduxjs/toolkit';
import type {RootState} from './reducer';
import {selectUserId} from './selectors';
import type {ClipUpload} from './slices/clipUploads';

export const selectOwnClipUploads = createSelector(
  [(state: RootState) => state.clipUploads.uploads, selectUserId],
  (uploads, userId) => uploads.filter(upload => upload.userId === userId),
);

export function selectClipUpload(state: RootState, clipId: string): ClipUpload | undefined {
  return selectOwnClipUploads(state).find(({id}) => id === clipId);
}

export function selectNextClipUpload(state: RootState): ClipUpload | undefined {
  return selectOwnClipUploads(state).find(({status}) => status === 'queued');
}
