import type {Reducer} from '@reduxjs/toolkit';
import {createTransform, persistReducer, type PersistConfig} from 'redux-persist';
import type {KeyValueStorage} from 'services/types';
import {canScore, type RingView} from './slices/rings';

/** Android cannot read back a value above about 2 MB. A character takes up to 3 bytes. */
const MAX_CACHE_CHARACTERS = 500_000;

const FORMAT_VERSION = 1;
const CACHE_WRITE_DELAY_MS = 250;
const READ_RETRY_DELAY_MS = 1000;

type Options<State> = Omit<PersistConfig<State>, 'key' | 'storage'>;

/** Stores a slice under its own key, so that an unreadable slice never takes another with it. */
export function persistSlice<State>(
  key: string,
  reducer: Reducer<State>,
  storage: KeyValueStorage,
  options: Options<State> = {},
): Reducer<State> {
  // With the default timeout, redux-persist would start empty after 5 s and overwrite what is stored.
  return persistReducer(
    {key, storage, version: FORMAT_VERSION, timeout: 0, ...options},
    reducer,
  ) as unknown as Reducer<State>;
}

/** For data that exists nowhere else: redux-persist would treat a failed read as empty, and overwrite it. */
export function retryFailedReads(storage: KeyValueStorage): KeyValueStorage {
  const getItem = (key: string): Promise<string | null> =>
    storage
      .getItem(key)
      .catch(() =>
        new Promise<void>(resolve => setTimeout(resolve, READ_RETRY_DELAY_MS)).then(() =>
          getItem(key),
        ),
      );
  return {
    getItem,
    setItem: (key, value) => storage.setItem(key, value),
    removeItem: key => storage.removeItem(key),
  };
}

/** Keeps as many of the last entries as fit into MAX_CACHE_CHARACTERS. */
function limitCacheSize<Value>(entries: [string, Value][]): Record<string, Value> {
  let remainingCharacters = MAX_CACHE_CHARACTERS;
  const keptEntries = [...entries].reverse().filter(entry => {
    const {length} = JSON.stringify(entry);
    const fits = length <= remainingCharacters;
    remainingCharacters -= fits ? length : 0;
    return fits;
  });
  return Object.fromEntries(keptEntries.reverse());
}

/** An open ring that the user scores is evicted last, since scoring offline needs it. */
function selectStoredRings(rings: Record<string, RingView>): Record<string, RingView> {
  const entries = Object.entries(rings);
  return limitCacheSize([
    ...entries.filter(([, view]) => !canScore(view)),
    ...entries.filter(([, view]) => canScore(view)),
  ]);
}

export const RING_CACHE_OPTIONS = {
  whitelist: ['confirmed'],
  throttle: CACHE_WRITE_DELAY_MS,
  transforms: [createTransform(selectStoredRings, null, {whitelist: ['confirmed']})],
};

/** A closed app misses `user.updated`, so every stored result counts as stale. RTK Query reads 0 as never fetched. */
const STALE_TIMESTAMP_MS = 1;

interface CachedQuery {
  data?: unknown;
  fulfilledTimeStamp?: number;
}

/** RTK Query would drop the data of a query that was being fetched again, which on a bad signal is most of them. */
function selectStoredQueries(queries: Record<string, CachedQuery>): Record<string, CachedQuery> {
  return limitCacheSize(
    Object.entries(queries)
      .filter(([, query]) => query.data !== undefined)
      .sort(
        ([, left], [, right]) => (left.fulfilledTimeStamp ?? 0) - (right.fulfilledTimeStamp ?? 0),
      )
      .map(([key, query]) => [
        key,
        {...query, status: 'fulfilled', error: undefined, fulfilledTimeStamp: STALE_TIMESTAMP_MS},
      ]),
  );
}

export const API_CACHE_OPTIONS = {
  whitelist: ['queries', 'provided', 'mutations'],
  throttle: CACHE_WRITE_DELAY_MS,
  // The API's extractRehydrationInfo merges the stored state.
  stateReconciler: false as const,
  transforms: [
    createTransform(selectStoredQueries, null, {whitelist: ['queries']}),
    // The key must exist for rehydration, but the result of a sign-in holds the session token.
    createTransform(() => ({}), null, {whitelist: ['mutations']}),
  ],
};
