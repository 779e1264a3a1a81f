import type {Stores} from '../../database/stores.ts';
import type {Dependencies} from '../../dependencies.ts';
import {DAY_MS} from '../../domain/index.ts';
import type {ResponseBody} from '../../http/api.ts';
import type {Link} from '../links/store.ts';
import type {UserService} from '../users/service.ts';
import type {User} from '../users/store.ts';
import {describeNotification, loadSubjects} from './subjects.ts';
import {isKindEnabled} from './toggles.ts';

const MAX_LISTED_COUNT = 100;
const RETENTION_MS = 30 * DAY_MS;

async function listPendingLinks(stores: Stores, {id, email}: User): Promise<Link[]> {
  const links = await stores.links.listByParty(id, email);
  return links.filter(link => link.status === 'pending' && link.recipientEmail === email);
}

export class NotificationService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly users: UserService,
  ) {}

  async listNotifications(userId: string): Promise<ResponseBody<'listNotifications'>> {
    const {stores} = this.dependencies.database;
    const user = await this.users.getUser(userId);
    const pendingLinks = await listPendingLinks(stores, user);
    const recipient = {userId, linkIds: pendingLinks.map(({id}) => id)};
    const rows = await stores.notifications.listUnacknowledged(recipient, MAX_LISTED_COUNT);
    const enabledRows = rows.filter(({kind}) => isKindEnabled(user, kind)).reverse();
    // This runs on every socket connection, and the list is usually empty.
    if (enabledRows.length === 0) {
      return {notifications: []};
    }
    const subjects = await loadSubjects(stores, userId, enabledRows, pendingLinks);
    return {notifications: enabledRows.flatMap(row => describeNotification(row, subjects) ?? [])};
  }

  async acknowledgeNotifications(userId: string, ids: string[]): Promise<void> {
    const {stores} = this.dependencies.database;
    const pendingLinks = await listPendingLinks(stores, await this.users.getUser(userId));
    await stores.notifications.acknowledge({userId, linkIds: pendingLinks.map(({id}) => id)}, ids);
  }

  pruneNotifications(): Promise<void> {
    const {database, getNow} = this.dependencies;
    const cutoff = new Date(getNow().getTime() - RETENTION_MS);
    return database.stores.notifications.deleteCreatedBefore(cutoff.toISOString());
  }
}
