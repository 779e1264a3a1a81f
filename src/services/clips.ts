import type {ComponentType, Ref} from 'react';

/**
 * The app's own storage for clips that the server has not confirmed. A `path` is
 * `<clip id>/<file name>`: it is relative, because iOS moves the app's container on an update.
 */
export interface ClipFiles {
  getUri(path: string): string;
  /** Moves the temporary file at `sourceUri` to `path`, replacing any file there. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Rejects when no file exists at `path`. */
  getSizeBytes(path: string): Promise<number>;
  listClipIds(): Promise<string[]>;
  deleteClipFiles(clipId: string): Promise<void>;
  /** Returns the body of `POST /clips`. */
  createUploadForm(videoPath: string, thumbnailPath: string | null): Promise<FormData>;
}

export interface CompressionOptions {
  signal: AbortSignal;
  /** `fraction` is in the range 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** Each method rejects when it cannot read or convert the video at `uri`. */
export interface VideoProcessor {
  getDurationSec(uri: string): Promise<number>;
  /** Returns the URI of a temporary JPEG. */
  createThumbnail(uri: string): Promise<string>;
  /** Returns the URI of a temporary H.264 MP4. */
  compressVideo(uri: string, options: CompressionOptions): Promise<string>;
}

export type PhotoLibraryStatus = 'saved' | 'denied' | 'failed';

export interface PhotoLibrary {
  /** Returns the URI of a temporary copy, or null when the user cancels. */
  pickVideo(): Promise<string | null>;
  saveVideo(uri: string): Promise<PhotoLibraryStatus>;
}

export interface Permission {
  hasPermission: boolean;
  /** False once only the system settings can grant it. */
  canRequestPermission: boolean;
  requestPermission: () => Promise<boolean>;
}

export interface Recording {
  uri: string;
  /** True when the system ended the recording. The file may then be unreadable. */
  isInterrupted: boolean;
}

export interface ViewfinderHandle {
  /** Resolves when the recording ends, for any reason. Rejects when it cannot start. */
  recordVideo(maxDurationSec: number): Promise<Recording>;
  stopRecording(): void;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  isActive: boolean;
  hasAudio: boolean;
  onReady: () => void;
  onError: () => void;
}

export interface VideoCamera {
  useCameraPermission: () => Permission;
  useMicrophonePermission: () => Permission;
  /** Fills its parent. Unmounting it ends a recording. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

export interface VideoPlayerProps {
  uri: string;
  isPaused: boolean;
  startPositionSec?: number;
  onProgress?: (positionSec: number) => void;
  onError: () => void;
}

export interface ClipServices {
  clipFiles: ClipFiles;
  photoLibrary: PhotoLibrary;
  videoCamera: VideoCamera;
  /** Fills its parent, with the platform's controls for seeking and full screen. */
  VideoPlayer: ComponentType<VideoPlayerProps>;
  videoProcessor: VideoProcessor;
}
