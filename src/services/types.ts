import type {RefObject} from 'react';
import type {View} from 'react-native';
import type {Schemas} from 'data/api/types';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface TokenStorage {
  load(): Promise<string | null>;
  save(token: string): Promise<void>;
  clear(): Promise<void>;
}

/** A change is only a reason to retry. Whether the app is online depends on the server answering. */
export interface NetworkMonitor {
  onChange(listener: () => void): Unsubscribe;
}

export interface AppStateMonitor {
  onChange(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface SocketListener {
  onOpen(): void;
  onMessage(message: Schemas['ServerMessage']): void;
  onClose(): void;
}

export interface Socket {
  send(message: Schemas['ClientMessage']): void;
  close(): void;
}

export type OpenSocket = (token: string, listener: SocketListener) => Socket;

export interface Haptics {
  confirmKey(): void;
  confirmSave(): void;
  signalError(): void;
}

export interface KeepAwake {
  activate(): void;
  deactivate(): void;
}

export interface ImageSharing {
  /** Opens the share sheet with a picture of the view. Resolves when the user shares or cancels. */
  shareView(viewRef: RefObject<View | null>): Promise<void>;
}

/** The publisher's web pages. The app shows no link for a URL that is undefined or empty. */
export interface LegalUrls {
  terms?: string;
  privacy?: string;
}
