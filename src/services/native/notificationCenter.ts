import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import {t} from 'i18n';
import type {NotificationCenter, NotificationSubject} from 'services/notifications';
import {colors} from 'theme';

const CHANNEL_ID = 'updates';
const SMALL_ICON = 'ic_notification';

function isAuthorized({authorizationStatus}: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** On Android, Notifee reads a title and a body as HTML, and both hold names that users typed. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

/** Call it once, from the entry point: Notifee needs its background handler before any screen. */
export function createNotificationCenter(): NotificationCenter {
  let pressListener: ((subject: NotificationSubject) => void) | undefined;
  let undeliveredSubject: NotificationSubject | undefined;

  function deliverPress(notification: Notification | undefined): void {
    const subject = notification?.data as NotificationSubject | undefined;
    if (subject && pressListener) {
      pressListener(subject);
    } else if (subject) {
      undeliveredSubject = subject;
    }
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      deliverPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the tap that started the app as an event too.
  if (Platform.OS === 'android') {
    void notifee.getInitialNotification().then(initial => deliverPress(initial?.notification));
  }

  return {
    hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
    requestPermission: async () => isAuthorized(await notifee.requestPermission()),
    // Notifee's method does nothing on iOS.
    openSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
    async display({id, title, body, subject}) {
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: t('notifications.channel'),
        importance: AndroidImportance.HIGH,
      });
      await notifee.displayNotification({
        id,
        title: escapeText(title),
        body: escapeText(body),
        data: subject,
        android: {
          channelId: CHANNEL_ID,
          smallIcon: SMALL_ICON,
          color: colors.accent,
          // Without it, a tap does not open the app.
          pressAction: {id: 'default'},
        },
      });
    },
    clear() {
      undeliveredSubject = undefined;
      return notifee.cancelDisplayedNotifications();
    },
    onPress(listener) {
      pressListener = listener;
      if (undeliveredSubject) {
        listener(undeliveredSubject);
        undeliveredSubject = undefined;
      }
      return () => {
        pressListener = undefined;
      };
    },
  };
}
