import {createElement, useEffect, useImperativeHandle, useState} from 'react';
import {View} from 'react-native';
import {MEGABYTE} from '@domain';
import type {
  ClipServices,
  Permission,
  PhotoLibraryStatus,
  Recording,
  VideoPlayerProps,
  ViewfinderProps,
} from 'services/clips';

const RECORDING_URI = 'file:///tmp/recording.mov';
const COMPRESSED_URI = 'file:///tmp/compressed.mp4';
const THUMBNAIL_URI = 'file:///tmp/thumbnail.jpg';

type PermissionStatus = 'undetermined' | 'granted' | 'denied';

/** The camera, photo library, compressor and file storage of one phone. */
export class FakeClipDevice {
  /** The size in bytes of each stored file, by path. */
  readonly files = new Map<string, number>();
  readonly savedVideoUris: string[] = [];
  readonly permissions: Record<'camera' | 'microphone', PermissionStatus> = {
    camera: 'granted',
    microphone: 'granted',
  };
  photoLibraryStatus: PhotoLibraryStatus = 'saved';
  durationSec = 60;
  originalBytes = 90 * MEGABYTE;
  /** Null makes compression fail. */
  compressedBytes: number | null = 12 * MEGABYTE;
  thumbnailBytes = 20_000;
  /** The props of the last render of each component. */
  viewfinderProps: ViewfinderProps | undefined;
  playerProps: VideoPlayerProps | undefined;
  private finishRecording: ((recording: Recording) => void) | undefined;

  readonly services: ClipServices = {
    clipFiles: {
      getUri: path => `file:///clips/${path}`,
      importFile: async (uri, path) => void this.files.set(path, this.getSourceBytes(uri)),
      getSizeBytes: async path =>
        this.files.get(path) ?? Promise.reject(new Error(`No file exists at ${path}.`)),
      listClipIds: async () => [...this.files.keys()].map(path => path.split('/')[0] ?? ''),
      deleteClipFiles: async clipId =>
        [...this.files.keys()]
          .filter(path => path.startsWith(`${clipId}/`))
          .forEach(path => this.files.delete(path)),
      createUploadForm: async (videoPath, thumbnailPath) =>
        ({videoPath, thumbnailPath}) as unknown as FormData,
    },
    photoLibrary: {
      pickVideo: async () => 'file:///tmp/picked.mp4',
      saveVideo: async uri => {
        if (this.photoLibraryStatus === 'saved') {
          this.savedVideoUris.push(uri);
        }
        return this.photoLibraryStatus;
      },
    },
    videoCamera: {
      useCameraPermission: () => usePermission(this.permissions.camera),
      useMicrophonePermission: () => usePermission(this.permissions.microphone),
      Viewfinder: props => {
        this.viewfinderProps = props;
        useEffect(() => {
          this.viewfinderProps?.onReady();
          return () => this.endRecording();
        }, []);
        useImperativeHandle(props.ref, () => ({
          recordVideo: maxDurationSec =>
            new Promise(resolve => {
              this.finishRecording = resolve;
              setTimeout(() => this.endRecording(), maxDurationSec * 1000);
            }),
          stopRecording: () => this.endRecording(),
        }));
        return null;
      },
    },
    VideoPlayer: props => {
      this.playerProps = props;
      return createElement(View, {testID: 'video-player'});
    },
    videoProcessor: {
      getDurationSec: async () => this.durationSec,
      createThumbnail: async () => THUMBNAIL_URI,
      compressVideo: async () =>
        this.compressedBytes === null
          ? Promise.reject(new Error('FakeClipDevice.compressedBytes is null.'))
          : COMPRESSED_URI,
    },
  };

  endRecording({isInterrupted = false} = {}): void {
    this.finishRecording?.({uri: RECORDING_URI, isInterrupted});
  }

  private getSourceBytes(uri: string): number {
    const sizes: Record<string, number | null> = {
      [COMPRESSED_URI]: this.compressedBytes,
      [THUMBNAIL_URI]: this.thumbnailBytes,
    };
    return sizes[uri] ?? this.originalBytes;
  }
}

function usePermission(initialStatus: PermissionStatus): Permission {
  const [status, setStatus] = useState(initialStatus);
  return {
    hasPermission: status === 'granted',
    canRequestPermission: status === 'undetermined',
    async requestPermission() {
      setStatus('granted');
      return true;
    },
  };
}
