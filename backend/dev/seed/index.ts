import type {SeedContext, TestLogin} from './context.ts';
import {SCORER_LOGIN, seedRingInProgress, WATCHER_LOGIN} from './ringInProgress.ts';

export const TEST_LOGINS: TestLogin[] = [SCORER_LOGIN, WATCHER_LOGIN];

/** Does nothing when the database has been seeded before. */
export async function seedOnce(context: SeedContext): Promise<void> {
  if (await context.dependencies.database.stores.users.findByEmail(SCORER_LOGIN.email)) {
    return;
  }
  await seedRingInProgress(context);
}
