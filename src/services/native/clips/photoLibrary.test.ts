import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import {PermissionsAndroid, Platform} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import {photoLibrary} from './photoLibrary';

jest.mock('@react-native-camera-roll/camera-roll', () => ({CameraRoll: {saveAsset: jest.fn()}}));
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

const URI = 'file:///tmp/video.mov';

afterEach(() => jest.restoreAllMocks());

test.each([
  [{assets: [{uri: URI}]}, URI],
  [{didCancel: true}, null],
])('the picker’s response %j returns %s', async (response, expectedUri) => {
  jest.mocked(launchImageLibrary).mockResolvedValue(response);

  expect(await photoLibrary.pickVideo()).toBe(expectedUri);
});

test('a picker error rejects', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({errorCode: 'others'});

  await expect(photoLibrary.pickVideo()).rejects.toThrow('others');
});

test('a recording is saved as a video', async () => {
  expect(await photoLibrary.saveVideo(URI)).toBe('saved');
  expect(CameraRoll.saveAsset).toHaveBeenCalledWith(URI, {type: 'video'});
});

test.each([
  ['E_PHOTO_LIBRARY_AUTH_DENIED', 'denied'],
  ['E_PHOTO_LIBRARY_AUTH_RESTRICTED', 'denied'],
  ['E_UNABLE_TO_SAVE', 'failed'],
])('the error %s returns %s', async (code, expectedStatus) => {
  jest.mocked(CameraRoll.saveAsset).mockRejectedValueOnce({code});

  expect(await photoLibrary.saveVideo(URI)).toBe(expectedStatus);
});

test.each([
  ['RCTErrorDomain', 'saved'],
  ['PHPhotosErrorDomain', 'failed'],
])('on iOS, E_UNABLE_TO_SAVE in %s returns %s', async (domain, expectedStatus) => {
  jest.mocked(CameraRoll.saveAsset).mockRejectedValueOnce({code: 'E_UNABLE_TO_SAVE', domain});

  expect(await photoLibrary.saveVideo(URI)).toBe(expectedStatus);
});

test.each([
  [28, 'denied'],
  [29, 'saved'],
])('without the storage permission, API level %i returns %s', async (level, expectedStatus) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(level);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');

  expect(await photoLibrary.saveVideo(URI)).toBe(expectedStatus);
});
