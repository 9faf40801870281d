import type { Tokens } from '@runut/domain/account/account';
import { REQUEST_ID_HEADER } from '@runut/domain/sync/feed';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { Failure } from '../failure';
import type { TokenKeeper } from './api';
import { ApiError, isRefusal, unreachable } from './api-error';

const TIMEOUT_MS = 30_000;

interface Request extends AxiosRequestConfig {
  /** A 401 is final: this is the refresh itself, or a second try after one. */
  isLastTry?: boolean;
}

/** Sends a request and gives the reply's body. */
export type Http = <Body>(request: Request) => Promise<Body>;

/** A Wi-Fi login page or a proxy can answer in the server's place, with any status. */
const isOurs = (response: AxiosResponse) => REQUEST_ID_HEADER in response.headers;

const bearer = ({ accessToken }: Tokens) => `Bearer ${accessToken}`;

/** An error is JSON even where bytes were asked for. */
const failureIn = ({ config, data }: AxiosResponse): Failure =>
  (config.responseType === 'arraybuffer'
    ? JSON.parse(new TextDecoder().decode(data as ArrayBuffer))
    : data) as Failure;

export function createHttp(baseURL: string, keeper?: TokenKeeper): Http {
  const client = axios.create({
    baseURL,
    timeout: TIMEOUT_MS,
    // Not fetch, which on a phone cannot send a file by its URI.
    adapter: ['xhr', 'http'],
    validateStatus: null,
    // Left alone, axios hands on a reply that was cut short as text.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
  });
  const http: Http = async <Body>(request: Request) => (await client.request<Body>(request)).data;

  async function refresh(tokens: TokenKeeper): Promise<void> {
    const data = { refreshToken: tokens.current().refreshToken };
    try {
      await tokens.replace(
        await http({ method: 'POST', url: '/auth/refresh', data, isLastTry: true }),
      );
    } catch (error) {
      const wasRefused = error instanceof ApiError && error.status === 401;
      if (wasRefused && tokens.current().refreshToken === data.refreshToken) tokens.expire();
      // The call that was waiting for the token has not itself been refused.
      throw isRefusal(error) ? unreachable() : error;
    }
  }

  let refreshing: Promise<void> | undefined;

  client.interceptors.request.use((request) => {
    if (keeper) request.headers.Authorization = bearer(keeper.current());
    return request;
  });

  client.interceptors.response.use(
    async (response) => {
      if (!isOurs(response)) throw unreachable();
      if (response.status < 300) return response;
      const request: Request = response.config;
      if (response.status !== 401 || !keeper || request.isLastTry) {
        throw new ApiError(failureIn(response), response.status);
      }
      // Calls that fail together share one refresh, and a late one finds it already done.
      if (response.config.headers.Authorization === bearer(keeper.current())) {
        await (refreshing ??= refresh(keeper).finally(() => (refreshing = undefined)));
      }
      const again: Request = { ...request, isLastTry: true };
      return client.request(again);
    },
    () => Promise.reject(unreachable()),
  );

  return http;
}
