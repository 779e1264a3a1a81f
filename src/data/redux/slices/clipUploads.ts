import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {PhotoLibraryStatus} from 'services/clips';
import {signedOut} from './session';

/** The result that a clip is attached to. */
export interface ClipTarget {
  athleteId: string;
  ringId: string;
}

/** A clip that the server has not confirmed. Paths are those of `ClipFiles`. */
export interface ClipUpload extends ClipTarget {
  id: string;
  userId: string;
  createdAt: string;
  durationSec: number;
  /** Only a `queued` clip is sent. A `draft` has not been attached yet. */
  status: 'draft' | 'queued' | 'cancelled' | 'refused';
  /** The refusal or, while queued, the error of the last attempt. */
  errorCode: string | null;
  originalPath: string;
  /** The file to send, which is the original if compression failed. Null before compression. */
  uploadPath: string | null;
  thumbnailPath: string | null;
  /** Null for a video that was picked from the library. */
  photoLibraryStatus: PhotoLibraryStatus | null;
}

export interface ClipProgress {
  id: string;
  phase: 'compressing' | 'uploading';
  fraction: number;
}

export interface ClipUploadsState {
  /** Those of every account that has used this phone, oldest first. */
  uploads: ClipUpload[];
  /** Not persisted. */
  progress: ClipProgress | null;
}

type UploadChanges = Partial<ClipUpload> & {id: string};

const initialState: ClipUploadsState = {uploads: [], progress: null};

function updateUpload(state: ClipUploadsState, changes: UploadChanges): void {
  const upload = state.uploads.find(({id}) => id === changes.id);
  if (upload) {
    Object.assign(upload, changes);
  }
}

export const clipUploadsSlice = createSlice({
  name: 'clipUploads',
  initialState,
  reducers: {
    clipDraftStored(state, {payload}: PayloadAction<ClipUpload>) {
      state.uploads.push(payload);
    },
    clipUploadChanged: (state, {payload}: PayloadAction<UploadChanges>) =>
      updateUpload(state, payload),
    clipUploadQueued: (state, {payload: id}: PayloadAction<string>) =>
      updateUpload(state, {id, status: 'queued', errorCode: null}),
    clipUploadCancelled: (state, {payload: id}: PayloadAction<string>) =>
      updateUpload(state, {id, status: 'cancelled', errorCode: null}),
    /** `runClipFileCleanup` then deletes their files. */
    clipUploadsRemoved(state, {payload: ids}: PayloadAction<string[]>) {
      if (state.uploads.some(({id}) => ids.includes(id))) {
        state.uploads = state.uploads.filter(({id}) => !ids.includes(id));
      }
    },
    clipProgressChanged(state, {payload}: PayloadAction<ClipProgress | null>) {
      state.progress = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(signedOut, (state, {payload}) => {
      state.uploads = state.uploads.filter(({userId}) => userId !== payload.userId);
    }),
});

export const {
  clipDraftStored,
  clipUploadChanged,
  clipUploadQueued,
  clipUploadCancelled,
  clipUploadsRemoved,
  clipProgressChanged,
} = clipUploadsSlice.actions;
