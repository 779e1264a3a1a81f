import {Ajv} from 'ajv';
import type {LimitFunction} from 'p-limit';
import type {Schemas} from '../http/api.ts';
import type {ApiDocument} from '../http/apiDocument.ts';
import {Problem} from '../problem.ts';
import type {Services} from '../services.ts';
import {sendMessage, type Connection} from './connection.ts';

const MAX_RINGS_PER_CONNECTION = 200;

type ClientMessage = Schemas['ClientMessage'];

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** The returned function sends an `error` message for a Problem and rethrows any other error. */
export function createMessageHandler(
  {rings, ringChannels}: Services,
  apiDocument: ApiDocument,
  limitQueries: LimitFunction,
): (connection: Connection, text: string) => Promise<void> {
  const isClientMessage = new Ajv().compile<ClientMessage>(
    apiDocument.components?.schemas?.ClientMessage ?? false,
  );

  async function joinRing(
    connection: Connection,
    ringId: string,
    lastSequenceNumber?: number,
  ): Promise<void> {
    ringChannels.unsubscribe(connection, ringId);
    if (connection.ringIds.size >= MAX_RINGS_PER_CONNECTION) {
      throw new Problem(
        429,
        'too_many_rings',
        `A socket joins at most ${MAX_RINGS_PER_CONNECTION} rings.`,
      );
    }
    let sequenceNumber = lastSequenceNumber;
    do {
      const update = await limitQueries(() =>
        rings.getRingUpdate(connection.session.userId, ringId, sequenceNumber),
      );
      if (connection.socket.readyState !== connection.socket.OPEN) {
        return;
      }
      sendMessage(connection, update.message);
      sequenceNumber = update.sequenceNumber;
    } while (!ringChannels.subscribe(connection, ringId, sequenceNumber));
  }

  async function routeMessage(connection: Connection, message: ClientMessage): Promise<void> {
    switch (message.type) {
      case 'ring.join':
        return joinRing(connection, message.ringId, message.lastSequenceNumber);
      case 'ring.leave':
        return ringChannels.unsubscribe(connection, message.ringId);
      case 'bout.points':
        return rings.publishBoutPoints(connection.session.userId, message.ringId, message.bout);
      case 'ping':
        return sendMessage(connection, {type: 'pong'});
    }
  }

  return async (connection, text) => {
    const message = parseJson(text);
    if (!isClientMessage(message)) {
      sendMessage(connection, {type: 'error', code: 'invalid_message'});
      return;
    }
    try {
      await routeMessage(connection, message);
    } catch (error) {
      if (!(error instanceof Problem)) {
        throw error;
      }
      sendMessage(connection, {
        type: 'error',
        code: error.code,
        ringId: 'ringId' in message ? message.ringId : undefined,
      });
    }
  };
}
