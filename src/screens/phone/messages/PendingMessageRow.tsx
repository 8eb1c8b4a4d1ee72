import { useAtomValue, useSetAtom } from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { StagedImage } from '@/components/media/StagedImage';
import { useConfirmation } from '@/components/useConfirmation';
import type { OutboxEntry } from '@/domain/messages/outbox';
import { useRemoveOutboxEntry } from '@/hooks/messages/useRemoveOutboxEntry';
import { retryEntryAtom, uploadProgressAtom } from '@/stores/outbox';

import { MessageBubble, MessageStatus } from './MessageBubble';

export function PendingMessageRow({ entry }: { entry: OutboxEntry }): ReactElement {
  const requestConfirmation = useConfirmation();
  const removeOutboxEntry = useRemoveOutboxEntry();
  const retryEntry = useSetAtom(retryEntryAtom);
  const progress = useAtomValue(uploadProgressAtom);
  const percent = progress?.entryId === entry.id ? Math.round(progress.fraction * 100) : 0;
  const isRefused = entry.status === 'refused';

  async function discardEntry(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this message?',
      message: "It hasn't reached the tablet.",
      confirmLabel: 'Discard message',
      isDestructive: true,
    });
    if (isConfirmed) await removeOutboxEntry(entry);
  }

  return (
    <View className="items-end gap-1 pb-3 pl-10">
      <View className="max-w-full">
        <MessageBubble
          isOwn
          body={entry.body}
          isVideo={entry.media?.kind === 'video'}
          preview={entry.media?.kind === 'image' && <StagedImage media={entry.media} />}
        />
      </View>
      {entry.status === 'sending' || percent > 0 ? (
        <MessageStatus icon={Clock} label={percent > 0 ? `Sending ${percent}%` : 'Sending'} />
      ) : (
        <>
          <MessageStatus
            icon={CircleAlert}
            color="missedText"
            label={`Not sent. ${isRefused ? entry.refusalReason : "We'll keep trying."}`}
          />
          <View className="flex-row gap-2">
            <ActionButton
              label="Discard"
              variant="text"
              isCompact
              onPress={() => void discardEntry()}
            />
            {isRefused && (
              <ActionButton label="Try again" isCompact onPress={() => void retryEntry(entry.id)} />
            )}
          </View>
        </>
      )}
    </View>
  );
}
