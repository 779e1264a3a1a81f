import type {RingChange, RingEvent} from './events.ts';
import {getActiveResults} from './results.ts';
import type {Competitor, CompetitorStatus, RingState} from './state.ts';

/** Returns the next state. Items that the event does not change keep their identity. */
export function applyRingEvent(state: RingState, event: RingEvent): RingState {
  return updateCompetitorStatuses({
    ...applyChange(state, event),
    sequenceNumber: event.sequenceNumber,
  });
}

function applyChange(state: RingState, change: RingChange): RingState {
  const {ring, competitors, entries, bouts, conflicts} = state;
  switch (change.type) {
    case 'competitor.added':
      return {...state, competitors: [...competitors, change.competitor]};
    case 'competitor.renamed':
      return {
        ...state,
        competitors: updateById(competitors, change.competitorId, {name: change.name}),
      };
    case 'competitor.moved':
      return {
        ...state,
        competitors: moveCompetitor(competitors, change.competitorId, change.order),
      };
    case 'competitor.withdrawal_changed': {
      const status = change.isWithdrawn ? 'withdrawn' : 'waiting';
      return {...state, competitors: updateById(competitors, change.competitorId, {status})};
    }
    case 'competitor.removed':
      return {
        ...state,
        competitors: renumberCompetitors(competitors.filter(({id}) => id !== change.competitorId)),
      };
    case 'entry.added':
      return {...state, entries: [...entries, change.entry]};
    case 'entry.superseded':
      return {...state, entries: updateById(entries, change.entryId, {superseded: true})};
    case 'bout.recorded':
      return {...state, bouts: [...bouts, change.bout]};
    case 'bout.superseded':
      return {...state, bouts: updateById(bouts, change.boutId, {superseded: true})};
    case 'conflict.opened':
      return {...state, conflicts: [...conflicts, change.conflict]};
    case 'conflict.updated':
    case 'conflict.resolved':
      return {...state, conflicts: updateById(conflicts, change.conflict.id, change.conflict)};
    case 'ranking.updated':
      return {...state, ranking: change.ranking, tiebreaks: change.tiebreaks};
    case 'tiebreak.opened':
      // An announcement only: the preceding ranking.updated holds every tiebreak.
      return state;
    case 'ring.closed':
      return {...state, ring: {...ring, status: 'closed', closedAt: change.closedAt}};
    case 'ring.continued': {
      const otherRings = ring.nextRings.filter(({id}) => id !== change.nextRing.id);
      return {...state, ring: {...ring, nextRings: [...otherRings, change.nextRing]}};
    }
  }
}

function updateById<Item extends {id: string}>(
  items: Item[],
  id: string,
  fields: Partial<Item>,
): Item[] {
  return items.map(item => (item.id === id ? {...item, ...fields} : item));
}

function moveCompetitor(
  competitors: Competitor[],
  competitorId: string,
  order: number,
): Competitor[] {
  const moved = competitors.filter(({id}) => id === competitorId);
  const others = competitors.filter(({id}) => id !== competitorId);
  return renumberCompetitors([...others.slice(0, order), ...moved, ...others.slice(order)]);
}

function renumberCompetitors(competitors: Competitor[]): Competitor[] {
  return competitors.map((competitor, order) =>
    competitor.order === order ? competitor : {...competitor, order},
  );
}

function updateCompetitorStatuses(state: RingState): RingState {
  const tiedIds = new Set(
    state.tiebreaks.flatMap(tiebreak => (tiebreak.status === 'open' ? tiebreak.competitorIds : [])),
  );
  const performedIds = new Set([
    ...state.ranking.map(row => row.competitorId),
    ...getActiveResults(state.bouts).map(bout => bout.winnerId),
  ]);

  function getStatus({id, status}: Competitor): CompetitorStatus {
    if (status === 'withdrawn') {
      return status;
    }
    if (state.ring.status === 'closed') {
      return 'done';
    }
    if (tiedIds.has(id)) {
      return 'tiebreak';
    }
    return performedIds.has(id) ? 'performed' : 'waiting';
  }

  const isCurrent = (competitor: Competitor): boolean =>
    competitor.status === getStatus(competitor);
  if (state.competitors.every(isCurrent)) {
    return state;
  }
  const competitors = state.competitors.map(competitor =>
    isCurrent(competitor) ? competitor : {...competitor, status: getStatus(competitor)},
  );
  return {...state, competitors};
}
