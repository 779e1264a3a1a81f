import {socketPushSender, type PushSender} from '../src/features/notifications/pushSender.ts';

/** Logs each send, and passes it on so that the app still receives it. */
export function createFakePushSender(logLine: (line: string) => void): PushSender {
  return {
    send(stores, pushes) {
      pushes.forEach(({kind, userId}) => logLine(`Push ${kind} to user ${userId}`));
      return socketPushSender.send(stores, pushes);
    },
  };
}
