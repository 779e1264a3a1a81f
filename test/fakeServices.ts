import type {User} from 'data/api/types';
import type {AppServices} from 'services';
import {createFakePushGateway, FAKE_PUSH_TOKEN, type FakePushGateway} from '../dev/fakePushGateway';
import {FakeBilling} from './fakeBilling';
import {FakeClipDevice} from './fakeClipDevice';
import {FakeHttpServer} from './fakeHttp';
import {createFakeInvitationServices} from './fakeInvitations';
import {FakeNotificationCenter} from './fakeNotificationCenter';
import {FakeSocketServer} from './fakeSocket';

export const TEST_USER: User = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'dana@example.com',
  displayName: 'Dana R.',
  premiumUntil: null,
  pushToken: FAKE_PUSH_TOKEN,
  notifyRingClose: true,
  notifyPlacement: true,
  notifyLinks: true,
};

/** One phone and the server as it sees it. Starting the app twice on it is a restart. */
export interface FakePhone {
  services: AppServices;
  billing: FakeBilling;
  clipDevice: FakeClipDevice;
  notificationCenter: FakeNotificationCenter;
  pushGateway: FakePushGateway;
  server: FakeHttpServer;
  socketServer: FakeSocketServer;
  storedItems: Map<string, string>;
  reportNetworkChange(): void;
  setForeground(isForeground: boolean): void;
}

/** Signed in as `user`, or signed out with null. */
export function createFakePhone(user: User | null = TEST_USER): FakePhone {
  const billing = new FakeBilling();
  const clipDevice = new FakeClipDevice();
  const notificationCenter = new FakeNotificationCenter();
  const pushGateway = createFakePushGateway(() => undefined);
  const server = new FakeHttpServer();
  const socketServer = new FakeSocketServer();
  const storedItems = new Map<string, string>(
    user ? [['persist:session', JSON.stringify({user: JSON.stringify(user)})]] : [],
  );
  let token = user && 'test-token';
  const phone: FakePhone = {
    billing,
    clipDevice,
    notificationCenter,
    pushGateway,
    server,
    socketServer,
    storedItems,
    reportNetworkChange: () => undefined,
    setForeground: () => undefined,
    services: {
      ...clipDevice.services,
      ...createFakeInvitationServices(),
      appState: {
        onChange(listener) {
          phone.setForeground = listener;
          return () => undefined;
        },
      },
      billing,
      crashReporter: {recordError: jest.fn()},
      haptics: {confirmKey: jest.fn(), confirmSave: jest.fn(), signalError: jest.fn()},
      http: server.http,
      imageSharing: {shareView: jest.fn()},
      keepAwake: {activate: jest.fn(), deactivate: jest.fn()},
      legalUrls: {
        terms: 'https://ringtally.example/terms',
        privacy: 'https://ringtally.example/privacy',
      },
      network: {
        onChange(listener) {
          phone.reportNetworkChange = listener;
          return () => undefined;
        },
      },
      notificationCenter,
      openSettings: jest.fn(),
      openSocket: socketServer.openSocket,
      openUrl: jest.fn(async () => undefined),
      pushGateway,
      storage: {
        getItem: async key => storedItems.get(key) ?? null,
        setItem: async (key, value) => void storedItems.set(key, value),
        removeItem: async key => void storedItems.delete(key),
      },
      tokenStorage: {
        load: async () => token,
        save: async newToken => void (token = newToken),
        clear: async () => void (token = null),
      },
      uses24HourClock: () => false,
    },
  };
  return phone;
}
