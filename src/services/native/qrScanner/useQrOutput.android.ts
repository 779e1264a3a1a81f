import type {CameraOutput} from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type {QrCameraProps} from 'services/invitations';

/** A new array would create a new output. */
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export function useQrOutput({onScan, onError}: QrCameraProps): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes => barcodes.forEach(({rawValue}) => rawValue && onScan(rawValue)),
    onError,
  });
}
