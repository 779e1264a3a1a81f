import {useCallback, useEffect, useImperativeHandle, useRef, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  useCameraPermission,
  useMicrophonePermission,
  useVideoOutput,
  type Recorder,
} from 'react-native-vision-camera';
import type {Recording, VideoCamera, ViewfinderProps} from 'services/clips';
import {useIsForeground} from '../appState';

function runRecorder(recorder: Recorder): Promise<Recording> {
  return new Promise((resolve, reject) => {
    const uri = `file://${recorder.filePath}`;
    recorder
      .startRecording(
        () => resolve({uri, isInterrupted: false}),
        // iOS reports a phone call or a full disk as an error, and usually still finalizes the file.
        () => resolve({uri, isInterrupted: true}),
      )
      .catch(reject);
  });
}

function Viewfinder({ref, isActive, hasAudio, onReady, onError}: ViewfinderProps): ReactElement {
  const videoOutput = useVideoOutput({enableAudio: hasAudio});
  const recorderRef = useRef<Recorder>(null);
  const isForeground = useIsForeground();

  const stopRecording = useCallback(() => {
    // It rejects when the recording has already ended, which recordVideo reports.
    recorderRef.current?.stopRecording().catch(() => undefined);
  }, []);

  const isRunning = isActive && isForeground;
  // Finalizes the file before the session stops or the system suspends the app.
  useEffect(() => (isRunning ? stopRecording : undefined), [isRunning, stopRecording]);

  useImperativeHandle(ref, () => ({
    async recordVideo(maxDurationSec) {
      recorderRef.current = await videoOutput.createRecorder({maxDuration: maxDurationSec});
      return runRecorder(recorderRef.current);
    },
    stopRecording,
  }));

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device="back"
      outputs={[videoOutput]}
      isActive={isRunning}
      // Android's default surface ignores the rounded corners of its parent.
      implementationMode="compatible"
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onStarted={onReady}
      onError={onError}
    />
  );
}

export const videoCamera: VideoCamera = {useCameraPermission, useMicrophonePermission, Viewfinder};
