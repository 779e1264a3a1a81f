import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import type {QrCameraProps} from 'services/invitations';

/** A new array would create a new output. */
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

/** For iOS. The barcode scanner package, which Android uses, is not linked here and throws on import. */
export function useQrOutput({onScan}: QrCameraProps): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned: objects =>
      objects.filter(isScannedCode).forEach(({value}) => value && onScan(value)),
  });
}
