import {api, invalidateOnSuccess} from 'data/api';
import {evictRemovedAthletes} from 'data/redux/athleteEviction';
import {ringMarksReceived, rosterReceived} from 'data/redux/slices/marks';
import type {AppDispatch} from 'data/redux/store';
import {toCalendarDate} from 'i18n/format';
import {ignoreError} from './client';
import type {RequestBody, ResponseBody, Schemas} from './types';

export type RosterAthlete = Schemas['RosterAthlete'];
export type History = Schemas['History'];

/** The queries also provide `user`, since their responses depend on the user's plan. */
export const athletesApi = api.injectEndpoints({
  endpoints: build => ({
    listAthletes: build.query<RosterAthlete[], void>({
      query: () => ({url: '/athletes'}),
      transformResponse: ({athletes}: ResponseBody<'listAthletes'>) => athletes,
      providesTags: ['athletes', 'user'],
      onQueryStarted(_argument, {dispatch, getCacheEntry, queryFulfilled}) {
        const previousAthletes = getCacheEntry().data ?? [];
        return queryFulfilled.then(({data}) => {
          dispatch(rosterReceived(data));
          (dispatch as AppDispatch)(evictRemovedAthletes(previousAthletes, data));
        }, ignoreError);
      },
    }),
    listRingMarks: build.query<Schemas['RingMark'][], string>({
      query: ringId => ({url: `/rings/${ringId}/marks`}),
      transformResponse: ({marks}: ResponseBody<'listRingMarks'>) => marks,
      providesTags: ['athletes', 'user'],
      onQueryStarted: (ringId, {dispatch, queryFulfilled}) =>
        queryFulfilled.then(
          ({data}) => void dispatch(ringMarksReceived({ringId, marks: data})),
          ignoreError,
        ),
    }),
    /** `today` is not part of the argument, so that the cached response outlives midnight. */
    getHistory: build.query<History, {athleteId: string; season?: number}>({
      query: ({athleteId, season}) => ({
        url: `/athletes/${athleteId}/history`,
        params: {season, today: toCalendarDate(new Date())},
      }),
      providesTags: ['athletes', 'user'],
    }),
    createAthlete: build.mutation<Schemas['Athlete'], RequestBody<'createAthlete'>>({
      query: data => ({method: 'post', url: '/athletes', data}),
      invalidatesTags: invalidateOnSuccess('athletes'),
    }),
    updateAthlete: build.mutation<Schemas['Athlete'], {id: string} & RequestBody<'updateAthlete'>>({
      query: ({id, ...data}) => ({method: 'patch', url: `/athletes/${id}`, data}),
      invalidatesTags: invalidateOnSuccess('athletes'),
    }),
    deleteAthlete: build.mutation<void, string>({
      query: id => ({method: 'delete', url: `/athletes/${id}`}),
      invalidatesTags: invalidateOnSuccess('athletes', 'links'),
    }),
  }),
});

export const {
  useListAthletesQuery,
  useListRingMarksQuery,
  useGetHistoryQuery,
  useCreateAthleteMutation,
  useUpdateAthleteMutation,
  useDeleteAthleteMutation,
} = athletesApi;
