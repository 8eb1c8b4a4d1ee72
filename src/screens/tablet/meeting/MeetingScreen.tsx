import { useAtomValue } from 'jotai';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import LogOut from 'lucide-react-native/icons/log-out';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import type { MeetingRead } from '@/apis/generated/types.gen';
import { TabletButton } from '@/components/tablet/TabletButton';
import { TabletCard } from '@/components/tablet/TabletCard';
import { JOIN_DETECTION_SCRIPT, JOINED_MESSAGE } from '@/domain/meetings/pageScripts';
import { useMeetingAttempt } from '@/hooks/meetings/useMeetingAttempt';
import { useAnnouncement } from '@/hooks/useAnnouncer';
import { useAudioClaim } from '@/hooks/useAudioClaim';
import { useServices } from '@/hooks/useServices';
import { activeMeetingAtom } from '@/stores/meetings';

import { PageNotice } from './PageNotice';
import { RecipientPage } from '../RecipientPage';
import { HomeButton } from '../HomeButton';

const ANNOUNCEMENTS = {
  joining: {
    text: 'Your meeting is about to start. You do not need to do anything.',
    hasChime: true,
  },
  joined: {},
  failed: { text: 'The meeting could not start. You did nothing wrong.' },
};

function MeetingRoom({ meeting, joinUrl }: { meeting: MeetingRead; joinUrl: string }): ReactNode {
  const { EmbeddedPage } = useServices();
  const attempt = useMeetingAttempt(meeting);
  const hasFailed = attempt.phase === 'failed';
  useAudioClaim('meeting');
  useAnnouncement(ANNOUNCEMENTS[attempt.phase]);

  const exitButton = hasFailed ? (
    <HomeButton onPress={attempt.leaveMeeting} />
  ) : (
    <TabletButton label="Leave" icon={LogOut} color="red" onPress={attempt.leaveMeeting} />
  );

  return (
    <RecipientPage color="blueTint" header={exitButton} title={meeting.title}>
      <TabletCard className="flex-1 overflow-hidden" style={{ padding: 0 }}>
        {attempt.isPageOpen && (
          <EmbeddedPage
            url={joinUrl}
            title={meeting.title}
            injectedScript={JOIN_DETECTION_SCRIPT}
            onMessage={(message) => message === JOINED_MESSAGE && attempt.handleJoined()}
            onError={attempt.handlePageError}
          />
        )}
        {attempt.phase === 'joining' && (
          <PageNotice
            icon={Users}
            iconColor="blue"
            title="Joining your meeting"
            message="You don't need to do anything."
          />
        )}
        {hasFailed && (
          <PageNotice
            icon={CalendarX}
            iconColor="blue"
            title="Meeting could not start"
            message="You did nothing wrong. I'll let your family know."
          />
        )}
      </TabletCard>
    </RecipientPage>
  );
}

export function MeetingScreen(): ReactNode {
  const meeting = useAtomValue(activeMeetingAtom);
  if (!meeting?.join_url) return null;
  const key = `${meeting.id}/${meeting.revision}`;
  return <MeetingRoom key={key} meeting={meeting} joinUrl={meeting.join_url} />;
}
