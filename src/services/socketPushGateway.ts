import {isAxiosError, type AxiosInstance} from 'axios';
import type {ResponseBody} from 'data/api/types';
import type {PushGateway, PushHandler} from './notifications';
import type {OpenSocket} from './types';

/** The session already identifies the phone, so the token only names the transport. */
const SOCKET_PUSH_TOKEN = 'socket';

const RETRY_DELAY_MS = 15_000;

/**
 * Delivers the server's stored notifications on each connection, and when the socket announces one.
 * The app must connect through the returned `openSocket`, which the gateway observes.
 */
export function createSocketPushGateway(
  http: AxiosInstance,
  openSocket: OpenSocket,
): {pushGateway: PushGateway; openSocket: OpenSocket} {
  let currentHandler: PushHandler | undefined;
  let previousDelivery: Promise<unknown> = Promise.resolve();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function deliverMessages(token: string, handler: PushHandler): Promise<void> {
    const headers = {Authorization: `Bearer ${token}`};
    const {data} = await http.get<Partial<ResponseBody<'listNotifications'>>>('/notifications', {
      headers,
    });
    // A captive portal's page has no `notifications`.
    const messages = data.notifications ?? [];
    for (const message of messages) {
      // The user may have signed out while a request or the permission prompt was open.
      if (handler !== currentHandler) {
        return;
      }
      await handler(message);
    }
    if (messages.length > 0) {
      await http.post(
        '/notifications/acknowledgements',
        {ids: messages.map(({id}) => id)},
        {headers},
      );
    }
  }

  /** Runs one delivery at a time, so that a message is acknowledged before it can be listed again. */
  function scheduleDelivery(token: string): void {
    const handler = currentHandler;
    if (!handler) {
      return;
    }
    const runDelivery = (): Promise<void> =>
      deliverMessages(token, handler).catch((error: unknown) => {
        if (!isAxiosError(error)) {
          throw error;
        }
        if (handler === currentHandler) {
          clearTimeout(retryTimer);
          retryTimer = setTimeout(() => scheduleDelivery(token), RETRY_DELAY_MS);
        }
      });
    previousDelivery = previousDelivery.then(runDelivery, runDelivery);
  }

  return {
    pushGateway: {
      register: async () => SOCKET_PUSH_TOKEN,
      onMessage(handler) {
        currentHandler = handler;
        return () => {
          currentHandler = undefined;
          clearTimeout(retryTimer);
        };
      },
    },
    openSocket: (token, listener) =>
      openSocket(token, {
        ...listener,
        onOpen() {
          listener.onOpen();
          scheduleDelivery(token);
        },
        onMessage(message) {
          listener.onMessage(message);
          if (message.type === 'user.updated' && message.topic === 'notifications') {
            scheduleDelivery(token);
          }
        },
      }),
  };
}
