import type {Knex} from 'knex';
import type {StoreName} from './receiptVerifier.ts';

export interface Purchase {
  id: string;
  userId: string;
  store: StoreName;
  subscriptionId: string;
  /** The end of access, which a refund moves before the end of the paid period. */
  expiresAt: string;
  /** The time of the one recheck job that counts. Null when none is scheduled. */
  recheckAt: string | null;
}

export interface PurchaseStore {
  find(id: string): Promise<Purchase | undefined>;
  listByUser(userId: string): Promise<Purchase[]>;
  /** Inserts nothing when any account has a purchase of that subscription. */
  insertIfAbsent(purchase: Purchase): Promise<void>;
  update(id: string, fields: Partial<Purchase>): Promise<void>;
  deleteByUser(userId: string): Promise<void>;
}

export function createPurchaseStore(knex: Knex): PurchaseStore {
  return {
    find: id => knex<Purchase>('purchases').where({id}).first(),
    listByUser: userId => knex<Purchase>('purchases').where({userId}),
    async insertIfAbsent(purchase) {
      await knex('purchases').insert(purchase).onConflict(['store', 'subscriptionId']).ignore();
    },
    update: (id, fields) => knex('purchases').where({id}).update(fields),
    deleteByUser: userId => knex('purchases').where({userId}).delete(),
  };
}
