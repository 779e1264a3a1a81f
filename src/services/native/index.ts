import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import {Linking} from 'react-native';
import {uses24HourClock} from 'react-native-localize';
import type {AppServices} from 'services';
import {createServerServices} from 'services/server';
import {appState} from './appState';
import {clipServices} from './clips';
import {NativeDatePicker} from './datePicker';
import {deepLinks} from './deepLinks';
import {createCrashReporter} from './crashReporter';
import {haptics} from './haptics';
import {imageSharing} from './imageSharing';
import {createNetworkMonitor} from './network';
import {qrScanner} from './qrScanner';
import {createNotificationCenter} from './notificationCenter';
import {getServerUrl} from './serverUrl';
import {textSharing} from './textSharing';
import {tokenStorage} from './tokenStorage';

export function createNativeServices(): AppServices {
  const crashReporter = createCrashReporter();
  return {
    ...createServerServices(getServerUrl()),
    ...clipServices,
    appState,
    billing: null,
    DatePicker: NativeDatePicker,
    deepLinks,
    crashReporter,
    haptics,
    imageSharing,
    keepAwake: {activate: activateKeepAwake, deactivate: deactivateKeepAwake},
    // babel.config.js inlines both variables.
    legalUrls: {terms: process.env.RINGTALLY_TERMS_URL, privacy: process.env.RINGTALLY_PRIVACY_URL},
    network: createNetworkMonitor(),
    openSettings: () => void Linking.openSettings(),
    openUrl: url => Linking.openURL(url),
    qrScanner,
    notificationCenter: createNotificationCenter(),
    storage: createAsyncStorage('ringtally'),
    textSharing,
    tokenStorage,
    uses24HourClock,
  };
}
