import {v4 as generateUuid} from 'uuid';
import type {PushGateway, PushHandler, PushMessage} from 'services/notifications';

export const FAKE_PUSH_TOKEN = 'fake-push-token';

export interface FakePushGateway extends PushGateway {
  /** Delivers a sample message of `kind`. `fields` replace those of the sample. */
  trigger(kind: PushMessage['kind'], fields?: Partial<PushMessage>): Promise<void>;
}

function createSampleMessage(kind: PushMessage['kind']): PushMessage {
  const createdAt = new Date().toISOString();
  const envelope = {id: generateUuid(), createdAt};
  const ring = {
    id: generateUuid(),
    label: 'Ring 14',
    eventType: 'forms_traditional' as const,
    tournament: {id: generateUuid(), name: 'Spring Regional', date: createdAt.slice(0, 10)},
  };
  switch (kind) {
    case 'ring_closed':
      return {...envelope, kind, ring};
    case 'athlete_placed':
      return {
        ...envelope,
        kind,
        ring,
        athlete: {id: generateUuid(), name: 'Maya Okafor'},
        place: 1,
      };
    case 'link_requested':
      return {
        ...envelope,
        kind,
        link: {id: generateUuid(), kind: 'request', requesterName: 'Chris T.'},
      };
  }
}

/** Logs each message that it delivers: the triggered ones, and those of `source` if one is given. */
export function createFakePushGateway(
  log: (line: string) => void,
  source?: PushGateway,
): FakePushGateway {
  let currentHandler: PushHandler | undefined;

  async function deliverMessage(message: PushMessage): Promise<void> {
    log(`Push ${message.kind} ${message.id}`);
    await currentHandler?.(message);
  }

  return {
    register: async () => source?.register() ?? FAKE_PUSH_TOKEN,
    onMessage(handler) {
      currentHandler = handler;
      const unsubscribe = source?.onMessage(message => deliverMessage(message));
      return () => {
        currentHandler = undefined;
        unsubscribe?.();
      };
    },
    trigger: (kind, fields) =>
      deliverMessage({...createSampleMessage(kind), ...fields} as PushMessage),
  };
}
