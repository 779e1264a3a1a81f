import type {Stores} from '../../database/stores.ts';
import {createUpdateSignals} from '../athletes/signals.ts';
import type {NotificationKind} from './store.ts';

/** Tells a phone that a notification is waiting. It carries no content. */
export interface Push {
  userId: string;
  pushToken: string;
  kind: NotificationKind;
}

export interface PushSender {
  /** Runs inside the causing transaction, so it must send through `stores`: a signal or a job. */
  send(stores: Stores, pushes: Push[]): Promise<void>;
}

/** Reaches the phones that have a socket open when the transaction commits. */
export const socketPushSender: PushSender = {
  send(stores, pushes) {
    const userIds = pushes.map(({userId}) => userId);
    return stores.signals.publish(...createUpdateSignals(userIds, 'notifications'));
  },
};
