import {api} from 'data/api';
import {
  call,
  cancel,
  fork,
  put,
  select,
  take,
  takeEvery,
  type SagaGenerator,
} from 'typed-redux-saga';
import type {AppServices} from 'services';
import {markCommandQueueFailed} from '../failures';
import {restoreSession} from '../sessionActions';
import {
  appBackgrounded,
  appForegrounded,
  retryRequested,
  userDataChanged,
} from '../slices/connection';
import {isSessionEnd, signedIn} from '../slices/session';
import type {AppDispatch, RootState} from '../store';
import {runClipFileCleanup} from './clipFileCleanup';
import {runClipUploads} from './clipUploads';
import {runCommandQueue} from './commandQueue';
import {runNotifications} from './notifications';
import {runReceiptDelivery} from './receiptDelivery';
import {restartOnError} from './restartOnError';
import {runSocket} from './socketLifecycle';

/** Everything that runs while a user is signed in. Ending the session cancels all of it. */
function* runSession(services: AppServices, dispatch: AppDispatch): SagaGenerator<void> {
  yield* takeEvery(userDataChanged, function* ({payload: topic}) {
    yield* put(api.util.invalidateTags([topic]));
  });
  const {crashReporter} = services;
  yield* fork(
    restartOnError,
    crashReporter,
    () => runCommandQueue(dispatch),
    () => dispatch(markCommandQueueFailed()),
  );
  yield* fork(restartOnError, crashReporter, () => runClipUploads(dispatch));
  yield* fork(restartOnError, crashReporter, () => runNotifications(services, dispatch));
  yield* fork(restartOnError, crashReporter, () => runReceiptDelivery(dispatch));
  yield* fork(restartOnError, crashReporter, () => runSocket(services, dispatch));
}

/** The slices reset themselves when a session ends. This removes what is kept outside them. */
async function clearNativeData({
  tokenStorage,
  notificationCenter,
  crashReporter,
}: AppServices): Promise<void> {
  await Promise.all([
    tokenStorage.clear().catch(error => crashReporter.recordError(error, 'storage')),
    notificationCenter.clear().catch(error => crashReporter.recordError(error, 'notifications')),
  ]);
}

/** Starts once the persisted slices have loaded. */
export function* runApp(services: AppServices, dispatch: AppDispatch): SagaGenerator<void> {
  const stopNetworkMonitor = services.network.onChange(() => dispatch(retryRequested()));
  const stopAppStateMonitor = services.appState.onChange(isForeground =>
    dispatch(isForeground ? appForegrounded() : appBackgrounded()),
  );
  try {
    yield* fork(runClipFileCleanup, services.clipFiles);
    yield* call(() => dispatch(restoreSession()));
    while (true) {
      if ((yield* select((state: RootState) => state.session.status)) !== 'signedIn') {
        yield* put(api.util.resetApiState());
        yield* take(signedIn);
      }
      const sessionTask = yield* fork(runSession, services, dispatch);
      yield* take(isSessionEnd);
      yield* cancel(sessionTask);
      yield* fork(clearNativeData, services);
    }
  } finally {
    stopNetworkMonitor();
    stopAppStateMonitor();
  }
}
