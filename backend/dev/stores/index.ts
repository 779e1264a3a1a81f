import type {Stores} from '../../src/database/stores.ts';
import {createMemoryAccountDeletionStore} from './accountDeletionStore.ts';
import {createMemoryAuthStore, createMemoryUserStore} from './accountStores.ts';
import {
  createMemoryAthleteStore,
  createMemoryBadgeStore,
  createMemoryLinkStore,
  createMemoryMarkStore,
} from './athleteStores.ts';
import {createMemoryClipStore} from './clipStore.ts';
import {createMemoryMarkSummaryStore} from './markSummaryStore.ts';
import {createMemoryNotificationStore} from './notificationStore.ts';
import {createMemoryNoteStore, createMemoryOpponentStore} from './opponentStores.ts';
import {createMemoryPurchaseStore} from './purchaseStore.ts';
import {createMemoryRingStores} from './ringStores.ts';
import type {MemoryTables} from './tables.ts';

export function createMemoryStores(tables: MemoryTables): Omit<Stores, 'jobs' | 'signals'> {
  return {
    accountDeletion: createMemoryAccountDeletionStore(tables),
    athletes: createMemoryAthleteStore(tables),
    auth: createMemoryAuthStore(tables),
    badges: createMemoryBadgeStore(tables),
    clips: createMemoryClipStore(tables),
    links: createMemoryLinkStore(tables),
    marks: createMemoryMarkStore(tables),
    markSummaries: createMemoryMarkSummaryStore(tables),
    notes: createMemoryNoteStore(tables),
    notifications: createMemoryNotificationStore(tables),
    opponents: createMemoryOpponentStore(tables),
    purchases: createMemoryPurchaseStore(tables),
    ...createMemoryRingStores(tables),
    users: createMemoryUserStore(tables),
  };
}
