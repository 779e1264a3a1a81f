import {api} from 'data/api';
import {clipUploadsRemoved} from 'data/redux/slices/clipUploads';
import {ignoreError} from './client';
import type {ResponseBody, Schemas} from './types';

export type Clip = Schemas['Clip'];

export const clipsApi = api.injectEndpoints({
  endpoints: build => ({
    listClips: build.query<Clip[], string>({
      query: athleteId => ({url: `/athletes/${athleteId}/clips`}),
      transformResponse: ({clips}: ResponseBody<'listClips'>) => clips,
      providesTags: ['clips'],
      // An upload can arrive although its response was lost or the user cancelled it.
      onQueryStarted: (_athleteId, {dispatch, queryFulfilled}) =>
        queryFulfilled
          .then(({data}) => void dispatch(clipUploadsRemoved(data.map(({id}) => id))))
          .catch(ignoreError),
    }),
    getClipUsage: build.query<ResponseBody<'getClipUsage'>, void>({
      query: () => ({url: '/users/me/clip-usage'}),
      providesTags: ['clips'],
    }),
    /** A mutation, so that its signed URLs are never read from the cache. */
    refreshClip: build.mutation<Clip, string>({query: id => ({url: `/clips/${id}`})}),
    deleteClip: build.mutation<void, string>({
      query: id => ({method: 'delete', url: `/clips/${id}`}),
      invalidatesTags: ['clips'],
    }),
  }),
});

export const {
  useListClipsQuery,
  useGetClipUsageQuery,
  useRefreshClipMutation,
  useDeleteClipMutation,
} = clipsApi;
