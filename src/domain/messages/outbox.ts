import { z } from 'zod';

import type { MessageCreate } from '@/apis/generated';

import { stagedMediaSchema } from '../media/types';

export const MESSAGE_BODY_MAX_LENGTH = 500;

export const outboxEntrySchema = z.object({
  /** Becomes the message's ID, so that the server recognizes a retry. */
  id: z.string(),
  tabletId: z.string(),
  createdAt: z.number(),
  body: z.string().optional(),
  media: stagedMediaSchema.optional(),
  /** Set once `media` is uploaded, so that a retry does not upload it again. */
  mediaKey: z.string().optional(),
  reply: z
    .object({ messageId: z.string(), kind: z.enum(['heart', 'thank_you', 'call_me']) })
    .optional(),
  /** `waiting` is retried automatically; `refused` only when the sender asks. */
  status: z.enum(['sending', 'waiting', 'refused']),
  refusalReason: z.string().optional(),
});

export type OutboxEntry = z.infer<typeof outboxEntrySchema>;
export type MessageDraft = Pick<OutboxEntry, 'tabletId' | 'body' | 'media' | 'reply'>;

/**
 * Returns the oldest entry to send. A refused entry does not block later ones, and a tablet in
 * `blockedTabletIds` does not block the other tablets.
 */
export function selectNextEntry(
  outbox: OutboxEntry[],
  blockedTabletIds: ReadonlySet<string>,
): OutboxEntry | undefined {
  return outbox.find(
    (entry) => entry.status !== 'refused' && !blockedTabletIds.has(entry.tabletId),
  );
}

export function updateEntry(
  outbox: OutboxEntry[],
  entryId: string,
  changes: Partial<OutboxEntry>,
): OutboxEntry[] {
  return outbox.map((entry) => (entry.id === entryId ? { ...entry, ...changes } : entry));
}

export function removeEntry(outbox: OutboxEntry[], entryId: string): OutboxEntry[] {
  return outbox.filter((entry) => entry.id !== entryId);
}

/** Entries keep their order, so one failed attempt leaves the tablet's whole queue waiting. */
export function markTabletWaiting(outbox: OutboxEntry[], tabletId: string): OutboxEntry[] {
  return outbox.map((entry) =>
    entry.tabletId === tabletId && entry.status === 'sending'
      ? { ...entry, status: 'waiting' }
      : entry,
  );
}

export function buildMessageCreate({
  id,
  body,
  media,
  mediaKey,
  reply,
}: OutboxEntry): MessageCreate {
  const mediaKind = media?.kind === 'video' ? 'video' : 'photo';
  return {
    id,
    kind: media ? mediaKind : 'text',
    body,
    media_key: mediaKey,
    reply_to_id: reply?.messageId,
    quick_reply: reply?.kind,
  };
}
