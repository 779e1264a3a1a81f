import type {WebSocket} from 'ws';
import type {Session} from '../features/auth/store.ts';
import type {Schemas} from '../http/api.ts';

/** A reader this far behind is closed; it resumes from its sequence numbers when it reconnects. */
const MAX_BUFFERED_BYTES = 1024 * 1024;

export const CLOSE_CODE_RECONNECT = 1012;
export const CLOSE_CODE_SESSION_REVOKED = 4401;

export interface Connection {
  socket: WebSocket;
  session: Session;
  ringIds: Set<string>;
  /** False from a heartbeat ping until its pong. */
  isAlive: boolean;
}

/** Encode once, however many connections receive the frame. */
export function encodeMessage(message: Schemas['ServerMessage']): Buffer {
  return Buffer.from(JSON.stringify(message));
}

export function sendFrame({socket}: Connection, frame: Buffer): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) {
    socket.terminate();
  } else {
    socket.send(frame, {binary: false});
  }
}

export function sendMessage(connection: Connection, message: Schemas['ServerMessage']): void {
  sendFrame(connection, encodeMessage(message));
}
