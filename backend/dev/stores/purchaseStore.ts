import type {Purchase, PurchaseStore} from '../../src/features/billing/store.ts';
import type {MemoryTables} from './tables.ts';

export function createMemoryPurchaseStore(tables: MemoryTables): PurchaseStore {
  const purchases = tables.getTable<Purchase>('purchases');
  return {
    find: async id => purchases.find({id}),
    listByUser: async userId => purchases.list({userId}),
    async insertIfAbsent(purchase) {
      const {store, subscriptionId} = purchase;
      purchases.insertIfAbsent({store, subscriptionId}, purchase);
    },
    update: async (id, fields) => purchases.update({id}, fields),
    deleteByUser: async userId => purchases.delete({userId}),
  };
}
