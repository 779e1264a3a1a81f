import type {
  Notification,
  NotificationStore,
  Recipient,
} from '../../src/features/notifications/store.ts';
import type {MemoryTables} from './tables.ts';

function isAddressedTo(notification: Notification, {userId, linkIds}: Recipient): boolean {
  return notification.userId === userId || linkIds.some(id => id === notification.linkId);
}

export function createMemoryNotificationStore(tables: MemoryTables): NotificationStore {
  const notifications = tables.getTable<Notification>('notifications');
  return {
    async insert(rows) {
      for (const row of rows) {
        const {athleteId, ringId, userId} = row;
        notifications.insertIfAbsent(athleteId ? {athleteId, ringId, userId} : {id: row.id}, row);
      }
    },
    listUnacknowledged: async (recipient, limit) =>
      notifications
        .list(row => !row.isAcknowledged && isAddressedTo(row, recipient))
        .reverse()
        .slice(0, limit),
    acknowledge: async (recipient, ids) =>
      notifications.update(row => ids.includes(row.id) && isAddressedTo(row, recipient), {
        isAcknowledged: true,
      }),
    deleteCreatedBefore: async timestamp =>
      notifications.delete(({linkId, createdAt}) => linkId === null && createdAt < timestamp),
    deleteByUser: async userId => notifications.delete({userId}),
  };
}
