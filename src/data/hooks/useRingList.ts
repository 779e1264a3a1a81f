import {useMemo} from 'react';
import {getErrorCode} from 'data/api/client';
import {useListRingsQuery} from 'data/api/rings';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {retryRequested} from 'data/redux/slices/connection';
import {mergeRingLists, type ListedRing} from 'data/ringList';
import {useFocusedRingViews} from './useFocusedRingViews';

export interface RingList {
  rings: ListedRing[];
  /** True while the server's list has never been received and no request has failed. */
  isLoading: boolean;
  /** Set when the last request failed. `rings` still holds what the phone has. */
  errorCode: string | undefined;
  refreshRings: () => void;
}

/**
 * The rings that the user is a member of or, with `date`, every ring of their tournaments on that
 * day. Includes rings that exist only on this phone.
 */
export function useRingList(date?: string, pollingIntervalMs = 0): RingList {
  const dispatch = useAppDispatch();
  const {currentData, error, refetch} = useListRingsQuery(date, {
    pollingInterval: pollingIntervalMs,
  });
  const views = useFocusedRingViews();
  const unavailableIds = useAppSelector(state => state.rings.unavailableIds);
  const rings = useMemo(
    () =>
      mergeRingLists(currentData ?? [], Object.values(views))
        .filter(({ring}) => !unavailableIds.includes(ring.id))
        .filter(({ring, role}) => (date ? ring.tournament.date === date : role !== null)),
    [currentData, views, unavailableIds, date],
  );
  return {
    rings,
    isLoading: currentData === undefined && error === undefined,
    errorCode: getErrorCode(error),
    refreshRings() {
      dispatch(retryRequested());
      void refetch();
    },
  };
}
