import {AxiosError, isAxiosError, type AxiosRequestConfig} from 'axios';
import {sessionExpired} from 'data/redux/slices/session';
import type {AppThunk} from 'data/redux/store';
import type {Schemas} from './types';

export interface ApiError {
  /** The server's problem code, or `network` or `timeout` when it did not answer. */
  code: string;
  /** Undefined unless RingTally's server answered: a proxy's error page does not count. */
  status?: number;
}

export type ApiResult<Data> = {data: Data; error?: undefined} | {error: ApiError; data?: undefined};

function toApiError(error: unknown): ApiError {
  if (!isAxiosError<Partial<Schemas['Problem']> | null>(error)) {
    throw error;
  }
  const code = error.response?.data?.code;
  if (typeof code === 'string') {
    return {code, status: error.response?.status};
  }
  return {code: error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'network'};
}

/** Whether the same request can succeed later without the user changing anything. */
export function isTransientError({status}: ApiError): boolean {
  return status === undefined || status === 401 || status === 429 || status >= 500;
}

/** Sends a request as the signed-in user, and ends the session when the server no longer knows it. */
export function sendRequest<Data>(request: AxiosRequestConfig): AppThunk<Promise<ApiResult<Data>>> {
  return async (dispatch, getState, {http}) => {
    const {token} = getState().session;
    try {
      const headers = {...(token && {Authorization: `Bearer ${token}`}), ...request.headers};
      const {data} = await http.request<Data>({...request, headers});
      // The server sends JSON or nothing. Text is the page of a venue's captive portal.
      return typeof data === 'string' && data !== '' ? {error: {code: 'network'}} : {data};
    } catch (thrown) {
      const error = toApiError(thrown);
      if (error.code === 'unauthorized' && token !== null && token === getState().session.token) {
        dispatch(sessionExpired());
      }
      return {error};
    }
  };
}

/** A captive portal can also answer 200 with JSON or nothing. An unexpected body counts as no answer. */
export function requireBody<Data>(
  result: ApiResult<Data>,
  isExpected: (body: Data | undefined) => boolean,
): ApiResult<Data> {
  return result.error || isExpected(result.data) ? result : {error: {code: 'network'}};
}

/** For `queryFulfilled`, whose error is reported by the hook that made the request. */
export function ignoreError(): void {}

/** Reads the code of an RTK Query error, for `describeError`. */
export function getErrorCode(error: unknown): string | undefined {
  return (error as Partial<ApiError> | undefined)?.code;
}

export function isNetworkError(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'network' || code === 'timeout';
}
