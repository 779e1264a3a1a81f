import type {Stores} from '../../src/database/stores.ts';
import {createMemoryAccountDeletionStore} from './accountDeletionStore.ts';
import {createMemoryAthleteStore} from './athleteStore.ts';
import {createMemoryAuthStore} from './authStore.ts';
import {createMemoryBadgeStore} from './badgeStore.ts';
import {createMemoryClipStore} from './clipStore.ts';
import {createMemoryCommandStore} from './commandStore.ts';
import {createMemoryLinkStore} from './linkStore.ts';
import {createMemoryMarkStore} from './markStore.ts';
import {createMemoryMarkSummaryStore} from './markSummaryStore.ts';
import {createMemoryMembershipStore} from './membershipStore.ts';
import {createMemoryNoteStore} from './noteStore.ts';
import {createMemoryNotificationStore} from './notificationStore.ts';
import {createMemoryOpponentStore} from './opponentStore.ts';
import {createMemoryPurchaseStore} from './purchaseStore.ts';
import {createMemoryRingStore} from './ringStore.ts';
import type {MemoryTables} from './tables.ts';
import {createMemoryTournamentStore} from './tournamentStore.ts';
import {createMemoryUserStore} from './userStore.ts';

export function createMemoryStores(tables: MemoryTables): Omit<Stores, 'jobs' | 'signals'> {
  return {
    accountDeletion: createMemoryAccountDeletionStore(tables),
    athletes: createMemoryAthleteStore(tables),
    auth: createMemoryAuthStore(tables),
    badges: createMemoryBadgeStore(tables),
    clips: createMemoryClipStore(tables),
    commands: createMemoryCommandStore(tables),
    links: createMemoryLinkStore(tables),
    marks: createMemoryMarkStore(tables),
    markSummaries: createMemoryMarkSummaryStore(tables),
    memberships: createMemoryMembershipStore(tables),
    notes: createMemoryNoteStore(tables),
    notifications: createMemoryNotificationStore(tables),
    opponents: createMemoryOpponentStore(tables),
    purchases: createMemoryPurchaseStore(tables),
    rings: createMemoryRingStore(tables),
    tournaments: createMemoryTournamentStore(tables),
    users: createMemoryUserStore(tables),
  };
}
