import {seedClip} from './clips.ts';
import type {SeedContext, TestLogin} from './context.ts';
import {SCORER_LOGIN, seedRingInProgress, WATCHER_LOGIN} from './ringInProgress.ts';
import {
  LAPSED_LOGIN,
  LINKED_LOGIN,
  PREMIUM_LOGIN,
  seedLapsedSeason,
  seedLinkedUser,
  seedMarksInRing,
  seedPremiumSeason,
} from './season.ts';

export const TEST_LOGINS: TestLogin[] = [
  SCORER_LOGIN,
  WATCHER_LOGIN,
  PREMIUM_LOGIN,
  LINKED_LOGIN,
  LAPSED_LOGIN,
];

/** Does nothing when the database has been seeded before. */
export async function seedOnce(context: SeedContext): Promise<void> {
  if (await context.dependencies.database.stores.users.findByEmail(SCORER_LOGIN.email)) {
    return;
  }
  const ringInProgress = await seedRingInProgress(context);
  const season = await seedPremiumSeason(context);
  await seedClip(context, season);
  await seedLinkedUser(context, season);
  await seedMarksInRing(context, season, ringInProgress);
  await seedLapsedSeason(context);
}
