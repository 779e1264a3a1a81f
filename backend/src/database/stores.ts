import type {Knex} from 'knex';
import {
  createAccountDeletionStore,
  type AccountDeletionStore,
} from '../features/accountDeletion/store.ts';
import {createMarkStore, type MarkStore} from '../features/athletes/markStore.ts';
import {createAthleteStore, type AthleteStore} from '../features/athletes/store.ts';
import {createAuthStore, type AuthStore} from '../features/auth/store.ts';
import {createPurchaseStore, type PurchaseStore} from '../features/billing/store.ts';
import {createClipStore, type ClipStore} from '../features/clips/store.ts';
import {createBadgeStore, type BadgeStore} from '../features/history/badgeStore.ts';
import {createLinkStore, type LinkStore} from '../features/links/store.ts';
import {createMarkSummaryStore, type MarkSummaryStore} from '../features/markSummaries/store.ts';
import {createNoteStore, type NoteStore} from '../features/notes/store.ts';
import {createNotificationStore, type NotificationStore} from '../features/notifications/store.ts';
import {createOpponentStore, type OpponentStore} from '../features/opponents/store.ts';
import {createCommandStore, type CommandStore} from '../features/rings/commandStore.ts';
import {createMembershipStore, type MembershipStore} from '../features/rings/membershipStore.ts';
import {createRingStore, type RingStore} from '../features/rings/ringStore.ts';
import {createTournamentStore, type TournamentStore} from '../features/rings/tournamentStore.ts';
import {createUserStore, type UserStore} from '../features/users/store.ts';
import {createJobStore, type JobStore} from '../jobs/jobs.ts';
import {createSignalStore, type SignalStore} from '../realtime/signals.ts';

export interface Stores {
  accountDeletion: AccountDeletionStore;
  athletes: AthleteStore;
  auth: AuthStore;
  badges: BadgeStore;
  clips: ClipStore;
  commands: CommandStore;
  jobs: JobStore;
  links: LinkStore;
  marks: MarkStore;
  markSummaries: MarkSummaryStore;
  memberships: MembershipStore;
  notes: NoteStore;
  notifications: NotificationStore;
  opponents: OpponentStore;
  purchases: PurchaseStore;
  rings: RingStore;
  signals: SignalStore;
  tournaments: TournamentStore;
  users: UserStore;
}

export function createStores(knex: Knex): Stores {
  return {
    accountDeletion: createAccountDeletionStore(knex),
    athletes: createAthleteStore(knex),
    auth: createAuthStore(knex),
    badges: createBadgeStore(knex),
    clips: createClipStore(knex),
    commands: createCommandStore(knex),
    jobs: createJobStore(knex),
    links: createLinkStore(knex),
    marks: createMarkStore(knex),
    markSummaries: createMarkSummaryStore(knex),
    memberships: createMembershipStore(knex),
    notes: createNoteStore(knex),
    notifications: createNotificationStore(knex),
    opponents: createOpponentStore(knex),
    purchases: createPurchaseStore(knex),
    rings: createRingStore(knex),
    signals: createSignalStore(knex),
    tournaments: createTournamentStore(knex),
    users: createUserStore(knex),
  };
}
