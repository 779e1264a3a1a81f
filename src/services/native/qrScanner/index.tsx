import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Camera, useCameraDevice, VisionCamera} from 'react-native-vision-camera';
import type {QrCameraProps, QrScanner} from 'services/invitations';
import {useIsForeground} from '../appState';
import {useQrOutput} from './useQrOutput';

function QrCamera(props: QrCameraProps): ReactElement | null {
  const device = useCameraDevice('back');
  const output = useQrOutput(props);
  const isForeground = useIsForeground();
  return device ? (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={isForeground}
      outputs={[output]}
      // Android's default surface ignores the rounded corners of its parent.
      implementationMode="compatible"
      onError={props.onError}
    />
  ) : null;
}

export const qrScanner: QrScanner = {
  async requestPermission() {
    const status = VisionCamera.cameraPermissionStatus;
    return status === 'not-determined'
      ? VisionCamera.requestCameraPermission()
      : status === 'authorized';
  },
  Camera: QrCamera,
};
