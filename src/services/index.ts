import type {AxiosInstance} from 'axios';
import {createContext, use} from 'react';
import type {Billing} from './billing';
import type {ClipServices} from './clips';
import type {CrashReporter} from './crashReporter';
import type {NotificationCenter, PushGateway} from './notifications';
import type {DatePicker} from './datePicker';
import type {DeepLinks, QrScanner, TextSharing} from './invitations';
import type {
  AppStateMonitor,
  Haptics,
  ImageSharing,
  KeepAwake,
  KeyValueStorage,
  LegalUrls,
  NetworkMonitor,
  OpenSocket,
  TokenStorage,
} from './types';

/** Everything outside JavaScript that the app uses. An entry point passes it to `App`. */
export interface AppServices extends ClipServices {
  appState: AppStateMonitor;
  /** Null in a build that has no store adapter. */
  billing: Billing | null;
  DatePicker: DatePicker;
  deepLinks: DeepLinks;
  crashReporter: CrashReporter;
  haptics: Haptics;
  http: AxiosInstance;
  imageSharing: ImageSharing;
  keepAwake: KeepAwake;
  legalUrls: LegalUrls;
  network: NetworkMonitor;
  notificationCenter: NotificationCenter;
  /** Opens this app's page in the system settings. */
  openSettings: () => void;
  openSocket: OpenSocket;
  /** Opens `url` in the browser, and rejects when no app can open it. */
  openUrl: (url: string) => Promise<void>;
  pushGateway: PushGateway;
  qrScanner: QrScanner;
  storage: KeyValueStorage;
  textSharing: TextSharing;
  tokenStorage: TokenStorage;
  uses24HourClock: () => boolean;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('useServices was called outside ServicesContext.');
  }
  return services;
}
