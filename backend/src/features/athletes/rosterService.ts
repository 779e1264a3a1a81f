import type {Stores} from '../../database/stores.ts';
import type {Dependencies} from '../../dependencies.ts';
import {
  BADGE_KINDS,
  canReadFullHistory,
  getDateAtOffset,
  getPlanStatus,
  groupBy,
  isAthleteEditable,
  isTodayAnywhere,
} from '../../domain/index.ts';
import type {ResponseBody} from '../../http/api.ts';
import {loadRingState, requireReadAccess} from '../rings/access.ts';
import type {Athlete} from './store.ts';

/** Covers today and yesterday in every time zone. */
const RECENT_HOUR_COUNT = 48;

/** The user's own athletes, oldest first, then the linked ones. */
async function listVisibleAthletes(stores: Stores, userId: string): Promise<Athlete[]> {
  const links = await stores.links.listAcceptedByLinkedUser(userId);
  return [
    ...(await stores.athletes.listByOwners([userId])),
    ...(await stores.athletes.listByIds(links.map(({athleteId}) => athleteId))),
  ];
}

/** Reads a user's own and linked athletes with their marks. */
export class RosterService {
  constructor(private readonly dependencies: Dependencies) {}

  async listAthletes(userId: string): Promise<ResponseBody<'listAthletes'>> {
    const {stores} = this.dependencies.database;
    const now = this.dependencies.getNow();
    const user = await stores.users.find(userId);
    const planStatus = getPlanStatus(user?.premiumUntil ?? null, now);
    const athletes = await listVisibleAthletes(stores, userId);
    const marks = await stores.marks.listRecent(
      athletes.map(({id}) => id),
      getDateAtOffset(now, -RECENT_HOUR_COUNT),
    );
    const marksByAthleteId = groupBy(marks, ({athleteId}) => athleteId);
    return {
      athletes: athletes.map((athlete, index) => ({
        ...athlete,
        isOwner: athlete.ownerId === userId,
        isEditable: athlete.ownerId === userId && isAthleteEditable(planStatus, index),
        marks: (marksByAthleteId.get(athlete.id) ?? []).map(
          ({ringId, competitorId, ringStatus, date, place}) => ({
            ringId,
            competitorId,
            ringStatus,
            date,
            place,
          }),
        ),
      })),
    };
  }

  async listRingMarks(userId: string, ringId: string): Promise<ResponseBody<'listRingMarks'>> {
    const {stores} = this.dependencies.database;
    const now = this.dependencies.getNow();
    await requireReadAccess(stores, ringId, userId);
    const {ring} = await loadRingState(stores, ringId);
    const visibleIds = new Set((await listVisibleAthletes(stores, userId)).map(({id}) => id));
    const ringMarks = await stores.marks.listByRing(ringId);
    const marks = ringMarks.filter(({athleteId}) => visibleIds.has(athleteId));
    const owners = await stores.users.listByIds(marks.map(mark => mark.userId));
    const badges = await stores.badges.listByAthletes(marks.map(({athleteId}) => athleteId));

    const canReadBadges = (ownerId: string): boolean =>
      isTodayAnywhere(ring.tournament.date, now) ||
      owners.some(
        ({id, premiumUntil}) =>
          id === ownerId && canReadFullHistory(getPlanStatus(premiumUntil, now)),
      );
    return {
      marks: marks.map(({competitorId, athleteId, userId: ownerId}) => {
        const awardedKinds = BADGE_KINDS.filter(kind =>
          badges.some(
            badge =>
              badge.athleteId === athleteId && badge.ringId === ringId && badge.kind === kind,
          ),
        );
        return {
          competitorId,
          athleteId,
          isOwner: ownerId === userId,
          badges: canReadBadges(ownerId) ? awardedKinds : [],
        };
      }),
    };
  }
}
