import {useState} from 'react';
import {useServices} from 'services';

export type CameraBlocker = 'request' | 'cameraDenied' | 'microphoneDenied' | 'cameraFailed';

export interface CameraAccess {
  /** Why the viewfinder cannot be shown, if it cannot. */
  blocker: CameraBlocker | undefined;
  hasAudio: boolean;
  isReady: boolean;
  requestPermissions: () => void;
  skipAudio: () => void;
  reportReady: () => void;
  reportError: () => void;
  restartCamera: () => void;
}

export function useCameraAccess(): CameraAccess {
  const {useCameraPermission, useMicrophonePermission} = useServices().videoCamera;
  const camera = useCameraPermission();
  const microphone = useMicrophonePermission();
  const [isAudioSkipped, setIsAudioSkipped] = useState(false);
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');

  function findBlocker(): CameraBlocker | undefined {
    if (!camera.hasPermission) {
      return camera.canRequestPermission ? 'request' : 'cameraDenied';
    }
    if (!microphone.hasPermission && !isAudioSkipped) {
      return microphone.canRequestPermission ? 'request' : 'microphoneDenied';
    }
    return status === 'failed' ? 'cameraFailed' : undefined;
  }

  async function requestPermissions(): Promise<void> {
    const hasCamera = camera.hasPermission || (await camera.requestPermission());
    if (hasCamera && microphone.canRequestPermission) {
      await microphone.requestPermission();
    }
  }

  return {
    blocker: findBlocker(),
    hasAudio: microphone.hasPermission,
    isReady: status === 'ready',
    requestPermissions: () => void requestPermissions(),
    skipAudio: () => setIsAudioSkipped(true),
    reportReady: () => setStatus('ready'),
    reportError: () => setStatus('failed'),
    restartCamera: () => setStatus('starting'),
  };
}
