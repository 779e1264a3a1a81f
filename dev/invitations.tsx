import {useEffect, type ReactElement} from 'react';
import type {DeepLinks, QrCameraProps, QrScanner, TextSharing} from 'services/invitations';
import type {Unsubscribe} from 'services/types';

function listenForText(eventName: string, listener: (text: string) => void): Unsubscribe {
  const handleEvent = (event: Event): void => listener((event as CustomEvent<string>).detail);
  window.addEventListener(eventName, handleEvent);
  return () => window.removeEventListener(eventName, handleEvent);
}

function PreviewCamera({onScan}: QrCameraProps): ReactElement {
  useEffect(() => listenForText('preview:scan', onScan), [onScan]);
  return (
    <div
      data-testid="camera"
      style={{position: 'absolute', inset: 0, background: 'radial-gradient(#3a3d46, #15161b)'}}
    />
  );
}

/** A `preview:scan` event on the window, with the text as its detail, is a scan. `?camera=denied` denies the permission. */
export const qrScanner: QrScanner = {
  requestPermission: async () => new URLSearchParams(location.search).get('camera') !== 'denied',
  Camera: PreviewCamera,
};

/** `?link=ringtally://join/K7M4QX` starts the app with a link. A `preview:link` event opens one later. */
export const deepLinks: DeepLinks = {
  getInitialUrl: async () => new URLSearchParams(location.search).get('link'),
  onUrl: listener => listenForText('preview:link', listener),
};

export const textSharing: TextSharing = {
  copyText: text => void navigator.clipboard.writeText(text),
  shareText: async text => window.alert(text),
};
