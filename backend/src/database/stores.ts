import type {Knex} from 'knex';
import {createAuthStore, type AuthStore} from '../features/auth/store.ts';
import {createCommandStore, type CommandStore} from '../features/rings/commandStore.ts';
import {createMembershipStore, type MembershipStore} from '../features/rings/membershipStore.ts';
import {createRingStore, type RingStore} from '../features/rings/ringStore.ts';
import {createTournamentStore, type TournamentStore} from '../features/rings/tournamentStore.ts';
import {createUserStore, type UserStore} from '../features/users/store.ts';
import {createJobStore, type JobStore} from '../jobs/jobs.ts';
import {createSignalStore, type SignalStore} from '../realtime/signals.ts';

export interface Stores {
  auth: AuthStore;
  commands: CommandStore;
  jobs: JobStore;
  memberships: MembershipStore;
  rings: RingStore;
  signals: SignalStore;
  tournaments: TournamentStore;
  users: UserStore;
}

export function createStores(knex: Knex): Stores {
  return {
    auth: createAuthStore(knex),
    commands: createCommandStore(knex),
    jobs: createJobStore(knex),
    memberships: createMembershipStore(knex),
    rings: createRingStore(knex),
    signals: createSignalStore(knex),
    tournaments: createTournamentStore(knex),
    users: createUserStore(knex),
  };
}
