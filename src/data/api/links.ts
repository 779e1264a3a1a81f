import {api} from 'data/api';
import type {RequestBody, ResponseBody, Schemas} from './types';

export type Link = Schemas['Link'];

const linksApi = api.injectEndpoints({
  endpoints: build => ({
    listLinks: build.query<Link[], void>({
      query: () => ({url: '/links'}),
      transformResponse: ({links}: ResponseBody<'listLinks'>) => links,
      providesTags: ['links'],
    }),
    createLink: build.mutation<Link, RequestBody<'createLink'>>({
      query: data => ({method: 'post', url: '/links', data}),
      invalidatesTags: ['links'],
    }),
    acceptLink: build.mutation<Link, {id: string} & RequestBody<'acceptLink'>>({
      query: ({id, ...data}) => ({method: 'post', url: `/links/${id}/accept`, data}),
      invalidatesTags: (_result, error) => (error ? ['links'] : ['links', 'athletes']),
    }),
    declineLink: build.mutation<void, string>({
      query: id => ({method: 'post', url: `/links/${id}/decline`}),
      invalidatesTags: ['links'],
    }),
    removeLink: build.mutation<void, string>({
      query: id => ({method: 'delete', url: `/links/${id}`}),
      invalidatesTags: (_result, error) => (error ? ['links'] : ['links', 'athletes']),
    }),
  }),
});

export const {
  useListLinksQuery,
  useCreateLinkMutation,
  useAcceptLinkMutation,
  useDeclineLinkMutation,
  useRemoveLinkMutation,
} = linksApi;

export function isIncomingLink({status, isSender}: Link): boolean {
  return status === 'pending' && !isSender;
}
