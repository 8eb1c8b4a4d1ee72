import { atom, useAtom, useSetAtom, useStore } from 'jotai';
import { useState } from 'react';
import { z } from 'zod';

import { getErrorMessage } from '@/common/errors';
import { stagedMediaSchema, type StagedMedia } from '@/domain/media/types';
import { MESSAGE_BODY_MAX_LENGTH } from '@/domain/messages/outbox';
import type { PickRequest } from '@/services/media/types';
import { enqueueMessageAtom } from '@/stores/outbox';
import { createPersistedAtom } from '@/stores/persistence';
import { useShowToast } from '@/stores/toasts';

import { useMediaPicker } from '../media/useMediaPicker';
import { useMediaUploader } from '../media/useMediaUploader';

// Both are keyed by tablet ID and outlive the screen. Attachments are stored on disk, so that a
// restart does not orphan their staged files.
const draftBodiesAtom = atom<Record<string, string>>({});
const draftAttachmentsAtom = createPersistedAtom<Record<string, StagedMedia | null>>(
  'draftAttachments',
  z.record(z.string(), stagedMediaSchema.nullable()),
  {},
);

interface MessageDraftState {
  body: string;
  attachment: StagedMedia | null;
  /** Negative when `body` is over the limit. */
  remainingLength: number;
  isPreparing: boolean;
  canSend: boolean;
  setBody(body: string): void;
  attachMedia(request: Pick<PickRequest, 'source' | 'kinds'>): Promise<void>;
  removeAttachment(): Promise<void>;
  sendDraft(): Promise<void>;
}

export function useMessageDraft(tabletId: string): MessageDraftState {
  const store = useStore();
  const [bodies, setBodies] = useAtom(draftBodiesAtom);
  const [attachments, setAttachments] = useAtom(draftAttachmentsAtom);
  const enqueueMessage = useSetAtom(enqueueMessageAtom);
  const { pickMedia } = useMediaPicker();
  const { stageMedia, deleteStagedMedia } = useMediaUploader();
  const showToast = useShowToast();
  const [activity, setActivity] = useState<'preparing' | 'enqueuing' | null>(null);
  const body = bodies[tabletId] ?? '';
  const attachment = attachments[tabletId] ?? null;
  const trimmedBody = body.trim();
  const remainingLength = MESSAGE_BODY_MAX_LENGTH - [...trimmedBody].length;

  const setBody = (text: string): void => setBodies((all) => ({ ...all, [tabletId]: text }));
  const saveAttachment = (media: StagedMedia | null): Promise<void> =>
    setAttachments((all) => ({ ...all, [tabletId]: media }));

  async function replaceAttachment(media: StagedMedia | null): Promise<void> {
    // Compression can outlast this screen, and `attachment` may have been sent in the meantime.
    const replacedMedia = store.get(draftAttachmentsAtom)[tabletId];
    await saveAttachment(media);
    if (replacedMedia) await deleteStagedMedia(replacedMedia);
  }

  return {
    body,
    attachment,
    remainingLength,
    isPreparing: activity === 'preparing',
    canSend: activity === null && remainingLength >= 0 && Boolean(trimmedBody || attachment),
    setBody,
    removeAttachment: () => replaceAttachment(null),
    async attachMedia(request) {
      const [picked] = await pickMedia({ ...request, selectionLimit: 1 });
      if (!picked) return;
      setActivity('preparing');
      await stageMedia(picked).then(replaceAttachment, (error: unknown) =>
        showToast({ tone: 'error', message: getErrorMessage(error) }),
      );
      setActivity(null);
    },
    async sendDraft() {
      setActivity('enqueuing');
      setBody('');
      await Promise.all([
        enqueueMessage({ tabletId, body: trimmedBody, media: attachment ?? undefined }),
        saveAttachment(null),
      ]);
      setActivity(null);
    },
  };
}
