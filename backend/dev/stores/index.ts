import type {Stores} from '../../src/database/stores.ts';
import {createMemoryAuthStore, createMemoryUserStore} from './accountStores.ts';
import {createMemoryRingStores} from './ringStores.ts';
import type {MemoryTables} from './tables.ts';

export function createMemoryStores(tables: MemoryTables): Omit<Stores, 'jobs' | 'signals'> {
  return {
    auth: createMemoryAuthStore(tables),
    ...createMemoryRingStores(tables),
    users: createMemoryUserStore(tables),
  };
}
