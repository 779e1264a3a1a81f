import type {Schemas} from 'data/api/types';
import type {Unsubscribe} from './types';

export type PushMessage = Schemas['Notification'];

/** A message counts as delivered once the promise resolves. Until then it can arrive again. */
export type PushHandler = (message: PushMessage) => Promise<void>;

export interface PushGateway {
  /** Returns the token that the server stores as the user's `pushToken`. */
  register(): Promise<string>;
  onMessage(handler: PushHandler): Unsubscribe;
}

/** What a tap opens. `subjectId` is the id of the ring, athlete or link that `kind` is about. */
export type NotificationSubject = {kind: PushMessage['kind']; subjectId: string};

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  subject: NotificationSubject;
}

/** The system's notifications. */
export interface NotificationCenter {
  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt if the system still allows one, and returns the permission. */
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  display(notification: LocalNotification): Promise<void>;
  /** Removes every displayed notification. */
  clear(): Promise<void>;
  /** Also delivers a tap that came before there was a listener, such as the one that started the app. */
  onPress(listener: (subject: NotificationSubject) => void): Unsubscribe;
}
