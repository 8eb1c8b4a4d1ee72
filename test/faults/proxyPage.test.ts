import { HttpResponse, http } from 'msw';

import * as operations from '@/apis/generated/sdk.gen';
import { parseUploadResponse } from '@/apis/mediaUpload';
import { getErrorCode, isPermanentRefusal } from '@/common/errors';
import { hasSessionEndedAtom } from '@/stores/session';

import { apiServer, buildApiUrl } from '../api/server';
import { createTestApp, DEVICE_SESSION } from '../support/render';

const PAGE = '<html><h1>Down for maintenance</h1></html>';
const STATUSES = [200, 401, 404, 413, 502];

type Operation = (options: object) => Promise<unknown>;

async function getOutcome(request: () => unknown) {
  try {
    await request();
    return 'acknowledged';
  } catch (error) {
    return isPermanentRefusal(error) || getErrorCode(error) ? 'refused' : 'unreachable';
  }
}

test.each(STATUSES)(
  'a page with status %i neither completes nor refuses any request',
  async (status) => {
    const { store } = await createTestApp(DEVICE_SESSION);
    const handlePage = jest.fn(() => HttpResponse.html(PAGE, { status }));
    apiServer.use(http.all(buildApiUrl('/*'), handlePage));
    const entries = Object.entries(operations) as [string, Operation][];

    const outcomes = await Promise.all(
      entries.map(async ([name, sendRequest]) => ({
        name,
        outcome: await getOutcome(() => sendRequest({ 'axios-retry': { retries: 0 } })),
      })),
    );

    expect(outcomes.filter(({ outcome }) => outcome !== 'unreachable')).toEqual([]);
    expect(handlePage).toHaveBeenCalledTimes(entries.length);
    expect(store.get(hasSessionEndedAtom)).toBe(false);
  },
);

test.each(STATUSES)('a page with status %i leaves an upload to be retried', async (status) => {
  expect(await getOutcome(() => parseUploadResponse({ status, body: PAGE }))).toBe('unreachable');
});
