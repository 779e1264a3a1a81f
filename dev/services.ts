import type {AppServices} from 'services';
import {createServerServices} from 'services/server';
import type {KeyValueStorage, Unsubscribe} from 'services/types';
import {FakeBilling} from '../test/fakeBilling';
import {PreviewDatePicker} from './datePicker';
import {imageSharing} from './imageSharing';
import {deepLinks, qrScanner, textSharing} from './invitations';

const TOKEN_KEY = 'keychain:token';

const storage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

const doNothing = (): void => undefined;

function listenToWindow(eventNames: string[], listener: () => void): Unsubscribe {
  eventNames.forEach(name => window.addEventListener(name, listener));
  return () => eventNames.forEach(name => window.removeEventListener(name, listener));
}

/** The real server, through Vite's proxy, and browser stand-ins for everything native. */
export function createPreviewServices(): AppServices {
  return {
    ...createServerServices(`${location.origin}/api`),
    // A hidden tab stays in the foreground, so that two phones can be previewed side by side.
    appState: {onChange: () => doNothing},
    billing: new FakeBilling(),
    DatePicker: PreviewDatePicker,
    deepLinks,
    haptics: {confirmKey: doNothing, confirmSave: doNothing, signalError: doNothing},
    imageSharing,
    keepAwake: {activate: doNothing, deactivate: doNothing},
    network: {onChange: listener => listenToWindow(['online', 'offline'], listener)},
    qrScanner,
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
