import type {Stores} from '../../database/stores.ts';
import {createAccessSignals, createUpdateSignals} from '../athletes/signals.ts';
import type {Link} from './store.ts';

/** Makes the phones of both sides of each link fetch their links again. */
export async function publishLinksUpdated(stores: Stores, links: Link[]): Promise<void> {
  const recipients = await stores.users.listByEmails(links.map(link => link.recipientEmail));
  const userIds = [...links.map(link => link.requesterId), ...recipients.map(({id}) => id)];
  await stores.signals.publish(...createUpdateSignals(userIds, 'links'));
}

/** Deletes the links, and ends the live access to rings that they granted. */
export async function deleteLinks(stores: Stores, links: Link[]): Promise<void> {
  const linkedUserIds = links.flatMap(({linkedUserId}) => linkedUserId ?? []);
  await stores.links.delete(links.map(({id}) => id));
  await publishLinksUpdated(stores, links);
  await stores.signals.publish(
    ...createUpdateSignals(linkedUserIds, 'athletes'),
    ...createAccessSignals(linkedUserIds),
  );
}
