import type {Stores} from '../../database/stores.ts';
import type {Dependencies} from '../../dependencies.ts';
import type {RingEvent, RingState} from '../../domain/index.ts';
import {createRefusalProblem, Problem} from '../../problem.ts';
import {reconcileBadges} from '../history/badges.ts';
import {loadRingState, requireReadAccess} from '../rings/access.ts';
import type {RingObserver} from '../rings/observer.ts';
import {lockUser} from '../users/service.ts';
import {requireEditableAthlete} from './access.ts';
import type {AthleteMark} from './markStore.ts';
import type {AthleteObserver} from './observer.ts';
import {createAccessSignals, listLinkedUserIds, publishAthletesUpdated} from './signals.ts';

function getAthleteIds(marks: AthleteMark[]): string[] {
  return marks.map(({athleteId}) => athleteId);
}

/** A user who reads the ring only through a link may not mark, which would grant their own links access. */
async function lockRingForMarking(
  stores: Stores,
  ringId: string,
  userId: string,
): Promise<RingState> {
  const {isTournamentMember} = await requireReadAccess(stores, ringId, userId);
  if (!isTournamentMember) {
    throw new Problem(
      403,
      'not_tournament_member',
      'Only members of the tournament can mark a competitor.',
    );
  }
  await stores.rings.lock(ringId);
  return loadRingState(stores, ringId);
}

export class MarkService implements RingObserver {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly observers: AthleteObserver[],
  ) {}

  setAthleteMark(mark: AthleteMark): Promise<void> {
    const {ringId, competitorId, userId, athleteId} = mark;
    return this.dependencies.database.transact(async stores => {
      const user = await lockUser(stores, userId);
      const state = await lockRingForMarking(stores, ringId, userId);
      const overlappingMarks = (await stores.marks.listByRing(ringId)).filter(
        other =>
          other.userId === userId &&
          (other.competitorId === competitorId || other.athleteId === athleteId),
      );
      const isRepeat = overlappingMarks.some(
        other => other.competitorId === competitorId && other.athleteId === athleteId,
      );
      if (isRepeat) {
        return;
      }
      await requireEditableAthlete(stores, athleteId, user, this.dependencies.getNow());
      if (!state.competitors.some(({id}) => id === competitorId)) {
        throw createRefusalProblem('competitor_not_found');
      }
      await this.replaceMarks(stores, state, overlappingMarks, [mark]);
      for (const observer of this.observers) {
        await observer.onMarkSet?.(stores, state, mark);
      }
    });
  }

  removeAthleteMark({ringId, competitorId, userId}: Omit<AthleteMark, 'athleteId'>): Promise<void> {
    return this.dependencies.database.transact(async stores => {
      await lockUser(stores, userId);
      const state = await lockRingForMarking(stores, ringId, userId);
      const marks = (await stores.marks.listByRing(ringId)).filter(
        mark => mark.userId === userId && mark.competitorId === competitorId,
      );
      await this.replaceMarks(stores, state, marks, []);
    });
  }

  async onEvents(stores: Stores, state: RingState, events: RingEvent[]): Promise<void> {
    if (events.some(({type}) => type === 'competitor.removed')) {
      const orphanedMarks = (await stores.marks.listByRing(state.ring.id)).filter(mark =>
        state.competitors.every(({id}) => id !== mark.competitorId),
      );
      await this.replaceMarks(stores, state, orphanedMarks, []);
    }
    if (events.some(({type}) => type === 'ring.closed')) {
      await this.awardBadges(stores, state.ring.id);
    }
  }

  async onNextEvent(stores: Stores, sourceState: RingState, nextState: RingState): Promise<void> {
    if (nextState.ring.status === 'closed') {
      return;
    }
    const originIds = new Map(sourceState.competitors.map(({id, originId}) => [id, originId]));
    const nextIds = new Map(nextState.competitors.map(({id, originId}) => [originId, id]));
    const copies = (await stores.marks.listByRing(sourceState.ring.id)).flatMap(mark => {
      const competitorId = nextIds.get(originIds.get(mark.competitorId) ?? '');
      return competitorId ? [{...mark, ringId: nextState.ring.id, competitorId}] : [];
    });
    await this.replaceMarks(stores, nextState, [], copies);
  }

  private async awardBadges(stores: Stores, ringId: string): Promise<void> {
    const athleteIds = getAthleteIds(await stores.marks.listByRing(ringId));
    if (athleteIds.length > 0) {
      const athletes = await stores.athletes.lock(athleteIds);
      await reconcileBadges(stores, athleteIds, this.dependencies.getNow());
      await publishAthletesUpdated(stores, athletes);
    }
  }

  /** The caller holds the ring's lock. */
  private async replaceMarks(
    stores: Stores,
    state: RingState,
    removedMarks: AthleteMark[],
    addedMarks: AthleteMark[],
  ): Promise<void> {
    if (removedMarks.length + addedMarks.length === 0) {
      return;
    }
    // The lock omits an athlete whom another transaction has just deleted.
    const athletes = await stores.athletes.lock(getAthleteIds([...removedMarks, ...addedMarks]));
    const athleteIds = athletes.map(({id}) => id);
    const removedAthleteIds = getAthleteIds(removedMarks);
    await stores.marks.delete(state.ring.id, removedAthleteIds);
    await stores.marks.insert(addedMarks.filter(({athleteId}) => athleteIds.includes(athleteId)));
    if (state.ring.status === 'closed') {
      await reconcileBadges(stores, athleteIds, this.dependencies.getNow());
    }
    await publishAthletesUpdated(stores, athletes);
    const affectedUserIds = await listLinkedUserIds(stores, removedAthleteIds);
    await stores.signals.publish(...createAccessSignals(affectedUserIds));
    for (const mark of removedMarks) {
      for (const observer of this.observers) {
        await observer.onMarkRemoved?.(stores, state, mark);
      }
    }
  }
}
