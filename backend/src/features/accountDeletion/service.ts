import type {Dependencies} from '../../dependencies.ts';
import type {Signal} from '../../realtime/signals.ts';
import type {AthleteService} from '../athletes/service.ts';
import {deleteLinks} from '../links/changes.ts';
import {lockUser} from '../users/service.ts';

export class AccountDeletionService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly athletes: AthleteService,
  ) {}

  /** The emptied user row stays as the author of past entries, so that no ring changes. */
  deleteUser(userId: string): Promise<void> {
    return this.dependencies.database.transact(async stores => {
      const {email} = await lockUser(stores, userId);
      // First, so that the sockets close as revoked before a removed link asks them to reconnect.
      const tokenHashes = await stores.accountDeletion.deleteSessions(userId);
      await stores.signals.publish(
        ...tokenHashes.map((tokenHash): Signal => ({type: 'session.revoked', userId, tokenHash})),
      );

      const roster = await stores.athletes.listByOwners([userId]);
      // One call takes the locks in the same order as a closing ring does.
      await stores.athletes.lock(roster.map(({id}) => id));
      for (const athlete of roster) {
        await this.athletes.removeAthlete(stores, athlete);
      }
      await deleteLinks(stores, await stores.links.listByParty(userId, email));
      await stores.notes.deleteByUser(userId);
      await stores.opponents.deleteByUser(userId);
      await stores.notifications.deleteByUser(userId);
      await stores.purchases.deleteByUser(userId);
      await stores.accountDeletion.deleteMemberships(userId);
      await stores.accountDeletion.anonymizeUser(userId);
    });
  }
}
