import type {Dependencies} from './dependencies.ts';
import type {AthleteObserver} from './features/athletes/observer.ts';
import {AthleteService} from './features/athletes/service.ts';
import {AuthService} from './features/auth/service.ts';
import {BillingService, type RecheckJob} from './features/billing/service.ts';
import {CLIP_ATHLETE_OBSERVER, type FileDeletionJob} from './features/clips/changes.ts';
import {ClipService} from './features/clips/service.ts';
import {ClipUploadService} from './features/clips/uploadService.ts';
import {HealthService} from './features/health/service.ts';
import {RingCommandService} from './features/rings/commandService.ts';
import {RingCreationService} from './features/rings/creationService.ts';
import {MembershipService} from './features/rings/membershipService.ts';
import type {RingObserver} from './features/rings/observer.ts';
import {RingService} from './features/rings/service.ts';
import {UserService} from './features/users/service.ts';
import type {Jobs} from './jobs/jobs.ts';
import {RingChannels} from './realtime/ringChannels.ts';

export interface Services {
  athletes: AthleteService;
  auth: AuthService;
  billing: BillingService;
  clips: ClipService;
  clipUploads: ClipUploadService;
  health: HealthService;
  memberships: MembershipService;
  ringChannels: RingChannels;
  ringCommands: RingCommandService;
  ringCreation: RingCreationService;
  rings: RingService;
  users: UserService;
}

export function createServices(dependencies: Dependencies): Services {
  const athleteObservers: AthleteObserver[] = [CLIP_ATHLETE_OBSERVER];
  const ringObservers: RingObserver[] = [];
  const ringChannels = new RingChannels(dependencies);
  const ringCommands = new RingCommandService(dependencies, ringChannels, ringObservers);
  return {
    athletes: new AthleteService(dependencies, athleteObservers),
    auth: new AuthService(dependencies),
    billing: new BillingService(dependencies),
    clips: new ClipService(dependencies),
    clipUploads: new ClipUploadService(dependencies),
    health: new HealthService(dependencies),
    memberships: new MembershipService(dependencies),
    ringChannels,
    ringCommands,
    ringCreation: new RingCreationService(dependencies, ringCommands, ringChannels, ringObservers),
    rings: new RingService(dependencies),
    users: new UserService(dependencies),
  };
}

export function createJobs(services: Services): Jobs {
  return {
    tasks: {
      acknowledgePurchase: job => services.billing.acknowledgePurchase(job as {purchaseId: string}),
      deleteUnusedClipFiles: job => services.clipUploads.deleteUnusedFiles(job as FileDeletionJob),
      pruneSignInData: () => services.auth.pruneExpiredRows(),
      recheckPurchase: job => services.billing.recheckPurchase(job as RecheckJob),
    },
    hourlyTaskNames: ['pruneSignInData'],
  };
}
