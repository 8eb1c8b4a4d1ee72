import { create as createAxios, type AxiosResponse } from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';

import { getErrorCode } from '@/common/errors';

import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 10_000;
const RETRY_COUNT = 2;

interface HttpClientOptions {
  apiUrl: string;
  loadToken(): Promise<string | null>;
  onServerTime(serverTime: number): void;
  onUnauthorized(): void;
}

/** Points the generated client at the server. Every write is safe to repeat, so all are retried. */
export function configureHttpClient(options: HttpClientOptions): void {
  const instance = createAxios({ timeout: REQUEST_TIMEOUT_MS });

  instance.interceptors.request.use(async (request) => {
    const token = await options.loadToken();
    if (token !== null) request.headers.Authorization = `Bearer ${token}`;
    return request;
  });

  instance.interceptors.response.use(
    (response: AxiosResponse) => {
      const serverTime = Number(response.headers['x-server-time']);
      if (serverTime > 0) options.onServerTime(serverTime);
      return response;
    },
    (error: unknown) => {
      // A captive portal's or proxy's 401 lacks the API's error body.
      if (getErrorCode(error) === 'unauthorized') options.onUnauthorized();
      throw error;
    },
  );

  axiosRetry(instance, {
    retries: RETRY_COUNT,
    retryDelay: exponentialDelay,
    shouldResetTimeout: true,
    retryCondition: ({ code, response }) =>
      response ? response.status >= 500 : code !== 'ERR_CANCELED',
  });

  client.setConfig({ baseURL: options.apiUrl, axios: instance });
}
