import { randomUUID } from 'node:crypto';

import type { MessageRead } from '@/apis/generated';
import type { OutboxEntry } from '@/domain/messages/outbox';

import { OWNER_ID } from '../support/createTestTablet';
import { TABLET_ID } from '../support/render';

export function buildMessage(overrides: Partial<MessageRead> = {}): MessageRead {
  return {
    id: randomUUID(),
    sender_id: OWNER_ID,
    sender_name: 'Dana',
    addressee_name: null,
    kind: 'text',
    body: 'See you at noon',
    quick_reply: null,
    media_key: null,
    created_at: '2027-01-11T14:40:00Z',
    seen_at: null,
    ...overrides,
  };
}

export function buildOutboxEntry(overrides: Partial<OutboxEntry> = {}): OutboxEntry {
  return {
    id: randomUUID(),
    tabletId: TABLET_ID,
    createdAt: Date.parse('2027-01-11T14:41:00Z'),
    body: 'On my way',
    status: 'sending',
    ...overrides,
  };
}
