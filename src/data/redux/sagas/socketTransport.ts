import {buffers, END, eventChannel, type EventChannel} from 'redux-saga';
import type {Schemas} from 'data/api/types';
import type {OpenSocket, Socket} from 'services/types';

const PING_INTERVAL_MS = 20_000;
/** For the handshake and for the response to a ping. */
const RESPONSE_TIMEOUT_MS = 10_000;

export interface SocketConnection {
  /** Emits `open`, then the server's messages. It ends when the socket closes or stops answering. */
  messages: EventChannel<Schemas['ServerMessage'] | {type: 'open'}>;
  send(message: Schemas['ClientMessage']): void;
}

export function connectSocket(openSocket: OpenSocket, token: string): SocketConnection {
  let socket: Socket;
  const send: SocketConnection['send'] = message => socket.send(message);

  const messages: SocketConnection['messages'] = eventChannel(emit => {
    let timer = setTimeout(() => emit(END), RESPONSE_TIMEOUT_MS);
    let isClosed = false;

    // A phone gets no close event when its signal fades, so an idle socket is tested with a ping.
    function restartIdleTimer(): void {
      clearTimeout(timer);
      timer = setTimeout(() => {
        send({type: 'ping'});
        timer = setTimeout(() => emit(END), RESPONSE_TIMEOUT_MS);
      }, PING_INTERVAL_MS);
    }

    function receive(message: Schemas['ServerMessage'] | {type: 'open'}): void {
      if (!isClosed) {
        restartIdleTimer();
        emit(message);
      }
    }

    socket = openSocket(token, {
      onOpen: () => receive({type: 'open'}),
      onMessage: receive,
      onClose: () => emit(END),
    });
    return () => {
      isClosed = true;
      clearTimeout(timer);
      socket.close();
    };
  }, buffers.expanding());

  return {messages, send};
}
