import {skipToken} from '@reduxjs/toolkit/query';
import {useListRingMarksQuery} from 'data/api/athletes';
import {useListRingsQuery} from 'data/api/rings';
import type {Schemas} from 'data/api/types';
import {useAppSelector} from 'data/redux/hooks';
import {selectMarkedCompetitorIds} from 'data/redux/markSelectors';
import type {RingView} from 'data/redux/slices/rings';

/** The competitors who are own or linked athletes, as far as this phone knows. Sends no request. */
export function useMarkedCompetitorIds(ringId: string): string[] {
  return useAppSelector(state => selectMarkedCompetitorIds(state, ringId));
}

/** Keeps the marks of a ring of any date current. Skips a ring that the server does not have. */
export function useServerRingMarks(ringId: string): Schemas['RingMark'][] | undefined {
  const isOnServer = useAppSelector(state => ringId in state.rings.confirmed);
  // The ring may have closed, and awarded badges, while the socket that announces it was closed.
  return useListRingMarksQuery(isOnServer ? ringId : skipToken, {refetchOnMountOrArgChange: true})
    .currentData;
}

/** False in practice, and for a user who reaches the ring only through a linked athlete. */
export function useIsTournamentMember({ring, role}: RingView): boolean {
  const {currentData: dayRings = []} = useListRingsQuery(
    role === null ? ring.tournament.date : skipToken,
  );
  return !ring.isPractice && (role !== null || dayRings.some(listed => listed.ring.id === ring.id));
}
