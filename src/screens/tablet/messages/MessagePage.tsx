import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import type { MessageRead, QuickReply } from '@/apis/generated';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import { buildAnnouncement, describeSentDate } from '@/domain/messages/inbox';
import { formatRelativeDate, formatTime, getLocalDate } from '@/domain/time';
import { useAnnouncer } from '@/hooks/useAnnouncer';
import { currentMinuteAtom } from '@/stores/clock';
import { enqueueMessageAtom } from '@/stores/outbox';
import { pairedTabletIdAtom } from '@/stores/session';
import { timezoneAtom } from '@/stores/tablet';

import { MessageContent } from './MessageContent';
import { MessageFooter, type FooterAction } from './MessageFooter';
import { ReplyConfirmation } from './ReplyConfirmation';
import { SenderHeading } from './SenderHeading';
import { RecipientPage } from '../RecipientPage';

interface MessagePageProps {
  message: MessageRead;
  hasChime?: boolean;
  headerStart?: ReactNode;
  /** Shown after the reply buttons. */
  action: FooterAction;
  /** Called after the confirmation of a reply has been shown. */
  onReplied: () => void;
  onPhotoLoad?: () => void;
  onVideoEnd?: () => void;
  onMediaError?: () => void;
}

/** Shows one message and reads it aloud. Give it `key={message.id}`. */
export function MessagePage({
  message,
  hasChime = false,
  headerStart,
  action,
  onReplied,
  onPhotoLoad,
  onVideoEnd,
  onMediaError,
}: MessagePageProps): ReactElement {
  const { isPortrait } = useTabletScale();
  const { announce, stopAnnouncement } = useAnnouncer();
  const tabletId = useAtomValue(pairedTabletIdAtom);
  const timezone = useAtomValue(timezoneAtom);
  const today = getLocalDate(useAtomValue(currentMinuteAtom), timezone);
  const enqueueMessage = useSetAtom(enqueueMessageAtom);
  const [isAnnounced, setIsAnnounced] = useState(false);
  const [hasReplied, setHasReplied] = useState(false);
  const senderName = message.sender_name;
  const sentDate = getLocalDate(message.created_at, timezone);
  const text = buildAnnouncement(message, describeSentDate(sentDate, today));

  useEffect(() => {
    const announcement = { text, hasChime };
    void announce(announcement).then(() => setIsAnnounced(true));
    return () => stopAnnouncement(announcement);
  }, [announce, stopAnnouncement, text, hasChime]);

  function sendReply(kind: QuickReply): void {
    setHasReplied(true);
    void enqueueMessage({ tabletId, reply: { messageId: message.id, kind } });
  }

  if (hasReplied) return <ReplyConfirmation senderName={senderName} onClose={onReplied} />;
  return (
    <RecipientPage
      color="blueTint"
      header={
        <>
          {headerStart}
          <SenderHeading
            hasAvatar={!(headerStart && isPortrait)}
            name={senderName}
            detail={`${formatRelativeDate(sentDate, today)}, ${formatTime(message.created_at, timezone)}`}
          />
        </>
      }
    >
      <MessageContent
        message={message}
        isVideoReady={isAnnounced}
        onPhotoLoad={onPhotoLoad}
        onVideoEnd={onVideoEnd}
        onMediaError={onMediaError}
      />
      <MessageFooter messageId={message.id} action={action} onReply={sendReply} />
    </RecipientPage>
  );
}
