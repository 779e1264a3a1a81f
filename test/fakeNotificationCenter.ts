import type {
  LocalNotification,
  NotificationCenter,
  NotificationSubject,
} from 'services/notifications';

export class FakeNotificationCenter implements NotificationCenter {
  displayed: LocalNotification[] = [];
  isPermitted = true;
  /** How the user answers the system's prompt. */
  grantsPermission = true;
  readonly openSettings = jest.fn(async () => undefined);
  readonly requestPermission = jest.fn(async () => (this.isPermitted ||= this.grantsPermission));
  /** The subject of the notification whose tap started the app. */
  initialSubject: NotificationSubject | undefined;
  press: (subject: NotificationSubject) => void = () => undefined;

  async hasPermission(): Promise<boolean> {
    return this.isPermitted;
  }

  async display(notification: LocalNotification): Promise<void> {
    this.displayed.push(notification);
  }

  async clear(): Promise<void> {
    this.displayed = [];
  }

  onPress(listener: (subject: NotificationSubject) => void): () => void {
    this.press = listener;
    if (this.initialSubject) {
      listener(this.initialSubject);
      this.initialSubject = undefined;
    }
    return () => undefined;
  }
}
