import notifee, {AuthorizationStatus, EventType} from '@notifee/react-native';
import validateAndroidNotification from '@notifee/react-native/dist/validators/validateAndroidNotification';
import {Linking, Platform} from 'react-native';
import {createNotificationCenter} from './notificationCenter';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  default: {
    cancelDisplayedNotifications: jest.fn(),
    createChannel: jest.fn(),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(async () => null),
    getNotificationSettings: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
    openNotificationSettings: jest.fn(),
  },
}));

const subject = {kind: 'ring_closed', subjectId: 'ring-1'};
const notification = {id: 'notification-1', title: 'Ring <b>14', body: 'Q&A', subject};

function createCenterOn(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  return createNotificationCenter();
}

function emitEvent(registrationMethod, type) {
  return notifee[registrationMethod].mock.lastCall[0]({
    type,
    detail: {notification: {data: subject}},
  });
}

beforeEach(() => jest.clearAllMocks());

test('a notification carries its id and subject', async () => {
  await createCenterOn('ios').display(notification);

  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    id: 'notification-1',
    data: subject,
  });
});

test('the Android options pass Notifee’s validation, with channel, icon and press action', async () => {
  await createCenterOn('android').display(notification);

  const [{android}] = notifee.displayNotification.mock.lastCall;
  expect(validateAndroidNotification(android)).toMatchObject({
    channelId: notifee.createChannel.mock.lastCall[0].id,
    smallIcon: 'ic_notification',
    pressAction: {launchActivity: 'default'},
  });
});

test.each([
  ['android', {title: 'Ring &lt;b>14', body: 'Q&amp;A'}],
  ['ios', {title: 'Ring <b>14', body: 'Q&A'}],
])('markup in a name stays text on %s', async (platform, expectedText) => {
  await createCenterOn(platform).display(notification);

  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject(expectedText);
});

test.each([
  ['NOT_DETERMINED', false],
  ['DENIED', false],
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
])('the status %s gives the permission %s', async (status, expected) => {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[status],
  });

  expect(await createCenterOn('ios').hasPermission()).toBe(expected);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'a press from %s is delivered',
  async method => {
    const listener = jest.fn();
    createCenterOn('android').onPress(listener);

    await emitEvent(method, EventType.PRESS);

    expect(listener.mock.calls).toEqual([[subject]]);
  },
);

test('a dismissal is not a press', async () => {
  const listener = jest.fn();
  createCenterOn('android').onPress(listener);

  await emitEvent('onForegroundEvent', EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

test('the notification that started the app is delivered to the first listener only', async () => {
  notifee.getInitialNotification.mockResolvedValueOnce({notification: {data: subject}});
  const center = createCenterOn('android');
  await jest.advanceTimersByTimeAsync(0);
  const listener = jest.fn();

  center.onPress(listener);
  center.onPress(listener);

  expect(listener.mock.calls).toEqual([[subject]]);
});

test('clearing discards an undelivered press', async () => {
  const center = createCenterOn('ios');
  await emitEvent('onForegroundEvent', EventType.PRESS);
  const listener = jest.fn();

  await center.clear();
  center.onPress(listener);

  expect(listener).not.toHaveBeenCalled();
});

test('iOS opens the app’s page in the system settings', async () => {
  await createCenterOn('ios').openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
