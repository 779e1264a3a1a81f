import type {Dependencies} from './dependencies.ts';
import {AccountDeletionService} from './features/accountDeletion/service.ts';
import {MarkService} from './features/athletes/markService.ts';
import type {AthleteObserver} from './features/athletes/observer.ts';
import {RosterService} from './features/athletes/rosterService.ts';
import {AthleteService} from './features/athletes/service.ts';
import {AuthService} from './features/auth/service.ts';
import {BillingService, type RecheckJob} from './features/billing/service.ts';
import {CLIP_ATHLETE_OBSERVER, type FileDeletionJob} from './features/clips/changes.ts';
import {ClipService} from './features/clips/service.ts';
import {ClipUploadService} from './features/clips/uploadService.ts';
import {HealthService} from './features/health/service.ts';
import {HistoryService} from './features/history/service.ts';
import {LinkCreationService} from './features/links/creationService.ts';
import {LinkService} from './features/links/service.ts';
import {NoteService} from './features/notes/service.ts';
import {NotificationObserver} from './features/notifications/observer.ts';
import {NotificationService} from './features/notifications/service.ts';
import {OPPONENT_OBSERVER} from './features/opponents/observer.ts';
import {OpponentService} from './features/opponents/service.ts';
import {RingCommandService} from './features/rings/commandService.ts';
import {RingCreationService} from './features/rings/creationService.ts';
import {MembershipService} from './features/rings/membershipService.ts';
import type {RingObserver} from './features/rings/observer.ts';
import {RingService} from './features/rings/service.ts';
import {UserService} from './features/users/service.ts';
import type {Jobs} from './jobs/jobs.ts';
import {RingChannels} from './realtime/ringChannels.ts';

export interface Services {
  accountDeletion: AccountDeletionService;
  athletes: AthleteService;
  auth: AuthService;
  billing: BillingService;
  clips: ClipService;
  clipUploads: ClipUploadService;
  health: HealthService;
  history: HistoryService;
  linkCreation: LinkCreationService;
  links: LinkService;
  marks: MarkService;
  memberships: MembershipService;
  notes: NoteService;
  notifications: NotificationService;
  opponents: OpponentService;
  ringChannels: RingChannels;
  ringCommands: RingCommandService;
  ringCreation: RingCreationService;
  rings: RingService;
  roster: RosterService;
  users: UserService;
}

export function createServices(dependencies: Dependencies): Services {
  const notificationObserver = new NotificationObserver(dependencies);
  const athleteObservers: AthleteObserver[] = [
    CLIP_ATHLETE_OBSERVER,
    notificationObserver,
    OPPONENT_OBSERVER,
  ];
  const marks = new MarkService(dependencies, athleteObservers);
  const ringObservers: RingObserver[] = [marks, notificationObserver, OPPONENT_OBSERVER];
  const ringChannels = new RingChannels(dependencies);
  const ringCommands = new RingCommandService(dependencies, ringChannels, ringObservers);
  const users = new UserService(dependencies);
  const athletes = new AthleteService(dependencies, athleteObservers);
  return {
    accountDeletion: new AccountDeletionService(dependencies, athletes),
    athletes,
    auth: new AuthService(dependencies),
    billing: new BillingService(dependencies),
    clips: new ClipService(dependencies),
    clipUploads: new ClipUploadService(dependencies),
    health: new HealthService(dependencies),
    history: new HistoryService(dependencies),
    linkCreation: new LinkCreationService(dependencies, athleteObservers),
    links: new LinkService(dependencies),
    marks,
    memberships: new MembershipService(dependencies),
    notes: new NoteService(dependencies),
    notifications: new NotificationService(dependencies, users),
    opponents: new OpponentService(dependencies),
    ringChannels,
    ringCommands,
    ringCreation: new RingCreationService(dependencies, ringCommands, ringChannels, ringObservers),
    rings: new RingService(dependencies),
    roster: new RosterService(dependencies),
    users,
  };
}

export function createJobs(services: Services): Jobs {
  return {
    tasks: {
      acknowledgePurchase: job => services.billing.acknowledgePurchase(job as {purchaseId: string}),
      deleteUnusedClipFiles: job => services.clipUploads.deleteUnusedFiles(job as FileDeletionJob),
      pruneNotifications: () => services.notifications.pruneNotifications(),
      pruneRingEvents: () => services.ringCommands.pruneEvents(),
      pruneSignInData: () => services.auth.pruneExpiredRows(),
      recheckPurchase: job => services.billing.recheckPurchase(job as RecheckJob),
    },
    hourlyTaskNames: ['pruneNotifications', 'pruneRingEvents', 'pruneSignInData'],
  };
}
