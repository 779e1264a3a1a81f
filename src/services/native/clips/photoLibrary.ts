import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import {PermissionsAndroid, Platform} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import type {PhotoLibrary, PhotoLibraryStatus} from 'services/clips';

const SCOPED_STORAGE_API_LEVEL = 29;
const DENIAL_CODES = ['E_PHOTO_LIBRARY_AUTH_DENIED', 'E_PHOTO_LIBRARY_AUTH_RESTRICTED'];

/** On iOS, CameraRoll requests access itself. Android needs none from API level 29. */
async function requestWriteAccess(): Promise<boolean> {
  if (Platform.OS !== 'android' || Platform.Version >= SCOPED_STORAGE_API_LEVEL) {
    return true;
  }
  const result = await PermissionsAndroid.request('android.permission.WRITE_EXTERNAL_STORAGE');
  return result === 'granted';
}

interface CameraRollError {
  code?: string;
  domain?: string;
}

function getStatusFromError({code = '', domain}: CameraRollError): PhotoLibraryStatus {
  // On iOS, CameraRoll reads the saved asset back, which add-only access forbids. That rejection
  // has React Native's default domain, whereas a failed save has the domain of its NSError.
  if (code === 'E_UNABLE_TO_SAVE' && domain === 'RCTErrorDomain') {
    return 'saved';
  }
  return DENIAL_CODES.includes(code) ? 'denied' : 'failed';
}

export const photoLibrary: PhotoLibrary = {
  async pickVideo() {
    const {assets, didCancel, errorCode} = await launchImageLibrary({
      mediaType: 'video',
      // Prevents iOS from transcoding a video that is compressed afterwards anyway.
      assetRepresentationMode: 'current',
    });
    if (didCancel) {
      return null;
    }
    const uri = assets?.[0]?.uri;
    if (uri === undefined) {
      throw new Error(`launchImageLibrary returned no video, with errorCode ${errorCode}.`);
    }
    return uri;
  },
  async saveVideo(uri) {
    try {
      if (!(await requestWriteAccess())) {
        return 'denied';
      }
      await CameraRoll.saveAsset(uri, {type: 'video'});
      return 'saved';
    } catch (error) {
      return getStatusFromError(error as CameraRollError);
    }
  },
};
