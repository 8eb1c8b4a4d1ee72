import { act, screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { hasSessionEndedAtom } from '@/stores/session';

import {
  buildListedTablet,
  CALLER_CONTACT,
  mockAccountRoutes,
  TABLET_PATH,
} from '../../api/accounts';
import { buildErrorResponse, mockRoute } from '../../api/server';
import { fillField, pressButton } from '../../support/interactions';
import { buildSettings } from '../../support/createTestTablet';
import { TABLET_ID } from '../../support/render';
import { renderPhoneScreen } from '../../support/renderPhoneScreen';

beforeEach(() => {
  mockAccountRoutes();
  mockRoute('get', `${TABLET_PATH}/settings`, buildSettings());
  mockRoute('get', '/account/deletion-preview', {
    owned_tablets: [{ id: TABLET_ID, recipient_name: 'Ruth', other_members: [CALLER_CONTACT] }],
    joined_tablets: [],
  });
});

describe('account', () => {
  test('deletion names the people it affects', async () => {
    await renderPhoneScreen('DeleteAccount', undefined);
    expect(await screen.findByText(/This also affects Lily/)).toBeOnTheScreen();
  });

  test('a tablet can be transferred instead of deleted', async () => {
    const requests = mockRoute('post', `${TABLET_PATH}/transfer`);
    await renderPhoneScreen('DeleteAccount', undefined);
    await pressButton("Transfer Ruth's tablet instead");
    await pressButton('Lily');
    await pressButton('Transfer');
    await screen.findByText('Lily is now the owner.');
    expect(requests).toEqual([{ account_id: CALLER_CONTACT.account_id }]);
  });

  test('a failed deletion keeps the session', async () => {
    mockRoute('delete', '/account', buildErrorResponse(429, 'rate_limited'));
    const { store } = await renderPhoneScreen('DeleteAccount', undefined);
    await pressButton('Delete my account');
    await pressButton('Delete forever');
    await screen.findByText(/Too many tries/);
    expect(store.get(hasSessionEndedAtom)).toBe(false);
  });

  test('an offline sign-out is immediate, and revokes the session once back online', async () => {
    const failedRequests = mockRoute('delete', '/auth/session', HttpResponse.error());
    const { services, store } = await renderPhoneScreen('AccountOverview', undefined);
    act(() => services.network.setConnected(false));
    await pressButton('Sign out');
    await pressButton('Yes, sign out');
    await waitFor(() => expect(store.get(hasSessionEndedAtom)).toBe(true));
    await waitFor(() => expect(failedRequests).toHaveLength(1));
    const requests = mockRoute('delete', '/auth/session');
    act(() => services.network.setConnected(true));
    await waitFor(() => expect(requests).toHaveLength(1));
  });

  test('other phones can be signed out', async () => {
    mockRoute('delete', '/auth/other-sessions');
    await renderPhoneScreen('AccountOverview', undefined);
    await pressButton('Sign out other phones');
    await pressButton('Sign them out');
    expect(await screen.findByText('Your other phones are signed out.')).toBeOnTheScreen();
  });
});

describe('tablet', () => {
  test('a lost tablet can be unlinked', async () => {
    mockRoute('delete', `${TABLET_PATH}/device`);
    await renderPhoneScreen('TabletSettings', { tabletId: TABLET_ID });
    await pressButton('Unlink the tablet');
    await pressButton('Unlink');
    expect(await screen.findByText('The tablet is unlinked.')).toBeOnTheScreen();
  });

  test('its details can be changed', async () => {
    const requests = mockRoute('patch', TABLET_PATH, buildListedTablet());
    await renderPhoneScreen('TabletSettings', { tabletId: TABLET_ID });
    await pressButton('Name, time zone and city');
    await fillField('Their name', 'Ruthie');
    await pressButton('Save');
    await screen.findByText('Saved.');
    expect(requests).toMatchObject([{ recipient_name: 'Ruthie' }]);
  });

  test('deleting it returns to the tablet list', async () => {
    mockRoute('delete', TABLET_PATH);
    await renderPhoneScreen('TabletList', undefined);
    await pressButton(/^Ruth,/);
    await pressButton('Settings');
    await pressButton('Delete this tablet');
    mockRoute('get', '/tablets', []);
    await pressButton('Delete forever');
    expect(await screen.findByRole('button', { name: 'Add your first tablet' })).toBeOnTheScreen();
  });

  test('only its owner is offered transfer and deletion', async () => {
    mockAccountRoutes([buildListedTablet({ role: 'caregiver' })]);
    await renderPhoneScreen('TabletSettings', { tabletId: TABLET_ID });
    await screen.findByText('Delete my account and data');
    expect(screen.queryByText(/Transfer ownership|Delete this tablet/)).toBeNull();
  });
});
