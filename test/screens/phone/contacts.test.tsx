import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildListedTablet,
  CALLER_CONTACT,
  INVITATION,
  mockAccountRoutes,
  TABLET_PATH,
} from '../../api/accounts';
import { buildErrorResponse, mockRoute } from '../../api/server';
import { buildMessage } from '../../builders/messages';
import { fillField, pressButton } from '../../support/interactions';
import { TABLET_ID } from '../../support/render';
import { renderPhoneScreen } from '../../support/renderPhoneScreen';

const CALLER_PATH = `${TABLET_PATH}/contacts/${CALLER_CONTACT.account_id}`;

describe('Contacts', () => {
  beforeEach(async () => {
    mockAccountRoutes();
    await renderPhoneScreen('Contacts', { tabletId: TABLET_ID });
  });

  test('an invitation is for a caller unless another role is chosen', async () => {
    const requests = mockRoute('post', `${TABLET_PATH}/invitations`, INVITATION);
    await pressButton('Invite someone');
    await fillField('E-mail address', 'sam@example.com');
    await pressButton('Send invitation');
    await screen.findByText('Invitation sent to sam@example.com.');
    expect(requests).toEqual([{ email: 'sam@example.com', role: 'caller' }]);
  });

  test('an address pasted with its name is invited', async () => {
    const requests = mockRoute('post', `${TABLET_PATH}/invitations`, INVITATION);
    await pressButton('Invite someone');
    await fillField('E-mail address', 'Sam Lee <Sam@example.com> ');
    await pressButton('Send invitation');
    await screen.findByText(/^Invitation sent/);
    expect(requests).toMatchObject([{ email: 'sam@example.com' }]);
  });

  test('a refused auto-answer change reverts the switch', async () => {
    mockRoute('patch', CALLER_PATH, buildErrorResponse(403, 'forbidden'));
    fireEvent.press(await screen.findByRole('switch', { name: 'Auto-answer for Lily' }));
    await screen.findByText("You don't have permission to do that.");
    await screen.findByRole('switch', { name: 'Auto-answer for Lily', checked: false });
  });

  test('canceling a removal sends nothing', async () => {
    const requests = mockRoute('delete', CALLER_PATH);
    await pressButton('Manage Lily');
    await pressButton('Remove from this tablet');
    await pressButton('Cancel');
    expect(screen.queryByText('Remove Lily?')).toBeNull();
    expect(requests).toEqual([]);
  });

  test('a pending invitation can be withdrawn', async () => {
    const requests = mockRoute('delete', `${TABLET_PATH}/invitations/${INVITATION.id}`);
    await pressButton(/^Withdraw the invitation/);
    await pressButton('Withdraw');
    await waitFor(() => expect(requests).toHaveLength(1));
  });
});

describe('People on many tablets', () => {
  const managedTablet = buildListedTablet({ id: randomUUID(), recipient_name: 'Sam' });
  const calledTablet = buildListedTablet({ id: randomUUID(), role: 'caller', summary: null });
  const unapprovedTablet = buildListedTablet({
    id: randomUUID(),
    role: 'caregiver',
    auto_answer: false,
  });

  beforeEach(async () => {
    mockAccountRoutes([buildListedTablet(), managedTablet, calledTablet, unapprovedTablet]);
    await renderPhoneScreen('AccountOverview', undefined);
    await pressButton('People on many tablets');
    await fillField('E-mail address', 'nurse@example.com');
  });

  test('at least one tablet must be chosen', async () => {
    await pressButton('Send invitation');
    expect(await screen.findByText('Choose at least one tablet.')).toBeOnTheScreen();
  });

  test('"All tablets" covers only those whose contacts the account may change', async () => {
    const result = { changed_count: 2, unchanged_count: 0 };
    const requests = mockRoute('post', '/contacts/bulk-invitations', result);
    fireEvent.press(screen.getByRole('checkbox', { name: 'All tablets' }));
    await pressButton('Send invitation');
    await screen.findByText('Invited to 2 tablets.');
    expect(requests).toMatchObject([{ tablet_ids: [TABLET_ID, managedTablet.id] }]);
  });

  test('calls are turned on for all tablets in one step', async () => {
    mockRoute('post', '/contacts/bulk-approvals', { changed_count: 2, unchanged_count: 0 });
    fireEvent.press(screen.getByRole('radio', { name: 'Allow calls' }));
    fireEvent.press(screen.getByRole('checkbox', { name: 'All tablets' }));
    await pressButton('Turn on their calls');
    expect(await screen.findByText('Calls turned on for 2 tablets.')).toBeOnTheScreen();
  });

  test('a removal reports the tablets that it skipped', async () => {
    mockRoute('post', '/contacts/bulk-removals', { changed_count: 1, unchanged_count: 1 });
    fireEvent.press(screen.getByRole('radio', { name: 'Remove' }));
    fireEvent.press(screen.getByRole('checkbox', { name: 'All tablets' }));
    await pressButton('Remove this person');
    await pressButton('Remove');
    expect(await screen.findByText(/^Removed from 1 tablet. Skipped 1/)).toBeOnTheScreen();
  });
});

test('"All tablets" includes those that a long checklist does not show', async () => {
  const tablets = Array.from({ length: 52 }, () => buildListedTablet({ id: randomUUID() }));
  mockRoute('get', '/tablets', tablets);
  await renderPhoneScreen('BulkContacts', undefined);
  await screen.findByText('Show more (2 left)');
  fireEvent.press(screen.getByLabelText('All tablets'));
  expect(await screen.findByText('Tablets (52 chosen)')).toBeOnTheScreen();
});

test('the rest of a long checklist can be shown', async () => {
  const tablets = Array.from({ length: 52 }, (_, index) =>
    buildListedTablet({ id: randomUUID(), recipient_name: `Room ${index + 1}` }),
  );
  mockRoute('get', '/tablets', tablets);
  await renderPhoneScreen('BulkContacts', undefined);
  await pressButton('Show more (2 left)');
  expect(screen.getByLabelText('Room 52')).toBeOnTheScreen();
});

test("a removed member's open thread loses its messages and its composer", async () => {
  mockAccountRoutes();
  mockRoute('get', `${TABLET_PATH}/messages`, { items: [buildMessage()], next_cursor: null });
  const { queryClient } = await renderPhoneScreen('Messages', { tabletId: TABLET_ID });
  await screen.findByText('See you at noon');
  mockRoute('get', `${TABLET_PATH}/messages`, buildErrorResponse(404, 'not_found'));
  await act(() => queryClient.invalidateQueries());
  await screen.findByText("That's no longer available.");
  expect(screen.queryByText('See you at noon')).toBeNull();
  expect(screen.queryByLabelText('Message')).toBeNull();
});
