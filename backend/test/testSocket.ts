import {on, once} from 'node:events';
import {WebSocket} from 'ws';
import type {Schemas} from '../src/http/api.ts';

type ServerMessage = Schemas['ServerMessage'];

export interface TestSocket {
  socket: WebSocket;
  send(message: object): void;
  /** Resolves with the next unread message of `type`, skipping messages of other types. */
  receive<Type extends ServerMessage['type']>(
    type: Type,
  ): Promise<Extract<ServerMessage, {type: Type}>>;
  /** Resolves with the close code. */
  closed: Promise<number>;
}

/** Rejects when the server refuses the handshake. */
export async function openTestSocket(serverUrl: string, token: string): Promise<TestSocket> {
  const socket = new WebSocket(`${serverUrl.replace('http', 'ws')}/socket`, [
    'ringtally',
    `bearer.${token}`,
  ]);
  const frames = on(socket, 'message');
  const closed = new Promise<number>(resolve => socket.once('close', resolve));
  await once(socket, 'open');
  return {
    socket,
    closed,
    send: message => socket.send(JSON.stringify(message)),
    async receive<Type extends ServerMessage['type']>(type: Type) {
      for (;;) {
        const frame = await frames.next();
        const message = JSON.parse(String((frame.value as [Buffer])[0])) as ServerMessage;
        if (message.type === type) {
          return message as Extract<ServerMessage, {type: Type}>;
        }
      }
    },
  };
}
