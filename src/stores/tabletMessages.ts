import { atom } from 'jotai';
import { z } from 'zod';

import type { MessageRead } from '@/apis/generated';
import { zMessageRead } from '@/apis/generated/zod.gen';
import { isUnseen, receiptsSchema, selectNewMessage, type Receipts } from '@/domain/messages/inbox';

import { chooseScreenAtom } from './activity';
import { createPersistedAtom } from './persistence';

/** The family's unseen and most recent messages, newest first. */
export const inboxAtom = createPersistedAtom<MessageRead[]>('inbox', z.array(zMessageRead), []);

export const receiptsAtom = createPersistedAtom<Receipts>('messageReceipts', receiptsSchema, {});

export const newMessageAtom = atom((get) => selectNewMessage(get(inboxAtom), get(receiptsAtom)));

export const hasNewMessageAtom = atom((get) => get(newMessageAtom) !== null);

export const hasUnseenMessagesAtom = atom((get) =>
  get(inboxAtom).some((message) => isUnseen(message, get(receiptsAtom))),
);

export const recordReceiptAtom = atom(
  null,
  (_get, set, messageId: string, receipt: Receipts[string]) =>
    set(receiptsAtom, (receipts) => ({ ...receipts, [messageId]: receipt })),
);

const videoMessagesAtom = atom((get) => get(inboxAtom).filter(({ kind }) => kind === 'video'));

export const hasVideoMessagesAtom = atom((get) => get(videoMessagesAtom).length > 0);

export const isVideoReplayAtom = atom(false);

export const replayMessagesAtom = atom((get) =>
  get(get(isVideoReplayAtom) ? videoMessagesAtom : inboxAtom),
);

/** Opens the recent messages screen, which plays each video message in turn. */
export const playVideoMessagesAtom = atom(null, (_get, set) => {
  set(isVideoReplayAtom, true);
  set(chooseScreenAtom, 'recentMessages');
});
