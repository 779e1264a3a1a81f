import type {RingSummary} from '@domain';
import {api, invalidateOnSuccess} from 'data/api';
import {ringRemoved, rolesReceived, snapshotReceived} from 'data/redux/slices/rings';
import {ignoreError} from './client';
import type {RequestBody, ResponseBody, RingSnapshot} from './types';

/** Requests that need the server. What works offline goes through `data/redux/ringCommands`. */
export const ringsApi = api.injectEndpoints({
  endpoints: build => ({
    /** The user's own rings or, with a date, every ring of their tournaments on that day. */
    listRings: build.query<RingSummary[], string | void>({
      query: date => ({url: '/rings', params: {date}}),
      transformResponse: ({rings}: ResponseBody<'listRings'>) => rings,
      providesTags: ['rings'],
      onQueryStarted: (_date, {dispatch, queryFulfilled}) =>
        queryFulfilled.then(({data}) => void dispatch(rolesReceived(data)), ignoreError),
    }),
    listAuthors: build.query<ResponseBody<'listAuthors'>['authors'], string>({
      query: ringId => ({url: `/rings/${ringId}/authors`}),
      transformResponse: ({authors}: ResponseBody<'listAuthors'>) => authors,
    }),
    joinRing: build.mutation<RingSnapshot, RequestBody<'joinRing'>>({
      query: data => ({method: 'post', url: '/memberships', data}),
      invalidatesTags: invalidateOnSuccess('rings'),
      onQueryStarted: (_body, {dispatch, queryFulfilled}) =>
        queryFulfilled.then(({data}) => void dispatch(snapshotReceived(data)), ignoreError),
    }),
    leaveRing: build.mutation<void, string>({
      query: ringId => ({method: 'delete', url: `/rings/${ringId}/membership`}),
      invalidatesTags: ['rings'],
      onQueryStarted: (id, {dispatch, queryFulfilled}) =>
        queryFulfilled.then(
          () => void dispatch(rolesReceived([{ring: {id}, role: null}])),
          ignoreError,
        ),
    }),
    deleteRing: build.mutation<void, string>({
      query: ringId => ({method: 'delete', url: `/rings/${ringId}`}),
      invalidatesTags: ['rings'],
      onQueryStarted: (ringId, {dispatch, queryFulfilled}) =>
        queryFulfilled.then(() => void dispatch(ringRemoved(ringId)), ignoreError),
    }),
  }),
});

export const {
  useListRingsQuery,
  useListAuthorsQuery,
  useJoinRingMutation,
  useLeaveRingMutation,
  useDeleteRingMutation,
} = ringsApi;
