import { create as createAxios, isAxiosError, type AxiosError, type AxiosResponse } from 'axios';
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

/** A proxy's 200 page must not acknowledge a write whose own reply has no body to validate. */
function isApiResponse({ status, headers }: AxiosResponse): boolean {
  return status === 204 || /^(application\/json|text\/csv)/.test(String(headers['content-type']));
}

/** Whether an earlier attempt of this DELETE succeeded, and only its reply was lost. */
function isRepeatedDeletion(error: AxiosError): boolean {
  const isRetry = Boolean(error.config?.['axios-retry']?.retryCount);
  return isRetry && error.config?.method === 'delete' && getErrorCode(error) === 'not_found';
}

function isRetryable(error: AxiosError): boolean {
  if (!error.response) return error.code !== 'ERR_CANCELED';
  // Each attempt would use up one of the address's few sign-in codes.
  return error.response.status >= 500 && getErrorCode(error) !== 'mail_unavailable';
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
      if (!isApiResponse(response)) {
        throw new Error(`A reply with status ${response.status} did not come from the API`);
      }
      const serverTime = Number(response.headers['x-server-time']);
      if (serverTime > 0) options.onServerTime(serverTime);
      return response;
    },
    (error: unknown) => {
      if (isAxiosError(error) && isRepeatedDeletion(error)) {
        return { ...error.response, status: 204, data: '' };
      }
      // A captive portal's or proxy's 401 lacks the API's error body.
      if (getErrorCode(error) === 'unauthorized') options.onUnauthorized();
      throw error;
    },
  );

  axiosRetry(instance, {
    retries: RETRY_COUNT,
    retryDelay: exponentialDelay,
    shouldResetTimeout: true,
    retryCondition: isRetryable,
  });

  client.setConfig({ baseURL: options.apiUrl, axios: instance });
}
