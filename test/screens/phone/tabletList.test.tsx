import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { hasNetworkAtom } from '@/stores/connection';

import { buildListedTablet, mockAccountRoutes, RECEIVED_INVITATION } from '../../api/accounts';
import { buildErrorResponse, mockRoute } from '../../api/server';
import { fillField, pressButton } from '../../support/interactions';
import { renderPhoneScreen } from '../../support/renderPhoneScreen';

test('a failed load can be retried', async () => {
  mockRoute('get', '/tablets', buildErrorResponse(429, 'rate_limited'));
  await renderPhoneScreen('TabletList', undefined);
  await screen.findByText("This didn't load");
  mockAccountRoutes();
  await pressButton('Retry');
  expect(await screen.findByText('Ruth')).toBeOnTheScreen();
});

test('a failed load says so when the phone is offline', async () => {
  mockRoute('get', '/tablets', buildErrorResponse(429, 'rate_limited'));
  const { store } = await renderPhoneScreen('TabletList', undefined);
  act(() => store.set(hasNetworkAtom, false));
  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

async function renderFiveTablets() {
  const names = ['Alma', 'Bea', 'José', 'Ruth', 'Sam'];
  mockAccountRoutes(
    names.map((name) => buildListedTablet({ id: randomUUID(), recipient_name: name })),
  );
  await renderPhoneScreen('TabletList', undefined);
}

test('a section of a long list states its count', async () => {
  await renderFiveTablets();
  expect(await screen.findByText('No alerts · 5')).toBeOnTheScreen();
});

test('a search is cleared with one tap', async () => {
  await renderFiveTablets();
  await fillField('Search tablets', 'Nobody');
  await pressButton('Clear search');
  expect(await screen.findByText('Alma')).toBeOnTheScreen();
});

test('pulling the list down refetches it', async () => {
  await renderFiveTablets();
  const card = await screen.findByText('Alma');
  mockAccountRoutes([buildListedTablet({ recipient_name: 'Walter' })]);
  await act(async () => fireEvent(card, 'refresh'));
  expect(await screen.findByText('Walter')).toBeOnTheScreen();
});

test('search ignores case and accents', async () => {
  await renderFiveTablets();
  await fillField('Search tablets', 'JOSE');
  expect(screen.getByText('José')).toBeOnTheScreen();
  expect(screen.queryByText('Ruth')).toBeNull();
});

test('an offline phone warns that the statuses may be out of date', async () => {
  mockAccountRoutes();
  const { store } = await renderPhoneScreen('TabletList', undefined);
  await screen.findByText('Ruth');
  act(() => store.set(hasNetworkAtom, false));
  expect(screen.getByText(/may be out of date/)).toBeOnTheScreen();
});

test('a received invitation can be declined', async () => {
  mockAccountRoutes([]);
  mockRoute('get', '/invitations', [RECEIVED_INVITATION]);
  const requests = mockRoute('delete', `/invitations/${RECEIVED_INVITATION.id}`);
  await renderPhoneScreen('TabletList', undefined);
  await pressButton(/^Decline/);
  await waitFor(() => expect(requests).toHaveLength(1));
});

test('an invitation to many tablets is one card, in place of the empty state', async () => {
  mockAccountRoutes([]);
  mockRoute('get', '/invitations', [{ ...RECEIVED_INVITATION, recipient_names: ['Ruth', 'Sam'] }]);
  await renderPhoneScreen('TabletList', undefined);
  expect(await screen.findByText('Dana invited you to 2 tablets')).toBeOnTheScreen();
  expect(screen.queryByText('Add your first tablet')).toBeNull();
});

test('an invitation that has expired leaves the list when it is answered', async () => {
  mockAccountRoutes([]);
  mockRoute('get', '/invitations', [RECEIVED_INVITATION]);
  await renderPhoneScreen('TabletList', undefined);
  await screen.findByText(/invited you/);
  mockRoute('get', '/invitations', []);
  await pressButton(/^Accept/);
  expect(await screen.findByText('Add your first tablet')).toBeOnTheScreen();
});
