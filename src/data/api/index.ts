import type {UnknownAction} from '@reduxjs/toolkit';
import {createApi, type BaseQueryFn} from '@reduxjs/toolkit/query/react';
import type {AxiosRequestConfig} from 'axios';
import {REHYDRATE} from 'redux-persist';
import type {AppDispatch} from 'data/redux/store';
import {sendRequest, type ApiError} from './client';
import type {Schemas} from './types';

const STALE_AFTER_SECONDS = 30;
const KEEP_UNUSED_SECONDS = 24 * 3600;

/** A query provides the topics that the server announces in `user.updated` when its data changes. */
const TOPICS = [
  'user',
  'rings',
  'athletes',
  'opponents',
  'links',
  'notifications',
  'clips',
] satisfies Schemas['UserTopic'][];

const baseQuery: BaseQueryFn<AxiosRequestConfig, unknown, ApiError> = (
  request,
  {dispatch, signal},
) => (dispatch as AppDispatch)(sendRequest({...request, signal}));

/** Each feature adds its endpoints with `api.injectEndpoints`, in a file of this directory. */
export const api = createApi({
  baseQuery,
  tagTypes: TOPICS,
  keepUnusedDataFor: KEEP_UNUSED_SECONDS,
  refetchOnMountOrArgChange: STALE_AFTER_SECONDS,
  refetchOnReconnect: true,
  extractRehydrationInfo: (action: UnknownAction) =>
    action.type === REHYDRATE && action.key === 'api' ? (action.payload as never) : undefined,
  endpoints: () => ({}),
});

/** For `invalidatesTags`. RTK Query would also invalidate after an error, and so drop cached data offline. */
export function invalidateOnSuccess(
  ...topics: Schemas['UserTopic'][]
): (result: unknown, error: unknown) => Schemas['UserTopic'][] {
  return (_result, error) => (error ? [] : topics);
}
