import { z } from 'zod';

import type { MessageRead } from '@/apis/generated';

import { addDays, formatLocalDate } from '../time';

/**
 * What the tablet knows before the server does, by message ID. `presented` timed out on screen with
 * no touch, so the sender is not told that it was seen. `seen` becomes `reported` once the server
 * has acknowledged it.
 */
export const receiptsSchema = z.record(z.string(), z.enum(['presented', 'seen', 'reported']));

export type Receipts = z.infer<typeof receiptsSchema>;

export function isUnseen(message: MessageRead, receipts: Receipts): boolean {
  return message.seen_at === null && (receipts[message.id] ?? 'presented') === 'presented';
}

/** Returns the oldest message of `inbox` (newest first) that has not been on screen yet. */
export function selectNewMessage(inbox: MessageRead[], receipts: Receipts): MessageRead | null {
  return inbox.findLast(({ id, seen_at }) => seen_at === null && !(id in receipts)) ?? null;
}

export function selectUnreportedIds(receipts: Receipts): string[] {
  return Object.keys(receipts).filter((id) => receipts[id] === 'seen');
}

/** Drops the receipts of messages that the server has marked seen or no longer lists. */
export function pruneReceipts(inbox: MessageRead[], receipts: Receipts): Receipts {
  const unseenIds = new Set(inbox.filter(({ seen_at }) => seen_at === null).map(({ id }) => id));
  return Object.fromEntries(Object.entries(receipts).filter(([id]) => unseenIds.has(id)));
}

/** The tablet cannot open a link, whose length would shrink the text and be spelled out aloud. */
export function replaceLinks(text: string): string {
  return text.replace(/\b(?:https?:\/\/|www\.)\S+/gi, '(a link)');
}

const KIND_PHRASES: Record<MessageRead['kind'], string> = {
  text: 'A message',
  photo: 'A photo',
  video: 'A video',
};

/** Names an earlier `sentDate`, so that an old "I'm on my way" is not taken for today's. */
export function describeSentDate(sentDate: string, today: string): string {
  if (sentDate >= today) return '';
  if (sentDate === addDays(today, -1)) return ', sent yesterday';
  return `, sent on ${formatLocalDate(sentDate, 'dddd, MMMM D')}`;
}

export function buildAnnouncement(
  { kind, sender_name, body }: MessageRead,
  sentDateClause = '',
): string {
  const heading = `${KIND_PHRASES[kind]} from ${sender_name}${sentDateClause}`;
  return `${heading}. ${replaceLinks(body ?? '')}`.trim();
}

/** The tablet does not scroll, so line breaks could push the end of a text off its screen. */
export function flattenLines(text: string): string {
  return text.replace(/\s+/g, ' ');
}
