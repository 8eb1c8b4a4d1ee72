import { TimezoneNotice } from '@/components/TimezoneNotice';
import { StaleDataNotice, useIsDataStale, type CachedQuery } from '@/components/StaleDataNotice';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pause from 'lucide-react-native/icons/pause';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TabletRead } from '@/apis/generated';
import { ActionButton } from '@/components/ActionButton';
import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Notice } from '@/components/Notice';
import { formatLocalDate } from '@/domain/time';
import { useReminderActions } from '@/hooks/reminders/useReminderActions';
import { useReminderStatus } from '@/hooks/reminders/useReminderQueries';
import { useAction } from '@/hooks/useAction';

interface ReminderNoticesProps {
  tablet: TabletRead;
  /** The query whose data is on screen. */
  query: CachedQuery;
}

export function ReminderNotices({ tablet, query }: ReminderNoticesProps): ReactNode {
  const isStale = useIsDataStale(query);
  return (
    <>
      <PauseNotice tabletId={tablet.id} />
      {isStale ? <StaleDataNotice query={query} /> : <SyncStatus tablet={tablet} />}
      <TimezoneNotice tablet={tablet} />
    </>
  );
}

function SyncStatus({ tablet }: { tablet: TabletRead }): ReactNode {
  const statusQuery = useReminderStatus(tablet.id);
  const isStale = useIsDataStale(statusQuery);
  const status = statusQuery.data;
  const tabletName = `${tablet.recipient_name}'s tablet`;
  if (!status) return null;
  if (tablet.paired_at === null) {
    return <Notice tone="missed" message="No tablet is linked, so nothing is reminding anyone." />;
  }
  // The cached status may predate the caregiver's own last change.
  if (isStale) return <StaleDataNotice query={statusQuery} />;
  if (!status.is_tablet_synced) {
    const message = `${tabletName} doesn't have the latest changes yet. It may still prompt as before.`;
    return <Notice tone="unknown" icon={RefreshCw} message={message} />;
  }
  return (
    <View className="flex-row items-center gap-2">
      <AppIcon icon={CircleCheck} size={20} color="doneText" />
      <AppText variant="caption" color="muted" className="flex-1">
        {tabletName} has the latest changes
      </AppText>
    </View>
  );
}

export function PauseNotice({ tabletId }: { tabletId: string }): ReactNode {
  const resumeDate = useReminderStatus(tabletId).data?.resume_date;
  const { setResumeDate } = useReminderActions(tabletId);
  const resume = useAction(() => setResumeDate(null));
  if (!resumeDate) return null;
  return (
    <Notice
      tone="unknown"
      icon={Pause}
      message={`Reminders are paused. They start again on ${formatLocalDate(resumeDate, 'dddd, MMMM D')}.`}
    >
      <ActionButton
        label="Resume now"
        variant="secondary"
        isCompact
        isLoading={resume.isPending}
        onPress={() => resume.run()}
      />
    </Notice>
  );
}
