import type {Stores} from '../../database/stores.ts';
import type {Dependencies} from '../../dependencies.ts';
import {
  BADGE_KINDS,
  buildProgressSeries,
  canReadFullHistory,
  countMedals,
  getBadgeProgress,
  getPlanStatus,
  getSeason,
  isTodayAnywhere,
  LAST_MEDAL_PLACE,
  type AthleteResult,
} from '../../domain/index.ts';
import type {Schemas} from '../../http/api.ts';
import {Problem} from '../../problem.ts';
import {requireAthleteAccess} from '../athletes/access.ts';
import {refreshMarkSummaries} from '../markSummaries/refresh.ts';
import {listPlacements, type AthletePlacement} from './badges.ts';
import type {Badge} from './badgeStore.ts';

type History = Schemas['History'];
type BadgeStatus = Schemas['BadgeStatus'];

/** Returns the results newest first. */
async function loadResults(
  stores: Stores,
  athleteId: string,
  placements: AthletePlacement[],
): Promise<AthleteResult[]> {
  await refreshMarkSummaries(stores, [athleteId]);
  const ringIds = placements.map(({ringId}) => ringId).reverse();
  const results = await stores.markSummaries.listResults(athleteId, ringIds);
  const resultsByRingId = new Map(results.map(result => [result.ringId, result]));
  return ringIds.flatMap(ringId => resultsByRingId.get(ringId) ?? []);
}

function describeBadges(
  badges: Badge[],
  placements: AthletePlacement[],
  season: number,
): BadgeStatus[] {
  return BADGE_KINDS.map(kind => {
    const badge = badges.find(candidate => candidate.kind === kind);
    const date = placements.find(({ringId}) => ringId === badge?.ringId)?.date;
    return {
      kind,
      ...getBadgeProgress(kind, placements, season),
      award:
        badge && date
          ? {id: badge.id, ringId: badge.ringId, date, awardedAt: badge.awardedAt}
          : null,
    };
  });
}

function countOtherDays(
  placements: AthletePlacement[],
  badges: BadgeStatus[],
  today: string,
): History['lockedPreview'] {
  const hiddenPlacements = placements.filter(({date}) => date !== today);
  return {
    tournamentDayCount: new Set(hiddenPlacements.map(({date}) => date)).size,
    resultCount: hiddenPlacements.length,
    medalCount: hiddenPlacements.filter(({place}) => place <= LAST_MEDAL_PLACE).length,
    badgeCount: badges.filter(({award}) => award && award.date !== today).length,
  };
}

export class HistoryService {
  constructor(private readonly dependencies: Dependencies) {}

  async getHistory(
    userId: string,
    athleteId: string,
    query: {today: string; season?: number},
  ): Promise<History> {
    const {stores} = this.dependencies.database;
    const now = this.dependencies.getNow();
    const {today} = query;
    const owner = await requireAthleteAccess(stores, athleteId, userId);
    if (!isTodayAnywhere(today, now)) {
      throw new Problem(422, 'invalid_today', 'today is not the current date in any time zone.');
    }
    const isLocked = !canReadFullHistory(getPlanStatus(owner.premiumUntil, now));
    const currentSeason = getSeason(today);
    const season = isLocked ? currentSeason : (query.season ?? currentSeason);

    const placements = await listPlacements(stores, [athleteId]);
    const visiblePlacements = isLocked ? placements.filter(({date}) => date === today) : placements;
    const seasonPlacements = visiblePlacements.filter(({date}) => getSeason(date) === season);
    const seasons = new Set([currentSeason, ...visiblePlacements.map(({date}) => getSeason(date))]);
    const results = await loadResults(stores, athleteId, seasonPlacements);
    const storedBadges = await stores.badges.listByAthletes([athleteId]);
    const badges = describeBadges(storedBadges, placements, season);
    return {
      season,
      seasons: [...seasons].sort((left, right) => right - left),
      medals: countMedals(seasonPlacements),
      allTimeMedals: countMedals(visiblePlacements),
      badges: isLocked ? badges.filter(({award}) => award?.date === today) : badges,
      progress: buildProgressSeries(results),
      results,
      lockedPreview: isLocked ? countOtherDays(placements, badges, today) : null,
    };
  }
}
