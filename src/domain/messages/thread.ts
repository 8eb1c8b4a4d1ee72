import type { MessageRead } from '@/apis/generated';

import { getLocalDate } from '../time';
import type { OutboxEntry } from './outbox';

export type ThreadRow =
  | { type: 'day'; key: string; localDate: string }
  | { type: 'message'; key: string; message: MessageRead }
  | { type: 'pending'; key: string; entry: OutboxEntry };

/** A zone conversion is slow on Hermes, and cached messages keep their identity between renders. */
const localDateCache = new WeakMap<MessageRead, { timezone: string; localDate: string }>();

function getMessageDate(message: MessageRead, timezone: string): string {
  let cached = localDateCache.get(message);
  if (cached?.timezone !== timezone) {
    cached = { timezone, localDate: getLocalDate(message.created_at, timezone) };
    localDateCache.set(message, cached);
  }
  return cached.localDate;
}

/** Returns rows oldest first: `messages` (given newest first), then unsent entries, split by day. */
export function buildThreadRows(
  messages: MessageRead[],
  outbox: OutboxEntry[],
  timezone: string,
): ThreadRow[] {
  const rows: ThreadRow[] = [];
  const storedIds = new Set(messages.map((message) => message.id));
  let lastDate = '';

  function appendRow(row: ThreadRow, localDate: string): void {
    if (localDate > lastDate) {
      rows.push({ type: 'day', key: localDate, localDate });
      lastDate = localDate;
    }
    rows.push(row);
  }

  for (const message of [...messages].reverse()) {
    appendRow({ type: 'message', key: message.id, message }, getMessageDate(message, timezone));
  }
  for (const entry of outbox.filter(({ id }) => !storedIds.has(id))) {
    appendRow({ type: 'pending', key: entry.id, entry }, getLocalDate(entry.createdAt, timezone));
  }
  return rows;
}
