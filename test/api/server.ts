import { http, HttpResponse, type JsonBodyType } from 'msw';
import { setupServer } from 'msw/node';

import { TEST_API_URL } from '../services/core';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export function buildApiUrl(path: string) {
  return TEST_API_URL + path;
}

export function buildErrorResponse(status: number, code: string, fields?: Record<string, string>) {
  return HttpResponse.json({ code, detail: code, fields }, { status });
}

/** The in-memory API server. A route that a test has not added answers 404, as the API does. */
export const apiServer = setupServer(
  http.all(buildApiUrl('/*'), () => buildErrorResponse(404, 'not_found')),
);

/** Answers `path` with `body`, and returns the list that collects each request's JSON body. */
export function mockRoute(method: Method, path: string, body?: JsonBodyType | Response) {
  const requestBodies: unknown[] = [];
  apiServer.use(
    http[method](buildApiUrl(path), async ({ request }) => {
      const text = await request.text();
      requestBodies.push(text ? JSON.parse(text) : null);
      if (body instanceof Response) return body.clone();
      return body === undefined ? new HttpResponse(null, { status: 204 }) : HttpResponse.json(body);
    }),
  );
  return requestBodies;
}

beforeAll(() => apiServer.listen({ onUnhandledRequest: 'error' }));
afterEach(() => apiServer.resetHandlers());
afterAll(() => apiServer.close());
