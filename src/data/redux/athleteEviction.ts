import type {QueryCacheKey} from '@reduxjs/toolkit/query';
import {api} from 'data/api';
import {ringsApi} from 'data/api/rings';
import type {Schemas} from 'data/api/types';
import {ringRemoved} from './slices/rings';
import type {AppThunk, RootState} from './store';

type Roster = Schemas['RosterAthlete'][];

/** The cached rings that neither a membership, a tournament's list nor a mark accounts for. */
function selectUnreferencedRingIds(state: RootState): string[] {
  const listedRingIds = ringsApi.util
    .selectCachedArgsForQuery(state, 'listRings')
    .flatMap(date => ringsApi.endpoints.listRings.select(date)(state).data ?? [])
    .map(({ring}) => ring.id);
  const markedRingIds = state.marks.confirmed.map(({ringId}) => ringId);
  const referencedIds = new Set([...listedRingIds, ...markedRingIds]);
  return Object.values(state.rings.confirmed)
    .filter(({ring, role}) => role === null && !referencedIds.has(ring.id))
    .map(({ring}) => ring.id);
}

/**
 * Deletes what this phone holds of the athletes who left the roster: every query with the athlete's
 * id in its argument and, after a removed link, the rings that only the link gave access to.
 */
export function evictRemovedAthletes(previousRoster: Roster, roster: Roster): AppThunk {
  return (dispatch, getState) => {
    const removedAthletes = previousRoster.filter(({id}) => !roster.some(kept => kept.id === id));
    if (removedAthletes.length === 0) {
      return;
    }
    // The cached links name the athlete.
    dispatch(api.util.invalidateTags(['links']));

    const removedRingIds = removedAthletes.some(({isOwner}) => !isOwner)
      ? selectUnreferencedRingIds(getState())
      : [];
    removedRingIds.forEach(ringId => dispatch(ringRemoved(ringId)));

    const removedIds = [...removedAthletes.map(({id}) => id), ...removedRingIds];
    const cacheKeys = Object.keys(getState().api.queries) as QueryCacheKey[];
    cacheKeys
      .filter(cacheKey => removedIds.some(id => cacheKey.includes(id)))
      .forEach(queryCacheKey => dispatch(api.internalActions.removeQueryResult({queryCacheKey})));
  };
}
