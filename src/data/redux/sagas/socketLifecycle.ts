import {call, put, race, select, take, type SagaGenerator} from 'typed-redux-saga';
import {sendRequest} from 'data/api/client';
import type {AppServices} from 'services';
import {appBackgrounded, appForegrounded, retryRequested, socketClosed} from '../slices/connection';
import type {AppDispatch, RootState} from '../store';
import {waitForRetry} from './backoff';
import {exchangeMessages} from './ringSocket';
import {connectSocket} from './socketTransport';

/** Only a connection that lasted this long resets the backoff: a failing server may close each one at its join. */
const STABLE_CONNECTION_MS = 10_000;

function* maintainConnection(
  {openSocket}: AppServices,
  dispatch: AppDispatch,
): SagaGenerator<void> {
  const token = (yield* select((state: RootState) => state.session.token)) ?? '';
  let failureCount = 0;
  while (true) {
    const startTimeMs = Date.now();
    // A socket rarely survives a change of network, and replacing it is quicker than testing it.
    const {hadOpened} = yield* race({
      hadOpened: call(exchangeMessages, connectSocket(openSocket, token), dispatch),
      retry: take(retryRequested),
    });
    yield* put(socketClosed({isExpected: hadOpened !== false}));
    if (hadOpened === undefined) {
      continue;
    }
    const wasStable = hadOpened && Date.now() - startTimeMs >= STABLE_CONNECTION_MS;
    failureCount = wasStable ? 1 : failureCount + 1;
    if (!hadOpened) {
      // A refused handshake has no readable status. This request ends the session if it is revoked.
      void dispatch(sendRequest({url: '/users/me'}));
    }
    yield* waitForRetry(failureCount, retryRequested.type);
  }
}

/** Keeps one socket open while the app is in the foreground. */
export function* runSocket(services: AppServices, dispatch: AppDispatch): SagaGenerator<void> {
  while (true) {
    yield* race([call(maintainConnection, services, dispatch), take(appBackgrounded)]);
    yield* put(socketClosed({isExpected: true}));
    yield* take(appForegrounded);
  }
}
