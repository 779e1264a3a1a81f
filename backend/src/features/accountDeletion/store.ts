import type {Knex} from 'knex';
import type {Session} from '../auth/store.ts';

export const ANONYMOUS_USER_FIELDS = {
  email: null,
  displayName: '',
  premiumUntil: null,
  pushToken: null,
  notifyRingClose: false,
  notifyPlacement: false,
  notifyLinks: false,
};

export interface AccountDeletionStore {
  /** Of rings and of tournaments. */
  deleteMemberships(userId: string): Promise<void>;
  /** Returns the token hashes of the deleted sessions. */
  deleteSessions(userId: string): Promise<string[]>;
  anonymizeUser(userId: string): Promise<void>;
}

export function createAccountDeletionStore(knex: Knex): AccountDeletionStore {
  return {
    async deleteMemberships(userId) {
      await knex('memberships').where({userId}).delete();
      await knex('tournamentMembers').where({userId}).delete();
    },
    async deleteSessions(userId) {
      const sessions = await knex<Session>('sessions').where({userId}).delete().returning('*');
      return sessions.map(({tokenHash}) => tokenHash);
    },
    anonymizeUser: id => knex('users').where({id}).update(ANONYMOUS_USER_FIELDS),
  };
}
