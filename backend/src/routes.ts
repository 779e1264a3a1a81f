import {createAccountDeletionRoutes} from './features/accountDeletion/routes.ts';
import {createAthleteRoutes} from './features/athletes/routes.ts';
import {createAuthRoutes} from './features/auth/routes.ts';
import {createBillingRoutes} from './features/billing/routes.ts';
import {createClipRoutes} from './features/clips/routes.ts';
import {createHealthRoutes} from './features/health/routes.ts';
import {createHistoryRoutes} from './features/history/routes.ts';
import {createLinkRoutes} from './features/links/routes.ts';
import {createNoteRoutes} from './features/notes/routes.ts';
import {createNotificationRoutes} from './features/notifications/routes.ts';
import {createOpponentRoutes} from './features/opponents/routes.ts';
import {createRingCommandRoutes} from './features/rings/commandRoutes.ts';
import {createRingRoutes} from './features/rings/routes.ts';
import {createUserRoutes} from './features/users/routes.ts';
import type {OperationId, Routes} from './http/api.ts';
import type {Services} from './services.ts';

/** The return type requires a handler for every operation in openapi.yaml. */
export function createRoutes(services: Services): Routes<OperationId> {
  return {
    ...createAccountDeletionRoutes(services),
    ...createAthleteRoutes(services),
    ...createAuthRoutes(services),
    ...createBillingRoutes(services),
    ...createClipRoutes(services),
    ...createHealthRoutes(services),
    ...createHistoryRoutes(services),
    ...createLinkRoutes(services),
    ...createNoteRoutes(services),
    ...createNotificationRoutes(services),
    ...createOpponentRoutes(services),
    ...createRingCommandRoutes(services),
    ...createRingRoutes(services),
    ...createUserRoutes(services),
  };
}
