import {call, take, takeLeading, type SagaGenerator} from 'typed-redux-saga';
import type {AppServices} from 'services';
import {
  displayNotification,
  refreshPermission,
  registerPushToken,
  requestPermissionOnce,
} from '../notifications';
import {appForegrounded, socketOpened} from '../slices/connection';
import {snapshotReceived} from '../slices/rings';
import type {AppDispatch} from '../store';

function* maintainRegistration(dispatch: AppDispatch): SagaGenerator<void> {
  // A registration that failed is repeated on the next connection.
  yield* takeLeading(socketOpened, () => dispatch(registerPushToken()));
  // The first ring that the user creates or joins gives the system's prompt its reason.
  yield* takeLeading(snapshotReceived, () => dispatch(requestPermissionOnce()));
  while (true) {
    yield* call(() => dispatch(refreshPermission()));
    yield* take(appForegrounded);
  }
}

export function* runNotifications(
  {pushGateway, crashReporter}: AppServices,
  dispatch: AppDispatch,
): SagaGenerator<void> {
  // A message that cannot be displayed must not hold back those after it.
  const unsubscribe = pushGateway.onMessage(message =>
    dispatch(displayNotification(message)).catch((error: unknown) =>
      crashReporter.recordError(error, 'notifications'),
    ),
  );
  try {
    yield* call(maintainRegistration, dispatch);
  } finally {
    unsubscribe();
  }
}
