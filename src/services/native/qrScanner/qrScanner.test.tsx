import {render, renderHook} from '@testing-library/react-native';
import {useObjectOutput, VisionCamera} from 'react-native-vision-camera';
import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';
import {qrScanner} from '.';
import {useQrOutput as useAndroidQrOutput} from './useQrOutput.android';

jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  VisionCamera: {requestCameraPermission: jest.fn(async () => true)},
  isScannedCode: object => 'value' in object,
  useCameraDevice: () => ({}),
  useObjectOutput: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

test.each([
  ['not-determined', true, 1],
  ['authorized', true, 0],
  ['denied', false, 0],
  ['restricted', false, 0],
])('the status %s resolves to %s after %i requests', async (status, isGranted, requestCount) => {
  VisionCamera.requestCameraPermission.mockClear();
  VisionCamera.cameraPermissionStatus = status;
  expect(await qrScanner.requestPermission()).toBe(isGranted);
  expect(VisionCamera.requestCameraPermission).toHaveBeenCalledTimes(requestCount);
});

test('iOS reports the text of each readable QR code', () => {
  const onScan = jest.fn();
  render(<qrScanner.Camera onScan={onScan} onError={jest.fn()} />);
  const [{types, onObjectsScanned}] = useObjectOutput.mock.lastCall;
  onObjectsScanned([{value: 'text'}, {value: undefined}, {faceID: 1}]);
  expect(types).toEqual(['qr']);
  expect(onScan.mock.calls).toEqual([['text']]);
});

test('Android reports the text of each readable QR code', () => {
  const onScan = jest.fn();
  renderHook(() => useAndroidQrOutput({onScan, onError: jest.fn()}));
  const [{barcodeFormats, onBarcodeScanned}] = useBarcodeScannerOutput.mock.lastCall;
  onBarcodeScanned([{rawValue: 'text'}, {rawValue: undefined}]);
  expect(barcodeFormats).toEqual(['qr-code']);
  expect(onScan.mock.calls).toEqual([['text']]);
});
