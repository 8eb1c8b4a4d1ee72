import { AppText } from '@/components/AppText';
import { TimezoneNotice } from '@/components/TimezoneNotice';
import { StaleDataNotice } from '@/components/StaleDataNotice';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import Calendar from 'lucide-react-native/icons/calendar';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import type { MeetingRead, TabletRead } from '@/apis/generated';
import { APPROVAL_REQUIRED_MESSAGE } from '@/common/errorMessages';
import { DetailPage } from '@/components/DetailPage';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { QueryState } from '@/components/QueryState';
import { SectionLabel } from '@/components/SectionLabel';
import { UpgradeCard } from '@/components/UpgradePrompt';
import { isUnapprovedCaregiver } from '@/domain/tablets/status';
import { useMeetingSchedule } from '@/hooks/meetings/useMeetings';
import { useTablet } from '@/hooks/tablets/useTablet';
import { currentMinuteAtom } from '@/stores/clock';

import { MeetingRow } from './MeetingRow';

interface MeetingSectionsProps {
  tablet: TabletRead;
  meetings: MeetingRead[];
  onOpenForm(meeting?: MeetingRead): void;
}

function MeetingSections({ tablet, meetings, onOpenForm }: MeetingSectionsProps): ReactNode {
  const now = useAtomValue(currentMinuteAtom);
  const isReadOnly = isUnapprovedCaregiver(tablet);
  const upcomingMeetings = meetings.filter(({ ends_at }) => Date.parse(ends_at) > now);
  const pastMeetings = meetings.filter(({ ends_at }) => Date.parse(ends_at) <= now).reverse();
  const renderRow = (meeting: MeetingRead): ReactNode => (
    <MeetingRow
      key={meeting.id}
      meeting={meeting}
      timezone={tablet.timezone}
      now={now}
      onPress={isReadOnly ? undefined : () => onOpenForm(meeting)}
    />
  );

  return (
    <>
      {isReadOnly && <Notice tone="unknown" message={APPROVAL_REQUIRED_MESSAGE} />}
      {!isReadOnly && upcomingMeetings.some(({ is_suspended }) => is_suspended) && (
        <Notice
          tone="unknown"
          message="A meeting is on hold, because the person who planned it can no longer call the tablet. To let the tablet join, open it and save it."
        />
      )}
      {meetings.length > 0 && <TimezoneNotice tablet={tablet} />}
      {upcomingMeetings.length === 0 ? (
        <EmptyState
          icon={Calendar}
          iconColor="blue"
          title="No meetings planned"
          message={`Paste an invitation, and ${tablet.recipient_name}'s tablet joins by itself.`}
          action={isReadOnly ? undefined : { label: 'Plan a meeting', onPress: () => onOpenForm() }}
        />
      ) : (
        <>
          <AppText color="muted">{`${tablet.recipient_name}'s tablet joins by itself, one minute early.`}</AppText>
          <SectionLabel>Coming up</SectionLabel>
          {upcomingMeetings.map(renderRow)}
        </>
      )}
      {pastMeetings.length > 0 && <SectionLabel>Last 7 days</SectionLabel>}
      {pastMeetings.map(renderRow)}
    </>
  );
}

export function MeetingListScreen({ route }: StaticScreenProps<{ tabletId: string }>): ReactNode {
  const { tabletId } = route.params;
  const navigation = useNavigation();
  const tabletQuery = useTablet(tabletId);
  const isUnlocked = tabletQuery.data?.features.includes('meetings') ?? false;
  const scheduleQuery = useMeetingSchedule(tabletId, isUnlocked);
  const isReadOnly = !tabletQuery.data || isUnapprovedCaregiver(tabletQuery.data);
  const canAdd = isUnlocked && !isReadOnly && scheduleQuery.data?.is_meeting_service_configured;

  function openForm(meeting?: MeetingRead): void {
    const timezone = tabletQuery.data?.timezone;
    if (timezone) navigation.navigate('MeetingForm', { tabletId, timezone, meeting });
  }

  function renderSchedule(tablet: TabletRead): ReactNode {
    if (!isUnlocked) return <UpgradeCard tabletId={tabletId} featureName="meetings and classes" />;
    return (
      <QueryState query={scheduleQuery}>
        {({ meetings, is_meeting_service_configured, classes_url }) => (
          <>
            <StaleDataNotice query={scheduleQuery} />
            {is_meeting_service_configured ? (
              <MeetingSections tablet={tablet} meetings={meetings} onOpenForm={openForm} />
            ) : (
              <Notice
                tone="unknown"
                message="The tablet can't join meetings, because no meeting service is set up on this Kinlight server. Ask whoever runs it to add one."
              />
            )}
            {classes_url === null && (
              <Notice
                tone="unknown"
                message="Classes are hidden on the tablet, because no class provider is set up on this Kinlight server."
              />
            )}
          </>
        )}
      </QueryState>
    );
  }

  return (
    <DetailPage
      title="Meetings"
      tabletId={tabletId}
      action={
        canAdd ? { icon: Plus, label: 'Add a meeting', onPress: () => openForm() } : undefined
      }
    >
      <QueryState query={tabletQuery}>{renderSchedule}</QueryState>
    </DetailPage>
  );
}
