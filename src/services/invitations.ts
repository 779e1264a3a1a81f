import type {ComponentType} from 'react';
import type {Unsubscribe} from './types';

export interface QrCameraProps {
  /** Called for every frame that shows a code. */
  onScan: (text: string) => void;
  onError: () => void;
}

export interface QrScanner {
  /** Resolves to whether the camera may be used. It shows the system's question only while undecided. */
  requestPermission(): Promise<boolean>;
  /** Fills its parent, and scans while it is mounted. */
  Camera: ComponentType<QrCameraProps>;
}

export interface DeepLinks {
  /** The link that started the app, if any. */
  getInitialUrl(): Promise<string | null>;
  onUrl(listener: (url: string) => void): Unsubscribe;
}

export interface TextSharing {
  copyText(text: string): void;
  /** Opens the share sheet. It also resolves when the user cancels. */
  shareText(text: string): Promise<void>;
}
