import {skipToken} from '@reduxjs/toolkit/query';
import Fuse from 'fuse.js';
import {useDeferredValue, useMemo} from 'react';
import {getErrorCode} from 'data/api/client';
import {useListOpponentsQuery, type Opponent} from 'data/api/opponents';
import {useAppSelector} from 'data/redux/hooks';
import {selectPlanStatus} from 'data/redux/selectors';

const SEARCH_OPTIONS = {
  keys: ['name'],
  threshold: 0.35,
  ignoreDiacritics: true,
  ignoreLocation: true,
};

interface OpponentSearch {
  /** Best match first, or most recently met first without a query. Undefined until the list has loaded. */
  matches: Opponent[] | undefined;
  totalCount: number;
  errorCode: string | undefined;
  reloadOpponents: () => void;
}

export function useOpponentSearch(query: string): OpponentSearch {
  const isFree = useAppSelector(selectPlanStatus) === 'free';
  const {data: opponents, error, refetch} = useListOpponentsQuery(isFree ? skipToken : undefined);
  const index = useMemo(() => opponents && new Fuse(opponents, SEARCH_OPTIONS), [opponents]);
  // Deferred, so that searching thousands of names never delays a typed character.
  const pattern = useDeferredValue(query.trim());
  const matches = useMemo(
    () => (pattern === '' ? opponents : index?.search(pattern).map(({item}) => item)),
    [index, opponents, pattern],
  );
  return {
    matches,
    totalCount: opponents?.length ?? 0,
    errorCode: getErrorCode(error),
    reloadOpponents: () => void refetch(),
  };
}
