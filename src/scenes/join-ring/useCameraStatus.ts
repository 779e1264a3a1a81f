import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';
import {useServices} from 'services';

/** `hidden` while the permission is undecided, the keyboard needs the room, or the camera is not needed. */
export type CameraStatus = 'hidden' | 'scanning' | 'denied' | 'failed';

export function useCameraStatus(isNeeded: boolean): {
  cameraStatus: CameraStatus;
  reportCameraError: () => void;
} {
  const {qrScanner} = useServices();
  const isFocused = useIsFocused();
  const [status, setStatus] = useState<CameraStatus>('hidden');
  const [isKeyboardOpen, setIsKeyboardOpen] = useState(false);

  useEffect(() => {
    if (isNeeded) {
      qrScanner.requestPermission().then(
        isGranted => setStatus(isGranted ? 'scanning' : 'denied'),
        () => setStatus('failed'),
      );
    }
  }, [isNeeded, qrScanner]);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsKeyboardOpen(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsKeyboardOpen(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return {
    cameraStatus: isNeeded && isFocused && !isKeyboardOpen ? status : 'hidden',
    reportCameraError: () => setStatus('failed'),
  };
}
