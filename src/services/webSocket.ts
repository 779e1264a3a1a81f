import type {Schemas} from 'data/api/types';
import type {OpenSocket} from './types';

/** Throwing in a native event handler would crash the app. */
function parseFrame(text: string): Schemas['ServerMessage'] | undefined {
  try {
    return JSON.parse(text) as Schemas['ServerMessage'];
  } catch {
    return undefined;
  }
}

/** A frame that is not JSON is reported as a close, so that the listener replaces the socket. */
export function createSocketOpener(serverUrl: string): OpenSocket {
  const socketUrl = `${serverUrl.replace(/^http/, 'ws')}/socket`;
  return (token, listener) => {
    const socket = new WebSocket(socketUrl, ['ringtally', `bearer.${token}`]);
    socket.onopen = () => listener.onOpen();
    socket.onmessage = event => {
      const message = parseFrame(event.data as string);
      if (message) {
        listener.onMessage(message);
      } else {
        listener.onClose();
      }
    };
    socket.onclose = () => listener.onClose();
    return {
      send: message => socket.send(JSON.stringify(message)),
      close: () => socket.close(),
    };
  };
}
