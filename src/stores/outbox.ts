import { atom } from 'jotai';
import { z } from 'zod';

import {
  outboxEntrySchema,
  updateEntry,
  type MessageDraft,
  type OutboxEntry,
} from '@/domain/messages/outbox';

import { getCurrentTime } from './clock';
import { createPersistedAtom } from './persistence';
import { servicesAtom } from './services';

/** Messages that the server has not accepted yet, oldest first. */
export const outboxAtom = createPersistedAtom<OutboxEntry[]>(
  'messageOutbox',
  z.array(outboxEntrySchema),
  [],
);

export const hasEntriesToSendAtom = atom((get) =>
  get(outboxAtom).some((entry) => entry.status !== 'refused'),
);

export const uploadProgressAtom = atom<{ entryId: string; fraction: number } | null>(null);

/** Resolves once the message is on disk. */
export const enqueueMessageAtom = atom(null, async (get, set, draft: MessageDraft) => {
  const id = get(servicesAtom).createId();
  const entry: OutboxEntry = { ...draft, id, createdAt: getCurrentTime(get), status: 'sending' };
  await set(outboxAtom, (outbox) => [...outbox, entry]);
});

export const retryEntryAtom = atom(null, async (_get, set, entryId: string) => {
  await set(outboxAtom, (outbox) => updateEntry(outbox, entryId, { status: 'sending' }));
});
