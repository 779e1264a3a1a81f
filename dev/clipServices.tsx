import {useEffect, useImperativeHandle, useRef, useState, type ReactElement} from 'react';
import type {
  ClipFiles,
  ClipServices,
  Permission,
  VideoPlayerProps,
  ViewfinderProps,
} from 'services/clips';
import thumbnailUrl from '../backend/dev/seed/media/kick.jpg';
import videoUrl from '../backend/dev/seed/media/kick.mp4';

const FILE_KEY_PREFIX = 'clip-file:';
const FILL_STYLE = {position: 'absolute', inset: 0, width: '100%', height: '100%'} as const;

/** `localStorage.setItem('permission:camera', 'denied')` previews a denial. */
function readPermission(name: 'camera' | 'microphone' | 'photos'): string | null {
  return localStorage.getItem(`permission:${name}`);
}

function usePermission(name: 'camera' | 'microphone'): Permission {
  const [status, setStatus] = useState(() => readPermission(name));
  return {
    hasPermission: status === 'granted',
    canRequestPermission: status === null,
    async requestPermission() {
      localStorage.setItem(`permission:${name}`, 'granted');
      setStatus('granted');
      return true;
    },
  };
}

const listPaths = (): string[] =>
  Object.keys(localStorage)
    .filter(key => key.startsWith(FILE_KEY_PREFIX))
    .map(key => key.slice(FILE_KEY_PREFIX.length));
const getUri = (path: string): string => localStorage.getItem(FILE_KEY_PREFIX + path) ?? '';

async function readFile(path: string): Promise<Blob> {
  if (getUri(path) === '') {
    throw new Error(`No file exists at ${path}.`);
  }
  return (await fetch(getUri(path))).blob();
}

/** A file is a localStorage entry that holds the URL of the sample video or its thumbnail. */
const clipFiles: ClipFiles = {
  getUri,
  importFile: async (sourceUri, path) => localStorage.setItem(FILE_KEY_PREFIX + path, sourceUri),
  getSizeBytes: async path => (await readFile(path)).size,
  listClipIds: async () => [...new Set(listPaths().map(path => path.split('/')[0] ?? ''))],
  deleteClipFiles: async clipId =>
    listPaths()
      .filter(path => path.startsWith(clipId))
      .forEach(path => localStorage.removeItem(FILE_KEY_PREFIX + path)),
  async createUploadForm(videoPath, thumbnailPath) {
    const form = new FormData();
    form.append('video', await readFile(videoPath));
    if (thumbnailPath !== null) {
      form.append('thumbnail', await readFile(thumbnailPath));
    }
    return form;
  },
};

function getDurationSec(uri: string): Promise<number> {
  return new Promise((resolve, reject) => {
    const video = document.createElement('video');
    video.onloadedmetadata = () => resolve(video.duration);
    video.onerror = () => reject(new Error(`The browser cannot decode ${uri}.`));
    video.src = uri;
  });
}

/** Loops the sample video, which is also every recording. */
function Viewfinder({ref, onReady}: ViewfinderProps): ReactElement {
  const stopRef = useRef<() => void>(null);
  useEffect(() => () => stopRef.current?.(), []);
  useImperativeHandle(ref, () => ({
    recordVideo: maxDurationSec =>
      new Promise(resolve => {
        stopRef.current = () => resolve({uri: videoUrl, isInterrupted: false});
        setTimeout(stopRef.current, maxDurationSec * 1000);
      }),
    stopRecording: () => stopRef.current?.(),
  }));
  return (
    <video
      src={videoUrl}
      style={{...FILL_STYLE, objectFit: 'cover'}}
      autoPlay
      loop
      muted
      onLoadedData={onReady}
    />
  );
}

function VideoPlayer({
  uri,
  isPaused,
  startPositionSec = 0,
  onProgress,
  onError,
}: VideoPlayerProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (isPaused) {
      videoRef.current?.pause();
    } else {
      // The browser's autoplay policy may reject it. The controls still start playback.
      videoRef.current?.play().catch(() => undefined);
    }
  }, [isPaused]);
  return (
    <video
      ref={videoRef}
      src={`${uri}#t=${startPositionSec}`}
      style={FILL_STYLE}
      controls
      playsInline
      onTimeUpdate={event => onProgress?.(event.currentTarget.currentTime)}
      onError={onError}
    />
  );
}

export const clipServices: ClipServices = {
  clipFiles,
  photoLibrary: {
    pickVideo: async () => videoUrl,
    saveVideo: async () => (readPermission('photos') === 'denied' ? 'denied' : 'saved'),
  },
  videoCamera: {
    useCameraPermission: () => usePermission('camera'),
    useMicrophonePermission: () => usePermission('microphone'),
    Viewfinder,
  },
  VideoPlayer,
  videoProcessor: {
    getDurationSec,
    createThumbnail: async () => thumbnailUrl,
    compressVideo: async uri => uri,
  },
};
