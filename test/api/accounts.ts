import type {
  AccountRead,
  ContactRead,
  InvitationRead,
  ReceivedInvitationRead,
  TabletListItemRead,
  TabletSummaryRead,
} from '@/apis/generated';

import { buildDevice, FREE_FEATURES, OWNER_ID } from '../support/createTestTablet';
import { TABLET_ID } from '../support/render';
import { mockRoute } from './server';

export const TABLET_PATH = `/tablets/${TABLET_ID}`;
export const FREE_TIER = { tier: 'free', features: FREE_FEATURES } as const;

export const ACCOUNT: AccountRead = {
  id: OWNER_ID,
  email: 'dana@example.com',
  display_name: 'Dana',
  created_at: '2026-12-01T12:00:00Z',
};

const OWNER_CONTACT: ContactRead = {
  account_id: OWNER_ID,
  email: ACCOUNT.email,
  display_name: ACCOUNT.display_name,
  role: 'owner',
  auto_answer: true,
};

export const CALLER_CONTACT: ContactRead = {
  account_id: '9c4e1d27-6a3b-4f85-b0d9-2e7a8c5f1b34',
  email: 'lily@example.com',
  display_name: 'Lily',
  role: 'caller',
  auto_answer: false,
};

export const INVITATION: InvitationRead = {
  id: '5e8b2f14-9d7c-4a36-8f01-c3b6a9d2e745',
  tablet_id: TABLET_ID,
  email: 'marcus@example.com',
  role: 'caregiver',
  expires_at: '2027-01-25T14:00:00Z',
};

export const RECEIVED_INVITATION: ReceivedInvitationRead = {
  id: INVITATION.id,
  inviter_name: 'Dana',
  role: 'caregiver',
  recipient_names: ['Ruth'],
};

export function buildSummary(overrides: Partial<TabletSummaryRead> = {}): TabletSummaryRead {
  return {
    open_alert_count: 0,
    top_alert: null,
    done_count: 0,
    due_count: 0,
    next_reminder_at: null,
    are_reminders_paused: false,
    last_check_in: null,
    ...overrides,
  };
}

/** Ruth's online Plus tablet, as its owner sees it. */
export function buildListedTablet(overrides: Partial<TabletListItemRead> = {}): TabletListItemRead {
  return {
    ...buildDevice(),
    owner_id: OWNER_ID,
    role: 'owner',
    auto_answer: true,
    is_online: true,
    last_seen_at: '2027-01-11T13:10:00Z',
    night_start: '21:00:00',
    night_end: '07:00:00',
    device_status: null,
    summary: buildSummary(),
    ...overrides,
  };
}

/** Answers every route that the tablet list, a tablet's home and Contacts read. */
export function mockAccountRoutes(tablets = [buildListedTablet()]) {
  mockRoute('get', '/account', ACCOUNT);
  mockRoute('get', '/invitations', []);
  mockRoute('get', '/tablets', tablets);
  for (const tablet of tablets) {
    const path = `/tablets/${tablet.id}`;
    mockRoute('get', path, tablet);
    mockRoute('get', `${path}/contacts`, {
      members: [OWNER_CONTACT, CALLER_CONTACT],
      invitations: [INVITATION],
    });
    mockRoute('get', `${path}/overview`, {
      summary: tablet.summary,
      last_message: null,
      contact_count: 2,
      photo_count: 48,
      track_count: 0,
      next_meeting_at: null,
    });
  }
}
