import {api} from 'data/api';
import {userReceived} from 'data/redux/slices/session';
import {ignoreError} from './client';
import type {RequestBody, ResponseBody, User} from './types';

/** Copies the response into the session, which is where screens read the user. */
async function storeUser(
  _argument: unknown,
  {
    dispatch,
    queryFulfilled,
  }: {
    dispatch: (action: ReturnType<typeof userReceived>) => unknown;
    queryFulfilled: Promise<{data: User}>;
  },
): Promise<void> {
  await queryFulfilled.then(({data}) => dispatch(userReceived(data)), ignoreError);
}

export const accountApi = api.injectEndpoints({
  endpoints: build => ({
    requestCode: build.mutation<void, RequestBody<'requestCode'>>({
      query: data => ({method: 'post', url: '/auth/request', data}),
    }),
    verifyCode: build.mutation<ResponseBody<'verifyCode'>, RequestBody<'verifyCode'>>({
      query: data => ({method: 'post', url: '/auth/verify', data}),
    }),
    getUser: build.query<User, void>({
      query: () => ({url: '/users/me'}),
      providesTags: ['user'],
      onQueryStarted: storeUser,
    }),
    updateUser: build.mutation<User, RequestBody<'updateUser'>>({
      query: data => ({method: 'patch', url: '/users/me', data}),
      onQueryStarted: storeUser,
    }),
  }),
});

export const {
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useGetUserQuery,
  useUpdateUserMutation,
} = accountApi;
