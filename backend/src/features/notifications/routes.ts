import type {Routes} from '../../http/api.ts';
import type {Services} from '../../services.ts';

export function createNotificationRoutes({
  notifications,
}: Services): Routes<'listNotifications' | 'acknowledgeNotifications'> {
  return {
    listNotifications: ({session}) => notifications.listNotifications(session.userId),
    acknowledgeNotifications: ({session, body}) =>
      notifications.acknowledgeNotifications(session.userId, body.ids),
  };
}
