import {Linking} from 'react-native';
import type {AppServices} from 'services';
import {createServerServices} from 'services/server';
import type {KeyValueStorage, Unsubscribe} from 'services/types';
import {FakeBilling} from '../test/fakeBilling';
import {clipServices} from './clipServices';
import {createFakePushGateway} from './fakePushGateway';
import {createMockNotificationCenter} from './mockNotificationCenter';
import {PreviewDatePicker} from './datePicker';
import {imageSharing} from './imageSharing';
import {deepLinks, qrScanner, textSharing} from './invitations';

const TOKEN_KEY = 'keychain:token';

const storage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

const noop = (): void => undefined;

function listenToWindow(eventNames: string[], listener: () => void): Unsubscribe {
  eventNames.forEach(name => window.addEventListener(name, listener));
  return () => eventNames.forEach(name => window.removeEventListener(name, listener));
}

/** The real server, through Vite's proxy, and browser stand-ins for everything native. */
export function createPreviewServices(): AppServices {
  const serverServices = createServerServices(`${location.origin}/api`);
  const billing = new FakeBilling();
  const pushGateway = createFakePushGateway(console.info, serverServices.pushGateway);
  // For the browser's console and for tests, as in `fakes.pushGateway.trigger('ring_closed')`.
  Object.assign(window, {fakes: {billing, pushGateway}});
  return {
    ...serverServices,
    ...clipServices,
    // A hidden tab stays in the foreground, so that two phones can be previewed side by side.
    // A reload passes through the background, as closing the app does, which writes the caches.
    appState: {onChange: listener => listenToWindow(['pagehide'], () => listener(false))},
    billing,
    crashReporter: {
      recordError: (error, source) => console.error(`Non-fatal error in ${source}`, error),
    },
    DatePicker: PreviewDatePicker,
    deepLinks,
    haptics: {confirmKey: noop, confirmSave: noop, signalError: noop},
    imageSharing,
    keepAwake: {activate: noop, deactivate: noop},
    legalUrls: {
      terms: 'https://ringtally.example/terms',
      privacy: 'https://ringtally.example/privacy',
    },
    network: {onChange: listener => listenToWindow(['online', 'offline'], listener)},
    qrScanner,
    notificationCenter: createMockNotificationCenter(),
    pushGateway,
    openSettings: noop,
    openUrl: url => Linking.openURL(url),
    storage,
    textSharing,
    tokenStorage: {
      load: () => storage.getItem(TOKEN_KEY),
      save: token => storage.setItem(TOKEN_KEY, token),
      clear: () => storage.removeItem(TOKEN_KEY),
    },
    uses24HourClock: () => false,
  };
}
