import { useAtomValue } from 'jotai';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import House from 'lucide-react-native/icons/house';
import LogOut from 'lucide-react-native/icons/log-out';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import type { MeetingRead } from '@/apis/generated/types.gen';
import { FittedText } from '@/components/tablet/FittedText';
import { TabletButton } from '@/components/tablet/TabletButton';
import { TabletCard } from '@/components/tablet/TabletCard';
import { TabletPage } from '@/components/tablet/TabletPage';
import { JOIN_DETECTION_SCRIPT, JOINED_MESSAGE } from '@/domain/meetings/pageScripts';
import { useMeetingAttempt } from '@/hooks/meetings/useMeetingAttempt';
import { useAnnouncement } from '@/hooks/useAnnouncer';
import { useAudioClaim } from '@/hooks/useAudioClaim';
import { useServices } from '@/hooks/useServices';
import { activeMeetingAtom } from '@/stores/meetings';

import { HelpButton } from '../help/HelpButton';
import { PageNotice } from './PageNotice';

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

  const header = (
    <>
      <TabletButton
        label={hasFailed ? 'Home' : 'Leave'}
        icon={hasFailed ? House : LogOut}
        color={hasFailed ? 'surface' : 'red'}
        onPress={attempt.leaveMeeting}
      />
      <FittedText variant="tile" className="flex-1" isCentered>
        {meeting.title}
      </FittedText>
    </>
  );

  return (
    <TabletPage color="blueTint" header={header} headerEnd={<HelpButton />}>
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
            title="Joining your meeting"
            message="You don't need to do anything."
          />
        )}
        {hasFailed && (
          <PageNotice
            icon={CalendarX}
            title="Meeting could not start"
            message="You did nothing wrong. I'll let your family know."
          />
        )}
      </TabletCard>
    </TabletPage>
  );
}

export function MeetingScreen(): ReactNode {
  const meeting = useAtomValue(activeMeetingAtom);
  if (!meeting?.join_url) return null;
  const key = `${meeting.id}/${meeting.revision}`;
  return <MeetingRoom key={key} meeting={meeting} joinUrl={meeting.join_url} />;
}
