import { screen } from '@testing-library/react-native';

import type { MeetingRead } from '@/apis/generated';
import { APPROVAL_REQUIRED_MESSAGE } from '@/common/errorMessages';

import { buildListedTablet, mockAccountRoutes, TABLET_PATH } from '../../api/accounts';
import { mockRoute } from '../../api/server';
import { buildMeeting } from '../../builders/meetings';
import { buildSettings } from '../../support/createTestTablet';
import { pressButton } from '../../support/interactions';
import { TABLET_ID } from '../../support/render';
import { renderPhoneScreen } from '../../support/renderPhoneScreen';

async function renderMeetings(meeting: MeetingRead) {
  mockRoute('get', `${TABLET_PATH}/meetings`, {
    meetings: [meeting],
    is_meeting_service_configured: true,
    classes_url: null,
  });
  await renderPhoneScreen('Meetings', { tabletId: TABLET_ID });
}

describe('a caregiver whose auto-answer is off', () => {
  beforeEach(() => {
    mockAccountRoutes([buildListedTablet({ role: 'caregiver', auto_answer: false })]);
  });

  test('is told why meetings are read-only', async () => {
    await renderMeetings(buildMeeting({ meeting_id: '', join_url: null }));

    await screen.findByText(APPROVAL_REQUIRED_MESSAGE);

    expect(screen.queryByRole('button', { name: /Add a meeting|Catch-up/ })).toBeNull();
  });

  test('is told why contacts are read-only', async () => {
    await renderPhoneScreen('Contacts', { tabletId: TABLET_ID });

    await screen.findByText(APPROVAL_REQUIRED_MESSAGE);

    expect(screen.queryByRole('button', { name: /Invite someone|Manage Lily/ })).toBeNull();
  });

  test('is not offered to withdraw an invitation', async () => {
    await renderPhoneScreen('Contacts', { tabletId: TABLET_ID });

    await screen.findByText(APPROVAL_REQUIRED_MESSAGE);

    expect(screen.queryByRole('button', { name: /^Withdraw/ })).toBeNull();
  });

  test('is told before unlinking that the owner must link the next tablet', async () => {
    mockRoute('get', `${TABLET_PATH}/settings`, buildSettings());
    await renderPhoneScreen('TabletSettings', { tabletId: TABLET_ID });

    await pressButton('Unlink the tablet');

    expect(await screen.findByText(/until the owner links a tablet again/)).toBeOnTheScreen();
  });

  test('is told why the tablet cannot be replaced', async () => {
    mockRoute('get', `${TABLET_PATH}/settings`, buildSettings());
    await renderPhoneScreen('TabletSettings', { tabletId: TABLET_ID });

    await pressButton('Replace the tablet');

    expect(await screen.findByText(APPROVAL_REQUIRED_MESSAGE)).toBeOnTheScreen();
  });
});

test.each(['scheduled', 'joined'] as const)('a suspended %s meeting is on hold', async (state) => {
  mockAccountRoutes();

  await renderMeetings(buildMeeting({ state, is_suspended: true, join_url: null }));

  expect(await screen.findByText('On hold')).toBeOnTheScreen();
  expect(screen.getByText(/open it and save it/)).toBeOnTheScreen();
});
