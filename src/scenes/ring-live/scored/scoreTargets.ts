import {
  checkCanCompete,
  getActiveResults,
  haveSameIds,
  type RefusalCode,
  type RingState,
  type ScoreEntry,
  type Tiebreak,
} from '@domain';

/** What one keypad entry is for. */
export type ScoreTarget = Pick<ScoreEntry, 'competitorId' | 'round' | 'groupIds'>;

export function createMainTarget(competitorId: string): ScoreTarget {
  return {competitorId, round: 0, groupIds: []};
}

export function getTargetKey({competitorId, round, groupIds}: ScoreTarget): string {
  return [competitorId, round, ...groupIds].join();
}

/** The active entries of every author. The first is the one that counts. */
export function listTargetEntries({entries}: RingState, target: ScoreTarget): ScoreEntry[] {
  const targetKey = getTargetKey(target);
  return getActiveResults(entries).filter(
    entry => !entry.isPick && getTargetKey(entry) === targetKey,
  );
}

/** The active scores and picks of every author in one tiebreak round. */
export function listTiebreakEntries(
  {entries}: RingState,
  {round, groupIds}: Omit<ScoreTarget, 'competitorId'>,
): ScoreEntry[] {
  return getActiveResults(entries).filter(
    entry => entry.round === round && haveSameIds(entry.groupIds, groupIds),
  );
}

export function findTiebreak(
  {tiebreaks}: RingState,
  {round, groupIds}: Omit<ScoreTarget, 'competitorId'>,
): Tiebreak | undefined {
  return tiebreaks.find(
    tiebreak => tiebreak.round === round && haveSameIds(tiebreak.competitorIds, groupIds),
  );
}

/** Returns the error code of the change that has made `target` impossible to score, if any. */
export function findTargetBlocker(state: RingState, target: ScoreTarget): RefusalCode | undefined {
  if (state.ring.status === 'closed') {
    return 'ring_closed';
  }
  const competitorRefusal = checkCanCompete(state, target.competitorId);
  if (competitorRefusal) {
    return competitorRefusal.refusal;
  }
  return target.round > 0 && !findTiebreak(state, target) ? 'tiebreak_not_found' : undefined;
}

/** The first waiting competitor after `competitorId` in the order, continuing from the top. */
export function findNextWaitingId(
  {competitors}: RingState,
  competitorId?: string,
): string | undefined {
  const index = competitors.findIndex(({id}) => id === competitorId);
  return [...competitors.slice(index + 1), ...competitors.slice(0, Math.max(index, 0))].find(
    ({status}) => status === 'waiting',
  )?.id;
}

/** Empty while anyone waits, since a later score can still dissolve a tie. */
export function listDueTiebreaks({competitors, tiebreaks}: RingState): Tiebreak[] {
  const isAnyoneWaiting = competitors.some(({status}) => status === 'waiting');
  return isAnyoneWaiting ? [] : tiebreaks.filter(({status}) => status === 'open');
}

export function findNextTarget(state: RingState, target: ScoreTarget): ScoreTarget | undefined {
  const competitorId =
    target.round === 0
      ? findNextWaitingId(state, target.competitorId)
      : state.competitors.find(
          ({id}) =>
            id !== target.competitorId &&
            target.groupIds.includes(id) &&
            listTargetEntries(state, {...target, competitorId: id}).length === 0,
        )?.id;
  return competitorId === undefined ? undefined : {...target, competitorId};
}
