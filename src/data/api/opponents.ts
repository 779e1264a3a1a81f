import {api, invalidateOnSuccess} from 'data/api';
import type {AppThunk} from 'data/redux/store';
import type {ResponseBody, Schemas} from './types';

export type Opponent = Schemas['Opponent'];
export type OpponentDetails = ResponseBody<'getOpponent'>;
export type Note = Schemas['Note'];

export type NoteAction =
  | {type: 'saveNote'; noteId: string; competitorId: string; text: string}
  | {type: 'deleteNote'; noteId: string; competitorId: string};

export const opponentsApi = api.injectEndpoints({
  endpoints: build => ({
    listOpponents: build.query<Opponent[], void>({
      query: () => ({url: '/opponents'}),
      transformResponse: ({opponents}: ResponseBody<'listOpponents'>) => opponents,
      providesTags: ['opponents'],
    }),
    getOpponent: build.query<OpponentDetails, string>({
      query: id => ({url: `/opponents/${id}`}),
      providesTags: ['opponents'],
    }),
    listRingOpponents: build.query<Schemas['RingOpponent'][], string>({
      query: ringId => ({url: `/rings/${ringId}/opponents`}),
      transformResponse: ({competitors}: ResponseBody<'listRingOpponents'>) => competitors,
      providesTags: ['opponents'],
    }),
    renameOpponent: build.mutation<OpponentDetails, {id: string; name: string}>({
      query: ({id, name}) => ({method: 'patch', url: `/opponents/${id}`, data: {name}}),
      invalidatesTags: invalidateOnSuccess('opponents'),
    }),
    mergeOpponent: build.mutation<OpponentDetails, {id: string; duplicateId: string}>({
      query: ({id, duplicateId}) => ({
        method: 'post',
        url: `/opponents/${id}/merge`,
        data: {duplicateId},
      }),
      invalidatesTags: invalidateOnSuccess('opponents'),
    }),
    deleteOpponent: build.mutation<void, string>({
      query: id => ({method: 'delete', url: `/opponents/${id}`}),
      invalidatesTags: invalidateOnSuccess('opponents'),
    }),
    /** For a note whose ring may not be on this phone. In a ring, notes go through the queue. */
    deleteNote: build.mutation<void, string>({
      query: id => ({method: 'delete', url: `/notes/${id}`}),
      invalidatesTags: invalidateOnSuccess('opponents'),
    }),
  }),
});

/** Puts an accepted note into the cache, so that it stays on screen when its command leaves the queue. */
export function confirmNote(
  ringId: string,
  {noteId, competitorId}: NoteAction,
  savedNote: Note | undefined,
): AppThunk {
  return dispatch => {
    dispatch(
      opponentsApi.util.updateQueryData('listRingOpponents', ringId, competitors => {
        const current = competitors.find(competitor => competitor.competitorId === competitorId);
        const notes = [
          ...(savedNote ? [savedNote] : []),
          ...(current?.notes ?? []).filter(({id}) => id !== noteId),
        ];
        if (current) {
          current.notes = notes;
        } else {
          competitors.push({competitorId, opponentId: null, records: [], earlierNotes: [], notes});
        }
      }),
    );
    dispatch(api.util.invalidateTags(['opponents']));
  };
}

export const {
  useListOpponentsQuery,
  useGetOpponentQuery,
  useListRingOpponentsQuery,
  useRenameOpponentMutation,
  useMergeOpponentMutation,
  useDeleteOpponentMutation,
  useDeleteNoteMutation,
} = opponentsApi;
