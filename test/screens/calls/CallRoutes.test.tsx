import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { CallRead, TabletListItemRead } from '@/apis/generated';

import { buildListedTablet, FREE_TIER, TABLET_PATH } from '../../api/accounts';
import { buildCall, listRequestPayloads, mockCallRequests } from '../../api/calls';
import { buildErrorResponse, mockRoute } from '../../api/server';
import { ACCOUNT_SESSION, createTestApp, TABLET_ID } from '../../support/render';
import { renderPhoneScreen } from '../../support/renderPhoneScreen';

// The test clock reads 9:41 AM in New York and 11:41 PM in Tokyo.
const AT_NIGHT = { timezone: 'Asia/Tokyo' };

async function openCall(tablet: Partial<TabletListItemRead> = {}) {
  mockRoute('get', TABLET_PATH, buildListedTablet(tablet));
  const app = await createTestApp(ACCOUNT_SESSION);
  // A busy reply ends the call, which leaves no timer running.
  mockCallRequests(app, { end_reason: 'busy' });
  return renderPhoneScreen('Call', { tabletId: TABLET_ID }, app);
}

function openCallLog(calls: CallRead[] | Response, tablet: Partial<TabletListItemRead> = {}) {
  mockRoute('get', TABLET_PATH, buildListedTablet(tablet));
  const body = Array.isArray(calls) ? { items: calls, next_cursor: null } : calls;
  mockRoute('get', `${TABLET_PATH}/calls`, body);
  return renderPhoneScreen('CallLog', { tabletId: TABLET_ID });
}

test('by day, Call rings the tablet at once', async () => {
  const app = await openCall();
  await waitFor(() =>
    expect(listRequestPayloads(app, 'call:ring')).toMatchObject([{ tablet_id: TABLET_ID }]),
  );
});

test("during the recipient's night, Call rings only after a confirmation", async () => {
  const app = await openCall(AT_NIGHT);
  await screen.findByText(/It's 11:41 PM there/);
  expect(listRequestPayloads(app, 'call:ring')).toHaveLength(0);
  fireEvent.press(screen.getByRole('button', { name: 'Call anyway' }));
  await waitFor(() => expect(listRequestPayloads(app, 'call:ring')).toHaveLength(1));
});

test('on the free tier, Call shows the upgrade prompt and does not ring', async () => {
  const app = await openCall(FREE_TIER);
  await screen.findByText('Upgrade to unlock');
  expect(listRequestPayloads(app, 'call:ring')).toHaveLength(0);
});

test('an upgrade offers the call and does not start it', async () => {
  const app = await openCall(FREE_TIER);
  await screen.findByText('Upgrade to unlock');
  mockRoute('get', TABLET_PATH, buildListedTablet());
  await act(() => app.queryClient.invalidateQueries());
  await screen.findByRole('button', { name: 'Call Ruth' });
  expect(listRequestPayloads(app, 'call:ring')).toHaveLength(0);
});

test('a caller who is not approved is told so instead of being warned about the night', async () => {
  await openCall({ ...AT_NIGHT, role: 'caller', auto_answer: false });
  expect(await screen.findByText(/^Calls are off until a caregiver/)).toBeOnTheScreen();
});

test("the log shows a call at the tablet's local time", async () => {
  await openCallLog([buildCall()], AT_NIGHT);
  expect(await screen.findByText('11:00 PM')).toBeOnTheScreen();
  expect(screen.getByText(/^Times are in Tokyo time\./)).toBeOnTheScreen();
});

test('an empty log offers a call', async () => {
  await openCallLog([]);
  expect(await screen.findByRole('button', { name: 'Start a call' })).toBeOnTheScreen();
});

test('a log that fails to load offers Retry', async () => {
  await openCallLog(buildErrorResponse(500, 'internal_error'));
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
