import {accountApi} from 'data/api/account';
import {formatNotification} from 'i18n/formatNotification';
import type {PushMessage} from 'services/notifications';
import {selectUserId} from './selectors';
import {
  notificationDisplayed,
  permissionReceived,
  permissionRequested,
} from './slices/notifications';
import type {AppThunk} from './store';

export function registerPushToken(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {pushGateway}) => {
    const pushToken = await pushGateway.register();
    const {user} = getState().session;
    if (user && user.pushToken !== pushToken) {
      await dispatch(accountApi.endpoints.updateUser.initiate({pushToken}, {track: false}));
    }
  };
}

export function refreshPermission(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, {notificationCenter}) =>
    dispatch(permissionReceived(await notificationCenter.hasPermission())).payload;
}

function requestPermission(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, {notificationCenter}) => {
    dispatch(permissionRequested());
    return dispatch(permissionReceived(await notificationCenter.requestPermission())).payload;
  };
}

/** Returns the permission. Unless the user asks in Settings, the app prompts only once. */
export function requestPermissionOnce(): AppThunk<Promise<boolean>> {
  return (dispatch, getState) =>
    dispatch(
      getState().notifications.hasRequestedPermission ? refreshPermission() : requestPermission(),
    );
}

/** After an earlier refusal the system may show no prompt, and only its settings can grant it. */
export function enableNotifications(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {notificationCenter}) => {
    const wasRequested = getState().notifications.hasRequestedPermission;
    const hasPermission = await dispatch(requestPermission());
    if (!hasPermission && wasRequested) {
      await notificationCenter.openSettings();
    }
  };
}

export function displayNotification(message: PushMessage): AppThunk<Promise<void>> {
  return async (dispatch, getState, {notificationCenter}) => {
    if (getState().notifications.displayedIds.includes(message.id)) {
      return;
    }
    const userId = selectUserId(getState());
    const hasPermission = await dispatch(requestPermissionOnce());
    if (hasPermission && selectUserId(getState()) === userId) {
      await notificationCenter.display(formatNotification(message));
      dispatch(notificationDisplayed(message.id));
    }
  };
}
